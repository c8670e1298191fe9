import type { PreviewDriver } from "../../browser/previewDriver";
import { AGENCY_IDS } from "../../samples/sampleIds";
import type { Scenario } from "../scenario";

const GALA = { eventId: AGENCY_IDS.galaEvent };
// The comma tells the card from its menu button, whose Chinese label also starts with the name.
const GALA_CARD = "Autumn Gala,";

type Arrange = (driver: PreviewDriver) => Promise<void>;

function createListScenario(name: string, arrange?: Arrange): Scenario {
  return {
    name,
    async arrange(driver) {
      await driver.pressControl(driver.t("common.tabs.Events"), "tab");
      await arrange?.(driver);
    },
  };
}

function createMenuScenario(name: string, arrange?: Arrange): Scenario {
  return {
    name,
    async arrange(driver) {
      await driver.openScreen("EventDetail", GALA);
      await driver.pressControl(new RegExp(`^${driver.t("common.more")}$`));
      await arrange?.(driver);
    },
  };
}

function createEditorScenario(name: string, arrange?: Arrange): Scenario {
  return {
    name,
    async arrange(driver) {
      await driver.openScreen("EventEditor", GALA);
      await arrange?.(driver);
    },
  };
}

async function swipeGalaOpen({ page, findControl }: PreviewDriver): Promise<void> {
  const direction = (await page.locator("html").getAttribute("dir")) === "rtl" ? 1 : -1;
  await findControl(GALA_CARD).hover();
  const box = await findControl(GALA_CARD).boundingBox();
  if (box === null) throw new Error(`the card "${GALA_CARD}" has no bounding box`);
  await page.mouse.down();
  await page.mouse.move(box.x + box.width / 2 + direction * 140, box.y + box.height / 2, {
    steps: 8,
  });
  await page.mouse.up();
}

export const scenarios: Scenario[] = [
  createListScenario("events-list"),
  { ...createListScenario("events-list-empty"), isFreshInstall: true },
  createListScenario("events-list-swipe", swipeGalaOpen),
  createListScenario("events-list-selected", ({ pressControl }) => pressControl(GALA_CARD)),
  createListScenario("events-list-no-results", ({ fillField, t }) =>
    fillField(t("events.list.search"), "zzz"),
  ),
  createListScenario("events-list-archived", ({ pressControl, t }) =>
    pressControl(t("events.status.archived"), "radio"),
  ),
  createListScenario("events-list-clients", ({ pressControl, t }) =>
    pressControl(t("contacts.client.singular")),
  ),
  createListScenario("events-list-transfer", ({ pressControl, t }) =>
    pressControl(t("events.list.transfer")),
  ),
  {
    name: "events-overview-abroad",
    arrange: ({ openScreen }) => openScreen("EventDetail", { eventId: AGENCY_IDS.summitEvent }),
  },
  {
    name: "events-overview-draft",
    arrange: ({ openScreen }) => openScreen("EventDetail", { eventId: AGENCY_IDS.emptyEvent }),
  },
  {
    name: "events-last-tab",
    arrange: ({ openScreen }) => openScreen("EventDetail", { ...GALA, tab: "DayJ" }),
  },
  {
    name: "events-switched-tab",
    async arrange({ openScreen, pressControl, t }) {
      await openScreen("EventDetail", GALA);
      await pressControl(t("events.tabs.Tasks"), "tab");
      await pressControl(t("events.tabs.Budget"), "tab");
    },
  },
  createMenuScenario("events-menu"),
  createMenuScenario("events-overview-cancelled", ({ pressControl, t }) =>
    pressControl(t("events.actions.cancel")),
  ),
  createMenuScenario("events-duplicate", ({ pressControl, t }) =>
    pressControl(t("events.actions.duplicate")),
  ),
  createMenuScenario("events-delete", ({ pressControl, t }) => pressControl(t("common.delete"))),
  {
    name: "events-editor-errors",
    async arrange({ openScreen, setDateTime, pressControl, t }) {
      await openScreen("EventEditor", {});
      await setDateTime(t("events.editor.ends"), "2027-11-03T01:00");
      await pressControl(t("events.editor.save"));
    },
  },
  createEditorScenario("events-editor-people", ({ findControl, t }) =>
    findControl(t("events.editor.status")).scrollIntoViewIfNeeded(),
  ),
  createEditorScenario("events-editor-zones", ({ pressControl, t }) =>
    pressControl(t("events.editor.timeZone")),
  ),
  createEditorScenario("events-editor-suppliers", ({ pressControl, t }) =>
    pressControl(`${t("contacts.supplier.plural")}:`),
  ),
  createEditorScenario("events-editor-review", async ({ setDateTime, pressControl, t }) => {
    await setDateTime(t("events.editor.starts"), "2027-10-23T19:30");
    await pressControl(t("events.editor.save"));
  }),
  createEditorScenario("events-editor-new-client", async ({ pressControl, t }) => {
    await pressControl(`${t("contacts.client.singular")}:`);
    await pressControl(t("contacts.client.new"));
  }),
  createEditorScenario("events-editor-saving", async ({ page, fillField, pressControl, t }) => {
    await page.evaluate(
      () =>
        void (cuebookPreview.services.storage.onBeforeWrite = () => new Promise(() => undefined)),
    );
    await fillField(t("events.editor.venue"), "Orangerie");
    await pressControl(t("events.editor.save"));
  }),
  createEditorScenario(
    "events-editor-save-failed",
    async ({ page, fillField, pressControl, t }) => {
      await page.evaluate(() => void (cuebookPreview.services.storage.isFull = true));
      await fillField(t("events.editor.venue"), "Orangerie");
      await pressControl(t("events.editor.save"));
    },
  ),
];
