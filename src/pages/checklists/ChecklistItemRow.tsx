import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useReorderableDrag } from "react-native-reorderable-list";
import { CheckMark } from "../../components/Checkbox";
import { Row } from "../../components/list/Row";
import { GroupedRow } from "../../components/list/RowGroup";
import { RowMenuButton } from "../../components/list/RowMenuButton";
import { MenuSheet } from "../../components/sheet/MenuSheet";
import { PromptSheet } from "../../components/sheet/PromptSheet";
import { toAccessibilityProps } from "../../components/sheet/toAccessibilityProps";
import { useCommit } from "../../hooks/useCommit";
import { useServices } from "../../hooks/useServices";
import { updateChecklistItem } from "../../redux/slices/checklistsSlice";
import { useItemActions, type ItemPosition } from "./useItemActions";

export function ChecklistItemRow(position: ItemPosition): ReactNode {
  const { ids, item, index, isLast } = position;
  const { t } = useTranslation();
  const { haptics } = useServices();
  const commit = useCommit();
  const startDrag = useReorderableDrag();
  const [openSheet, setOpenSheet] = useState<"menu" | "edit">();
  const actions = useItemActions(position, () => setOpenSheet("edit"));
  const itemIds = { ...ids, itemId: item.id };

  function toggleChecked(): void {
    haptics.play("selection");
    void commit(updateChecklistItem({ ...itemIds, changes: { checked: !item.checked } }));
  }

  async function submitLabel(label: string): Promise<boolean> {
    return (await commit(updateChecklistItem({ ...itemIds, changes: { label } }))) !== null;
  }

  return (
    <GroupedRow isFirst={index === 0} isLast={isLast}>
      <Row
        role="checkbox"
        aria-checked={item.checked}
        title={item.label}
        titleTone={item.checked ? "neutral" : undefined}
        leading={<CheckMark isChecked={item.checked} />}
        trailingControl={<RowMenuButton name={item.label} onPress={() => setOpenSheet("menu")} />}
        onPress={toggleChecked}
        onLongPress={() => {
          haptics.play("selection");
          startDrag();
        }}
        {...toAccessibilityProps(actions)}
      />
      {openSheet === "menu" && (
        <MenuSheet title={item.label} items={actions} onClose={() => setOpenSheet(undefined)} />
      )}
      {openSheet === "edit" && (
        <PromptSheet
          title={t("checklists.item.edit")}
          label={t("checklists.item.label")}
          initialValue={item.label}
          submitLabel={t("common.save")}
          onSubmit={submitLabel}
          onClose={() => setOpenSheet(undefined)}
        />
      )}
    </GroupedRow>
  );
}
