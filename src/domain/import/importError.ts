import { MAX_IMPORT_BYTES, MAX_IMPORT_ROWS } from "../limits";

export const MAX_UNPACKED_BYTES = 5 * MAX_IMPORT_BYTES;

const ERROR_DESCRIPTIONS = {
  emptyFile: "the file contains no rows",
  fileTooLarge: `the file exceeds ${MAX_IMPORT_BYTES} bytes`,
  workbookTooLarge: `the workbook unpacks to more than ${MAX_UNPACKED_BYTES} bytes`,
  tooManyRows: `the table exceeds ${MAX_IMPORT_ROWS} rows`,
  distantCell: "the workbook has a value beyond column ZZ or row 99999",
  legacyWorkbook: "the file is a legacy .xls workbook; save it as .xlsx or .csv",
  passwordProtected: "the workbook is password-protected; save it without a password",
  pdf: "the file is a PDF; export the table as .xlsx or .csv",
  unsupportedFormat: "the file is not an .xlsx workbook or delimited text",
  damagedWorkbook: "the workbook is truncated or malformed",
  unclosedQuote: "a quoted field is not closed",
};

export type ImportErrorCode = keyof typeof ERROR_DESCRIPTIONS;

/** Refuses a whole file. A fault in one row is a RowIssue instead. */
export class ImportError extends Error {
  readonly code: ImportErrorCode;
  readonly rowNumber: number | undefined;

  constructor(code: ImportErrorCode, details: { rowNumber?: number; cause?: unknown } = {}) {
    const location = details.rowNumber === undefined ? "" : `row ${details.rowNumber}: `;
    super(location + ERROR_DESCRIPTIONS[code], { cause: details.cause });
    this.name = "ImportError";
    this.code = code;
    this.rowNumber = details.rowNumber;
  }
}
