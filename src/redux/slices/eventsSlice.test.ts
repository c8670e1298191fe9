import {
  buildBudgetLine,
  buildChecklist,
  buildContact,
  buildCue,
  buildDocument,
  buildEvent,
  buildGuest,
  buildIncident,
  buildPayment,
  buildReminder,
  buildTask,
  DEFAULT_EVENT_ID as eventId,
  DEFAULT_NOW as now,
} from "../../../dev/samples/builders";
import { createSequentialId } from "../../../dev/samples/createSequentialId";
import { createTestStore } from "../../../test/createTestStore";
import { EVENT_ENTITY_TYPES } from "../../domain/workspace/entities";
import { countEventRecords } from "../selectors/eventSelectors";
import { changeEventStatus, deleteEvent, endRehearsals, updateEvent } from "./eventsSlice";

async function applyUpdate(records, fields, shiftsCues = false) {
  const { commit, getData } = await createTestStore({ events: [buildEvent()], ...records });
  await commit(updateEvent({ eventId, fields, shiftsCues, now }));
  return getData();
}

describe("moving the date past the clock change of 31 October", () => {
  const fields = { startAt: "2027-11-13T18:00:00.000Z", endAt: "2027-11-14T01:00:00.000Z" };

  test("keeps each task at 09:00", async () => {
    const { tasks } = await applyUpdate({ tasks: [buildTask({ offsetDays: -7 })] }, fields);
    expect(tasks[0].dueAt).toBe("2027-11-06T08:00:00.000Z");
  });

  test("moves a pending cue's planned and original times by wall clock", async () => {
    const cue = buildCue({
      plannedAt: "2027-10-16T18:15:00.000Z",
      originalPlannedAt: "2027-10-16T18:00:00.000Z",
    });
    const { cues } = await applyUpdate({ cues: [cue] }, fields);
    expect(cues[0]).toMatchObject({
      plannedAt: "2027-11-13T19:15:00.000Z",
      originalPlannedAt: "2027-11-13T19:00:00.000Z",
    });
  });

  test("leaves a cue that is done", async () => {
    const cue = buildCue({ status: "done" });
    expect((await applyUpdate({ cues: [cue] }, fields)).cues).toEqual([cue]);
  });

  test("moves a pending reminder by wall clock", async () => {
    const reminder = buildReminder({ fireAt: "2027-10-09T06:00:00.000Z" });
    const { reminders } = await applyUpdate({ reminders: [reminder] }, fields);
    expect(reminders[0].fireAt).toBe("2027-11-06T07:00:00.000Z");
  });

  test("leaves a past reminder", async () => {
    const reminder = buildReminder({ fireAt: "2027-10-01T06:00:00.000Z", delivered: true });
    expect((await applyUpdate({ reminders: [reminder] }, fields)).reminders).toEqual([reminder]);
  });

  test("leaves payment dates", async () => {
    const line = buildBudgetLine({ payments: [buildPayment()] });
    expect((await applyUpdate({ budgetLines: [line] }, fields)).budgetLines).toEqual([line]);
  });
});

describe("moving the start from 19:00 to 19:30", () => {
  const fields = { startAt: "2027-10-16T17:30:00.000Z" };

  test("shifts pending cues when shiftsCues is true", async () => {
    const { cues } = await applyUpdate({ cues: [buildCue()] }, fields, true);
    expect(cues[0].plannedAt).toBe("2027-10-16T17:30:00.000Z");
  });

  test("leaves pending cues when shiftsCues is false", async () => {
    const cue = buildCue();
    expect((await applyUpdate({ cues: [cue] }, fields, false)).cues).toEqual([cue]);
  });

  test("moves the event's reminder", async () => {
    const reminder = buildReminder({ fireAt: "2027-10-16T16:00:00.000Z" });
    const { reminders } = await applyUpdate({ reminders: [reminder] }, fields);
    expect(reminders[0].fireAt).toBe("2027-10-16T16:30:00.000Z");
  });

  test("leaves a task's reminder", async () => {
    const task = buildTask();
    const reminder = buildReminder({ taskId: task.id });
    const { reminders } = await applyUpdate({ tasks: [task], reminders: [reminder] }, fields);
    expect(reminders).toEqual([reminder]);
  });
});

test("changing the zone keeps every wall-clock time", async () => {
  const data = await applyUpdate(
    {
      tasks: [buildTask()],
      cues: [buildCue({ status: "done" })],
      reminders: [buildReminder()],
      budgetLines: [buildBudgetLine({ payments: [buildPayment()] })],
    },
    {
      timeZone: "Asia/Dubai",
      startAt: "2027-10-16T15:00:00.000Z",
      endAt: "2027-10-16T22:00:00.000Z",
    },
  );
  expect(data).toMatchObject({
    tasks: [{ dueAt: "2027-10-09T05:00:00.000Z" }],
    cues: [{ plannedAt: "2027-10-16T15:00:00.000Z" }],
    reminders: [{ fireAt: "2027-10-09T04:00:00.000Z" }],
    budgetLines: [{ payments: [{ dueAt: "2027-10-08T05:00:00.000Z" }] }],
  });
});

test("changing the currency from EUR to KWD keeps the face value of every amount", async () => {
  const line = buildBudgetLine({
    plannedMinor: 100_000,
    actualMinor: 120_050,
    payments: [buildPayment({ amountMinor: 30_000 })],
  });
  const { budgetLines } = await applyUpdate({ budgetLines: [line] }, { currency: "KWD" });
  expect(budgetLines).toMatchObject([
    { plannedMinor: 1_000_000, actualMinor: 1_200_500, payments: [{ amountMinor: 300_000 }] },
  ]);
});

test("unlinking a supplier clears its references and keeps those of other suppliers", async () => {
  const contacts = [buildContact({ kind: "supplier" }), buildContact({ kind: "supplier" })];
  const [supplierId, keptId] = contacts.map(({ id }) => id);
  const { tasks, budgetLines, incidents } = await applyUpdate(
    {
      contacts,
      events: [buildEvent({ supplierIds: [supplierId, keptId] })],
      tasks: [buildTask({ supplierId }), buildTask({ supplierId: keptId })],
      budgetLines: [buildBudgetLine({ supplierId })],
      incidents: [buildIncident({ supplierId })],
    },
    { supplierIds: [keptId] },
  );
  expect([...tasks, ...budgetLines, ...incidents].map((record) => record.supplierId)).toEqual([
    undefined,
    keptId,
    undefined,
    undefined,
  ]);
});

test("archiving through updateEvent records the previous status", async () => {
  const { events } = await applyUpdate({}, { status: "archived" });
  expect(events[0]).toMatchObject({ status: "archived", statusBeforeArchive: "confirmed" });
});

test("updating a deleted event changes nothing", async () => {
  expect((await applyUpdate({ events: [] }, { name: "Gala" })).events).toEqual([]);
});

test("completing a live event ends its running cue", async () => {
  const { commit, getData } = await createTestStore({
    events: [buildEvent({ status: "live" })],
    cues: [buildCue({ status: "running", startedAt: now })],
  });
  await commit(changeEventStatus({ eventId, status: "completed", now }));
  expect(getData().cues).toMatchObject([{ status: "done", endedAt: now }]);
});

describe("endRehearsals", () => {
  test.each([
    ["confirmed", "before its day", {}],
    ["live", "with a running cue", { cues: [buildCue({ status: "running", startedAt: now })] }],
    ["live", "with an open console", { consoleEventIds: [eventId] }],
    ["live", "on its day", { now: "2027-10-16T06:00:00.000Z" }],
    ["live", "after its day", { now: "2027-10-18T06:00:00.000Z" }],
  ])("leaves a live event %s %s", async (expectedStatus, _description, { cues, ...payload }) => {
    const { commit, getData } = await createTestStore({
      events: [buildEvent({ status: "live" })],
      cues,
    });
    await commit(endRehearsals({ consoleEventIds: [], now, ...payload }));
    expect(getData().events[0].status).toBe(expectedStatus);
  });
});

describe("deleting an event", () => {
  const otherEvent = buildEvent({ id: createSequentialId() });
  const otherTask = buildTask({}, otherEvent);
  const document = buildDocument();
  const records = {
    events: [buildEvent(), otherEvent],
    tasks: [buildTask(), buildTask(), otherTask],
    checklists: [buildChecklist()],
    budgetLines: [buildBudgetLine()],
    documents: [document],
    cues: [buildCue()],
    guests: [buildGuest()],
    incidents: [buildIncident()],
    reminders: [buildReminder()],
  };

  test("is preceded by a count of its own records", async () => {
    const { getWorkspace } = await createTestStore(records);
    const counts = countEventRecords(getWorkspace(), eventId);
    expect(counts.reduce((sum, { total }) => sum + total, 0)).toBe(9);
  });

  test("removes its records and keeps those of other events", async () => {
    const { commit, getData } = await createTestStore(records);
    await commit(deleteEvent({ eventId }));
    const remaining = ["events", ...EVENT_ENTITY_TYPES].flatMap((type) => getData()[type]);
    expect(remaining).toEqual([otherEvent, otherTask]);
  });

  test("removes its files", async () => {
    const { commit, services } = await createTestStore(records);
    const { fileSystem } = services;
    await fileSystem.writeFile(fileSystem.getAttachmentUri(document.localPath), "%PDF");
    await commit(deleteEvent({ eventId }));
    expect(fileSystem.listAttachmentNames()).toEqual([]);
  });
});
