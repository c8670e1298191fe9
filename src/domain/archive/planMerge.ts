import difference from "lodash/difference";
import uniq from "lodash/uniq";
import type { Cue } from "../cue/cue";
import type { AgencyEvent } from "../event/event";
import { countAttendance, type Attendance } from "../guest/attendance";
import type { Guest } from "../guest/guest";
import type { Incident } from "../incident/incident";
import type { RecordsByType } from "../workspace/entities";
import type { EventFile } from "./eventFile";
import { mergeCues } from "./mergeCues";
import { listDoubleAdmissions, mergeGuests, type DoubleAdmission } from "./mergeGuests";
import { listRecordChanges, mergeById, type RecordChanges } from "./mergeRecords";
import { clearUnlessIn, collectIds } from "./references";

type MergePlan = {
  guests: RecordChanges<Guest>;
  cues: RecordChanges<Cue>;
  incidents: RecordChanges<Incident>;
  /** Contacts of this device that the file's incidents name, and that the event does not link. */
  newSupplierIds: string[];
};

export type MergePreview = {
  counts: Record<MergeCountName, number>;
  hasChanges: boolean;
  attendance: Attendance;
  doubleAdmissions: DoubleAdmission[];
};

export const MERGE_COUNT_NAMES = [
  "newArrivals",
  "newWalkIns",
  "newGuests",
  "updatedGuests",
  "newCues",
  "updatedCues",
  "newIncidents",
  "updatedIncidents",
] as const;

export type MergeCountName = (typeof MERGE_COUNT_NAMES)[number];

/** `local` holds the records of `event`, and every contact. Nothing is ever removed. */
export function planMerge(
  event: AgencyEvent,
  local: RecordsByType,
  { sections }: EventFile,
): MergePlan {
  const cues = sections.cues === undefined ? local.cues : mergeCues(local.cues, sections.cues);
  const [cueIds, contactIds] = [collectIds(cues), collectIds(local.contacts)];
  const incomingIncidents = (sections.incidents ?? []).map((incident) =>
    clearUnlessIn(clearUnlessIn(incident, "cueId", cueIds), "supplierId", contactIds),
  );
  const supplierIds = uniq(incomingIncidents.flatMap((incident) => incident.supplierId ?? []));
  return {
    guests: listRecordChanges(local.guests, mergeGuests(local.guests, sections.guests ?? [])),
    cues: listRecordChanges(local.cues, cues),
    incidents: listRecordChanges(local.incidents, mergeById(local.incidents, incomingIncidents)),
    newSupplierIds: difference(supplierIds, event.supplierIds),
  };
}

export function listChangedRecords<Item>({ added, updated }: RecordChanges<Item>): Item[] {
  return added.concat(updated);
}

export function previewMerge(
  event: AgencyEvent,
  local: RecordsByType,
  file: EventFile,
): MergePreview {
  const { guests, cues, incidents } = planMerge(event, local, file);
  const incomingGuests = file.sections.guests ?? [];
  const absentIds = collectIds(local.guests.filter((guest) => guest.checkedInAt === undefined));
  const newArrivals = guests.updated.filter(
    (guest) => guest.checkedInAt !== undefined && absentIds.has(guest.id),
  ).length;
  const newWalkIns = guests.added.filter((guest) => guest.walkIn).length;
  const counts = {
    newArrivals,
    newWalkIns,
    newGuests: guests.added.length - newWalkIns,
    updatedGuests: guests.updated.length - newArrivals,
    newCues: cues.added.length,
    updatedCues: cues.updated.length,
    newIncidents: incidents.added.length,
    updatedIncidents: incidents.updated.length,
  };
  return {
    counts,
    hasChanges: Object.values(counts).some((count) => count > 0),
    attendance: countAttendance(mergeGuests(local.guests, incomingGuests)),
    doubleAdmissions: listDoubleAdmissions(local.guests, incomingGuests),
  };
}
