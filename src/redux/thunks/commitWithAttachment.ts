import type { UnknownAction } from "@reduxjs/toolkit";
import type { AppThunk } from "../store";
import { commitWorkspace, type CommitResult } from "./commitWorkspace";
import { deleteUnlessReferenced } from "./deleteAttachments";

/**
 * Copies `sourceUri` to the attachment `fileName`, then commits the `action` that references it.
 * Neither remains without the other. `sourceUri` is kept, so that a failed save can be retried.
 */
export function commitWithAttachment(
  action: UnknownAction,
  sourceUri: string,
  fileName: string,
): AppThunk<Promise<CommitResult>> {
  return async (dispatch, getState, { services: { fileSystem } }) => {
    try {
      await fileSystem.copyFile(sourceUri, fileSystem.getAttachmentUri(fileName));
      return await dispatch(commitWorkspace(action));
    } finally {
      await deleteUnlessReferenced(fileSystem, [fileName], getState().workspace).catch(
        console.warn,
      );
    }
  };
}
