import { useTranslation } from "react-i18next";
import { showToast } from "../components/toast/showToast";
import type { SharedFile } from "../domain/ports/sharing";
import { useServices } from "./useServices";

/** The file is written from `content`, or copied from `sourceUri`. */
export type OutgoingFile = {
  /** Comes from toSafeFileName. */
  fileName: string;
  mimeType: string;
  /** Identifies immutable content, so that sharing it again replaces its cached copy. */
  cacheKey?: string;
} & ({ content: string | Uint8Array } | { sourceUri: string });

/** The returned function puts a file in the cache under the name that its receiver sees. */
export function useCacheFile(): (file: OutgoingFile) => Promise<SharedFile> {
  const { fileSystem, createId } = useServices();
  return async (file) => {
    // A directory for each file, because a receiver may still be reading one of the same name.
    const relativePath = `shared/${file.cacheKey ?? createId()}/${file.fileName}`;
    const uri = fileSystem.getCacheUri(relativePath);
    if ("content" in file) await fileSystem.writeFile(uri, file.content);
    else await fileSystem.copyFile(file.sourceUri, uri);
    return { uri, mimeType: file.mimeType };
  };
}

/** The returned function offers the files in one share sheet, and shows a toast when that fails. */
export function useShareFiles(): (files: readonly OutgoingFile[]) => Promise<void> {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const cacheFile = useCacheFile();
  return async (files) => {
    try {
      await sharing.shareFiles(await Promise.all(files.map(cacheFile)));
    } catch (error) {
      console.warn(error);
      showToast({ tone: "error", message: t("csvExport.shareFailed") });
    }
  };
}
