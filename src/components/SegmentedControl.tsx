import type { ReactNode } from "react";
import { View } from "react-native";
import { useAppTheme } from "../theme/appTheme";
import { defineStyles } from "../theme/defineStyles";
import { MIN_TOUCH_SIZE } from "../theme/layout";
import { AppText } from "./AppText";
import { Touchable } from "./Touchable";

type Props<Value> = {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
};

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: Props<Value>): ReactNode {
  const styles = useStyles();
  const { dark: isDark } = useAppTheme();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, isDark && styles.darkTrack]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View
              style={[
                styles.segment,
                isSelected && (isDark ? styles.darkSelected : styles.selected),
              ]}
            >
              <AppText
                variant="label"
                tone={isSelected ? undefined : "neutral"}
                isCentered
                maxFontSizeMultiplier={1.5}
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  track: { flexDirection: "row", borderRadius: 14, backgroundColor: palette.divider },
  darkTrack: { backgroundColor: palette.field },
  target: { flexGrow: 1, flexShrink: 1, minHeight: MIN_TOUCH_SIZE, padding: 3 },
  segment: {
    flexGrow: 1,
    paddingHorizontal: 6,
    paddingVertical: 4,
    borderRadius: 11,
    justifyContent: "center",
  },
  selected: { backgroundColor: palette.surface },
  darkSelected: { backgroundColor: palette.divider },
}));
