import { toLatinDigits } from "../text/digits";
import { parseSearchTerms } from "../text/search";
import { searchGuestIndex, type GuestEntries, type GuestIndex } from "./guestIndex";

function normalizeTicketCode(code: string): string {
  return toLatinDigits(code).trim().toLowerCase();
}

/** A spreadsheet drops leading zeros when it saves a file again, so they are not compared. */
export function stripLeadingZeros(ticketCode: string): string {
  return ticketCode.replace(/^0+(?=\d+$)/, "");
}

/**
 * Matches whole codes only, including a stored code that lost its leading zeros.
 * Case is ignored unless a code matches exactly as it was entered.
 */
export function findTicketHolders(index: GuestIndex, text: string): GuestEntries {
  const code = normalizeTicketCode(text);
  const strippedCode = stripLeadingZeros(code);
  const holders = searchGuestIndex(index, parseSearchTerms(strippedCode)).filter(
    ({ guest }) =>
      guest.ticketCode !== undefined &&
      [code, strippedCode].includes(normalizeTicketCode(guest.ticketCode)),
  );
  const exactHolders = holders.filter(({ guest }) => guest.ticketCode === text.trim());
  return exactHolders.length > 0 ? exactHolders : holders;
}

/** True for one word with a digit in it, which is a scanned code rather than a name or an email. */
export function resemblesTicketCode(text: string): boolean {
  const code = normalizeTicketCode(text);
  return /\d/.test(code) && !/[\s@]/.test(code);
}
