import type { AgencyEvent } from "../event/event";
import { getEventDayPhase } from "../event/eventDay";
import type { Instant } from "../time/zonedTime";
import type { Cue } from "./cue";
import { planDelay } from "./cueDelay";
import { findRunningCue } from "./cueOrder";

/** Each cue field holds the cue that its button acts on, and is absent when the button is disabled. */
export type AllowedCueActions = {
  cueToStart?: Cue;
  cueToFinish?: Cue;
  cueToSkip?: Cue;
  canDelay: boolean;
  canReset: boolean;
  canComplete: boolean;
};

export function isCueUnfinished({ status }: Cue): boolean {
  return status === "pending" || status === "running";
}

export function findNextCue(sortedCues: readonly Cue[]): Cue | undefined {
  return sortedCues.find(({ status }) => status === "pending");
}

export function findCurrentCue(sortedCues: readonly Cue[]): Cue | undefined {
  return findRunningCue(sortedCues) ?? findNextCue(sortedCues);
}

/** The run-of-show of a completed, cancelled or archived event cannot be run. */
export function canRunCues({ status }: Pick<AgencyEvent, "status">): boolean {
  return status === "draft" || status === "confirmed" || status === "live";
}

function differsFromPlan(cue: Cue): boolean {
  return cue.status !== "pending" || cue.plannedAt !== cue.originalPlannedAt;
}

export function getAllowedCueActions(
  event: AgencyEvent,
  sortedCues: readonly Cue[],
): AllowedCueActions {
  if (!canRunCues(event)) return { canDelay: false, canReset: false, canComplete: false };
  const { movableCues, fixedCue } = planDelay(sortedCues);
  return {
    cueToStart: findNextCue(sortedCues),
    cueToFinish: findRunningCue(sortedCues),
    cueToSkip: findCurrentCue(sortedCues),
    canDelay: movableCues.length > 0 || fixedCue !== undefined,
    canReset: event.status === "live" || sortedCues.some(differsFromPlan),
    canComplete: event.status === "live",
  };
}

/** The reasons for which Start asks first. A live event has none. */
export function getStartConditions(
  event: AgencyEvent,
  now: Instant,
): { isDraft: boolean; isOutsideEventDay: boolean } {
  return {
    isDraft: event.status === "draft",
    isOutsideEventDay: event.status !== "live" && getEventDayPhase(event, now) !== "during",
  };
}

export function isRehearsing(event: AgencyEvent, now: Instant): boolean {
  return event.status === "live" && getEventDayPhase(event, now) === "before";
}

/**
 * True when a rehearsal is over and has not been reset: every started cue was started before the
 * event day, and at least one of them is planned for that day or later.
 */
export function hasRehearsedCues(event: AgencyEvent, cues: readonly Cue[], now: Instant): boolean {
  function isBeforeEventDay(instant: Instant): boolean {
    return getEventDayPhase(event, instant) === "before";
  }
  return (
    canRunCues(event) &&
    !isRehearsing(event, now) &&
    cues.every(({ startedAt }) => startedAt === undefined || isBeforeEventDay(startedAt)) &&
    cues.some(({ startedAt, plannedAt }) => startedAt !== undefined && !isBeforeEventDay(plannedAt))
  );
}

export function endCue(cue: Cue, status: "done" | "skipped", now: Instant): Cue {
  return { ...cue, status, endedAt: now, updatedAt: now };
}

export function revertToPending(cue: Cue, now: Instant): Cue {
  return { ...cue, status: "pending", startedAt: undefined, endedAt: undefined, updatedAt: now };
}

/** Returns the cues that a reset changes: pending again, at their original times. */
export function resetCues(cues: readonly Cue[], now: Instant): Cue[] {
  return cues
    .filter(differsFromPlan)
    .map((cue) => ({ ...revertToPending(cue, now), plannedAt: cue.originalPlannedAt }));
}
