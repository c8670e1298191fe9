import sumBy from "lodash/sumBy";
import type { FileSystem } from "../ports/fileSystem";
import type { Services } from "../ports/services";
import { createProgressCounter, type AdvanceProgress, type ReportProgress } from "../progress";
import type { RecordsByType } from "../workspace/entities";
import { readFileChunks } from "./fileChunks";
import type { Archive, ArchivedAttachment } from "./readArchive";
import { createChecksum } from "./zip/checksum";
import { readEntryChunks } from "./zip/entryChunks";

const UUID_LENGTH = 36;

async function isStored(
  fileSystem: FileSystem,
  { fileName, size, crc }: ArchivedAttachment,
  advanceProgress: AdvanceProgress,
): Promise<boolean> {
  const uri = fileSystem.getAttachmentUri(fileName);
  if (fileSystem.getFileSize(uri) !== size) return false;
  const checksum = createChecksum();
  for (const chunk of readFileChunks(fileSystem, uri, size)) {
    checksum.update(chunk);
    await advanceProgress(chunk.length);
  }
  return checksum.digest() === crc;
}

async function extractAttachment(
  fileSystem: FileSystem,
  archiveUri: string,
  attachment: ArchivedAttachment,
  destinationUri: string,
  advanceProgress: AdvanceProgress,
): Promise<void> {
  const reader = fileSystem.openReader(archiveUri);
  try {
    const writer = fileSystem.openWriter(destinationUri);
    try {
      for (const chunk of readEntryChunks(reader, attachment)) {
        writer.write(chunk);
        await advanceProgress(chunk.length);
      }
    } finally {
      writer.close();
    }
  } finally {
    reader.close();
  }
}

function renameAttachments(records: RecordsByType, newNames: Map<string, string>): RecordsByType {
  return {
    ...records,
    documents: records.documents.map((document) => {
      const localPath = newNames.get(document.localPath);
      return localPath === undefined ? document : { ...document, localPath };
    }),
    incidents: records.incidents.map((incident) => {
      const photoPath = newNames.get(incident.photoPath ?? "");
      return photoPath === undefined ? incident : { ...incident, photoPath };
    }),
  };
}

/**
 * Puts the attachments of `archive` in place, then calls commitRecords with its records. No stored
 * file is overwritten: other content under a stored name gets a new name, which the records follow.
 * A rejection, from commitRecords too, deletes every file that this call created.
 */
export async function installAttachments(
  { fileSystem, createId }: Pick<Services, "fileSystem" | "createId">,
  { uri, records, attachments }: Archive,
  reportProgress: ReportProgress,
  commitRecords: (records: RecordsByType) => Promise<unknown>,
): Promise<void> {
  const advanceProgress = createProgressCounter(sumBy(attachments, "size"), reportProgress);
  const takenNames = new Set(fileSystem.listAttachmentNames());
  const temporaryUri = fileSystem.getCacheUri(`restore/${createId()}`);
  const createdUris = [temporaryUri];
  const newNames = new Map<string, string>();
  try {
    for (const attachment of attachments) {
      if (await isStored(fileSystem, attachment, advanceProgress)) continue;
      const { fileName } = attachment;
      if (takenNames.has(fileName))
        newNames.set(fileName, createId() + fileName.slice(UUID_LENGTH));

      await extractAttachment(fileSystem, uri, attachment, temporaryUri, advanceProgress);
      const attachmentUri = fileSystem.getAttachmentUri(newNames.get(fileName) ?? fileName);
      createdUris.push(attachmentUri);
      await fileSystem.moveFile(temporaryUri, attachmentUri);
    }
    await commitRecords(renameAttachments(records, newNames));
  } catch (error) {
    for (const createdUri of createdUris)
      await fileSystem.deleteFile(createdUri).catch(console.warn);
    throw error;
  }
}
