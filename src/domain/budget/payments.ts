import { addAmounts } from "../money/addAmounts";
import type { AgencyEvent } from "../event/event";
import { isEventActive } from "../event/eventDay";
import { countDaysBetween, toLocalDate, type Instant } from "../time/zonedTime";
import type { BudgetLine, Payment } from "./budgetLine";

const DUE_WINDOW_DAYS = 7;

export type PaymentTotals = { paidMinor: number; outstandingMinor: number };

export type UnpaidPayment = { line: BudgetLine; payment: Payment };

export type DuePayment = UnpaidPayment & {
  event: AgencyEvent;
  /** Calendar days in the event's time zone; negative when overdue. */
  daysUntilDue: number;
};

export function getLineCost(line: Pick<BudgetLine, "plannedMinor" | "actualMinor">): number {
  return line.actualMinor ?? line.plannedMinor;
}

export function sumPayments(payments: readonly Payment[]): number {
  return payments.reduce((sumMinor, { amountMinor }) => addAmounts(sumMinor, amountMinor), 0);
}

/** What is owed is the line's cost, or the sum of its payments when they exceed it. */
export function computePaymentTotals(
  costMinor: number,
  payments: readonly Payment[],
): PaymentTotals {
  const scheduledMinor = sumPayments(payments);
  const owedMinor = Math.abs(scheduledMinor) > Math.abs(costMinor) ? scheduledMinor : costMinor;
  const paidMinor = sumPayments(payments.filter(({ paidAt }) => paidAt !== undefined));
  return { paidMinor, outstandingMinor: owedMinor - paidMinor };
}

/** Sums the lines that have payments, and returns undefined when there are none. */
export function sumPaymentTotals(lines: readonly BudgetLine[]): PaymentTotals | undefined {
  const lineTotals = lines
    .filter(({ payments }) => payments.length > 0)
    .map((line) => computePaymentTotals(getLineCost(line), line.payments));
  if (lineTotals.length === 0) return undefined;
  return lineTotals.reduce((sum, totals) => ({
    paidMinor: addAmounts(sum.paidMinor, totals.paidMinor),
    outstandingMinor: addAmounts(sum.outstandingMinor, totals.outstandingMinor),
  }));
}

export function countDaysUntilDue(payment: Payment, timeZone: string, now: Instant): number {
  return countDaysBetween(toLocalDate(now, timeZone), toLocalDate(payment.dueAt, timeZone));
}

export function compareDueDates(first: Payment, second: Payment): number {
  return Number(first.dueAt > second.dueAt) - Number(first.dueAt < second.dueAt);
}

/** Earliest due date first. */
export function listUnpaidPayments(lines: readonly BudgetLine[]): UnpaidPayment[] {
  return lines
    .flatMap((line) =>
      line.payments
        .filter(({ paidAt }) => paidAt === undefined)
        .map((payment) => ({ line, payment })),
    )
    .sort((first, second) => compareDueDates(first.payment, second.payment));
}

/** Keeps the payments that are overdue or due within 7 days. `unpaidPayments` must be sorted. */
export function listDuePayments(
  event: AgencyEvent,
  unpaidPayments: readonly UnpaidPayment[],
  now: Instant,
): DuePayment[] {
  if (!isEventActive(event)) return [];
  const duePayments: DuePayment[] = [];
  for (const { line, payment } of unpaidPayments) {
    const daysUntilDue = countDaysUntilDue(payment, event.timeZone, now);
    if (daysUntilDue > DUE_WINDOW_DAYS) break;
    duePayments.push({ event, line, payment, daysUntilDue });
  }
  return duePayments;
}
