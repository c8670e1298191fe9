import { fireEvent, screen } from "@testing-library/react-native";
import ReorderableList from "react-native-reorderable-list";
import { buildEvent, DEFAULT_EVENT_ID } from "../../../dev/samples/builders";
import {
  buildRunningState,
  buildRunOfShow,
  listPlannedTimes,
  toParisInstant,
} from "../../../test/cueFixtures";
import { flushUpdates, renderApp } from "../../../test/renderApp";
import {
  fillField,
  getControl,
  getInput,
  pressControl,
  setDateTime,
} from "../../../test/userActions";

const SPEECH = ["Speech", "20:00", 10];
const DINNER = ["Dinner", "20:10", 30];

async function openCues(routeName, rows = [SPEECH, DINNER], params = {}) {
  const app = await renderApp({
    workspace: { events: [buildEvent()], cues: buildRunOfShow(...rows) },
    route: [routeName, { eventId: DEFAULT_EVENT_ID, ...params }],
  });
  const readCues = async () => (await app.readStoredData()).cues;
  return { ...app, readCues, readTimes: async () => listPlannedTimes(await readCues()) };
}

describe("the run-of-show", () => {
  async function dropCue(from, to) {
    fireEvent(screen.UNSAFE_getByType(ReorderableList), "reorder", { from, to });
    await flushUpdates();
  }

  test("a drag re-times the cues", async () => {
    const { readTimes } = await openCues("RunOfShow");
    await dropCue(0, 1);
    expect(await readTimes()).toEqual(["Dinner 20:00", "Speech 20:30"]);
  });

  test("a drag can be undone", async () => {
    const { readTimes } = await openCues("RunOfShow");
    await dropCue(0, 1);
    await pressControl("Undo");
    expect(await readTimes()).toEqual(["Speech 20:00", "Dinner 20:10"]);
  });

  test("explains why a drag past a fixed cue is refused", async () => {
    await openCues("RunOfShow", [SPEECH, [...DINNER, { isFixed: true }]]);
    await dropCue(0, 1);
    expect(screen.getByText("A cue cannot move past a fixed cue.")).toBeOnTheScreen();
  });

  test("shows the stored order after a failed write", async () => {
    const { services } = await openCues("RunOfShow");
    services.storage.isFull = true;
    await dropCue(0, 1);
    expect(screen.getByLabelText(/^Speech, .*20:00/)).toBeOnTheScreen();
  });

  test("an accessibility action moves a cue", async () => {
    const { readTimes } = await openCues("RunOfShow");
    fireEvent(getControl("Dinner"), "accessibilityAction", {
      nativeEvent: { actionName: "moveUp" },
    });
    await flushUpdates();
    expect(await readTimes()).toEqual(["Dinner 20:00", "Speech 20:30"]);
  });

  test.each([
    ["Move down", ["Dinner 20:00", "Speech 20:30"]],
    ["Duplicate", ["Speech 20:00", "Speech 20:10", "Dinner 20:10"]],
    ["Delete", ["Dinner 20:10"]],
  ])("a cue's menu offers %s", async (label, expectedTimes) => {
    const { readTimes } = await openCues("RunOfShow");
    await pressControl("More actions for Speech");
    await pressControl(label);
    expect(await readTimes()).toEqual(expectedTimes);
  });

  test("flags an overlap", async () => {
    await openCues("RunOfShow", [SPEECH, ["Dinner", "20:05", 30]]);
    expect(screen.getByText("Overlaps “Speech” by 5 min")).toBeOnTheScreen();
  });
});

describe("the cue editor", () => {
  test("saves every field of a new cue, which starts where the last one ends", async () => {
    const { readCues } = await openCues("CueEditor", [SPEECH]);
    await fillField("Title", "Toast");
    await fillField("Duration in minutes", "7");
    await fillField("Owner", "Karim");
    await fillField("Location", "Terrace");
    await fillField("Notes", "Two microphones");
    await pressControl("Save cue");
    expect((await readCues())[1]).toMatchObject({
      title: "Toast",
      plannedAt: toParisInstant("20:10"),
      durationMin: 7,
      owner: "Karim",
      location: "Terrace",
      notes: "Two microphones",
    });
  });

  test("puts 00:30 on the next date in an event that runs 19:00–02:00", async () => {
    const { readCues } = await openCues("CueEditor", []);
    await fillField("Title", "Last dance");
    await setDateTime("Starts", "2027-10-16T00:30");
    await pressControl("Save cue");
    expect((await readCues())[0].plannedAt).toBe(toParisInstant("2027-10-17T00:30"));
  });

  test("offers to fix a cue after a long gap", async () => {
    await openCues("CueEditor");
    await setDateTime("Starts", "2027-10-18");
    await pressControl("Make it fixed");
    expect(getControl("Fixed time", "switch")).toBeChecked();
  });

  test.each([
    ["1441", "Enter 1,440 or less."],
    ["1.5", "Enter a whole number."],
  ])("rejects a duration of %s", async (text, message) => {
    await openCues("CueEditor");
    await fillField("Duration in minutes", text);
    await pressControl("Save cue");
    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  test("keeps its input when the write fails", async () => {
    const { services } = await openCues("CueEditor");
    services.storage.isFull = true;
    await fillField("Title", "Toast");
    await pressControl("Save cue");
    expect(getInput("Title")).toHaveDisplayValue("Toast");
  });

  test("closes when its edited cue is deleted", async () => {
    const { readTimes } = await openCues("RunOfShow");
    await pressControl("Speech");
    await fillField("Owner", "Karim");
    await pressControl("Delete cue");
    expect(await readTimes()).toEqual(["Dinner 20:10"]);
    expect(screen.queryByLabelText("Save cue")).toBeNull();
    expect(getControl("More actions for Dinner")).toBeOnTheScreen();
  });
});

describe("the Day J tab", () => {
  test("opens the console", async () => {
    await openCues("EventDetail", [SPEECH], { tab: "DayJ" });
    await pressControl("Open the Day J console");
    expect(getControl("Start: Speech")).toBeOnTheScreen();
  });

  test("shows the first cue once it is added", async () => {
    await openCues("EventDetail", [], { tab: "DayJ" });
    await pressControl("Add cue");
    await fillField("Title", "Doors open");
    await pressControl("Save cue");
    expect(screen.getByLabelText(/^Doors open, 15 min, 19:00/)).toBeOnTheScreen();
  });

  test("offers to reset the cues that a rehearsal left done", async () => {
    const rehearsed = [...SPEECH, { ...buildRunningState("2027-10-01T15:00"), status: "done" }];
    const { readCues } = await openCues("EventDetail", [rehearsed], { tab: "DayJ" });
    await pressControl("Reset run-of-show");
    await pressControl("Reset");
    expect((await readCues())[0].status).toBe("pending");
  });
});
