import { INDEX_KEY } from "../../../src/redux/persistence/storageFormat";
import type { Scenario } from "../scenario";

// The preview writes to IndexedDB in the background.
const WRITE_DELAY_MS = 500;
const RELOAD_TIMEOUT_MS = 120_000;

function createIndexScenario(name: string, indexJson: string): Scenario {
  return {
    name,
    isFreshInstall: true,
    async arrange({ page, findControl, t }) {
      await page.evaluate(({ key, json }) => cuebookPreview.services.storage.setItem(key, json), {
        key: INDEX_KEY,
        json: indexJson,
      });
      await page.waitForTimeout(WRITE_DELAY_MS);
      await page.reload({ timeout: RELOAD_TIMEOUT_MS });
      await findControl(t("common.retry")).waitFor();
    },
  };
}

export const scenarios: Scenario[] = [
  createIndexScenario("launch-unreadable", "{"),
  createIndexScenario("launch-newer-version", '{"schemaVersion":99}'),
  {
    name: "launch-recovery",
    async arrange({ page, openScreen, findControl, t }) {
      // Missing params make the screen throw, and React logs the error that the boundary catches.
      await page.evaluate(() => void (console.error = () => undefined));
      await openScreen("ContactDetail");
      await findControl(t("launch.crash.reopen")).waitFor();
    },
  },
];
