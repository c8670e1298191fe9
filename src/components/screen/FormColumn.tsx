import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { FORM_MAX_WIDTH } from "../../theme/layout";

type Props = {
  /** Takes the remaining height, as a list needs. */
  isFilling?: boolean;
  children: ReactNode;
};

/** Centres its content on a tablet, at the width of a form. */
export function FormColumn({ isFilling, children }: Props): ReactNode {
  return <View style={[styles.column, isFilling && styles.filling]}>{children}</View>;
}

const styles = StyleSheet.create({
  column: { width: "100%", maxWidth: FORM_MAX_WIDTH, alignSelf: "center" },
  filling: { flex: 1 },
});
