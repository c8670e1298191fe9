import type { Icon } from "iconsax-react-nativejs";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { CARD_PADDING } from "../../theme/layout";
import type { Tone } from "../../theme/palette";
import { AppText } from "../AppText";
import { IconTile } from "../IconTile";

type Props = { icon: Icon; tone?: Tone; title: string; text: string };

/** A row whose text is read in full, and so is never truncated. */
export function TextRow({ icon, tone, title, text }: Props): ReactNode {
  return (
    <View style={styles.row}>
      <IconTile icon={icon} tone={tone} />
      <View style={styles.content}>
        <AppText variant="rowTitle">{title}</AppText>
        <AppText variant="secondary" selectable>
          {text}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { padding: CARD_PADDING, flexDirection: "row", gap: 12 },
  content: { flex: 1, gap: 1 },
});
