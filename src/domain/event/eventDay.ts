import {
  addDays,
  countDaysBetween,
  toLocalDate,
  toLocalDateTime,
  type Instant,
  type LocalDate,
} from "../time/zonedTime";
import type { AgencyEvent } from "./event";

export type EventTimes = Pick<AgencyEvent, "startAt" | "endAt" | "timeZone">;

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

// An event that ends before this time is the previous date's night, not another day.
const NIGHT_END_TIME = "06:00";

/** The last date on which the event takes place. An evening that ends at 02:00 has one date. */
export function getLastEventDate(event: EventTimes): LocalDate {
  const end = toLocalDateTime(event.endAt, event.timeZone);
  const endDate = end.slice(0, 10);
  const endsOvernight =
    end.slice(11) <= NIGHT_END_TIME && endDate > toLocalDate(event.startAt, event.timeZone);
  return endsOvernight ? addDays(endDate, -1) : endDate;
}

export function countEventDays(event: EventTimes): number {
  return countDaysBetween(toLocalDate(event.startAt, event.timeZone), getLastEventDate(event)) + 1;
}

/** Calendar days in the event's zone: 0 on the start date, negative after it. */
export function countDaysUntilStart(event: EventTimes, now: Instant): number {
  const today = toLocalDate(now, event.timeZone);
  return countDaysBetween(today, toLocalDate(event.startAt, event.timeZone));
}
