import { MAX_OFFSET_DAYS } from "../task/task";
import { listTemplateTasks, type TemplateId, type TemplateTask } from "./template";

/** Rescheduled tasks stay out of the final week, unless it has begun. */
const LAST_RESCHEDULED_OFFSET = -8;

export type ScheduledTask = TemplateTask & { templateOffsetDays: number };

/**
 * Applies the short-notice rule: tasks that would be overdue are spread evenly, in order, from
 * today to D-8. The range ends earlier when needed to keep them ahead of the remaining tasks.
 */
export function scheduleTemplate(templateId: TemplateId, todayOffset: number): ScheduledTask[] {
  const tasks = listTemplateTasks(templateId).map((task) => ({
    ...task,
    templateOffsetDays: task.offsetDays,
  }));
  if (todayOffset > MAX_OFFSET_DAYS) return tasks;

  const overdueTasks = tasks.filter((task) => task.offsetDays < todayOffset);
  const remainingTasks = tasks.slice(overdueTasks.length);
  const nextOffset = remainingTasks[0]?.offsetDays ?? Infinity;
  const spanDays = Math.max(Math.min(LAST_RESCHEDULED_OFFSET, nextOffset - 1) - todayOffset, 0);
  const intervalDays = spanDays / Math.max(overdueTasks.length - 1, 1);

  const rescheduledTasks = overdueTasks.map((task, index) => ({
    ...task,
    offsetDays: todayOffset + Math.round(index * intervalDays),
  }));
  return [...rescheduledTasks, ...remainingTasks];
}
