import { z } from "zod";
import { addMinutes, type Instant } from "../time/zonedTime";
import type { Cue } from "./cue";
import { findRunningCue } from "./cueOrder";
import { isLongGap } from "./cueTiming";

const MAX_DELAY_MIN = 1_440;

export const customDelaySchema = z.object({ minuteCount: z.int().min(1).max(MAX_DELAY_MIN) });

export type DelayPlan = {
  movableCues: readonly Cue[];
  /** The fixed cue at which the delay stops. */
  fixedCue?: Cue;
};

/** A delay moves the pending cues after the running one, or all of them, up to the first fixed cue. */
export function planDelay(sortedCues: readonly Cue[]): DelayPlan {
  const runningIndex = sortedCues.findIndex(({ status }) => status === "running");
  const laterCues = sortedCues.slice(runningIndex + 1).filter(({ status }) => status === "pending");
  const fixedIndex = laterCues.findIndex(({ isFixed }) => isFixed);
  if (fixedIndex === -1) return { movableCues: laterCues };
  return { movableCues: laterCues.slice(0, fixedIndex), fixedCue: laterCues[fixedIndex] };
}

/** Returns the cues that the delay moves. Their originalPlannedAt stays. */
export function applyDelay(sortedCues: readonly Cue[], delayMin: number, now: Instant): Cue[] {
  return planDelay(sortedCues).movableCues.map((cue) => ({
    ...cue,
    plannedAt: addMinutes(cue.plannedAt, delayMin),
    updatedAt: now,
  }));
}

/** The first cue that a delay would move although a long gap separates it from the current cue. */
export function findCueAfterLongGap(sortedCues: readonly Cue[]): Cue | undefined {
  const { movableCues } = planDelay(sortedCues);
  const runningCue = findRunningCue(sortedCues);
  return movableCues.find((cue, index) => {
    const previousCue = index === 0 ? runningCue : movableCues[index - 1];
    return previousCue !== undefined && isLongGap(previousCue, cue.plannedAt);
  });
}
