import readXlsxFile from "read-excel-file/universal";
import { MS_PER_DAY, MS_PER_MINUTE, MS_PER_SECOND } from "../../time/zonedTime";
import { ImportError } from "../importError";
import { forEachInBatches, scaleProgress, type ReportProgress } from "../progress";
import { hasContent, normalizeCellText, type Cell, type Sheet, type TableRow } from "./table";
import { checkWorkbookDirectory, unpackWorkbook } from "./unpackWorkbook";

// Day 0 of Excel's 1900 and 1904 date systems. A time or a duration is a date just after it.
const EPOCHS_MS = [Date.UTC(1899, 11, 30), Date.UTC(1904, 0, 1)];
const MAX_ELAPSED_MS = 31 * MS_PER_DAY;

/** Returns "19:00:00" for a time or a duration, else "2027-10-16" or "2027-10-16T19:00:00". */
function formatDateCell(date: Date): string {
  if (Number.isNaN(date.getTime())) return "";
  const timeMs = Math.round(date.getTime() / MS_PER_SECOND) * MS_PER_SECOND;
  const isoText = new Date(timeMs).toISOString().slice(0, 19);
  const epochMs = EPOCHS_MS.find(
    (startMs) => timeMs >= startMs && timeMs < startMs + MAX_ELAPSED_MS,
  );
  if (epochMs === undefined) return isoText.replace("T00:00:00", "");
  const hours = Math.floor((timeMs - epochMs) / (60 * MS_PER_MINUTE));
  return String(hours).padStart(2, "0") + isoText.slice(13);
}

function toCell(value: unknown): Cell {
  if (typeof value === "number") return value;
  if (value instanceof Date) return formatDateCell(value);
  return value === null ? "" : normalizeCellText(String(value));
}

async function readSheets(bytes: Uint8Array, reportProgress: ReportProgress): Promise<Sheet[]> {
  checkWorkbookDirectory(bytes);
  const unpackedBytes = await unpackWorkbook(bytes, scaleProgress(reportProgress, 0, 0.3));
  await reportProgress(0.3);
  const sheets: Sheet[] = [];
  for (const { sheet: name, data } of await readXlsxFile(unpackedBytes)) {
    const rows: TableRow[] = [];
    let rowNumber = 0;
    await forEachInBatches(data, scaleProgress(reportProgress, 0.9, 1), (values) => {
      rowNumber++;
      const cells = values.map(toCell);
      if (hasContent(cells)) rows.push({ rowNumber, cells });
    });
    sheets.push({ name, rows });
  }
  return sheets;
}

/** Rejects with ImportError. Any other error, a cancellation included, becomes its `cause`. */
export function readWorkbook(bytes: Uint8Array, reportProgress: ReportProgress): Promise<Sheet[]> {
  return readSheets(bytes, reportProgress).catch((error: unknown) => {
    throw error instanceof ImportError
      ? error
      : new ImportError("damagedWorkbook", { cause: error });
  });
}
