import { formatTimestamp } from "../../export/timestamps";
import { writeCsv, type CsvSeparator } from "../../export/writeCsv";
import type { Guest } from "../../guest/guest";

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
    // The milliseconds let the instant import back unchanged.
    guest.checkedInAt && formatTimestamp(guest.checkedInAt, timeZone, true),
    String(guest.walkIn),
  ]);
  return writeCsv([HEADERS, ...rows], separator);
}
