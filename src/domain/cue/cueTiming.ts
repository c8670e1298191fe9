import max from "lodash/max";
import min from "lodash/min";
import type { AgencyEvent } from "../event/event";
import {
  MINUTES_PER_DAY,
  addDays,
  addMinutes,
  countMinutesBetween,
  toLocalDateTime,
  type Instant,
  type LocalDateTime,
} from "../time/zonedTime";
import type { Cue } from "./cue";

const LONG_GAP_MIN = 360;

// Load-out follows the event's end, and belongs to the same night.
const AFTER_END_MARGIN_MIN = 180;

export function getPlannedEndAt(cue: Pick<Cue, "plannedAt" | "durationMin">): Instant {
  return addMinutes(cue.plannedAt, cue.durationMin);
}

/** From the earliest planned start to the latest planned end. Undefined with no cues. */
export function getPlannedSpan(
  cues: readonly Cue[],
): { startAt: Instant; endAt: Instant } | undefined {
  const startAt = min(cues.map(({ plannedAt }) => plannedAt));
  const endAt = max(cues.map(getPlannedEndAt));
  return startAt === undefined || endAt === undefined ? undefined : { startAt, endAt };
}

/** A new cue starts where the last one ends, and the first one when the event does. */
export function computeNewCueStartAt(event: AgencyEvent, sortedCues: readonly Cue[]): Instant {
  const lastCue = sortedCues.at(-1);
  return lastCue === undefined ? event.startAt : getPlannedEndAt(lastCue);
}

/** Changes the plan itself: originalPlannedAt moves as far as plannedAt does. */
export function rescheduleCue(cue: Cue, plannedAt: Instant, now: Instant): Cue {
  if (plannedAt === cue.plannedAt) return cue;
  const shiftMin = countMinutesBetween(cue.plannedAt, plannedAt);
  const originalPlannedAt = addMinutes(cue.originalPlannedAt, shiftMin);
  return { ...cue, plannedAt, originalPlannedAt, updatedAt: now };
}

export function isLongGap(previousCue: Cue, plannedAt: Instant): boolean {
  return countMinutesBetween(getPlannedEndAt(previousCue), plannedAt) >= LONG_GAP_MIN;
}

/** True when a long gap separates `plannedAt` from the cue that would precede it. */
export function followsLongGap(sortedCues: readonly Cue[], plannedAt: Instant): boolean {
  const previousCue = sortedCues.filter((cue) => cue.plannedAt <= plannedAt).at(-1);
  return previousCue !== undefined && isLongGap(previousCue, plannedAt);
}

/**
 * Returns `current` with its time set to `time`. In an event of one day or night the time also
 * decides the date: 00:30 is on the next date when the event runs from 19:00 to 02:00.
 */
export function applyCueTime(
  event: AgencyEvent,
  current: LocalDateTime,
  time: string,
): LocalDateTime {
  const latestAt = addMinutes(event.endAt, AFTER_END_MARGIN_MIN);
  const latest = toLocalDateTime(latestAt, event.timeZone);
  const startDate = toLocalDateTime(event.startAt, event.timeZone).slice(0, 10);
  const isSingleDay = countMinutesBetween(event.startAt, latestAt) < MINUTES_PER_DAY;
  if (!isSingleDay || current < startDate || current > latest) {
    return `${current.slice(0, 10)}T${time}`;
  }
  const onNextDate = `${addDays(startDate, 1)}T${time}`;
  return onNextDate <= latest ? onNextDate : `${startDate}T${time}`;
}
