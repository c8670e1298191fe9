import type { PayloadAction } from "@reduxjs/toolkit";
import difference from "lodash/difference";
import type { Cue } from "../../domain/cue/cue";
import {
  canRunCues,
  endCue,
  isCueUnfinished,
  resetCues,
  revertToPending,
} from "../../domain/cue/cueActions";
import { applyDelay } from "../../domain/cue/cueDelay";
import { applyCueFields, insertCueCopy, type CueFields } from "../../domain/cue/cueEdit";
import { applyMove } from "../../domain/cue/cueMove";
import { findRunningCue } from "../../domain/cue/cueOrder";
import type { AgencyEvent } from "../../domain/event/event";
import { applyEventStatus } from "../../domain/event/eventStatus";
import type { Instant } from "../../domain/time/zonedTime";
import { selectSortedCues } from "../selectors/cueSelectors";
import { createWorkspaceSlice } from "../workspace/createWorkspaceSlice";
import {
  findRecord,
  getRecords,
  putRecords,
  removeRecords,
  type Workspace,
} from "../workspace/workspace";

type EventCommand = { eventId: string; now: Instant };
type CueCommand = EventCommand & { cueId: string };

function findCue(draft: Workspace, { eventId, cueId }: CueCommand): Cue | undefined {
  return findRecord(draft, "cues", cueId, eventId);
}

function findRunnableEvent(draft: Workspace, eventId: string): AgencyEvent | undefined {
  const event = findRecord(draft, "events", eventId);
  return event && canRunCues(event) ? event : undefined;
}

/** Passes the event's sorted cues to `update`, and stores the ones that it returns changed. */
function updateCues(
  draft: Workspace,
  eventId: string,
  update: (sortedCues: readonly Cue[]) => readonly Cue[],
): void {
  const sortedCues = selectSortedCues(draft, eventId);
  putRecords(draft, "cues", difference(update(sortedCues), sortedCues));
}

export const cuesSlice = createWorkspaceSlice("cues", {
  saveCue(draft, { payload }: PayloadAction<CueCommand & { fields: CueFields }>) {
    const { eventId, cueId, fields, now } = payload;
    if (findRecord(draft, "events", eventId) === undefined) return;
    updateCues(draft, eventId, (cues) => applyCueFields(cues, { id: cueId, eventId }, fields, now));
  },

  duplicateCue(draft, { payload }: PayloadAction<CueCommand & { copyId: string }>) {
    const { eventId, copyId, now } = payload;
    const source = findCue(draft, payload);
    if (source) updateCues(draft, eventId, (cues) => insertCueCopy(cues, source, copyId, now));
  },

  deleteCue(draft, { payload }: PayloadAction<CueCommand>) {
    const cue = findCue(draft, payload);
    if (cue === undefined) return;
    removeRecords(draft, "cues", [cue]);
    const unlinkedIncidents = getRecords(draft, "incidents", cue.eventId)
      .filter(({ cueId }) => cueId === cue.id)
      .map((incident) => ({ ...incident, cueId: undefined, updatedAt: payload.now }));
    putRecords(draft, "incidents", unlinkedIncidents);
  },

  moveCue(draft, { payload }: PayloadAction<CueCommand & { toIndex: number }>) {
    const { eventId, cueId, toIndex, now } = payload;
    updateCues(draft, eventId, (cues) => {
      const fromIndex = cues.findIndex(({ id }) => id === cueId);
      return applyMove(cues, fromIndex, toIndex, now);
    });
  },

  setCueFixed(draft, { payload }: PayloadAction<CueCommand & { isFixed: boolean }>) {
    const { isFixed, now } = payload;
    const cue = findCue(draft, payload);
    if (cue) putRecords(draft, "cues", [{ ...cue, isFixed, updatedAt: now }]);
  },

  startCue(draft, { payload }: PayloadAction<CueCommand>) {
    const { eventId, now } = payload;
    const event = findRunnableEvent(draft, eventId);
    const cue = findCue(draft, payload);
    if (event === undefined || cue?.status !== "pending") return;

    const runningCue = findRunningCue(getRecords(draft, "cues", eventId));
    if (runningCue) putRecords(draft, "cues", [endCue(runningCue, "done", now)]);
    putRecords(draft, "cues", [{ ...cue, status: "running", startedAt: now, updatedAt: now }]);
    if (event.status !== "live") {
      putRecords(draft, "events", [applyEventStatus(event, "live", now)]);
    }
  },

  finishCue(draft, { payload }: PayloadAction<CueCommand>) {
    const cue = findCue(draft, payload);
    if (cue?.status === "running") putRecords(draft, "cues", [endCue(cue, "done", payload.now)]);
  },

  skipCue(draft, { payload }: PayloadAction<CueCommand>) {
    const cue = findCue(draft, payload);
    if (cue && isCueUnfinished(cue)) {
      putRecords(draft, "cues", [endCue(cue, "skipped", payload.now)]);
    }
  },

  reopenCue(draft, { payload }: PayloadAction<CueCommand>) {
    const cue = findCue(draft, payload);
    if (cue && !isCueUnfinished(cue)) {
      putRecords(draft, "cues", [revertToPending(cue, payload.now)]);
    }
  },

  delayCues(draft, { payload }: PayloadAction<EventCommand & { delayMin: number }>) {
    const { eventId, delayMin, now } = payload;
    updateCues(draft, eventId, (cues) => applyDelay(cues, delayMin, now));
  },

  resetRunOfShow(draft, { payload: { eventId, now } }: PayloadAction<EventCommand>) {
    const event = findRunnableEvent(draft, eventId);
    if (event === undefined) return;
    updateCues(draft, eventId, (cues) => resetCues(cues, now));
    if (event.status === "live") {
      putRecords(draft, "events", [applyEventStatus(event, "confirmed", now)]);
    }
  },
});

export const {
  saveCue,
  duplicateCue,
  deleteCue,
  moveCue,
  setCueFixed,
  startCue,
  finishCue,
  skipCue,
  reopenCue,
  delayCues,
  resetRunOfShow,
} = cuesSlice.actions;
