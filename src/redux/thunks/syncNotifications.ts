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

function isNotificationOf(notification: ScheduledNotification, reminder: Reminder): boolean {
  return (
    notification.notificationId === reminder.notificationId &&
    notification.fireAt === reminder.fireAt &&
    notification.title === reminder.title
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
        isNotificationOf(notification, reminder) &&
        !isReminderPaused(findReminderTarget(workspace, reminder)),
    )
  );
}

/** Tries every call, whatever the others do, and returns what the system holds afterwards. */
async function applySchedule(
  notifier: Notifier,
  workspace: Workspace,
  expectedReminders: readonly Reminder[],
  scheduled: readonly ScheduledNotification[],
  now: Instant,
): Promise<{ fireAtByNotificationId: Map<string, Instant>; errors: unknown[] }> {
  const fireAtByNotificationId = new Map(
    scheduled.map(({ notificationId, fireAt }) => [notificationId, fireAt]),
  );
  const errors: unknown[] = [];

  async function cancelNotification({ notificationId }: ScheduledNotification): Promise<void> {
    await notifier.cancel(notificationId);
    fireAtByNotificationId.delete(notificationId);
  }

  async function scheduleReminder({ notificationId, title, fireAt }: Reminder): Promise<void> {
    const result = await notifier.schedule({ notificationId, title, fireAt });
    if (result === "scheduled") fireAtByNotificationId.set(notificationId, fireAt);
  }

  async function settleCalls(calls: Promise<void>[]): Promise<void> {
    await Promise.all(calls.map((call) => call.catch((error) => errors.push(error))));
  }

  const obsoleteNotifications = scheduled.filter(
    (notification) =>
      !expectedReminders.some((reminder) => isNotificationOf(notification, reminder)) &&
      !isAwaitingDelivery(notification, workspace, now),
  );
  const unscheduledReminders = expectedReminders.filter(
    (reminder) => !scheduled.some((notification) => isNotificationOf(notification, reminder)),
  );
  await settleCalls(obsoleteNotifications.map(cancelNotification));
  await settleCalls(unscheduledReminders.map(scheduleReminder));
  return { fireAtByNotificationId, errors };
}

/** Makes the system's notifications match the reminders. Rejects when the system refuses a call. */
export function syncNotifications({ requestPermission }: SyncOptions = {}): AppThunk<
  Promise<void>
> {
  return (dispatch, getState, { services: { notifier, clock }, enqueueNotificationSync }) =>
    enqueueNotificationSync(async () => {
      // An unreadable workspace looks empty, and must not cost the user their notifications.
      if (getState().loadStatus !== "ready") return;

      const shouldPrompt =
        requestPermission && listSoonestReminders(getState().workspace, clock.getNow()).length > 0;
      const permission = await (shouldPrompt
        ? notifier.requestPermission()
        : notifier.permission());
      const scheduled = await notifier.getScheduledNotifications();

      const { workspace } = getState();
      const now = clock.getNow();
      const expectedReminders =
        permission === "granted" ? listSoonestReminders(workspace, now) : [];
      const { fireAtByNotificationId, errors } = await applySchedule(
        notifier,
        workspace,
        expectedReminders,
        scheduled,
        now,
      );

      // A failed write leaves the notifications in place, and the next sync repeats it.
      await dispatch(commitWorkspace(recordDeliveryStates({ fireAtByNotificationId, now }))).catch(
        console.warn,
      );
      if (errors.length > 0) throw errors[0];
    });
}
