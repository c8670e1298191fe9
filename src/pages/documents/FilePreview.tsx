import { Image } from "expo-image";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Row } from "../../components/list/Row";
import type { DocumentCategory } from "../../domain/document/document";
import { getExtension, hasThumbnail } from "../../domain/document/fileTypes";
import type { PickedFile } from "../../domain/ports/pickers";
import { formatFileSize } from "../../i18n/formatFileSize";
import { useFormatters } from "../../i18n/LanguageProvider";
import { defineStyles } from "../../theme/defineStyles";
import { CARD_RADIUS } from "../../theme/layout";
import { DocumentThumbnail } from "./DocumentThumbnail";

type Props = { file: PickedFile; category: DocumentCategory };

/** The editor's file: a picture is shown large enough to check it. */
export function FilePreview({ file, category }: Props): ReactNode {
  const { t } = useTranslation();
  const { joinFacts } = useFormatters();
  const styles = useStyles();
  const isPicture = hasThumbnail(file.mimeType);
  return (
    <View style={styles.frame}>
      {isPicture && (
        <View aria-hidden>
          <Image source={{ uri: file.uri }} cachePolicy="memory" style={styles.picture} />
        </View>
      )}
      <Row
        title={file.name}
        subtitle={joinFacts(
          formatFileSize(file.sizeBytes, t),
          getExtension(file.name).toUpperCase(),
        )}
        leading={
          !isPicture && (
            <DocumentThumbnail uri={file.uri} mimeType={file.mimeType} category={category} />
          )
        }
      />
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  frame: {
    borderWidth: 1,
    borderColor: palette.divider,
    borderRadius: CARD_RADIUS,
    overflow: "hidden",
    backgroundColor: palette.surface,
  },
  picture: { height: 150, backgroundColor: palette.field },
}));
