import TickCircle from "iconsax-react-nativejs/dist/cjs/TickCircle";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppIcon } from "../../components/AppIcon";
import { AppText } from "../../components/AppText";
import { Card } from "../../components/Card";
import { Touchable } from "../../components/Touchable";
import type { Appearance } from "../../domain/settings/settings";
import { defineStyles } from "../../theme/defineStyles";
import { DARK_PALETTE, LIGHT_PALETTE, type Palette } from "../../theme/palette";

const OPTIONS = [
  { appearance: "system", palettes: [LIGHT_PALETTE, DARK_PALETTE] },
  { appearance: "light", palettes: [LIGHT_PALETTE] },
  { appearance: "dark", palettes: [DARK_PALETTE] },
] as const;

type Props = { value: Appearance; onChange: (appearance: Appearance) => void };

export function AppearancePicker({ value, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Card>
      <View role="radiogroup" aria-label={t("settings.appearance.label")} style={styles.options}>
        {OPTIONS.map(({ appearance, palettes }) => {
          const isSelected = appearance === value;
          const label = t(`settings.appearance.${appearance}`);
          return (
            <Touchable
              key={appearance}
              role="radio"
              label={label}
              aria-checked={isSelected}
              onPress={() => onChange(appearance)}
              style={styles.option}
            >
              <View style={[styles.frame, isSelected && styles.selectedFrame]}>
                {palettes.map((palette) => (
                  <ScreenSketch key={palette.background} palette={palette} />
                ))}
              </View>
              <View style={styles.caption}>
                {isSelected && <AppIcon icon={TickCircle} size={16} tone="accent" isBold />}
                <AppText
                  variant="label"
                  tone={isSelected ? "accent" : "neutral"}
                  maxFontSizeMultiplier={1.3}
                >
                  {label}
                </AppText>
              </View>
            </Touchable>
          );
        })}
      </View>
    </Card>
  );
}

function ScreenSketch({ palette }: { palette: Palette }): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.sketch, { backgroundColor: palette.background }]}>
      <View style={[styles.line, { backgroundColor: palette.text }]} />
      <View style={[styles.sketchCard, { backgroundColor: palette.surface }]}>
        <View style={[styles.line, { backgroundColor: palette.accent }]} />
        <View style={[styles.line, styles.longLine, { backgroundColor: palette.divider }]} />
      </View>
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  options: { flexDirection: "row", gap: 10 },
  option: { flex: 1, gap: 8 },
  frame: {
    height: 72,
    flexDirection: "row",
    overflow: "hidden",
    borderRadius: 14,
    borderWidth: 2,
    borderColor: palette.divider,
  },
  selectedFrame: { borderColor: palette.accent },
  caption: { flexDirection: "row", alignItems: "center", justifyContent: "center", gap: 4 },
  sketch: { flex: 1, padding: 7, paddingTop: 10, gap: 7 },
  sketchCard: { flex: 1, padding: 6, borderRadius: 7, justifyContent: "center", gap: 5 },
  line: { width: "55%", height: 5, borderRadius: 3 },
  longLine: { width: "100%" },
}));
