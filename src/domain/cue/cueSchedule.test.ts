import { buildEvent } from "../../../dev/samples/builders";
import {
  buildRunningState,
  buildRunOfShow,
  toParisInstant,
  toParisTime,
} from "../../../test/cueFixtures";
import { groupByDay } from "./cueDays";
import { computeSchedule, isScheduleTracked } from "./cueSchedule";

function computeScheduleAt(time, ...rows) {
  return computeSchedule(buildRunOfShow(...rows), toParisInstant(time));
}

function listExpectedTimes({ entries }) {
  return entries.map(({ expectedAt }) => expectedAt && toParisTime(expectedAt));
}

describe("expected times", () => {
  const LATE_A = ["A", "20:00", 10, buildRunningState("20:21")];

  test("starting A at 20:21 expects B at 20:31, 21 minutes behind", () => {
    const schedule = computeScheduleAt("20:21", LATE_A, ["B", "20:10", 10]);
    expect(listExpectedTimes(schedule)).toEqual([undefined, "20:31"]);
    expect(schedule.offsetMin).toBe(21);
  });

  test("follow an overrun", () => {
    const schedule = computeScheduleAt("20:40", LATE_A, ["B", "20:10", 10]);
    expect(listExpectedTimes(schedule)).toEqual([undefined, "20:40"]);
    expect(schedule.offsetMin).toBe(30);
  });

  test("a gap absorbs lateness", () => {
    const schedule = computeScheduleAt("20:21", LATE_A, ["B", "20:10", 10], ["C", "20:45", 10]);
    expect(listExpectedTimes(schedule)).toEqual([undefined, "20:31", undefined]);
  });

  test("a skipped cue takes no time", () => {
    const skippedB = ["B", "20:10", 10, { status: "skipped" }];
    const schedule = computeScheduleAt("20:21", LATE_A, skippedB, ["C", "20:20", 10]);
    expect(listExpectedTimes(schedule)).toEqual([undefined, undefined, "20:31"]);
  });

  test("a fixed cue keeps its time", () => {
    const schedule = computeScheduleAt("20:21", LATE_A, ["B", "20:25", 10, { isFixed: true }]);
    expect(listExpectedTimes(schedule)).toEqual([undefined, undefined]);
  });

  test("an early start is ahead", () => {
    const schedule = computeScheduleAt("19:56", ["A", "20:00", 10, buildRunningState("19:55")]);
    expect(schedule.offsetMin).toBe(-5);
  });

  test("with no running cue, a pending cue that is overdue is behind", () => {
    expect(computeScheduleAt("20:07", ["A", "20:00", 10]).offsetMin).toBe(7);
  });

  test("the show ends when its last cue is expected to", () => {
    const { endsAt } = computeScheduleAt("20:21", LATE_A, ["B", "20:10", 10]);
    expect(toParisTime(endsAt)).toBe("20:41");
  });
});

describe("conflicts", () => {
  function listConflicts({ entries }) {
    return entries.map(
      ({ conflict }) =>
        conflict && `${conflict.kind} ${conflict.otherCue.title} ${conflict.minuteCount}`,
    );
  }

  test("flags each cue that starts before an earlier one ends", () => {
    const cues = buildRunOfShow(["A", "20:00", 60], ["B", "20:10", 10], ["C", "20:30", 10]);
    expect(listConflicts(computeSchedule(cues))).toEqual([
      undefined,
      "overlap A 10",
      "overlap A 10",
    ]);
  });

  test("does not flag cues that are back to back", () => {
    const cues = buildRunOfShow(["A", "20:00", 10], ["B", "20:10", 10]);
    expect(listConflicts(computeSchedule(cues))).toEqual([undefined, undefined]);
  });

  test("flags a cue that is expected to run into a fixed one", () => {
    const schedule = computeScheduleAt(
      "20:21",
      ["A", "20:00", 10, buildRunningState("20:21")],
      ["B", "20:25", 10, { isFixed: true }],
    );
    expect(listConflicts(schedule)).toEqual(["runsIntoFixed B 6", undefined]);
  });
});

test.each([
  ["live", "2027-10-04T10:00", false],
  ["confirmed", "2027-10-16T10:00", true],
  ["completed", "2027-10-16T23:00", false],
  ["live", "2027-10-17T02:30", true],
  ["confirmed", "2027-10-20T10:00", false],
])("expected times of a %s event at %s apply: %s", (status, time, expected) => {
  expect(isScheduleTracked(buildEvent({ status }), toParisInstant(time))).toBe(expected);
});

test("a cue after midnight starts a new day", () => {
  const { entries } = computeSchedule(
    buildRunOfShow(["A", "23:50", 10], ["B", "2027-10-17T00:30", 10]),
  );
  expect(groupByDay(entries, "Europe/Paris").map(({ date }) => date)).toEqual([
    "2027-10-16",
    "2027-10-17",
  ]);
});
