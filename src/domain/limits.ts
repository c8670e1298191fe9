export const MAX_NAME_LENGTH = 120;
export const MAX_NOTES_LENGTH = 5_000;
export const MAX_GUESTS_PER_EVENT = 50_000;
export const MAX_ATTACHMENT_BYTES = 100_000_000;
export const MAX_IMPORT_BYTES = 20_000_000;
export const MAX_IMPORT_ROWS = 50_000;

// A record is never split across storage chunks, so its nested lists are bounded.
export const MAX_CHECKLIST_ITEMS = 500;
export const MAX_PAYMENTS_PER_LINE = 50;

// 13 digits survive the division into major units exactly, and 900 such amounts sum safely.
export const MAX_AMOUNT_MINOR = 9_999_999_999_999;
