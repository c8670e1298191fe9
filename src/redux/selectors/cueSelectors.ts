import countBy from "lodash/countBy";
import type { Cue } from "../../domain/cue/cue";
import { sortCues } from "../../domain/cue/cueOrder";
import type { Incident } from "../../domain/incident/incident";
import { memoizeByReference } from "../../domain/memoizeByReference";
import { getRecords, type Workspace } from "../workspace/workspace";

const getSortedCues = memoizeByReference(sortCues);

export function selectSortedCues(workspace: Workspace, eventId: string): readonly Cue[] {
  return getSortedCues(getRecords(workspace, "cues", eventId));
}

const countByCueId = memoizeByReference((incidents: readonly Incident[]) => ({
  total: countBy(incidents, "cueId"),
  unresolved: countBy(
    incidents.filter(({ status }) => status !== "resolved"),
    "cueId",
  ),
}));

export function selectCueIncidentCount(
  workspace: Workspace,
  cue: Cue,
  scope: "total" | "unresolved",
): number {
  return countByCueId(getRecords(workspace, "incidents", cue.eventId))[scope][cue.id] ?? 0;
}

export function selectUnresolvedIncidentCount(workspace: Workspace, eventId: string): number {
  const incidents = getRecords(workspace, "incidents", eventId);
  return incidents.filter(({ status }) => status !== "resolved").length;
}
