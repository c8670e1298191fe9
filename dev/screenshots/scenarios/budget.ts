import type { PreviewDriver } from "../../browser/previewDriver";
import { AGENCY_IDS } from "../../samples/sampleIds";
import type { Scenario } from "../scenario";

function openBudget(
  { openScreen }: PreviewDriver,
  eventId: string = AGENCY_IDS.galaEvent,
): Promise<void> {
  return openScreen("EventDetail", { eventId, tab: "Budget" });
}

async function openLine(driver: PreviewDriver, label: string): Promise<void> {
  await openBudget(driver);
  await driver.pressControl(label);
}

export const scenarios: Scenario[] = [
  { name: "budget-tab", arrange: (driver) => openBudget(driver) },
  {
    name: "budget-tab-end",
    async arrange(driver) {
      await openBudget(driver);
      await driver.findControl("Hall hire").hover();
      await driver.page.mouse.wheel(0, 2_000);
    },
  },
  { name: "budget-tab-kwd", arrange: (driver) => openBudget(driver, AGENCY_IDS.summitEvent) },
  { name: "budget-empty", arrange: (driver) => openBudget(driver, AGENCY_IDS.emptyEvent) },
  {
    name: "budget-marked-paid",
    async arrange(driver) {
      await openBudget(driver);
      await driver.pressControl(driver.t("budget.due.markPaid"));
    },
  },
  { name: "budget-editor", arrange: (driver) => openLine(driver, "Seated dinner") },
  {
    name: "budget-editor-errors",
    async arrange({ openScreen, fillField, pressControl, t }) {
      await openScreen("BudgetLineEditor", { eventId: AGENCY_IDS.emptyEvent });
      await fillField(t("budget.editor.planned"), "-200");
      await fillField(t("budget.editor.actual"), "12.3456");
      await pressControl(t("budget.editor.save"));
    },
  },
  {
    name: "budget-editor-suppliers",
    async arrange(driver) {
      await openLine(driver, "Seated dinner");
      await driver.pressControl(`${driver.t("contacts.supplier.singular")}:`);
    },
  },
  {
    name: "budget-editor-payments",
    async arrange(driver) {
      await openLine(driver, "Seated dinner");
      await driver.findControl(driver.t("budget.payments.add")).scrollIntoViewIfNeeded();
    },
  },
  {
    name: "budget-payment-sheet",
    async arrange(driver) {
      await openLine(driver, "Champagne and bar");
      await driver.pressControl(driver.t("budget.payments.add"));
    },
  },
  {
    name: "budget-payment-edit",
    async arrange(driver) {
      await openLine(driver, "Seated dinner");
      await driver.pressControl("Balance,");
    },
  },
  {
    name: "budget-editor-saving",
    async arrange(driver) {
      await openLine(driver, "Seated dinner");
      await driver.fillField(driver.t("budget.editor.actual"), "44000");
      await driver.page.evaluate(() => {
        cuebookPreview.services.storage.onBeforeWrite = () => new Promise(() => undefined);
      });
      await driver.pressControl(driver.t("budget.editor.save"));
    },
  },
  {
    name: "budget-editor-save-failed",
    async arrange(driver) {
      await openLine(driver, "Seated dinner");
      await driver.fillField(driver.t("budget.editor.actual"), "44000");
      await driver.page.evaluate(() => (cuebookPreview.services.storage.isFull = true));
      await driver.pressControl(driver.t("budget.editor.save"));
    },
  },
];
