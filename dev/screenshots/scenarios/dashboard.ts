import type { PreviewDriver } from "../../browser/previewDriver";
import { AGENCY_IDS } from "../../samples/sampleIds";
import type { Scenario } from "../scenario";

async function scrollDown({ page }: PreviewDriver, distance: number): Promise<void> {
  await page.mouse.move(200, 400);
  await page.mouse.wheel(0, distance);
}

async function setLiveEventDate(driver: PreviewDriver, date: string): Promise<void> {
  const { openScreen, setDateTime, pressControl, t } = driver;
  await openScreen("EventEditor", { eventId: AGENCY_IDS.liveEvent });
  await setDateTime(t("events.editor.starts"), date);
  await pressControl(t("events.editor.save"));
  await pressControl(t("events.review.save"));
}

export const scenarios: Scenario[] = [
  { name: "dashboard-empty", isFreshInstall: true },
  { name: "dashboard-live" },
  { name: "dashboard-agenda", arrange: (driver) => scrollDown(driver, 480) },
  { name: "dashboard-upcoming", arrange: (driver) => scrollDown(driver, 3_000) },
  {
    name: "dashboard-event-day",
    isFreshInstall: true,
    async arrange({ pressControl, fillField, setDateTime, t }) {
      await pressControl(t("events.create"));
      await fillField(t("events.editor.name"), "Press preview");
      await setDateTime(t("events.editor.starts"), "2027-10-04");
      await pressControl(t("events.editor.save"));
      await pressControl(t("events.tabs.Overview"), "tab");
      await pressControl(t("common.back"));
    },
  },
  {
    name: "dashboard-completion-offer",
    async arrange(driver) {
      const { openScreen, pressControl, t } = driver;
      await setLiveEventDate(driver, "2027-10-01");
      await openScreen("Console", { eventId: AGENCY_IDS.liveEvent });
      await pressControl(t("liveConsole.controls.done"));
      await pressControl(t("common.back"));
    },
  },
  {
    name: "dashboard-no-upcoming",
    isFreshInstall: true,
    async arrange({ pressControl, fillField, setDateTime, t }) {
      await pressControl(t("events.create"));
      await fillField(t("events.editor.name"), "Press preview");
      await setDateTime(t("events.editor.starts"), "2027-09-01");
      await pressControl(t("events.editor.save"));
      await pressControl(t("events.tabs.Overview"), "tab");
      await pressControl(t("common.back"));
    },
  },
];
