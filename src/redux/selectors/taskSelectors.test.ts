import { buildEvent, buildSettings, buildTask, DEFAULT_NOW } from "../../../dev/samples/builders";
import { addMinutes } from "../../domain/time/zonedTime";
import { createWorkspace } from "../workspace/workspace";
import { selectDueTasks } from "./taskSelectors";

function buildWorkspace(tasks, event = buildEvent()) {
  return createWorkspace({ settings: buildSettings(), events: [event], tasks });
}

describe("selectDueTasks, with 12 days to go", () => {
  test("lists overdue tasks and those due within 7 days, the earliest first", () => {
    const tasks = [-4, -5, -12, -90].map((offsetDays) => buildTask({ offsetDays }));
    const dueTasks = selectDueTasks(buildWorkspace(tasks), DEFAULT_NOW);
    expect(dueTasks.map((task) => task.offsetDays)).toEqual([-90, -12, -5]);
  });

  test("omits done tasks", () => {
    expect(selectDueTasks(buildWorkspace([buildTask({ done: true })]), DEFAULT_NOW)).toEqual([]);
  });

  test.each([
    ["archived", 0],
    ["cancelled", 0],
    ["completed", 1],
  ])("for a task of an event that is %s, has length %d", (status, expectedLength) => {
    const workspace = buildWorkspace([buildTask()], buildEvent({ status }));
    expect(selectDueTasks(workspace, DEFAULT_NOW)).toHaveLength(expectedLength);
  });

  test("keeps its reference while the same tasks are due", () => {
    const workspace = buildWorkspace([buildTask()]);
    const dueTasks = selectDueTasks(workspace, DEFAULT_NOW);
    expect(selectDueTasks(workspace, addMinutes(DEFAULT_NOW, 1))).toBe(dueTasks);
  });
});
