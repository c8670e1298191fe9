import type { KeyValueStorage } from "../../src/domain/ports/storage";
import type { Settings } from "../../src/domain/settings/settings";
import type { RecordsByType } from "../../src/domain/workspace/entities";
import { createWorkspaceRepository } from "../../src/redux/persistence/workspaceRepository";
import { createWorkspace } from "../../src/redux/workspace/workspace";

/** Writes a workspace in the app's own storage format, so that the app loads it as any other. */
export function storeWorkspace(
  storage: KeyValueStorage,
  data: Partial<RecordsByType> & { settings: Settings },
): Promise<void> {
  return createWorkspaceRepository(storage, () => data.settings).saveWorkspace(
    createWorkspace(data),
  );
}
