import type { ReactNode } from "react";
import { View } from "react-native";
import type { FieldProps } from "../../hooks/useForm";
import { defineStyles } from "../../theme/defineStyles";
import { MIN_TOUCH_SIZE } from "../../theme/layout";
import { AppText } from "../AppText";
import { Touchable } from "../Touchable";

type Props = FieldProps<boolean> & { label: string; hint?: string };

/** The whole line is the switch, so its touch target is the width of the card. */
export function SwitchField({ label, hint, value, error, onChange }: Props): ReactNode {
  const styles = useStyles();
  const detail = error ?? hint;
  return (
    <Touchable
      role="switch"
      label={label}
      accessibilityHint={detail}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.line}
    >
      <View style={styles.text}>
        <AppText variant="rowTitle">{label}</AppText>
        {detail !== undefined && (
          <AppText variant="secondary" tone={error === undefined ? "neutral" : "danger"}>
            {detail}
          </AppText>
        )}
      </View>
      <View style={[styles.track, value && styles.onTrack]}>
        <View style={styles.thumb} />
      </View>
    </Touchable>
  );
}

const useStyles = defineStyles((palette) => ({
  line: {
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 2,
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
  },
  text: { flex: 1, gap: 1 },
  track: {
    width: 50,
    padding: 3,
    borderRadius: 15,
    flexDirection: "row",
    backgroundColor: palette.outline,
  },
  onTrack: { justifyContent: "flex-end", backgroundColor: palette.accent },
  thumb: { width: 24, height: 24, borderRadius: 12, backgroundColor: palette.media.text },
}));
