import { useTranslation } from "react-i18next";
import { useDialogs } from "../../components/dialog/useDialogs";
import { showToast } from "../../components/toast/showToast";
import type { EventDocument } from "../../domain/document/document";
import { getExtension } from "../../domain/document/fileTypes";
import { toSafeFileName } from "../../domain/export/fileNames";
import { useCommit } from "../../hooks/useCommit";
import { useServices } from "../../hooks/useServices";
import { useCacheFile, useShareFiles, type OutgoingFile } from "../../hooks/useShareFiles";
import { deleteDocument } from "../../redux/slices/documentsSlice";

type DocumentActions = Record<
  "openDocument" | "shareDocument" | "confirmDeletion",
  (document: EventDocument) => Promise<void>
>;

/** Other apps receive a copy named after the title, never the attachment itself. */
export function useDocumentActions(): DocumentActions {
  const { t } = useTranslation();
  const { fileSystem, sharing } = useServices();
  const { confirmAction } = useDialogs();
  const commit = useCommit();
  const cacheFile = useCacheFile();
  const shareFiles = useShareFiles();

  function hasFile({ localPath }: EventDocument): boolean {
    return fileSystem.getFileSize(fileSystem.getAttachmentUri(localPath)) !== null;
  }

  function toOutgoingFile({ id, title, mime, localPath }: EventDocument): OutgoingFile {
    return {
      fileName: toSafeFileName(title, getExtension(localPath)),
      mimeType: mime,
      cacheKey: id,
      sourceUri: fileSystem.getAttachmentUri(localPath),
    };
  }

  async function commitDeletion({ eventId, id }: EventDocument): Promise<void> {
    const result = await commit(deleteDocument({ eventId, documentId: id }));
    if (result !== null) showToast({ tone: "success", message: t("documents.deleted") });
  }

  async function reportMissingFile(document: EventDocument): Promise<void> {
    const isRemovalConfirmed = await confirmAction({
      title: t("documents.missing.title"),
      message: t("documents.missing.message", { title: document.title }),
      confirmLabel: t("documents.missing.remove"),
      dismissLabel: t("common.close"),
      isDestructive: true,
    });
    if (isRemovalConfirmed) await commitDeletion(document);
  }

  async function openDocument(document: EventDocument): Promise<void> {
    if (!hasFile(document)) return reportMissingFile(document);
    try {
      await sharing.openFile(await cacheFile(toOutgoingFile(document)));
    } catch (error) {
      console.warn(error);
      showToast({ tone: "error", message: t("documents.openFailed") });
    }
  }

  function shareDocument(document: EventDocument): Promise<void> {
    return hasFile(document) ? shareFiles([toOutgoingFile(document)]) : reportMissingFile(document);
  }

  async function confirmDeletion(document: EventDocument): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t("documents.deleteTitle", { title: document.title }),
      message: t("documents.deleteMessage"),
      confirmLabel: t("common.delete"),
      isDestructive: true,
    });
    if (isConfirmed) await commitDeletion(document);
  }

  return { openDocument, shareDocument, confirmDeletion };
}
