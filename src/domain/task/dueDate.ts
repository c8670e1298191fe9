import type { AgencyEvent } from "../event/event";
import {
  addDays,
  countDaysBetween,
  toInstant,
  toLocalDate,
  type Instant,
  type LocalDate,
} from "../time/zonedTime";
import { MAX_OFFSET_DAYS, type Task } from "./task";

export type EventStart = Pick<AgencyEvent, "startAt" | "timeZone">;

/** An open task is on the dashboard from this many days before its due date. */
export const DUE_SOON_DAYS = 7;

const DEFAULT_OFFSET_DAYS = -7;

/** Offsets are calendar days, and a task is due at 09:00 in the event's time zone. */
export function computeDueAt(startAt: Instant, timeZone: string, offsetDays: number): Instant {
  return toInstant(`${computeDueDate({ startAt, timeZone }, offsetDays)}T09:00`, timeZone);
}

export function computeDueDate({ startAt, timeZone }: EventStart, offsetDays: number): LocalDate {
  return addDays(toLocalDate(startAt, timeZone), offsetDays);
}

export function computeOffsetDays({ startAt, timeZone }: EventStart, date: LocalDate): number {
  return countDaysBetween(toLocalDate(startAt, timeZone), date);
}

/** The offset of the current date in the event's time zone: -12 with 12 days to go. */
export function computeTodayOffset(event: EventStart, now: Instant): number {
  return computeOffsetDays(event, toLocalDate(now, event.timeZone));
}

/** An open task is overdue from the day after its due date. */
export function isTaskOverdue(task: Task, todayOffset: number): boolean {
  return !task.done && task.offsetDays < todayOffset;
}

/** A new task is due at D-7, or today once D-7 has passed. */
export function computeDefaultOffset(todayOffset: number): number {
  return Math.min(Math.max(DEFAULT_OFFSET_DAYS, todayOffset), MAX_OFFSET_DAYS);
}
