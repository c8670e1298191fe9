import fc from "fast-check";
import range from "lodash/range";
import {
  buildContact,
  buildCue,
  buildDocument,
  buildEvent,
  buildGuest,
  buildIncident,
  buildTask,
  DEFAULT_START_AT,
} from "../../dev/samples/builders";
import { createSequentialId } from "../../dev/samples/createSequentialId";
import { countAttendance } from "../../src/domain/guest/attendance";
import { addMinutes } from "../../src/domain/time/zonedTime";
import {
  createDevice,
  exportDoorList,
  exportEvent,
  importFile,
  readAttachments,
  snapshotDevice,
} from "./devices";

const event = buildEvent();
const guest = buildGuest();
const cue = buildCue();
const supplier = buildContact({ kind: "supplier" });

function getInstant(minuteCount) {
  return addMinutes(DEFAULT_START_AT, minuteCount);
}

function checkInGuest(listedGuest, minuteCount) {
  const instant = getInstant(minuteCount);
  return { ...listedGuest, checkedInAt: instant, updatedAt: instant };
}

function startCue(pendingCue, minuteCount) {
  const instant = getInstant(minuteCount);
  return { ...pendingCue, status: "running", startedAt: instant, updatedAt: instant };
}

function createEventDevice(records) {
  return createDevice({ events: [event], ...records });
}

async function mergeRecords(localRecords, incomingRecords) {
  const device = await createEventDevice(localRecords);
  const file = await exportEvent(await createEventDevice(incomingRecords), {
    includesDocuments: true,
  });
  const preview = await importFile(device, file);
  return { device, preview, ...device.getData() };
}

describe("a merge", () => {
  test("adds new guests, walk-ins, cues and incidents", async () => {
    const walkIn = checkInGuest(buildGuest({ walkIn: true }), 5);
    const incoming = {
      guests: [guest, walkIn],
      cues: [cue],
      incidents: [buildIncident({ cueId: cue.id })],
    };
    expect(await mergeRecords({}, incoming)).toMatchObject(incoming);
  });

  test("previews what it changes", async () => {
    const renamedGuest = buildGuest();
    const { preview } = await mergeRecords(
      { guests: [guest, renamedGuest], cues: [cue] },
      {
        guests: [
          checkInGuest(guest, 5),
          { ...renamedGuest, name: "Renamed", updatedAt: getInstant(1) },
          checkInGuest(buildGuest({ walkIn: true }), 6),
        ],
        cues: [startCue(cue, 2)],
        incidents: [buildIncident()],
      },
    );
    expect(preview.counts).toEqual({
      newArrivals: 1,
      newWalkIns: 1,
      newGuests: 0,
      updatedGuests: 1,
      newCues: 0,
      updatedCues: 1,
      newIncidents: 1,
      updatedIncidents: 0,
    });
  });

  test("deletes nothing", async () => {
    const local = {
      guests: [guest],
      cues: [cue],
      incidents: [buildIncident()],
      tasks: [buildTask()],
    };
    expect(await mergeRecords(local, {})).toMatchObject(local);
  });

  test("leaves the event, its tasks and its documents alone", async () => {
    const incoming = {
      events: [{ ...event, name: "Renamed", updatedAt: getInstant(1) }],
      tasks: [buildTask()],
      documents: [buildDocument()],
    };
    const { device } = await mergeRecords({}, incoming);
    expect(snapshotDevice(device)).toEqual(snapshotDevice(await createEventDevice({})));
  });

  test("takes the coordinator's actual times", async () => {
    const doneCue = { ...startCue(cue, 4), status: "done", endedAt: getInstant(40) };
    expect((await mergeRecords({ cues: [cue] }, { cues: [doneCue] })).cues).toEqual([doneCue]);
  });

  test("keeps a local record that is later", async () => {
    const editedCue = { ...cue, title: "Edited", updatedAt: getInstant(1) };
    expect((await mergeRecords({ cues: [editedCue] }, { cues: [cue] })).cues).toEqual([editedCue]);
  });

  test("keeps the earliest arrival beside the later edit", async () => {
    const editedGuest = { ...checkInGuest(guest, 20), group: "VIP" };
    const { guests } = await mergeRecords(
      { guests: [editedGuest] },
      { guests: [checkInGuest(guest, 5)] },
    );
    expect(guests).toEqual([{ ...editedGuest, checkedInAt: getInstant(5) }]);
  });

  test("keeps an arrival that a later edit does not know", async () => {
    const editedGuest = { ...guest, updatedAt: getInstant(30) };
    const { guests } = await mergeRecords(
      { guests: [checkInGuest(guest, 5)] },
      { guests: [editedGuest] },
    );
    expect(guests[0].checkedInAt).toBe(getInstant(5));
  });

  test("lists a guest admitted at two doors", async () => {
    const { preview } = await mergeRecords(
      { guests: [checkInGuest(guest, 20)] },
      { guests: [checkInGuest(guest, 5)] },
    );
    expect(preview.doubleAdmissions).toMatchObject([
      { guest: { id: guest.id }, firstAt: getInstant(5), secondAt: getInstant(20) },
    ]);
  });

  test("does not list a check-in that both sides know", async () => {
    const records = { guests: [checkInGuest(guest, 5)] };
    expect((await mergeRecords(records, records)).preview.doubleAdmissions).toEqual([]);
  });

  test("leaves running only the cue that started last", async () => {
    const nextCue = buildCue({ order: 1 });
    const { cues } = await mergeRecords(
      { cues: [startCue(cue, 0), nextCue] },
      { cues: [cue, startCue(nextCue, 30)] },
    );
    expect(cues.map(({ status }) => status)).toEqual(["done", "running"]);
  });

  test("resumes a cue once the start that superseded it is undone", async () => {
    const nextCue = buildCue({ order: 1 });
    const { device } = await mergeRecords(
      { cues: [startCue(cue, 0)] },
      { cues: [startCue(nextCue, 30)] },
    );
    const coordinator = await createEventDevice({
      cues: [{ ...nextCue, updatedAt: getInstant(31) }],
    });
    await importFile(device, await exportEvent(coordinator));
    expect(device.getData().cues.map(({ status }) => status)).toEqual(["running", "pending"]);
  });

  test("clears a reference to a supplier that this device lacks", async () => {
    const incoming = {
      contacts: [supplier],
      incidents: [buildIncident({ supplierId: supplier.id })],
    };
    const { incidents } = await mergeRecords({}, incoming);
    expect(incidents).toEqual([{ ...incoming.incidents[0], supplierId: undefined }]);
  });

  test("links the known supplier of a new incident to the event", async () => {
    const incoming = {
      contacts: [supplier],
      incidents: [buildIncident({ supplierId: supplier.id })],
    };
    const { events } = await mergeRecords({ contacts: [supplier] }, incoming);
    expect(events[0].supplierIds).toEqual([supplier.id]);
  });

  test("brings the photo of a new incident", async () => {
    const photoPath = `${createSequentialId()}.jpg`;
    const { device } = await mergeRecords({}, { incidents: [buildIncident({ photoPath })] });
    expect(Object.keys(readAttachments(device))).toEqual([photoPath]);
  });
});

describe("four doors that each check in a quarter of 4,000 guests", () => {
  const guests = range(4_000).map(() => buildGuest());
  let planner;
  const doubleAdmissionIds = [];

  // Guest 0 belongs to the first door, and also enters by the last one.
  beforeAll(async () => {
    planner = await createEventDevice({ guests });
    for (const doorIndex of range(4)) {
      const doorGuests = guests.map((listedGuest, index) =>
        index % 4 === doorIndex || (index === 0 && doorIndex === 3)
          ? checkInGuest(listedGuest, doorIndex)
          : listedGuest,
      );
      const doorList = await exportDoorList(await createEventDevice({ guests: doorGuests }));
      const { doubleAdmissions } = await importFile(planner, doorList);
      doubleAdmissionIds.push(...doubleAdmissions.map((admission) => admission.guest.id));
    }
  });

  test("merge to 4,000 arrivals", () => {
    expect(countAttendance(planner.getData().guests)).toMatchObject({
      listedCount: 4_000,
      arrivedCount: 4_000,
    });
  });

  test("list the guest admitted twice", () => {
    expect(doubleAdmissionIds).toEqual([guests[0].id]);
  });
});

describe("for any three files", () => {
  // Few distinct instants, so that ties are common.
  const instantArbitrary = fc.integer({ min: 0, max: 2 }).map(getInstant);
  const titleArbitrary = fc.constantFrom("A", "B", "AB");
  const cueIds = range(3).map(createSequentialId);
  const photoPaths = range(2).map(() => `${createSequentialId()}.jpg`);

  function createOptionalArbitrary(arbitrary) {
    return fc.option(arbitrary, { nil: undefined, freq: 2 });
  }

  function createRecordsArbitrary(buildRecord, fields, ids = range(3).map(createSequentialId)) {
    const recordArbitrary = fc.record({
      ...fields,
      id: fc.constantFrom(...ids),
      updatedAt: instantArbitrary,
    });
    return fc.uniqueArray(recordArbitrary.map(buildRecord), {
      selector: ({ id }) => id,
      maxLength: 3,
    });
  }

  function buildCueWithTimes({ startedAt, ...fields }) {
    const times = {
      running: { startedAt },
      done: { startedAt, endedAt: getInstant(3) },
    };
    return buildCue({ ...fields, ...times[fields.status] });
  }

  const recordsArbitrary = fc.record({
    contacts: fc.subarray([supplier]),
    guests: createRecordsArbitrary(buildGuest, {
      name: titleArbitrary,
      checkedInAt: createOptionalArbitrary(instantArbitrary),
    }),
    cues: createRecordsArbitrary(
      buildCueWithTimes,
      {
        title: titleArbitrary,
        status: fc.constantFrom("pending", "running", "running", "done", "skipped"),
        startedAt: instantArbitrary,
        order: fc.nat(2),
      },
      cueIds,
    ),
    incidents: createRecordsArbitrary(buildIncident, {
      title: titleArbitrary,
      cueId: createOptionalArbitrary(fc.constantFrom(...cueIds)),
      supplierId: createOptionalArbitrary(fc.constant(supplier.id)),
      photoPath: createOptionalArbitrary(fc.constantFrom(...photoPaths)),
    }),
  });
  const fileArbitrary = fc.tuple(
    recordsArbitrary,
    fc.constantFrom(exportEvent, exportEvent, exportDoorList),
  );

  /** `check` receives a function that merges the files at `indexes` into a new copy of one device. */
  function assertForAnyFiles(check) {
    const filesArbitrary = fc.array(fileArbitrary, { minLength: 3, maxLength: 3 });
    const property = fc.asyncProperty(
      recordsArbitrary,
      filesArbitrary,
      async (localRecords, fileSpecs) => {
        const files = [];
        for (const [records, exportFile] of fileSpecs) {
          files.push(await exportFile(await createEventDevice(records)));
        }
        await check(async (indexes) => {
          const device = await createEventDevice(localRecords);
          for (const index of indexes) await importFile(device, files[index]);
          return device;
        }, fileSpecs);
      },
    );
    return fc.assert(property, { seed: 2027, numRuns: 40 });
  }

  test("the order does not matter", () =>
    assertForAnyFiles(async (mergeFiles) => {
      const expectedState = snapshotDevice(await mergeFiles([0, 1, 2]));
      expect(snapshotDevice(await mergeFiles([2, 1, 0]))).toEqual(expectedState);
      expect(snapshotDevice(await mergeFiles([1, 2, 0]))).toEqual(expectedState);
    }));

  test("merging twice changes nothing", () =>
    assertForAnyFiles(async (mergeFiles) => {
      const expectedState = snapshotDevice(await mergeFiles([0, 1, 2]));
      expect(snapshotDevice(await mergeFiles([0, 1, 2, 2, 0, 1]))).toEqual(expectedState);
    }));

  test("at most one cue runs", () =>
    assertForAnyFiles(async (mergeFiles, fileSpecs) => {
      fc.pre(fileSpecs.some(([, exportFile]) => exportFile === exportEvent));
      const { cues } = (await mergeFiles([0, 1, 2])).getData();
      expect(cues.filter(({ status }) => status === "running").length).toBeLessThanOrEqual(1);
    }));

  test("the merged event satisfies the schemas", () =>
    assertForAnyFiles(async (mergeFiles) => {
      const device = await mergeFiles([0, 1, 2]);
      await expect(
        importFile(await createDevice(), await exportEvent(device)),
      ).resolves.toBeUndefined();
    }));
});
