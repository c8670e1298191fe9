import omit from "lodash/omit";
import pick from "lodash/pick";
import uniq from "lodash/uniq";
import type { AgencyEvent } from "../event/event";
import type { Guest } from "../guest/guest";
import type { Settings } from "../settings/settings";
import type { Instant } from "../time/zonedTime";
import { listAttachmentNames } from "../workspace/attachments";
import type { RecordsByType, WorkspaceData } from "../workspace/entities";
import type { DoorListEvent } from "./manifest";
import { collectContactIds, removeDanglingReferences } from "./references";

/** A section is every record of one type. An absent section differs from an empty one. */
export type Sections = Partial<RecordsByType>;

/** Everything that goes into a file. The attachments follow from the sections. */
export type ArchiveContent = { sections: Sections } & (
  | { kind: "backup"; settings: Settings }
  | { kind: "event" }
  | { kind: "doorList"; event: DoorListEvent }
);

type EventFileOptions = { includesBudget: boolean; includesDocuments: boolean };

export function listSectionAttachments({ documents = [], incidents = [] }: Sections): string[] {
  return uniq(listAttachmentNames({ documents, incidents }));
}

/** A restore refuses a dangling reference, so none is ever written. */
export function buildBackupContent(data: WorkspaceData, now: Instant): ArchiveContent {
  return {
    kind: "backup",
    settings: { ...data.settings, lastBackupAt: now },
    sections: removeDanglingReferences(data),
  };
}

/** `records` holds one event, its records and every contact. Reminders stay on their device. */
export function buildEventContent(
  records: RecordsByType,
  { includesBudget, includesDocuments }: EventFileOptions,
): ArchiveContent {
  const sections: Sections = omit(removeDanglingReferences(records), [
    "reminders",
    ...(includesBudget ? [] : ["budgetLines"]),
    ...(includesDocuments ? [] : ["documents"]),
  ]);
  const contactIds = collectContactIds(sections);
  const contacts = records.contacts.filter((contact) => contactIds.has(contact.id));
  return { kind: "event", sections: { ...sections, contacts } };
}

export function buildDoorListContent(event: AgencyEvent, guests: readonly Guest[]): ArchiveContent {
  return {
    kind: "doorList",
    event: pick(event, ["id", "name", "startAt", "endAt", "timeZone"]),
    sections: { guests },
  };
}
