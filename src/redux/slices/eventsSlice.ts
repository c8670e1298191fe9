import type { PayloadAction } from "@reduxjs/toolkit";
import type { EventStatus } from "../../domain/event/event";
import { applyEventStatus } from "../../domain/event/eventStatus";
import type { Instant } from "../../domain/time/zonedTime";
import { createWorkspaceSlice } from "../workspace/createWorkspaceSlice";
import { findRecord, putRecords } from "../workspace/workspace";

export const eventsSlice = createWorkspaceSlice("events", {
  changeEventStatus(
    draft,
    { payload }: PayloadAction<{ eventId: string; status: EventStatus; now: Instant }>,
  ) {
    const event = findRecord(draft, "events", payload.eventId);
    if (event === undefined || event.status === payload.status) return;
    putRecords(draft, "events", [applyEventStatus(event, payload.status, payload.now)]);
  },
});

export const { changeEventStatus } = eventsSlice.actions;
