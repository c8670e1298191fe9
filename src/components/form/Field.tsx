import type { ReactNode } from "react";
import { StyleSheet, View, type ViewStyle } from "react-native";
import { useAppTheme } from "../../theme/appTheme";
import { CARD_RADIUS } from "../../theme/layout";
import { AppText } from "../AppText";

type Props = { label: string; error?: string; hint?: string; children: ReactNode };

/** The label above a control, and its error or hint below. */
export function Field({ label, error, hint, children }: Props): ReactNode {
  return (
    <View style={styles.field}>
      <AppText variant="label" tone="neutral" style={styles.text}>
        {label}
      </AppText>
      {children}
      {error !== undefined && (
        <AppText variant="secondary" tone="danger" role="alert" style={styles.text}>
          {error}
        </AppText>
      )}
      {error === undefined && hint !== undefined && (
        <AppText variant="secondary" style={styles.text}>
          {hint}
        </AppText>
      )}
    </View>
  );
}

/** The filled box of a control, with its focus and error borders. */
export function useFieldBoxStyle(isFocused: boolean, hasError: boolean): ViewStyle[] {
  const { palette } = useAppTheme();
  const idleBorderColor = isFocused ? palette.accent : palette.field;
  return [
    styles.box,
    {
      backgroundColor: isFocused ? palette.surface : palette.field,
      borderColor: hasError ? palette.tones.danger.text : idleBorderColor,
    },
  ];
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  text: { paddingHorizontal: 2 },
  box: {
    minHeight: 52,
    paddingHorizontal: 13,
    borderWidth: 2,
    borderRadius: CARD_RADIUS,
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
  },
});
