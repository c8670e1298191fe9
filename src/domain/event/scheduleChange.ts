import memoize from "lodash/memoize";
import type { BudgetLine } from "../budget/budgetLine";
import type { Cue } from "../cue/cue";
import { renumberCues } from "../cue/cueOrder";
import type { Reminder } from "../reminder/reminder";
import { shiftPendingReminder } from "../reminder/reminderTiming";
import { computeDueAt } from "../task/dueDate";
import type { Task } from "../task/task";
import {
  addDays,
  addMinutes,
  countDaysBetween,
  countMinutesBetween,
  shiftWallClock,
  toLocalDate,
  type Instant,
  type LocalDateTime,
} from "../time/zonedTime";
import type { AgencyEvent } from "./event";

type EventStart = Pick<AgencyEvent, "startAt" | "timeZone">;

export type ScheduleChange = {
  /** Calendar days between the two start dates. */
  dayCount: number;
  /** What remains of the move after dayCount and the zone: the change of the start time. */
  minuteCount: number;
  timeZone: string;
  targetTimeZone: string;
};

export function computeScheduleChange(previous: EventStart, next: EventStart): ScheduleChange {
  const zones = { timeZone: previous.timeZone, targetTimeZone: next.timeZone };
  if (previous.startAt === next.startAt && previous.timeZone === next.timeZone) {
    return { ...zones, dayCount: 0, minuteCount: 0 };
  }
  const dayCount = countDaysBetween(
    toLocalDate(previous.startAt, previous.timeZone),
    toLocalDate(next.startAt, next.timeZone),
  );
  const sameTimeAt = shiftWallClock(previous.startAt, dayCount, previous.timeZone, next.timeZone);
  return { ...zones, dayCount, minuteCount: countMinutesBetween(sameTimeAt, next.startAt) };
}

/** The end follows the start's date, and follows its time only when the start would pass it. */
export function moveEndWithStart(
  previous: { startAt: LocalDateTime; endAt: LocalDateTime },
  startAt: LocalDateTime,
): LocalDateTime {
  const dayCount = countDaysBetween(previous.startAt.slice(0, 10), startAt.slice(0, 10));
  const endAt = addDays(previous.endAt.slice(0, 10), dayCount) + previous.endAt.slice(10);
  if (endAt > startAt) return endAt;
  // Read as UTC, wall-clock times add and subtract with no clock change.
  const durationMin = countMinutesBetween(`${previous.startAt}Z`, `${previous.endAt}Z`);
  return addMinutes(`${startAt}Z`, Math.max(0, durationMin)).slice(0, 16);
}

function keepsDateAndZone({ dayCount, timeZone, targetTimeZone }: ScheduleChange): boolean {
  return dayCount === 0 && timeZone === targetTimeZone;
}

function shiftInstant(instant: Instant, change: ScheduleChange): Instant {
  const shiftedAt = keepsDateAndZone(change)
    ? instant
    : shiftWallClock(instant, change.dayCount, change.timeZone, change.targetTimeZone);
  return addMinutes(shiftedAt, change.minuteCount);
}

// Each function below keeps the reference of a record that does not move.

export function rescheduleTasks(tasks: readonly Task[], { startAt, timeZone }: EventStart): Task[] {
  const getDueAt = memoize((offsetDays: number) => computeDueAt(startAt, timeZone, offsetDays));
  return tasks.map((task) => {
    const dueAt = getDueAt(task.offsetDays);
    return dueAt === task.dueAt ? task : { ...task, dueAt };
  });
}

/** Pending cues follow all of `change`. The others only keep their wall-clock time in a new zone. */
export function rescheduleCues(
  cues: readonly Cue[],
  change: ScheduleChange,
  now: Instant,
): readonly Cue[] {
  const zoneChange = { ...change, dayCount: 0, minuteCount: 0 };
  const shiftedCues = cues.map((cue) => {
    const cueChange = cue.status === "pending" ? change : zoneChange;
    const plannedAt = shiftInstant(cue.plannedAt, cueChange);
    if (plannedAt === cue.plannedAt) return cue;
    const originalPlannedAt = shiftInstant(cue.originalPlannedAt, cueChange);
    return { ...cue, plannedAt, originalPlannedAt, updatedAt: now };
  });
  return shiftedCues.every((cue, index) => cue === cues[index]) ? cues : renumberCues(shiftedCues);
}

/** A task is due at 09:00 whenever the event starts, so its reminder ignores minuteCount. */
export function rescheduleReminders(
  reminders: readonly Reminder[],
  change: ScheduleChange,
  now: Instant,
): Reminder[] {
  return reminders.map((reminder) => {
    const minuteCount = reminder.taskId === undefined ? change.minuteCount : 0;
    return minuteCount === 0 && keepsDateAndZone(change)
      ? reminder
      : shiftPendingReminder(reminder, { ...change, minuteCount }, now);
  });
}

/** A payment keeps its date, which is read in the event's zone. */
export function rezonePayments(line: BudgetLine, change: ScheduleChange): BudgetLine {
  const { timeZone, targetTimeZone } = change;
  if (timeZone === targetTimeZone || line.payments.length === 0) return line;
  const payments = line.payments.map((payment) => ({
    ...payment,
    dueAt: shiftWallClock(payment.dueAt, 0, timeZone, targetTimeZone),
  }));
  return { ...line, payments };
}
