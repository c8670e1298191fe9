import { buildEvent, DEFAULT_NOW } from "../../../dev/samples/builders";
import {
  applyEventStatus,
  getRestoredStatus,
  getStatusAfterLive,
  listInitialStatuses,
  listStatusTransitions,
} from "./eventStatus";

const NOW_BY_PHASE = {
  before: DEFAULT_NOW,
  during: "2027-10-16T08:00:00.000Z",
  after: "2027-10-18T08:00:00.000Z",
};

test.each([
  ["draft", "before", ["confirmed", "cancelled", "archived"]],
  ["confirmed", "before", ["draft", "cancelled", "archived"]],
  ["confirmed", "during", ["live", "completed", "draft", "cancelled", "archived"]],
  ["confirmed", "after", ["completed", "draft", "cancelled", "archived"]],
  ["live", "during", ["completed", "confirmed", "cancelled", "archived"]],
  ["completed", "after", ["confirmed", "cancelled", "archived"]],
  ["cancelled", "before", ["draft", "archived"]],
])("lists the transitions of a %s event %s its day", (status, phase, expectedStatuses) => {
  expect(listStatusTransitions(buildEvent({ status }), NOW_BY_PHASE[phase])).toEqual(
    expectedStatuses,
  );
});

test.each([
  ["draft", "draft"],
  ["confirmed", "confirmed"],
  ["live", "confirmed"],
  ["completed", "completed"],
  ["cancelled", "cancelled"],
])("restores an event archived as %s to %s", (status, expectedStatus) => {
  const archived = applyEventStatus(buildEvent({ status }), "archived", DEFAULT_NOW);
  expect(getRestoredStatus(archived)).toBe(expectedStatus);
});

test("clears statusBeforeArchive on restore", () => {
  const archived = buildEvent({ status: "archived", statusBeforeArchive: "draft" });
  expect(applyEventStatus(archived, "draft", DEFAULT_NOW).statusBeforeArchive).toBeUndefined();
});

test("offers only draft and confirmed for a new event that is still ahead", () => {
  expect(listInitialStatuses(buildEvent(), DEFAULT_NOW)).toEqual(["confirmed", "draft"]);
});

test.each([
  ["before", false, "confirmed"],
  ["during", false, undefined],
  ["after", false, "completed"],
  ["before", true, undefined],
  ["after", true, undefined],
])(
  "a live event %s its day, with hasRunningCue %s, is due for %s",
  (phase, hasRunningCue, expectedStatus) => {
    const event = buildEvent({ status: "live" });
    expect(getStatusAfterLive(event, hasRunningCue, NOW_BY_PHASE[phase])).toBe(expectedStatus);
  },
);
