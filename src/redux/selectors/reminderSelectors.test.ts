import {
  buildEvent,
  buildReminder,
  buildSettings,
  DEFAULT_NOW,
} from "../../../dev/samples/builders";
import { createWorkspace } from "../workspace/workspace";
import { selectTodayReminders } from "./reminderSelectors";

function buildWorkspace(reminders, event = buildEvent()) {
  return createWorkspace({ settings: buildSettings(), events: [event], reminders });
}

test.each([
  ["Europe/Paris", 1],
  ["Asia/Dubai", 0],
])("a reminder at 23:30 in Paris counts for today in %s %d times", (timeZone, expectedCount) => {
  const workspace = buildWorkspace([buildReminder({ fireAt: "2027-10-04T21:30:00.000Z" })]);
  expect(selectTodayReminders(workspace, DEFAULT_NOW, timeZone)).toHaveLength(expectedCount);
});

test("hides today's reminders of an archived event", () => {
  const workspace = buildWorkspace(
    [buildReminder({ fireAt: DEFAULT_NOW })],
    buildEvent({ status: "archived" }),
  );
  expect(selectTodayReminders(workspace, DEFAULT_NOW, "Europe/Paris")).toEqual([]);
});

test("keeps the reference of today's reminders across an unrelated commit", () => {
  const workspace = buildWorkspace([buildReminder({ fireAt: DEFAULT_NOW })]);
  expect(selectTodayReminders(workspace, DEFAULT_NOW, "Europe/Paris")).toBe(
    selectTodayReminders({ ...workspace }, DEFAULT_NOW, "Europe/Paris"),
  );
});
