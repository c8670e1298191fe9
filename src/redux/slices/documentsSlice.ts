import type { PayloadAction } from "@reduxjs/toolkit";
import type { EventDocument } from "../../domain/document/document";
import { createWorkspaceSlice } from "../workspace/createWorkspaceSlice";
import { findRecord, putRecords, removeRecords } from "../workspace/workspace";

export const documentsSlice = createWorkspaceSlice("documents", {
  saveDocument(draft, { payload: document }: PayloadAction<EventDocument>) {
    if (findRecord(draft, "events", document.eventId) === undefined) return;
    putRecords(draft, "documents", [document]);
  },

  deleteDocument(draft, { payload }: PayloadAction<{ eventId: string; documentId: string }>) {
    const document = findRecord(draft, "documents", payload.documentId, payload.eventId);
    if (document !== undefined) removeRecords(draft, "documents", [document]);
  },
});

export const { saveDocument, deleteDocument } = documentsSlice.actions;
