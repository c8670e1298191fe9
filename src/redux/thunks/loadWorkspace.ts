import { NewerWorkspaceError } from "../persistence/storageFormat";
import { replaceWorkspace, setLoadStatus } from "../rootState";
import type { AppThunk } from "../store";
import { deleteOrphanAttachments } from "./deleteAttachments";

export function loadWorkspace(): AppThunk<Promise<void>> {
  return (dispatch, getState, { services, repository, enqueueWrite }) =>
    enqueueWrite(async () => {
      try {
        dispatch(replaceWorkspace(await repository.loadWorkspace()));
      } catch (error) {
        console.warn(error);
        dispatch(
          setLoadStatus(error instanceof NewerWorkspaceError ? "newerVersion" : "unreadable"),
        );
        return;
      }
      // An interrupted session leaves files behind, and exports stay cached for their receivers.
      await deleteOrphanAttachments(services.fileSystem, getState().workspace).catch(console.warn);
      await services.fileSystem.clearCache().catch(console.warn);
    });
}
