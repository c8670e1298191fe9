import { unzipSync } from "fflate";
import range from "lodash/range";
import {
  buildBudgetLine,
  buildContact,
  buildCue,
  buildDocument,
  buildEvent,
  buildGuest,
  buildIncident,
  buildReminder,
  buildTask,
} from "../../dev/samples/builders";
import { createSequentialId } from "../../dev/samples/createSequentialId";
import { MAX_GUESTS_PER_EVENT } from "../../src/domain/limits";
import {
  createDevice,
  exportDoorList,
  exportEvent,
  importFile,
  readAttachments,
  readZipText,
  snapshotDevice,
} from "./devices";

const client = buildContact({ company: "Maison Verlaine" });
const supplier = buildContact({ kind: "supplier", company: "Traiteur Belleville" });
const otherClient = buildContact({ company: "Lumen Devices" });
const otherEvent = buildEvent({
  id: createSequentialId(),
  name: "Lumen launch",
  clientId: otherClient.id,
});
const event = buildEvent({
  clientId: client.id,
  supplierIds: [supplier.id],
  venue: "Pavillon des Tilleuls",
  notes: "The chair is difficult",
  currency: "KWD",
});
const task = buildTask();
const line = buildBudgetLine({ plannedMinor: 7_654_321, supplierId: supplier.id });
const document = buildDocument();
const incident = buildIncident({ photoPath: `${createSequentialId()}.jpg` });
const guest = buildGuest();

const EVENT_RECORDS = {
  events: [event],
  contacts: [client, supplier],
  tasks: [task],
  budgetLines: [line],
  documents: [document],
  cues: [buildCue()],
  guests: [guest],
  incidents: [incident],
};
const ALL_SECTIONS = { includesBudget: true, includesDocuments: true };

function createPlanner(overrides = {}) {
  return createDevice({
    ...EVENT_RECORDS,
    events: [event, otherEvent],
    contacts: [client, supplier, otherClient],
    reminders: [buildReminder()],
    ...overrides,
  });
}

async function exportChangedEvent(overrides, options?) {
  return exportEvent(await createDevice({ ...EVENT_RECORDS, ...overrides }), options);
}

describe("a shared event", () => {
  test("adds the event, its contacts and its files, and nothing else", async () => {
    const coordinator = await createDevice();
    await importFile(coordinator, await exportEvent(await createPlanner(), ALL_SECTIONS));
    expect(snapshotDevice(coordinator)).toEqual(snapshotDevice(await createDevice(EVENT_RECORDS)));
  });

  test("has no trace of the budget by default", async () => {
    const text = readZipText(await exportEvent(await createPlanner()));
    expect(text).not.toMatch(new RegExp(`budget|7654321|${line.id}|${line.label}`, "i"));
  });

  test("has no trace of the documents by default", async () => {
    const text = readZipText(await exportEvent(await createPlanner()));
    expect(text).not.toMatch(new RegExp(`document|${document.localPath}|${document.title}`, "i"));
  });

  test("has no trace of other events, their contacts or reminders", async () => {
    const text = readZipText(await exportEvent(await createPlanner(), ALL_SECTIONS));
    expect(text).not.toMatch(/Lumen|florist/);
  });
});

describe("a door list", () => {
  test("has only a manifest and the guests", async () => {
    const entries = unzipSync(await exportDoorList(await createPlanner()));
    expect(Object.keys(entries)).toEqual(["cuebook.json", "records/guests.jsonl"]);
  });

  test("has no money, contacts, venue or event notes", async () => {
    const text = readZipText(await exportDoorList(await createPlanner()));
    expect(text).not.toMatch(new RegExp(`KWD|Tilleuls|chair|${client.id}|${supplier.id}`));
  });

  test("adds an event with its name, times and guests", async () => {
    const door = await createDevice();
    await importFile(door, await exportDoorList(await createPlanner()));
    const { id, name, startAt, endAt, timeZone } = event;
    expect(door.getData()).toMatchObject({
      events: [{ id, name, startAt, endAt, timeZone, status: "confirmed" }],
      guests: [guest],
    });
  });

  test("merges even when it is asked to replace", async () => {
    const planner = await createPlanner();
    const previousState = snapshotDevice(planner);
    await importFile(
      planner,
      await exportDoorList(await createDevice({ events: [event] })),
      "replace",
    );
    expect(snapshotDevice(planner)).toEqual(previousState);
  });
});

describe("replacing", () => {
  test("takes the file's event and sections", async () => {
    const planner = await createPlanner();
    const changes = {
      events: [{ ...event, name: "Winter Gala" }],
      guests: [buildGuest()],
      cues: [],
    };
    await importFile(planner, await exportChangedEvent(changes), "replace");
    expect(planner.getData()).toMatchObject({
      ...changes,
      events: [...changes.events, otherEvent],
    });
  });

  test("keeps the budget and documents that the file does not hold", async () => {
    const planner = await createPlanner();
    await importFile(planner, await exportChangedEvent({}), "replace");
    expect(planner.getData()).toMatchObject({ budgetLines: [line], documents: [document] });
    expect(Object.keys(readAttachments(planner))).toContain(document.localPath);
  });

  test("keeps the currency and suppliers of a budget that stays", async () => {
    const planner = await createPlanner();
    const events = [{ ...event, currency: "JPY", supplierIds: [] }];
    await importFile(planner, await exportChangedEvent({ events }), "replace");
    expect(planner.getData().events[0]).toEqual(event);
  });

  test("empties the budget when the file holds an empty one", async () => {
    const planner = await createPlanner();
    await importFile(
      planner,
      await exportChangedEvent({ budgetLines: [] }, ALL_SECTIONS),
      "replace",
    );
    expect(planner.getData().budgetLines).toEqual([]);
  });

  test("moves a pending reminder with its task", async () => {
    const planner = await createPlanner({ reminders: [buildReminder({ taskId: task.id })] });
    const tasks = [buildTask({ id: task.id, offsetDays: -5 })];
    await importFile(planner, await exportChangedEvent({ tasks }), "replace");
    expect(planner.getData().reminders).toMatchObject([{ fireAt: "2027-10-11T06:00:00.000Z" }]);
  });

  test("removes the reminder of a task that is gone", async () => {
    const planner = await createPlanner({ reminders: [buildReminder({ taskId: task.id })] });
    await importFile(planner, await exportChangedEvent({ tasks: [] }), "replace");
    expect(planner.getData().reminders).toEqual([]);
  });

  test("updates a contact that only this event links", async () => {
    const planner = await createPlanner();
    const contacts = [client, { ...supplier, phone: "+33612345678" }];
    await importFile(planner, await exportChangedEvent({ contacts }), "replace");
    expect(planner.getData().contacts).toEqual([...contacts, otherClient]);
  });
});

describe("another event is safe:", () => {
  test("its contact is not overwritten", async () => {
    const planner = await createPlanner();
    const file = await exportChangedEvent({
      events: [{ ...event, clientId: otherClient.id }],
      contacts: [supplier, { ...otherClient, company: "Overwritten" }],
    });
    await importFile(planner, file, "replace");
    expect(planner.getData().contacts).toContainEqual(otherClient);
  });

  test.each([
    ["record id", { guests: [{ ...guest, eventId: otherEvent.id }] }],
    [
      "attachment name",
      { documents: [buildDocument({ eventId: otherEvent.id, localPath: incident.photoPath })] },
    ],
  ])("a file that repeats its %s is refused", async (_subject, records) => {
    const device = await createDevice({
      events: [otherEvent],
      contacts: [otherClient],
      ...records,
    });
    await expect(importFile(device, await exportChangedEvent({}))).rejects.toMatchObject({
      refusalCause: "conflict",
    });
  });
});

test("a merge beyond the guest limit is refused", async () => {
  const planner = await createPlanner({
    guests: range(MAX_GUESTS_PER_EVENT).map(() => buildGuest()),
  });
  await expect(importFile(planner, await exportChangedEvent({}))).rejects.toMatchObject({
    refusalCause: "tooManyGuests",
  });
});

test("a failed import leaves no record or file", async () => {
  const device = await createDevice();
  const previousState = snapshotDevice(device);
  device.services.storage.isFull = true;
  await expect(importFile(device, await exportChangedEvent({}, ALL_SECTIONS))).rejects.toThrow();
  expect(snapshotDevice(device)).toEqual(previousState);
});
