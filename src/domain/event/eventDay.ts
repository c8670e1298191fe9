import { toLocalDate, type Instant } from "../time/zonedTime";
import type { AgencyEvent } from "./event";

type EventTimes = Pick<AgencyEvent, "startAt" | "endAt" | "timeZone">;

/** The event day runs from 00:00 on the start date to the later of endAt and the end of that date. */
export function getEventDayPhase(event: EventTimes, now: Instant): "before" | "during" | "after" {
  const startDate = toLocalDate(event.startAt, event.timeZone);
  const today = toLocalDate(now, event.timeZone);
  if (today < startDate) return "before";
  return today === startDate || now <= event.endAt ? "during" : "after";
}

/** Cancelled and archived events raise no tasks, payments or reminders. */
export function isEventActive(event: Pick<AgencyEvent, "status">): boolean {
  return event.status !== "cancelled" && event.status !== "archived";
}
