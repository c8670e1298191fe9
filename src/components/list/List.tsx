import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import type { ReactNode, Ref } from "react";
import { GUTTER } from "../../theme/layout";
import { useBottomClearance } from "../screen/useBottomClearance";

export type ListProps<Item> = FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> };

/** A virtualized list with the screen's gutter, which scrolls clear of the floating controls. */
export function List<Item>(listProps: ListProps<Item>): ReactNode {
  const paddingBottom = useBottomClearance();
  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      showsVerticalScrollIndicator={false}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: GUTTER, paddingBottom }}
      {...listProps}
    />
  );
}
