import { Image } from "expo-image";
import type { Icon } from "iconsax-react-nativejs";
import DocumentText from "iconsax-react-nativejs/dist/cjs/DocumentText";
import Gallery from "iconsax-react-nativejs/dist/cjs/Gallery";
import Map1 from "iconsax-react-nativejs/dist/cjs/Map1";
import Paperclip2 from "iconsax-react-nativejs/dist/cjs/Paperclip2";
import ReceiptEdit from "iconsax-react-nativejs/dist/cjs/ReceiptEdit";
import ReceiptItem from "iconsax-react-nativejs/dist/cjs/ReceiptItem";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { IconTile } from "../../components/IconTile";
import type { DocumentCategory } from "../../domain/document/document";
import { hasThumbnail } from "../../domain/document/fileTypes";
import type { Tone } from "../../theme/palette";

const THUMBNAIL_SIZE = 46;

const CATEGORY_APPEARANCE: Record<DocumentCategory, { icon: Icon; tone: Tone }> = {
  contract: { icon: DocumentText, tone: "accent" },
  quote: { icon: ReceiptEdit, tone: "warning" },
  invoice: { icon: ReceiptItem, tone: "success" },
  plan: { icon: Map1, tone: "accent" },
  photo: { icon: Gallery, tone: "neutral" },
  other: { icon: Paperclip2, tone: "neutral" },
};

type Props = { uri: string; mimeType: string; category: DocumentCategory };

/** The picture of an image file, over the icon of its type, which shows when the file is missing. */
export function DocumentThumbnail({ uri, mimeType, category }: Props): ReactNode {
  return (
    <View aria-hidden>
      <IconTile {...CATEGORY_APPEARANCE[category]} size={THUMBNAIL_SIZE} />
      {hasThumbnail(mimeType) && (
        <Image
          source={{ uri }}
          recyclingKey={uri}
          // The disk cache would keep a copy of a deleted attachment.
          cachePolicy="memory"
          contentFit="cover"
          style={[StyleSheet.absoluteFill, styles.picture]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  picture: { borderRadius: 14 },
});
