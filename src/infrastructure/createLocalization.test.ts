import AsyncStorage from "@react-native-async-storage/async-storage";
import { reloadAppAsync } from "expo";
import { I18nManager } from "react-native";
import { createLocalization } from "./createLocalization";

jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("expo", () => ({ reloadAppAsync: jest.fn() }));
jest.mock("expo-localization", () => ({
  getLocales: () => [{ languageTag: "ar-KW", regionCode: "KW", currencyCode: null }],
  getCalendars: () => [{ timeZone: "Asia/Kuwait" }],
}));

beforeEach(async () => {
  jest.clearAllMocks();
  jest.spyOn(I18nManager, "allowRTL").mockImplementation(() => undefined);
  jest.spyOn(I18nManager, "forceRTL").mockImplementation(() => undefined);
  await AsyncStorage.clear();
});

test("reads the locale and the time zone from expo-localization", () => {
  expect(createLocalization().getDeviceLocale()).toEqual({
    languageTag: "ar-KW",
    regionCode: "KW",
    timeZone: "Asia/Kuwait",
  });
});

test.each([
  ["ar", true],
  ["en", false],
])("sets both direction flags for %s", async (language, isRtl) => {
  await createLocalization().applyDirection(language);
  expect([I18nManager.allowRTL.mock.calls, I18nManager.forceRTL.mock.calls]).toEqual([
    [[isRtl]],
    [[isRtl]],
  ]);
});

test("does not restart when the direction is unchanged", async () => {
  await createLocalization().applyDirection("fr");
  expect(reloadAppAsync).not.toHaveBeenCalled();
});

test("restarts only once when the new direction does not take effect", async () => {
  await createLocalization().applyDirection("ar");
  await createLocalization().applyDirection("ar");
  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});
