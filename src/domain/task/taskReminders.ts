import type { Reminder } from "../reminder/reminder";
import {
  computeDefaultFireAt,
  isReminderPending,
  shiftPendingReminder,
} from "../reminder/reminderTiming";
import type { Instant } from "../time/zonedTime";
import type { Task } from "./task";

type ReminderPlan = {
  /** The task's pending reminders before the edit. */
  pending: readonly Reminder[];
  previous: Pick<Task, "title" | "offsetDays">;
  task: Pick<Task, "id" | "eventId" | "title" | "offsetDays" | "dueAt">;
  timeZone: string;
  leadMin: number;
  now: Instant;
};

export function listPendingTaskReminders(
  reminders: readonly Reminder[],
  taskId: string,
  now: Instant,
): Reminder[] {
  return reminders.filter(
    (reminder) => reminder.taskId === taskId && isReminderPending(reminder, now),
  );
}

/**
 * Returns the pending reminders of an edited task whose "Remind me" is on. They move with the task,
 * and follow its title unless they have their own. Those that move into the past are dropped. When
 * none remains, one is created with `newIds` at the default lead time, if that lies in the future.
 */
export function planTaskReminders(
  { pending, previous, task, timeZone, leadMin, now }: ReminderPlan,
  newIds: Pick<Reminder, "id" | "notificationId">,
): Reminder[] {
  const shift = { dayCount: task.offsetDays - previous.offsetDays, timeZone };
  const movedReminders = pending
    .map((reminder) => ({
      ...shiftPendingReminder(reminder, shift, now),
      title: reminder.title === previous.title ? task.title : reminder.title,
    }))
    .filter((reminder) => isReminderPending(reminder, now));
  if (movedReminders.length > 0) return movedReminders;

  const defaultReminder = {
    ...newIds,
    eventId: task.eventId,
    taskId: task.id,
    title: task.title,
    fireAt: computeDefaultFireAt(task.dueAt, leadMin),
    delivered: false,
  };
  return isReminderPending(defaultReminder, now) ? [defaultReminder] : [];
}
