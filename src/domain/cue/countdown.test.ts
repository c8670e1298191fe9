import { buildCue } from "../../../dev/samples/builders";
import { buildRunningState, toParisInstant } from "../../../test/cueFixtures";
import { computeCountdown, formatCountdown } from "./countdown";

function getCountdown(startTime, nowTime, durationMin = 30) {
  const cue = buildCue({ durationMin, ...buildRunningState(startTime) });
  return computeCountdown(cue, toParisInstant(nowTime));
}

test("a 30-minute cue started at 23:50 has 15:00 left at 00:05", () => {
  expect(formatCountdown(getCountdown("23:50", "2027-10-17T00:05").remainingSec)).toBe("15:00");
});

test("a 30-minute cue started at 10:00 is 10:00 over at 10:40", () => {
  expect(formatCountdown(getCountdown("10:00", "10:40").remainingSec)).toBe("+10:00");
});

test("counts elapsed time across a clock change", () => {
  expect(getCountdown("2027-03-28T01:30", "2027-03-28T03:15", 60).remainingSec).toBe(900);
});

test.each([
  ["20:27:59", "normal"],
  ["20:28:00", "warning"],
  ["20:28:59", "warning"],
  ["20:29:00", "critical"],
  ["20:31:00", "critical"],
])("a cue that ends at 20:30 is, at %s, at level %s", (nowTime, expectedLevel) => {
  expect(getCountdown("20:00", nowTime).level).toBe(expectedLevel);
});

test("never exceeds the duration when the displayed time precedes the start", () => {
  expect(getCountdown("20:00:01", "20:00:00").remainingSec).toBe(1_800);
});

test("a cue with no duration is complete as soon as it starts", () => {
  expect(getCountdown("20:00", "20:00", 0).ratio).toBe(1);
});

test("a pending cue counts down to its planned start", () => {
  const cue = buildCue({ plannedAt: toParisInstant("20:00") });
  expect(computeCountdown(cue, toParisInstant("19:55")).remainingSec).toBe(300);
});

test("shows hours from 60 minutes", () => {
  expect(formatCountdown(4_062)).toBe("1:07:42");
});
