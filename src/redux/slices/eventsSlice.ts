import type { PayloadAction } from "@reduxjs/toolkit";
import difference from "lodash/difference";
import { endCue } from "../../domain/cue/cueActions";
import { findRunningCue } from "../../domain/cue/cueOrder";
import type { EventCopy } from "../../domain/event/copyEvent";
import type { AgencyEvent, EventStatus } from "../../domain/event/event";
import { applyEventEdit } from "../../domain/event/eventEdit";
import type { EventRecords } from "../../domain/event/eventRecords";
import { applyEventStatus } from "../../domain/event/eventStatus";
import type { Instant } from "../../domain/time/zonedTime";
import { EVENT_ENTITY_TYPES, type Entity, type EntityType } from "../../domain/workspace/entities";
import { selectEventRecords, selectRehearsedEventIds } from "../selectors/eventSelectors";
import { createWorkspaceSlice } from "../workspace/createWorkspaceSlice";
import {
  findRecord,
  getRecords,
  putRecords,
  removeRecords,
  type Workspace,
} from "../workspace/workspace";

type StatusChange = { eventId: string; status: EventStatus; now: Instant };

type EventUpdate = {
  eventId: string;
  /** Only the fields that the user edited. */
  fields: Partial<AgencyEvent>;
  /** Makes pending cues follow a change of the start time. */
  shiftsCues: boolean;
  now: Instant;
};

/** An event that leaves "live" also ends its running cue. */
function setEventStatus(draft: Workspace, { eventId, status, now }: StatusChange): void {
  const event = findRecord(draft, "events", eventId);
  if (event === undefined || event.status === status) return;
  putRecords(draft, "events", [applyEventStatus(event, status, now)]);

  const runningCue = findRunningCue(getRecords(draft, "cues", eventId));
  if (runningCue !== undefined && event.status === "live") {
    putRecords(draft, "cues", [endCue(runningCue, "done", now)]);
  }
}

export const eventsSlice = createWorkspaceSlice("events", {
  addEvent(draft, { payload: event }: PayloadAction<AgencyEvent>) {
    putRecords(draft, "events", [event]);
  },

  addEventCopy(draft, { payload: copy }: PayloadAction<EventCopy>) {
    putRecords(draft, "events", [copy.event]);
    putRecords(draft, "tasks", copy.tasks);
    putRecords(draft, "checklists", copy.checklists);
    putRecords(draft, "budgetLines", copy.budgetLines);
    putRecords(draft, "cues", copy.cues);
  },

  updateEvent(draft, { payload }: PayloadAction<EventUpdate>) {
    const { eventId, shiftsCues, now } = payload;
    const previous = findRecord(draft, "events", eventId);
    if (previous === undefined) return;
    const { status, ...fields } = payload.fields;
    const next = { ...previous, ...fields, updatedAt: now };
    const records = selectEventRecords(draft, eventId);
    const editedRecords = applyEventEdit(records, { previous, next, now }, shiftsCues);

    putRecords(draft, "events", [next]);
    for (const type of Object.keys(records) as (keyof EventRecords)[]) {
      putRecords<EntityType>(draft, type, difference<Entity>(editedRecords[type], records[type]));
    }
    if (status !== undefined) setEventStatus(draft, { eventId, status, now });
  },

  changeEventStatus(draft, { payload }: PayloadAction<StatusChange>) {
    setEventStatus(draft, payload);
  },

  /** `consoleEventIds` lists the events whose console is open, which stay live. */
  endRehearsals(draft, { payload }: PayloadAction<{ consoleEventIds: string[]; now: Instant }>) {
    const { consoleEventIds, now } = payload;
    for (const eventId of difference(selectRehearsedEventIds(draft, now), consoleEventIds)) {
      setEventStatus(draft, { eventId, status: "confirmed", now });
    }
  },

  deleteEvent(draft, { payload: { eventId } }: PayloadAction<{ eventId: string }>) {
    const event = findRecord(draft, "events", eventId);
    if (event === undefined) return;
    for (const type of EVENT_ENTITY_TYPES) {
      removeRecords(draft, type, getRecords(draft, type, eventId));
    }
    removeRecords(draft, "events", [event]);
  },
});

export const {
  addEvent,
  addEventCopy,
  updateEvent,
  changeEventStatus,
  endRehearsals,
  deleteEvent,
} = eventsSlice.actions;
