import { openScreen, renderApp } from "../renderApp";
import { fillField, pressControl } from "../userActions";

const NETWORK_APIS = ["fetch", "XMLHttpRequest", "WebSocket"];

const attemptedApis = [];

beforeAll(() => {
  for (const name of NETWORK_APIS) {
    function rejectCall() {
      attemptedApis.push(name);
      throw new Error(`${name} is unavailable in airplane mode`);
    }
    Object.defineProperty(globalThis, name, { value: rejectCall, configurable: true });
  }
});

async function submitForm(fieldLabel, text, submitLabel) {
  await fillField(fieldLabel, text);
  await pressControl(submitLabel);
}

test("check 12: in airplane mode, records are created, edited and deleted", async () => {
  const { readStoredData } = await renderApp();

  await pressControl("Add client");
  await submitForm("Company", "Maison Verlaine", "Save contact");
  await openScreen("EventEditor", {});
  await submitForm("Name", "Autumn Gala", "Save event");
  const eventId = (await readStoredData()).events[0].id;
  await openScreen("ReminderEditor", { eventId });
  await submitForm("Title", "Call the florist", "Save reminder");
  const created = await readStoredData();
  expect(created).toMatchObject({
    contacts: [{ company: "Maison Verlaine" }],
    events: [{ name: "Autumn Gala" }],
    reminders: [{ title: "Call the florist" }],
  });

  await openScreen("ContactDetail", { contactId: created.contacts[0].id });
  await pressControl("Edit client");
  await submitForm("Company", "Atelier Nord", "Save contact");
  await openScreen("EventEditor", { eventId });
  await submitForm("Name", "Winter Gala", "Save event");
  expect(await readStoredData()).toMatchObject({
    contacts: [{ company: "Atelier Nord" }],
    events: [{ name: "Winter Gala" }],
  });

  await pressControl("Delete contact");
  await pressControl("Delete");
  await pressControl("More actions");
  await pressControl(/^Delete/);
  await pressControl(/^Delete/);
  expect(await readStoredData()).toMatchObject({ contacts: [], events: [], reminders: [] });

  expect(attemptedApis).toEqual([]);
});
