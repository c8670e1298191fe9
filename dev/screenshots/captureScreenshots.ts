/** Usage: npm run screenshots -- [--filter REGEX] [--variants en,ar|all] [--axe] [--workers N] */
import AxeBuilder from "@axe-core/playwright";
import { chromium, type Browser, type Page } from "@playwright/test";
import times from "lodash/times";
import path from "node:path";
import { parseArgs } from "node:util";
import { CHROMIUM_ARGUMENTS, findChromium } from "../browser/findChromium";
import { openPreview } from "../browser/previewDriver";
import { servePreview } from "../browser/servePreview";
import { loadDirectoryModules } from "../scripts/loadDirectoryModules";
import { OUTPUT_DIRECTORY } from "../scripts/projectPaths";
import type { Scenario } from "./scenario";
import { VARIANTS, type Variant } from "./variants";

const DEFAULT_NOW = "2027-10-04T18:27:18.000Z";
const SETTLE_DELAY_MS = 400;

const { values: options } = parseArgs({
  options: {
    filter: { type: "string", default: "" },
    variants: { type: "string", default: "en,ar" },
    workers: { type: "string", default: "1" },
    axe: { type: "boolean", default: false },
  },
});

function loadScenarios(): Scenario[] {
  return loadDirectoryModules<{ scenarios: Scenario[] }>(path.join(__dirname, "scenarios")).flatMap(
    ({ exports }) => exports.scenarios,
  );
}

async function listSeriousViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) =>
      nodes.slice(0, 3).map(({ html }) => `axe ${id}: ${html.slice(0, 240)}`),
    );
}

/** Returns the errors that occurred. */
async function captureScenario(
  page: Page,
  url: string,
  scenario: Scenario,
  variant: Variant,
  filePath: string,
): Promise<string[]> {
  const { width, height, ...query } = variant;
  const errors: string[] = [];
  page.on("pageerror", (error) => errors.push(error.stack ?? error.message));
  page.on("console", (message) => message.type() === "error" && errors.push(message.text()));
  try {
    await page.setViewportSize({ width, height });
    await page.mouse.move(0, 0);
    const sample = scenario.isFreshInstall ? undefined : "agency";
    const driver = await openPreview(page, url, {
      ...query,
      sample,
      now: scenario.now ?? DEFAULT_NOW,
    });
    await scenario.arrange?.(driver);
    await page.waitForTimeout(SETTLE_DELAY_MS);
  } catch (error) {
    errors.push(String(error));
  }
  await page.screenshot({ path: filePath });
  if (options.axe) errors.push(...(await listSeriousViolations(page)));
  page.removeAllListeners("pageerror").removeAllListeners("console");
  return errors;
}

/** Takes scenarios from `queue` until it is empty. Samples share one page, which keeps the bundle compiled. */
async function captureQueue(
  browser: Browser,
  url: string,
  queue: Scenario[],
  variantName: string,
): Promise<void> {
  const variant = VARIANTS[variantName];
  if (variant === undefined) {
    throw new RangeError(
      `variants must be among ${Object.keys(VARIANTS).join(", ")}, received ${variantName}`,
    );
  }
  const openPage = async (): Promise<Page> => {
    const context = await browser.newContext({
      colorScheme: variant.appearance ?? "light",
      timezoneId: "Europe/Paris",
      reducedMotion: "reduce",
    });
    return context.newPage();
  };
  const samplePage = await openPage();
  for (let scenario = queue.shift(); scenario !== undefined; scenario = queue.shift()) {
    const page = scenario.isFreshInstall ? await openPage() : samplePage;
    const filePath = path.join(
      OUTPUT_DIRECTORY,
      "screenshots",
      variantName,
      `${scenario.name}.png`,
    );
    const errors = await captureScenario(page, url, scenario, variant, filePath);
    console.log([path.relative(".", filePath), ...errors].join("\n  "));
    if (errors.length > 0) process.exitCode = 1;
    if (page !== samplePage) await page.context().close();
  }
  await samplePage.context().close();
}

async function captureScreenshots(): Promise<void> {
  const scenarios = loadScenarios().filter(({ name }) => new RegExp(options.filter).test(name));
  const variantNames =
    options.variants === "all" ? Object.keys(VARIANTS) : options.variants.split(",");
  const server = await servePreview();
  const browser = await chromium.launch({
    executablePath: findChromium(),
    args: CHROMIUM_ARGUMENTS,
  });
  for (const variantName of variantNames) {
    const queue = [...scenarios];
    await Promise.all(
      times(Number(options.workers), () => captureQueue(browser, server.url, queue, variantName)),
    );
  }
  await browser.close();
  server.close();
}

void captureScreenshots();
