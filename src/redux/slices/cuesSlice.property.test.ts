import fc from "fast-check";
import isEqual from "lodash/isEqual";
import { buildEvent, DEFAULT_EVENT_ID, DEFAULT_START_AT } from "../../../dev/samples/builders";
import { createTestStore } from "../../../test/createTestStore";
import { buildRunOfShow } from "../../../test/cueFixtures";
import { cueFieldsSchema } from "../../domain/cue/cueEdit";
import { addMinutes } from "../../domain/time/zonedTime";
import { selectSortedCues } from "../selectors/cueSelectors";
import { diffWorkspaces } from "../workspace/diffWorkspaces";
import { getWorkspaceData } from "../workspace/workspace";
import {
  delayCues,
  finishCue,
  moveCue,
  resetRunOfShow,
  saveCue,
  skipCue,
  startCue,
} from "./cuesSlice";
import { revertChanges } from "./undoSlice";

const PROPERTY_OPTIONS = { seed: 2027, numRuns: 100 };
const CUE_TIMES = ["20:00", "20:10", "20:30", "21:00"];

const cueIndexArbitrary = fc.nat(CUE_TIMES.length - 1);

const commandArbitrary = fc.record({
  kind: fc.constantFrom(
    ...["start", "start", "done", "skip", "delay", "edit", "move", "reset", "undo", "undo"],
  ),
  cueIndex: cueIndexArbitrary,
  toIndex: cueIndexArbitrary,
  minuteCount: fc.constantFrom(-5, 5, 15, 45),
  editedField: fc.constantFrom("title", "plannedAt", "isFixed"),
  undoDepth: fc.nat(3),
});

const sessionArbitrary = fc.record({
  fixedIndexes: fc.uniqueArray(cueIndexArbitrary, { maxLength: 2 }),
  commands: fc.array(commandArbitrary, { minLength: 5, maxLength: 30, size: "max" }),
});

function createAction(command, workspace, undoneStep, now) {
  const cue = selectSortedCues(workspace, DEFAULT_EVENT_ID)[command.cueIndex];
  const payload = { eventId: DEFAULT_EVENT_ID, cueId: cue.id, now };
  const edits = {
    title: `Edited at ${now}`,
    plannedAt: addMinutes(cue.plannedAt, command.minuteCount),
    isFixed: !cue.isFixed,
  };
  const fields = cueFieldsSchema.parse({
    ...cue,
    [command.editedField]: edits[command.editedField],
  });
  const changes = undoneStep ? diffWorkspaces(undoneStep.previous, undoneStep.next) : [];
  return {
    start: startCue(payload),
    done: finishCue(payload),
    skip: skipCue(payload),
    delay: delayCues({ ...payload, delayMin: command.minuteCount }),
    edit: saveCue({ ...payload, fields }),
    move: moveCue({ ...payload, toIndex: command.toIndex }),
    reset: resetRunOfShow(payload),
    undo: revertChanges({ changes, now }),
  }[command.kind];
}

/** Commits the commands through the real store. An Undo targets one of the last four actions. */
async function runSession({ fixedIndexes, commands }) {
  const rows = CUE_TIMES.map((time, index) => [
    `Cue ${index}`,
    time,
    10,
    { isFixed: fixedIndexes.includes(index) },
  ]);
  const store = await createTestStore({ events: [buildEvent()], cues: buildRunOfShow(...rows) });
  const steps = [];
  for (const [index, command] of commands.entries()) {
    const actionSteps = steps.filter(({ kind }) => kind !== "undo");
    const undoneStep = command.kind === "undo" ? actionSteps.at(-1 - command.undoDepth) : undefined;
    const now = addMinutes(DEFAULT_START_AT, index);
    const result = await store.commit(createAction(command, store.getWorkspace(), undoneStep, now));
    steps.push({ kind: command.kind, undoneStep, ...result });
  }
  return steps;
}

function checkEveryStep(checkStep) {
  const property = fc.asyncProperty(sessionArbitrary, async (session) => {
    (await runSession(session)).forEach(checkStep);
  });
  return fc.assert(property, PROPERTY_OPTIONS);
}

/** Every defined field of the event and its cues except updatedAt, keyed by "id.field". */
function flattenFields(workspace) {
  const { events, cues } = getWorkspaceData(workspace);
  const entries = [...events, ...cues].flatMap((record) =>
    Object.entries(record)
      .filter(([field, value]) => field !== "updatedAt" && value !== undefined)
      .map(([field, value]) => [`${record.id}.${field}`, value]),
  );
  return Object.fromEntries(entries);
}

test("at most one cue ever runs", () =>
  checkEveryStep(({ next }) => {
    const runningCues = getWorkspaceData(next).cues.filter(({ status }) => status === "running");
    expect(runningCues.length).toBeLessThanOrEqual(1);
  }));

test("Delay never moves a fixed cue", () =>
  checkEveryStep(({ kind, previous, next }) => {
    if (kind !== "delay") return;
    const [before, after] = [previous, next].map((workspace) =>
      getWorkspaceData(workspace).cues.filter(({ isFixed }) => isFixed),
    );
    expect(after).toEqual(before);
  }));

test("Undo reverses its whole action when nothing has changed since", () =>
  checkEveryStep(({ undoneStep, previous, next }) => {
    if (!undoneStep || !isEqual(flattenFields(previous), flattenFields(undoneStep.next))) return;
    expect(flattenFields(next)).toEqual(flattenFields(undoneStep.previous));
  }));

test("Undo changes a field only from the value that its action set to the value before", () =>
  checkEveryStep(({ undoneStep, previous, next }) => {
    if (!undoneStep) return;
    const [beforeAction, afterAction, beforeUndo, afterUndo] = [
      undoneStep.previous,
      undoneStep.next,
      previous,
      next,
    ].map(flattenFields);
    for (const key of Object.keys({ ...beforeUndo, ...afterUndo })) {
      if (isEqual(beforeUndo[key], afterUndo[key])) continue;
      expect([beforeUndo[key], afterUndo[key]]).toEqual([afterAction[key], beforeAction[key]]);
    }
  }));
