import type { PreviewDriver } from "../../browser/previewDriver";
import { AGENCY_IDS } from "../../samples/sampleIds";
import type { Scenario } from "../scenario";

function openTab({ openScreen }: PreviewDriver, eventId: string): Promise<void> {
  return openScreen("EventDetail", { eventId, tab: "Checklists" });
}

async function openChecklist(driver: PreviewDriver): Promise<void> {
  await openTab(driver, AGENCY_IDS.galaEvent);
  await driver.pressControl("Venue walk-through");
}

async function nameChecklist(driver: PreviewDriver): Promise<void> {
  await openTab(driver, AGENCY_IDS.emptyEvent);
  await driver.pressControl(driver.t("checklists.new"));
  await driver.fillField(driver.t("checklists.name"), driver.t("checklists.namePlaceholder"));
}

export const scenarios: Scenario[] = [
  { name: "checklists-tab", arrange: (driver) => openTab(driver, AGENCY_IDS.galaEvent) },
  { name: "checklists-empty", arrange: (driver) => openTab(driver, AGENCY_IDS.emptyEvent) },
  { name: "checklists-new", arrange: nameChecklist },
  {
    name: "checklists-no-items",
    async arrange(driver) {
      await nameChecklist(driver);
      await driver.pressControl(driver.t("checklists.create"));
    },
  },
  { name: "checklists-items", arrange: openChecklist },
  {
    name: "checklists-item-error",
    async arrange(driver) {
      await openChecklist(driver);
      await driver.fillField(driver.t("checklists.item.new"), "Spare batteries ".repeat(10));
      await driver.pressControl(driver.t("common.add"));
    },
  },
  {
    name: "checklists-item-menu",
    async arrange(driver) {
      await openChecklist(driver);
      await driver.pressControl(driver.t("common.moreFor", { name: "Cloakroom rails" }));
    },
  },
  {
    name: "checklists-menu",
    async arrange(driver) {
      await openChecklist(driver);
      await driver.pressControl(new RegExp(`^${driver.t("common.more")}$`));
    },
  },
];
