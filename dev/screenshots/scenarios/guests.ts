import type { PreviewDriver } from "../../browser/previewDriver";
import { AGENCY_IDS } from "../../samples/sampleIds";
import type { Scenario } from "../scenario";

const eventId = AGENCY_IDS.liveEvent;

async function searchGuests(driver: PreviewDriver, query: string): Promise<void> {
  await driver.openScreen("CheckIn", { eventId });
  await driver.fillField(driver.t("guests.search"), query);
}

async function scanTicket(driver: PreviewDriver, code: string): Promise<void> {
  await searchGuests(driver, code);
  await driver.page.keyboard.press("Enter");
}

async function openGuestDetails(driver: PreviewDriver, ticketCode: string): Promise<void> {
  await searchGuests(driver, ticketCode);
  await driver.findControl(new RegExp(`^${driver.t("guests.status.all")} .$`), "radio").waitFor();
  await driver.pressControl(new RegExp(driver.t("common.moreFor", { name: ".+" })));
}

function createTapScenario(name: string, getLabel: (driver: PreviewDriver) => string): Scenario {
  return {
    name,
    async arrange(driver) {
      await driver.openScreen("CheckIn", { eventId });
      await driver.pressControl(getLabel(driver));
    },
  };
}

export const scenarios: Scenario[] = [
  { name: "guests-list", arrange: ({ openScreen }) => openScreen("CheckIn", { eventId }) },
  {
    name: "guests-empty",
    arrange: ({ openScreen }) => openScreen("CheckIn", { eventId: AGENCY_IDS.emptyEvent }),
  },
  {
    name: "guests-before-doors",
    arrange: ({ openScreen }) => openScreen("CheckIn", { eventId: AGENCY_IDS.galaEvent }),
  },
  {
    name: "guests-checked-in",
    async arrange(driver) {
      await searchGuests(driver, "helene m");
      await driver.pressControl(new RegExp(`^Hélène.*${driver.t("guests.notArrived")}`));
    },
  },
  { name: "guests-already-checked-in", arrange: (driver) => scanTicket(driver, "00001") },
  { name: "guests-no-result", arrange: (driver) => searchGuests(driver, "Yuki Tanaka") },
  {
    name: "guests-hidden-by-filter",
    async arrange(driver) {
      await searchGuests(driver, "00001");
      await driver.pressControl(driver.t("guests.status.expected"), "radio");
    },
  },
  {
    name: "guests-save-failed",
    async arrange(driver) {
      await driver.page.evaluate(() => void (cuebookPreview.services.storage.isFull = true));
      await scanTicket(driver, "00600");
    },
  },
  {
    name: "guests-shared-ticket",
    async arrange(driver) {
      const { openScreen, fillField, pressControl, t } = driver;
      await openScreen("GuestEditor", { eventId });
      await fillField(t("guests.editor.name"), "Yuki Tanaka");
      await fillField(t("guests.editor.ticketCode"), "00001");
      await fillField(t("common.notes"), "Table 4, no shellfish");
      await pressControl(t("guests.editor.save"));
      await driver.findControl(t("common.undo")).waitFor();
      await scanTicket(driver, "00001");
    },
  },
  { name: "guests-details-arrived", arrange: (driver) => openGuestDetails(driver, "00002") },
  { name: "guests-details-expected", arrange: (driver) => openGuestDetails(driver, "00600") },
  createTapScenario("guests-walk-in", ({ t }) => t("guests.walkIn.add")),
  createTapScenario("guests-groups", ({ t }) => t("guests.editor.group")),
  {
    name: "guests-menu",
    async arrange({ openScreen, pressControl, t }) {
      await openScreen("CheckIn", { eventId });
      await pressControl(new RegExp(`^${t("common.more")}$`));
    },
  },
  {
    name: "guests-editor-errors",
    async arrange({ openScreen, pressControl, t }) {
      await openScreen("GuestEditor", { eventId });
      await pressControl(t("guests.editor.save"));
    },
  },
];
