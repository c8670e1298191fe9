import type { PreviewDriver } from "../../browser/previewDriver";
import { AGENCY_IDS } from "../../samples/sampleIds";
import type { Scenario } from "../scenario";

function openEditor({ openScreen }: PreviewDriver): Promise<void> {
  return openScreen("ReminderEditor", { eventId: AGENCY_IDS.galaEvent });
}

export const scenarios: Scenario[] = [
  { name: "reminders-list", arrange: ({ openScreen }) => openScreen("Reminders") },
  {
    name: "reminders-empty",
    isFreshInstall: true,
    arrange: ({ openScreen }) => openScreen("Reminders"),
  },
  {
    name: "reminders-delivered",
    async arrange({ openScreen, pressControl, t }) {
      await openScreen("Reminders");
      await pressControl(t("reminders.filter.delivered"), "radio");
    },
  },
  {
    name: "reminders-permission-denied",
    async arrange({ page, openScreen }) {
      await page.evaluate(() => (cuebookPreview.services.notifier.currentPermission = "denied"));
      await openScreen("Reminders");
    },
  },
  {
    name: "reminders-editor",
    async arrange({ openScreen, pressControl }) {
      await openScreen("Reminders");
      await pressControl("Confirm the head table");
    },
  },
  {
    name: "reminders-editor-past",
    async arrange(driver) {
      await openEditor(driver);
      await driver.setDateTime(driver.t("reminders.editor.fireAt"), "2027-10-01");
      await driver.pressControl(driver.t("reminders.editor.save"));
    },
  },
  {
    name: "reminders-editor-events",
    async arrange(driver) {
      await openEditor(driver);
      await driver.pressControl(`${driver.t("reminders.editor.event")}:`);
    },
  },
];
