import type { Icon } from "iconsax-react-nativejs";
import type { ReactNode } from "react";
import { I18nManager, StyleSheet, View } from "react-native";
import { useAppTheme } from "../theme/appTheme";
import type { Tone } from "../theme/palette";

type Props = {
  icon: Icon;
  size?: number;
  tone?: Tone;
  /** For a fill that is not a tone's container. */
  color?: string;
  isBold?: boolean;
  /** Flips an icon that points along the reading direction in a right-to-left layout. */
  isDirectional?: boolean;
};

export function AppIcon({
  icon: Glyph,
  size = 20,
  tone,
  color,
  isBold,
  isDirectional,
}: Props): ReactNode {
  const { palette } = useAppTheme();
  const toneColor = tone === undefined ? palette.text : palette.tones[tone].text;
  return (
    <View aria-hidden style={isDirectional && I18nManager.isRTL && styles.mirrored}>
      <Glyph size={size} color={color ?? toneColor} variant={isBold ? "Bold" : "Linear"} />
    </View>
  );
}

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
});
