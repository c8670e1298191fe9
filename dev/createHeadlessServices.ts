import type { DeviceLocale } from "../src/domain/ports/localization";
import type { StoreServices } from "../src/domain/ports/services";
import type { SharedFile } from "../src/domain/ports/sharing";
import type { Language } from "../src/domain/settings/language";
import type { Instant } from "../src/domain/time/zonedTime";
import { createFakeClock, type FakeClock } from "./fakeClock";
import { createFakeFileSystem, type FakeFileSystem } from "./fakeFileSystem";
import { createFakeNotifier, type FakeNotifier } from "./fakeNotifier";
import { createFakePickers, type FakePickers } from "./fakePickers";
import { createFakeStorage, type FakeStorage } from "./fakeStorage";
import { createFakeSystem, type FakeSystem } from "./fakeSystem";
import { createSequentialId } from "./samples/createSequentialId";

export type HeadlessServices = StoreServices & {
  storage: FakeStorage;
  notifier: FakeNotifier;
  fileSystem: FakeFileSystem;
  pickers: FakePickers;
  clock: FakeClock;
  system: FakeSystem;
  haptics: { playedPatterns: string[] };
  /** `shareSheets` has one entry for each sheet that opened. */
  sharing: { shareSheets: SharedFile[][]; sharedTexts: string[]; openedFiles: SharedFile[] };
  pdfPrinter: { printedHtml: string[] };
  localization: { deviceLocale: DeviceLocale; appliedLanguage?: Language };
};

export type FakeServiceOptions = {
  now: Instant;
  deviceLocale?: Partial<DeviceLocale>;
  storage?: FakeStorage;
  fileSystem?: FakeFileSystem;
};

/** The fakes that need no React Native, so that a store runs on plain Node or Hermes. */
export function createHeadlessServices({
  now,
  deviceLocale,
  storage = createFakeStorage(),
  fileSystem = createFakeFileSystem(),
}: FakeServiceOptions): HeadlessServices {
  const clock = createFakeClock(now);

  async function writeCachedFile(extension: string, content: string | Uint8Array): Promise<string> {
    const relativePath = `${services.createId()}.${extension}`;
    await fileSystem.writeFile(fileSystem.getCacheUri(relativePath), content);
    return fileSystem.getCacheUri(relativePath);
  }

  const services: HeadlessServices = {
    storage,
    fileSystem,
    clock,
    notifier: createFakeNotifier(clock),
    pickers: createFakePickers(fileSystem),
    system: createFakeSystem(),
    createId: createSequentialId,
    photoProcessor: {
      shrinkPhoto: async (uri) => writeCachedFile("jpg", await fileSystem.readBytes(uri)),
    },
    haptics: {
      playedPatterns: [],
      play: (pattern) => services.haptics.playedPatterns.push(pattern),
    },
    sharing: {
      shareSheets: [],
      sharedTexts: [],
      openedFiles: [],
      shareFiles: async (files) => void services.sharing.shareSheets.push([...files]),
      shareText: async (text) => void services.sharing.sharedTexts.push(text),
      openFile: async (file) => void services.sharing.openedFiles.push(file),
    },
    pdfPrinter: {
      printedHtml: [],
      // The file holds the HTML itself: only a phone renders it to PDF.
      printToFile(html) {
        services.pdfPrinter.printedHtml.push(html);
        return writeCachedFile("pdf", html);
      },
      readFontBase64: async () => "",
    },
    localization: {
      deviceLocale: {
        languageTag: "en-FR",
        regionCode: "FR",
        currencyCode: "EUR",
        timeZone: "Europe/Paris",
        ...deviceLocale,
      },
      getDeviceLocale: () => services.localization.deviceLocale,
      async applyDirection(language) {
        services.localization.appliedLanguage = language;
      },
    },
  };
  return services;
}
