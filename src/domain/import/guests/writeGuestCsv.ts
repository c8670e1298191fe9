import { writeCsv, type CsvSeparator } from "../../export/writeCsv";
import type { Guest } from "../../guest/guest";
import { MS_PER_MINUTE, type Instant } from "../../time/zonedTime";
import { convertInstantToWallMinutes } from "../values/parseInstant";

const HEADERS = [
  "name",
  "group",
  "company",
  "email",
  "ticket_code",
  "notes",
  "checked_in_at",
  "walk_in",
];

/** "2027-10-16T19:05:12.345+02:00". The milliseconds let the instant import back unchanged. */
function formatArrival(instant: Instant, timeZone: string): string {
  const epochMs = Date.parse(instant);
  const offsetMin =
    convertInstantToWallMinutes(instant, timeZone) - Math.floor(epochMs / MS_PER_MINUTE);
  const wallClock = new Date(epochMs + offsetMin * MS_PER_MINUTE).toISOString().slice(0, -1);
  const offset = new Date(Math.abs(offsetMin) * MS_PER_MINUTE).toISOString().slice(11, 16);
  return wallClock + (offsetMin < 0 ? "-" : "+") + offset;
}

/** The importer drops one apostrophe before a formula character, so the user's own is doubled. */
function escapeApostrophe(text: string | undefined): string | undefined {
  return text?.replace(/^(?='+[=+\-@])/, "'");
}

export function writeGuestCsv(
  guests: readonly Guest[],
  timeZone: string,
  separator: CsvSeparator,
): string {
  const rows = guests.map((guest) => [
    ...[guest.name, guest.group, guest.company, guest.email, guest.ticketCode, guest.notes].map(
      escapeApostrophe,
    ),
    guest.checkedInAt && formatArrival(guest.checkedInAt, timeZone),
    String(guest.walkIn),
  ]);
  return writeCsv([HEADERS, ...rows], separator);
}
