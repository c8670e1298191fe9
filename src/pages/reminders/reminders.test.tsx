import { act, screen } from "@testing-library/react-native";
import { buildEvent, buildReminder, buildTask, DEFAULT_NOW } from "../../../dev/samples/builders";
import { flushUpdates, openScreen, renderApp } from "../../../test/renderApp";
import {
  chooseOption,
  fillField,
  getControl,
  getInput,
  pressControl,
  setDateTime,
} from "../../../test/userActions";
import { addMinutes } from "../../domain/time/zonedTime";
import { navigationRef } from "../../routes/navigationRef";

const event = buildEvent();
const task = buildTask();
const reminder = buildReminder({ fireAt: addMinutes(DEFAULT_NOW, 30) });

function renderEditor(params = { eventId: event.id }, overrides = {}) {
  return renderApp({
    workspace: { events: [event], tasks: [task], ...overrides },
    route: ["ReminderEditor", params],
  });
}

function renderList(prepareServices?) {
  return renderApp({
    workspace: { events: [event], reminders: [reminder] },
    route: ["Reminders"],
    prepareServices,
  });
}

describe("the reminder editor", () => {
  test("prefills the default lead time before the event's start", async () => {
    const { services } = await renderEditor(
      { eventId: event.id },
      { settings: { reminderLeadMin: 30 } },
    );
    await pressControl("Save reminder");
    expect(services.notifier.listPending()).toMatchObject([
      { title: "Autumn Gala", fireAt: "2027-10-16T16:30:00.000Z" },
    ]);
  });

  test("takes the title and time from a chosen task", async () => {
    const { readStoredData } = await renderEditor({});
    await chooseOption("Event", "Autumn Gala");
    await chooseOption("Task", task.title);
    await pressControl("Save reminder");
    expect((await readStoredData()).reminders).toMatchObject([
      { title: task.title, eventId: event.id, taskId: task.id, fireAt: "2027-10-09T06:00:00.000Z" },
    ]);
  });

  test("keeps a typed title and a chosen time when the target changes", async () => {
    const { readStoredData } = await renderEditor();
    await fillField("Title", "Chase the caterer");
    await pressControl("Tomorrow morning", "radio");
    await chooseOption("Task", task.title);
    await pressControl("Save reminder");
    expect((await readStoredData()).reminders).toMatchObject([
      { title: "Chase the caterer", fireAt: "2027-10-05T07:00:00.000Z" },
    ]);
  });

  test("stores one record when a reminder leaves its event", async () => {
    const { readStoredData } = await renderEditor(
      { reminderId: reminder.id },
      { reminders: [reminder] },
    );
    await chooseOption("Event", "None");
    await pressControl("Save reminder");
    expect((await readStoredData()).reminders.map(({ eventId }) => eventId)).toEqual([undefined]);
  });

  test("rejects a past time before any call", async () => {
    const { services } = await renderEditor();
    services.notifier.onBeforeSchedule = jest.fn();
    await setDateTime("Remind me on", "2027-10-04T09:59");
    await pressControl("Save reminder");
    expect(screen.getByText("This time has passed. Choose a later one.")).toBeOnTheScreen();
    expect(services.notifier.onBeforeSchedule).not.toHaveBeenCalled();
  });

  test("shows a pending state until slow scheduling ends", async () => {
    const { services } = await renderEditor();
    let finishScheduling;
    services.notifier.onBeforeSchedule = () =>
      new Promise((resolve) => (finishScheduling = resolve));
    await pressControl("Save reminder");
    expect(getControl("Saving…")).toBeBusy();
    finishScheduling();
    await flushUpdates();
    expect(screen.queryByLabelText("Saving…")).toBeNull();
  });

  test("reports a refusal and keeps the reminder editable", async () => {
    const { services } = await renderEditor();
    services.notifier.onBeforeSchedule = () => Promise.reject(new Error("refused"));
    await pressControl("Save reminder");
    expect(screen.getByText(/could not be scheduled/)).toBeOnTheScreen();
    await openScreen("Reminders");
    await pressControl("Autumn Gala");
    expect(getInput("Title")).toHaveDisplayValue("Autumn Gala");
  });

  test("cancels the notification of a deleted reminder, and Undo restores it", async () => {
    const { services } = await renderEditor({ reminderId: reminder.id }, { reminders: [reminder] });
    await pressControl("Delete reminder");
    expect(services.notifier.listPending()).toEqual([]);
    await pressControl(/^Undo/);
    expect(services.notifier.listPending()).toHaveLength(1);
  });
});

describe("the reminder list", () => {
  test.each([
    ["granted", "Delivered 1"],
    ["denied", "Missed 1"],
  ])("with permission %s, moves a reminder to %s as time passes", async (permission, chipLabel) => {
    const { services } = await renderList(
      ({ notifier }) => (notifier.currentPermission = permission),
    );
    act(() => services.clock.advanceMinutes(31));
    await pressControl(chipLabel, "radio");
    expect(getControl(reminder.title)).toBeOnTheScreen();
  });

  test("schedules and hides the banner on return from the system settings", async () => {
    const { services } = await renderList(
      ({ notifier }) => (notifier.currentPermission = "denied"),
    );
    services.notifier.currentPermission = "granted";
    act(() => services.system.returnToForeground());
    await flushUpdates();
    expect(services.notifier.listPending()).toHaveLength(1);
    expect(screen.queryByText("Notifications are off")).toBeNull();
  });

  test("asks for an undetermined permission from the banner", async () => {
    const { services } = await renderList(
      ({ notifier }) => (notifier.currentPermission = "undetermined"),
    );
    await pressControl("Allow notifications");
    expect(services.notifier.listPending()).toHaveLength(1);
  });

  test("opens the exact-alarm setting", async () => {
    const { services } = await renderList();
    await pressControl("Ring on the minute");
    expect(services.system.openedSettings).toEqual(["exactAlarm"]);
  });

  test("has no exact-alarm hint where the system has no such setting", async () => {
    await renderList(({ system }) => (system.openExactAlarmSettings = null));
    expect(screen.queryByText("Ring on the minute")).toBeNull();
  });
});

describe("a tapped notification", () => {
  test("opens its task from a cold start", async () => {
    await renderApp({
      workspace: { events: [event], tasks: [task], reminders: [{ ...reminder, taskId: task.id }] },
      prepareServices: ({ notifier }) => notifier.tapNotification(reminder.notificationId),
    });
    expect(screen.getByDisplayValue(task.title)).toBeOnTheScreen();
  });

  test("opens its event while the app runs", async () => {
    const { services } = await renderList();
    act(() => services.notifier.tapNotification(reminder.notificationId));
    await flushUpdates();
    expect(navigationRef.getRootState().routes.at(-1)).toMatchObject({
      name: "EventDetail",
      params: { eventId: event.id },
    });
  });

  test("opens the list when its reminder was deleted", async () => {
    await renderApp({
      prepareServices: ({ notifier }) => notifier.tapNotification(reminder.notificationId),
    });
    expect(screen.getByText("No upcoming reminders")).toBeOnTheScreen();
  });
});
