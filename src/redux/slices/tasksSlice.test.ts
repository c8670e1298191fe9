import {
  buildContact,
  buildEvent,
  buildReminder,
  buildTask,
  DEFAULT_EVENT_ID as eventId,
  DEFAULT_NOW as now,
} from "../../../dev/samples/builders";
import { createSequentialId } from "../../../dev/samples/createSequentialId";
import { createTestStore } from "../../../test/createTestStore";
import { listTemplateTasks } from "../../domain/template/template";
import { applyTemplate, deleteTask, saveTask, setTaskDone } from "./tasksSlice";

const events = [buildEvent()];
const task = buildTask({ offsetDays: -7 });
const taskId = task.id;
const reminder = buildReminder({ taskId, fireAt: "2027-10-08T15:30:00.000Z" });

function buildSaveAction(changes = {}, { hasReminder = true } = {}) {
  const reminderIds = { id: createSequentialId(), notificationId: createSequentialId() };
  return saveTask({
    eventId,
    taskId,
    fields: { title: task.title, offsetDays: task.offsetDays, done: false, ...changes },
    reminderIds: hasReminder ? reminderIds : undefined,
    now,
  });
}

function buildTemplateAction(templateId) {
  return applyTemplate({
    eventId,
    templateId,
    tasks: listTemplateTasks(templateId).map(({ name }) => ({
      id: createSequentialId(),
      name,
      title: name,
    })),
    checklist: { id: createSequentialId(), name: templateId, items: [] },
    now,
  });
}

async function commitActions(records, ...actions) {
  const { commit, getData } = await createTestStore({ events, ...records });
  for (const action of actions) await commit(action);
  return getData();
}

describe("saveTask", () => {
  test("derives dueAt from the offset", async () => {
    const { tasks } = await commitActions({}, buildSaveAction({ offsetDays: -3 }));
    expect(tasks).toMatchObject([{ dueAt: "2027-10-13T07:00:00.000Z" }]);
  });

  test("keeps the fields that the editor does not show", async () => {
    const hiddenFields = { order: 5, templateTaskKey: "general.finalNumbers" };
    const records = { tasks: [{ ...task, ...hiddenFields }] };
    const { tasks } = await commitActions(records, buildSaveAction({ title: "Renamed" }));
    expect(tasks).toMatchObject([{ title: "Renamed", ...hiddenFields }]);
  });

  test("links the supplier to the event", async () => {
    const supplier = buildContact({ kind: "supplier" });
    const action = buildSaveAction({ supplierId: supplier.id });
    const data = await commitActions({ contacts: [supplier] }, action);
    expect(data.events[0].supplierIds).toEqual([supplier.id]);
  });

  test("does nothing when the event is gone", async () => {
    expect((await commitActions({ events: [] }, buildSaveAction())).tasks).toEqual([]);
  });

  test("adds a reminder at the default lead time", async () => {
    const { reminders } = await commitActions({}, buildSaveAction());
    expect(reminders).toMatchObject([{ taskId, eventId, fireAt: "2027-10-09T06:00:00.000Z" }]);
  });

  test("adds no reminder that would lie in the past", async () => {
    const { reminders } = await commitActions({}, buildSaveAction({ offsetDays: -12 }));
    expect(reminders).toEqual([]);
  });
});

describe("saveTask, for a task with a reminder at 17:30 the day before", () => {
  const records = { tasks: [task], reminders: [reminder] };

  test("moves the reminder, keeping its wall-clock time across a clock change", async () => {
    const { reminders } = await commitActions(records, buildSaveAction({ offsetDays: 23 }));
    expect(reminders).toEqual([{ ...reminder, fireAt: "2027-11-07T16:30:00.000Z" }]);
  });

  test("uses the default lead time when the reminder would move into the past", async () => {
    const earlyReminder = { ...reminder, fireAt: "2027-10-05T06:00:00.000Z" };
    const action = buildSaveAction({ offsetDays: -10 });
    const { reminders } = await commitActions({ ...records, reminders: [earlyReminder] }, action);
    expect(reminders).toMatchObject([{ fireAt: "2027-10-06T06:00:00.000Z" }]);
  });

  test("leaves a past reminder as it is", async () => {
    const pastReminder = { ...reminder, fireAt: "2027-10-01T06:00:00.000Z", delivered: true };
    const action = buildSaveAction({ offsetDays: -1 }, { hasReminder: false });
    const { reminders } = await commitActions({ ...records, reminders: [pastReminder] }, action);
    expect(reminders).toEqual([pastReminder]);
  });

  test("deletes the reminder when Remind me is off", async () => {
    const { reminders } = await commitActions(records, buildSaveAction({}, { hasReminder: false }));
    expect(reminders).toEqual([]);
  });

  test("renames only the reminders that have the task's title", async () => {
    const namesake = buildReminder({ taskId, title: task.title });
    const action = buildSaveAction({ title: "Renamed" });
    const data = await commitActions({ ...records, reminders: [reminder, namesake] }, action);
    expect(data.reminders.map(({ title }) => title)).toEqual([reminder.title, "Renamed"]);
  });
});

describe("setTaskDone", () => {
  test("records doneAt", async () => {
    const action = setTaskDone({ eventId, taskId, done: true, now });
    const { tasks } = await commitActions({ tasks: [task] }, action);
    expect(tasks).toMatchObject([{ done: true, doneAt: now }]);
  });

  test("clears doneAt when the task is reopened", async () => {
    const action = setTaskDone({ eventId, taskId, done: false, now });
    const { tasks } = await commitActions(
      { tasks: [{ ...task, done: true, doneAt: now }] },
      action,
    );
    expect(tasks).toEqual([task]);
  });
});

test("deleteTask deletes the task's reminders and no others", async () => {
  const eventReminder = buildReminder();
  const records = { tasks: [task], reminders: [reminder, eventReminder] };
  const data = await commitActions(records, deleteTask({ eventId, taskId }));
  expect(data).toMatchObject({ tasks: [], reminders: [eventReminder] });
});

describe("applyTemplate", () => {
  test("stores the short-notice schedule", async () => {
    const { tasks } = await commitActions({}, buildTemplateAction("general"));
    expect(tasks[0]).toMatchObject({ offsetDays: -12, dueAt: "2027-10-04T07:00:00.000Z" });
  });

  test("adds no reminders and no budget lines", async () => {
    const data = await commitActions({}, buildTemplateAction("general"));
    expect(data).toMatchObject({ reminders: [], budgetLines: [] });
  });

  test("adds nothing the second time", async () => {
    const data = await commitActions({}, buildTemplateAction("gala"), buildTemplateAction("gala"));
    expect([data.tasks.length, data.checklists.length]).toEqual([30, 1]);
  });

  test("adds a task that two templates share once", async () => {
    const actions = [buildTemplateAction("general"), buildTemplateAction("gala")];
    const { tasks } = await commitActions({}, ...actions);
    expect(tasks.filter(({ title }) => title === "insurance")).toHaveLength(1);
  });
});
