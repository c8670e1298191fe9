import type { BudgetLine } from "../../domain/budget/budgetLine";
import type { Contact } from "../../domain/contact/contact";
import type { Cue } from "../../domain/cue/cue";
import type { AgencyEvent } from "../../domain/event/event";
import type { Guest } from "../../domain/guest/guest";
import type { Incident } from "../../domain/incident/incident";
import { getRecords, getRecordsById, type Workspace } from "../workspace/workspace";
import { selectSortedCues } from "./cueSelectors";

export type ReportRecords = {
  event: AgencyEvent;
  contactsById: ReadonlyMap<string, Contact>;
  /** In run-of-show order. */
  cues: readonly Cue[];
  guests: readonly Guest[];
  budgetLines: readonly BudgetLine[];
  incidents: readonly Incident[];
};

/** Each field keeps its reference until it changes, so compare the result with shallowEqual. */
export function selectReportRecords(workspace: Workspace, event: AgencyEvent): ReportRecords {
  return {
    event,
    contactsById: getRecordsById(workspace, "contacts"),
    cues: selectSortedCues(workspace, event.id),
    guests: getRecords(workspace, "guests", event.id),
    budgetLines: getRecords(workspace, "budgetLines", event.id),
    incidents: getRecords(workspace, "incidents", event.id),
  };
}
