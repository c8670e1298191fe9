import type { BudgetLine } from "../budget/budgetLine";
import { MAX_AMOUNT_MINOR } from "../limits";
import { getFractionDigits } from "../money/currency";

export type CurrencyChange = { from: string; to: string };

/** Keeps the amount in major units: EUR 1,000.00 gives KWD 1,000.000. Rounds half away from zero. */
export function keepFaceValue(amountMinor: number, { from, to }: CurrencyChange): number {
  const addedDigits = getFractionDigits(to) - getFractionDigits(from);
  if (addedDigits >= 0) return amountMinor * 10 ** addedDigits;
  const magnitude = Math.round(Math.abs(amountMinor) / 10 ** -addedDigits);
  return amountMinor < 0 && magnitude > 0 ? -magnitude : magnitude;
}

export function isRoundedBy(amountMinor: number, change: CurrencyChange): boolean {
  const reversal = { from: change.to, to: change.from };
  return keepFaceValue(keepFaceValue(amountMinor, change), reversal) !== amountMinor;
}

export function listBudgetAmounts(lines: readonly BudgetLine[]): number[] {
  return lines.flatMap(({ plannedMinor, actualMinor, payments }) => [
    plannedMinor,
    ...(actualMinor === undefined ? [] : [actualMinor]),
    ...payments.map((payment) => payment.amountMinor),
  ]);
}

export function exceedsAmountLimit(lines: readonly BudgetLine[], change: CurrencyChange): boolean {
  return listBudgetAmounts(lines).some(
    (amountMinor) => Math.abs(keepFaceValue(amountMinor, change)) > MAX_AMOUNT_MINOR,
  );
}

export function changeLineCurrency(line: BudgetLine, change: CurrencyChange): BudgetLine {
  if (change.from === change.to) return line;
  return {
    ...line,
    plannedMinor: keepFaceValue(line.plannedMinor, change),
    actualMinor:
      line.actualMinor === undefined ? undefined : keepFaceValue(line.actualMinor, change),
    payments: line.payments.map((payment) => ({
      ...payment,
      amountMinor: keepFaceValue(payment.amountMinor, change),
    })),
  };
}
