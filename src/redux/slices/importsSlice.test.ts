import range from "lodash/range";
import {
  buildBudgetLine,
  buildContact,
  buildCue,
  buildEvent,
  buildGuest,
  DEFAULT_EVENT_ID,
  DEFAULT_NOW,
} from "../../../dev/samples/builders";
import { createSequentialId } from "../../../dev/samples/createSequentialId";
import { createTestStore } from "../../../test/createTestStore";
import { planTable } from "../../../test/importTables";
import { writeGuestCsv } from "../../domain/import/guests/writeGuestCsv";
import { findImportBlocker } from "../../domain/import/importBlocker";
import { createImportAction } from "../../pages/import/createImportAction";
import { diffWorkspaces } from "../workspace/diffWorkspaces";
import { checkInGuest } from "./guestsSlice";
import { revertChanges } from "./undoSlice";

const eventId = DEFAULT_EVENT_ID;
const now = DEFAULT_NOW;

async function createImportStore(records = {}) {
  const store = await createTestStore({ events: [buildEvent()], ...records });
  return {
    ...store,
    async importTable(kind, source, removedGuestIds = []) {
      const plan = await planTable(kind, source, { records: store.getData() });
      const createId = createSequentialId;
      return store.commit(
        createImportAction({ kind, plan, eventId, removedGuestIds, now, createId }),
      );
    },
    checkIn: (guest) => store.commit(checkInGuest({ eventId, guestId: guest.id, now })),
  };
}

function createNameList(count) {
  return range(count)
    .map((index) => `Guest ${index}`)
    .join("\n");
}

describe("guests", () => {
  test("an updated list adds its new guest and keeps every check-in", async () => {
    const { importTable, checkIn, getData } = await createImportStore();
    await importTable("guests", createNameList(100));
    for (const guest of getData().guests.slice(0, 10)) await checkIn(guest);
    await importTable("guests", createNameList(101));
    const { guests } = getData();
    expect([guests.length, guests.filter((guest) => guest.checkedInAt).length]).toEqual([101, 10]);
  });

  test("a blank cell erases nothing", async () => {
    const guests = [buildGuest({ name: "Ada", company: "Lumen" })];
    const { importTable, getData } = await createImportStore({ guests });
    await importTable("guests", "Name,Group,Company\nAda,VIP,");
    expect(getData().guests).toMatchObject([{ id: guests[0].id, group: "VIP", company: "Lumen" }]);
  });

  test("removal spares a guest who has arrived", async () => {
    const guests = [buildGuest({ name: "Ada", checkedInAt: now }), buildGuest({ name: "Tom" })];
    const { importTable, getData } = await createImportStore({ guests });
    await importTable(
      "guests",
      "Sam",
      guests.map(({ id }) => id),
    );
    expect(getData().guests.map(({ name }) => name)).toEqual(["Ada", "Sam"]);
  });

  test("Undo keeps the guests who have arrived meanwhile", async () => {
    const { importTable, checkIn, commit, getData } = await createImportStore();
    const { previous, next } = await importTable("guests", "Ada\nTom");
    await checkIn(getData().guests[1]);
    await commit(revertChanges({ changes: diffWorkspaces(previous, next), now }));
    expect(getData().guests).toMatchObject([{ name: "Tom" }]);
  });

  test.each([",", ";"])("a CSV export with %p imports back unchanged", async (separator) => {
    const values = [
      { name: "=Ada", group: "-1", ticketCode: "007", notes: "one\ntwo", walkIn: false },
      {
        name: "Doe, John",
        email: "john@example.com",
        checkedInAt: "2027-10-16T17:05:12.345Z",
        walkIn: true,
      },
    ];
    const { importTable, getData } = await createImportStore();
    const csv = writeGuestCsv(values.map(buildGuest), "America/St_Johns", separator);
    await importTable("guests", new TextEncoder().encode(csv));
    expect(getData().guests).toMatchObject(values);
  });

  test("the guest limit blocks the import", async () => {
    const records = { guests: new Array(50_000).fill(buildGuest()), cues: [], budgetLines: [] };
    expect(findImportBlocker(await planTable("guests", "Ada"), records, 0)).toBe("guestLimit");
  });
});

test.each([
  ["guests", "Name,Group\nAda,VIP\nAda,VIP\nAda,"],
  ["cues", "Title,Start\nDoors,19:00"],
  ["budget", "Label,Planned,Supplier\nHall,10,Lumen\nHall,20,"],
])("a second import of the same %s changes nothing", async (kind, text) => {
  const { importTable } = await createImportStore();
  await importTable(kind, text);
  const { previous, next } = await importTable(kind, text);
  expect(diffWorkspaces(previous, next)).toEqual([]);
});

test("imported cues are ordered among the existing ones", async () => {
  const { importTable, getData } = await createImportStore({ cues: [buildCue()] });
  await importTable("cues", "Title,Start\nSound check,17:00");
  expect(getData().cues).toMatchObject([{ order: 1 }, { title: "Sound check", order: 0 }]);
});

describe("budget lines", () => {
  test("link a known supplier and create an unknown one once", async () => {
    const contacts = [buildContact({ kind: "supplier", company: "Scène & Son" })];
    const { importTable, getData } = await createImportStore({ contacts });
    await importTable("budget", "Label,Planned,Supplier\nA,1,SCENE & SON\nB,2,Lumen\nC,3,lumen");
    expect(getData().contacts.map(({ company }) => company)).toEqual(["Scène & Son", "Lumen"]);
    expect(getData().events[0].supplierIds).toEqual(getData().contacts.map(({ id }) => id));
  });

  test("of a revised budget update the known ones", async () => {
    const { importTable, getData } = await createImportStore({ budgetLines: [buildBudgetLine()] });
    await importTable("budget", "Category,Label,Actual\nCatering,Seated dinner,1200");
    expect(getData().budgetLines).toMatchObject([{ plannedMinor: 100_000, actualMinor: 120_000 }]);
  });
});
