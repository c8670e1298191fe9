import { buildTask } from "../../../dev/samples/builders";
import { groupTasks } from "./taskGroups";

test.each([
  [-365, -90],
  [-31, -90],
  [-30, -30],
  [-8, -30],
  [-7, -7],
  [-2, -7],
  [-1, -1],
  [0, 0],
  [1, 1],
  [30, 1],
])("puts offset %d in the group with labelOffset %d", (offsetDays, labelOffset) => {
  const task = buildTask({ offsetDays });
  expect(groupTasks([task], offsetDays)).toMatchObject([{ labelOffset, tasks: [task] }]);
});

test("sorts a group by due date, then by order", () => {
  const tasks = [
    buildTask({ title: "third", offsetDays: -3, order: 0 }),
    buildTask({ title: "second", offsetDays: -7, order: 2 }),
    buildTask({ title: "first", offsetDays: -7, order: 1 }),
  ];
  const [group] = groupTasks(tasks, -7);
  expect(group.tasks.map((task) => task.title)).toEqual(["first", "second", "third"]);
});

test("gives each group its status, and includes the current group when it is empty", () => {
  const tasks = [
    buildTask({ offsetDays: -90, done: true }),
    buildTask({ offsetDays: -30 }),
    buildTask({ offsetDays: 0 }),
  ];
  expect(groupTasks(tasks, -5).map(({ labelOffset, status }) => [labelOffset, status])).toEqual([
    [-90, "done"],
    [-30, "late"],
    [-7, "current"],
    [0, "upcoming"],
  ]);
});
