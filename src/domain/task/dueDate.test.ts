import fc from "fast-check";
import { buildEvent, buildTask } from "../../../dev/samples/builders";
import { toLocalDate, toLocalDateTime } from "../time/zonedTime";
import {
  computeDefaultOffset,
  computeDueAt,
  computeOffsetDays,
  computeTodayOffset,
  isTaskOverdue,
} from "./dueDate";

describe("computeDueAt", () => {
  test("gives 09:00 on the day that the clocks go forward", () => {
    const dueAt = computeDueAt("2027-04-04T17:00:00.000Z", "Europe/Paris", -7);
    expect(dueAt).toBe("2027-03-28T07:00:00.000Z");
  });

  test("gives 09:00 on the day that the clocks go back", () => {
    const dueAt = computeDueAt("2027-11-07T18:00:00.000Z", "Europe/Paris", -7);
    expect(dueAt).toBe("2027-10-31T08:00:00.000Z");
  });

  test("counts from the start date in the event's time zone", () => {
    const dueAt = computeDueAt("2027-10-15T17:00:00.000Z", "Asia/Shanghai", 0);
    expect(dueAt).toBe("2027-10-16T01:00:00.000Z");
  });

  test("is at 09:00, and is inverted by computeOffsetDays, for any start, zone and offset", () => {
    const dateRange = { min: new Date("2025-01-01"), max: new Date("2035-01-01") };
    const property = fc.property(
      fc.date({ ...dateRange, noInvalidDate: true }),
      fc.constantFrom("Europe/Paris", "America/Santiago", "Australia/Lord_Howe", "Asia/Kuwait"),
      fc.integer({ min: -365, max: 30 }),
      (start, timeZone, offsetDays) => {
        const event = { startAt: start.toISOString(), timeZone };
        const dueAt = computeDueAt(event.startAt, timeZone, offsetDays);
        expect(toLocalDateTime(dueAt, timeZone)).toMatch(/T09:00$/);
        expect(computeOffsetDays(event, toLocalDate(dueAt, timeZone))).toBe(offsetDays);
      },
    );
    fc.assert(property, { seed: 2027 });
  });
});

describe("isTaskOverdue, for a task due on 9 October in Paris", () => {
  const lastMinuteOfDueDate = "2027-10-09T21:59:00.000Z";
  const nextMidnight = "2027-10-09T22:00:00.000Z";

  test("is false all through the due date", () => {
    const todayOffset = computeTodayOffset(buildEvent(), lastMinuteOfDueDate);
    expect(isTaskOverdue(buildTask(), todayOffset)).toBe(false);
  });

  test("is true from the next day", () => {
    expect(isTaskOverdue(buildTask(), computeTodayOffset(buildEvent(), nextMidnight))).toBe(true);
  });

  test("is false once the task is done", () => {
    const todayOffset = computeTodayOffset(buildEvent(), nextMidnight);
    expect(isTaskOverdue(buildTask({ done: true }), todayOffset)).toBe(false);
  });
});

test.each([
  [-30, -7],
  [-3, -3],
  [45, 30],
])("computeDefaultOffset(%d) is %d", (todayOffset, expectedOffset) => {
  expect(computeDefaultOffset(todayOffset)).toBe(expectedOffset);
});
