import { buildEvent } from "../../../dev/samples/builders";
import { buildRunningState, buildRunOfShow, toParisInstant } from "../../../test/cueFixtures";
import { getAllowedCueActions, getStartConditions, hasRehearsedCues } from "./cueActions";

describe("getAllowedCueActions", () => {
  test("with no running cue, Start and Skip act on the first pending one", () => {
    const cues = buildRunOfShow(["A", "20:00", 10, { status: "done" }], ["B", "20:10", 10]);
    expect(getAllowedCueActions(buildEvent(), cues)).toMatchObject({
      cueToStart: cues[1],
      cueToSkip: cues[1],
      cueToFinish: undefined,
    });
  });

  test("with a running cue, Done and Skip act on it and Start on the next", () => {
    const cues = buildRunOfShow(["A", "20:00", 10, buildRunningState("20:00")], ["B", "20:10", 10]);
    expect(getAllowedCueActions(buildEvent({ status: "live" }), cues)).toMatchObject({
      cueToStart: cues[1],
      cueToSkip: cues[0],
      cueToFinish: cues[0],
    });
  });

  test("Delay is disabled during the last cue", () => {
    const cues = buildRunOfShow(["A", "20:00", 10, buildRunningState("20:00")]);
    expect(getAllowedCueActions(buildEvent({ status: "live" }), cues).canDelay).toBe(false);
  });

  test.each(["completed", "cancelled", "archived"])("allows nothing for a %s event", (status) => {
    const actions = getAllowedCueActions(
      buildEvent({ status }),
      buildRunOfShow(["A", "20:00", 10]),
    );
    expect(Object.values(actions).filter(Boolean)).toEqual([]);
  });
});

test.each([
  ["confirmed", "2027-10-16T00:00", false],
  ["confirmed", "2027-10-15T23:59", true],
  ["confirmed", "2027-10-17T02:01", true],
  ["live", "2027-10-15T23:59", false],
])("Start on a %s event at %s asks about the date: %s", (status, time, expected) => {
  const conditions = getStartConditions(buildEvent({ status }), toParisInstant(time));
  expect(conditions.isOutsideEventDay).toBe(expected);
});

test.each([
  ["2027-10-16T20:00", "2027-10-15T18:00", true],
  ["2027-10-16T20:00", "2027-10-16T20:00", false],
  ["2027-10-15T18:00", "2027-10-15T18:00", false],
])(
  "a cue planned at %s and started at %s was rehearsed: %s",
  (plannedTime, startTime, expected) => {
    const cues = buildRunOfShow(["A", plannedTime, 10, buildRunningState(startTime)]);
    const event = buildEvent({ status: "live" });
    expect(hasRehearsedCues(event, cues, toParisInstant("20:05"))).toBe(expected);
  },
);
