import union from "lodash/union";
import type { AgencyEvent } from "../event/event";
import type { Reminder } from "../reminder/reminder";
import { isReminderPending, moveReminder } from "../reminder/reminderTiming";
import type { Task } from "../task/task";
import { addMinutes, countMinutesBetween, type Instant } from "../time/zonedTime";
import type { RecordsByType } from "../workspace/entities";
import type { Sections } from "./archiveContent";
import type { EventFile } from "./eventFile";

type Schedule = { event: AgencyEvent; tasks: readonly Task[] };

function findTargetAt({ taskId }: Reminder, { event, tasks }: Schedule): Instant | undefined {
  return taskId === undefined ? event.startAt : tasks.find(({ id }) => id === taskId)?.dueAt;
}

/** A pending reminder moves with its target, and any reminder is removed with its task. */
function retargetReminders(
  reminders: readonly Reminder[],
  previous: Schedule,
  next: Schedule,
  now: Instant,
): Reminder[] {
  return reminders.flatMap((reminder) => {
    const [previousAt, nextAt] = [findTargetAt(reminder, previous), findTargetAt(reminder, next)];
    if (nextAt === undefined) return [];
    if (previousAt === undefined || !isReminderPending(reminder, now)) return reminder;
    const minuteCount = countMinutesBetween(previousAt, nextAt);
    return moveReminder(reminder, addMinutes(reminder.fireAt, minuteCount));
  });
}

/** Budget lines that stay need their currency and their suppliers. */
function keepBudgetContext(
  fileEvent: AgencyEvent,
  localEvent: AgencyEvent,
  { budgetLines }: RecordsByType,
): AgencyEvent {
  if (budgetLines.length === 0) return fileEvent;
  const lineSupplierIds = budgetLines.flatMap((line) => line.supplierId ?? []);
  return {
    ...fileEvent,
    currency: localEvent.currency,
    supplierIds: union(fileEvent.supplierIds, lineSupplierIds),
  };
}

/** Returns the event and the sections that take the place of the local ones. The rest stays. */
export function planReplacement(
  localEvent: AgencyEvent,
  local: RecordsByType,
  { event: fileEvent, sections }: EventFile,
  now: Instant,
): { event: AgencyEvent; sections: Sections } {
  const hasBudget = sections.budgetLines !== undefined;
  const event = hasBudget ? fileEvent : keepBudgetContext(fileEvent, localEvent, local);
  const reminders = retargetReminders(
    local.reminders,
    { event: localEvent, tasks: local.tasks },
    { event, tasks: sections.tasks ?? local.tasks },
    now,
  );
  return { event, sections: { ...sections, reminders } };
}
