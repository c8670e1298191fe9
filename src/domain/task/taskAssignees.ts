import countBy from "lodash/countBy";
import type { Task } from "./task";

/** The distinct assignees, the most frequent first. */
export function listAssignees(tasks: readonly Task[]): string[] {
  return Object.entries(countBy(tasks.flatMap((task) => task.assignee ?? [])))
    .sort(([, firstCount], [, secondCount]) => secondCount - firstCount)
    .map(([assignee]) => assignee);
}
