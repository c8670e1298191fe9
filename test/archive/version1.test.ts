import omit from "lodash/omit";
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { createStoreServices, launchStore } from "../createTestStore";
import { createDevice, importFile, readAttachments, restoreDevice } from "./devices";

const FIXTURE_DIRECTORY = path.join(__dirname, "../fixtures/v1");

function readFixture(fileName) {
  return new Uint8Array(readFileSync(path.join(FIXTURE_DIRECTORY, fileName)));
}

function readJsonFixture(fileName) {
  return JSON.parse(new TextDecoder().decode(readFixture(fileName)));
}

// A later version may add fields and raise schemaVersion, and may lose nothing.
const expectedData = omit(readJsonFixture("expectedWorkspace.json"), "settings.schemaVersion");
const expectedAttachments = Object.fromEntries(
  readdirSync(path.join(FIXTURE_DIRECTORY, "attachments")).map((fileName) => [
    fileName,
    readFixture(`attachments/${fileName}`),
  ]),
);

test("a version 1 stored workspace opens whole", async () => {
  const services = createStoreServices();
  await services.storage.multiSet(Object.entries(readJsonFixture("storage.json")));
  for (const [fileName, bytes] of Object.entries(expectedAttachments)) {
    await services.fileSystem.writeFile(services.fileSystem.getAttachmentUri(fileName), bytes);
  }
  const device = await launchStore(services);
  expect(device.getData()).toMatchObject(expectedData);
  expect(readAttachments(device)).toEqual(expectedAttachments);
});

test("a version 1 backup restores whole", async () => {
  const device = await createDevice();
  await restoreDevice(device, readFixture("backup.zip"));
  expect(device.getData()).toMatchObject(expectedData);
  expect(readAttachments(device)).toEqual(expectedAttachments);
});

test("a version 1 shared event opens whole", async () => {
  const device = await createDevice();
  await importFile(device, readFixture("event.zip"));
  const [event] = expectedData.events;
  expect(device.getData()).toMatchObject({
    ...omit(expectedData, "settings", "reminders"),
    events: [event],
    tasks: expectedData.tasks.filter(({ eventId }) => eventId === event.id),
  });
  expect(readAttachments(device)).toEqual(expectedAttachments);
});

test("a version 1 door list opens whole", async () => {
  const device = await createDevice();
  await importFile(device, readFixture("doorList.zip"));
  const [{ id, name, startAt, endAt, timeZone }] = expectedData.events;
  expect(device.getData()).toMatchObject({
    events: [{ id, name, startAt, endAt, timeZone }],
    guests: expectedData.guests,
  });
});
