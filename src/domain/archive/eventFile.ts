import pick from "lodash/pick";
import type { AgencyEvent } from "../event/event";
import { EVENT_ENTITY_TYPES, type RecordsByType } from "../workspace/entities";
import type { Sections } from "./archiveContent";
import { getRecordCount, type EventManifest } from "./manifest";
import { stopSupersededCues } from "./mergeCues";
import { collectContactIds } from "./references";

/** A shared event or door list. `sections` has only what the file holds, and never `events`. */
export type EventFile = { kind: EventManifest["kind"]; event: AgencyEvent; sections: Sections };

/** A door list names no currency, so its event takes defaultCurrency. */
export function createEventFile(
  manifest: EventManifest,
  records: RecordsByType,
  defaultCurrency: string,
): EventFile {
  if (manifest.kind === "doorList") {
    const event: AgencyEvent = {
      ...manifest.event,
      supplierIds: [],
      currency: defaultCurrency,
      status: "confirmed",
      createdAt: manifest.createdAt,
      updatedAt: manifest.createdAt,
    };
    return { kind: "doorList", event, sections: { guests: records.guests } };
  }

  const [event] = records.events;
  if (event === undefined) throw new RangeError("records.events must hold one event, received 0");
  const heldTypes = EVENT_ENTITY_TYPES.filter(
    (type) => getRecordCount(manifest, type) !== undefined,
  );
  const contactIds = collectContactIds(records);
  const sections = {
    ...pick(records, heldTypes),
    contacts: records.contacts.filter((contact) => contactIds.has(contact.id)),
    cues: stopSupersededCues(records.cues),
  };
  return { kind: "event", event, sections };
}
