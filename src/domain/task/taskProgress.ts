import type { Task } from "./task";

export type Progress = { doneCount: number; totalCount: number };

export function computeTaskProgress(tasks: readonly Task[]): Progress {
  return { doneCount: tasks.filter((task) => task.done).length, totalCount: tasks.length };
}
