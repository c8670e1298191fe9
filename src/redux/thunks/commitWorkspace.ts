import type { UnknownAction } from "@reduxjs/toolkit";
import { replaceWorkspace } from "../rootState";
import type { AppThunk } from "../store";
import { reduceWorkspace } from "../workspace/reduceWorkspace";
import type { Workspace } from "../workspace/workspace";
import { deleteDetachedAttachments } from "./deleteAttachments";

/** `next` is `previous` when the action changed nothing. */
export type CommitResult = { previous: Workspace; next: Workspace };

/** The only write path. The state changes after storage does; a rejection leaves it as it was. */
export function commitWorkspace(action: UnknownAction): AppThunk<Promise<CommitResult>> {
  return (dispatch, getState, { services, repository, enqueueWrite }) =>
    enqueueWrite(async () => {
      const previous = getState().workspace;
      const next = reduceWorkspace(previous, action);
      if (next === previous) return { previous, next };

      await repository.saveWorkspace(next);
      dispatch(replaceWorkspace(next));

      // A cleanup error never fails a commit: the next commit or launch repeats the cleanup.
      await repository.deleteObsoleteChunks().catch(console.warn);
      await deleteDetachedAttachments(services.fileSystem, previous, next).catch(console.warn);
      return { previous, next };
    });
}
