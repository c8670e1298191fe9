import type { EventDocument } from "../../domain/document/document";
import { saveDocument } from "../slices/documentsSlice";
import type { AppThunk } from "../store";
import { findRecord } from "../workspace/workspace";
import { commitWorkspace } from "./commitWorkspace";

/** Copies the file to document.localPath, then commits the record. Neither remains without the other. */
export function attachDocument(
  document: EventDocument,
  sourceUri: string,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services: { fileSystem } }) => {
    const attachmentUri = fileSystem.getAttachmentUri(document.localPath);
    try {
      await fileSystem.copyFile(sourceUri, attachmentUri);
      await dispatch(commitWorkspace(saveDocument(document)));
    } finally {
      const stored = findRecord(getState().workspace, "documents", document.id, document.eventId);
      if (stored?.localPath !== document.localPath) {
        await fileSystem.deleteFile(attachmentUri).catch(console.warn);
      }
    }
  };
}
