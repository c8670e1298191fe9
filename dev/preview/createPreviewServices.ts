import type { Clock } from "../../src/domain/ports/clock";
import type { Localization } from "../../src/domain/ports/localization";
import { isRightToLeft, resolveLanguage } from "../../src/domain/settings/language";
import { createSystemClock } from "../../src/infrastructure/createSystemClock";
import { createFakeServices, type FakeServices } from "../createFakeServices";
import { createFakeFileSystem } from "../fakeFileSystem";
import { createFakeStorage } from "../fakeStorage";
import { loadSample } from "../samples/loadSample";
import { BrowserDateTimePicker } from "./BrowserDateTimePicker";
import { connectBrowserFiles } from "./connectBrowserFiles";
import { openPersistentMap } from "./openPersistentMap";
import { DIRECTION_STORAGE_KEY, previewOptions } from "./previewOptions";

const RELOAD_DELAY_MS = 300;

function createBrowserLocalization(): Localization {
  const { languageTag } = previewOptions;
  return {
    getDeviceLocale: () => ({
      languageTag,
      regionCode: new Intl.Locale(languageTag).maximize().region,
      timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    }),
    async applyDirection(language) {
      if (isRightToLeft(language) === previewOptions.isRightToLeft) return;
      const url = new URL(location.href);
      if (previewOptions.sample === undefined) {
        localStorage.setItem(DIRECTION_STORAGE_KEY, isRightToLeft(language) ? "rtl" : "ltr");
      } else {
        url.searchParams.set("language", language);
      }
      // The delay lets IndexedDB finish the write that saved the language.
      setTimeout(() => location.replace(url), RELOAD_DELAY_MS);
    },
  };
}

/** The fakes of the tests, connected to the browser. A sample lives in memory; a fresh install persists. */
export async function createPreviewServices(): Promise<FakeServices> {
  const { sample, languageTag, appearance, now } = previewOptions;
  const isPersistent = sample === undefined;
  const clock: Clock | undefined = now === undefined ? createSystemClock() : undefined;

  const services = createFakeServices({
    now: new Date(now ?? Date.now()).toISOString(),
    storage: createFakeStorage(
      isPersistent ? await openPersistentMap("cuebook-storage") : undefined,
    ),
    fileSystem: createFakeFileSystem(
      isPersistent ? await openPersistentMap("cuebook-files") : undefined,
    ),
  });
  // With `now`, time stands still until a script advances the fake clock.
  Object.assign(services.clock, clock);
  Object.assign(services.localization, createBrowserLocalization());
  services.DateTimePicker = BrowserDateTimePicker;
  services.createId = () => crypto.randomUUID();
  connectBrowserFiles(services);

  if (sample !== undefined) {
    await loadSample(services, sample, {
      language: resolveLanguage(languageTag),
      appearance: appearance ?? "system",
    });
  }
  return services;
}
