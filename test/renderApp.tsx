import { act, render, screen } from "@testing-library/react-native";
import { createFakeServices } from "../dev/createFakeServices";
import { buildSettings, DEFAULT_NOW } from "../dev/samples/builders";
import { storeWorkspace } from "../dev/samples/storeWorkspace";
import { App } from "../src/App";
import { createWorkspaceRepository } from "../src/redux/persistence/workspaceRepository";
import { getWorkspaceData } from "../src/redux/workspace/workspace";
import { navigationRef } from "../src/routes/navigationRef";

/** Lets pending promises, such as a commit, finish and render. */
export async function flushUpdates() {
  await act(() => new Promise((resolve) => setImmediate(resolve)));
}

async function launchApp(services) {
  render(<App services={services} />);
  await flushUpdates();
}

export async function openScreen(name, params?) {
  act(() => navigationRef.navigate(name, params));
  await flushUpdates();
}

type Options = {
  /** The stored records and settings. Without it, the app starts as a fresh install. */
  workspace?;
  /** The screen to open: [name, params]. */
  route?;
  now?;
  deviceLocale?;
  /** Changes the fakes before the app launches. */
  prepareServices?;
};

/** Renders the real app on fakes. */
export async function renderApp({
  workspace,
  route,
  now = DEFAULT_NOW,
  deviceLocale,
  prepareServices,
}: Options = {}) {
  const services = createFakeServices({ now, deviceLocale });
  if (workspace) {
    await storeWorkspace(services.storage, {
      ...workspace,
      settings: buildSettings(workspace.settings),
    });
  }
  await prepareServices?.(services);
  await launchApp(services);
  if (route) await openScreen(...route);

  return {
    services,
    /** What a restart would find. */
    async readStoredData() {
      return getWorkspaceData(
        await createWorkspaceRepository(services.storage, buildSettings).loadWorkspace(),
      );
    },
    async restartApp() {
      screen.unmount();
      await launchApp(services);
    },
  };
}
