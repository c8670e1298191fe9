import type { TFunction } from "i18next";
import type { GroupRange } from "../../domain/task/taskGroups";

/** "D-12", "Day J" or "D+7". */
export function formatOffset(offsetDays: number, t: TFunction): string {
  if (offsetDays === 0) return t("tasks.offset.eventDay");
  return t(offsetDays < 0 ? "tasks.offset.before" : "tasks.offset.after", {
    count: Math.abs(offsetDays),
  });
}

export function formatGroupName({ labelOffset }: GroupRange, t: TFunction): string {
  return labelOffset > 0 ? t("tasks.timeline.after") : formatOffset(labelOffset, t);
}
