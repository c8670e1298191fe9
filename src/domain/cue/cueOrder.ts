import findLastIndex from "lodash/findLastIndex";
import sortBy from "lodash/sortBy";
import type { Cue } from "./cue";

/**
 * Returns the cues in run-of-show order, which a Delay can make differ from time order.
 * A merge from another phone can repeat an `order` value; planned times then decide.
 */
export function sortCues(cues: readonly Cue[]): Cue[] {
  const hasUniqueOrder = new Set(cues.map(({ order }) => order)).size === cues.length;
  return sortBy(cues, hasUniqueOrder ? ["order"] : ["plannedAt", "order", "id"]);
}

/** Sets each `order` to the cue's index. A cue whose `order` is unchanged keeps its reference. */
export function assignCueOrder(cues: readonly Cue[]): Cue[] {
  return cues.map((cue, order) => (cue.order === order ? cue : { ...cue, order }));
}

/** Sorts by planned time, then by the existing `order`, and rewrites `order`. */
export function renumberCues(cues: readonly Cue[]): Cue[] {
  return assignCueOrder(sortBy(cues, ["plannedAt", "order"]));
}

export function findRunningCue(cues: readonly Cue[]): Cue | undefined {
  return cues.find((cue) => cue.status === "running");
}

/** Inserts `cue` after the last of `otherCues` that is not planned later, and rewrites `order`. */
export function insertByPlannedAt(otherCues: readonly Cue[], cue: Cue): Cue[] {
  const index = findLastIndex(otherCues, ({ plannedAt }) => plannedAt <= cue.plannedAt) + 1;
  return assignCueOrder([...otherCues.slice(0, index), cue, ...otherCues.slice(index)]);
}
