import { BottomSheetTextInput } from "@gorhom/bottom-sheet";
import { use, type ComponentType, type ReactNode, type Ref } from "react";
import { I18nManager, StyleSheet, TextInput, type TextInputProps } from "react-native";
import { useAppTheme } from "../../theme/appTheme";
import { IsInSheetContext } from "../sheet/IsInSheetContext";

export type BareInputProps = TextInputProps & { label: string; ref?: Ref<TextInput> };

/** A themed text input with no box. Inside a sheet, it lifts the sheet above the keyboard. */
export function BareInput({ label, style, ...inputProps }: BareInputProps): ReactNode {
  const { palette, typography, dark: isDark } = useAppTheme();
  const Input = (
    use(IsInSheetContext) ? BottomSheetTextInput : TextInput
  ) as ComponentType<TextInputProps>;
  const { lineHeight, ...font } = typography.input;
  return (
    <Input
      aria-label={label}
      placeholderTextColor={palette.secondaryText}
      selectionColor={palette.accent}
      keyboardAppearance={isDark ? "dark" : "light"}
      maxFontSizeMultiplier={2}
      {...inputProps}
      style={[
        styles.input,
        font,
        // A line height misplaces the text of a single-line input on iOS.
        inputProps.multiline && { lineHeight },
        // An input's alignment does not mirror by itself.
        I18nManager.isRTL ? styles.rightToLeft : styles.leftToRight,
        { color: palette.text },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  leftToRight: { textAlign: "left" },
  rightToLeft: { textAlign: "right", writingDirection: "rtl" },
  input: { flex: 1, minWidth: 0, alignSelf: "stretch", paddingVertical: 8, paddingHorizontal: 0 },
});
