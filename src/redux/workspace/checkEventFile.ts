import { listSectionAttachments } from "../../domain/archive/archiveContent";
import { ArchiveError } from "../../domain/archive/archiveError";
import type { EventFile } from "../../domain/archive/eventFile";
import { collectIds } from "../../domain/archive/references";
import { MAX_GUESTS_PER_EVENT } from "../../domain/limits";
import { memoizeByReference } from "../../domain/memoizeByReference";
import { EVENT_ENTITY_TYPES, getEventId, type Entity } from "../../domain/workspace/entities";
import { getRecords, getTable, listChunks, type Table, type Workspace } from "./workspace";

/** A file is checked when it opens and again when it is applied, and both checks share one scan. */
const getSameIdFinder = memoizeByReference((table: Table) =>
  memoizeByReference((records: readonly Entity[]) => {
    const ids = collectIds(records);
    return listChunks(table).flatMap((chunk) => chunk.filter((record) => ids.has(record.id)));
  }),
);

function checkOwnership(workspace: Workspace, { event, sections }: EventFile): void {
  function isForeign(record: Entity): boolean {
    return getEventId(record) !== event.id;
  }

  for (const type of EVENT_ENTITY_TYPES) {
    const records = sections[type] ?? [];
    if (records.length === 0) continue;
    const listSameIdRecords = getSameIdFinder(getTable(workspace, type));
    const record = listSameIdRecords(records).find(isForeign);
    if (record !== undefined) {
      throw new ArchiveError("conflict", `${type} ${record.id} belongs to another event`);
    }
  }

  const fileNames = new Set(listSectionAttachments(sections));
  const foreignName = listSectionAttachments({
    documents: getRecords(workspace, "documents").filter(isForeign),
    incidents: getRecords(workspace, "incidents").filter(isForeign),
  }).find((fileName) => fileNames.has(fileName));
  if (foreignName !== undefined) {
    throw new ArchiveError("conflict", `attachment ${foreignName} belongs to another event`);
  }
}

function checkGuestLimit(workspace: Workspace, { event, sections }: EventFile): void {
  const guests = getRecords(workspace, "guests", event.id).concat(sections.guests ?? []);
  const guestCount = collectIds(guests).size;
  if (guestCount > MAX_GUESTS_PER_EVENT) {
    throw new ArchiveError(
      "tooManyGuests",
      `guestCount must be at most ${MAX_GUESTS_PER_EVENT}, received ${guestCount}`,
    );
  }
}

/** Throws when `file` claims a record or attachment of another event, or has too many guests. */
export function checkEventFile(workspace: Workspace, file: EventFile): void {
  checkOwnership(workspace, file);
  checkGuestLimit(workspace, file);
}
