import groupBy from "lodash/groupBy";
import type { BudgetLine } from "../budget/budgetLine";
import type { Cue } from "../cue/cue";
import type { Guest } from "../guest/guest";
import { scaleProgress, type ReportProgress } from "../progress";
import { buildSearchKey } from "../text/search";
import type { Instant } from "../time/zonedTime";
import { budgetList, type BudgetValues } from "./budget/budgetList";
import { isBudgetLineChanged } from "./budget/mergeBudgetLine";
import { cueList, type CueValues } from "./cues/cueList";
import { guestList, type GuestValues } from "./guests/guestList";
import { matchGuests } from "./guests/matchGuests";
import { mergeGuest } from "./guests/mergeGuest";
import type { ImportContext, ImportKind, ListResult } from "./listDefinition";
import { readList, type ImportOptions } from "./readList";

/** recordId is the existing record that the row matches. */
export type PlannedEntry = {
  rowNumber: number;
  change: "new" | "updated" | "unchanged";
  recordId?: string;
} & (
  | { kind: "guests"; values: GuestValues }
  | { kind: "cues"; values: CueValues }
  | { kind: "budget"; values: BudgetValues }
);

/** What an import would do to one event. */
export type ImportPlan = Omit<ListResult<unknown>, "entries"> & {
  entries: PlannedEntry[];
  counts: Record<PlannedEntry["change"], number>;
  /** The listed guests that no row matches. Walk-ins are on no list, so they are never missing. */
  missingGuests: Guest[];
};

export type EventRecords = {
  guests: readonly Guest[];
  cues: readonly Cue[];
  budgetLines: readonly BudgetLine[];
};

export type PlanRequest = {
  options: ImportOptions;
  context: ImportContext;
  records: EventRecords;
  reportProgress: ReportProgress;
};

type PartialPlan = Omit<ImportPlan, "counts">;

async function planGuests(request: PlanRequest): Promise<PartialPlan> {
  const { options, context, records, reportProgress } = request;
  const result = await readList(guestList, options, context, scaleProgress(reportProgress, 0, 0.5));
  const rows = result.entries.map(({ values }) => values);
  const guestsByRow = await matchGuests(
    rows,
    records.guests,
    scaleProgress(reportProgress, 0.5, 1),
  );
  const entries = result.entries.map(({ rowNumber, values }): PlannedEntry => {
    const guest = guestsByRow.get(values);
    if (guest === undefined) return { kind: "guests", rowNumber, values, change: "new" };
    const change = mergeGuest(guest, values) === guest ? "unchanged" : "updated";
    return { kind: "guests", rowNumber, values, change, recordId: guest.id };
  });
  const matchedGuests = new Set(guestsByRow.values());
  const missingGuests =
    rows.length === 0
      ? []
      : records.guests.filter((guest) => !guest.walkIn && !matchedGuests.has(guest));
  return { ...result, entries, missingGuests };
}

/** The returned function hands out each record once, in order, to the rows that have its key. */
function createRecordMatcher<Item>(
  records: readonly Item[],
  getKey: (record: Item) => string,
): (key: string) => Item | undefined {
  const recordsByKey = new Map(Object.entries(groupBy(records, getKey)));
  return (key) => recordsByKey.get(key)?.shift();
}

function getCueKey(title: string, plannedAt: Instant): string {
  return plannedAt + buildSearchKey([title]);
}

async function planCues(request: PlanRequest): Promise<PartialPlan> {
  const { options, context, records, reportProgress } = request;
  const result = await readList(cueList, options, context, reportProgress);
  const takeCue = createRecordMatcher(records.cues, (cue) =>
    getCueKey(cue.title, cue.originalPlannedAt),
  );
  const entries = result.entries.map(({ rowNumber, values }): PlannedEntry => {
    const cue = takeCue(getCueKey(values.title, values.plannedAt));
    return { kind: "cues", rowNumber, values, change: cue ? "unchanged" : "new" };
  });
  return { ...result, entries, missingGuests: [] };
}

function getBudgetKey({ category, label }: Pick<BudgetLine, "category" | "label">): string {
  return buildSearchKey([category, "\n", label]);
}

async function planBudget(request: PlanRequest): Promise<PartialPlan> {
  const { options, context, records, reportProgress } = request;
  const result = await readList(budgetList, options, context, reportProgress);
  const takeLine = createRecordMatcher(records.budgetLines, getBudgetKey);
  const entries = result.entries.map(({ rowNumber, values }): PlannedEntry => {
    const line = takeLine(getBudgetKey(values));
    if (line === undefined) return { kind: "budget", rowNumber, values, change: "new" };
    const change = isBudgetLineChanged(line, values) ? "updated" : "unchanged";
    return { kind: "budget", rowNumber, values, change, recordId: line.id };
  });
  return { ...result, entries, missingGuests: [] };
}

const PLANNERS = { guests: planGuests, cues: planCues, budget: planBudget };

export async function planImport(kind: ImportKind, request: PlanRequest): Promise<ImportPlan> {
  const plan = await PLANNERS[kind](request);
  const counts = { new: 0, updated: 0, unchanged: 0 };
  for (const { change } of plan.entries) counts[change]++;
  return { ...plan, counts };
}
