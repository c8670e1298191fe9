import groupBy from "lodash/groupBy";
import sumBy from "lodash/sumBy";
import { canSumBudget } from "../budget/budgetTotals";
import type { FileReader, FileSystem } from "../ports/fileSystem";
import { createProgressCounter, type AdvanceProgress, type ReportProgress } from "../progress";
import {
  ENTITY_TYPES,
  type Entity,
  type EntityType,
  type RecordsByType,
} from "../workspace/entities";
import { listSectionAttachments } from "./archiveContent";
import { ArchiveError } from "./archiveError";
import { readArchiveIndex, type ArchiveIndex } from "./archiveIndex";
import { createJsonLinesDecoder } from "./jsonLines";
import {
  getAttachmentEntryName,
  getRecordCount,
  getSectionEntryName,
  type BackupManifest,
  type EventManifest,
  type Manifest,
} from "./manifest";
import { parseRecord } from "./parseRecord";
import { checkReferences } from "./references";
import { readVerifiedChunks } from "./zip/entryChunks";
import type { ZipEntry } from "./zip/zipDirectory";

export type ArchivedAttachment = ZipEntry & { fileName: string };

/** A file whose records and checksums are all valid. Its attachments are still inside it. */
export type Archive<Kind extends Manifest = Manifest> = {
  uri: string;
  manifest: Kind;
  /** A section that the file does not hold is empty here. */
  records: RecordsByType;
  attachments: readonly ArchivedAttachment[];
};

// Inflating and validating a byte of records takes about as long as checksumming this many.
const RECORD_BYTE_WEIGHT = 10;

async function readSection(
  reader: FileReader,
  { manifest, entriesByName }: ArchiveIndex,
  type: EntityType,
  advanceProgress: AdvanceProgress,
): Promise<Entity[]> {
  const expectedCount = getRecordCount(manifest, type);
  if (expectedCount === undefined) return [];
  const entry = entriesByName.get(getSectionEntryName(type));
  if (entry === undefined) throw new ArchiveError("corrupt", `section ${type} has no entry`);

  const decodeChunk = createJsonLinesDecoder();
  const records: Entity[] = [];
  for (const chunk of readVerifiedChunks(reader, entry)) {
    for (const value of decodeChunk(chunk)) {
      records.push(parseRecord(type, value, manifest.kind === "backup"));
    }
    await advanceProgress(chunk.length * RECORD_BYTE_WEIGHT);
  }
  if (records.length !== expectedCount) {
    const counts = `${expectedCount} records, received ${records.length}`;
    throw new ArchiveError("corrupt", `section ${type} must hold ${counts}`);
  }
  return records;
}

function checkBudgetTotals({ budgetLines }: RecordsByType): void {
  for (const [eventId, lines] of Object.entries(groupBy(budgetLines, "eventId"))) {
    if (!canSumBudget(lines)) {
      throw new ArchiveError("invalidRecord", `the budget of ${eventId} exceeds the safe integers`);
    }
  }
}

function listAttachments(
  { manifest, entriesByName }: ArchiveIndex,
  records: RecordsByType,
): ArchivedAttachment[] {
  const missingNames = new Set(manifest.missingAttachments);
  return listSectionAttachments(records).flatMap((fileName) => {
    const entry = entriesByName.get(getAttachmentEntryName(fileName));
    if (entry !== undefined) return { ...entry, fileName };
    if (missingNames.has(fileName)) return [];
    throw new ArchiveError("missingAttachment", `attachment ${fileName} has no entry`);
  });
}

function isAttachmentEntry({ name }: ZipEntry): boolean {
  return name.startsWith(getAttachmentEntryName(""));
}

/** Validates the whole file, and writes nothing. `checkIndex` can refuse it before the slow part. */
async function readArchive(
  fileSystem: FileSystem,
  uri: string,
  reportProgress: ReportProgress,
  checkIndex?: (index: ArchiveIndex) => void,
): Promise<Archive> {
  const reader = fileSystem.openReader(uri);
  try {
    const index = readArchiveIndex(reader, fileSystem.getFileSize(uri) ?? 0);
    checkIndex?.(index);
    const { manifest, entriesByName } = index;
    const totalUnitCount = sumBy([...entriesByName.values()], (entry) =>
      isAttachmentEntry(entry) ? entry.size : entry.size * RECORD_BYTE_WEIGHT,
    );
    const advanceProgress = createProgressCounter(totalUnitCount, reportProgress);

    const sections: Partial<Record<EntityType, readonly Entity[]>> = {};
    for (const type of ENTITY_TYPES) {
      sections[type] = await readSection(reader, index, type, advanceProgress);
    }
    const records = sections as RecordsByType;
    const eventIds = manifest.kind === "doorList" ? new Set([manifest.event.id]) : undefined;
    checkReferences(records, eventIds);
    checkBudgetTotals(records);

    const attachments = listAttachments(index, records);
    for (const attachment of attachments) {
      for (const chunk of readVerifiedChunks(reader, attachment)) {
        await advanceProgress(chunk.length);
      }
    }
    return { uri, manifest, records, attachments };
  } finally {
    reader.close();
  }
}

/** An attachment that the device already has is not extracted, so it needs no space. */
function checkFreeSpace(fileSystem: FileSystem, { entriesByName }: ArchiveIndex): void {
  const storedEntryNames = new Set(fileSystem.listAttachmentNames().map(getAttachmentEntryName));
  const requiredBytes = sumBy([...entriesByName.values()], ({ name, size }) =>
    storedEntryNames.has(name) ? 0 : size,
  );
  const freeBytes = fileSystem.getFreeBytes();
  if (requiredBytes > freeBytes) {
    const message = `the content needs ${requiredBytes} bytes, and ${freeBytes} are free`;
    throw new ArchiveError("insufficientSpace", message);
  }
}

export function readBackup(
  fileSystem: FileSystem,
  uri: string,
  reportProgress: ReportProgress,
): Promise<Archive<BackupManifest>> {
  return readArchive(fileSystem, uri, reportProgress, (index) => {
    const { kind } = index.manifest;
    if (kind !== "backup") {
      throw new ArchiveError("expectedBackup", `kind must be backup, received ${kind}`);
    }
    checkFreeSpace(fileSystem, index);
  }) as Promise<Archive<BackupManifest>>;
}

export function readEventArchive(
  fileSystem: FileSystem,
  uri: string,
  reportProgress: ReportProgress,
): Promise<Archive<EventManifest>> {
  return readArchive(fileSystem, uri, reportProgress, (index) => {
    if (index.manifest.kind === "backup") {
      throw new ArchiveError("expectedEventFile", "kind must be event or doorList, not backup");
    }
    checkFreeSpace(fileSystem, index);
  }) as Promise<Archive<EventManifest>>;
}

/** Reads back a file that was just written, exactly as its receiver will. */
export function verifyArchive(
  fileSystem: FileSystem,
  uri: string,
  reportProgress: ReportProgress,
): Promise<Archive> {
  return readArchive(fileSystem, uri, reportProgress);
}
