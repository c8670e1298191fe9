import type { ComponentProps, ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { EmptyState } from "../../components/EmptyState";
import { Screen } from "../../components/screen/Screen";

/** A centred message that takes the place of the whole navigator. */
export function LaunchNotice(props: ComponentProps<typeof EmptyState>): ReactNode {
  return (
    <Screen>
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState {...props} />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: "center" },
});
