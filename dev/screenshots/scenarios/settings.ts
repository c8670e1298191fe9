import type { PreviewDriver } from "../../browser/previewDriver";
import type { Scenario } from "../scenario";

function openSettings({ pressControl, t }: PreviewDriver): Promise<void> {
  return pressControl(t("common.tabs.Settings"), "tab");
}

function createSheetScenario(
  name: string,
  getRowTitle: (t: PreviewDriver["t"]) => string,
): Scenario {
  return {
    name,
    async arrange(driver) {
      await openSettings(driver);
      await driver.pressControl(getRowTitle(driver.t));
    },
  };
}

export const scenarios: Scenario[] = [
  { name: "settings-top", arrange: openSettings },
  {
    name: "settings-bottom",
    async arrange(driver) {
      await openSettings(driver);
      await driver.findControl(driver.t("settings.currency")).hover();
      await driver.page.mouse.wheel(0, 2000);
    },
  },
  createSheetScenario("settings-language", (t) => t("settings.language.label")),
  createSheetScenario("settings-lead-time", (t) => t("settings.leadTime")),
  createSheetScenario("settings-erase", (t) => t("settings.erase.title")),
  {
    name: "settings-restart",
    async arrange(driver) {
      const { page, pressControl, t } = driver;
      await openSettings(driver);
      await pressControl(t("settings.language.label"));
      await page
        .getByRole("radio", { name: /العربية|English/, checked: false })
        .last()
        .click();
    },
  },
  { name: "settings-about", arrange: ({ openScreen }) => openScreen("About") },
  { name: "settings-licences", arrange: ({ openScreen }) => openScreen("Licences") },
  {
    name: "settings-licence-text",
    async arrange({ openScreen, pressControl }) {
      await openScreen("Licences");
      await pressControl(/@babel\/runtime/);
    },
  },
  createSheetScenario("settings-currency", (t) => t("settings.currency")),
];
