import { resolveLanguage } from "./language";

test.each([
  ["fr-CA", "fr"],
  ["ar-KW", "ar"],
  ["zh-CN", "zh-Hans"],
  ["zh", "zh-Hans"],
  ["zh-Hans-HK", "zh-Hans"],
  ["zh-Hant-CN", "en"],
  ["zh-TW", "en"],
  ["de-DE", "en"],
])("resolves the device tag %s to %s", (languageTag, expectedLanguage) => {
  expect(resolveLanguage(languageTag)).toBe(expectedLanguage);
});
