import type { AgencyEvent } from "../event/event";
import { getEventDayPhase } from "../event/eventDay";
import { MS_PER_MINUTE, type Instant } from "../time/zonedTime";
import type { Cue } from "./cue";
import { canRunCues, isCueUnfinished } from "./cueActions";
import { findRunningCue } from "./cueOrder";

export type CueConflict = { kind: "overlap" | "runsIntoFixed"; otherCue: Cue; minuteCount: number };

export type ScheduledCue = {
  cue: Cue;
  /** Present when a pending cue is expected later than it is planned. */
  expectedAt?: Instant;
  conflict?: CueConflict;
};

export type Schedule = {
  entries: readonly ScheduledCue[];
  /** Minutes behind the plan, negative when ahead. Absent for the plan alone, and after the last cue. */
  offsetMin?: number;
  /** When the last unfinished cue is expected to end. */
  endsAt?: Instant;
};

/** In whole minutes since the epoch, so that differences agree with the times on screen. */
type Interval = { start: number; end: number };

function toEpochMinute(instant: Instant): number {
  return Math.floor(Date.parse(instant) / MS_PER_MINUTE);
}

function fromEpochMinute(epochMinute: number): Instant {
  return new Date(epochMinute * MS_PER_MINUTE).toISOString();
}

function getPlannedInterval(cue: Cue): Interval {
  const start = toEpochMinute(cue.plannedAt);
  return { start, end: start + cue.durationMin };
}

/** Iterates in running order. A gap absorbs lateness, and a fixed cue waits for no other cue. */
function computeExpectedIntervals(
  unfinishedCues: readonly Cue[],
  now: Instant,
): Map<Cue, Interval> {
  const nowMinute = toEpochMinute(now);
  const intervals = new Map<Cue, Interval>();
  let previousEnd = nowMinute;

  const runningCue = findRunningCue(unfinishedCues);
  if (runningCue !== undefined) {
    const start = toEpochMinute(runningCue.startedAt ?? runningCue.plannedAt);
    previousEnd = Math.max(start + runningCue.durationMin, nowMinute);
    intervals.set(runningCue, { start, end: previousEnd });
  }
  for (const cue of unfinishedCues) {
    if (cue === runningCue) continue;
    const start = Math.max(toEpochMinute(cue.plannedAt), cue.isFixed ? nowMinute : previousEnd);
    previousEnd = start + cue.durationMin;
    intervals.set(cue, { start, end: previousEnd });
  }
  return intervals;
}

/** Cues whose planned interval intersects an earlier cue's. A fixed cue is never flagged. */
function findOverlaps(unfinishedCues: readonly Cue[]): Map<Cue, CueConflict> {
  const conflicts = new Map<Cue, CueConflict>();
  let latest: (Interval & { cue: Cue }) | undefined;
  for (const cue of unfinishedCues) {
    const { start, end } = getPlannedInterval(cue);
    if (latest !== undefined && !cue.isFixed) {
      const minuteCount = Math.min(latest.end, end) - Math.max(latest.start, start);
      if (minuteCount > 0)
        conflicts.set(cue, { kind: "overlap", otherCue: latest.cue, minuteCount });
    }
    if (latest === undefined || end > latest.end) latest = { cue, start, end };
  }
  return conflicts;
}

/** Cues that end after the next fixed cue is due. */
function findFixedCueConflicts(intervals: ReadonlyMap<Cue, Interval>): Map<Cue, CueConflict> {
  const conflicts = new Map<Cue, CueConflict>();
  let fixedCue: Cue | undefined;
  for (const [cue, { end }] of [...intervals].reverse()) {
    if (fixedCue !== undefined) {
      const minuteCount = end - toEpochMinute(fixedCue.plannedAt);
      if (minuteCount > 0) {
        conflicts.set(cue, { kind: "runsIntoFixed", otherCue: fixedCue, minuteCount });
      }
    }
    if (cue.isFixed) fixedCue = cue;
  }
  return conflicts;
}

/** Expected times apply on the event day, and afterwards while the event is still live. */
export function isScheduleTracked(event: AgencyEvent, now: Instant): boolean {
  const phase = getEventDayPhase(event, now);
  return phase === "during" ? canRunCues(event) : phase === "after" && event.status === "live";
}

/** With `now`, expected times follow overruns. Without it, the schedule is the plan alone. */
export function computeSchedule(sortedCues: readonly Cue[], now?: Instant): Schedule {
  const unfinishedCues = sortedCues.filter(isCueUnfinished);
  const intervals =
    now === undefined
      ? new Map(unfinishedCues.map((cue) => [cue, getPlannedInterval(cue)]))
      : computeExpectedIntervals(unfinishedCues, now);
  const overlaps = findOverlaps(unfinishedCues);
  const fixedCueConflicts = findFixedCueConflicts(intervals);

  const entries = sortedCues.map((cue): ScheduledCue => {
    const start = cue.status === "pending" ? intervals.get(cue)?.start : undefined;
    const isLate = start !== undefined && start > toEpochMinute(cue.plannedAt);
    return {
      cue,
      expectedAt: isLate ? fromEpochMinute(start) : undefined,
      conflict: fixedCueConflicts.get(cue) ?? overlaps.get(cue),
    };
  });

  const [current] = intervals;
  if (current === undefined) return { entries };
  const [currentCue, currentInterval] = current;
  const lastEnd = [...intervals.values()].reduce((max, { end }) => Math.max(max, end), -Infinity);
  return {
    entries,
    offsetMin:
      now === undefined ? undefined : currentInterval.end - getPlannedInterval(currentCue).end,
    endsAt: fromEpochMinute(lastEnd),
  };
}

/** Whole minutes from `now` until the cue is expected to start. */
export function countMinutesUntilStart({ cue, expectedAt }: ScheduledCue, now: Instant): number {
  return toEpochMinute(expectedAt ?? cue.plannedAt) - toEpochMinute(now);
}
