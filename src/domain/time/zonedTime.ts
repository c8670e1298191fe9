import memoize from "lodash/memoize";
import moment from "moment-timezone";

/** An ISO 8601 instant in UTC with milliseconds: "2027-10-16T17:00:00.000Z". */
export type Instant = string;
/** A calendar date with no zone: "2027-10-16". */
export type LocalDate = string;
/** A wall-clock time with no zone: "2027-10-16T19:00". */
export type LocalDateTime = string;

export const MS_PER_SECOND = 1_000;
export const MS_PER_MINUTE = 60_000;
export const MS_PER_DAY = 86_400_000;
export const MINUTES_PER_DAY = 1_440;

/** A calendar day lasts 25 hours when the clocks go back. */
export const MAX_DAY_LENGTH_MIN = 25 * 60;

export function isTimeZone(name: string): boolean {
  return moment.tz.zone(name) !== null;
}

// moment normalizes the name with a regular expression on each lookup.
const getZone = memoize((timeZone: string) => {
  const zone = moment.tz.zone(timeZone);
  if (zone === null) {
    throw new RangeError(`timeZone must be an IANA name, received ${timeZone}`);
  }
  return zone;
});

export function toLocalDateTime(instant: Instant, timeZone: string): LocalDateTime {
  const epochMs = Date.parse(instant);
  const offsetMs = getZone(timeZone).utcOffset(epochMs) * MS_PER_MINUTE;
  return new Date(epochMs - offsetMs).toISOString().slice(0, 16);
}

export function toLocalDate(instant: Instant, timeZone: string): LocalDate {
  return toLocalDateTime(instant, timeZone).slice(0, 10);
}

/** A wall-clock time that occurs twice means its first occurrence; a skipped one moves forward. */
export function toInstant(localDateTime: LocalDateTime, timeZone: string): Instant {
  return moment.tz(localDateTime, moment.ISO_8601, timeZone).toISOString();
}

/** Like toInstant, but keeps `previous` when a form left its wall-clock time unchanged. */
export function toEditedInstant(
  localDateTime: LocalDateTime,
  timeZone: string,
  previous: Instant | undefined,
): Instant {
  const isUnchanged =
    previous !== undefined && toLocalDateTime(previous, timeZone) === localDateTime;
  return isUnchanged ? previous : toInstant(localDateTime, timeZone);
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return new Date(Date.parse(date) + dayCount * MS_PER_DAY).toISOString().slice(0, 10);
}

export function countDaysBetween(from: LocalDate, to: LocalDate): number {
  return (Date.parse(to) - Date.parse(from)) / MS_PER_DAY;
}

/** Moves an instant by calendar days, and optionally to another zone, keeping its wall-clock time. */
export function shiftWallClock(
  instant: Instant,
  dayCount: number,
  timeZone: string,
  targetTimeZone: string = timeZone,
): Instant {
  const local = toLocalDateTime(instant, timeZone);
  return toInstant(addDays(local.slice(0, 10), dayCount) + local.slice(10), targetTimeZone);
}

/** Adds elapsed minutes, whatever the clocks do meanwhile. */
export function addMinutes(instant: Instant, minuteCount: number): Instant {
  return new Date(Date.parse(instant) + minuteCount * MS_PER_MINUTE).toISOString();
}

export function countMinutesBetween(from: Instant, to: Instant): number {
  return (Date.parse(to) - Date.parse(from)) / MS_PER_MINUTE;
}

/** "America/New_York" gives "New York". */
export function getTimeZoneCity(timeZone: string): string {
  return timeZone.slice(timeZone.lastIndexOf("/") + 1).replace(/_/g, " ");
}
