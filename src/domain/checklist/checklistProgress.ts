import type { Progress } from "../task/taskProgress";
import type { Checklist } from "./checklist";

/** Counts the items of all the checklists together. */
export function computeChecklistProgress(checklists: readonly Checklist[]): Progress {
  const items = checklists.flatMap((checklist) => checklist.items);
  return { doneCount: items.filter((item) => item.checked).length, totalCount: items.length };
}
