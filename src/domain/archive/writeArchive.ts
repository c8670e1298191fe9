import { strToU8 } from "fflate";
import mapValues from "lodash/mapValues";
import sumBy from "lodash/sumBy";
import type { Services } from "../ports/services";
import { createProgressCounter, type ReportProgress } from "../progress";
import type { Instant } from "../time/zonedTime";
import { ENTITY_TYPES } from "../workspace/entities";
import { listSectionAttachments, type ArchiveContent } from "./archiveContent";
import { CHUNK_BYTES, readFileChunks } from "./fileChunks";
import { encodeJsonLines, LINES_PER_CHUNK } from "./jsonLines";
import {
  FORMAT_FIELDS,
  getAttachmentEntryName,
  getSectionEntryName,
  MANIFEST_ENTRY_NAME,
} from "./manifest";
import { writeZip, type ZipSource } from "./zip/writeZip";

type CountedSource = ZipSource & { chunkCount: number };

function listSectionSources({ sections }: ArchiveContent): CountedSource[] {
  return ENTITY_TYPES.flatMap((type) => {
    const records = sections[type];
    if (records === undefined) return [];
    return {
      name: getSectionEntryName(type),
      isCompressed: true,
      chunks: encodeJsonLines(records),
      chunkCount: Math.ceil(records.length / LINES_PER_CHUNK),
    };
  });
}

function createManifestSource(
  { sections, ...header }: ArchiveContent,
  createdAt: Instant,
  missingAttachments: string[],
): CountedSource {
  const recordCounts = mapValues(sections, (records) => records?.length);
  const manifest = { ...FORMAT_FIELDS, ...header, createdAt, recordCounts, missingAttachments };
  const chunks = [strToU8(JSON.stringify(manifest, null, 2))];
  return { name: MANIFEST_ENTRY_NAME, isCompressed: false, chunks, chunkCount: 1 };
}

/** Streams `content` to `uri`. After a rejection, the caller deletes the partial file. */
export async function writeArchive(
  { clock, fileSystem }: Pick<Services, "clock" | "fileSystem">,
  uri: string,
  content: ArchiveContent,
  reportProgress: ReportProgress,
): Promise<void> {
  const attachmentSources: CountedSource[] = [];
  const missingAttachments: string[] = [];
  for (const fileName of listSectionAttachments(content.sections)) {
    const attachmentUri = fileSystem.getAttachmentUri(fileName);
    const size = fileSystem.getFileSize(attachmentUri);
    if (size === null) {
      missingAttachments.push(fileName);
    } else {
      attachmentSources.push({
        name: getAttachmentEntryName(fileName),
        // Photos, PDFs and office files are compressed already.
        isCompressed: false,
        chunks: readFileChunks(fileSystem, attachmentUri, size),
        chunkCount: Math.ceil(size / CHUNK_BYTES),
      });
    }
  }

  // The manifest comes first, so that a truncated file is still recognized.
  const sources = [
    createManifestSource(content, clock.getNow(), missingAttachments),
    ...listSectionSources(content),
    ...attachmentSources,
  ];
  const advanceProgress = createProgressCounter(sumBy(sources, "chunkCount"), reportProgress);
  const writer = fileSystem.openWriter(uri);
  try {
    await writeZip(writer, sources, () => advanceProgress(1));
  } finally {
    writer.close();
  }
}
