import { strFromU8, strToU8, unzipSync, zipSync } from "fflate";
import mapValues from "lodash/mapValues";
import sortBy from "lodash/sortBy";
import { USER_DIRECTORY_URI } from "../../dev/fakeFileSystem";
import { DEFAULT_EVENT_ID } from "../../dev/samples/builders";
import { createSequentialId } from "../../dev/samples/createSequentialId";
import { buildDoorListContent, buildEventContent } from "../../src/domain/archive/archiveContent";
import { readBackup } from "../../src/domain/archive/readArchive";
import { saveArchive } from "../../src/domain/archive/saveArchive";
import { listAttachmentNames } from "../../src/domain/workspace/attachments";
import { selectEventWithContacts } from "../../src/redux/selectors/archiveSelectors";
import { createBackup, restoreBackup } from "../../src/redux/thunks/backupThunks";
import { importEventFile, openEventFile } from "../../src/redux/thunks/eventFileThunks";
import { createTestStore } from "../createTestStore";

async function ignoreProgress() {}

/** A store with its attachments on disk. A file holds its own name, unless `contents` has it. */
export async function createDevice(records = {}, contents = {}) {
  const device = await createTestStore(records);
  const { fileSystem } = device.services;
  for (const name of listAttachmentNames(device.getData())) {
    await fileSystem.writeFile(fileSystem.getAttachmentUri(name), contents[name] ?? name);
  }
  return device;
}

export function readAttachments({ services: { fileSystem } }) {
  const names = fileSystem.listAttachmentNames();
  return Object.fromEntries(
    names.map((name) => [name, fileSystem.files.get(fileSystem.getAttachmentUri(name))]),
  );
}

/** Everything that a user owns on `device`, whatever the order of its records. */
export function snapshotDevice(device) {
  const { settings, ...records } = device.getData();
  const sortedRecords = mapValues(records, (section) => sortBy(section, "id"));
  return { ...sortedRecords, settings, attachments: readAttachments(device) };
}

function receiveFile({ services: { fileSystem } }, bytes) {
  const uri = fileSystem.getCacheUri(`picked/${createSequentialId()}`);
  fileSystem.files.set(uri, bytes);
  return uri;
}

export async function backUpDevice({ store, services }, onProgress = ignoreProgress) {
  const { fileName } = await store.dispatch(createBackup(USER_DIRECTORY_URI, onProgress));
  return services.fileSystem.files.get(USER_DIRECTORY_URI + fileName);
}

export async function restoreDevice(device, bytes, onProgress = ignoreProgress) {
  const uri = receiveFile(device, bytes);
  const backup = await readBackup(device.services.fileSystem, uri, ignoreProgress);
  await device.store.dispatch(restoreBackup(backup, onProgress));
}

async function writeContent({ services }, content) {
  const uri = services.fileSystem.getCacheUri(createSequentialId());
  await saveArchive(services, uri, content, ignoreProgress);
  return services.fileSystem.files.get(uri);
}

export function exportEvent(device, options = {}) {
  const records = selectEventWithContacts(device.getWorkspace(), DEFAULT_EVENT_ID);
  return writeContent(device, buildEventContent(records, options));
}

export function exportDoorList(device) {
  const { events, guests } = selectEventWithContacts(device.getWorkspace(), DEFAULT_EVENT_ID);
  return writeContent(device, buildDoorListContent(events[0], guests));
}

/** Opens and applies a shared file, and returns the preview of its merge. */
export async function importFile(device, bytes, mode = "merge") {
  const { dispatch } = device.store;
  const openedFile = await dispatch(openEventFile(receiveFile(device, bytes), ignoreProgress));
  await dispatch(importEventFile(openedFile, mode, ignoreProgress));
  return openedFile.mergePreview;
}

/** The names and the uncompressed content of every entry. */
export function readZipText(bytes) {
  return Object.entries(unzipSync(bytes))
    .map(([name, content]) => `${name}\n${strFromU8(content)}`)
    .join("\n");
}

/** Repacks a zip. `editEntries` changes its entries, given as text by name. */
export function editZip(bytes, editEntries) {
  const entries = mapValues(unzipSync(bytes), (content) => strFromU8(content));
  editEntries(entries);
  return zipSync(mapValues(entries, (text) => strToU8(text)));
}
