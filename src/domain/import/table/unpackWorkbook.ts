import { strFromU8, Unzip, UnzipInflate, unzipSync, type UnzipFile } from "fflate";
import mapValues from "lodash/mapValues";
import { concatBytes } from "../../concatBytes";
import type { ReportProgress } from "../../progress";
import { ImportError, MAX_UNPACKED_BYTES } from "../importError";
import { WORKBOOK_PATH, type WorkbookParts } from "./splitWorksheets";
import { MAX_SHEET_ROWS } from "./table";

// Deflate expands at most about 1,000 times, so one slice cannot overshoot the limit by much.
const SLICE_BYTES = 32_000;

const XML_PATH = /^xl\/.*\.(xml|rels)$/;

// A match that spans two chunks is missed, so the count is a lower bound.
const NON_EMPTY_ROW_END = /<\/c>(?:<c [^>]*\/>)*<\/row>/g;

// read-excel-file allocates the whole rectangle up to the last value.
const DISTANT_CELL = /<c r="(?:[A-Z]{3}\d+|[A-Z]+\d{6,})"(?:[^>]*[^/>])?></;

/** Reads only the central directory, so an oversized workbook is refused before any inflation. */
export function checkWorkbookDirectory(bytes: Uint8Array): void {
  let declaredByteCount = 0;
  let hasWorkbookPart = false;
  unzipSync(bytes, {
    filter({ name, originalSize }) {
      if (XML_PATH.test(name)) declaredByteCount += originalSize;
      if (name === WORKBOOK_PATH) hasWorkbookPart = true;
      return false;
    },
  });
  if (declaredByteCount > MAX_UNPACKED_BYTES) throw new ImportError("workbookTooLarge");
  if (!hasWorkbookPart) throw new ImportError("unsupportedFormat");
}

/** Inflates the XML parts slice by slice, and stops as soon as a limit is exceeded. */
export async function unpackWorkbook(
  bytes: Uint8Array,
  reportProgress: ReportProgress,
): Promise<WorkbookParts> {
  const chunksByPath: Record<string, Uint8Array[]> = {};
  let unpackedByteCount = 0;
  let failure: ImportError | undefined;

  function collectPart(part: UnzipFile): void {
    if (!XML_PATH.test(part.name)) return;
    const chunks: Uint8Array[] = (chunksByPath[part.name] = []);
    let rowCount = 0;
    part.ondata = (error, chunk) => {
      if (error) {
        failure = new ImportError("damagedWorkbook", { cause: error });
        return;
      }
      chunks.push(chunk);
      unpackedByteCount += chunk.length;
      const xml = part.name.startsWith("xl/worksheets/") ? strFromU8(chunk, true) : "";
      rowCount += xml.match(NON_EMPTY_ROW_END)?.length ?? 0;
      if (DISTANT_CELL.test(xml)) failure = new ImportError("distantCell");
      if (rowCount > MAX_SHEET_ROWS) failure = new ImportError("tooManyRows");
      if (unpackedByteCount > MAX_UNPACKED_BYTES) failure = new ImportError("workbookTooLarge");
    };
    part.start();
  }

  const unzip = new Unzip(collectPart);
  unzip.register(UnzipInflate);
  for (let offset = 0; offset < bytes.length; offset += SLICE_BYTES) {
    if (offset > 0) await reportProgress(offset / bytes.length);
    unzip.push(bytes.subarray(offset, offset + SLICE_BYTES), offset + SLICE_BYTES >= bytes.length);
    if (failure) throw failure;
  }
  return mapValues(chunksByPath, concatBytes);
}
