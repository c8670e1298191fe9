import { MAX_IMPORT_ROWS } from "../limits";
import type { ReportProgress } from "../progress";
import { ImportError } from "./importError";
import type { Answers, ImportContext, ListDefinition, ListResult } from "./listDefinition";
import { findUnmappedFields, type TableLayout } from "./tableLayout";

/** Everything that the user can change in the preview. */
export type ImportOptions = {
  layout: TableLayout;
  answers: Answers;
  includedRowNumbers: ReadonlySet<number>;
};

export function createImportOptions(layout: TableLayout): ImportOptions {
  return { layout, answers: {}, includedRowNumbers: new Set() };
}

/** Applies a list's row rules. The result is empty while a required field is unmapped. */
export async function readList<Values>(
  list: ListDefinition<string, Values>,
  { layout: { sheet, headerRowIndex, mapping }, answers, includedRowNumbers }: ImportOptions,
  context: ImportContext,
  reportProgress: ReportProgress,
): Promise<ListResult<Values>> {
  const rows = sheet.rows.slice(headerRowIndex + 1);
  if (rows.length > MAX_IMPORT_ROWS) throw new ImportError("tooManyRows");
  if (findUnmappedFields(list, mapping)) {
    return { entries: [], skippedRows: [], optionalRows: [], warnings: [], questions: [] };
  }
  const headers = sheet.rows[headerRowIndex]?.cells ?? [];
  return list.readRows({
    ...context,
    headers,
    rows,
    mapping,
    answers,
    includedRowNumbers,
    reportProgress,
  });
}
