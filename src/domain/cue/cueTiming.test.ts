import { buildEvent } from "../../../dev/samples/builders";
import { buildRunningState, buildRunOfShow, toParisInstant } from "../../../test/cueFixtures";
import { findCueAfterLongGap } from "./cueDelay";
import { applyCueTime, computeNewCueStartAt, followsLongGap } from "./cueTiming";

const event = buildEvent();

describe("a new cue", () => {
  test("starts where the last one ends", () => {
    const cues = buildRunOfShow(["A", "20:00", 10], ["B", "20:30", 25]);
    expect(computeNewCueStartAt(event, cues)).toBe(toParisInstant("20:55"));
  });

  test("starts with the event when it is the first", () => {
    expect(computeNewCueStartAt(event, [])).toBe(event.startAt);
  });
});

describe("in an event that runs 19:00–02:00", () => {
  test.each([
    ["2027-10-16T21:00", "00:30", "2027-10-17T00:30"],
    ["2027-10-16T21:00", "02:30", "2027-10-17T02:30"],
    ["2027-10-16T21:00", "09:00", "2027-10-16T09:00"],
    ["2027-10-17T00:30", "23:00", "2027-10-16T23:00"],
    ["2027-10-15T18:00", "00:30", "2027-10-15T00:30"],
    ["2027-10-17T10:00", "11:00", "2027-10-17T11:00"],
  ])("a cue at %s set to %s is at %s", (current, time, expected) => {
    expect(applyCueTime(event, current, time)).toBe(expected);
  });
});

test("a time never changes the date in an event of several days", () => {
  const conference = buildEvent({ endAt: toParisInstant("2027-10-18T18:00") });
  expect(applyCueTime(conference, "2027-10-16T21:00", "07:00")).toBe("2027-10-16T07:00");
});

describe("a long gap", () => {
  test.each([
    ["2027-10-17T02:29", false],
    ["2027-10-17T02:30", true],
  ])("separates %s from a cue that ends at 20:30: %s", (time, expected) => {
    const cues = buildRunOfShow(["A", "20:00", 30]);
    expect(followsLongGap(cues, toParisInstant(time))).toBe(expected);
  });

  test("is reported when a delay would cross it", () => {
    const cues = buildRunOfShow(
      ["A", "20:00", 30, buildRunningState("20:00")],
      ["B", "2027-10-17T09:00", 30],
    );
    expect(findCueAfterLongGap(cues)?.title).toBe("B");
  });

  test("is not reported once the earlier day is over", () => {
    const cues = buildRunOfShow(
      ["A", "20:00", 30, { status: "done" }],
      ["B", "2027-10-17T09:00", 30],
    );
    expect(findCueAfterLongGap(cues)).toBeUndefined();
  });
});
