import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import type { NotificationPermission, Notifier } from "../domain/ports/notifier";

const CHANNEL_ID = "reminders";

function toPermission({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): NotificationPermission {
  if (granted) return "granted";
  // Android 13 reports "denied" before it has asked.
  return canAskAgain ? "undetermined" : "denied";
}

async function getPermission(): Promise<NotificationPermission> {
  return toPermission(await Notifications.getPermissionsAsync());
}

/** Android shows no permission prompt and no notification until a channel exists. */
async function createChannel(): Promise<void> {
  if (Platform.OS !== "android") return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: "Cuebook",
    importance: Notifications.AndroidImportance.HIGH,
  });
}

export function createNotifier(): Notifier {
  // Without a handler, nothing shows while the app is in the foreground.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    permission: getPermission,

    async requestPermission() {
      await createChannel();
      const { granted } = await Notifications.requestPermissionsAsync();
      return granted ? "granted" : "denied";
    },

    async schedule({ notificationId, title, fireAt }) {
      if ((await getPermission()) !== "granted") return "denied";
      await createChannel();
      await Notifications.scheduleNotificationAsync({
        identifier: notificationId,
        // iOS reports a date trigger back as an interval, so fireAt travels in the data.
        content: { title, sound: true, data: { fireAt } },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: new Date(fireAt),
          channelId: CHANNEL_ID,
        },
      });
      return "scheduled";
    },

    cancel: (notificationId) => Notifications.cancelScheduledNotificationAsync(notificationId),

    dismissDelivered: () => Notifications.dismissAllNotificationsAsync(),

    async getScheduledNotifications() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.map(({ identifier, content }) => ({
        notificationId: identifier,
        title: content.title ?? "",
        fireAt: String(content.data?.fireAt),
      }));
    },

    addResponseListener(listener) {
      function reportResponse(response: Notifications.NotificationResponse | null): void {
        if (response === null) return;
        Notifications.clearLastNotificationResponse();
        listener(response.notification.request.identifier);
      }
      const subscription = Notifications.addNotificationResponseReceivedListener(reportResponse);
      reportResponse(Notifications.getLastNotificationResponse());
      return () => subscription.remove();
    },
  };
}
