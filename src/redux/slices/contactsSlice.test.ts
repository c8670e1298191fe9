import {
  buildBudgetLine,
  buildContact,
  buildEvent,
  buildIncident,
  buildTask,
  DEFAULT_NOW,
} from "../../../dev/samples/builders";
import { createTestStore } from "../../../test/createTestStore";
import { deleteContact } from "./contactsSlice";

const contact = buildContact();

async function deleteFrom(records) {
  const { commit, getData } = await createTestStore({ contacts: [contact], ...records });
  await commit(deleteContact({ contactId: contact.id, now: DEFAULT_NOW }));
  return getData();
}

test("deletes a contact that no event links", async () => {
  expect((await deleteFrom({ events: [buildEvent()] })).contacts).toEqual([]);
});

test.each(["draft", "confirmed", "live", "completed", "cancelled"])(
  "keeps the client of a %s event",
  async (status) => {
    const { contacts } = await deleteFrom({
      events: [buildEvent({ status, clientId: contact.id })],
    });
    expect(contacts).toEqual([contact]);
  },
);

test("keeps a linked supplier", async () => {
  const { contacts } = await deleteFrom({ events: [buildEvent({ supplierIds: [contact.id] })] });
  expect(contacts).toEqual([contact]);
});

test.each([{ clientId: contact.id }, { supplierIds: [contact.id] }])(
  "leaves no reference to a contact that only an archived event links by %j",
  async (link) => {
    const data = await deleteFrom({
      events: [buildEvent({ status: "archived", ...link })],
      tasks: [buildTask({ supplierId: contact.id })],
      budgetLines: [buildBudgetLine({ supplierId: contact.id })],
      incidents: [buildIncident({ supplierId: contact.id })],
    });
    expect(JSON.stringify(data)).not.toContain(contact.id);
  },
);
