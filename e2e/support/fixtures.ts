import { test as baseTest, expect } from "@playwright/test";
import { openPreview } from "../../dev/browser/previewDriver";

function collectFaults(context, previewUrl, faults) {
  context.on("console", (message) => {
    if (message.type() === "error") faults.push(`console error: ${message.text()}`);
  });
  context.on("weberror", (webError) => faults.push(`page error: ${webError.error().stack}`));
  context.on("request", (request) => {
    if (new URL(request.url()).origin !== new URL(previewUrl).origin) {
      faults.push(`request to another origin: ${request.url()}`);
    }
  });
}

export const test = baseTest.extend({
  /**
   * Opens a fresh install in a browser context of its own, with the clock stopped at `now`.
   * A console error, a page error or a request to another origin fails the test.
   */
  async installApp({ browser }, provideFixture) {
    const previewUrl = process.env.PREVIEW_URL;
    const contexts = [];
    const faults = [];

    await provideFixture(async ({ language, now, ...contextOptions }) => {
      const context = await browser.newContext(contextOptions);
      contexts.push(context);
      collectFaults(context, previewUrl, faults);
      return openPreview(await context.newPage(), previewUrl, { language, now });
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(faults).toEqual([]);
  },
});
