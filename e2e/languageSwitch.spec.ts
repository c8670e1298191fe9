import { expect } from "@playwright/test";
import { createPreviewDriver } from "../dev/browser/previewDriver";
import { readStoredData } from "./support/device";
import { test } from "./support/fixtures";
import { goBack, openMainTab } from "./support/navigation";
import { createEvent } from "./support/planning";

async function getTabX({ findControl, t }, tabName) {
  return (await findControl(t(`common.tabs.${tabName}`), "tab").boundingBox()).x;
}

test("switching to Arabic restarts the app mirrored, with its data", async ({ installApp }) => {
  const app = await installApp({ language: "en", now: "2027-06-01T08:00:00.000Z" });
  const { page, pressControl } = app;
  await createEvent(app, { name: "Summer Party", start: "2027-06-12" });
  await goBack(app);
  const { events } = await readStoredData(app);
  expect(await getTabX(app, "Dashboard")).toBeLessThan(await getTabX(app, "Settings"));

  await openMainTab(app, "Settings");
  await pressControl("Language");
  await pressControl("العربية", "radio");
  await Promise.all([page.waitForEvent("load"), pressControl("Switch and restart")]);

  const arabicApp = createPreviewDriver(page, "ar");
  await expect(arabicApp.findControl("اليوم", "heading")).toBeVisible();
  await expect(arabicApp.findControl("Summer Party")).toBeVisible();
  expect(await getTabX(arabicApp, "Dashboard")).toBeGreaterThan(
    await getTabX(arabicApp, "Settings"),
  );
  expect(await readStoredData(arabicApp)).toMatchObject({ events, settings: { language: "ar" } });
});
