import memoize from "lodash/memoize";
import { MS_PER_MINUTE, toLocalDateTime, type Instant } from "../time/zonedTime";

function formatUtcOffset(offsetMinutes: number): string {
  const hours = String(Math.floor(Math.abs(offsetMinutes) / 60)).padStart(2, "0");
  const minutes = String(Math.abs(offsetMinutes) % 60).padStart(2, "0");
  return `${offsetMinutes < 0 ? "-" : "+"}${hours}:${minutes}`;
}

/** ISO 8601 with the offset of `timeZone`: "2027-10-16T19:00:00+02:00". */
export function formatTimestamp(
  instant: Instant,
  timeZone: string,
  hasMilliseconds = false,
): string {
  const localTime =
    toLocalDateTime(instant, timeZone) + instant.slice(16, hasMilliseconds ? 23 : 19);
  const offsetMinutes = (Date.parse(`${localTime}Z`) - Date.parse(instant)) / MS_PER_MINUTE;
  return localTime + formatUtcOffset(Math.round(offsetMinutes));
}

/** Formats each distinct instant once: the tasks of a workspace share few due times. */
export function createTimestampFormatter(): (instant: Instant, timeZone: string) => string {
  return memoize(formatTimestamp, (instant, timeZone) => instant + timeZone);
}
