import type { Locator, Page } from "@playwright/test";
import type { TFunction } from "i18next";
import type { Language } from "../../src/domain/settings/language";
import { createI18n } from "../../src/i18n/createI18n";
import { createFormatters, type Formatters } from "../../src/i18n/formatters";
import type { RootStackParams } from "../../src/routes/routeParams";
import type { SampleName } from "../samples/sampleNames";

export type PreviewQuery = {
  sample?: SampleName;
  language: Language;
  appearance?: "light" | "dark";
  now?: string;
  fontScale?: number;
};

type Role = Parameters<Page["getByRole"]>[0];

/** Drives the preview as a user does: by role and label, in the app's language. */
export type PreviewDriver = {
  page: Page;
  t: TFunction;
  formatters: Formatters;
  /** The last visible match, because sheets and dialogs come last. A string matches the start of the name. */
  findControl(name: string | RegExp, role?: Role): Locator;
  findInput(label: string): Locator;
  findText(text: string): Locator;
  pressControl(name: string | RegExp, role?: Role): Promise<void>;
  fillField(label: string, text: string): Promise<void>;
  /** Sets a DateTimeField from "2027-10-16" or "2027-10-16T19:00". */
  setDateTime(label: string, value: string): Promise<void>;
  /** Sets what the next file or photo picker returns. */
  queueFile(name: string, content: string | Uint8Array, mimeType?: string): Promise<void>;
  openScreen<Name extends keyof RootStackParams>(
    name: Name,
    params?: RootStackParams[Name],
  ): Promise<void>;
};

function toPrefixPattern(name: string | RegExp): RegExp {
  return typeof name === "string"
    ? new RegExp(`^${name.replace(/[\\^$.*+?()[\]{}|/]/g, "\\$&").replace(/\s/g, "\\s")}`)
    : name;
}

/** Drives a page that already shows the preview in `language`. */
export function createPreviewDriver(page: Page, language: Language): PreviewDriver {
  const formatters = createFormatters(language, "arab");
  const { t } = createI18n(formatters);

  function findControl(name: string | RegExp, role: Role = "button"): Locator {
    return page.getByRole(role, { name: toPrefixPattern(name) }).last();
  }

  function findInput(label: string): Locator {
    return page
      .getByLabel(label, { exact: true })
      .and(page.locator("input, textarea"))
      .filter({ visible: true })
      .last();
  }

  async function pickValue(label: string, value: string): Promise<void> {
    await findControl(`${label}:`).click();
    await findInput(label).fill(value);
    await findInput(label).press("Enter");
  }

  return {
    page,
    t,
    formatters,
    findControl,
    findInput,
    findText: (text) => page.getByText(text, { exact: true }).filter({ visible: true }).last(),
    pressControl: (name, role) => findControl(name, role).click(),
    fillField: (label, text) => findInput(label).fill(text),
    async setDateTime(label, value) {
      await pickValue(t("common.dateOf", { label }), value.slice(0, 10));
      if (value.includes("T")) await pickValue(t("common.timeOf", { label }), value.slice(11));
    },
    queueFile: (name, content, mimeType) =>
      page.evaluate(
        (file) =>
          cuebookPreview.services.pickers.queueFile(
            file.name,
            Uint8Array.from(atob(file.base64), (character) => character.charCodeAt(0)),
            file.mimeType,
          ),
        { name, mimeType, base64: Buffer.from(content).toString("base64") },
      ),
    openScreen: (name, params) =>
      page.evaluate(
        (payload) => {
          // The interface benchmark times from this event, as it does from a tap.
          dispatchEvent(new Event("cuebook:navigate"));
          cuebookPreview.navigationRef.dispatch({ type: "NAVIGATE", payload });
        },
        { name, params: params as object | undefined },
      ),
  };
}

export async function openPreview(
  page: Page,
  baseUrl: string,
  query: PreviewQuery,
): Promise<PreviewDriver> {
  const parameters = Object.entries(query).flatMap(([name, value]) =>
    value === undefined ? [] : [[name, String(value)]],
  );
  const url = `${baseUrl}/?${new URLSearchParams(parameters)}`;
  if (query.sample !== undefined && page.url() === url)
    await page.evaluate(() => cuebookPreview.remountApp());
  else await page.goto(url, { timeout: 300_000 });
  await page.getByRole("heading").first().waitFor({ timeout: 120_000 });
  return createPreviewDriver(page, query.language);
}
