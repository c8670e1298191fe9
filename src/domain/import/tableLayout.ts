import findLast from "lodash/findLast";
import maxBy from "lodash/maxBy";
import range from "lodash/range";
import type { ColumnMapping, ListDefinition } from "./listDefinition";
import { HEADER_SEARCH_ROW_COUNT, type Cell, type Sheet, type TableRow } from "./table/table";

/** How one sheet is read. headerRowIndex indexes Sheet.rows, and is NO_HEADER without a header. */
export type TableLayout = { sheet: Sheet; headerRowIndex: number; mapping: ColumnMapping };

export const NO_HEADER = -1;

const SAMPLE_ROW_COUNT = 50;

// One known word is weak evidence of a header, so it counts only near the top.
const SINGLE_FIELD_SEARCH_ROW_COUNT = 6;
const NAME_HEADER = /name|nom|اسم|名/i;

export function countHeaderFields(list: ListDefinition, cells: readonly Cell[]): number {
  const hasEmail = cells.some((cell) => /\w@\w/.test(String(cell)));
  return hasEmail ? 0 : Object.keys(list.mapHeaders(cells, [])).length;
}

export function getSampleRows(sheet: Sheet, headerRowIndex: number): readonly TableRow[] {
  return sheet.rows.slice(headerRowIndex + 1, headerRowIndex + 1 + SAMPLE_ROW_COUNT);
}

/** A row of data can contain a header's word, as "John, Guest, 12" does. */
function resemblesData(sheet: Sheet, rowIndex: number): boolean {
  const laterRows = getSampleRows(sheet, rowIndex);
  return (sheet.rows[rowIndex]?.cells ?? []).some(
    (cell, columnIndex) =>
      /^\d/.test(String(cell)) ||
      (cell !== "" && laterRows.some(({ cells }) => cells[columnIndex] === cell)),
  );
}

/** The rows above a header are ignored, so "Guest" in the middle of a list of names is not one. */
function isTopOfTable({ rows }: Sheet, rowIndex: number): boolean {
  const row = rows[rowIndex];
  const previousRow = rows[rowIndex - 1];
  if (row === undefined || previousRow === undefined) return true;
  return (
    row.rowNumber > previousRow.rowNumber + 1 ||
    row.cells.filter(String).length > previousRow.cells.filter(String).length ||
    NAME_HEADER.test(row.cells.join(""))
  );
}

function findHeaderRowIndex(list: ListDefinition, sheet: Sheet): number {
  const candidates = sheet.rows
    .slice(0, HEADER_SEARCH_ROW_COUNT)
    .map(({ cells }, rowIndex) => ({ rowIndex, fieldCount: countHeaderFields(list, cells) }));
  const bestCandidate = maxBy(candidates, "fieldCount");
  if (bestCandidate && bestCandidate.fieldCount > 1) return bestCandidate.rowIndex;
  const singleFieldCandidate = findLast(
    candidates.slice(0, SINGLE_FIELD_SEARCH_ROW_COUNT),
    ({ rowIndex, fieldCount }) =>
      fieldCount === 1 && isTopOfTable(sheet, rowIndex) && !resemblesData(sheet, rowIndex),
  );
  return singleFieldCandidate?.rowIndex ?? NO_HEADER;
}

export function guessSheetLayout(
  list: ListDefinition,
  sheet: Sheet,
  headerRowIndex: number = findHeaderRowIndex(list, sheet),
): TableLayout {
  const headers = sheet.rows[headerRowIndex]?.cells;
  const sampleRows = getSampleRows(sheet, headerRowIndex);
  const mapping = headers ? list.mapHeaders(headers, sampleRows) : list.mapContent(sampleRows);
  return { sheet, headerRowIndex, mapping };
}

/** Returns the first group of required fields that `mapping` lacks. */
export function findUnmappedFields(
  list: ListDefinition,
  mapping: ColumnMapping,
): readonly string[] | undefined {
  return list.requiredFieldGroups.find((fields) =>
    fields.every((field) => mapping[field] === undefined),
  );
}

/** Returns the non-empty headers of the columns that no field reads. */
export function listIgnoredHeaders({ sheet, headerRowIndex, mapping }: TableLayout): Cell[] {
  const mappedIndexes = Object.values(mapping);
  const headers = sheet.rows[headerRowIndex]?.cells ?? [];
  return headers.filter((header, index) => header !== "" && !mappedIndexes.includes(index));
}

/** Chooses the sheet whose header names the most fields, and the first one on a tie. */
export function guessTableLayout(list: ListDefinition, sheets: readonly Sheet[]): TableLayout {
  const layout = maxBy(
    sheets.map((sheet) => guessSheetLayout(list, sheet)),
    ({ headerRowIndex, mapping }) => {
      if (findUnmappedFields(list, mapping)) return -1;
      return headerRowIndex === NO_HEADER ? 0 : Object.keys(mapping).length;
    },
  );
  if (layout === undefined) throw new RangeError("sheets must not be empty");
  return layout;
}

/** Assigns a column to `field`, taking it from any other field, or unmaps `field`. */
export function assignColumn(
  mapping: ColumnMapping,
  field: string,
  columnIndex: number | undefined,
): ColumnMapping {
  const otherEntries = Object.entries(mapping).filter(
    ([otherField, otherIndex]) => otherField !== field && otherIndex !== columnIndex,
  );
  const otherMapping = Object.fromEntries(otherEntries);
  return columnIndex === undefined ? otherMapping : { ...otherMapping, [field]: columnIndex };
}

/** `values` holds the non-empty cells of one column. */
export type SampleColumn = { columnIndex: number; values: Cell[] };

export function listSampleColumns(
  rows: readonly TableRow[],
  minColumnCount: number = 0,
): SampleColumn[] {
  const columnCount = Math.max(minColumnCount, ...rows.map(({ cells }) => cells.length));
  return range(columnCount).map((columnIndex) => ({
    columnIndex,
    values: rows.map(({ cells }) => cells[columnIndex] ?? "").filter((cell) => cell !== ""),
  }));
}

/** Returns the columns in which most values satisfy `predicate`. */
export function filterColumns(
  columns: readonly SampleColumn[],
  predicate: (cell: Cell) => boolean,
): SampleColumn[] {
  return columns.filter(({ values }) => values.filter(predicate).length * 2 > values.length);
}

/** Builds a mapping from the columns that were found. */
export function toMapping<Field extends string>(
  columnsByField: Partial<Record<Field, SampleColumn>>,
): ColumnMapping<Field> {
  const entries = Object.entries<SampleColumn | undefined>(columnsByField).flatMap(
    ([field, column]) => (column ? [[field, column.columnIndex]] : []),
  );
  return Object.fromEntries(entries) as ColumnMapping<Field>;
}
