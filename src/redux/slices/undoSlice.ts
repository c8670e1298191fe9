import type { PayloadAction } from "@reduxjs/toolkit";
import type { Instant } from "../../domain/time/zonedTime";
import {
  ENTITY_TYPES,
  getEventId,
  type Entity,
  type EntityType,
} from "../../domain/workspace/entities";
import { revertRecord } from "../../domain/workspace/revertRecord";
import { createWorkspaceSlice } from "../workspace/createWorkspaceSlice";
import type { WorkspaceChange } from "../workspace/diffWorkspaces";
import {
  findRecord,
  getRecords,
  getRecordsById,
  putRecords,
  removeRecords,
  type Workspace,
} from "../workspace/workspace";

type Revision = { current: Entity | undefined; reverted: Entity | undefined };

function computeRevision(draft: Workspace, change: WorkspaceChange, now: Instant): Revision[] {
  const record = change.after ?? change.before;
  if (record === undefined) return [];
  const eventId = getEventId(record);
  if (eventId !== undefined && findRecord(draft, "events", eventId) === undefined) return [];
  const current = getRecordsById(draft, change.type, eventId).get(record.id);
  const reverted = revertRecord(change, current, now);
  return reverted === current ? [] : [{ current, reverted }];
}

function isRunningCue(record: Entity | undefined): boolean {
  return record !== undefined && "status" in record && record.status === "running";
}

/** Drops the revisions that would resume a cue while a cue started since then is running. */
function keepSingleRunningCue(draft: Workspace, revisions: Revision[]): Revision[] {
  const stoppedIds = new Set(
    revisions.filter(({ reverted }) => !isRunningCue(reverted)).map(({ current }) => current?.id),
  );
  return revisions.filter(({ current, reverted }) => {
    if (reverted === undefined || !isRunningCue(reverted) || isRunningCue(current)) return true;
    const cues = getRecords(draft, "cues", getEventId(reverted));
    return !cues.some((cue) => isRunningCue(cue) && !stoppedIds.has(cue.id));
  });
}

function applyRevisions(draft: Workspace, type: EntityType, revisions: Revision[]): void {
  const removedRecords = revisions.flatMap(({ current, reverted }) =>
    current && (!reverted || getEventId(reverted) !== getEventId(current)) ? [current] : [],
  );
  removeRecords(draft, type, removedRecords);
  putRecords(
    draft,
    type,
    revisions.flatMap(({ reverted }) => reverted ?? []),
  );
}

export const undoSlice = createWorkspaceSlice("undo", {
  revertChanges(draft, { payload }: PayloadAction<{ changes: WorkspaceChange[]; now: Instant }>) {
    for (const type of ENTITY_TYPES) {
      const revisions = payload.changes
        .filter((change) => change.type === type)
        .flatMap((change) => computeRevision(draft, change, payload.now));
      applyRevisions(
        draft,
        type,
        type === "cues" ? keepSingleRunningCue(draft, revisions) : revisions,
      );
    }
  },
});

export const { revertChanges } = undoSlice.actions;
