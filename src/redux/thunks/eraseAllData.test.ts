import {
  buildDocument,
  buildEvent,
  buildReminder,
  DEFAULT_NOW,
} from "../../../dev/samples/builders";
import { createTestStore, launchStore } from "../../../test/createTestStore";
import { addMinutes } from "../../domain/time/zonedTime";
import { eraseAllData } from "./eraseAllData";
import { syncNotifications } from "./syncNotifications";

/** Has records, a file, a cached copy, a delivered notification and a pending one. */
async function createUsedStore() {
  const document = buildDocument();
  const testStore = await createTestStore({
    events: [buildEvent()],
    documents: [document],
    reminders: [buildReminder(), buildReminder({ fireAt: addMinutes(DEFAULT_NOW, 1) })],
  });
  const { fileSystem, clock } = testStore.services;
  await fileSystem.writeFile(fileSystem.getAttachmentUri(document.localPath), "%PDF");
  await fileSystem.writeFile(fileSystem.getCacheUri("events.csv"), "id");
  await testStore.store.dispatch(syncNotifications());
  clock.advanceMinutes(2);
  return { ...testStore, eraseData: () => testStore.store.dispatch(eraseAllData()) };
}

function listRemains({ storage, fileSystem, notifier }) {
  return [
    ...storage.values.keys(),
    ...fileSystem.files.keys(),
    ...notifier.listPending(),
    ...notifier.listFired(),
  ];
}

function failWrite() {
  throw new Error("write failed");
}

beforeEach(() => jest.spyOn(console, "warn").mockImplementation(() => undefined));

test("empties storage, files, caches and notifications", async () => {
  const { eraseData, services } = await createUsedStore();
  await eraseData();
  expect(listRemains(services)).toEqual([]);
});

test("empties storage that is too full to write to", async () => {
  const { eraseData, services } = await createUsedStore();
  services.storage.isFull = true;
  await eraseData();
  expect(listRemains(services)).toEqual([]);
});

test("empties the state", async () => {
  const { eraseData, getData } = await createUsedStore();
  await eraseData();
  expect(getData()).toMatchObject({ events: [], documents: [], reminders: [] });
});

// The writes are the empty index, the removal of three chunks and the removal of the index.
test.each([1, 2, 3, 4])("rejects and matches storage when write %d fails", async (failingIndex) => {
  const { eraseData, services, getData } = await createUsedStore();
  let writeIndex = 0;
  services.storage.onBeforeWrite = () => void (writeIndex++ === failingIndex && failWrite());
  await expect(eraseData()).rejects.toThrow("write failed");
  expect(getData()).toEqual((await launchStore(services)).getData());
});

test("keeps the files when the records could not be erased", async () => {
  const { eraseData, services } = await createUsedStore();
  services.storage.onBeforeWrite = failWrite;
  await expect(eraseData()).rejects.toThrow("write failed");
  expect(services.fileSystem.listAttachmentNames()).toHaveLength(1);
});

test("finishes on a retry after a file could not be deleted", async () => {
  const { eraseData, services } = await createUsedStore();
  services.fileSystem.onBeforeWrite = failWrite;
  await expect(eraseData()).rejects.toThrow("write failed");
  services.fileSystem.onBeforeWrite = undefined;
  await eraseData();
  expect(listRemains(services)).toEqual([]);
});
