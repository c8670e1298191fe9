import * as appTextModule from "../src/components/AppText";

/**
 * Call it before renderApp. The returned function runs `update` and resolves with the children of
 * every AppText that rendered meanwhile, which identifies the components that re-rendered.
 */
export function createRenderRecorder() {
  const AppText = jest.spyOn(appTextModule, "AppText");
  return async (update) => {
    AppText.mockClear();
    await update();
    return [...new Set(AppText.mock.calls.map(([{ children }]) => children))];
  };
}
