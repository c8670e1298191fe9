import { toLatinDigits } from "../../text/digits";
import type { Cell } from "../table/table";

// No date, time or duration is longer, and the bound keeps their patterns fast on any input.
const MAX_VALUE_LENGTH = 80;

/** Lower case with Latin digits, single spaces, no accents and no full-width forms. */
export function normalizeValueText(cell: Cell): string {
  return toLatinDigits(String(cell).slice(0, MAX_VALUE_LENGTH))
    .normalize("NFKD")
    .toLowerCase()
    .replace(/[\u0300-\u036f\u064b-\u065f]/g, "")
    .replace(/٫/g, ".")
    .replace(/\s+/g, " ")
    .trim();
}
