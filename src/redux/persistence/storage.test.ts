import range from "lodash/range";
import { createFakeStorage } from "../../../dev/fakeStorage";
import {
  buildContact,
  buildDocument,
  buildEvent,
  buildGuest,
  buildTask,
} from "../../../dev/samples/builders";
import { createRandom } from "../../../dev/samples/createRandom";
import { createSequentialId } from "../../../dev/samples/createSequentialId";
import { generateGuests } from "../../../dev/samples/generateGuests";
import { createStoreServices, createTestStore, launchStore } from "../../../test/createTestStore";
import { saveContact } from "../slices/contactsSlice";
import { revertChanges } from "../slices/undoSlice";
import { INDEX_KEY } from "./storageFormat";

const event = buildEvent();
const guests = generateGuests(createRandom(1), event.id, 600);
const task = buildTask();
const records = { events: [event], guests, tasks: [task] };

/** Removes records and inserts others, across several chunks and entity types. */
function buildChangeAction(removed, inserted) {
  const changes = [
    ...Object.entries(removed).flatMap(([type, items]) => items.map((after) => ({ type, after }))),
    ...Object.entries(inserted).flatMap(([type, items]) =>
      items.map((before) => ({ type, before })),
    ),
  ];
  return revertChanges({ changes, now: event.createdAt });
}

const multiChunkAction = buildChangeAction(
  { tasks: [task], guests: [guests[0], guests[599]] },
  { contacts: [buildContact()] },
);

async function readAfterRestart(values) {
  const { store, getData } = await launchStore({
    ...createStoreServices(),
    storage: createFakeStorage(new Map(values)),
  });
  expect(store.getState().loadStatus).toBe("ready");
  return getData();
}

beforeEach(() => jest.spyOn(console, "warn").mockImplementation(() => undefined));

describe.each([
  ["a stored workspace", () => createTestStore(records)],
  ["a fresh install", () => launchStore(createStoreServices())],
])("a commit on %s", (_, createStore) => {
  /** Commits once, and records what storage held before each write. */
  async function recordCommit() {
    const { services, commit, getData } = await createStore();
    const oldData = getData();
    const snapshots = [];
    services.storage.onBeforeWrite = () => void snapshots.push(new Map(services.storage.values));
    await commit(multiChunkAction);
    return { oldData, newData: getData(), snapshots };
  }

  test("reopens to the old or the new workspace after a kill at any write", async () => {
    const { oldData, newData, snapshots } = await recordCommit();
    expect(snapshots.length).toBeGreaterThan(2);
    for (const snapshot of snapshots)
      expect([oldData, newData]).toContainEqual(await readAfterRestart(snapshot));
  });

  test("reopens to what its outcome reported after an error at any write", async () => {
    const { oldData, newData, snapshots } = await recordCommit();
    for (const failingIndex of range(snapshots.length)) {
      const { services, commit, getData } = await createStore();
      let writeIndex = 0;
      services.storage.onBeforeWrite = () => {
        if (writeIndex++ === failingIndex) throw new Error("write failed");
      };
      const expectedData = await commit(multiChunkAction).then(
        () => newData,
        () => oldData,
      );
      expect(getData()).toEqual(expectedData);
      expect(await readAfterRestart(services.storage.values)).toEqual(expectedData);
    }
  });
});

test("keeps the chunks of an index that was written although its write failed", async () => {
  const { services, commit } = await createTestStore(records);
  const { setItem } = services.storage;
  services.storage.setItem = (key, value) =>
    setItem(key, value).then(() => Promise.reject(new Error("write failed")));
  await expect(commit(multiChunkAction)).rejects.toThrow("write failed");
  expect((await readAfterRestart(services.storage.values)).guests).toHaveLength(598);
});

test("deletes the chunks of a failed chunk write at once", async () => {
  const { services, commit } = await createTestStore(records);
  const keysBefore = await services.storage.getAllKeys();
  let writeIndex = 0;
  services.storage.onBeforeWrite = () => {
    if (writeIndex++ === 2) throw new Error("write failed");
  };
  await expect(commit(multiChunkAction)).rejects.toThrow("write failed");
  expect(await services.storage.getAllKeys()).toEqual(keysBefore);
});

test("deletes the chunks of a killed commit at the next commit", async () => {
  const { services } = await createTestStore(records);
  services.storage.values.set("cuebook:v1:guests:99", "[]");
  await (await launchStore(services)).commit(saveContact(buildContact()));
  expect(services.storage.values.has("cuebook:v1:guests:99")).toBe(false);
});

test("writes one chunk and the index for a change to one guest", async () => {
  const { services, commit } = await createTestStore(records);
  const multiSet = jest.spyOn(services.storage, "multiSet");
  await commit(buildChangeAction({ guests: [guests[300]] }, {}));
  expect(multiSet.mock.calls.flatMap(([entries]) => entries.map(([key]) => key))).toEqual([
    expect.stringContaining(":guests:"),
    INDEX_KEY,
  ]);
});

test("pads the index beyond the size that iOS stores inline", async () => {
  const { services } = await createTestStore();
  expect(services.storage.values.get(INDEX_KEY).length).toBeGreaterThan(1024);
});

test("restores three events of 5,000 guests under Android's read limit", async () => {
  const events = range(3).map(() => buildEvent({ id: createSequentialId() }));
  const manyGuests = events.flatMap(({ id }) => generateGuests(createRandom(2), id, 5_000));
  const { getData } = await createTestStore({ events, guests: manyGuests });
  expect(getData().guests).toEqual(manyGuests);
});

test("keeps each chunk under 256 kB when records are large", async () => {
  const largeGuests = range(250).map(() => buildGuest({ notes: "王".repeat(5_000) }));
  const { services } = await createTestStore({ events: [event], guests: largeGuests });
  const byteCounts = [...services.storage.values.values()].map((value) => Buffer.byteLength(value));
  expect(Math.max(...byteCounts)).toBeLessThanOrEqual(256_000);
});

describe.each([
  ["a missing index", "unreadable", (values) => values.delete(INDEX_KEY)],
  ["a truncated index", "unreadable", (values) => values.set(INDEX_KEY, '{"schemaVersion":1')],
  ["a missing chunk", "unreadable", (values) => values.delete("cuebook:v1:events:0")],
  ["a newer version", "newerVersion", (values) => values.set(INDEX_KEY, '{"schemaVersion":2}')],
])("storage with %s", (_, expectedStatus, damageValues) => {
  async function createDamagedServices() {
    const { services } = await createTestStore(records);
    damageValues(services.storage.values);
    return services;
  }

  test(`loads as ${expectedStatus}`, async () => {
    const { store } = await launchStore(await createDamagedServices());
    expect(store.getState().loadStatus).toBe(expectedStatus);
  });

  test("is left as it was, with its attachments", async () => {
    const services = await createDamagedServices();
    await services.fileSystem.writeFile(services.fileSystem.getAttachmentUri("a.pdf"), "pdf");
    const valuesBefore = new Map(services.storage.values);
    await launchStore(services);
    expect([services.storage.values, services.fileSystem.listAttachmentNames()]).toEqual([
      valuesBefore,
      ["a.pdf"],
    ]);
  });
});

describe("an attachment", () => {
  const document = buildDocument();

  async function createStoreWithDocument() {
    const testStore = await createTestStore({ events: [event], documents: [document] });
    const { fileSystem } = testStore.services;
    await fileSystem.writeFile(fileSystem.getAttachmentUri(document.localPath), "pdf");
    return testStore;
  }

  test("is deleted after the removal of its record commits", async () => {
    const { services, commit } = await createStoreWithDocument();
    await commit(buildChangeAction({ documents: [document] }, {}));
    expect(services.fileSystem.listAttachmentNames()).toEqual([]);
  });

  test("that no record references is deleted at launch", async () => {
    const { services } = await createStoreWithDocument();
    await services.fileSystem.writeFile(services.fileSystem.getAttachmentUri("orphan.pdf"), "pdf");
    await launchStore(services);
    expect(services.fileSystem.listAttachmentNames()).toEqual([document.localPath]);
  });
});
