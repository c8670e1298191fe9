import ArrowDown from "iconsax-react-nativejs/dist/cjs/ArrowDown";
import ArrowUp from "iconsax-react-nativejs/dist/cjs/ArrowUp";
import Edit2 from "iconsax-react-nativejs/dist/cjs/Edit2";
import Trash from "iconsax-react-nativejs/dist/cjs/Trash";
import { useTranslation } from "react-i18next";
import type { MenuItem } from "../../components/sheet/MenuSheet";
import { showToast } from "../../components/toast/showToast";
import type { ChecklistItem } from "../../domain/checklist/checklist";
import { useCommit } from "../../hooks/useCommit";
import {
  addChecklistItem,
  deleteChecklistItem,
  moveChecklistItem,
  type ChecklistIds,
} from "../../redux/slices/checklistsSlice";

export type ItemPosition = {
  ids: ChecklistIds;
  item: ChecklistItem;
  index: number;
  isLast: boolean;
};

/** The actions that an item offers, in its menu and to a screen reader. */
export function useItemActions(
  { ids, item, index, isLast }: ItemPosition,
  onEdit: () => void,
): MenuItem[] {
  const { t } = useTranslation();
  const commit = useCommit();

  function moveTo(targetIndex: number): void {
    void commit(moveChecklistItem({ ...ids, itemId: item.id, index: targetIndex }));
  }

  async function deleteItem(): Promise<void> {
    if ((await commit(deleteChecklistItem({ ...ids, itemId: item.id }))) === null) return;
    // The generic Undo compares the whole `items` field, so it would refuse after any other tick.
    showToast({
      tone: "success",
      message: t("checklists.item.deleted"),
      onUndo: () => void commit(addChecklistItem({ ...ids, item, index })),
    });
  }

  return [
    { label: t("checklists.item.edit"), icon: Edit2, onPress: onEdit },
    index > 0 && { label: t("common.moveUp"), icon: ArrowUp, onPress: () => moveTo(index - 1) },
    !isLast && { label: t("common.moveDown"), icon: ArrowDown, onPress: () => moveTo(index + 1) },
    { label: t("checklists.item.delete"), icon: Trash, isDestructive: true, onPress: deleteItem },
  ].filter((action) => action !== false);
}
