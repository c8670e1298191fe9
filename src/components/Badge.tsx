import type { Icon } from "iconsax-react-nativejs";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useAppTheme } from "../theme/appTheme";
import type { Tone } from "../theme/palette";
import { AppIcon } from "./AppIcon";
import { AppText } from "./AppText";

type Props = { label: string; tone?: Tone; icon?: Icon };

export function Badge({ label, tone = "neutral", icon }: Props): ReactNode {
  const { palette } = useAppTheme();
  return (
    <View style={[styles.badge, { backgroundColor: palette.tones[tone].container }]}>
      {icon && <AppIcon icon={icon} size={13} tone={tone} isBold />}
      <AppText variant="badge" tone={tone} maxFontSizeMultiplier={1.5} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: 4,
    paddingHorizontal: 9,
    paddingVertical: 4,
    borderRadius: 14,
  },
  label: { flexShrink: 1 },
});
