import type { Task } from "./task";

/** By due time, then in the order of creation. */
export function compareTasks(first: Task, second: Task): number {
  if (first.dueAt === second.dueAt) return first.order - second.order;
  return first.dueAt < second.dueAt ? -1 : 1;
}

export function computeNextOrder(records: readonly { order: number }[]): number {
  return records.reduce((nextOrder, { order }) => Math.max(nextOrder, order + 1), 0);
}
