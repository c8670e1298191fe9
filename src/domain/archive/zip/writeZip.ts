import { Zip, ZipDeflate, ZipPassThrough } from "fflate";
import type { FileWriter } from "../../ports/fileSystem";

export type ZipSource = {
  name: string;
  isCompressed: boolean;
  /** Iterated only when the entry is written. */
  chunks: Iterable<Uint8Array>;
};

/** Streams each source to `writer`, one chunk at a time. */
export async function writeZip(
  writer: FileWriter,
  sources: readonly ZipSource[],
  onChunkWritten: () => Promise<void>,
): Promise<void> {
  const zip = new Zip((error, bytes) => {
    if (error) throw error;
    if (bytes.length > 0) writer.write(bytes);
  });
  for (const { name, isCompressed, chunks } of sources) {
    // Level 1, because Hermes interprets the compressor.
    const entry = isCompressed ? new ZipDeflate(name, { level: 1 }) : new ZipPassThrough(name);
    zip.add(entry);
    for (const chunk of chunks) {
      entry.push(chunk);
      await onChunkWritten();
    }
    entry.push(new Uint8Array(), true);
  }
  zip.end();
}
