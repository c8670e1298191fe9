import type { FileReader, FileSystem } from "../ports/fileSystem";
import { ArchiveError } from "./archiveError";

/** The most that one read holds in memory, whatever the size of the file. */
export const CHUNK_BYTES = 256 * 1024;

export function readExactly(reader: FileReader, offset: number, byteCount: number): Uint8Array {
  const bytes = byteCount === 0 ? new Uint8Array() : reader.read(offset, byteCount);
  if (bytes.length !== byteCount) {
    throw new ArchiveError(
      "truncated",
      `expected ${byteCount} bytes at offset ${offset}, received ${bytes.length}`,
    );
  }
  return bytes;
}

export function* readRangeChunks(
  reader: FileReader,
  offset: number,
  byteCount: number,
  chunkBytes: number = CHUNK_BYTES,
): Generator<Uint8Array> {
  for (let position = 0; position < byteCount; position += chunkBytes) {
    yield readExactly(reader, offset + position, Math.min(chunkBytes, byteCount - position));
  }
}

/** Opens the file at the first iteration, and closes it when the iteration ends. */
export function* readFileChunks(
  fileSystem: FileSystem,
  uri: string,
  byteCount: number,
): Generator<Uint8Array> {
  const reader = fileSystem.openReader(uri);
  try {
    yield* readRangeChunks(reader, 0, byteCount);
  } finally {
    reader.close();
  }
}
