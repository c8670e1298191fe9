import type { PreviewDriver } from "../../browser/previewDriver";
import { AGENCY_IDS } from "../../samples/sampleIds";
import type { Scenario } from "../scenario";

const LIVE = { eventId: AGENCY_IDS.liveEvent };
const GALA = { eventId: AGENCY_IDS.galaEvent };
const EMPTY = { eventId: AGENCY_IDS.emptyEvent };

function advanceMinutes({ page }: PreviewDriver, minuteCount: number): Promise<void> {
  return page.evaluate((count) => cuebookPreview.services.clock.advanceMinutes(count), minuteCount);
}

function pressStart({ pressControl, t }: PreviewDriver): Promise<void> {
  return pressControl(t("liveConsole.controls.start", { title: "" }));
}

/** Matches the whole name, because the guests' menu buttons on a tablet start with it. */
function openConsoleMenu({ pressControl, t }: PreviewDriver): Promise<void> {
  return pressControl(new RegExp(`^${t("common.more")}$`));
}

function fillStorage({ page }: PreviewDriver): Promise<void> {
  return page.evaluate(() => void (cuebookPreview.services.storage.isFull = true));
}

async function startRehearsal(driver: PreviewDriver): Promise<void> {
  await driver.openScreen("Console", GALA);
  await pressStart(driver);
  await driver.pressControl(driver.t("liveConsole.start.startAnyway"));
}

async function submitNewCue({
  openScreen,
  fillField,
  pressControl,
  t,
}: PreviewDriver): Promise<void> {
  await openScreen("CueEditor", EMPTY);
  await fillField(t("cues.editor.title"), "Doors open");
  await pressControl(t("cues.editor.save"));
}

/** Opens the console of the live event, then runs `arrange`. */
function createLiveScenario(name: string, arrange?: Scenario["arrange"]): Scenario {
  return {
    name,
    async arrange(driver) {
      await driver.openScreen("Console", LIVE);
      await arrange?.(driver);
    },
  };
}

export const scenarios: Scenario[] = [
  createLiveScenario("cues-console"),
  createLiveScenario("cues-console-warning", (driver) => advanceMinutes(driver, 6)),
  createLiveScenario("cues-console-overrun", async (driver) => {
    await advanceMinutes(driver, 58);
    await driver.findControl("Awards, part two").scrollIntoViewIfNeeded();
    await driver.page.getByRole("timer").scrollIntoViewIfNeeded();
  }),
  createLiveScenario("cues-console-earlier", async (driver) => {
    await advanceMinutes(driver, 58);
    await driver.pressControl(driver.t("liveConsole.showEarlier", { number: 4 }));
    await driver.findControl("Fireworks").scrollIntoViewIfNeeded();
  }),
  createLiveScenario("cues-console-undo", ({ pressControl, t }) =>
    pressControl(t("liveConsole.controls.done")),
  ),
  createLiveScenario("cues-console-save-failed", async (driver) => {
    await fillStorage(driver);
    await pressStart(driver);
  }),
  createLiveScenario("cues-delay", ({ pressControl, t }) =>
    pressControl(t("liveConsole.controls.delay")),
  ),
  createLiveScenario("cues-delay-custom", async ({ pressControl, t }) => {
    await pressControl(t("liveConsole.controls.delay"));
    await pressControl(t("liveConsole.delay.custom"));
  }),
  createLiveScenario("cues-delay-blocked", async (driver) => {
    await pressStart(driver);
    await driver.page.waitForTimeout(800);
    await pressStart(driver);
    await driver.pressControl(driver.t("liveConsole.controls.delay"));
  }),
  createLiveScenario("cues-suppliers", ({ pressControl, t }) =>
    pressControl(t("liveConsole.callSupplier")),
  ),
  createLiveScenario("cues-console-menu", openConsoleMenu),
  createLiveScenario("cues-console-reset", async (driver) => {
    const { pressControl, t } = driver;
    await openConsoleMenu(driver);
    await pressControl(t("liveConsole.reset.action"));
  }),
  createLiveScenario("cues-console-completed", async (driver) => {
    const { pressControl, t } = driver;
    await openConsoleMenu(driver);
    await pressControl(t("liveConsole.complete.action"));
    await pressControl(t("liveConsole.complete.action"));
  }),
  { name: "cues-console-upcoming", arrange: ({ openScreen }) => openScreen("Console", GALA) },
  {
    name: "cues-console-start-early",
    async arrange(driver) {
      await driver.openScreen("Console", GALA);
      await pressStart(driver);
    },
  },
  { name: "cues-console-rehearsal", arrange: startRehearsal },
  {
    name: "cues-console-rehearsed",
    async arrange(driver) {
      await startRehearsal(driver);
      await driver.pressControl(driver.t("liveConsole.controls.done"));
      await driver.pressControl(driver.t("common.back"));
      await driver.openScreen("Console", GALA);
    },
  },
  {
    name: "cues-console-finished",
    async arrange(driver) {
      await submitNewCue(driver);
      await driver.findInput(driver.t("cues.editor.title")).waitFor({ state: "hidden" });
      await driver.openScreen("Console", EMPTY);
      await pressStart(driver);
      await driver.pressControl(driver.t("liveConsole.start.confirmAndStart"));
      await driver.pressControl(driver.t("liveConsole.controls.done"));
    },
  },
  {
    name: "cues-suppliers-empty",
    async arrange({ openScreen, pressControl, t }) {
      await openScreen("Console", EMPTY);
      await pressControl(t("liveConsole.callSupplier"));
    },
  },
  {
    name: "cues-editor-save-failed",
    async arrange(driver) {
      await fillStorage(driver);
      await submitNewCue(driver);
    },
  },
  { name: "cues-console-empty", arrange: ({ openScreen }) => openScreen("Console", EMPTY) },
  {
    name: "cues-day-j",
    arrange: ({ openScreen }) => openScreen("EventDetail", { ...LIVE, tab: "DayJ" }),
  },
  {
    name: "cues-day-j-empty",
    arrange: ({ openScreen }) => openScreen("EventDetail", { ...EMPTY, tab: "DayJ" }),
  },
  { name: "cues-list", arrange: ({ openScreen }) => openScreen("RunOfShow", GALA) },
  { name: "cues-list-empty", arrange: ({ openScreen }) => openScreen("RunOfShow", EMPTY) },
  {
    name: "cues-list-menu",
    async arrange({ openScreen, pressControl, t }) {
      await openScreen("RunOfShow", LIVE);
      await pressControl(t("common.moreFor", { name: "Starter served" }));
    },
  },
  {
    name: "cues-editor",
    async arrange({ openScreen, pressControl }) {
      await openScreen("RunOfShow", GALA);
      await pressControl("Welcome speech,");
    },
  },
  {
    name: "cues-editor-errors",
    async arrange({ openScreen, fillField, pressControl, setDateTime, t }) {
      await openScreen("CueEditor", GALA);
      await setDateTime(t("cues.editor.plannedAt"), "2027-10-18");
      await fillField(t("cues.editor.duration"), "2000");
      await pressControl(t("cues.editor.save"));
    },
  },
];
