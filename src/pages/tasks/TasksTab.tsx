import { useNavigation } from "@react-navigation/native";
import Add from "iconsax-react-nativejs/dist/cjs/Add";
import Magicpen from "iconsax-react-nativejs/dist/cjs/Magicpen";
import TaskSquare from "iconsax-react-nativejs/dist/cjs/TaskSquare";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/Button";
import { EmptyState } from "../../components/EmptyState";
import { AddButton } from "../../components/screen/AddButton";
import { ScrollBody } from "../../components/screen/ScrollBody";
import { useRecords } from "../../redux/hooks";
import type { EventTabProps } from "../../routes/routeParams";
import { TaskTimeline } from "./TaskTimeline";

export function TasksTab({ event }: EventTabProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const tasks = useRecords("tasks", event.id);

  function openEditor(): void {
    navigation.navigate("TaskEditor", { eventId: event.id });
  }

  function openTemplatePicker(): void {
    navigation.navigate("TemplatePicker", { eventId: event.id });
  }

  if (tasks.length === 0) {
    return (
      <ScrollBody>
        <EmptyState
          icon={TaskSquare}
          title={t("tasks.timeline.emptyTitle")}
          hint={t("tasks.timeline.emptyHint")}
        >
          <Button
            label={t("templates.picker.title")}
            icon={Magicpen}
            onPress={openTemplatePicker}
          />
          <Button label={t("tasks.add")} icon={Add} variant="surface" onPress={openEditor} />
        </EmptyState>
      </ScrollBody>
    );
  }

  return (
    <>
      <TaskTimeline event={event} tasks={tasks} onApplyTemplate={openTemplatePicker} />
      <AddButton label={t("tasks.add")} onPress={openEditor} />
    </>
  );
}
