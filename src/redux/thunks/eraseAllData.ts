import type { AppThunk } from "../store";
import { deleteOrphanAttachments } from "./deleteAttachments";
import { loadWorkspace } from "./loadWorkspace";
import { syncNotifications } from "./syncNotifications";

/**
 * Removes the records, then the files, the cached copies and the notifications.
 * Rejects when any of them remains. The state then still matches storage, and a retry is safe.
 */
export function eraseAllData(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services, repository, enqueueWrite }) => {
    const { fileSystem, notifier } = services;
    const erasure = enqueueWrite(async () => {
      const emptyWorkspace = await repository.eraseWorkspace();
      await deleteOrphanAttachments(fileSystem, emptyWorkspace);
      await fileSystem.clearCache();
      await notifier.dismissDelivered();
    });
    // A failure can come before or after the commit point, so the state is read back from storage.
    // The read is queued at once, so that no commit of the old state can come in between.
    const reload = dispatch(loadWorkspace());
    try {
      await erasure;
    } finally {
      await reload;
      await dispatch(syncNotifications());
    }
  };
}
