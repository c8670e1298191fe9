import type { PayloadAction } from "@reduxjs/toolkit";
import type { Reminder } from "../../domain/reminder/reminder";
import { updateDeliveryState } from "../../domain/reminder/reminderStatus";
import { moveReminder } from "../../domain/reminder/reminderTiming";
import type { Instant } from "../../domain/time/zonedTime";
import { createWorkspaceSlice } from "../workspace/createWorkspaceSlice";
import { findRecord, getRecords, putRecords, removeRecords } from "../workspace/workspace";

type DeliveryReport = { fireAtByNotificationId: ReadonlyMap<string, Instant>; now: Instant };

export const remindersSlice = createWorkspaceSlice("reminders", {
  /** Of an existing reminder, changes only the title, the time and the target. */
  saveReminder(draft, { payload }: PayloadAction<Reminder>) {
    const { id, title, fireAt, eventId, taskId } = payload;
    if (eventId !== undefined && findRecord(draft, "events", eventId) === undefined) return;
    const stored = findRecord(draft, "reminders", id);
    if (stored !== undefined && stored.eventId !== eventId) {
      removeRecords(draft, "reminders", [stored]);
    }
    putRecords(draft, "reminders", [
      {
        ...moveReminder(stored ?? payload, fireAt),
        title,
        eventId,
        taskId: findRecord(draft, "tasks", taskId, eventId)?.id,
      },
    ]);
  },

  deleteReminders(draft, { payload: reminderIds }: PayloadAction<readonly string[]>) {
    const ids = new Set(reminderIds);
    const reminders = getRecords(draft, "reminders").filter(({ id }) => ids.has(id));
    removeRecords(draft, "reminders", reminders);
  },

  /** Records which notifications the system holds, and which ones it has delivered. */
  recordDeliveryStates(draft, { payload }: PayloadAction<DeliveryReport>) {
    const changedReminders: Reminder[] = [];
    for (const reminder of getRecords(draft, "reminders")) {
      const scheduledFireAt = payload.fireAtByNotificationId.get(reminder.notificationId);
      const updatedReminder = updateDeliveryState(reminder, scheduledFireAt, payload.now);
      if (updatedReminder !== reminder) changedReminders.push(updatedReminder);
    }
    putRecords(draft, "reminders", changedReminders);
  },
});

export const { saveReminder, deleteReminders, recordDeliveryStates } = remindersSlice.actions;
