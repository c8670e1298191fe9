import { strFromU8, strToU8 } from "fflate";
import { concatBytes } from "../concatBytes";
import { ArchiveError } from "./archiveError";

export const LINES_PER_CHUNK = 250;

// Above any valid record, and below the 2 MB that Android can read back from storage.
const MAX_LINE_BYTES = 1_000_000;
const LINE_FEED = 0x0a;

export function* encodeJsonLines(values: readonly unknown[]): Generator<Uint8Array> {
  for (let index = 0; index < values.length; index += LINES_PER_CHUNK) {
    const lines = values
      .slice(index, index + LINES_PER_CHUNK)
      .map((value) => JSON.stringify(value));
    yield strToU8(`${lines.join("\n")}\n`);
  }
}

function checkLineSize(line: Uint8Array): void {
  if (line.length > MAX_LINE_BYTES) {
    throw new ArchiveError("invalidRecord", `a line must be at most ${MAX_LINE_BYTES} bytes`);
  }
}

function parseLine(line: Uint8Array): unknown {
  checkLineSize(line);
  try {
    return JSON.parse(strFromU8(line));
  } catch (error) {
    throw new ArchiveError("corrupt", `a line must be JSON in UTF-8: ${error}`);
  }
}

/** The returned function takes consecutive chunks, and returns the values that each completes. */
export function createJsonLinesDecoder(): (chunk: Uint8Array) => unknown[] {
  let pendingBytes: Uint8Array = new Uint8Array();
  return (chunk) => {
    const bytes = concatBytes([pendingBytes, chunk]);
    const values: unknown[] = [];
    let start = 0;
    for (let end = bytes.indexOf(LINE_FEED); end >= 0; end = bytes.indexOf(LINE_FEED, start)) {
      values.push(parseLine(bytes.subarray(start, end)));
      start = end + 1;
    }
    pendingBytes = bytes.subarray(start);
    checkLineSize(pendingBytes);
    return values;
  };
}
