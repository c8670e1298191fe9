import sortBy from "lodash/sortBy";
import type { Clock } from "../src/domain/ports/clock";
import type {
  NotificationPermission,
  Notifier,
  ScheduledNotification,
} from "../src/domain/ports/notifier";

// iOS silently keeps only the soonest 64.
const MAX_PENDING_NOTIFICATIONS = 64;

export type FakeNotifier = Notifier & {
  currentPermission: NotificationPermission;
  /** What the user answers to the system prompt. */
  promptAnswer: "granted" | "denied";
  /** Runs before each schedule call. It can delay the call, or throw to refuse it. */
  onBeforeSchedule?: () => void | Promise<void>;
  listPending(): ScheduledNotification[];
  /** The notifications whose fireAt the clock has reached. */
  listFired(): ScheduledNotification[];
  /** With no listener yet, the response waits for the first one, as at a cold start. */
  tapNotification(notificationId: string): void;
};

export function createFakeNotifier(clock: Clock): FakeNotifier {
  const listeners = new Set<(notificationId: string) => void>();
  let notifications: ScheduledNotification[] = [];
  let launchNotificationId: string | undefined;

  function removePending(notificationId: string): ScheduledNotification[] {
    return notifier.listPending().filter((pending) => pending.notificationId !== notificationId);
  }

  const notifier: FakeNotifier = {
    currentPermission: "granted",
    promptAnswer: "granted",
    listPending: () => notifications.filter(({ fireAt }) => fireAt > clock.getNow()),
    listFired: () => notifications.filter(({ fireAt }) => fireAt <= clock.getNow()),

    async schedule(notification) {
      await notifier.onBeforeSchedule?.();
      if (notifier.currentPermission !== "granted") return "denied";
      if (notification.fireAt <= clock.getNow()) {
        throw new RangeError(`fireAt must be in the future, received ${notification.fireAt}`);
      }
      const pending = sortBy(
        [...removePending(notification.notificationId), notification],
        "fireAt",
      );
      notifications = [...notifier.listFired(), ...pending.slice(0, MAX_PENDING_NOTIFICATIONS)];
      return "scheduled";
    },
    async cancel(notificationId) {
      notifications = [...notifier.listFired(), ...removePending(notificationId)];
    },
    async dismissDelivered() {
      notifications = notifier.listPending();
    },
    permission: async () => notifier.currentPermission,
    async requestPermission() {
      if (notifier.currentPermission === "undetermined")
        notifier.currentPermission = notifier.promptAnswer;
      return notifier.currentPermission;
    },
    getScheduledNotifications: async () => notifier.listPending(),
    addResponseListener(listener) {
      listeners.add(listener);
      if (launchNotificationId !== undefined) listener(launchNotificationId);
      launchNotificationId = undefined;
      return () => listeners.delete(listener);
    },
    tapNotification(notificationId) {
      if (listeners.size === 0) launchNotificationId = notificationId;
      for (const listener of listeners) listener(notificationId);
    },
  };
  return notifier;
}
