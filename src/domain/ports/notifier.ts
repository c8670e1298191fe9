import type { Instant } from "../time/zonedTime";

export type NotificationPermission = "granted" | "denied" | "undetermined";

export type ScheduledNotification = { notificationId: string; title: string; fireAt: Instant };

export type Notifier = {
  /** Replaces any notification with the same notificationId. Rejects when the system refuses. */
  schedule(notification: ScheduledNotification): Promise<"scheduled" | "denied">;
  cancel(notificationId: string): Promise<void>;
  /** Removes the notifications that have already fired from the system's tray. */
  dismissDelivered(): Promise<void>;
  permission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  getScheduledNotifications(): Promise<ScheduledNotification[]>;
  /** Also reports, once, the notification that launched the app. Returns the unsubscriber. */
  addResponseListener(listener: (notificationId: string) => void): () => void;
};
