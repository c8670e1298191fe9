import type { Icon } from "iconsax-react-nativejs";
import type { ReactNode } from "react";
import { StyleSheet, type StyleProp, type ViewStyle } from "react-native";
import { ActivityIndicator } from "react-native-paper";
import { useAppTheme } from "../theme/appTheme";
import { CARD_RADIUS } from "../theme/layout";
import type { Palette, ToneColors } from "../theme/palette";
import { AppIcon } from "./AppIcon";
import { AppText } from "./AppText";
import { Touchable } from "./Touchable";

/** "secondary" sits on a card, sheet or footer; "surface" sits on the screen's background. */
export type ButtonVariant = "primary" | "secondary" | "surface" | "tonal" | "danger";

type Props = {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: Icon;
  isLoading?: boolean;
  isDisabled?: boolean;
  numberOfLines?: number;
  style?: StyleProp<ViewStyle>;
};

function getButtonColors(palette: Palette, variant: ButtonVariant): ToneColors {
  return {
    primary: { text: palette.onAccent, container: palette.accent },
    secondary: { text: palette.text, container: palette.field },
    surface: { text: palette.text, container: palette.surface },
    tonal: palette.tones.accent,
    danger: palette.tones.danger,
  }[variant];
}

export function Button({
  label,
  onPress,
  variant = "primary",
  icon,
  isLoading,
  isDisabled,
  numberOfLines,
  style,
}: Props): ReactNode {
  const colors = getButtonColors(useAppTheme().palette, variant);
  return (
    <Touchable
      label={label}
      onPress={isLoading ? undefined : onPress}
      disabled={isDisabled}
      aria-busy={isLoading}
      style={[styles.button, { backgroundColor: colors.container }, style]}
    >
      {isLoading && <ActivityIndicator aria-hidden size={18} color={colors.text} />}
      {!isLoading && icon && <AppIcon icon={icon} color={colors.text} />}
      <AppText
        variant="rowTitle"
        numberOfLines={numberOfLines}
        maxFontSizeMultiplier={1.5}
        isCentered
        style={[styles.label, { color: colors.text }]}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderRadius: CARD_RADIUS,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 8,
  },
  label: { flexShrink: 1 },
});
