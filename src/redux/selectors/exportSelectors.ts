import sortBy from "lodash/sortBy";
import type { AgencyEvent } from "../../domain/event/event";
import type { ExportedEvent } from "../../domain/export/eventExport";
import { findRecord, getRecords, type Workspace } from "../workspace/workspace";
import { selectBudgetTotals } from "./budgetSelectors";

/** Earliest event first. Not memoized: call it when the user exports. */
export function collectExportedEvents(
  workspace: Workspace,
  events: readonly AgencyEvent[],
): ExportedEvent[] {
  return sortBy(events, "startAt").map((event) => ({
    event,
    clientName: findRecord(workspace, "contacts", event.clientId)?.company,
    totals: selectBudgetTotals(workspace, event.id),
    tasks: getRecords(workspace, "tasks", event.id),
  }));
}
