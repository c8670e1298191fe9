import clamp from "lodash/clamp";
import { MAX_CUE_DURATION_MIN } from "../../cue/cue";
import type { AgencyEvent } from "../../event/event";
import {
  MINUTES_PER_DAY,
  addMinutes,
  countMinutesBetween,
  toLocalDate,
  type Instant,
  type LocalDate,
} from "../../time/zonedTime";
import { MINUTES_PER_HALF_DAY, type ClockTime } from "../values/parseClockTime";
import {
  convertDateToWallMinutes,
  convertInstantToWallMinutes,
  convertWallMinutesToInstant,
  type WallMinutes,
} from "../values/parseInstant";

/** What one row says about time. `date` is the row's own date or the last one above it. */
export type CueTimes = {
  date?: LocalDate;
  start?: ClockTime;
  end?: ClockTime;
  durationMin?: number;
};

/** durationMin is absent when the row has only a start. */
export type CueSlot = { plannedAt: Instant; durationMin?: number };

/** Returns the slot of each row in turn, or null for a row that ends before it starts. */
export type ScheduleCue = (times: CueTimes) => CueSlot | null;

// Parallel and unsorted rows step back a little. A larger step back has passed midnight.
const MAX_STEP_BACK_MIN = 6 * 60;
const MAX_UNSORTED_STEP_MIN = 2 * 60;
const NIGHT_END_MIN = 6 * 60;

// An end that is only slightly before its start is a typing error, not the next day.
const MAX_OVERNIGHT_DURATION_MIN = 18 * 60;

/** Returns the first occurrence of a time, which recurs every periodMin, from `earliest` on. */
function findOccurrence(minutes: number, periodMin: number, earliest: WallMinutes): WallMinutes {
  return minutes + Math.ceil((earliest - minutes) / periodMin) * periodMin;
}

function getMidnight(wallMinutes: WallMinutes): WallMinutes {
  return Math.floor(wallMinutes / MINUTES_PER_DAY) * MINUTES_PER_DAY;
}

/** With isTwelveHour, a bare "7:30" is whichever of 07:30 and 19:30 continues the run-of-show. */
export function createCueTimeline(
  { startAt, endAt, timeZone }: Pick<AgencyEvent, "startAt" | "endAt" | "timeZone">,
  isTwelveHour: boolean,
): ScheduleCue {
  const eventDate = toLocalDate(startAt, timeZone);
  const eventStart = convertInstantToWallMinutes(startAt, timeZone);
  const eventEnd = convertInstantToWallMinutes(endAt, timeZone);
  let previous: { date?: LocalDate; start: WallMinutes; endAt: Instant } | undefined;

  function isHalfDayUnknown(time: ClockTime): boolean {
    return isTwelveHour && time.notation === "bare";
  }

  function resolveFirstTimeOfDate(time: ClockTime, date: LocalDate | undefined): WallMinutes {
    const midnight = convertDateToWallMinutes(date ?? eventDate);
    if (isHalfDayUnknown(time)) {
      const earliest = midnight + (eventStart % MINUTES_PER_DAY) - MAX_STEP_BACK_MIN;
      return findOccurrence(time.minutes, MINUTES_PER_HALF_DAY, earliest);
    }
    const wallMinutes = midnight + time.minutes;
    const isInClosingNight =
      date === undefined &&
      time.minutes < NIGHT_END_MIN &&
      wallMinutes < eventStart - MAX_STEP_BACK_MIN &&
      wallMinutes + MINUTES_PER_DAY <= eventEnd;
    return wallMinutes + (isInClosingNight ? MINUTES_PER_DAY : 0);
  }

  function resolveTime(time: ClockTime, date: LocalDate | undefined): WallMinutes {
    if (previous === undefined || previous.date !== date) return resolveFirstTimeOfDate(time, date);
    if (isHalfDayUnknown(time)) {
      const earliest = previous.start - MAX_UNSORTED_STEP_MIN;
      return findOccurrence(time.minutes, MINUTES_PER_HALF_DAY, earliest);
    }
    // Under a stated date, only the hours of the night move to the next one.
    if (date !== undefined && time.minutes >= NIGHT_END_MIN) {
      return convertDateToWallMinutes(date) + time.minutes;
    }
    const sameDay = getMidnight(previous.start) + (time.minutes % MINUTES_PER_DAY);
    if (sameDay < previous.start - MAX_STEP_BACK_MIN) return sameDay + MINUTES_PER_DAY;
    const dayBefore = sameDay - MINUTES_PER_DAY;
    return dayBefore >= previous.start - MAX_UNSORTED_STEP_MIN ? dayBefore : sameDay;
  }

  function resolveStart({ date, start, end, durationMin }: CueTimes): Instant {
    if (start) return convertWallMinutesToInstant(resolveTime(start, date), timeZone);
    if (end && durationMin !== undefined) {
      return addMinutes(
        convertWallMinutesToInstant(resolveTime(end, date), timeZone),
        -durationMin,
      );
    }
    if (previous && previous.date === date) return previous.endAt;
    const midnight = convertDateToWallMinutes(date ?? eventDate);
    return convertWallMinutesToInstant(midnight + (eventStart % MINUTES_PER_DAY), timeZone);
  }

  return (times) => {
    const plannedAt = resolveStart(times);
    const start = convertInstantToWallMinutes(plannedAt, timeZone);
    let { durationMin } = times;
    if (times.end) {
      const periodMin = isHalfDayUnknown(times.end) ? MINUTES_PER_HALF_DAY : MINUTES_PER_DAY;
      const end = findOccurrence(times.end.minutes, periodMin, start);
      const isOvernight = times.end.minutes < start % MINUTES_PER_DAY;
      if (isOvernight && end - start > MAX_OVERNIGHT_DURATION_MIN) return null;
      const cueEndAt = convertWallMinutesToInstant(end, timeZone);
      durationMin = clamp(countMinutesBetween(plannedAt, cueEndAt), 0, MAX_CUE_DURATION_MIN);
    }
    previous = { date: times.date, start, endAt: addMinutes(plannedAt, durationMin ?? 0) };
    return { plannedAt, durationMin };
  };
}
