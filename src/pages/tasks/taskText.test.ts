import { buildTask } from "../../../dev/samples/builders";
import { createI18n } from "../../i18n/createI18n";
import { createFormatters } from "../../i18n/formatters";
import { formatOffset } from "./formatOffset";
import { parseOffset } from "./offsetValues";
import { listTemplateBudgetCategories } from "./templateBudgetCategories";

function createTranslator(language) {
  return createI18n(createFormatters(language, "arab")).t;
}

test.each([
  ["en", -12, "D-12"],
  ["en", 0, "Day J"],
  ["en", 7, "D+7"],
  ["fr", -7, "J-7"],
  ["fr", 0, "Jour J"],
  ["ar", -2, "قبلها بيومين"],
  ["ar", -7, "قبلها بـ٧ أيام"],
  ["zh-Hans", -7, "前 7 天"],
])("formatOffset in %s writes %d as %s", (language, offsetDays, expectedText) => {
  expect(formatOffset(offsetDays, createTranslator(language))).toBe(expectedText);
});

test.each([
  ["7", "before", -7],
  ["٧", "after", 7],
  ["0", "before", 0],
  ["", "before", undefined],
  ["-7", "before", undefined],
  ["1.5", "after", undefined],
])("parseOffset reads %j days %s as %s", (dayCount, direction, expectedOffset) => {
  expect(parseOffset({ dayCount, direction })).toBe(expectedOffset);
});

describe("listTemplateBudgetCategories", () => {
  test("is empty when no template was applied", () => {
    expect(listTemplateBudgetCategories([buildTask()], createTranslator("en"))).toEqual([]);
  });

  test("merges the categories of the applied templates, in the current language", () => {
    const tasks = ["gala.decor", "wedding.cake"].map((templateTaskKey) =>
      buildTask({ templateTaskKey }),
    );
    const categories = listTemplateBudgetCategories(tasks, createTranslator("fr"));
    expect(categories.filter((name) => ["Lieu", "Boissons", "Musique"].includes(name))).toEqual([
      "Lieu",
      "Boissons",
      "Musique",
    ]);
  });
});
