import { strFromU8, strToU8, unzipSync, zipSync } from "fflate";
import type { Guest } from "../../../src/domain/guest/guest";
import { addMinutes } from "../../../src/domain/time/zonedTime";
import type { PreviewDriver } from "../../browser/previewDriver";
import { USER_DIRECTORY_URI } from "../../fakeFileSystem";
import { AGENCY_IDS } from "../../samples/sampleIds";
import type { Scenario } from "../scenario";

const GUESTS_ENTRY_NAME = "records/guests.jsonl";

async function readNewestFile({ page }: PreviewDriver, uriPart: string): Promise<Uint8Array> {
  const bytes = await page.evaluate((part) => {
    const files = [...cuebookPreview.services.fileSystem.files];
    return Array.from(files.findLast(([uri]) => uri.includes(part))?.[1] ?? []);
  }, uriPart);
  return Uint8Array.from(bytes);
}

async function makeBackup({ openScreen, pressControl, page, t }: PreviewDriver): Promise<void> {
  await openScreen("Backup");
  await pressControl(t("archive.backup.action"));
  await page.getByText(t("archive.backup.savedTitle")).waitFor();
}

async function chooseBackup(driver: PreviewDriver, removedByteCount = 0): Promise<void> {
  await makeBackup(driver);
  await driver.pressControl(driver.t("common.ok"));
  const bytes = await readNewestFile(driver, USER_DIRECTORY_URI);
  await driver.queueFile("backup.zip", bytes.slice(0, bytes.length - removedByteCount));
  await driver.pressControl(driver.t("archive.restore.action"));
  await driver
    .findControl(driver.t(removedByteCount > 0 ? "common.ok" : "archive.restore.confirmReplace"))
    .waitFor();
}

/** Another door admits every seventh guest who is still expected, and three who had arrived. */
function recordArrivals(guests: Guest[]): Guest[] {
  const arrivedGuests = guests.filter((guest) => guest.checkedInAt !== undefined).slice(0, 3);
  return guests.map((guest, index) => {
    const isAdmitted = guest.checkedInAt ? arrivedGuests.includes(guest) : index % 7 === 0;
    const checkedInAt = addMinutes(guest.checkedInAt ?? "2027-10-04T18:00:00.000Z", 12);
    return isAdmitted ? { ...guest, checkedInAt } : guest;
  });
}

function addArrivals(bytes: Uint8Array): Uint8Array {
  const entries = unzipSync(bytes);
  const lines = strFromU8(entries[GUESTS_ENTRY_NAME] ?? new Uint8Array())
    .trim()
    .split("\n");
  const guests = recordArrivals(lines.map((line) => JSON.parse(line)));
  const text = guests.map((guest) => `${JSON.stringify(guest)}\n`).join("");
  return zipSync({ ...entries, [GUESTS_ENTRY_NAME]: strToU8(text) });
}

/** Gives every id of the file another prefix, so that its event is new to the device. */
function renewIds(bytes: Uint8Array): Uint8Array {
  const entries = Object.entries(unzipSync(bytes)).map(([name, content]) => [
    name.replace("/0000000", "/f000000"),
    strToU8(strFromU8(content, true).replace(/"0000000(?=.-)/g, '"f000000'), true),
  ]);
  return zipSync(Object.fromEntries(entries));
}

async function openSharedFile(
  driver: PreviewDriver,
  content: "event" | "doorList",
  editFile: (bytes: Uint8Array) => Uint8Array,
): Promise<void> {
  const { openScreen, pressControl, queueFile, page, t } = driver;
  await openScreen("ShareEvent", { eventId: AGENCY_IDS.liveEvent, content });
  await pressControl(t(`archive.share.${content}.action`));
  await page.waitForFunction(() => cuebookPreview.services.sharing.shareSheets.length > 0);
  await queueFile("event.zip", editFile(await readNewestFile(driver, "/shared/")));
  await openScreen("OpenEventFile");
  await pressControl(t("archive.open.choose"));
  await page.getByText(t("archive.open.emptyTitle")).waitFor({ state: "hidden" });
}

export const scenarios: Scenario[] = [
  { name: "archive-backup", arrange: ({ openScreen }) => openScreen("Backup") },
  { name: "archive-backup-saved", arrange: makeBackup },
  {
    name: "archive-backup-made",
    async arrange(driver) {
      await makeBackup(driver);
      await driver.pressControl(driver.t("common.ok"));
    },
  },
  {
    name: "archive-backup-progress",
    async arrange({ openScreen, pressControl, page, t }) {
      await openScreen("Backup");
      // Attachments of 100 MB keep the backup running for several seconds.
      await page.evaluate(() => {
        const { fileSystem } = cuebookPreview.services;
        for (const uri of fileSystem.files.keys()) fileSystem.files.set(uri, new Uint8Array(1e8));
      });
      await pressControl(t("archive.backup.action"));
      await page.getByText(t("archive.keepOpen")).waitFor();
    },
  },
  {
    name: "archive-backup-failed",
    async arrange({ openScreen, pressControl, page, t }) {
      await page.evaluate(() => (cuebookPreview.services.fileSystem.freeBytes = 100));
      await openScreen("Backup");
      await pressControl(t("archive.backup.action"));
    },
  },
  { name: "archive-restore-confirm", arrange: (driver) => chooseBackup(driver) },
  { name: "archive-restore-refused", arrange: (driver) => chooseBackup(driver, 100) },
  {
    name: "archive-suggestion",
    async arrange({ page, t }) {
      await page.evaluate(() => cuebookPreview.services.clock.setNow("2027-10-15T08:00:00.000Z"));
      await page.getByText(t("archive.suggestion.message")).scrollIntoViewIfNeeded();
    },
  },
  {
    name: "archive-share-event",
    arrange: ({ openScreen }) => openScreen("ShareEvent", { eventId: AGENCY_IDS.galaEvent }),
  },
  {
    name: "archive-share-door-list",
    arrange: ({ openScreen }) =>
      openScreen("ShareEvent", { eventId: AGENCY_IDS.galaEvent, content: "doorList" }),
  },
  { name: "archive-open-empty", arrange: ({ openScreen }) => openScreen("OpenEventFile") },
  { name: "archive-open-new", arrange: (driver) => openSharedFile(driver, "event", renewIds) },
  { name: "archive-open-merge", arrange: (driver) => openSharedFile(driver, "event", addArrivals) },
  {
    name: "archive-open-up-to-date",
    arrange: (driver) => openSharedFile(driver, "event", (bytes) => bytes),
  },
  {
    name: "archive-open-merged",
    async arrange(driver) {
      await openSharedFile(driver, "doorList", addArrivals);
      await driver.pressControl(driver.t("archive.open.merge"));
    },
  },
  {
    name: "archive-open-replace",
    async arrange(driver) {
      await openSharedFile(driver, "event", addArrivals);
      await driver.pressControl(driver.t("archive.open.replace"));
    },
  },
  {
    name: "archive-open-refused",
    async arrange({ openScreen, queueFile, pressControl, t }) {
      await openScreen("OpenEventFile");
      await queueFile("quote.pdf", "%PDF-1.7");
      await pressControl(t("archive.open.choose"));
    },
  },
];
