import type { ReportProgress } from "../progress";
import type { ListDefinition } from "./listDefinition";
import { readTable } from "./table/readTable";
import type { Sheet } from "./table/table";
import { countHeaderFields, guessTableLayout, type TableLayout } from "./tableLayout";

/** Reads a file's bytes or pasted text, and guesses its layout. Rejects with ImportError. */
export async function openTable(
  list: ListDefinition,
  source: Uint8Array | string,
  reportProgress: ReportProgress,
): Promise<{ sheets: Sheet[]; layout: TableLayout }> {
  const sheets = await readTable(source, (cells) => countHeaderFields(list, cells), reportProgress);
  return { sheets, layout: guessTableLayout(list, sheets) };
}
