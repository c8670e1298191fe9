import { defineConfig } from "@playwright/test";
import path from "node:path";
import { CHROMIUM_ARGUMENTS, findChromium } from "../dev/browser/findChromium";
import { OUTPUT_DIRECTORY } from "../dev/scripts/projectPaths";

export default defineConfig({
  globalSetup: "./startPreviewServer.ts",
  outputDir: path.join(OUTPUT_DIRECTORY, "e2e"),
  reporter: "list",
  workers: 2,
  timeout: 300_000,
  expect: { timeout: 20_000 },
  use: {
    viewport: { width: 390, height: 844 },
    timezoneId: "Europe/Paris",
    actionTimeout: 30_000,
    screenshot: "only-on-failure",
    launchOptions: { executablePath: findChromium(), args: CHROMIUM_ARGUMENTS },
  },
});
