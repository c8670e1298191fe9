import { act, screen } from "@testing-library/react-native";
import {
  buildContact,
  buildEvent,
  buildReminder,
  buildSettings,
  buildTask,
  DEFAULT_EVENT_ID as eventId,
} from "../../../dev/samples/builders";
import { renderApp } from "../../../test/renderApp";
import {
  chooseOption,
  fillField,
  getControl,
  getInput,
  pressControl,
  setDateTime,
} from "../../../test/userActions";

function renderTasksTab(records = {}) {
  return renderApp({
    workspace: { events: [buildEvent()], ...records },
    route: ["EventDetail", { eventId, tab: "Tasks" }],
  });
}

async function openNewTask(records = {}) {
  const app = await renderTasksTab(records);
  await pressControl("Add task");
  await fillField("Task", "Order the flowers");
  return app;
}

async function openTaskWithReminder() {
  const task = buildTask();
  const app = await renderTasksTab({
    tasks: [task],
    reminders: [buildReminder({ taskId: task.id })],
  });
  await pressControl(task.title);
  return app;
}

describe("the timeline, with 12 days to go", () => {
  test("shows each group's dates and marks the current one", async () => {
    await renderTasksTab({ tasks: [buildTask({ offsetDays: -60 }), buildTask()] });
    for (const text of ["up to 15 Sep", "16 Sep – 8 Oct", "9 – 14 Oct", "Now"]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  test("turns Today into late at midnight in the event's time zone", async () => {
    const { services } = await renderTasksTab({ tasks: [buildTask({ offsetDays: -12 })] });
    expect(getControl("Send final numbers, D-12 · 4 Oct, Today")).toBeOnTheScreen();
    act(() => services.clock.setNow("2027-10-04T22:00:00.000Z"));
    expect(getControl("Send final numbers, D-12 · 4 Oct, 1 day late")).toBeOnTheScreen();
  });

  test("counts a tick, and keeps the rows of the group that it finishes", async () => {
    await renderTasksTab({ tasks: [buildTask({ title: "Print", done: true }), buildTask()] });
    await pressControl("Send final numbers", "checkbox");
    expect(screen.getByText("2 of 2 done")).toBeOnTheScreen();
    expect(getControl("Send final numbers", "checkbox")).toBeChecked();
  });

  test("collapses a finished group until it is tapped", async () => {
    const tasks = ["Brief", "Contract"].map((title) => buildTask({ title, done: true }));
    await renderTasksTab({ tasks });
    expect(screen.queryByText("Contract")).toBeNull();
    await pressControl("All 2 tasks done");
    expect(screen.getByText("Contract")).toBeOnTheScreen();
  });

  test("mounts only some rows of a long plan", async () => {
    await renderTasksTab({ tasks: Array.from({ length: 300 }, () => buildTask()) });
    expect(screen.getAllByText("Send final numbers").length).toBeLessThan(50);
  });
});

describe("the task editor", () => {
  test("schedules a reminder for a new task by default", async () => {
    const { services } = await openNewTask();
    await pressControl("Save task");
    expect(await services.notifier.getScheduledNotifications()).toMatchObject([
      { title: "Order the flowers", fireAt: "2027-10-09T06:00:00.000Z" },
    ]);
  });

  test("offers no reminder once its time has passed", async () => {
    await openNewTask();
    await pressControl("Today", "radio");
    expect(screen.getByText("No reminder: its time has already passed.")).toBeOnTheScreen();
  });

  test("converts a date to an offset", async () => {
    const { readStoredData } = await openNewTask();
    await setDateTime("Due", "2027-10-19");
    await pressControl("Save task");
    expect((await readStoredData()).tasks).toMatchObject([{ offsetDays: 3 }]);
  });

  test("states the range of an offset that is outside it", async () => {
    await openNewTask();
    await fillField("Days", "366");
    await pressControl("Save task");
    const message = "Choose from 365 days before the event to 30 days after it.";
    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  test("shows a suggested assignee and a supplier on the saved row", async () => {
    await openNewTask({
      tasks: [buildTask({ assignee: "Inès" })],
      contacts: [buildContact({ kind: "supplier", company: "Fleurs Lenoir" })],
    });
    await pressControl("Inès", "radio");
    await chooseOption("Supplier", "Fleurs Lenoir");
    await pressControl("Save task");
    expect(screen.getByText("D-7 · 9 Oct · Inès · Fleurs Lenoir")).toBeOnTheScreen();
  });

  test("keeps its input when the write fails", async () => {
    const { services } = await openNewTask();
    services.storage.isFull = true;
    await pressControl("Save task");
    expect(getInput("Task")).toHaveDisplayValue("Order the flowers");
  });

  test("reschedules the notification of a task that moves", async () => {
    const { services } = await openTaskWithReminder();
    await fillField("Days", "5");
    await pressControl("Save task");
    expect(await services.notifier.getScheduledNotifications()).toMatchObject([
      { fireAt: "2027-10-11T06:00:00.000Z" },
    ]);
  });

  test("closes without asking when an edited task is deleted", async () => {
    await openTaskWithReminder();
    await fillField("Task", "Renamed");
    await pressControl("Delete task");
    expect(screen.getByText("No tasks yet")).toBeOnTheScreen();
    expect(screen.queryByText("Discard your changes?")).toBeNull();
  });

  test("restores a deleted task and its reminder on Undo", async () => {
    const { readStoredData } = await openTaskWithReminder();
    await pressControl("Delete task");
    await pressControl(/^Undo/);
    const { tasks, reminders } = await readStoredData();
    expect(reminders).toMatchObject([{ taskId: tasks[0].id }]);
  });
});

describe("the template picker", () => {
  test("leaves out an unticked task", async () => {
    const { readStoredData } = await renderTasksTab();
    await pressControl("Apply template");
    await pressControl("Agree the brief", "checkbox");
    await pressControl("Add 26 tasks");
    const titles = (await readStoredData()).tasks.map((task) => task.title);
    expect([titles.length, titles[0]]).toEqual([26, "Approve the budget"]);
  });

  test("previews the short-notice dates", async () => {
    await renderTasksTab();
    await pressControl("Apply template");
    const row = getControl("Agree the brief, D-12 · 4 Oct · instead of D-90", "checkbox");
    expect(row).toBeChecked();
  });

  test("adds the starter checklist alone when no task is selected", async () => {
    const { readStoredData } = await renderTasksTab();
    await pressControl("Apply template");
    await pressControl("Wedding", "radio");
    await pressControl("Select none");
    await pressControl("Add the checklist");
    const data = await readStoredData();
    expect(data).toMatchObject({ tasks: [], checklists: [{ name: "Wedding-day kit" }] });
  });

  test("has nothing to add after the same template was applied in another language", async () => {
    const { readStoredData } = await renderTasksTab({ settings: { language: "fr" } });
    await pressControl("Appliquer un modèle");
    await pressControl("Ajouter 27 tâches");
    const frenchData = await readStoredData();
    screen.unmount();

    await renderTasksTab({ ...frenchData, settings: buildSettings() });
    await pressControl("Apply template");
    expect(getControl("Nothing to add")).toBeDisabled();
  });
});
