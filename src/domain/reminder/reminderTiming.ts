import { addMinutes, shiftWallClock, type Instant } from "../time/zonedTime";
import type { Reminder } from "./reminder";

/** How the target of a reminder moved. */
export type TargetShift = {
  /** Calendar days, keeping the wall-clock time. */
  dayCount: number;
  timeZone: string;
  /** The event's new zone, when it changed. */
  targetTimeZone?: string;
  /** Elapsed minutes, added after dayCount, when the target's time of day changed. */
  minuteCount?: number;
};

/** `targetAt` is the task's dueAt or the event's startAt. */
export function computeDefaultFireAt(targetAt: Instant, leadMin: number): Instant {
  return addMinutes(targetAt, -leadMin);
}

/** The default time before the target when that lies ahead, and one hour from now otherwise. */
export function suggestFireAt(
  targetAt: Instant | undefined,
  leadMin: number,
  now: Instant,
): Instant {
  const fireAt = targetAt === undefined ? now : computeDefaultFireAt(targetAt, leadMin);
  return fireAt > now ? fireAt : addMinutes(now, 60);
}

export function isReminderPending(reminder: Pick<Reminder, "fireAt">, now: Instant): boolean {
  return reminder.fireAt > now;
}

/** Keeps the reference of a reminder whose fireAt is unchanged. */
export function moveReminder(reminder: Reminder, fireAt: Instant): Reminder {
  return fireAt === reminder.fireAt ? reminder : { ...reminder, fireAt, delivered: false };
}

/** Returns a past reminder as it is. */
export function shiftPendingReminder(
  reminder: Reminder,
  { dayCount, timeZone, targetTimeZone, minuteCount = 0 }: TargetShift,
  now: Instant,
): Reminder {
  if (!isReminderPending(reminder, now)) return reminder;
  const shiftedAt = shiftWallClock(reminder.fireAt, dayCount, timeZone, targetTimeZone);
  return moveReminder(reminder, addMinutes(shiftedAt, minuteCount));
}
