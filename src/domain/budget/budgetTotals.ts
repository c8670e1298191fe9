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
    plannedMinor += line.plannedMinor;
    if (line.actualMinor !== undefined) {
      actualMinor += line.actualMinor;
      varianceMinor += line.actualMinor - line.plannedMinor;
    }
  }
  return { plannedMinor, actualMinor, varianceMinor, forecastMinor: plannedMinor + varianceMinor };
}
