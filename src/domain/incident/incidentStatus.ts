import orderBy from "lodash/orderBy";
import type { Instant } from "../time/zonedTime";
import { INCIDENT_SEVERITIES, type Incident, type IncidentStatus } from "./incident";

type IncidentState = Pick<Incident, "severity" | "status">;

export function isIncidentPinned(incident: IncidentState): boolean {
  return incident.severity === "critical" && incident.status !== "resolved";
}

/** True when a save reports a critical incident, raises one to critical or reopens a critical one. */
export function isNewlyPinned(before: IncidentState | undefined, after: IncidentState): boolean {
  return isIncidentPinned(after) && (before === undefined || !isIncidentPinned(before));
}

/** Resolving sets resolvedAt, a later edit keeps it, and reopening clears it. */
export function computeResolvedAt(
  before: Incident | undefined,
  status: IncidentStatus,
  now: Instant,
): Instant | undefined {
  return status === "resolved" ? (before?.resolvedAt ?? now) : undefined;
}

/** Unresolved incidents first, by descending severity, then resolved ones. Ties are newest first. */
export function sortIncidents(incidents: readonly Incident[]): Incident[] {
  return orderBy(
    incidents,
    [
      ({ status, severity }) =>
        status === "resolved" ? -1 : INCIDENT_SEVERITIES.indexOf(severity),
      ({ occurredAt }) => occurredAt,
    ],
    ["desc", "desc"],
  );
}
