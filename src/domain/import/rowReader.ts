import { MAX_NAME_LENGTH, MAX_NOTES_LENGTH } from "../limits";
import { forEachInBatches } from "../progress";
import type { ListInput, ListResult, RowIssue, SkipReason, WarningReason } from "./listDefinition";
import type { Cell, TableRow } from "./table/table";

/** Reads the mapped cells of one row, and records what happens to that row. */
export type RowReader<Field extends string> = {
  rowNumber: number;
  getCell(field: Field): Cell;
  /** The cell on one line, with single spaces. */
  getText(field: Field): string;
  /** Like getText, truncated to the limit of a name, and undefined when empty. */
  readName(field: Field): string | undefined;
  /** Keeps line breaks. Truncated to the limit of notes, and undefined when empty. */
  readNotes(field: Field): string | undefined;
  truncateName(text: string): string;
  addWarning(reason: WarningReason, text: Cell): void;
  /** `text` defaults to the start of the row. */
  skipRow(reason: SkipReason, text?: Cell): void;
  /** Skips the row and returns true, unless the user has included it. */
  skipUnlessIncluded(reason: SkipReason, text: string): boolean;
};

export type RowLog = Pick<ListResult<unknown>, "skippedRows" | "optionalRows" | "warnings">;

const MAX_ISSUE_TEXT_LENGTH = 80;
const REPLACEMENT_CHARACTER = "\ufffd";

// A CSV export writes an apostrophe before text that a spreadsheet would run as a formula.
const FORMULA_GUARD = /^'(?='*[=+\-@\t\r\n])/;
const PLACEHOLDER = /^(?:[-–—]+|#?n\/a)$/i;

export function isPlaceholder(cell: Cell): boolean {
  return PLACEHOLDER.test(String(cell));
}

export function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, " ").trim();
}

/** Never leaves half of a surrogate pair. */
function truncateText(text: string, maxLength: number): string {
  return text
    .slice(0, maxLength)
    .replace(/[\ud800-\udbff]$/, "")
    .trimEnd();
}

function createRowReader<Field extends string>(
  { rowNumber, cells }: TableRow,
  { mapping, includedRowNumbers }: ListInput<Field>,
  log: RowLog,
): RowReader<Field> {
  function getCell(field: Field): Cell {
    const cell = cells[mapping[field] ?? -1] ?? "";
    return typeof cell === "string" && cell[0] === "'"
      ? cell.replace(FORMULA_GUARD, "").trim()
      : cell;
  }

  function getText(field: Field): string {
    const cell = getCell(field);
    return cell === "" ? "" : collapseWhitespace(String(cell));
  }

  function createIssue<Reason>(reason: Reason, text: Cell): RowIssue<Reason> {
    return { rowNumber, reason, text: truncateText(String(text), MAX_ISSUE_TEXT_LENGTH) };
  }

  function addWarning(reason: WarningReason, text: Cell): void {
    log.warnings.push(createIssue(reason, text));
  }

  function checkText(text: string, maxLength: number): string {
    if (text.includes(REPLACEMENT_CHARACTER)) addWarning("garbledText", text);
    if (text.length <= maxLength) return text;
    addWarning("textTruncated", text);
    return truncateText(text, maxLength);
  }

  function skipRow(reason: SkipReason, text?: Cell): void {
    log.skippedRows.push(createIssue(reason, text ?? cells.filter(String).join(", ")));
  }

  return {
    rowNumber,
    getCell,
    getText,
    readName: (field) => checkText(getText(field), MAX_NAME_LENGTH) || undefined,
    readNotes: (field) => checkText(String(getCell(field)), MAX_NOTES_LENGTH) || undefined,
    truncateName: (text) => checkText(text, MAX_NAME_LENGTH),
    addWarning,
    skipRow,
    skipUnlessIncluded(reason, text) {
      const issue = createIssue(reason, text);
      log.optionalRows.push(issue);
      if (includedRowNumbers.has(rowNumber)) return false;
      log.skippedRows.push(issue);
      return true;
    },
  };
}

function isRepeatedHeader(cells: readonly Cell[], headers: readonly Cell[]): boolean {
  return headers.length > 0 && headers.every((header, index) => header === (cells[index] ?? ""));
}

/** An unquoted delimiter inside a value shifts every later cell, so the row cannot be trusted. */
function hasExtraCells(cells: readonly Cell[], headers: readonly Cell[]): boolean {
  if (headers.length === 0 || cells.length <= headers.length) return false;
  return cells.slice(headers.length).some((cell) => cell !== "");
}

/** Applies the rules that all lists share, and passes each remaining row to `visitRow`. */
export async function visitRows<Field extends string>(
  input: ListInput<Field>,
  visitRow: (row: RowReader<Field>) => void,
): Promise<RowLog> {
  const log: RowLog = { skippedRows: [], optionalRows: [], warnings: [] };
  await forEachInBatches(input.rows, input.reportProgress, (tableRow) => {
    const row = createRowReader(tableRow, input, log);
    const { cells } = tableRow;
    if (isRepeatedHeader(cells, input.headers)) return row.skipRow("repeatedHeader");
    if (hasExtraCells(cells, input.headers)) {
      if (row.skipUnlessIncluded("extraCells", cells.filter(String).join(", "))) return;
    }
    if (cells.every((cell) => cell === "" || /^[-=_*–—]+$/.test(String(cell)))) return;
    visitRow(row);
  });
  return log;
}

/** Returns the non-empty cells of the given fields, with their row numbers. */
export function listCells<Field extends string>(
  { rows, mapping }: ListInput<Field>,
  fields: readonly Field[],
): { rowNumber: number; cell: Cell }[] {
  const columnIndexes = fields.flatMap((field) => mapping[field] ?? []);
  return columnIndexes.flatMap((columnIndex) =>
    rows
      .map(({ rowNumber, cells }) => ({ rowNumber, cell: cells[columnIndex] ?? "" }))
      .filter(({ cell }) => cell !== ""),
  );
}
