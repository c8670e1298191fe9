import type { AgencyEvent } from "../event/event";
import { isEventActive } from "../event/eventDay";
import type { Task } from "../task/task";
import type { Instant } from "../time/zonedTime";
import type { Reminder } from "./reminder";
import { isReminderPending } from "./reminderTiming";

export const REMINDER_STATUSES = ["upcoming", "delivered", "missed"] as const;

export type ReminderStatus = (typeof REMINDER_STATUSES)[number];

export type ReminderTarget = { event?: AgencyEvent; task?: Task };

/** Delivered means that the system held its notification when its time passed. */
export function getReminderStatus(reminder: Reminder, now: Instant): ReminderStatus {
  if (isReminderPending(reminder, now)) return "upcoming";
  const wasScheduled = reminder.delivered || reminder.scheduledFireAt === reminder.fireAt;
  return wasScheduled ? "delivered" : "missed";
}

/** A reminder is not scheduled while its task is done or its event is cancelled or archived. */
export function isReminderPaused({ event, task }: ReminderTarget): boolean {
  return task?.done === true || (event !== undefined && !isEventActive(event));
}

/**
 * Brings `delivered` and `scheduledFireAt` up to date, and keeps the reference when they are.
 * `scheduledFireAt` is that of the notification that the system now holds for the reminder.
 */
export function updateDeliveryState(
  reminder: Reminder,
  scheduledFireAt: Instant | undefined,
  now: Instant,
): Reminder {
  const status = getReminderStatus(reminder, now);
  const delivered = status === "delivered";
  const nextScheduledFireAt = status === "upcoming" ? scheduledFireAt : undefined;
  return delivered === reminder.delivered && nextScheduledFireAt === reminder.scheduledFireAt
    ? reminder
    : { ...reminder, delivered, scheduledFireAt: nextScheduledFireAt };
}
