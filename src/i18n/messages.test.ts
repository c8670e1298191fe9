import { LANGUAGES } from "../domain/settings/language";
import { createI18n } from "./createI18n";
import { createFormatters } from "./formatters";
import { MESSAGES } from "./messages";

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

function flattenMessages(node, prefix = "") {
  return Object.entries(node).flatMap(([key, value]) =>
    typeof value === "string"
      ? [[prefix + key, value]]
      : flattenMessages(value, `${prefix}${key}.`),
  );
}

function listExpectedKeys(englishKeys, language) {
  const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
  const keys = englishKeys.flatMap((key) =>
    PLURAL_SUFFIX.test(key)
      ? pluralCategories.map((category) => key.replace(PLURAL_SUFFIX, `_${category}`))
      : key,
  );
  return [...new Set(keys)].sort();
}

/** A plural form may spell its count out, so `count` is not compared. */
function listPlaceholders(text) {
  const names = [...text.matchAll(/\{\{(\w+)/g)].map(([, name]) => name);
  return [...new Set(names)].filter((name) => name !== "count").sort();
}

describe.each(Object.keys(MESSAGES))("the %s messages", (groupName) => {
  const englishMessages = new Map(flattenMessages(MESSAGES[groupName].en));

  test.each(LANGUAGES)("have every key and plural form in %s", (language) => {
    const keys = flattenMessages(MESSAGES[groupName][language]).map(([key]) => key);
    expect(keys.sort()).toEqual(listExpectedKeys([...englishMessages.keys()], language));
  });

  test.each(LANGUAGES)("have the English placeholders in %s", (language) => {
    const mismatches = flattenMessages(MESSAGES[groupName][language]).filter(([key, text]) => {
      const englishText = englishMessages.get(key.replace(PLURAL_SUFFIX, "_other"));
      return String(listPlaceholders(text)) !== String(listPlaceholders(englishText));
    });
    expect(mismatches).toEqual([]);
  });

  test("format every count as a number", () => {
    const unformatted = flattenMessages(MESSAGES[groupName]).filter(([, text]) =>
      text.includes("{{count}}"),
    );
    expect(unformatted).toEqual([]);
  });
});

test.each([
  [2, "يومان"],
  [3, "٣ أيام"],
  [11, "١١ يومًا"],
  [100, "١٠٠ يوم"],
])("selects the Arabic plural form for %d", (count, expectedText) => {
  const { t } = createI18n(createFormatters("ar", "arab"));
  expect(t("common.dayCount", { count })).toBe(expectedText);
});
