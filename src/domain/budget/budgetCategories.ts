import uniqBy from "lodash/uniqBy";
import { normalizeSearchText } from "../text/search";
import type { BudgetLine } from "./budgetLine";
import { computeBudgetTotals, type BudgetTotals } from "./budgetTotals";

export type BudgetGroup = { category: string; lines: BudgetLine[]; totals: BudgetTotals };

const MAX_SUGGESTIONS = 8;

function getCategoryKey(category: string): string {
  return category.trim().toLowerCase();
}

export function isSameCategory(first: string, second: string): boolean {
  return getCategoryKey(first) === getCategoryKey(second);
}

/** Groups by category, ignoring case, with the largest forecast first. Lines keep their order. */
export function groupBudgetLines(lines: readonly BudgetLine[]): BudgetGroup[] {
  const groupsByKey = new Map<string, Omit<BudgetGroup, "totals">>();
  for (const line of lines) {
    const key = getCategoryKey(line.category);
    const group = groupsByKey.get(key) ?? { category: line.category, lines: [] };
    group.lines.push(line);
    groupsByKey.set(key, group);
  }
  return [...groupsByKey.values()]
    .map((group) => ({ ...group, totals: computeBudgetTotals(group.lines) }))
    .sort((first, second) => second.totals.forecastMinor - first.totals.forecastMinor);
}

/** The first distinct candidates, narrowed to those that contain `typedText` until it equals one. */
export function suggestCategories(candidates: readonly string[], typedText: string): string[] {
  const categories = uniqBy(candidates, getCategoryKey);
  const firstCategories = categories.slice(0, MAX_SUGGESTIONS);
  if (firstCategories.some((category) => isSameCategory(category, typedText))) {
    return firstCategories;
  }
  const query = normalizeSearchText(typedText.trim());
  return categories
    .filter((category) => normalizeSearchText(category).includes(query))
    .slice(0, MAX_SUGGESTIONS);
}
