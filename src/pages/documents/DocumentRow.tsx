import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Row } from "../../components/list/Row";
import { RowMenuButton } from "../../components/list/RowMenuButton";
import type { EventDocument } from "../../domain/document/document";
import { useServices } from "../../hooks/useServices";
import { formatFileSize } from "../../i18n/formatFileSize";
import { useFormatters } from "../../i18n/LanguageProvider";
import { DocumentThumbnail } from "./DocumentThumbnail";

type Props = {
  document: EventDocument;
  timeZone: string;
  onPress: () => void;
  onMenuPress: () => void;
};

export function DocumentRow({ document, timeZone, onPress, onMenuPress }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatDate, joinFacts } = useFormatters();
  const { fileSystem } = useServices();
  return (
    <Row
      title={document.title}
      subtitle={joinFacts(
        t(`documents.categories.${document.category}`),
        formatFileSize(document.sizeBytes, t),
        formatDate(document.addedAt, timeZone, "dayMonth"),
      )}
      leading={
        <DocumentThumbnail
          uri={fileSystem.getAttachmentUri(document.localPath)}
          mimeType={document.mime}
          category={document.category}
        />
      }
      trailingControl={<RowMenuButton name={document.title} onPress={onMenuPress} />}
      onPress={onPress}
      onLongPress={onMenuPress}
    />
  );
}
