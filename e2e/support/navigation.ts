import { expect } from "@playwright/test";

export function openMainTab({ pressControl, t }, tabName) {
  return pressControl(t(`common.tabs.${tabName}`), "tab");
}

export function openEventTab({ pressControl, t }, tabName) {
  return pressControl(t(`events.tabs.${tabName}`), "tab");
}

export function goBack({ pressControl, t }) {
  return pressControl(t("common.back"));
}

export async function chooseMenuItem({ page, pressControl, t }, label) {
  await page.getByRole("button", { name: t("common.more"), exact: true }).click();
  await pressControl(label);
}

/** Presses a submit button, and waits until the save has closed its form or sheet. */
export async function submitForm({ findControl, findText, t }, label) {
  await findControl(label).click();
  await expect(findControl(label).or(findText(t("common.saving")))).toBeHidden();
}

/** Chooses an option of a select field whose list is long enough to have a search box. */
export async function searchOption({ fillField, pressControl, t }, fieldLabel, optionLabel) {
  await pressControl(`${fieldLabel}:`);
  await fillField(t("common.search"), optionLabel);
  await pressControl(optionLabel, "radio");
}
