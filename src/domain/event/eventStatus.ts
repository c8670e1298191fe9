import type { Instant } from "../time/zonedTime";
import type { AgencyEvent, EventStatus } from "./event";
import { getEventDayPhase, isEventActive, type EventTimes } from "./eventDay";

type EventState = EventTimes & Pick<AgencyEvent, "status" | "statusBeforeArchive">;

const STATUS_TRANSITIONS: Record<Exclude<EventStatus, "archived">, readonly EventStatus[]> = {
  draft: ["confirmed", "cancelled", "archived"],
  confirmed: ["live", "completed", "draft", "cancelled", "archived"],
  live: ["completed", "confirmed", "cancelled", "archived"],
  completed: ["confirmed", "cancelled", "archived"],
  cancelled: ["draft", "archived"],
};

/** The status that an archived event returns to. */
export function getRestoredStatus({ statusBeforeArchive = "draft" }: EventState): EventStatus {
  return statusBeforeArchive === "live" ? "confirmed" : statusBeforeArchive;
}

/** The statuses that the user can set by hand. The console's Start sets "live" on any day. */
export function listStatusTransitions(event: EventState, now: Instant): EventStatus[] {
  if (event.status === "archived") {
    const restoredStatus = getRestoredStatus(event);
    return restoredStatus === "cancelled" ? [restoredStatus] : [restoredStatus, "cancelled"];
  }
  const phase = getEventDayPhase(event, now);
  return STATUS_TRANSITIONS[event.status].filter((status) => {
    if (status === "live") return phase === "during";
    if (status === "completed") return event.status === "live" || phase !== "before";
    return true;
  });
}

/** Returns `event` itself when it already has `status`. */
export function applyEventStatus(
  event: AgencyEvent,
  status: EventStatus,
  now: Instant,
): AgencyEvent {
  if (status === event.status) return event;
  const statusBeforeArchive = status === "archived" ? event.status : undefined;
  return { ...event, status, statusBeforeArchive, updatedAt: now };
}

/**
 * The status that a live event is due for, outside its day and with no running cue:
 * "confirmed" after a rehearsal, "completed" once its date has passed. Otherwise undefined.
 */
export function getStatusAfterLive(
  event: EventState,
  hasRunningCue: boolean,
  now: Instant,
): "confirmed" | "completed" | undefined {
  if (event.status !== "live" || hasRunningCue) return undefined;
  const phase = getEventDayPhase(event, now);
  if (phase === "during") return undefined;
  return phase === "before" ? "confirmed" : "completed";
}

/** The statuses that the editor offers for a new event with these times. */
export function listInitialStatuses(times: EventTimes, now: Instant): EventStatus[] {
  const transitions = listStatusTransitions({ ...times, status: "confirmed" }, now);
  return ["confirmed", ...transitions.filter((status) => isEventActive({ status }))];
}
