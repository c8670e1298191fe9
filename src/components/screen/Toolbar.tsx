import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { GUTTER } from "../../theme/layout";

/** Holds the search box and filters between a header and its list. */
export function Toolbar({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.toolbar}>{children}</View>;
}

const styles = StyleSheet.create({
  toolbar: { paddingHorizontal: GUTTER, paddingTop: 2, paddingBottom: 8, gap: 8 },
});
