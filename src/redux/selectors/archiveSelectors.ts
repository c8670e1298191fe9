import sumBy from "lodash/sumBy";
import type { AgencyEvent } from "../../domain/event/event";
import { ENTITY_TYPES, type RecordsByType } from "../../domain/workspace/entities";
import { memoizeByReference } from "../../domain/memoizeByReference";
import { findRecord, getRecords, listChunks, type Workspace } from "../workspace/workspace";

const wrapEvent = memoizeByReference((event: AgencyEvent) => [event]);
const NO_EVENTS: readonly AgencyEvent[] = [];

/** One event, its records and every contact. Each array keeps its reference, but the object is new. */
export function selectEventWithContacts(workspace: Workspace, eventId: string): RecordsByType {
  const entries = ENTITY_TYPES.map((type) => [type, getRecords(workspace, type, eventId)]);
  const event = findRecord(workspace, "events", eventId);
  return {
    ...(Object.fromEntries(entries) as RecordsByType),
    events: event === undefined ? NO_EVENTS : wrapEvent(event),
    contacts: getRecords(workspace, "contacts"),
  };
}

/** Sums the lengths of the chunks, and so visits no record. */
export function selectGuestCount(workspace: Workspace): number {
  return sumBy(listChunks(workspace.tables.guests), "length");
}
