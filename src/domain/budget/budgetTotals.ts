import sumBy from "lodash/sumBy";
import { addAmounts } from "../money/addAmounts";
import type { BudgetLine } from "./budgetLine";

export type BudgetTotals = {
  plannedMinor: number;
  actualMinor: number;
  /** Actual minus planned, over the lines that have an actual amount. */
  varianceMinor: number;
  /** The actual amount where present, else the planned one. */
  forecastMinor: number;
};

export function computeBudgetTotals(lines: readonly BudgetLine[]): BudgetTotals {
  let plannedMinor = 0;
  let actualMinor = 0;
  let varianceMinor = 0;
  for (const line of lines) {
    plannedMinor = addAmounts(plannedMinor, line.plannedMinor);
    if (line.actualMinor !== undefined) {
      actualMinor = addAmounts(actualMinor, line.actualMinor);
      varianceMinor = addAmounts(varianceMinor, line.actualMinor - line.plannedMinor);
    }
  }
  const forecastMinor = addAmounts(plannedMinor, varianceMinor);
  return { plannedMinor, actualMinor, varianceMinor, forecastMinor };
}

function sumMagnitudes({ plannedMinor, actualMinor = 0, payments }: BudgetLine): number {
  const paymentsMinor = sumBy(payments, ({ amountMinor }) => Math.abs(amountMinor));
  return Math.abs(plannedMinor) + Math.abs(actualMinor) + paymentsMinor;
}

/** True when every total over any subset of `lines` is a safe integer. Check it before a write. */
export function canSumBudget(lines: readonly BudgetLine[]): boolean {
  return Number.isSafeInteger(sumBy(lines, sumMagnitudes));
}
