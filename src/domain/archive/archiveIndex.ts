import { strFromU8 } from "fflate";
import { concatBytes } from "../concatBytes";
import type { FileReader } from "../ports/fileSystem";
import { ArchiveError } from "./archiveError";
import { MANIFEST_ENTRY_NAME, parseManifest, type Manifest } from "./manifest";
import { readVerifiedChunks } from "./zip/entryChunks";
import { readZipEntries, startsWithEntry, type ZipEntry } from "./zip/zipDirectory";

/** What a file declares, before any of its records or attachments is read. */
export type ArchiveIndex = { manifest: Manifest; entriesByName: ReadonlyMap<string, ZipEntry> };

const MAX_MANIFEST_BYTES = 10_000_000;

// An absolute path, a drive letter, a backslash or a ".." segment.
const UNSAFE_NAME_PATTERN = /^\/|^[a-z]:|\\|(^|\/)\.\.(\/|$)/i;

function readEntries(reader: FileReader, fileSize: number): ZipEntry[] {
  const entries = readZipEntries(reader, fileSize);
  if (entries?.some(({ name }) => name === MANIFEST_ENTRY_NAME)) return entries;
  const isTruncated = fileSize === 0 || startsWithEntry(reader, fileSize, MANIFEST_ENTRY_NAME);
  throw new ArchiveError(
    isTruncated ? "truncated" : "foreign",
    `the file must have a zip directory that lists ${MANIFEST_ENTRY_NAME}`,
  );
}

function indexEntries(entries: readonly ZipEntry[]): Map<string, ZipEntry> {
  const entriesByName = new Map<string, ZipEntry>();
  for (const entry of entries) {
    if (UNSAFE_NAME_PATTERN.test(entry.name)) {
      throw new ArchiveError("unsafeName", `entry ${entry.name} points outside its directory`);
    }
    if (entriesByName.has(entry.name)) {
      throw new ArchiveError("corrupt", `entry ${entry.name} is listed twice`);
    }
    entriesByName.set(entry.name, entry);
  }
  return entriesByName;
}

function readManifestJson(reader: FileReader, entry: ZipEntry | undefined): unknown {
  if (entry === undefined || entry.size > MAX_MANIFEST_BYTES) {
    throw new ArchiveError("foreign", `the manifest must be at most ${MAX_MANIFEST_BYTES} bytes`);
  }
  const bytes = concatBytes([...readVerifiedChunks(reader, entry)]);
  try {
    return JSON.parse(strFromU8(bytes));
  } catch (error) {
    throw new ArchiveError("foreign", `${MANIFEST_ENTRY_NAME} must be JSON: ${error}`);
  }
}

export function readArchiveIndex(reader: FileReader, fileSize: number): ArchiveIndex {
  const entriesByName = indexEntries(readEntries(reader, fileSize));
  const manifest = parseManifest(readManifestJson(reader, entriesByName.get(MANIFEST_ENTRY_NAME)));
  return { manifest, entriesByName };
}
