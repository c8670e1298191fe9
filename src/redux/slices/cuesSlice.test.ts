import { buildEvent, buildIncident, DEFAULT_EVENT_ID } from "../../../dev/samples/builders";
import { createSequentialId } from "../../../dev/samples/createSequentialId";
import { createTestStore } from "../../../test/createTestStore";
import {
  buildRunningState,
  buildRunOfShow,
  listPlannedTimes,
  toParisInstant,
  toParisTime,
} from "../../../test/cueFixtures";
import { cueFieldsSchema } from "../../domain/cue/cueEdit";
import { diffWorkspaces } from "../workspace/diffWorkspaces";
import {
  delayCues,
  deleteCue,
  duplicateCue,
  finishCue,
  moveCue,
  reopenCue,
  resetRunOfShow,
  saveCue,
  setCueFixed,
  skipCue,
  startCue,
} from "./cuesSlice";
import { revertChanges } from "./undoSlice";

const NOW = toParisInstant("20:05");
const A = ["A", "20:00", 10];
const B = ["B", "20:10", 20];
const C = ["C", "20:30", 30];
const RUNNING_A = [...A, buildRunningState("20:00")];
const FIXED_B = [...B, { isFixed: true }];

async function createShow(rows, { status = "confirmed", buildIncidents = (cues) => [] } = {}) {
  const cues = buildRunOfShow(...rows);
  const { commit, getData } = await createTestStore({
    events: [buildEvent({ status })],
    cues,
    incidents: buildIncidents(cues),
  });
  const getCue = (title) => getData().cues.find((cue) => cue.title === title);
  const runCommand = (createAction, title, payload = {}) =>
    commit(
      createAction({ eventId: DEFAULT_EVENT_ID, cueId: getCue(title)?.id, now: NOW, ...payload }),
    );
  return {
    getData,
    getCue,
    runCommand,
    delay: (delayMin) => runCommand(delayCues, undefined, { delayMin }),
    edit: (title, changes) =>
      runCommand(saveCue, title, {
        fields: cueFieldsSchema.parse({ ...getCue(title), ...changes }),
      }),
    undo: ({ previous, next }) =>
      commit(revertChanges({ changes: diffWorkspaces(previous, next), now: NOW })),
    listTimes: () => listPlannedTimes(getData().cues),
    listStatuses: () => getData().cues.map((cue) => cue.status),
  };
}

describe("Start, Done and Skip", () => {
  test("Start marks the previous running cue as done", async () => {
    const show = await createShow([RUNNING_A, B]);
    await show.runCommand(startCue, "B");
    expect(show.getData().cues).toMatchObject([
      { status: "done", endedAt: NOW },
      { status: "running", startedAt: NOW },
    ]);
  });

  test.each(["draft", "confirmed"])("Start makes a %s event live", async (status) => {
    const show = await createShow([A], { status });
    await show.runCommand(startCue, "A");
    expect(show.getData().events[0].status).toBe("live");
  });

  test("Start does nothing in a cancelled event", async () => {
    const show = await createShow([A], { status: "cancelled" });
    await show.runCommand(startCue, "A");
    expect(show.listStatuses()).toEqual(["pending"]);
  });

  test("a repeated Start changes nothing", async () => {
    const show = await createShow([RUNNING_A, B]);
    const { previous, next } = await show.runCommand(startCue, "A");
    expect(next).toBe(previous);
  });

  test("Done does not start the next cue", async () => {
    const show = await createShow([RUNNING_A, B]);
    await show.runCommand(finishCue, "A");
    expect(show.listStatuses()).toEqual(["done", "pending"]);
  });

  test("a skipped cue can be put back", async () => {
    const show = await createShow([A]);
    await show.runCommand(skipCue, "A");
    await show.runCommand(reopenCue, "A");
    expect(show.getCue("A")).toMatchObject({ status: "pending", endedAt: undefined });
  });
});

describe("Delay", () => {
  test("moves the pending cues after the running one", async () => {
    const show = await createShow([RUNNING_A, B, C]);
    await show.delay(15);
    expect(show.listTimes()).toEqual(["A 20:00", "B 20:25", "C 20:45"]);
  });

  test("moves every pending cue when none is running", async () => {
    const show = await createShow([[...A, { status: "done" }], B, C]);
    await show.delay(5);
    expect(show.listTimes()).toEqual(["A 20:00", "B 20:15", "C 20:35"]);
  });

  test("stops at the first fixed cue", async () => {
    const show = await createShow([A, FIXED_B, C]);
    await show.delay(15);
    expect(show.listTimes()).toEqual(["A 20:15", "B 20:10", "C 20:30"]);
  });

  test("20:00, +15, −5 gives 20:10 and leaves the original time behind", async () => {
    const show = await createShow([A]);
    await show.delay(15);
    await show.delay(-5);
    const { plannedAt, originalPlannedAt } = show.getCue("A");
    expect([plannedAt, originalPlannedAt].map(toParisTime)).toEqual(["20:10", "20:00"]);
  });

  test("adds elapsed minutes across a clock change", async () => {
    const show = await createShow([["A", "2027-03-28T01:30", 10]]);
    await show.delay(60);
    expect(show.listTimes()).toEqual(["A 03:30"]);
  });
});

describe("Reset", () => {
  test("returns cues to pending at their original times", async () => {
    const show = await createShow([RUNNING_A, B], { status: "live" });
    await show.delay(15);
    await show.runCommand(resetRunOfShow);
    expect(show.getData().cues).toMatchObject([
      { status: "pending", startedAt: undefined },
      { status: "pending", plannedAt: toParisInstant("20:10") },
    ]);
  });

  test("returns a live event to confirmed", async () => {
    const show = await createShow([RUNNING_A], { status: "live" });
    await show.runCommand(resetRunOfShow);
    expect(show.getData().events[0].status).toBe("confirmed");
  });
});

describe("saving a cue", () => {
  test("inserts a new cue by planned time", async () => {
    const show = await createShow([A, C]);
    const fields = {
      title: "B",
      plannedAt: toParisInstant("20:10"),
      durationMin: 5,
      isFixed: false,
    };
    await show.runCommand(saveCue, undefined, { cueId: createSequentialId(), fields });
    expect(show.listTimes()).toEqual(["A 20:00", "B 20:10", "C 20:30"]);
  });

  test("sorts an edited cue by planned time", async () => {
    const show = await createShow([A, B, C]);
    await show.edit("A", { plannedAt: toParisInstant("20:20") });
    expect(show.listTimes()).toEqual(["B 20:10", "A 20:20", "C 20:30"]);
  });

  test("moves the original time too", async () => {
    const show = await createShow([A]);
    await show.edit("A", { plannedAt: toParisInstant("20:20") });
    expect(toParisTime(show.getCue("A").originalPlannedAt)).toBe("20:20");
  });

  test("keeps the order when only the title changes", async () => {
    const show = await createShow([A, FIXED_B]);
    await show.delay(15);
    await show.edit("A", { title: "Z" });
    expect(show.listTimes()).toEqual(["Z 20:15", "B 20:10"]);
  });

  test("keeps a running cue running", async () => {
    const show = await createShow([RUNNING_A]);
    await show.edit("A", { durationMin: 40 });
    expect(show.getCue("A")).toMatchObject({ durationMin: 40, ...buildRunningState("20:00") });
  });
});

describe("moving a cue", () => {
  test("re-times only the cues between its two positions, back to back", async () => {
    const show = await createShow([A, B, C, ["D", "21:30", 5]]);
    await show.runCommand(moveCue, "C", { toIndex: 0 });
    expect(show.listTimes()).toEqual(["C 20:00", "A 20:30", "B 20:40", "D 21:30"]);
  });

  test("moves the original times too", async () => {
    const show = await createShow([A, B]);
    await show.runCommand(moveCue, "A", { toIndex: 1 });
    expect(toParisTime(show.getCue("A").originalPlannedAt)).toBe("20:20");
  });

  test("gives a skipped cue no time", async () => {
    const show = await createShow([A, [...B, { status: "skipped" }], C]);
    await show.runCommand(moveCue, "A", { toIndex: 2 });
    expect(show.listTimes()).toEqual(["B 20:10", "C 20:00", "A 20:30"]);
  });

  test.each([
    ["fixed", [A, FIXED_B, C]],
    ["running", [RUNNING_A, B, C]],
  ])("does not pass a %s cue", async (_, rows) => {
    const show = await createShow(rows);
    await show.runCommand(moveCue, "C", { toIndex: 0 });
    expect(show.listTimes()).toEqual(["A 20:00", "B 20:10", "C 20:30"]);
  });
});

test("a duplicate is pending and follows its source", async () => {
  const show = await createShow([RUNNING_A, C]);
  await show.runCommand(duplicateCue, "A", { copyId: createSequentialId() });
  expect(show.listTimes()).toEqual(["A 20:00", "A 20:10", "C 20:30"]);
  expect(show.listStatuses()).toEqual(["running", "pending", "pending"]);
});

describe("deleting a cue", () => {
  const options = { buildIncidents: (cues) => [buildIncident({ cueId: cues[0].id })] };

  test("keeps its incidents and clears their link", async () => {
    const show = await createShow([A], options);
    await show.runCommand(deleteCue, "A");
    expect(show.getData()).toMatchObject({ cues: [], incidents: [{ cueId: undefined }] });
  });

  test("can be undone with the links", async () => {
    const show = await createShow([A], options);
    await show.undo(await show.runCommand(deleteCue, "A"));
    expect(show.getData().incidents[0].cueId).toBe(show.getCue("A").id);
  });
});

describe("Undo", () => {
  test("of a Delay leaves a time that was edited since", async () => {
    const show = await createShow([A, B]);
    const delay = await show.delay(5);
    await show.edit("B", { plannedAt: toParisInstant("21:00") });
    await show.undo(delay);
    expect(show.listTimes()).toEqual(["A 20:00", "B 21:00"]);
  });

  test("of a Delay keeps another field that was edited since", async () => {
    const show = await createShow([A]);
    const delay = await show.delay(5);
    await show.runCommand(setCueFixed, "A", { isFixed: true });
    await show.undo(delay);
    expect(show.getCue("A")).toMatchObject({ plannedAt: toParisInstant("20:00"), isFixed: true });
  });

  test("of a Reset does not resume a cue while another one is running", async () => {
    const show = await createShow([RUNNING_A, B], { status: "live" });
    await show.delay(5);
    const reset = await show.runCommand(resetRunOfShow);
    await show.runCommand(startCue, "B");
    await show.undo(reset);
    expect(show.listStatuses()).toEqual(["pending", "running"]);
  });
});
