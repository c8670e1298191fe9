import Papa, { type Parser, type ParseResult } from "papaparse";
import type { ReportProgress } from "../../progress";
import { ImportError } from "../importError";
import { detectDelimiter, type CountHeaderFields } from "./detectDelimiter";
import { hasContent, MAX_SHEET_ROWS, normalizeCellText, type TableRow } from "./table";

// Without a chunk size, papaparse takes quadratic time on quoted fields.
const CHUNK_LENGTH = 64_000;

const SEPARATOR_DIRECTIVE = /^"?sep=([,;\t|])"?\n/i;
const MARKUP_DOCUMENT = /^\s*(<(\?xml|!doctype|html|table|meta)|\{\\rtf|MIME-Version:)/i;
const CODE_FENCE = /^```.*$/gm;

/** Outlook copies recipients as one line: "Jane Doe <jane@example.com>; Doe, John <…>". */
function splitRecipients(text: string): string {
  return text.trimEnd().includes("\n") ? text : text.replace(/(@[\w.-]+>)[;,] */g, "$1\n");
}

/** papaparse recognizes a quoted field only when the quote directly follows the delimiter. */
function removeSpacesBeforeQuotes(text: string, delimiter: string): string {
  if (!text.includes(`${delimiter} "`)) return text;
  return text.replace(new RegExp(`(^|[${delimiter}]) *((?:"[^"]*")+)`, "gm"), "$1$2");
}

function parseRows(
  text: string,
  delimiter: string,
  reportProgress: ReportProgress,
): Promise<TableRow[]> {
  const rows: TableRow[] = [];
  let rowNumber = 0;

  async function appendChunk({ data, errors, meta }: ParseResult<string[]>): Promise<void> {
    // An error past the last row belongs to a partial line, which the next chunk parses again.
    const error = errors.find(({ row }) => row !== undefined && row < data.length);
    if (error?.row !== undefined) {
      throw new ImportError("unclosedQuote", { rowNumber: rowNumber + error.row + 1 });
    }
    for (const fields of data) {
      rowNumber++;
      const cells = fields.map(normalizeCellText);
      if (hasContent(cells)) rows.push({ rowNumber, cells });
    }
    if (rows.length > MAX_SHEET_ROWS) throw new ImportError("tooManyRows");
    if (text.length > CHUNK_LENGTH) await reportProgress(meta.cursor / text.length);
  }

  return new Promise((resolve, reject) => {
    Papa.parse<string[]>(text, {
      delimiter,
      newline: "\n",
      chunkSize: CHUNK_LENGTH,
      chunk(chunk: ParseResult<string[]>, parser: Parser) {
        parser.pause();
        appendChunk(chunk)
          .then(() => parser.resume())
          .catch(reject);
      },
      complete: () => resolve(rows),
    });
  });
}

export async function readDelimitedText(
  sourceText: string,
  countHeaderFields: CountHeaderFields,
  reportProgress: ReportProgress,
): Promise<TableRow[]> {
  if (MARKUP_DOCUMENT.test(sourceText) || sourceText.includes("\0\0")) {
    throw new ImportError("unsupportedFormat");
  }
  const lines = splitRecipients(sourceText.replace(/\r\n?/g, "\n").replace(CODE_FENCE, ""));
  const text = lines.replace(SEPARATOR_DIRECTIVE, "");
  const delimiter =
    SEPARATOR_DIRECTIVE.exec(lines)?.[1] ?? detectDelimiter(text, countHeaderFields);
  return parseRows(removeSpacesBeforeQuotes(text, delimiter), delimiter, reportProgress);
}
