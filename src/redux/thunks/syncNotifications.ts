import differenceWith from "lodash/differenceWith";
import type { Notifier, ScheduledNotification } from "../../domain/ports/notifier";
import type { Reminder } from "../../domain/reminder/reminder";
import { isReminderPaused } from "../../domain/reminder/reminderStatus";
import { isReminderPending } from "../../domain/reminder/reminderTiming";
import type { Instant } from "../../domain/time/zonedTime";
import { findReminderTarget, selectSortedReminders } from "../selectors/reminderSelectors";
import { recordDeliveryStates } from "../slices/remindersSlice";
import type { AppThunk } from "../store";
import { getRecords, type Workspace } from "../workspace/workspace";
import { commitWorkspace } from "./commitWorkspace";

// iOS silently keeps only 64 pending notifications.
const MAX_SCHEDULED_NOTIFICATIONS = 60;

export type SyncOptions = {
  /** Shows the system's prompt, if it has not been answered and there is a reminder to schedule. */
  requestPermission?: boolean;
  /** Android still lists an alarm that a force stop removed, or that was set before exact alarms were allowed. */
  rescheduleAll?: boolean;
};

function listSoonestReminders(workspace: Workspace, now: Instant): Reminder[] {
  const reminders: Reminder[] = [];
  for (const reminder of selectSortedReminders(workspace)) {
    if (!isReminderPending(reminder, now)) continue;
    if (!isReminderPaused(findReminderTarget(workspace, reminder))) reminders.push(reminder);
    if (reminders.length === MAX_SCHEDULED_NOTIFICATIONS) break;
  }
  return reminders;
}

function isSameNotification(first: ScheduledNotification, second: ScheduledNotification): boolean {
  return (
    first.notificationId === second.notificationId &&
    first.fireAt === second.fireAt &&
    first.title === second.title
  );
}

/** Android can deliver late, so a notification that is due stays while its reminder exists. */
function isAwaitingDelivery(
  notification: ScheduledNotification,
  workspace: Workspace,
  now: Instant,
): boolean {
  return (
    notification.fireAt <= now &&
    getRecords(workspace, "reminders").some(
      (reminder) =>
        isSameNotification(notification, reminder) &&
        !isReminderPaused(findReminderTarget(workspace, reminder)),
    )
  );
}

type ScheduleChanges = { cancelledIds: readonly string[]; reminders: readonly Reminder[] };

/** Tries every call, whatever the others do, and returns what the system holds afterwards. */
async function applyChanges(
  notifier: Notifier,
  scheduled: readonly ScheduledNotification[],
  { cancelledIds, reminders }: ScheduleChanges,
): Promise<{ fireAtByNotificationId: Map<string, Instant>; errors: unknown[] }> {
  const fireAtByNotificationId = new Map(
    scheduled.map(({ notificationId, fireAt }) => [notificationId, fireAt]),
  );
  const errors: unknown[] = [];

  async function cancelNotification(notificationId: string): Promise<void> {
    await notifier.cancel(notificationId);
    fireAtByNotificationId.delete(notificationId);
  }

  async function scheduleReminder({ notificationId, title, fireAt }: Reminder): Promise<void> {
    const result = await notifier.schedule({ notificationId, title, fireAt });
    if (result === "scheduled") fireAtByNotificationId.set(notificationId, fireAt);
    else fireAtByNotificationId.delete(notificationId);
  }

  async function settleCalls(calls: Promise<void>[]): Promise<void> {
    await Promise.all(calls.map((call) => call.catch((error) => errors.push(error))));
  }

  // Cancelling first keeps the system below its limit.
  await settleCalls(cancelledIds.map(cancelNotification));
  await settleCalls(reminders.map(scheduleReminder));
  return { fireAtByNotificationId, errors };
}

/** Makes the system's notifications match the reminders. Rejects when the system refuses a call. */
export function syncNotifications(options: SyncOptions = {}): AppThunk<Promise<void>> {
  return (dispatch, getState, { services: { notifier, clock }, enqueueNotificationSync }) =>
    enqueueNotificationSync(async () => {
      // An unreadable workspace has no reminders in the state, and its notifications must stay.
      if (getState().loadStatus !== "ready") return;

      const shouldPrompt =
        options.requestPermission &&
        listSoonestReminders(getState().workspace, clock.getNow()).length > 0;
      const permission = await (shouldPrompt
        ? notifier.requestPermission()
        : notifier.permission());
      const scheduled = await notifier.getScheduledNotifications();

      const { workspace } = getState();
      const now = clock.getNow();
      const expected = permission === "granted" ? listSoonestReminders(workspace, now) : [];
      const obsolete = differenceWith(scheduled, expected, isSameNotification).filter(
        (notification) => !isAwaitingDelivery(notification, workspace, now),
      );
      const { fireAtByNotificationId, errors } = await applyChanges(notifier, scheduled, {
        cancelledIds: obsolete.map(({ notificationId }) => notificationId),
        reminders: options.rescheduleAll
          ? expected
          : differenceWith(expected, scheduled, isSameNotification),
      });

      // A failed write leaves the notifications in place, and the next sync repeats it.
      const action = recordDeliveryStates({ fireAtByNotificationId, now });
      await dispatch(commitWorkspace(action)).catch(console.warn);
      if (errors.length > 0) throw errors[0];
    });
}
