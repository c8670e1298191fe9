import Papa from "papaparse";
import { formatDecimalText } from "../money/decimalText";
import type { Language } from "../settings/language";

export type CsvSeparator = "," | ";";

/** A string is text. An amount is written as a number, with a decimal comma beside semicolons. */
export type CsvCell = string | undefined | { amountMinor: number; currency: string };

export const CSV_MIME_TYPE = "text/csv";

const BYTE_ORDER_MARK = "\ufeff";
const FORMULA_PREFIXES = new Set(["=", "+", "-", "@", "\t", "\r"]);

/** Excel in French splits columns at semicolons only. */
export function getDefaultSeparator(language: Language): CsvSeparator {
  return language === "fr" ? ";" : ",";
}

function formatCell(cell: CsvCell, separator: CsvSeparator): string {
  if (cell === undefined) return "";
  if (typeof cell === "string") return FORMULA_PREFIXES.has(cell.charAt(0)) ? `'${cell}` : cell;
  return formatDecimalText(cell.amountMinor, cell.currency, separator === ";" ? "," : ".");
}

/** Writes RFC 4180 CSV with a byte-order mark. Formula-like text gets a leading apostrophe. */
export function writeCsv(rows: readonly (readonly CsvCell[])[], separator: CsvSeparator): string {
  const textRows = rows.map((row) => row.map((cell) => formatCell(cell, separator)));
  return BYTE_ORDER_MARK + Papa.unparse(textRows, { delimiter: separator });
}
