import fc from "fast-check";
import { zipSync } from "fflate";
import { USER_DIRECTORY_URI } from "../../dev/fakeFileSystem";
import { buildAgencyWorkspace } from "../../dev/samples/agency/buildAgencyWorkspace";
import {
  buildBudgetLine,
  buildChecklist,
  buildChecklistItem,
  buildContact,
  buildCue,
  buildDocument,
  buildEvent,
  buildGuest,
  buildIncident,
  buildPayment,
  buildReminder,
  buildTask,
  DEFAULT_NOW,
} from "../../dev/samples/builders";
import { createSequentialId } from "../../dev/samples/createSequentialId";
import { CHUNK_BYTES } from "../../src/domain/archive/fileChunks";
import { INDEX_KEY } from "../../src/redux/persistence/storageFormat";
import { eraseAllData } from "../../src/redux/thunks/eraseAllData";
import {
  backUpDevice,
  createDevice,
  readAttachments,
  restoreDevice,
  snapshotDevice,
} from "./devices";
import { launchStore } from "../createTestStore";

beforeEach(() => jest.spyOn(console, "warn").mockImplementation(() => undefined));

function buildRecords(name = "Autumn Gala") {
  return {
    events: [buildEvent({ name })],
    guests: [buildGuest()],
    documents: [buildDocument(), buildDocument()],
  };
}

function listUserFiles({ services }) {
  return [...services.fileSystem.files.keys()].filter((uri) => uri.startsWith(USER_DIRECTORY_URI));
}

async function restoreOnNewDevice(device) {
  const newDevice = await createDevice();
  await restoreDevice(newDevice, await backUpDevice(device));
  return newDevice;
}

describe("backup, erase and restore", () => {
  const textArbitrary = fc
    .string({ unit: "binary", maxLength: 40 })
    .map((text) => `"${text}\n\\\ud800.`);
  const entryArbitrary = fc.record({
    text: textArbitrary,
    amountMinor: fc.integer(),
    content: fc.oneof(
      fc.uint8Array({ maxLength: 2_000 }),
      fc.uint8Array().map((bytes) => zipSync({ "cuebook.json": bytes }, { level: 0 })),
    ),
  });

  function buildEventRecords({ text, amountMinor }) {
    const contact = buildContact({ kind: "supplier", company: text, notes: text });
    const event = buildEvent({ id: createSequentialId(), name: text, supplierIds: [contact.id] });
    const owner = { eventId: event.id };
    const task = buildTask({ title: text, supplierId: contact.id }, event);
    const cue = buildCue({ ...owner, notes: text });
    const payments = [buildPayment({ amountMinor })];
    return {
      contacts: contact,
      events: event,
      tasks: task,
      cues: cue,
      reminders: buildReminder({ ...owner, taskId: task.id }),
      checklists: buildChecklist({ ...owner, items: [buildChecklistItem({ label: text })] }),
      budgetLines: buildBudgetLine({ ...owner, plannedMinor: amountMinor, payments }),
      documents: buildDocument({ ...owner, title: text }),
      guests: buildGuest({ ...owner, name: text }),
      incidents: buildIncident({ ...owner, cueId: cue.id, photoPath: `${cue.id}.jpg` }),
    };
  }

  test("return an identical workspace and identical files", async () => {
    const property = fc.asyncProperty(
      fc.array(entryArbitrary, { maxLength: 4 }),
      async (entries) => {
        const [records, contents] = [{}, {}];
        for (const entry of entries) {
          const eventRecords = buildEventRecords(entry);
          for (const type in eventRecords) (records[type] ??= []).push(eventRecords[type]);
          contents[eventRecords.documents.localPath] = entry.content;
        }
        const device = await createDevice(records, contents);
        const backup = await backUpDevice(device);
        const [expectedData, expectedFiles] = [device.getData(), readAttachments(device)];

        await device.store.dispatch(eraseAllData());
        await restoreDevice(device, backup);

        const restartedDevice = await launchStore(device.services);
        expect(restartedDevice.getData()).toEqual(expectedData);
        expect(readAttachments(restartedDevice)).toEqual(expectedFiles);
      },
    );
    await fc.assert(property, { seed: 7, numRuns: 40 });
  });

  test("return the agency sample", async () => {
    const device = await createDevice(buildAgencyWorkspace(DEFAULT_NOW));
    expect(snapshotDevice(await restoreOnNewDevice(device))).toEqual(snapshotDevice(device));
  });
});

describe("a backup", () => {
  test("records its time", async () => {
    const device = await createDevice(buildRecords());
    await backUpDevice(device);
    expect(device.getData().settings.lastBackupAt).toBe(DEFAULT_NOW);
  });

  test("is named after the device's local time", async () => {
    const device = await createDevice();
    await backUpDevice(device);
    expect(listUserFiles(device)).toEqual([
      `${USER_DIRECTORY_URI}cuebook-backup-2027-10-04-100000.zip`,
    ]);
  });

  test("reports progress that rises to the end", async () => {
    const ratios = [];
    await backUpDevice(await createDevice(buildRecords()), async (ratio) => ratios.push(ratio));
    expect(ratios).toEqual([...ratios].sort());
    expect(ratios.at(-1)).toBeGreaterThan(0.5);
  });

  test("is deleted and not recorded when any write fails", async () => {
    for (let failingIndex = 1; failingIndex < 30; failingIndex++) {
      const device = await createDevice(buildRecords());
      let writeIndex = 0;
      device.services.fileSystem.onBeforeWrite = () => {
        if (writeIndex++ === failingIndex) throw new Error("no space left on device");
      };
      await expect(backUpDevice(device)).rejects.toThrow("no space left on device");
      expect(listUserFiles(device)).toEqual([]);
      expect(device.getData().settings.lastBackupAt).toBeUndefined();
    }
  });

  test("is deleted when it is cancelled", async () => {
    const device = await createDevice(buildRecords());
    await expect(backUpDevice(device, () => Promise.reject(new Error()))).rejects.toThrow();
    expect(listUserFiles(device)).toEqual([]);
  });

  test("fails when the destination silently drops bytes", async () => {
    const device = await createDevice(buildRecords());
    const { fileSystem } = device.services;
    const { openWriter } = fileSystem;
    fileSystem.openWriter = (uri) => {
      const writer = openWriter(uri);
      return { ...writer, write: (bytes) => writer.write(bytes.subarray(0, 500)) };
    };
    await expect(backUpDevice(device)).rejects.toMatchObject({ refusalCause: "truncated" });
  });
});

describe("whatever the app can store restores:", () => {
  test("a record that breaks an input rule", async () => {
    const guest = buildGuest({ name: "x".repeat(500), email: "not an address" });
    const device = await createDevice({ events: [buildEvent()], guests: [guest] });
    expect((await restoreOnNewDevice(device)).getData().guests).toEqual([guest]);
  });

  test("a record whose supplier is gone", async () => {
    const task = buildTask({ supplierId: createSequentialId() });
    const device = await createDevice({ events: [buildEvent()], tasks: [task] });
    const { tasks } = (await restoreOnNewDevice(device)).getData();
    expect(tasks).toEqual([{ ...task, supplierId: undefined }]);
  });

  test("a document whose file is gone", async () => {
    const records = buildRecords();
    const device = await createDevice(records);
    const { fileSystem } = device.services;
    await fileSystem.deleteFile(fileSystem.getAttachmentUri(records.documents[0].localPath));
    expect(snapshotDevice(await restoreOnNewDevice(device))).toEqual(snapshotDevice(device));
  });
});

test("backup and restore move a large attachment in bounded chunks", async () => {
  const document = buildDocument();
  const contents = { [document.localPath]: new Uint8Array(20 * CHUNK_BYTES) };
  const device = await createDevice({ events: [buildEvent()], documents: [document] }, contents);
  const newDevice = await createDevice();
  const transferSizes = [];
  for (const { fileSystem } of [device.services, newDevice.services]) {
    const { openReader, openWriter } = fileSystem;
    fileSystem.readBytes = () => Promise.reject(new Error("readBytes reads a whole file"));
    fileSystem.openReader = (uri) => {
      const { read, close } = openReader(uri);
      return { close, read: (offset, size) => transferSizes.push(size) && read(offset, size) };
    };
    fileSystem.openWriter = (uri) => {
      const { write, close } = openWriter(uri);
      return { close, write: (bytes) => transferSizes.push(bytes.length) && write(bytes) };
    };
  }
  await restoreDevice(newDevice, await backUpDevice(device));
  expect(Math.max(...transferSizes)).toBe(CHUNK_BYTES);
});

describe("a restore", () => {
  async function prepareRestore() {
    const source = await createDevice(buildRecords("Restored event"));
    const backup = await backUpDevice(source);
    return { backup, restoredState: snapshotDevice(source) };
  }

  test("removes the previous records and files", async () => {
    const { backup, restoredState } = await prepareRestore();
    const device = await createDevice(buildRecords());
    await restoreDevice(device, backup);
    expect(snapshotDevice(device)).toEqual(restoredState);
  });

  test("replaces an unreadable workspace and its files", async () => {
    const { backup, restoredState } = await prepareRestore();
    const { services } = await createDevice(buildRecords());
    services.storage.values.set(INDEX_KEY, "{");
    const device = await launchStore(services);
    await restoreDevice(device, backup);
    expect(snapshotDevice(device)).toEqual(restoredState);
  });

  test("needs no space for the attachments that the device has", async () => {
    const document = buildDocument();
    const contents = { [document.localPath]: new Uint8Array(100_000) };
    const device = await createDevice({ events: [buildEvent()], documents: [document] }, contents);
    const backup = await backUpDevice(device);
    device.services.fileSystem.freeBytes = 10_000;
    await expect(restoreDevice(device, backup)).resolves.toBeUndefined();
  });

  test("repairs an attachment whose stored content differs", async () => {
    const records = { events: [buildEvent()], documents: [buildDocument()] };
    const { localPath } = records.documents[0];
    const backup = await backUpDevice(await createDevice(records, { [localPath]: "signed" }));
    const device = await createDevice(records, { [localPath]: "broken" });
    await restoreDevice(device, backup);
    const { fileSystem } = device.services;
    const uri = fileSystem.getAttachmentUri(device.getData().documents[0].localPath);
    expect(fileSystem.readText(uri)).toBe("signed");
  });

  test("leaves no file behind when storage is full", async () => {
    const { backup } = await prepareRestore();
    const device = await createDevice(buildRecords());
    const previousState = snapshotDevice(device);
    device.services.storage.isFull = true;
    await expect(restoreDevice(device, backup)).rejects.toThrow("disk is full");
    expect(snapshotDevice(device)).toEqual(previousState);
  });

  test.each([
    ["fails", (writeIndex, failingIndex) => writeIndex === failingIndex],
    ["is the last before a kill", (writeIndex, failingIndex) => writeIndex >= failingIndex],
  ])("leaves the old or the new workspace whole when any write %s", async (_fault, isFailing) => {
    const { backup, restoredState } = await prepareRestore();
    const outcomes = new Set();
    for (let failingIndex = 0, writeCount = 1; failingIndex < writeCount; failingIndex++) {
      const device = await createDevice(buildRecords());
      const previousState = snapshotDevice(device);
      const { storage, fileSystem } = device.services;
      let writeIndex = 0;
      storage.onBeforeWrite = fileSystem.onBeforeWrite = () => {
        if (isFailing(writeIndex++, failingIndex)) throw new Error("write failed");
      };
      const isRestored = await restoreDevice(device, backup).then(
        () => true,
        () => false,
      );
      writeCount = writeIndex;
      storage.onBeforeWrite = fileSystem.onBeforeWrite = undefined;

      const stateAfterRestart = snapshotDevice(await launchStore(device.services));
      expect(stateAfterRestart).toEqual(isRestored ? restoredState : previousState);
      outcomes.add(isRestored);
    }
    expect(outcomes).toEqual(new Set([false, true]));
  });
});
