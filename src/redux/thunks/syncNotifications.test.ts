import range from "lodash/range";
import { buildEvent, buildReminder, buildTask, DEFAULT_NOW } from "../../../dev/samples/builders";
import { createTestStore, launchStore } from "../../../test/createTestStore";
import { getReminderStatus } from "../../domain/reminder/reminderStatus";
import { addMinutes } from "../../domain/time/zonedTime";
import { INDEX_KEY } from "../persistence/storageFormat";
import { deleteReminders, saveReminder } from "../slices/remindersSlice";
import { syncNotifications } from "./syncNotifications";

const IN_ONE_HOUR = addMinutes(DEFAULT_NOW, 60);

function buildHourlyReminders(count) {
  return range(1, count + 1).map((hour) =>
    buildReminder({ fireAt: addMinutes(DEFAULT_NOW, hour * 60) }),
  );
}

async function createSyncStore(records = {}) {
  const reminder = buildReminder({ fireAt: IN_ONE_HOUR });
  const testStore = await createTestStore({
    events: [buildEvent()],
    reminders: [reminder],
    ...records,
  });
  const runSync = (options?) => testStore.store.dispatch(syncNotifications(options));
  return { ...testStore, ...testStore.services, reminder, runSync };
}

async function restartAndSync(services) {
  const { store, getData } = await launchStore(services);
  await store.dispatch(syncNotifications());
  return getData();
}

function listPendingTimes(notifier) {
  return notifier.listPending().map(({ fireAt }) => fireAt);
}

afterEach(() => jest.restoreAllMocks());

describe("scheduling", () => {
  test("passes the notificationId, title and fireAt", async () => {
    const { runSync, notifier, reminder } = await createSyncStore();
    await runSync();
    expect(notifier.listPending()).toEqual([
      { notificationId: reminder.notificationId, title: reminder.title, fireAt: IN_ONE_HOUR },
    ]);
  });

  test("takes the soonest 60 of 200 reminders", async () => {
    const reminders = buildHourlyReminders(200);
    const { runSync, notifier } = await createSyncStore({ reminders: [...reminders].reverse() });
    await runSync();
    expect(listPendingTimes(notifier)).toEqual(reminders.slice(0, 60).map(({ fireAt }) => fireAt));
  });

  test("refills at the next launch", async () => {
    const reminders = buildHourlyReminders(200);
    const { runSync, services, clock, notifier } = await createSyncStore({ reminders });
    await runSync();
    clock.advanceMinutes(10 * 60);
    await restartAndSync(services);
    expect(listPendingTimes(notifier)).toEqual(reminders.slice(10, 70).map(({ fireAt }) => fireAt));
  });

  test("makes no call and no write when nothing changed", async () => {
    const { runSync, notifier, storage } = await createSyncStore();
    await runSync();
    notifier.onBeforeSchedule = storage.onBeforeWrite = jest.fn();
    await runSync();
    expect(notifier.onBeforeSchedule).not.toHaveBeenCalled();
  });

  test("schedules everything again with rescheduleAll", async () => {
    const { runSync, notifier } = await createSyncStore();
    await runSync();
    notifier.onBeforeSchedule = jest.fn();
    await runSync({ rescheduleAll: true });
    expect(notifier.onBeforeSchedule).toHaveBeenCalledTimes(1);
  });

  test.each([{ fireAt: addMinutes(IN_ONE_HOUR, 2880) }, { title: "Call the caterer" }])(
    "replaces the notification after the change %j",
    async (change) => {
      const { runSync, commit, notifier, reminder } = await createSyncStore();
      await runSync();
      await commit(saveReminder({ ...reminder, ...change }));
      await runSync();
      expect(notifier.listPending()).toMatchObject([change]);
    },
  );

  test("cancels only the scheduled notifications of 200 deleted reminders", async () => {
    const reminders = buildHourlyReminders(200);
    const { runSync, commit, notifier } = await createSyncStore({ reminders });
    await runSync();
    const cancel = jest.spyOn(notifier, "cancel");
    await commit(deleteReminders(reminders.map(({ id }) => id)));
    await runSync();
    expect([cancel.mock.calls.length, notifier.listPending()]).toEqual([60, []]);
  });

  test.each(["cancelled", "archived"])("skips the reminder of a %s event", async (status) => {
    const { runSync, notifier } = await createSyncStore({ events: [buildEvent({ status })] });
    await runSync();
    expect(notifier.listPending()).toEqual([]);
  });

  test("skips the reminder of a done task", async () => {
    const task = buildTask({ done: true });
    const reminders = [buildReminder({ taskId: task.id })];
    const { runSync, notifier } = await createSyncStore({ tasks: [task], reminders });
    await runSync();
    expect(notifier.listPending()).toEqual([]);
  });

  test("keeps a due notification that Android has yet to deliver", async () => {
    const { runSync, notifier, clock } = await createSyncStore();
    await runSync();
    clock.advanceMinutes(61);
    notifier.getScheduledNotifications = async () => notifier.listFired();
    const cancel = jest.spyOn(notifier, "cancel");
    await runSync();
    expect(cancel).not.toHaveBeenCalled();
  });

  test("schedules the other reminders when one is refused, and rejects", async () => {
    const { runSync, notifier } = await createSyncStore({ reminders: buildHourlyReminders(3) });
    notifier.onBeforeSchedule = jest.fn().mockRejectedValueOnce(new Error("refused"));
    await expect(runSync()).rejects.toThrow("refused");
    expect(notifier.listPending()).toHaveLength(2);
  });

  test("leaves the notifications of an unreadable workspace", async () => {
    jest.spyOn(console, "warn").mockImplementation(() => undefined);
    const { runSync, services, storage, notifier } = await createSyncStore();
    await runSync();
    storage.values.set(INDEX_KEY, "{");
    await restartAndSync(services);
    expect(notifier.listPending()).toHaveLength(1);
  });
});

describe("permission", () => {
  test("is not requested by default", async () => {
    const { runSync, notifier } = await createSyncStore();
    notifier.currentPermission = "undetermined";
    await runSync();
    expect(notifier.currentPermission).toBe("undetermined");
  });

  test("is not requested when there is nothing to schedule", async () => {
    const { runSync, notifier } = await createSyncStore({ reminders: [] });
    notifier.currentPermission = "undetermined";
    await runSync({ requestPermission: true });
    expect(notifier.currentPermission).toBe("undetermined");
  });

  test("schedules once the prompt is accepted", async () => {
    const { runSync, notifier } = await createSyncStore();
    notifier.currentPermission = "undetermined";
    await runSync({ requestPermission: true });
    expect(notifier.listPending()).toHaveLength(1);
  });
});

describe("delivered", () => {
  test("is false while the reminder is pending", async () => {
    const { services } = await createSyncStore();
    expect((await restartAndSync(services)).reminders[0].delivered).toBe(false);
  });

  test("becomes true when the time passes while the app is closed", async () => {
    const { runSync, services, clock } = await createSyncStore();
    await runSync();
    clock.advanceMinutes(61);
    expect((await restartAndSync(services)).reminders[0].delivered).toBe(true);
  });

  test("stays false when permission is granted only after the time", async () => {
    const { runSync, services, clock, notifier } = await createSyncStore();
    notifier.currentPermission = "denied";
    await runSync();
    clock.advanceMinutes(61);
    notifier.currentPermission = "granted";
    expect((await restartAndSync(services)).reminders[0].delivered).toBe(false);
  });

  test("stays false when permission was withdrawn before the time", async () => {
    const { runSync, services, clock, notifier } = await createSyncStore();
    await runSync();
    notifier.currentPermission = "denied";
    await runSync();
    clock.advanceMinutes(61);
    expect((await restartAndSync(services)).reminders[0].delivered).toBe(false);
  });

  test("stays false for the reminders beyond the first 60", async () => {
    const { runSync, services, clock } = await createSyncStore({
      reminders: buildHourlyReminders(62),
    });
    await runSync();
    clock.advanceMinutes(63 * 60);
    const { reminders } = await restartAndSync(services);
    expect(reminders.slice(59).map(({ delivered }) => delivered)).toEqual([true, false, false]);
  });

  test("does not count the notification of an earlier fireAt", async () => {
    const { runSync, commit, getData, reminder } = await createSyncStore();
    await runSync();
    await commit(saveReminder({ ...reminder, fireAt: addMinutes(DEFAULT_NOW, 30) }));
    expect(getReminderStatus(getData().reminders[0], IN_ONE_HOUR)).toBe("missed");
  });

  test("is reset when a delivered reminder gets a new time", async () => {
    const reminder = buildReminder({ fireAt: addMinutes(DEFAULT_NOW, -60), delivered: true });
    const { commit, getData } = await createSyncStore({ reminders: [reminder] });
    await commit(saveReminder({ ...reminder, fireAt: IN_ONE_HOUR }));
    expect(getData().reminders[0].delivered).toBe(false);
  });
});
