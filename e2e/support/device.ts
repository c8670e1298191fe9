import { readFile } from "node:fs/promises";
import { createFakeStorage } from "../../dev/fakeStorage";
import { buildSettings } from "../../dev/samples/builders";
import { createWorkspaceRepository } from "../../src/redux/persistence/workspaceRepository";
import { getWorkspaceData } from "../../src/redux/workspace/workspace";

export function setClock({ page }, now) {
  return page.evaluate((instant) => cuebookPreview.services.clock.setNow(instant), now);
}

/** Returns the records and settings that the next launch would load. */
export async function readStoredData({ page }) {
  const entries = await page.evaluate(() => [...cuebookPreview.services.storage.values]);
  const repository = createWorkspaceRepository(createFakeStorage(new Map(entries)), buildSettings);
  return getWorkspaceData(await repository.loadWorkspace());
}

export function listPendingNotifications({ page }) {
  return page.evaluate(() =>
    cuebookPreview.services.notifier.listPending().map(({ title, fireAt }) => ({ title, fireAt })),
  );
}

/** Runs `action`, and returns the bytes of the file that it saves or shares. */
export async function captureFile({ page }, action) {
  const [download] = await Promise.all([page.waitForEvent("download"), action()]);
  return readFile(await download.path());
}

export async function restartApp({ page }) {
  // The preview writes to IndexedDB asynchronously. A read completes after every earlier write.
  await page.evaluate(
    () =>
      new Promise((resolve) => {
        const request = indexedDB.open("cuebook-storage");
        request.onsuccess = () => {
          const store = request.result.transaction("entries").objectStore("entries");
          store.count().onsuccess = () => resolve(undefined);
        };
      }),
  );
  await page.reload();
}
