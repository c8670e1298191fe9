import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import { createNotifier } from "./createNotifier";

jest.mock("expo-notifications", () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: "date" },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
}));

const notification = {
  notificationId: "n1",
  title: "Call the florist",
  fireAt: "2027-10-09T06:00:00.000Z",
};

beforeEach(() => {
  jest.clearAllMocks();
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: true });
});

test("schedules with a DATE trigger under the reminder's identifier", async () => {
  await createNotifier().schedule(notification);
  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: "n1",
    content: { title: "Call the florist", sound: true, data: { fireAt: notification.fireAt } },
    trigger: { type: "date", date: new Date(notification.fireAt), channelId: "reminders" },
  });
});

test("reads back what it scheduled", async () => {
  const notifier = createNotifier();
  await notifier.schedule(notification);
  Notifications.getAllScheduledNotificationsAsync.mockResolvedValue(
    Notifications.scheduleNotificationAsync.mock.calls[0],
  );
  expect(await notifier.getScheduledNotifications()).toEqual([notification]);
});

test("resolves with denied and schedules nothing without permission", async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: false });
  expect(await createNotifier().schedule(notification)).toBe("denied");
  expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
});

test("treats a denial that can be asked again as undetermined", async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({
    status: "denied",
    granted: false,
    canAskAgain: true,
  });
  expect(await createNotifier().permission()).toBe("undetermined");
});

test("creates the channel before the prompt, on Android only", async () => {
  let channelCountAtPrompt;
  Notifications.requestPermissionsAsync.mockImplementation(async () => {
    channelCountAtPrompt = Notifications.setNotificationChannelAsync.mock.calls.length;
    return { granted: true };
  });
  await createNotifier().requestPermission();
  expect(channelCountAtPrompt).toBe(Platform.OS === "android" ? 1 : 0);
});

test("shows notifications in the foreground", async () => {
  createNotifier();
  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.calls[0];
  expect(await handleNotification()).toMatchObject({ shouldShowBanner: true });
});

test("reports and clears the response that launched the app", () => {
  Notifications.getLastNotificationResponse.mockReturnValue({
    notification: { request: { identifier: "n1" } },
  });
  const listener = jest.fn();
  createNotifier().addResponseListener(listener);
  expect(listener.mock.calls).toEqual([["n1"]]);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
});
