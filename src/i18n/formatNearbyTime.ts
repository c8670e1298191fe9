import { toLocalDate, type Instant } from "../domain/time/zonedTime";
import type { Formatters } from "./formatters";

/** The time of `instant`, with its date when that differs from the date of `referenceAt`. */
export function formatNearbyTime(
  instant: Instant,
  referenceAt: Instant,
  timeZone: string,
  { formatDateTime, formatTime }: Formatters,
): string {
  return toLocalDate(instant, timeZone) === toLocalDate(referenceAt, timeZone)
    ? formatTime(instant, timeZone)
    : formatDateTime(instant, timeZone, "dayMonth");
}
