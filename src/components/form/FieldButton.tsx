import type { Icon } from "iconsax-react-nativejs";
import ArrowDown2 from "iconsax-react-nativejs/dist/cjs/ArrowDown2";
import type { ReactNode } from "react";
import { Keyboard, StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { AppIcon } from "../AppIcon";
import { AppText } from "../AppText";
import { Touchable } from "../Touchable";
import { useFieldBoxStyle } from "./Field";

type Props = {
  label: string;
  text: string;
  isPlaceholder?: boolean;
  icon?: Icon;
  hasCaret?: boolean;
  isOpen: boolean;
  hasError: boolean;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  /** Shown instead of `text`, which is still announced. */
  children?: ReactNode;
};

/** A field's box that opens a picker. Its accessible name is "label: text". */
export function FieldButton({
  label,
  text,
  isPlaceholder,
  icon,
  hasCaret,
  isOpen,
  hasError,
  onPress,
  style,
  children,
}: Props): ReactNode {
  const boxStyle = useFieldBoxStyle(isOpen, hasError);

  function openPicker(): void {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <Touchable
      label={`${label}: ${text}`}
      aria-expanded={isOpen}
      onPress={openPicker}
      style={[boxStyle, style]}
    >
      {icon && <AppIcon icon={icon} tone="accent" />}
      <View style={styles.content}>
        {children ?? (
          <AppText variant="input" tone={isPlaceholder ? "neutral" : undefined}>
            {text}
          </AppText>
        )}
      </View>
      {hasCaret && <AppIcon icon={ArrowDown2} size={16} tone="accent" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, flexShrink: 1, paddingVertical: 8 },
});
