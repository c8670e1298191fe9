import groupBy from "lodash/groupBy";
import sortBy from "lodash/sortBy";
import type { BudgetLine } from "../budget/budgetLine";
import { computeBudgetTotals, type BudgetTotals } from "../budget/budgetTotals";
import type { AgencyEvent } from "../event/event";
import type { Contact } from "./contact";

export type CurrencyTotals = BudgetTotals & { currency: string; eventCount: number };

function isCancelled({ status, statusBeforeArchive }: AgencyEvent): boolean {
  return (status === "archived" ? statusBeforeArchive : status) === "cancelled";
}

/** One entry per currency. A client's cover whole events, and a supplier's only its own lines. */
export function computeContactTotals(
  contact: Contact,
  linkedEvents: readonly AgencyEvent[],
  getLines: (eventId: string) => readonly BudgetLine[],
): CurrencyTotals[] {
  const budgets = linkedEvents
    .filter((event) => !isCancelled(event))
    .map(({ id, currency }) => ({
      currency,
      lines: getLines(id).filter(
        ({ supplierId }) => contact.kind === "client" || supplierId === contact.id,
      ),
    }))
    .filter(({ lines }) => lines.length > 0);
  const totals = Object.entries(groupBy(budgets, "currency")).map(([currency, group]) => ({
    currency,
    eventCount: group.length,
    ...computeBudgetTotals(group.flatMap(({ lines }) => lines)),
  }));
  return sortBy(totals, "currency");
}
