import { Inflate } from "fflate";
import type { FileReader } from "../../ports/fileSystem";
import { ArchiveError } from "../archiveError";
import { readRangeChunks } from "../fileChunks";
import { createChecksum } from "./checksum";
import { readDataOffset, type ZipEntry } from "./zipDirectory";

const STORED_METHOD = 0;

// DEFLATE expands at most 1,032 times, so one compressed chunk yields at most 8.5 MB.
const COMPRESSED_CHUNK_BYTES = 8 * 1024;

function* inflateChunks(chunks: Iterable<Uint8Array>, entryName: string): Generator<Uint8Array> {
  const outputChunks: Uint8Array[] = [];
  const inflater = new Inflate((chunk) => outputChunks.push(chunk));

  function inflateChunk(chunk: Uint8Array, isFinal: boolean): Uint8Array[] {
    try {
      inflater.push(chunk, isFinal);
    } catch (error) {
      throw new ArchiveError("corrupt", `${entryName} is not a DEFLATE stream: ${error}`);
    }
    return outputChunks.splice(0);
  }

  for (const chunk of chunks) yield* inflateChunk(chunk, false);
  yield* inflateChunk(new Uint8Array(), true);
}

/** Yields the uncompressed content, and never more of it than the directory declares. */
export function* readEntryChunks(reader: FileReader, entry: ZipEntry): Generator<Uint8Array> {
  const { name, size, compressedSize } = entry;
  const offset = readDataOffset(reader, entry);
  const chunks =
    entry.compressionMethod === STORED_METHOD
      ? readRangeChunks(reader, offset, compressedSize)
      : inflateChunks(
          readRangeChunks(reader, offset, compressedSize, COMPRESSED_CHUNK_BYTES),
          name,
        );

  let byteCount = 0;
  for (const chunk of chunks) {
    byteCount += chunk.length;
    if (byteCount > size) break;
    yield chunk;
  }
  if (byteCount !== size) {
    throw new ArchiveError("corrupt", `${name} must hold ${size} bytes, received ${byteCount}`);
  }
}

/** Like readEntryChunks, and throws after the last chunk when the CRC-32 differs. */
export function* readVerifiedChunks(reader: FileReader, entry: ZipEntry): Generator<Uint8Array> {
  const checksum = createChecksum();
  for (const chunk of readEntryChunks(reader, entry)) {
    checksum.update(chunk);
    yield chunk;
  }
  const crc = checksum.digest();
  if (crc !== entry.crc) {
    throw new ArchiveError("corrupt", `${entry.name} must have CRC ${entry.crc}, received ${crc}`);
  }
}
