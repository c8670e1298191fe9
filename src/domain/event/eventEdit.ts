import difference from "lodash/difference";
import { isReminderPending } from "../reminder/reminderTiming";
import type { Instant } from "../time/zonedTime";
import { changeLineCurrency, isRoundedBy, listBudgetAmounts } from "./currencyChange";
import type { AgencyEvent } from "./event";
import type { EventRecords } from "./eventRecords";
import {
  computeScheduleChange,
  rescheduleCues,
  rescheduleReminders,
  rescheduleTasks,
  rezonePayments,
  type ScheduleChange,
} from "./scheduleChange";

export type EventEdit = { previous: AgencyEvent; next: AgencyEvent; now: Instant };

/**
 * Returns `records` as they must be after the edit. Unaffected records keep their reference.
 * `shiftsCues` makes pending cues follow a change of the start time; they always follow the date.
 */
export function applyEventEdit(
  records: EventRecords,
  { previous, next, now }: EventEdit,
  shiftsCues: boolean,
): EventRecords {
  const change = computeScheduleChange(previous, next);
  const currencyChange = { from: previous.currency, to: next.currency };
  const unlinkedIds = new Set<string | undefined>(
    difference(previous.supplierIds, next.supplierIds),
  );

  function clearSupplier<Item extends { supplierId?: string }>(record: Item): Item {
    return unlinkedIds.has(record.supplierId) ? { ...record, supplierId: undefined } : record;
  }

  return {
    checklists: records.checklists,
    tasks: rescheduleTasks(records.tasks, next).map(clearSupplier),
    cues: rescheduleCues(records.cues, shiftsCues ? change : { ...change, minuteCount: 0 }, now),
    reminders: rescheduleReminders(records.reminders, change, now),
    budgetLines: records.budgetLines.map((line) =>
      clearSupplier(changeLineCurrency(rezonePayments(line, change), currencyChange)),
    ),
    incidents: records.incidents.map((incident) =>
      unlinkedIds.has(incident.supplierId)
        ? { ...incident, supplierId: undefined, updatedAt: now }
        : incident,
    ),
  };
}

/** What an edit does to the event's other records, for the confirmation that precedes it. */
export type EventEditPreview = {
  change: ScheduleChange;
  movedTaskCount: number;
  movedCueCount: number;
  /** The pending cues that can follow a change of the start time. */
  shiftableCueCount: number;
  movedReminderCount: number;
  /** The moved reminders that land in the past. */
  missedReminderCount: number;
  /** An amount, in the previous currency, that illustrates a currency change. */
  exampleAmountMinor?: number;
  roundedAmountCount: number;
  /** The unlinked suppliers that records refer to. */
  unlinkedSuppliers: { supplierId: string; referenceCount: number }[];
};

export function previewEventEdit(
  records: EventRecords,
  { previous, next, now }: EventEdit,
): EventEditPreview {
  const change = computeScheduleChange(previous, next);
  const movesDates = change.dayCount !== 0 || change.timeZone !== change.targetTimeZone;
  const pendingCueCount = records.cues.filter(({ status }) => status === "pending").length;
  const movedReminders = difference(
    rescheduleReminders(records.reminders, change, now),
    records.reminders,
  );
  const amounts = previous.currency === next.currency ? [] : listBudgetAmounts(records.budgetLines);
  const roundedAmounts = amounts.filter((amountMinor) =>
    isRoundedBy(amountMinor, { from: previous.currency, to: next.currency }),
  );
  const references = [...records.tasks, ...records.budgetLines, ...records.incidents];

  return {
    change,
    movedTaskCount: movesDates ? records.tasks.length : 0,
    movedCueCount: movesDates ? pendingCueCount : 0,
    shiftableCueCount: change.minuteCount === 0 ? 0 : pendingCueCount,
    movedReminderCount: movedReminders.length,
    missedReminderCount: movedReminders.filter((moved) => !isReminderPending(moved, now)).length,
    exampleAmountMinor: roundedAmounts[0] ?? amounts[0],
    roundedAmountCount: roundedAmounts.length,
    unlinkedSuppliers: difference(previous.supplierIds, next.supplierIds)
      .map((supplierId) => ({
        supplierId,
        referenceCount: references.filter((record) => record.supplierId === supplierId).length,
      }))
      .filter(({ referenceCount }) => referenceCount > 0),
  };
}
