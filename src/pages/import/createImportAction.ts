import type { UnknownAction } from "@reduxjs/toolkit";
import type { ImportPlan } from "../../domain/import/importPlan";
import type { ImportKind } from "../../domain/import/listDefinition";
import type { Instant } from "../../domain/time/zonedTime";
import { importBudgetLines, importCues, importGuests } from "../../redux/slices/importsSlice";

type ImportRequest = {
  kind: ImportKind;
  plan: ImportPlan;
  eventId: string;
  removedGuestIds: readonly string[];
  now: Instant;
  createId: () => string;
};

/** Returns the one action that applies the whole plan. */
export function createImportAction(request: ImportRequest): UnknownAction {
  const { kind, plan, eventId, removedGuestIds, now, createId } = request;
  const rows = plan.entries
    .filter(({ change }) => change !== "unchanged")
    .map((entry) => ({ ...entry, id: entry.recordId ?? createId() }));
  switch (kind) {
    case "guests": {
      const guestRows = rows.filter((row) => row.kind === "guests");
      return importGuests({ eventId, rows: guestRows, removedGuestIds, now });
    }
    case "cues":
      return importCues({ eventId, rows: rows.filter((row) => row.kind === "cues"), now });
    case "budget": {
      const budgetRows = rows
        .filter((row) => row.kind === "budget")
        .map((row) => ({ ...row, newSupplierId: createId() }));
      return importBudgetLines({ eventId, rows: budgetRows, now });
    }
  }
}
