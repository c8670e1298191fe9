import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import { useDeferredValue, type ReactNode, type Ref } from "react";
import { StyleSheet, View } from "react-native";
import { GUTTER } from "../../theme/layout";
import { useBottomClearance } from "../screen/useBottomClearance";

// How far beyond the viewport rows are rendered.
const DRAW_DISTANCE = 200;

export type ListProps<Item> = FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> };

/** A virtualized list with the screen's gutter, which scrolls clear of the floating controls. */
export function List<Item>(listProps: ListProps<Item>): ReactNode {
  const paddingBottom = useBottomClearance();
  // FlashList measures its rows synchronously, so it mounts after the screen's first frame.
  const isMounted = useDeferredValue(true, false);
  if (!isMounted) return <View style={styles.placeholder} />;
  return (
    <FlashList
      drawDistance={DRAW_DISTANCE}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      showsVerticalScrollIndicator={false}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: GUTTER, paddingBottom }}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  placeholder: { flex: 1 },
});
