import type { Instant } from "../time/zonedTime";
import type { Cue } from "./cue";
import { assignCueOrder } from "./cueOrder";
import { getPlannedEndAt, rescheduleCue } from "./cueTiming";

export type MoveObstacle = "fixedCue" | "startedCue" | "outOfRange";

export function isCueMovable(cue: Cue): boolean {
  return cue.status === "pending" && !cue.isFixed;
}

/** Returns what prevents the move, or undefined. A cue can move past a skipped one. */
export function findMoveObstacle(
  sortedCues: readonly Cue[],
  fromIndex: number,
  toIndex: number,
): MoveObstacle | undefined {
  const movedCue = sortedCues[fromIndex];
  if (movedCue === undefined || sortedCues[toIndex] === undefined) return "outOfRange";
  if (movedCue.status !== "pending") return "startedCue";
  const affectedCues = sortedCues
    .slice(Math.min(fromIndex, toIndex), Math.max(fromIndex, toIndex) + 1)
    .filter(({ status }) => status !== "skipped");
  if (affectedCues.some(({ status }) => status !== "pending")) return "startedCue";
  return affectedCues.some(({ isFixed }) => isFixed) ? "fixedCue" : undefined;
}

/**
 * Returns every cue in its new order, with the pending cues between the two indexes re-timed back
 * to back. Returns `sortedCues` when the move is not allowed.
 */
export function applyMove(
  sortedCues: readonly Cue[],
  fromIndex: number,
  toIndex: number,
  now: Instant,
): readonly Cue[] {
  if (findMoveObstacle(sortedCues, fromIndex, toIndex) !== undefined) return sortedCues;
  const firstIndex = Math.min(fromIndex, toIndex);
  const lastIndex = Math.max(fromIndex, toIndex);
  const reorderedCues = [...sortedCues];
  reorderedCues.splice(toIndex, 0, ...reorderedCues.splice(fromIndex, 1));

  let startAt = sortedCues.slice(firstIndex).find(isCueMovable)?.plannedAt;
  const retimedCues = reorderedCues.map((cue, index) => {
    const isAffected = index >= firstIndex && index <= lastIndex && isCueMovable(cue);
    if (!isAffected || startAt === undefined) return cue;
    const retimedCue = rescheduleCue(cue, startAt, now);
    startAt = getPlannedEndAt(retimedCue);
    return retimedCue;
  });
  return assignCueOrder(retimedCues);
}
