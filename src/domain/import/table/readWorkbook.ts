import { zipSync } from "fflate";
import maxBy from "lodash/maxBy";
import readXlsxFile from "read-excel-file/universal";
import { scaleProgress, type ReportProgress } from "../../progress";
import { MS_PER_DAY, MS_PER_MINUTE, MS_PER_SECOND } from "../../time/zonedTime";
import { ImportError } from "../importError";
import { splitWorksheets } from "./splitWorksheets";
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

/** Each segment has its own width, and a row wider than the header would count as shifted. */
function padRows(rows: readonly TableRow[]): TableRow[] {
  const columnCount = maxBy(rows, ({ cells }) => cells.length)?.cells.length ?? 0;
  return rows.map(({ rowNumber, cells }) => ({
    rowNumber,
    cells: cells.concat(new Array<Cell>(columnCount - cells.length).fill("")),
  }));
}

async function readSheets(bytes: Uint8Array, reportProgress: ReportProgress): Promise<Sheet[]> {
  checkWorkbookDirectory(bytes);
  const originalParts = await unpackWorkbook(bytes, scaleProgress(reportProgress, 0, 0.2));
  const { parts, rowOffsets } = await splitWorksheets(
    originalParts,
    scaleProgress(reportProgress, 0.2, 0.4),
  );
  // Uncompressed, because read-excel-file inflates large parts in a Worker, which Hermes lacks.
  const segments = await readXlsxFile(zipSync(parts, { level: 0 }));

  const rowsBySheet = new Map<string, TableRow[]>();
  for (const [segmentIndex, { sheet: name, data }] of segments.entries()) {
    await reportProgress(0.9 + (0.1 * segmentIndex) / segments.length);
    const rows = rowsBySheet.get(name) ?? [];
    rowsBySheet.set(name, rows);
    const firstRowNumber = (rowOffsets[segmentIndex] ?? 0) + 1;
    data.forEach((values, rowIndex) => {
      const cells = values.map(toCell);
      if (hasContent(cells)) rows.push({ rowNumber: firstRowNumber + rowIndex, cells });
    });
  }
  return Array.from(rowsBySheet, ([name, rows]) => ({ name, rows: padRows(rows) }));
}

/** Rejects with ImportError. Any other error, a cancellation included, becomes its `cause`. */
export function readWorkbook(bytes: Uint8Array, reportProgress: ReportProgress): Promise<Sheet[]> {
  return readSheets(bytes, reportProgress).catch((error: unknown) => {
    throw error instanceof ImportError
      ? error
      : new ImportError("damagedWorkbook", { cause: error });
  });
}
