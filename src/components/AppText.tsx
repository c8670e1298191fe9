import type { ReactNode } from "react";
import { StyleSheet, type TextProps } from "react-native";
import { Text } from "react-native-paper";
import { useAppTheme } from "../theme/appTheme";
import type { Tone } from "../theme/palette";
import type { TextVariant } from "../theme/typography";

type Props = TextProps & {
  variant?: TextVariant;
  /** Defaults to the main text colour, and to "neutral" for the secondary and caption variants. */
  tone?: Tone;
  isTabular?: boolean;
  isCentered?: boolean;
  children: ReactNode;
};

export function AppText({
  variant = "body",
  tone,
  isTabular,
  isCentered,
  style,
  ...textProps
}: Props): ReactNode {
  const { palette, typography } = useAppTheme();
  const shownTone =
    tone ?? (variant === "secondary" || variant === "caption" ? "neutral" : undefined);
  const color = shownTone === undefined ? palette.text : palette.tones[shownTone].text;
  return (
    <Text
      maxFontSizeMultiplier={2}
      {...textProps}
      style={[
        typography[variant],
        { color },
        isTabular && styles.tabular,
        isCentered && styles.centered,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ["tabular-nums"] },
  centered: { textAlign: "center" },
});
