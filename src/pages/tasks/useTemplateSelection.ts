import xor from "lodash/xor";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import type { AgencyEvent } from "../../domain/event/event";
import { computeTodayOffset } from "../../domain/task/dueDate";
import { scheduleTemplate, type ScheduledTask } from "../../domain/template/scheduleTemplate";
import {
  hasTemplateChecklist,
  hasTemplateTask,
  type TemplateId,
  type TemplateTaskName,
} from "../../domain/template/template";
import { useCloseScreen } from "../../hooks/useCloseScreen";
import { useCommit } from "../../hooks/useCommit";
import { useNow } from "../../hooks/useNow";
import { useServices } from "../../hooks/useServices";
import { useRecords } from "../../redux/hooks";
import { applyTemplate, type TemplateSelection } from "../../redux/slices/tasksSlice";

/** "added" means that the event already has the item. */
export type ItemStatus = "selected" | "unselected" | "added";

export type PreviewTask = ScheduledTask & { status: ItemStatus };

type Selection = {
  tasks: PreviewTask[];
  selectedCount: number;
  availableCount: number;
  checklistStatus: ItemStatus;
  isSubmitting: boolean;
  toggleTask: (name: TemplateTaskName) => void;
  toggleAllTasks: () => void;
  toggleChecklist: () => void;
  applySelection: () => Promise<void>;
};

function getItemStatus(isAdded: boolean, isSelected: boolean): ItemStatus {
  if (isAdded) return "added";
  return isSelected ? "selected" : "unselected";
}

export function useTemplateSelection(event: AgencyEvent, templateId: TemplateId): Selection {
  const { t } = useTranslation();
  const { clock, createId } = useServices();
  const commit = useCommit();
  const closeScreen = useCloseScreen();
  const todayOffset = computeTodayOffset(event, useNow());
  const storedTasks = useRecords("tasks", event.id);
  const checklists = useRecords("checklists", event.id);
  const [unselectedNames, setUnselectedNames] = useState<readonly TemplateTaskName[]>([]);
  const [isChecklistSelected, setIsChecklistSelected] = useState(true);
  const [isSubmitting, setIsSubmitting] = useState(false);

  const tasks = scheduleTemplate(templateId, todayOffset).map((task) => ({
    ...task,
    status: getItemStatus(
      hasTemplateTask(storedTasks, task.name),
      !unselectedNames.includes(task.name),
    ),
  }));
  const selectedTasks = tasks.filter(({ status }) => status === "selected");
  const availableCount = tasks.filter(({ status }) => status !== "added").length;
  const checklistStatus = getItemStatus(
    hasTemplateChecklist(checklists, templateId),
    isChecklistSelected,
  );

  function createChecklist(): TemplateSelection["checklist"] {
    const labels = t(`templates.${templateId}.checklistItems`, { returnObjects: true });
    return {
      id: createId(),
      name: t(`templates.${templateId}.checklistName`),
      items: labels.map((label, order) => ({ id: createId(), label, checked: false, order })),
    };
  }

  async function applySelection(): Promise<void> {
    setIsSubmitting(true);
    const action = applyTemplate({
      eventId: event.id,
      templateId,
      tasks: selectedTasks.map(({ name }) => ({
        id: createId(),
        name,
        title: t(`templates.tasks.${name}`),
      })),
      checklist: checklistStatus === "selected" ? createChecklist() : undefined,
      now: clock.getNow(),
    });
    const result = await commit(action, { undoMessage: t("templates.picker.applied") });
    if (result === null) setIsSubmitting(false);
    else closeScreen();
  }

  return {
    tasks,
    selectedCount: selectedTasks.length,
    availableCount,
    checklistStatus,
    isSubmitting,
    toggleTask: (name) => setUnselectedNames(xor(unselectedNames, [name])),
    toggleAllTasks: () =>
      setUnselectedNames(
        selectedTasks.length === availableCount ? tasks.map(({ name }) => name) : [],
      ),
    toggleChecklist: () => setIsChecklistSelected(!isChecklistSelected),
    applySelection,
  };
}
