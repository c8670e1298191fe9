import sumBy from "lodash/sumBy";
import { findRunningCue } from "../../domain/cue/cueOrder";
import { listLiveEvents } from "../../domain/event/eventList";
import type { EventRecords } from "../../domain/event/eventRecords";
import { getStatusAfterLive } from "../../domain/event/eventStatus";
import type { Instant } from "../../domain/time/zonedTime";
import { EVENT_ENTITY_TYPES } from "../../domain/workspace/entities";
import { getPartition, getRecords, type Workspace } from "../workspace/workspace";

/** Returns a new object on each call: read it in a command, not through a subscription. */
export function selectEventRecords(workspace: Workspace, eventId: string): EventRecords {
  return {
    tasks: getRecords(workspace, "tasks", eventId),
    checklists: getRecords(workspace, "checklists", eventId),
    budgetLines: getRecords(workspace, "budgetLines", eventId),
    cues: getRecords(workspace, "cues", eventId),
    incidents: getRecords(workspace, "incidents", eventId),
    reminders: getRecords(workspace, "reminders", eventId),
  };
}

type RecordCount = { type: (typeof EVENT_ENTITY_TYPES)[number]; total: number };

/** Counts the records that deleting the event removes. Types with no record are omitted. */
export function countEventRecords(workspace: Workspace, eventId: string): RecordCount[] {
  return EVENT_ENTITY_TYPES.map((type) => ({
    type,
    total: sumBy(getPartition(workspace, type, eventId), (chunk) => chunk.length),
  })).filter(({ total }) => total > 0);
}

export function selectHasRunningCue(workspace: Workspace, eventId: string): boolean {
  return findRunningCue(getRecords(workspace, "cues", eventId)) !== undefined;
}

/** The live events whose day is still ahead and that have no running cue. Returns a new array. */
export function selectRehearsedEventIds(workspace: Workspace, now: Instant): string[] {
  return listLiveEvents(getRecords(workspace, "events"))
    .filter(
      (event) =>
        getStatusAfterLive(event, selectHasRunningCue(workspace, event.id), now) === "confirmed",
    )
    .map(({ id }) => id);
}
