import { screen } from "@testing-library/react-native";
import { buildEvent } from "../../../dev/samples/builders";
import { renderApp } from "../../../test/renderApp";
import { chooseOption, fillField, getControl, pressControl } from "../../../test/userActions";

const SETTINGS_ROUTE = ["Main", { screen: "Settings" }];

function renderSettings(settings = {}) {
  return renderApp({ workspace: { events: [buildEvent()], settings }, route: SETTINGS_ROUTE });
}

describe("the language", () => {
  test.each([
    ["fr-CA", "Réglages"],
    ["ar-KW", "الإعدادات"],
    ["zh-Hans-CN", "设置"],
    ["zh-TW", "Settings"],
    ["de-DE", "Settings"],
  ])(
    "of a fresh install on a %s device titles the screen %s",
    async (languageTag, expectedTitle) => {
      await renderApp({ deviceLocale: { languageTag }, route: SETTINGS_ROUTE });
      expect(screen.getByRole("heading", { name: expectedTitle })).toBeOnTheScreen();
    },
  );

  test("changes at once when the direction stays", async () => {
    await renderSettings();
    await chooseOption("Language", "Français");
    expect(screen.getByRole("heading", { name: "Réglages" })).toBeOnTheScreen();
  });

  test("is stored before the restart into Arabic", async () => {
    const { services, readStoredData } = await renderSettings();
    let dataAtRestart;
    services.localization.applyDirection = async () => void (dataAtRestart = readStoredData());
    await chooseOption("Language", "العربية");
    await pressControl("Switch and restart");
    expect((await dataAtRestart).settings.language).toBe("ar");
  });

  test("is Arabic, and right to left, after the restart", async () => {
    const { services, restartApp } = await renderSettings();
    await chooseOption("Language", "العربية");
    await pressControl("Switch and restart");
    await restartApp();
    expect(getControl("الإعدادات", "tab")).toBeOnTheScreen();
    expect(services.localization.appliedLanguage).toBe("ar");
  });

  test("stays when the restart is declined", async () => {
    const { readStoredData } = await renderSettings();
    await chooseOption("Language", "العربية");
    await pressControl("Cancel");
    expect((await readStoredData()).settings.language).toBe("en");
  });

  test("does not restart the app when it could not be stored", async () => {
    const { services } = await renderSettings();
    services.storage.isFull = true;
    await chooseOption("Language", "العربية");
    await pressControl("Switch and restart");
    expect(services.localization.appliedLanguage).toBe("en");
  });
});

describe("the preferences", () => {
  test("switch Arabic to Western digits", async () => {
    await renderSettings({ language: "ar", reminderLeadMin: 30 });
    await chooseOption("الأرقام", "الأرقام الغربية");
    expect(screen.getByText(/قبل الموعد: 30/)).toBeOnTheScreen();
  });

  test("store the appearance", async () => {
    const { readStoredData } = await renderSettings();
    await pressControl("Dark", "radio");
    expect((await readStoredData()).settings.appearance).toBe("dark");
  });

  test("store the default currency", async () => {
    const { readStoredData } = await renderSettings();
    await pressControl("Default currency");
    await fillField("Search", "KWD");
    await pressControl("KWD", "radio");
    expect((await readStoredData()).settings.currency).toBe("KWD");
  });

  test("store the lead time", async () => {
    const { readStoredData } = await renderSettings();
    await chooseOption("Default lead time", "1 day before");
    expect((await readStoredData()).settings.reminderLeadMin).toBe(1440);
  });

  test("show when the last backup was made", async () => {
    await renderSettings({ lastBackupAt: "2027-09-30T16:00:00.000Z" });
    expect(screen.getByText("Last backup: 30 Sep 2027, 18:00")).toBeOnTheScreen();
  });
});

describe("Erase all data", () => {
  async function eraseWithWord(word) {
    await pressControl("Erase all data");
    await fillField("Type DELETE to confirm", word);
    await pressControl("Erase everything");
  }

  test("does nothing without the word DELETE", async () => {
    const { readStoredData } = await renderSettings();
    await eraseWithWord("DELET");
    expect((await readStoredData()).events).toHaveLength(1);
  });

  test("empties storage after the word DELETE", async () => {
    const { services } = await renderSettings();
    await eraseWithWord("DELETE");
    expect(services.storage.values.size).toBe(0);
  });

  test("confirms in the language that the app returns to", async () => {
    await renderApp({
      workspace: { settings: { language: "en" } },
      deviceLocale: { languageTag: "fr-FR" },
      route: SETTINGS_ROUTE,
    });
    await eraseWithWord("DELETE");
    expect(screen.getByText("Toutes les données ont été effacées")).toBeOnTheScreen();
  });

  test("reports a failure", async () => {
    const { services } = await renderSettings();
    services.fileSystem.clearCache = () => Promise.reject(new Error("cache is locked"));
    await eraseWithWord("DELETE");
    expect(screen.getByText("Some data could not be erased. Try again.")).toBeOnTheScreen();
  });
});

test("About leads to the licence text of a font", async () => {
  await renderApp({ route: ["About"] });
  await pressControl("Open-source licences");
  await fillField("Search", "fonts/inter");
  await pressControl("@expo-google-fonts/inter");
  expect(screen.getByText(/SIL OPEN FONT LICENSE Version 1.1/)).toBeOnTheScreen();
});
