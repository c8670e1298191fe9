import { createFakeClock } from "../dev/fakeClock";
import { createFakeFileSystem } from "../dev/fakeFileSystem";
import { createFakeNotifier } from "../dev/fakeNotifier";
import { createFakeStorage } from "../dev/fakeStorage";
import { buildSettings, DEFAULT_NOW } from "../dev/samples/builders";
import { createSequentialId } from "../dev/samples/createSequentialId";
import { storeWorkspace } from "../dev/samples/storeWorkspace";
import { createAppStore } from "../src/redux/store";
import { commitWorkspace } from "../src/redux/thunks/commitWorkspace";
import { loadWorkspace } from "../src/redux/thunks/loadWorkspace";
import { getWorkspaceData } from "../src/redux/workspace/workspace";

/** The fakes that need no React Native, for tests in the plain Node project. */
export function createStoreServices({ now = DEFAULT_NOW } = {}) {
  const clock = createFakeClock(now);
  return {
    clock,
    storage: createFakeStorage(),
    fileSystem: createFakeFileSystem(),
    notifier: createFakeNotifier(clock),
    createId: createSequentialId,
    localization: { getDeviceLocale: () => ({ languageTag: "en-FR", timeZone: "Europe/Paris" }) },
  };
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
