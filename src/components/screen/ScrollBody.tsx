import type { ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { CARD_GAP, FORM_MAX_WIDTH, GUTTER } from "../../theme/layout";
import { useBottomClearance } from "./useBottomClearance";

type Props = {
  /** Limits the content to the width of a form. */
  isNarrow?: boolean;
  children: ReactNode;
};

/** The scrolling body of a screen with a bounded number of blocks. */
export function ScrollBody({ isNarrow, children }: Props): ReactNode {
  const paddingBottom = useBottomClearance();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      contentContainerStyle={[styles.content, isNarrow && styles.narrow, { paddingBottom }]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: GUTTER, paddingTop: 2, gap: CARD_GAP },
  narrow: { width: "100%", maxWidth: FORM_MAX_WIDTH, alignSelf: "center" },
});
