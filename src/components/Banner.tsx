import type { Icon } from "iconsax-react-nativejs";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useAppTheme } from "../theme/appTheme";
import { CARD_PADDING, CARD_RADIUS } from "../theme/layout";
import type { Tone } from "../theme/palette";
import { AppIcon } from "./AppIcon";
import { AppText } from "./AppText";
import { TextButton } from "./TextButton";

type Props = {
  icon: Icon;
  tone?: Tone;
  title?: string;
  message: string;
  actions?: readonly { label: string; onPress: () => void }[];
};

export function Banner({ icon, tone = "warning", title, message, actions = [] }: Props): ReactNode {
  const { palette } = useAppTheme();
  return (
    <View style={[styles.banner, { backgroundColor: palette.tones[tone].container }]}>
      <AppIcon icon={icon} tone={tone} isBold />
      <View style={styles.content}>
        {title !== undefined && (
          <AppText variant="rowTitle" tone={tone}>
            {title}
          </AppText>
        )}
        <AppText variant="secondary" tone={tone}>
          {message}
        </AppText>
        {actions.length > 0 && (
          <View style={styles.actions}>
            {actions.map((action) => (
              <TextButton key={action.label} {...action} />
            ))}
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: "row", gap: 10, padding: CARD_PADDING, borderRadius: CARD_RADIUS },
  content: { flex: 1, gap: 2 },
  actions: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: 20,
    marginTop: -4,
    marginBottom: -12,
  },
});
