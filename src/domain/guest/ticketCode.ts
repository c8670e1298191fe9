import { toLatinDigits } from "../text/digits";
import { parseSearchTerms } from "../text/search";
import { searchGuestIndex, type GuestEntries, type GuestIndex } from "./guestIndex";

function normalizeTicketCode(code: string): string {
  return toLatinDigits(code).trim().toLowerCase();
}

/** Matches whole codes only. Case is ignored unless a code matches exactly as it was entered. */
export function findTicketHolders(index: GuestIndex, text: string): GuestEntries {
  const code = normalizeTicketCode(text);
  const holders = searchGuestIndex(index, parseSearchTerms(code)).filter(
    ({ guest }) => guest.ticketCode !== undefined && normalizeTicketCode(guest.ticketCode) === code,
  );
  const exactHolders = holders.filter(({ guest }) => guest.ticketCode === text.trim());
  return exactHolders.length > 0 ? exactHolders : holders;
}

/** True for one word with a digit in it, which is a scanned code rather than a name or an email. */
export function resemblesTicketCode(text: string): boolean {
  const code = normalizeTicketCode(text);
  return /\d/.test(code) && !/[\s@]/.test(code);
}
