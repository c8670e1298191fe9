import type { ReactNode } from "react";
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from "react-native";
import { useReducedMotion } from "react-native-reanimated";

type Props = Omit<PressableProps, "style" | "children" | "aria-label" | "accessibilityLabel"> & {
  /** What a screen reader announces. */
  label: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

/** The base of every control: it has a role and a label, and shows that it is pressed. */
export function Touchable({
  label,
  role = "button",
  style,
  disabled,
  ...pressableProps
}: Props): ReactNode {
  const isMotionReduced = useReducedMotion();
  return (
    <Pressable
      {...pressableProps}
      role={role}
      aria-label={label}
      disabled={disabled}
      style={({ pressed }) => [
        style,
        pressed && styles.dimmed,
        pressed && !isMotionReduced && styles.scaled,
        disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  dimmed: { opacity: 0.75 },
  scaled: { transform: [{ scale: 0.98 }] },
  disabled: { opacity: 0.45 },
});
