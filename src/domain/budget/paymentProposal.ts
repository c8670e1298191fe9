import type { AgencyEvent } from "../event/event";
import { toInstant, toLocalDate, type Instant, type LocalDate } from "../time/zonedTime";
import type { Payment } from "./budgetLine";
import { sumPayments } from "./payments";

export const DEPOSIT_PERCENTS = [30, 50] as const;

type PaymentProposal = { kind: "deposit" | "balance"; amountMinor: number; dueDate: LocalDate };

/** Rounds to the nearest minor unit. */
export function computePercentage(amountMinor: number, percent: number): number {
  return Math.round((amountMinor * percent) / 100);
}

/** The part of the cost that no payment covers: zero when the payments exceed it. */
export function computeRemainder(costMinor: number, payments: readonly Payment[]): number {
  const remainderMinor = costMinor - sumPayments(payments);
  return Math.sign(remainderMinor) === Math.sign(costMinor) ? remainderMinor : 0;
}

/** A line's first payment is a 30% deposit due today; a later one is the balance, due on the event day. */
export function proposePayment(
  event: AgencyEvent,
  costMinor: number,
  payments: readonly Payment[],
  now: Instant,
): PaymentProposal {
  if (payments.length === 0) {
    const amountMinor = computePercentage(costMinor, DEPOSIT_PERCENTS[0]);
    return { kind: "deposit", amountMinor, dueDate: toLocalDate(now, event.timeZone) };
  }
  return {
    kind: "balance",
    amountMinor: computeRemainder(costMinor, payments),
    dueDate: toLocalDate(event.startAt > now ? event.startAt : now, event.timeZone),
  };
}

/** Like a task, a payment is due at 09:00 in the event's time zone. */
export function computePaymentDueAt(dueDate: LocalDate, timeZone: string): Instant {
  return toInstant(`${dueDate}T09:00`, timeZone);
}
