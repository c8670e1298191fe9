import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { MIN_TOUCH_SIZE } from "../theme/layout";
import type { Tone } from "../theme/palette";
import { AppText } from "./AppText";
import { Touchable } from "./Touchable";

type Props = {
  label: string;
  /** Announced instead of `label`, when several buttons share one label. */
  spokenLabel?: string;
  tone?: Tone;
  onPress: () => void;
};

export function TextButton({ label, spokenLabel, tone = "accent", onPress }: Props): ReactNode {
  return (
    <Touchable label={spokenLabel ?? label} onPress={onPress} style={styles.button}>
      <AppText variant="label" tone={tone}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    flexShrink: 1,
    alignItems: "center",
    justifyContent: "center",
  },
});
