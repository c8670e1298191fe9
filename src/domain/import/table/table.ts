import { MAX_IMPORT_ROWS } from "../../limits";

/** Only a workbook has numeric cells. Its dates and times arrive as ISO text. An empty cell is "". */
export type Cell = string | number;

/** rowNumber is the number that a spreadsheet shows beside the row. */
export type TableRow = { rowNumber: number; cells: readonly Cell[] };

/** `rows` omits empty rows. Delimited text is one sheet with an empty name. */
export type Sheet = { name: string; rows: readonly TableRow[] };

/** The number of leading rows that are searched for the header. */
export const HEADER_SEARCH_ROW_COUNT = 30;

/** Readers stop here, before they know which rows precede the header. */
export const MAX_SHEET_ROWS = MAX_IMPORT_ROWS + HEADER_SEARCH_ROW_COUNT;

// Control characters other than whitespace, zero-width spaces, direction marks and byte-order marks.
const INVISIBLE_CHARACTERS = /[\0-\x08\x0e-\x1f\u200b\u200e\u200f\u202a-\u202e\ufeff]/g;
const NON_ASCII_OR_CONTROL = /[^ -~]/;

export function normalizeCellText(text: string): string {
  if (!NON_ASCII_OR_CONTROL.test(text)) return text.trim();
  return text.replace(INVISIBLE_CHARACTERS, "").normalize("NFC").trim();
}

export function hasContent(cells: readonly Cell[]): boolean {
  return cells.some((cell) => cell !== "");
}

/** 0 gives "A" and 26 gives "AA". */
export function getColumnLetters(columnIndex: number): string {
  const letter = String.fromCharCode(65 + (columnIndex % 26));
  return columnIndex < 26 ? letter : getColumnLetters(Math.floor(columnIndex / 26) - 1) + letter;
}
