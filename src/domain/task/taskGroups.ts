import { MAX_OFFSET_DAYS, type Task } from "./task";
import { compareTasks } from "./taskOrder";

/** Both bounds are inclusive. `labelOffset` names the group: -30 reads "D-30". */
const GROUP_RANGES = [
  { labelOffset: -90, firstOffset: -Infinity, lastOffset: -31 },
  { labelOffset: -30, firstOffset: -30, lastOffset: -8 },
  { labelOffset: -7, firstOffset: -7, lastOffset: -2 },
  { labelOffset: -1, firstOffset: -1, lastOffset: -1 },
  { labelOffset: 0, firstOffset: 0, lastOffset: 0 },
  { labelOffset: 1, firstOffset: 1, lastOffset: MAX_OFFSET_DAYS },
];

export type GroupRange = (typeof GROUP_RANGES)[number];

export type TaskGroup = GroupRange & {
  tasks: readonly Task[];
  /** A group that includes today is "current", even when its tasks are done. */
  status: "done" | "late" | "current" | "upcoming";
};

function includesOffset({ firstOffset, lastOffset }: GroupRange, offsetDays: number): boolean {
  return offsetDays >= firstOffset && offsetDays <= lastOffset;
}

/** Returns every group, empty or not. Items keep their order. */
export function groupByOffset<Item extends { offsetDays: number }>(
  items: readonly Item[],
): (GroupRange & { tasks: Item[] })[] {
  return GROUP_RANGES.map((range) => ({
    ...range,
    tasks: items.filter((item) => includesOffset(range, item.offsetDays)),
  }));
}

function getGroupStatus(
  group: Omit<TaskGroup, "status">,
  todayOffset: number,
): TaskGroup["status"] {
  if (includesOffset(group, todayOffset)) return "current";
  if (group.tasks.every((task) => task.done)) return "done";
  return group.lastOffset < todayOffset ? "late" : "upcoming";
}

/** Returns the groups that have tasks, and the current group even when it has none. */
export function groupTasks(tasks: readonly Task[], todayOffset: number): TaskGroup[] {
  return groupByOffset([...tasks].sort(compareTasks))
    .map((group) => ({ ...group, status: getGroupStatus(group, todayOffset) }))
    .filter((group) => group.tasks.length > 0 || group.status === "current");
}
