import { addDays, toInstant, toLocalDate, type Instant } from "../time/zonedTime";

/** Offsets are calendar days, and a task is due at 09:00 in the event's time zone. */
export function computeDueAt(startAt: Instant, timeZone: string, offsetDays: number): Instant {
  return toInstant(`${addDays(toLocalDate(startAt, timeZone), offsetDays)}T09:00`, timeZone);
}
