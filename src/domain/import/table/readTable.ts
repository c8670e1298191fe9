import { MAX_IMPORT_BYTES } from "../../limits";
import type { ReportProgress } from "../../progress";
import { ImportError } from "../importError";
import { decodeText } from "./decodeText";
import type { CountHeaderFields } from "./detectDelimiter";
import { detectFileFormat } from "./detectFileFormat";
import { readDelimitedText } from "./readDelimitedText";
import { readWorkbook } from "./readWorkbook";
import type { Sheet } from "./table";

/** Call it with a file's size before reading the file into memory. */
export function checkImportSize(byteCount: number): void {
  if (byteCount > MAX_IMPORT_BYTES) throw new ImportError("fileTooLarge");
}

async function readSheets(
  source: Uint8Array | string,
  countHeaderFields: CountHeaderFields,
  reportProgress: ReportProgress,
): Promise<Sheet[]> {
  if (typeof source !== "string" && detectFileFormat(source) === "workbook") {
    return readWorkbook(source, reportProgress);
  }
  const text = typeof source === "string" ? source : decodeText(source);
  return [{ name: "", rows: await readDelimitedText(text, countHeaderFields, reportProgress) }];
}

/** Reads a file's bytes or pasted text into at least one non-empty sheet. Rejects with ImportError. */
export async function readTable(
  source: Uint8Array | string,
  countHeaderFields: CountHeaderFields,
  reportProgress: ReportProgress,
): Promise<Sheet[]> {
  checkImportSize(source.length);
  const sheets = await readSheets(source, countHeaderFields, reportProgress);
  const nonEmptySheets = sheets.filter(({ rows }) => rows.length > 0);
  if (nonEmptySheets.length === 0) throw new ImportError("emptyFile");
  return nonEmptySheets;
}
