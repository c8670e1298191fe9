import { useRef, type ReactNode } from "react";
import type { FlatList } from "react-native";
import { Card } from "../../components/Card";
import { FormColumn } from "../../components/screen/FormColumn";
import { Screen } from "../../components/screen/Screen";
import { ScreenHeader } from "../../components/screen/ScreenHeader";
import { Toolbar } from "../../components/screen/Toolbar";
import type { ChecklistItem } from "../../domain/checklist/checklist";
import { useCloseWhenMissing } from "../../hooks/useCloseScreen";
import { useCommit } from "../../hooks/useCommit";
import { useServices } from "../../hooks/useServices";
import { useRecord } from "../../redux/hooks";
import { addChecklistItem } from "../../redux/slices/checklistsSlice";
import type { StackScreenProps } from "../../routes/routeParams";
import { ChecklistItemList } from "./ChecklistItemList";
import { ChecklistMenu } from "./ChecklistMenu";
import { ChecklistProgressBar } from "./ChecklistProgressBar";
import { NewItemBar } from "./NewItemBar";

export function ChecklistScreen({ route, navigation }: StackScreenProps<"Checklist">): ReactNode {
  const { eventId, checklistId } = route.params;
  const { createId } = useServices();
  const commit = useCommit();
  const event = useRecord("events", eventId);
  const checklist = useRecord("checklists", checklistId, eventId);
  const listRef = useRef<FlatList<ChecklistItem>>(null);
  const hasPendingScroll = useRef(false);
  useCloseWhenMissing(checklist === undefined);
  if (checklist === undefined) return null;

  async function addItem(label: string): Promise<boolean> {
    hasPendingScroll.current = true;
    const item = { id: createId(), label, checked: false };
    const isSaved = (await commit(addChecklistItem({ eventId, checklistId, item }))) !== null;
    if (!isSaved) hasPendingScroll.current = false;
    return isSaved;
  }

  /** Runs once the list has measured the new row. */
  function scrollToNewItem(): void {
    if (hasPendingScroll.current) listRef.current?.scrollToEnd();
    hasPendingScroll.current = false;
  }

  return (
    <Screen>
      <FormColumn isFilling>
        <ScreenHeader
          title={checklist.name}
          subtitle={event?.name}
          onBack={() => navigation.goBack()}
        >
          <ChecklistMenu checklist={checklist} />
        </ScreenHeader>
        {checklist.items.length > 0 && (
          <Toolbar>
            <Card>
              <ChecklistProgressBar checklist={checklist} />
            </Card>
          </Toolbar>
        )}
        <ChecklistItemList
          ref={listRef}
          checklist={checklist}
          onContentSizeChange={scrollToNewItem}
        />
      </FormColumn>
      <NewItemBar checklist={checklist} onAdd={addItem} />
    </Screen>
  );
}
