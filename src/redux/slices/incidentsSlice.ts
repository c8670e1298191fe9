import type { PayloadAction } from "@reduxjs/toolkit";
import type { IncidentDetails } from "../../domain/incident/incident";
import { computeResolvedAt } from "../../domain/incident/incidentStatus";
import type { Instant } from "../../domain/time/zonedTime";
import { createWorkspaceSlice } from "../workspace/createWorkspaceSlice";
import { linkSupplier } from "../workspace/linkSupplier";
import { findRecord, putRecords, removeRecords } from "../workspace/workspace";

type IncidentKey = { eventId: string; incidentId: string };
type IncidentEdit = IncidentKey & { details: IncidentDetails; now: Instant };

export const incidentsSlice = createWorkspaceSlice("incidents", {
  /** Drops a link to a cue or a supplier that was deleted while the editor was open. */
  saveIncident(draft, { payload }: PayloadAction<IncidentEdit>) {
    const { eventId, incidentId, details, now } = payload;
    if (findRecord(draft, "events", eventId) === undefined) return;
    const before = findRecord(draft, "incidents", incidentId, eventId);
    const supplierId = findRecord(draft, "contacts", details.supplierId)?.id;
    putRecords(draft, "incidents", [
      {
        ...details,
        id: incidentId,
        eventId,
        cueId: findRecord(draft, "cues", details.cueId, eventId)?.id,
        supplierId,
        reportedAt: before?.reportedAt ?? now,
        resolvedAt: computeResolvedAt(before, details.status, now),
        updatedAt: now,
      },
    ]);
    linkSupplier(draft, eventId, supplierId);
  },

  deleteIncident(draft, { payload: { eventId, incidentId } }: PayloadAction<IncidentKey>) {
    const incident = findRecord(draft, "incidents", incidentId, eventId);
    if (incident !== undefined) removeRecords(draft, "incidents", [incident]);
  },
});

export const { saveIncident, deleteIncident } = incidentsSlice.actions;
