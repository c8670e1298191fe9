import type { BudgetLine } from "../../budget/budgetLine";
import type { BudgetValues } from "./budgetList";

/** Applies an imported row to a line. A blank cell erases nothing, and a linked supplier stays. */
export function mergeBudgetLine(
  line: BudgetLine,
  { plannedMinor, actualMinor }: BudgetValues,
  supplierId: string | undefined,
): BudgetLine {
  return {
    ...line,
    plannedMinor: plannedMinor ?? line.plannedMinor,
    actualMinor: actualMinor ?? line.actualMinor,
    supplierId: line.supplierId ?? supplierId,
  };
}

export function isBudgetLineChanged(line: BudgetLine, values: BudgetValues): boolean {
  const { plannedMinor, actualMinor } = mergeBudgetLine(line, values, undefined);
  const gainsSupplier = line.supplierId === undefined && values.supplier !== undefined;
  return gainsSupplier || plannedMinor !== line.plannedMinor || actualMinor !== line.actualMinor;
}
