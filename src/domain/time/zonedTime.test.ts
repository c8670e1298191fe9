import {
  addMinutes,
  shiftWallClock,
  toEditedInstant,
  toInstant,
  toLocalDateTime,
} from "./zonedTime";

const PARIS = "Europe/Paris";

test("adds elapsed minutes across a clock change", () => {
  const instant = addMinutes(toInstant("2027-03-28T01:30", PARIS), 60);
  expect(toLocalDateTime(instant, PARIS)).toBe("2027-03-28T03:30");
});

test("resolves a repeated wall-clock time to its first occurrence", () => {
  expect(toInstant("2027-10-31T02:30", PARIS)).toBe("2027-10-31T00:30:00.000Z");
});

test("moves a skipped wall-clock time forward", () => {
  expect(toLocalDateTime(toInstant("2027-03-28T02:30", PARIS), PARIS)).toBe("2027-03-28T03:30");
});

test("keeps the second occurrence of a repeated time that a form did not edit", () => {
  const secondOccurrence = "2027-10-31T01:30:00.000Z";
  expect(toEditedInstant("2027-10-31T02:30", PARIS, secondOccurrence)).toBe(secondOccurrence);
});

test("keeps the wall-clock time when shifting across a clock change", () => {
  expect(shiftWallClock("2027-03-27T18:00:00.000Z", 2, PARIS)).toBe("2027-03-29T17:00:00.000Z");
});

test("keeps the wall-clock time when shifting to another zone", () => {
  expect(shiftWallClock("2027-10-16T17:00:00.000Z", 0, PARIS, "Asia/Dubai")).toBe(
    "2027-10-16T15:00:00.000Z",
  );
});
