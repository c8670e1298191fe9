import type { Guest } from "../../guest/guest";
import { collapseWhitespace } from "../rowReader";
import { normalizeCellText } from "../table/table";
import type { GuestValues } from "./guestList";
import { toTicketKey } from "./matchGuests";

const TEXT_FIELDS = ["name", "group", "company", "email", "ticketCode", "notes"] as const;

function isSameText(
  field: (typeof TEXT_FIELDS)[number],
  storedText: string,
  text: string,
): boolean {
  if (storedText === text) return true;
  if (field === "ticketCode" && toTicketKey(storedText) === text) return true;
  return collapseWhitespace(normalizeCellText(storedText)) === collapseWhitespace(text);
}

/**
 * Applies an imported row to a known guest. A blank cell erases nothing, and an existing check-in
 * is never replaced. Returns `guest` itself when nothing changes.
 */
export function mergeGuest(guest: Guest, values: GuestValues): Guest {
  const changes: Partial<Guest> = {};
  for (const field of TEXT_FIELDS) {
    const text = values[field];
    if (text !== undefined && !isSameText(field, guest[field] ?? "", text)) changes[field] = text;
  }
  if (guest.checkedInAt === undefined && values.checkedInAt !== undefined) {
    changes.checkedInAt = values.checkedInAt;
  }
  if (guest.walkIn !== values.walkIn) changes.walkIn = values.walkIn;
  return Object.keys(changes).length === 0 ? guest : { ...guest, ...changes };
}
