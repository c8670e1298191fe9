import type { Cue } from "./cue";

/** Returns the cues in run-of-show order. */
export function sortCues(cues: readonly Cue[]): Cue[] {
  return [...cues].sort((first, second) => first.order - second.order);
}

function compareByPlannedAt(first: Cue, second: Cue): number {
  if (first.plannedAt === second.plannedAt) return first.order - second.order;
  return first.plannedAt < second.plannedAt ? -1 : 1;
}

/** Sets each `order` to the cue's index. A cue whose `order` is unchanged keeps its reference. */
export function assignCueOrder(cues: readonly Cue[]): Cue[] {
  return cues.map((cue, order) => (cue.order === order ? cue : { ...cue, order }));
}

/** Sorts by planned time, then by the existing `order`, and rewrites `order`. */
export function renumberCues(cues: readonly Cue[]): Cue[] {
  return assignCueOrder([...cues].sort(compareByPlannedAt));
}

export function findRunningCue(cues: readonly Cue[]): Cue | undefined {
  return cues.find((cue) => cue.status === "running");
}
