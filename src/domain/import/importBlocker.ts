import type { BudgetLine } from "../budget/budgetLine";
import { canSumBudget } from "../budget/budgetTotals";
import { MAX_GUESTS_PER_EVENT } from "../limits";
import { mergeBudgetLine } from "./budget/mergeBudgetLine";
import type { EventRecords, ImportPlan } from "./importPlan";

export type ImportBlocker = "unansweredQuestion" | "guestLimit" | "budgetLimit" | "nothingToImport";

const BLANK_LINE: BudgetLine = {
  id: "",
  eventId: "",
  category: "",
  label: "",
  plannedMinor: 0,
  payments: [],
};

/** Returns why the plan cannot be committed to an event that holds `records`. */
export function findImportBlocker(
  { questions, counts, entries }: ImportPlan,
  records: EventRecords,
  removedGuestCount: number,
): ImportBlocker | undefined {
  if (questions.some(({ answer }) => answer === undefined)) return "unansweredQuestion";
  if (counts.new + counts.updated + removedGuestCount === 0) return "nothingToImport";

  const kind = entries[0]?.kind;
  const guestCount = records.guests.length - removedGuestCount + counts.new;
  if (kind === "guests" && guestCount > MAX_GUESTS_PER_EVENT) return "guestLimit";
  if (kind !== "budget") return undefined;

  const importedLines = entries
    .filter((entry) => entry.kind === "budget")
    .map(({ values }) => mergeBudgetLine(BLANK_LINE, values, undefined));
  return canSumBudget([...records.budgetLines, ...importedLines]) ? undefined : "budgetLimit";
}
