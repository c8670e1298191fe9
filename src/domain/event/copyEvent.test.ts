import {
  buildBudgetLine,
  buildChecklist,
  buildChecklistItem,
  buildCue,
  buildEvent,
  buildIncident,
  buildPayment,
  buildReminder,
  buildTask,
  DEFAULT_NOW as now,
} from "../../../dev/samples/builders";
import { createSequentialId as createId } from "../../../dev/samples/createSequentialId";
import { copyEvent, suggestCopyDate } from "./copyEvent";

const source = buildEvent({ status: "archived", statusBeforeArchive: "completed" });
const records = {
  tasks: [buildTask({ offsetDays: -7, done: true, doneAt: now })],
  checklists: [buildChecklist({ items: [buildChecklistItem({ checked: true })] })],
  budgetLines: [buildBudgetLine({ actualMinor: 5, payments: [buildPayment()] })],
  cues: [
    buildCue({
      status: "done",
      startedAt: now,
      endedAt: now,
      plannedAt: "2027-10-16T18:15:00.000Z",
      originalPlannedAt: "2027-10-16T18:00:00.000Z",
    }),
  ],
  incidents: [buildIncident()],
  reminders: [buildReminder()],
};
const id = createId();
const copy = copyEvent(source, records, {
  id,
  name: "Winter Gala",
  startDate: "2027-12-11",
  now,
  createId,
});

test("the copy is a draft at the same wall-clock times", () => {
  expect(copy.event).toMatchObject({
    id,
    name: "Winter Gala",
    status: "draft",
    statusBeforeArchive: undefined,
    startAt: "2027-12-11T18:00:00.000Z",
    endAt: "2027-12-12T01:00:00.000Z",
  });
});

test("tasks are open and due from the new date", () => {
  expect(copy.tasks).toMatchObject([
    { done: false, doneAt: undefined, dueAt: "2027-12-04T08:00:00.000Z" },
  ]);
});

test("checklist items are unticked", () => {
  expect(copy.checklists).toMatchObject([{ items: [{ checked: false }] }]);
});

test("budget lines keep only their planned amount", () => {
  expect(copy.budgetLines).toMatchObject([
    { plannedMinor: 100_000, actualMinor: undefined, payments: [] },
  ]);
});

test("cues are pending at their original wall-clock time", () => {
  const plannedAt = "2027-12-11T19:00:00.000Z";
  expect(copy.cues).toMatchObject([
    { status: "pending", plannedAt, originalPlannedAt: plannedAt, startedAt: undefined },
  ]);
});

test.each(["tasks", "checklists", "budgetLines", "cues"])("%s get new ids in the copy", (type) => {
  expect(copy[type][0].eventId).toBe(id);
  expect(copy[type][0].id).not.toBe(records[type][0].id);
});

test("no other record is copied", () => {
  expect(Object.keys(copy)).toEqual(["event", "tasks", "checklists", "budgetLines", "cues"]);
});

test.each([
  [now, "2028-10-14"],
  ["2029-01-01T08:00:00.000Z", "2029-10-13"],
])("at %s, suggests the Saturday %s", (currentInstant, expectedDate) => {
  expect(suggestCopyDate(source, currentInstant)).toBe(expectedDate);
});
