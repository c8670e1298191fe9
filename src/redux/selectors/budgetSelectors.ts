import { createSelector } from "@reduxjs/toolkit";
import { groupBudgetLines, type BudgetGroup } from "../../domain/budget/budgetCategories";
import type { BudgetLine } from "../../domain/budget/budgetLine";
import { computeBudgetTotals, type BudgetTotals } from "../../domain/budget/budgetTotals";
import {
  compareDueDates,
  listDuePayments,
  listUnpaidPayments,
  type DuePayment,
  type UnpaidPayment,
} from "../../domain/budget/payments";
import { memoizeByReference } from "../../domain/memoizeByReference";
import type { Instant } from "../../domain/time/zonedTime";
import type { Partition } from "../workspace/chunks";
import { getPartition, getRecords, type Workspace } from "../workspace/workspace";

export type { DuePayment };

const getTotals = memoizeByReference(computeBudgetTotals);
const getGroups = memoizeByReference(groupBudgetLines);
const getUnpaidPayments = memoizeByReference((partition: Partition<BudgetLine>) =>
  listUnpaidPayments(partition.flat()),
);

export function selectBudgetTotals(workspace: Workspace, eventId: string): BudgetTotals {
  return getTotals(getRecords(workspace, "budgetLines", eventId));
}

export function selectBudgetGroups(workspace: Workspace, eventId: string): readonly BudgetGroup[] {
  return getGroups(getRecords(workspace, "budgetLines", eventId));
}

export function selectUnpaidPayments(
  workspace: Workspace,
  eventId: string,
): readonly UnpaidPayment[] {
  return getUnpaidPayments(getPartition(workspace, "budgetLines", eventId));
}

/** The payments of every active event that are overdue or due within 7 days, earliest first. */
export const selectDuePayments: (workspace: Workspace, now: Instant) => readonly DuePayment[] =
  createSelector(
    [
      (workspace: Workspace) => getRecords(workspace, "events"),
      (workspace: Workspace) => workspace.tables.budgetLines,
      (_workspace: Workspace, now: Instant) => now,
    ],
    (events, partitionsByEventId, now) =>
      events
        .flatMap((event) => {
          const partition = partitionsByEventId[event.id];
          return partition ? listDuePayments(event, getUnpaidPayments(partition), now) : [];
        })
        .sort((first, second) => compareDueDates(first.payment, second.payment)),
  );
