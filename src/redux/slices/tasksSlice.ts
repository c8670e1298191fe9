import type { PayloadAction } from "@reduxjs/toolkit";
import type { Instant } from "../../domain/time/zonedTime";
import { createWorkspaceSlice } from "../workspace/createWorkspaceSlice";
import { findRecord, putRecords } from "../workspace/workspace";

type TaskAction<Fields = unknown> = PayloadAction<{ eventId: string; taskId: string } & Fields>;

export const tasksSlice = createWorkspaceSlice("tasks", {
  setTaskDone(draft, { payload }: TaskAction<{ done: boolean; now: Instant }>) {
    const { eventId, taskId, done, now } = payload;
    const task = findRecord(draft, "tasks", taskId, eventId);
    if (task === undefined || task.done === done) return;
    putRecords(draft, "tasks", [{ ...task, done, doneAt: done ? now : undefined }]);
  },
});

export const { setTaskDone } = tasksSlice.actions;
