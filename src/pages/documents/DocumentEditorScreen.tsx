import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Chip, ChipWrap } from "../../components/Chip";
import { Field } from "../../components/form/Field";
import { FormScreen } from "../../components/form/FormScreen";
import { FormSection } from "../../components/form/FormSection";
import { TextField } from "../../components/form/TextField";
import { DOCUMENT_CATEGORIES, type EventDocument } from "../../domain/document/document";
import { getExtension } from "../../domain/document/fileTypes";
import type { AgencyEvent } from "../../domain/event/event";
import { toSafeFileName } from "../../domain/export/fileNames";
import { MAX_ATTACHMENT_BYTES } from "../../domain/limits";
import { useCloseWhenMissing } from "../../hooks/useCloseScreen";
import { useServices } from "../../hooks/useServices";
import { formatFileSize } from "../../i18n/formatFileSize";
import { useRecord } from "../../redux/hooks";
import type { StackScreenProps } from "../../routes/routeParams";
import { FilePreview } from "./FilePreview";
import { FileSourceTiles } from "./FileSourceTiles";
import { LowStorageBanner, useIsStorageLow } from "./LowStorageBanner";
import { useDocumentForm } from "./useDocumentForm";

export function DocumentEditorScreen({ route }: StackScreenProps<"DocumentEditor">): ReactNode {
  const { eventId, documentId } = route.params;
  const event = useRecord("events", eventId);
  const document = useRecord("documents", documentId, eventId);
  const isMissing = event === undefined || (documentId !== undefined && document === undefined);
  useCloseWhenMissing(isMissing);
  return isMissing ? null : <DocumentEditor event={event} document={document} />;
}

type Props = { event: AgencyEvent; document?: EventDocument };

function DocumentEditor({ event, document }: Props): ReactNode {
  const { t } = useTranslation();
  const { fileSystem } = useServices();
  const isStorageLow = useIsStorageLow();
  const form = useDocumentForm(event.id, document);
  const { file, title } = form.values;
  return (
    <FormScreen
      form={form}
      title={document ? t("documents.editor.edit") : t("documents.editor.new")}
      subtitle={event.name}
      submitLabel={t("documents.editor.save")}
    >
      {isStorageLow && <LowStorageBanner />}
      {document ? (
        <FilePreview
          file={{
            uri: fileSystem.getAttachmentUri(document.localPath),
            name: toSafeFileName(title, getExtension(document.localPath)),
            mimeType: document.mime,
            sizeBytes: document.sizeBytes,
          }}
          category={form.category}
        />
      ) : (
        <FormSection>
          <Field
            label={t("documents.editor.file")}
            error={form.fileError}
            hint={t("documents.editor.fileHint", {
              limit: formatFileSize(MAX_ATTACHMENT_BYTES, t),
            })}
          >
            {file && <FilePreview file={file} category={form.category} />}
            <FileSourceTiles onPick={form.selectFile} />
          </Field>
        </FormSection>
      )}
      <FormSection>
        <TextField
          {...form.getFieldProps("title")}
          label={t("documents.editor.title")}
          autoFocus={document !== undefined}
        />
        <Field label={t("documents.editor.category")}>
          <ChipWrap>
            {DOCUMENT_CATEGORIES.map((category) => (
              <Chip
                key={category}
                label={t(`documents.categories.${category}`)}
                fill="field"
                isSelected={category === form.category}
                onPress={() => form.setValues({ category })}
              />
            ))}
          </ChipWrap>
        </Field>
      </FormSection>
    </FormScreen>
  );
}
