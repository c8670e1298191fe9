import { strToU8, zipSync } from "fflate";
import {
  buildContact,
  buildDocument,
  buildEvent,
  buildGuest,
  buildTask,
} from "../../dev/samples/builders";
import { createSequentialId } from "../../dev/samples/createSequentialId";
import { ArchiveError } from "../../src/domain/archive/archiveError";
import {
  backUpDevice,
  createDevice,
  editZip,
  exportEvent,
  importFile,
  restoreDevice,
  snapshotDevice,
} from "./devices";

const supplier = buildContact({ kind: "supplier" });
const document = buildDocument();
const guests = [buildGuest(), buildGuest()];
const RECORDS = {
  events: [buildEvent()],
  contacts: [supplier],
  tasks: [buildTask({ supplierId: supplier.id })],
  documents: [document],
  guests,
};

let source;
let backup;

beforeAll(async () => {
  source = await createDevice(RECORDS, { [document.localPath]: "contract text" });
  backup = await backUpDevice(source);
});

function replaceInEntry(entryName, text, replacement) {
  return editZip(backup, (entries) => {
    entries[entryName] = entries[entryName].replace(text, replacement);
  });
}

function addEntry(entryName) {
  return editZip(backup, (entries) => (entries[entryName] = "content"));
}

function flipBit(byteIndex) {
  const bytes = backup.slice();
  bytes[byteIndex] ^= 1;
  return bytes;
}

const MANIFEST = "cuebook.json";
const GUESTS = "records/guests.jsonl";

test.each([
  ["a text file", "foreign", () => strToU8("name,company\nHélène Lefèvre,Maison Verlaine\n")],
  ["another app's zip", "foreign", () => zipSync({ "xl/workbook.xml": strToU8("<workbook/>") })],
  ["another format", "foreign", () => replaceInEntry(MANIFEST, '"cuebook"', '"other"')],
  ["an empty file", "truncated", () => new Uint8Array()],
  ["half a backup", "truncated", () => backup.slice(0, backup.length / 2)],
  ["a backup without its last byte", "truncated", () => backup.slice(0, -1)],
  [
    "a newer format",
    "newerVersion",
    () => replaceInEntry(MANIFEST, 'formatVersion": 1', 'formatVersion": 99'),
  ],
  [
    "a newer schema",
    "newerVersion",
    () => replaceInEntry(MANIFEST, 'schemaVersion": 1', 'schemaVersion": 99'),
  ],
  ["a changed attachment", "corrupt", () => flipBit(Buffer.from(backup).indexOf("contract text"))],
  ["a missing record", "corrupt", () => replaceInEntry(GUESTS, /.*\n/, "")],
  ["a missing section", "corrupt", () => editZip(backup, (entries) => delete entries[GUESTS])],
  ["a parent directory entry", "unsafeName", () => addEntry("attachments/../../settings")],
  ["an absolute entry", "unsafeName", () => addEntry("/documents/file")],
  ["a backslash entry", "unsafeName", () => addEntry("attachments\\..\\file")],
  [
    "a path as an attachment name",
    "invalidRecord",
    () => replaceInEntry("records/documents.jsonl", document.localPath, "../file"),
  ],
  ["a field of the wrong type", "invalidRecord", () => replaceInEntry(GUESTS, "false", '"no"')],
  [
    "an unknown time zone",
    "invalidRecord",
    () => replaceInEntry("records/events.jsonl", "Paris", "Atlantis"),
  ],
  ["a repeated id", "invalidRecord", () => replaceInEntry(GUESTS, guests[1].id, guests[0].id)],
  [
    "a record of 1 MB",
    "invalidRecord",
    () => replaceInEntry(GUESTS, "Sample", "x".repeat(1_000_000)),
  ],
  [
    "a guest of an absent event",
    "danglingReference",
    () => replaceInEntry(GUESTS, guests[0].eventId, createSequentialId()),
  ],
  [
    "a task of an absent supplier",
    "danglingReference",
    () => replaceInEntry("records/tasks.jsonl", supplier.id, createSequentialId()),
  ],
  [
    "an absent attachment",
    "missingAttachment",
    () => editZip(backup, (entries) => delete entries[`attachments/${document.localPath}`]),
  ],
  ["a shared event", "expectedBackup", () => exportEvent(source)],
])("a restore refuses %s as %s, and changes nothing", async (_input, refusalCause, createFile) => {
  const device = await createDevice({ events: [buildEvent()], documents: [buildDocument()] });
  const previousState = snapshotDevice(device);
  await expect(restoreDevice(device, await createFile())).rejects.toMatchObject({ refusalCause });
  expect(snapshotDevice(device)).toEqual(previousState);
});

test("a restore refuses content larger than the free space", async () => {
  const device = await createDevice();
  device.services.fileSystem.freeBytes = 1_000;
  await expect(restoreDevice(device, backup)).rejects.toMatchObject({
    refusalCause: "insufficientSpace",
  });
});

test("a restore accepts a backup that another tool repacked", async () => {
  const device = await createDevice();
  await restoreDevice(device, addEntry("__MACOSX/._cuebook.json"));
  expect(snapshotDevice(device)).toEqual(snapshotDevice(source));
});

test("a flipped bit is either refused with a cause or harmless", async () => {
  for (let byteIndex = 0; byteIndex < backup.length; byteIndex += 7) {
    const device = await createDevice();
    const outcome = await restoreDevice(device, flipBit(byteIndex)).then(
      () => snapshotDevice(device),
      (error) => error,
    );
    if (!(outcome instanceof ArchiveError)) expect(outcome).toEqual(snapshotDevice(source));
  }
});

test("a backup is refused as an event file", async () => {
  await expect(importFile(await createDevice(), backup)).rejects.toMatchObject({
    refusalCause: "expectedEventFile",
  });
});

test("an event file is refused when a name exceeds its limit", async () => {
  const bytes = editZip(await exportEvent(source), (entries) => {
    entries[GUESTS] = entries[GUESTS].replace("Sample", "x".repeat(121));
  });
  await expect(importFile(await createDevice(), bytes)).rejects.toMatchObject({
    refusalCause: "invalidRecord",
  });
});
