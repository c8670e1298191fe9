import type { Services } from "../ports/services";
import { scaleProgress, type ReportProgress } from "../progress";
import type { ArchiveContent } from "./archiveContent";
import { verifyArchive } from "./readArchive";
import { writeArchive } from "./writeArchive";

export type SavedArchive = { sizeBytes: number; missingAttachmentCount: number };

/** Resolves once the file is complete and has been read back. Any other outcome deletes it. */
export async function saveArchive(
  services: Pick<Services, "clock" | "fileSystem">,
  uri: string,
  content: ArchiveContent,
  reportProgress: ReportProgress,
): Promise<SavedArchive> {
  const { fileSystem } = services;
  try {
    await writeArchive(services, uri, content, scaleProgress(reportProgress, 0, 0.5));
    const { manifest } = await verifyArchive(
      fileSystem,
      uri,
      scaleProgress(reportProgress, 0.5, 1),
    );
    return {
      sizeBytes: fileSystem.getFileSize(uri) ?? 0,
      missingAttachmentCount: manifest.missingAttachments.length,
    };
  } catch (error) {
    await fileSystem.deleteFile(uri).catch(console.warn);
    throw error;
  }
}
