import { buildReminder, DEFAULT_NOW, DEFAULT_START_AT } from "../../../dev/samples/builders";
import { groupRemindersByPeriod } from "./groupRemindersByPeriod";
import { shiftPendingReminder, suggestFireAt } from "./reminderTiming";

test("suggests the lead time before the target", () => {
  expect(suggestFireAt(DEFAULT_START_AT, 60, DEFAULT_NOW)).toBe("2027-10-16T16:00:00.000Z");
});

test("suggests one hour from now when the lead time has passed", () => {
  expect(suggestFireAt(DEFAULT_NOW, 60, DEFAULT_NOW)).toBe("2027-10-04T09:00:00.000Z");
});

test("keeps the wall-clock time of a reminder that moves across a clock change", () => {
  const reminder = buildReminder({ fireAt: "2027-10-30T06:00:00.000Z" });
  const shift = { dayCount: 2, timeZone: "Europe/Paris" };
  expect(shiftPendingReminder(reminder, shift, DEFAULT_NOW).fireAt).toBe(
    "2027-11-01T07:00:00.000Z",
  );
});

test("does not move a past reminder", () => {
  const reminder = buildReminder({ fireAt: DEFAULT_NOW });
  const shift = { dayCount: 2, timeZone: "Europe/Paris" };
  expect(shiftPendingReminder(reminder, shift, DEFAULT_NOW)).toBe(reminder);
});

test.each([
  ["2027-10-04T21:59:00.000Z", "today"],
  ["2027-10-04T22:00:00.000Z", "tomorrow"],
  ["2027-10-11T21:59:00.000Z", "week"],
  ["2027-10-11T22:00:00.000Z", "later"],
])("lists a reminder at %s under %s in Paris", (fireAt, expectedPeriod) => {
  const groups = groupRemindersByPeriod([buildReminder({ fireAt })], DEFAULT_NOW, "Europe/Paris");
  expect(groups.find(({ items }) => items.length > 0).period).toBe(expectedPeriod);
});
