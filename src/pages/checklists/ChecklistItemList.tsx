import ClipboardText from "iconsax-react-nativejs/dist/cjs/ClipboardText";
import { startTransition, useOptimistic, type ReactNode, type Ref } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View, type FlatList } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import ReorderableList, { type ReorderableListReorderEvent } from "react-native-reorderable-list";
import { AppText } from "../../components/AppText";
import { EmptyState } from "../../components/EmptyState";
import type { Checklist, ChecklistItem } from "../../domain/checklist/checklist";
import { moveItem, sortItems } from "../../domain/checklist/checklistItems";
import { useCommit } from "../../hooks/useCommit";
import { useReorderableListProps } from "../../hooks/useReorderableListProps";
import { moveChecklistItem } from "../../redux/slices/checklistsSlice";
import { CARD_GAP, GUTTER } from "../../theme/layout";
import { ChecklistItemRow } from "./ChecklistItemRow";

type Props = {
  checklist: Checklist;
  ref: Ref<FlatList<ChecklistItem>>;
  onContentSizeChange: () => void;
};

export function ChecklistItemList({ checklist, ref, onContentSizeChange }: Props): ReactNode {
  const { t } = useTranslation();
  const commit = useCommit();
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const listProps = useReorderableListProps();
  // ReorderableList needs the new order as soon as an item is dropped, before the write completes.
  const [items, showMove] = useOptimistic(sortItems(checklist.items), moveItem);
  const ids = { eventId: checklist.eventId, checklistId: checklist.id };

  function dropItem({ from, to }: ReorderableListReorderEvent): void {
    const item = items[from];
    if (item === undefined) return;
    const move = { itemId: item.id, index: to };
    startTransition(async () => {
      showMove(move);
      await commit(moveChecklistItem({ ...ids, ...move }));
    });
  }

  return (
    <ReorderableList
      {...listProps}
      ref={ref}
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={({ item, index }) => (
        <ChecklistItemRow ids={ids} item={item} index={index} isLast={index === items.length - 1} />
      )}
      onReorder={dropItem}
      onContentSizeChange={onContentSizeChange}
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      contentContainerStyle={styles.content}
      ListEmptyComponent={
        <EmptyState
          icon={ClipboardText}
          title={t("checklists.noItems")}
          hint={t("checklists.noItemsHint")}
        />
      }
      ListFooterComponent={
        <View style={[styles.footer, { paddingBottom: keyboardHeight + CARD_GAP }]}>
          {items.length > 1 && (
            <AppText variant="secondary" isCentered>
              {t("checklists.dragHint")}
            </AppText>
          )}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: GUTTER },
  footer: { paddingTop: CARD_GAP },
});
