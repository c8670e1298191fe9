import { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Portal } from "react-native-paper";
import { GUTTER } from "../../theme/layout";
import { useFloatingBarBottom } from "../screen/useBottomClearance";
import { SheetFrame, SheetTitle } from "./SheetFrame";

type Props = {
  title: string;
  subtitle?: string;
  hasUnsavedInput?: boolean;
  onClose: () => void;
  children: ReactNode;
};

/** The body of a sheet that is already inside a Portal. */
export function SheetBody({
  title,
  subtitle,
  hasUnsavedInput,
  onClose,
  children,
}: Props): ReactNode {
  const paddingBottom = useFloatingBarBottom();
  return (
    <SheetFrame title={title} hasUnsavedInput={hasUnsavedInput} onClose={onClose}>
      <BottomSheetScrollView
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={false}
      >
        <View style={[styles.content, { paddingBottom }]}>
          <SheetTitle title={title} subtitle={subtitle} />
          {children}
        </View>
      </BottomSheetScrollView>
    </SheetFrame>
  );
}

/**
 * A sheet that fits its content, and is open while it is mounted.
 * Props cross a Portal one render late, which makes a controlled input drop keystrokes. A sheet
 * with an input therefore keeps its state inside the Portal and renders SheetBody: see PromptSheet.
 */
export function Sheet(props: Props): ReactNode {
  return (
    <Portal>
      <SheetBody {...props} />
    </Portal>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: GUTTER, gap: 8 },
});
