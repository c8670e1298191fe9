import { screen } from "@testing-library/react-native";
import {
  buildBudgetLine,
  buildContact,
  buildCue,
  buildEvent,
  buildTask,
  DEFAULT_EVENT_ID as eventId,
} from "../../../dev/samples/builders";
import { renderApp } from "../../../test/renderApp";
import {
  chooseOption,
  fillField,
  getControl,
  getInput,
  pressControl,
  setDateTime,
} from "../../../test/userActions";

function renderNewEvent(options = {}) {
  return renderApp({ route: ["EventEditor", {}], ...options });
}

function renderEditor(records = {}, options = {}) {
  return renderApp({
    workspace: { events: [buildEvent()], ...records },
    route: ["EventEditor", { eventId }],
    ...options,
  });
}

async function searchAndChoose(fieldLabel, optionLabel) {
  await pressControl(fieldLabel);
  await fillField("Search", optionLabel);
  await pressControl(optionLabel, "radio");
}

describe("a new event", () => {
  test("is stored with every field", async () => {
    const client = buildContact();
    const supplier = buildContact({ kind: "supplier", company: "Scène & Son" });
    const { readStoredData } = await renderNewEvent({
      workspace: { contacts: [client, supplier] },
    });
    await fillField("Name", "Energy Summit");
    await setDateTime("Starts", "2027-11-16T08:00");
    await setDateTime("Ends", "2027-11-18T17:00");
    await searchAndChoose("Time zone", "Kuwait");
    await fillField("Venue", "Conference Centre");
    await chooseOption("Client", "Maison Verlaine");
    await pressControl("Suppliers");
    await pressControl("Scène & Son", "checkbox");
    await pressControl("Done");
    await fillField("Expected guests", "4000");
    await searchAndChoose("Currency", "KWD");
    await chooseOption("Status", "Confirmed");
    await fillField("Notes", "Two interpreters");
    await pressControl("Save event");
    expect((await readStoredData()).events).toMatchObject([
      {
        name: "Energy Summit",
        startAt: "2027-11-16T05:00:00.000Z",
        endAt: "2027-11-18T14:00:00.000Z",
        timeZone: "Asia/Kuwait",
        venue: "Conference Centre",
        clientId: client.id,
        supplierIds: [supplier.id],
        expectedGuests: 4_000,
        currency: "KWD",
        status: "confirmed",
        notes: "Two interpreters",
      },
    ]);
  });

  test("opens in Event detail once saved", async () => {
    await renderNewEvent();
    await fillField("Name", "Autumn Gala");
    await pressControl("Save event");
    expect(getControl("Overview", "tab")).toBeSelected();
    expect(screen.queryByLabelText("Save event")).toBeNull();
  });

  test.each([
    ["Client", "New client", (event) => event.clientId],
    ["Suppliers", "New supplier", (event) => event.supplierIds[0]],
  ])("links a contact created from its %s field", async (fieldLabel, buttonLabel, getLinkedId) => {
    const { readStoredData } = await renderNewEvent();
    await fillField("Name", "Autumn Gala");
    await pressControl(fieldLabel);
    await pressControl(buttonLabel);
    await fillField("Company", "Atelier Nord");
    await pressControl("Save contact");
    await pressControl("Save event");
    const { events, contacts } = await readStoredData();
    expect(getLinkedId(events[0])).toBe(contacts[0].id);
  });

  test("needs a name", async () => {
    await renderNewEvent();
    await pressControl("Save event");
    expect(screen.getByText("Fill in this field.")).toBeOnTheScreen();
  });

  test("keeps its input when the write fails", async () => {
    const { services } = await renderNewEvent();
    services.storage.isFull = true;
    await fillField("Name", "Autumn Gala");
    await pressControl("Save event");
    expect(screen.getByText("Could not save — storage full or unavailable")).toBeOnTheScreen();
    expect(getInput("Name")).toHaveDisplayValue("Autumn Gala");
  });
});

describe("editing an event", () => {
  test("rejects an end before the start", async () => {
    await renderEditor();
    await setDateTime("Ends", "2027-10-16T01:00");
    await pressControl("Save event");
    expect(screen.getByText("The event ends before it starts.")).toBeOnTheScreen();
  });

  test("rejects live once the date is no longer today", async () => {
    await renderEditor(
      { events: [buildEvent({ status: "live" })] },
      { now: "2027-10-16T08:00:00.000Z" },
    );
    await setDateTime("Starts", "2027-10-23");
    await pressControl("Save event");
    expect(screen.getByText(/can be live only on its day/)).toBeOnTheScreen();
  });

  test("clears the client", async () => {
    const client = buildContact();
    const { readStoredData } = await renderEditor({
      contacts: [client],
      events: [buildEvent({ clientId: client.id })],
    });
    await chooseOption("Client", "None");
    await pressControl("Save event");
    expect((await readStoredData()).events[0].clientId).toBeUndefined();
  });

  test("says what a date change moves, and saves nothing when declined", async () => {
    const { readStoredData } = await renderEditor({ tasks: [buildTask()] });
    await setDateTime("Starts", "2027-10-18");
    await pressControl("Save event");
    expect(screen.getByText("Tasks that move: 1")).toBeOnTheScreen();
    await pressControl("Keep editing");
    expect((await readStoredData()).events).toEqual([buildEvent()]);
  });

  test("offers to shift pending cues with the start time", async () => {
    const { readStoredData } = await renderEditor({ cues: [buildCue()] });
    await setDateTime("Starts", "2027-10-16T19:30");
    await pressControl("Save event");
    await pressControl("Save and shift the cues");
    expect((await readStoredData()).cues[0].plannedAt).toBe("2027-10-16T17:30:00.000Z");
  });

  test("says when a currency change rounds", async () => {
    await renderEditor({ budgetLines: [buildBudgetLine({ plannedMinor: 100_050 })] });
    await searchAndChoose("Currency", "JPY");
    await pressControl("Save event");
    expect(screen.getByText(/€1,000.50 becomes ¥1,001/)).toBeOnTheScreen();
    expect(screen.getByText("Amounts that will be rounded: 1")).toBeOnTheScreen();
  });

  test("asks before unlinking a supplier that a task uses", async () => {
    const supplier = buildContact({ kind: "supplier", company: "Scène & Son" });
    await renderEditor({
      contacts: [supplier],
      events: [buildEvent({ supplierIds: [supplier.id] })],
      tasks: [buildTask({ supplierId: supplier.id })],
    });
    await pressControl("Suppliers");
    await pressControl("Scène & Son", "checkbox");
    await pressControl("Done");
    await pressControl("Save event");
    expect(screen.getByText(/^Scène & Son is unlinked.*: 1$/)).toBeOnTheScreen();
  });
});
