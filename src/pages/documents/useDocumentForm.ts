import { useState } from "react";
import { useTranslation } from "react-i18next";
import { showToast } from "../../components/toast/showToast";
import {
  documentSchema,
  type DocumentCategory,
  type EventDocument,
} from "../../domain/document/document";
import {
  createAttachmentName,
  getExtension,
  proposeCategory,
  proposeTitle,
} from "../../domain/document/fileTypes";
import { MAX_ATTACHMENT_BYTES } from "../../domain/limits";
import type { PickedFile } from "../../domain/ports/pickers";
import { useCloseScreen } from "../../hooks/useCloseScreen";
import { useCommit } from "../../hooks/useCommit";
import { useForm, type Form } from "../../hooks/useForm";
import { useServices } from "../../hooks/useServices";
import { formatFileSize } from "../../i18n/formatFileSize";
import { useAppDispatch } from "../../redux/hooks";
import { saveDocument } from "../../redux/slices/documentsSlice";
import { commitWithAttachment } from "../../redux/thunks/commitWithAttachment";

type DocumentValues = {
  title: string;
  /** Absent until the user chooses one. */
  category: DocumentCategory | undefined;
  /** A file in the cache. Absent when an existing document is edited. */
  file: PickedFile | undefined;
};

type DocumentForm = Form<DocumentValues> & {
  /** The chosen type, or the one that the file suggests. */
  category: DocumentCategory;
  fileError: string | undefined;
  selectFile: (file: PickedFile) => void;
};

function getCategory({ category, file }: DocumentValues): DocumentCategory {
  return category ?? (file ? proposeCategory(file.name, file.mimeType) : "other");
}

export function useDocumentForm(eventId: string, document?: EventDocument): DocumentForm {
  const { t } = useTranslation();
  const { clock, createId, fileSystem } = useServices();
  const dispatch = useAppDispatch();
  const commit = useCommit();
  const closeScreen = useCloseScreen();
  const [documentId] = useState(createId);
  const [sizeError, setSizeError] = useState<string>();

  function discardCachedFile(file: PickedFile | undefined): void {
    if (file !== undefined) fileSystem.deleteFile(file.uri).catch(console.warn);
  }

  function buildFileFields(file: PickedFile): Omit<EventDocument, "title" | "category"> {
    return {
      id: documentId,
      eventId,
      mime: file.mimeType,
      localPath: createAttachmentName(documentId, getExtension(file.name)),
      sizeBytes: file.sizeBytes,
      addedAt: clock.getNow(),
    };
  }

  async function submitDocument(output: EventDocument, { file }: DocumentValues): Promise<boolean> {
    if (file === undefined) return (await commit(saveDocument(output))) !== null;
    try {
      await dispatch(commitWithAttachment(saveDocument(output), file.uri, output.localPath));
    } catch (error) {
      console.warn(error);
      showToast({ tone: "error", message: t("common.saveFailed") });
      return false;
    }
    discardCachedFile(file);
    return true;
  }

  const form = useForm<DocumentValues, EventDocument>({
    initialValues: { title: document?.title ?? "", category: document?.category, file: undefined },
    toInput: (values) => ({
      ...(values.file ? buildFileFields(values.file) : document),
      title: values.title,
      category: getCategory(values),
    }),
    schema: documentSchema,
    validate: ({ file }) => (document || file ? {} : { file: t("documents.editor.fileRequired") }),
    onSubmit: submitDocument,
    onSaved: closeScreen,
  });

  function selectFile(file: PickedFile): void {
    if (file.sizeBytes > MAX_ATTACHMENT_BYTES) {
      const limit = formatFileSize(MAX_ATTACHMENT_BYTES, t);
      setSizeError(t("documents.editor.tooLarge", { name: file.name, limit }));
      discardCachedFile(file);
      return;
    }
    const { title, file: previousFile } = form.values;
    const isTitleTyped = title !== "" && title !== proposeTitle(previousFile?.name ?? "");
    setSizeError(undefined);
    form.setValues(isTitleTyped ? { file } : { file, title: proposeTitle(file.name) });
    if (previousFile?.uri !== file.uri) discardCachedFile(previousFile);
  }

  return {
    ...form,
    category: getCategory(form.values),
    fileError: sizeError ?? form.getFieldProps("file").error,
    selectFile,
  };
}
