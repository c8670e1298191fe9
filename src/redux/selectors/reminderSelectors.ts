import { createSelector, lruMemoize } from "@reduxjs/toolkit";
import isEqual from "lodash/isEqual";
import sortBy from "lodash/sortBy";
import { memoizeByReference } from "../../domain/memoizeByReference";
import type { Reminder } from "../../domain/reminder/reminder";
import {
  getReminderStatus,
  isReminderPaused,
  type ReminderStatus,
  type ReminderTarget,
} from "../../domain/reminder/reminderStatus";
import { isReminderPending } from "../../domain/reminder/reminderTiming";
import {
  MAX_DAY_LENGTH_MIN,
  addMinutes,
  toLocalDate,
  type Instant,
} from "../../domain/time/zonedTime";
import { findRecord, getRecords, type Workspace } from "../workspace/workspace";

const sortByFireAt = memoizeByReference((reminders: readonly Reminder[]) =>
  sortBy(reminders, "fireAt"),
);

/** Earliest first. */
export function selectSortedReminders(workspace: Workspace): readonly Reminder[] {
  return sortByFireAt(getRecords(workspace, "reminders"));
}

/** Upcoming reminders come soonest first, and past ones latest first. */
export const selectRemindersByStatus = createSelector(
  [selectSortedReminders, (_: Workspace, now: Instant) => now],
  (reminders, now): Record<ReminderStatus, readonly Reminder[]> => {
    const groups: Record<ReminderStatus, Reminder[]> = { upcoming: [], delivered: [], missed: [] };
    for (const reminder of reminders) groups[getReminderStatus(reminder, now)].push(reminder);
    groups.delivered.reverse();
    groups.missed.reverse();
    return groups;
  },
);

export function selectHasPendingReminder(workspace: Workspace, now: Instant): boolean {
  const lastReminder = selectSortedReminders(workspace).at(-1);
  return lastReminder !== undefined && isReminderPending(lastReminder, now);
}

export function findReminderTarget(
  workspace: Workspace,
  { eventId, taskId }: Pick<Reminder, "eventId" | "taskId">,
): ReminderTarget {
  return {
    event: findRecord(workspace, "events", eventId),
    task: findRecord(workspace, "tasks", taskId, eventId),
  };
}

const selectRemindersOfDate = createSelector(
  [
    selectSortedReminders,
    (_: Workspace, now: Instant) => now,
    (_: Workspace, __: Instant, timeZone: string) => timeZone,
  ],
  (reminders, now, timeZone) => {
    const today = toLocalDate(now, timeZone);
    const earliestAt = addMinutes(now, -MAX_DAY_LENGTH_MIN);
    const latestAt = addMinutes(now, MAX_DAY_LENGTH_MIN);
    return reminders.filter(
      ({ fireAt }) =>
        fireAt > earliestAt && fireAt < latestAt && toLocalDate(fireAt, timeZone) === today,
    );
  },
);

/** The reminders of the device's current date that are not paused, earliest first. */
export const selectTodayReminders: (
  workspace: Workspace,
  now: Instant,
  deviceTimeZone: string,
) => readonly Reminder[] = createSelector(
  [selectRemindersOfDate, (workspace: Workspace) => workspace],
  (reminders, workspace) =>
    reminders.filter((reminder) => !isReminderPaused(findReminderTarget(workspace, reminder))),
  { memoize: lruMemoize, memoizeOptions: { resultEqualityCheck: isEqual } },
);
