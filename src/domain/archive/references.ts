import type { AgencyEvent } from "../event/event";
import { ENTITY_TYPES, getEventId, type RecordsByType } from "../workspace/entities";
import { ArchiveError } from "./archiveError";

export function collectIds(records: readonly { id: string }[]): Set<string> {
  return new Set(records.map((record) => record.id));
}

/** Returns `record` itself when its reference is absent or among `ids`. */
export function clearUnlessIn<Field extends string, Item extends { [Key in Field]?: string }>(
  record: Item,
  field: Field,
  ids: ReadonlySet<string>,
): Item {
  const id = record[field];
  return id === undefined || ids.has(id) ? record : { ...record, [field]: undefined };
}

function clearAbsentContacts(event: AgencyEvent, contactIds: ReadonlySet<string>): AgencyEvent {
  const supplierIds = event.supplierIds.filter((id) => contactIds.has(id));
  const hasAllSuppliers = supplierIds.length === event.supplierIds.length;
  return clearUnlessIn(hasAllSuppliers ? event : { ...event, supplierIds }, "clientId", contactIds);
}

/**
 * Clears each optional reference to an absent record, and drops the records of absent events.
 * Every other record keeps its identity. `eventIds` defaults to the ids of `records.events`.
 */
export function removeDanglingReferences(
  records: RecordsByType,
  eventIds: ReadonlySet<string> = collectIds(records.events),
): RecordsByType {
  const contactIds = collectIds(records.contacts);
  const taskIds = collectIds(records.tasks);
  const cueIds = collectIds(records.cues);

  function hasEvent({ eventId }: { eventId: string }): boolean {
    return eventIds.has(eventId);
  }

  function clearAbsentSupplier<Item extends { supplierId?: string }>(record: Item): Item {
    return clearUnlessIn(record, "supplierId", contactIds);
  }

  return {
    events: records.events.map((event) => clearAbsentContacts(event, contactIds)),
    contacts: records.contacts,
    reminders: records.reminders.map((reminder) =>
      clearUnlessIn(clearUnlessIn(reminder, "eventId", eventIds), "taskId", taskIds),
    ),
    tasks: records.tasks.filter(hasEvent).map(clearAbsentSupplier),
    checklists: records.checklists.filter(hasEvent),
    budgetLines: records.budgetLines.filter(hasEvent).map(clearAbsentSupplier),
    documents: records.documents.filter(hasEvent),
    cues: records.cues.filter(hasEvent),
    guests: records.guests.filter(hasEvent),
    incidents: records.incidents
      .filter(hasEvent)
      .map((incident) => clearUnlessIn(clearAbsentSupplier(incident), "cueId", cueIds)),
  };
}

/** Throws when an id is repeated within an event, or when a reference has no target. */
export function checkReferences(records: RecordsByType, eventIds?: ReadonlySet<string>): void {
  const resolvedRecords = removeDanglingReferences(records, eventIds);
  for (const type of ENTITY_TYPES) {
    const keys = new Set<string>();
    records[type].forEach((record, index) => {
      if (record !== resolvedRecords[type][index]) {
        throw new ArchiveError("danglingReference", `${type} ${record.id} names an absent record`);
      }
      const key = `${getEventId(record)}/${record.id}`;
      if (keys.has(key)) throw new ArchiveError("invalidRecord", `${type} repeats id ${record.id}`);
      keys.add(key);
    });
  }
}

/** The ids of the contacts that the events, tasks, budget lines and incidents name. */
export function collectContactIds(records: Partial<RecordsByType>): Set<string | undefined> {
  const { events = [], tasks = [], budgetLines = [], incidents = [] } = records;
  return new Set([
    ...events.flatMap((event) => [event.clientId, ...event.supplierIds]),
    ...[...tasks, ...budgetLines, ...incidents].map((record) => record.supplierId),
  ]);
}
