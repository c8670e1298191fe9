import type { ComponentProps, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { EmptyState } from "../EmptyState";

/** Fills the detail pane of a SplitView while nothing is selected. */
export function PanePlaceholder(props: ComponentProps<typeof EmptyState>): ReactNode {
  return (
    <View style={styles.pane}>
      <EmptyState {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  pane: { flex: 1, justifyContent: "center" },
});
