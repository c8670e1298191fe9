import fc from "fast-check";
import {
  buildBudgetLine,
  buildCue,
  buildEvent,
  buildReminder,
  buildTask,
  DEFAULT_NOW as now,
} from "../../../dev/samples/builders";
import { MAX_AMOUNT_MINOR } from "../limits";
import { exceedsAmountLimit, keepFaceValue } from "./currencyChange";
import { previewEventEdit } from "./eventEdit";
import { moveEndWithStart } from "./scheduleChange";

const NO_RECORDS = {
  tasks: [],
  checklists: [],
  budgetLines: [],
  cues: [],
  incidents: [],
  reminders: [],
};

function previewEdit(records, fields) {
  return previewEventEdit(
    { ...NO_RECORDS, ...records },
    { previous: buildEvent(), next: buildEvent(fields), now },
  );
}

describe("previewEventEdit", () => {
  const records = {
    tasks: [buildTask(), buildTask({ done: true })],
    cues: [buildCue(), buildCue({ status: "skipped" })],
    reminders: [buildReminder(), buildReminder({ fireAt: "2027-10-01T06:00:00.000Z" })],
  };

  test("counts every task, the pending cues and the pending reminders on a date change", () => {
    expect(previewEdit(records, { startAt: "2027-10-18T17:00:00.000Z" })).toMatchObject({
      change: { dayCount: 2, minuteCount: 0 },
      movedTaskCount: 2,
      movedCueCount: 1,
      shiftableCueCount: 0,
      movedReminderCount: 1,
    });
  });

  test("offers the pending cues on a start-time change", () => {
    expect(previewEdit(records, { startAt: "2027-10-16T16:15:00.000Z" })).toMatchObject({
      change: { dayCount: 0, minuteCount: -45 },
      movedTaskCount: 0,
      shiftableCueCount: 1,
    });
  });

  test("counts the reminders that land in the past", () => {
    expect(previewEdit(records, { startAt: "2027-10-06T17:00:00.000Z" }).missedReminderCount).toBe(
      1,
    );
  });

  test("illustrates a currency change with an amount that it rounds", () => {
    const budgetLines = [buildBudgetLine({ plannedMinor: 100_000, actualMinor: 100_050 })];
    expect(previewEdit({ budgetLines }, { currency: "JPY" })).toMatchObject({
      exampleAmountMinor: 100_050,
      roundedAmountCount: 1,
    });
  });
});

describe("keepFaceValue", () => {
  test.each([
    [100_000, "EUR", "KWD", 1_000_000],
    [100_050, "EUR", "JPY", 1_001],
    [-100_050, "EUR", "JPY", -1_001],
    [-10, "EUR", "JPY", 0],
    [1_254, "KWD", "EUR", 125],
  ])("turns %d minor units of %s into %s %d", (amountMinor, from, to, expectedMinor) => {
    expect(keepFaceValue(amountMinor, { from, to })).toBe(expectedMinor);
  });

  test("is reversible through a currency with more precision", () => {
    fc.assert(
      fc.property(fc.integer(), (amountMinor) => {
        const dinarMinor = keepFaceValue(amountMinor, { from: "EUR", to: "KWD" });
        expect(keepFaceValue(dinarMinor, { from: "KWD", to: "EUR" })).toBe(amountMinor);
      }),
      { seed: 1 },
    );
  });
});

test("exceedsAmountLimit detects an amount that added precision would overflow", () => {
  const lines = [buildBudgetLine({ plannedMinor: MAX_AMOUNT_MINOR })];
  expect(exceedsAmountLimit(lines, { from: "JPY", to: "KWD" })).toBe(true);
});

describe("moveEndWithStart", () => {
  const previous = { startAt: "2027-10-16T19:00", endAt: "2027-10-16T23:00" };

  test.each([
    ["follows the date", "2027-10-30T19:00", "2027-10-30T23:00"],
    ["stays when only the time changes", "2027-10-16T20:00", "2027-10-16T23:00"],
    ["keeps the duration when the start passes it", "2027-10-16T23:30", "2027-10-17T03:30"],
  ])("the end %s", (_description, startAt, expectedEndAt) => {
    expect(moveEndWithStart(previous, startAt)).toBe(expectedEndAt);
  });
});
