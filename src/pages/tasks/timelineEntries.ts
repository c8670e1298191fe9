import type { Task } from "../../domain/task/task";
import type { TaskGroup } from "../../domain/task/taskGroups";

/** One row of the virtualized timeline. */
export type TimelineEntry = { key: string; group: TaskGroup } & (
  | { kind: "header"; previousGroup?: TaskGroup }
  | { kind: "task"; task: Task; isFirst: boolean; isLast: boolean }
  | { kind: "toggle"; isCollapsed: boolean }
);

/** Collapsing a single task would save no space. */
export function isGroupCollapsible({ tasks }: TaskGroup): boolean {
  return tasks.length > 1 && tasks.every((task) => task.done);
}

function listGroupRows(group: TaskGroup, collapsedOffsets: readonly number[]): TimelineEntry[] {
  const isCollapsible = isGroupCollapsible(group);
  const isCollapsed = isCollapsible && collapsedOffsets.includes(group.labelOffset);
  const key = `toggle:${group.labelOffset}`;
  const toggle: TimelineEntry = { kind: "toggle", key, group, isCollapsed };
  if (isCollapsed) return [toggle];

  const rows = group.tasks.map((task, index): TimelineEntry => ({
    kind: "task",
    key: task.id,
    group,
    task,
    isFirst: index === 0,
    isLast: index === group.tasks.length - 1 && !isCollapsible,
  }));
  // The toggle comes last, so that ticking a group's last open task does not move its rows.
  return isCollapsible ? [...rows, toggle] : rows;
}

/** `collapsedOffsets` holds the labelOffset of each collapsed group. */
export function listTimelineEntries(
  groups: readonly TaskGroup[],
  collapsedOffsets: readonly number[],
): TimelineEntry[] {
  return groups.flatMap((group, index): TimelineEntry[] => [
    { kind: "header", key: `header:${group.labelOffset}`, group, previousGroup: groups[index - 1] },
    ...listGroupRows(group, collapsedOffsets),
  ]);
}
