import { useTranslation } from "react-i18next";
import { computeTaskProgress } from "../../domain/task/taskProgress";
import { useRecords } from "../../redux/hooks";

/** `text` is "18 of 28", or "No tasks". */
export function useTaskProgress(eventId: string): {
  ratio: number;
  hasTasks: boolean;
  text: string;
} {
  const { t } = useTranslation();
  const { doneCount, totalCount } = computeTaskProgress(useRecords("tasks", eventId));
  const hasTasks = totalCount > 0;
  return {
    hasTasks,
    ratio: hasTasks ? doneCount / totalCount : 0,
    text: hasTasks
      ? t("common.progress", { done: doneCount, total: totalCount })
      : t("events.noTasks"),
  };
}
