import { useNavigation } from "@react-navigation/native";
import Add from "iconsax-react-nativejs/dist/cjs/Add";
import ClipboardTick from "iconsax-react-nativejs/dist/cjs/ClipboardTick";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/Button";
import { EmptyState } from "../../components/EmptyState";
import { List } from "../../components/list/List";
import { AddButton } from "../../components/screen/AddButton";
import { PromptSheet } from "../../components/sheet/PromptSheet";
import { useCommit } from "../../hooks/useCommit";
import { useServices } from "../../hooks/useServices";
import { useRecords } from "../../redux/hooks";
import { createChecklist } from "../../redux/slices/checklistsSlice";
import type { EventTabProps } from "../../routes/routeParams";
import { ChecklistCard } from "./ChecklistCard";

export function ChecklistsTab({ event }: EventTabProps): ReactNode {
  const { t } = useTranslation();
  const { createId } = useServices();
  const navigation = useNavigation();
  const commit = useCommit();
  const checklists = useRecords("checklists", event.id);
  const [isNaming, setIsNaming] = useState(false);

  function openChecklist(checklistId: string): void {
    navigation.navigate("Checklist", { eventId: event.id, checklistId });
  }

  async function submitName(name: string): Promise<boolean> {
    const checklistId = createId();
    const result = await commit(createChecklist({ eventId: event.id, checklistId, name }));
    if (result !== null) openChecklist(checklistId);
    return result !== null;
  }

  return (
    <>
      <List
        data={checklists}
        keyExtractor={(checklist) => checklist.id}
        renderItem={({ item: checklist }) => (
          <ChecklistCard checklist={checklist} onPress={() => openChecklist(checklist.id)} />
        )}
        ListEmptyComponent={
          <EmptyState
            icon={ClipboardTick}
            title={t("checklists.emptyTitle")}
            hint={t("checklists.emptyHint")}
          >
            <Button label={t("checklists.new")} icon={Add} onPress={() => setIsNaming(true)} />
          </EmptyState>
        }
      />
      {checklists.length > 0 && (
        <AddButton label={t("checklists.new")} onPress={() => setIsNaming(true)} />
      )}
      {isNaming && (
        <PromptSheet
          title={t("checklists.new")}
          label={t("checklists.name")}
          placeholder={t("checklists.namePlaceholder")}
          submitLabel={t("checklists.create")}
          onSubmit={submitName}
          onClose={() => setIsNaming(false)}
        />
      )}
    </>
  );
}
