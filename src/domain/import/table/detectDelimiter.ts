import maxBy from "lodash/maxBy";
import Papa from "papaparse";
import { HEADER_SEARCH_ROW_COUNT } from "./table";

/** Returns the number of fields that `cells` name as a header row. */
export type CountHeaderFields = (cells: readonly string[]) => number;

type Candidate = { delimiter: string; rows: string[][]; headerFieldCount: number };

const DELIMITERS = ["\t", ";", ","];
const SAMPLE_LENGTH = 32_000;

function parseSample(text: string, delimiter: string, countFields: CountHeaderFields): Candidate {
  const rows = Papa.parse<string[]>(text.slice(0, SAMPLE_LENGTH), {
    delimiter,
    newline: "\n",
    skipEmptyLines: "greedy",
  }).data.slice(0, 2 * HEADER_SEARCH_ROW_COUNT);
  return { delimiter, rows, headerFieldCount: Math.max(0, ...rows.map(countFields)) };
}

/** True for "Doe, John" and "Doe, John, Jr.", and false for "John Doe, john@example.com". */
function isPunctuatedText(cells: readonly string[]): boolean {
  const hasSpaceAfterCommas = cells.slice(1).every((cell) => /^\s+\S/.test(cell));
  return hasSpaceAfterCommas && !cells.some((cell) => /^[^<]*@|^\s*\d/.test(cell));
}

function isSeparatingColumns(
  { delimiter, rows }: Candidate,
  countFields: CountHeaderFields,
): boolean {
  const splitRows = rows.filter((cells) => cells.length > 1);
  if (delimiter === "\t") return splitRows.length > 0;
  if (splitRows.length * 2 < rows.length) return false;
  if (delimiter === ";") return true;
  if (splitRows.some((cells) => countFields(cells) > 0)) return true;
  const hasSingleColumnHeader = rows[0]?.length === 1 && countFields(rows[0]) > 0;
  return !hasSingleColumnHeader && !splitRows.every(isPunctuatedText);
}

/**
 * Prefers the delimiter that reveals a header, which title rows and decimal commas cannot mislead.
 * A one-column list gets the tab, which it does not contain, so its lines stay whole.
 */
export function detectDelimiter(text: string, countFields: CountHeaderFields): string {
  const candidates = DELIMITERS.map((delimiter) => parseSample(text, delimiter, countFields));
  const bestCandidate = maxBy(candidates, "headerFieldCount");
  if (bestCandidate && bestCandidate.headerFieldCount > 1) return bestCandidate.delimiter;
  return (
    candidates.find((candidate) => isSeparatingColumns(candidate, countFields))?.delimiter ?? "\t"
  );
}
