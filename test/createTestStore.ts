import { createHeadlessServices } from "../dev/createHeadlessServices";
import { buildSettings, DEFAULT_NOW } from "../dev/samples/builders";
import { storeWorkspace } from "../dev/samples/storeWorkspace";
import { createAppStore } from "../src/redux/store";
import { commitWorkspace } from "../src/redux/thunks/commitWorkspace";
import { loadWorkspace } from "../src/redux/thunks/loadWorkspace";
import { getWorkspaceData } from "../src/redux/workspace/workspace";

export function createStoreServices(options = {}) {
  return createHeadlessServices({ now: DEFAULT_NOW, ...options });
}

/** Launches a store on what `services` already holds, as after a restart. */
export async function launchStore(services) {
  const store = createAppStore(services);
  await store.dispatch(loadWorkspace());
  return {
    store,
    services,
    commit: (action) => store.dispatch(commitWorkspace(action)),
    getWorkspace: () => store.getState().workspace,
    getData: () => getWorkspaceData(store.getState().workspace),
  };
}

export async function createTestStore(records = {}, options = {}) {
  const services = createStoreServices(options);
  await storeWorkspace(services.storage, { settings: buildSettings(), ...records });
  return launchStore(services);
}
