import { fireEvent, screen } from "@testing-library/react-native";
import { Dimensions } from "react-native";
import {
  buildBudgetLine,
  buildContact,
  buildEvent,
  buildPayment,
} from "../../../dev/samples/builders";
import { flushUpdates, renderApp } from "../../../test/renderApp";
import { fillField, getControl, getInput, pressControl } from "../../../test/userActions";

const NEW_CLIENT_ROUTE = ["ContactEditor", { kind: "client" }];

describe("the contact editor", () => {
  test("stores a local phone number as E.164", async () => {
    const { readStoredData } = await renderApp({ route: NEW_CLIENT_ROUTE });
    await fillField("Company", "Maison Verlaine");
    await fillField("Phone", "06 12 34 56 78");
    await pressControl("Save contact");
    expect((await readStoredData()).contacts).toMatchObject([{ phone: "+33612345678" }]);
  });

  test("states the limit of a name that is too long", async () => {
    await renderApp({ route: NEW_CLIENT_ROUTE });
    await fillField("Company", "x".repeat(121));
    await pressControl("Save contact");
    expect(screen.getByText("Use at most 120 characters.")).toBeOnTheScreen();
  });

  test("keeps its input when the write fails", async () => {
    const { services } = await renderApp({ route: NEW_CLIENT_ROUTE });
    services.storage.isFull = true;
    await fillField("Company", "Maison Verlaine");
    await pressControl("Save contact");
    expect(screen.getByText("Could not save — storage full or unavailable")).toBeOnTheScreen();
    expect(getInput("Company")).toHaveDisplayValue("Maison Verlaine");
  });

  test("saves once when Save is tapped twice", async () => {
    const { readStoredData } = await renderApp({ route: NEW_CLIENT_ROUTE });
    await fillField("Company", "Maison Verlaine");
    const saveButton = getControl("Save contact");
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await flushUpdates();
    expect((await readStoredData()).contacts).toHaveLength(1);
  });

  test("closes after saving", async () => {
    await renderApp({ route: NEW_CLIENT_ROUTE });
    await fillField("Company", "Maison Verlaine");
    await pressControl("Save contact");
    expect(screen.queryByLabelText("Save contact")).toBeNull();
  });

  test("asks before discarding changes", async () => {
    await renderApp({ route: NEW_CLIENT_ROUTE });
    await fillField("Company", "Maison Verlaine");
    await pressControl("Back");
    await pressControl("Keep editing");
    expect(getInput("Company")).toHaveDisplayValue("Maison Verlaine");
  });
});

describe("the contact detail", () => {
  const client = buildContact({ phone: "+33199001001", email: "a?bcc=b&c@example.com" });
  const supplier = buildContact({ kind: "supplier", company: "Traiteur Belleville" });

  function renderDetail(contact, eventOverrides = {}) {
    const event = buildEvent({
      clientId: client.id,
      supplierIds: [supplier.id],
      ...eventOverrides,
    });
    const budgetLines = [
      buildBudgetLine({ supplierId: supplier.id, payments: [buildPayment()] }),
      buildBudgetLine({ plannedMinor: 50_000, payments: [buildPayment({ label: "Hall" })] }),
    ];
    return renderApp({
      workspace: { contacts: [client, supplier], events: [event], budgetLines },
      route: ["ContactDetail", { contactId: contact.id }],
    });
  }

  test("lists a linked event with its status", async () => {
    await renderDetail(client);
    expect(getControl(/^Autumn Gala, .*Confirmed$/)).toBeOnTheScreen();
  });

  test("totals a client's whole events", async () => {
    await renderDetail(client);
    expect(screen.getByText("€1,500.00")).toBeOnTheScreen();
  });

  test("lists only the supplier's own due payments", async () => {
    await renderDetail(supplier);
    expect(screen.getAllByLabelText(/^Mark paid/)).toHaveLength(1);
  });

  test("calls in one tap", async () => {
    const { services } = await renderDetail(client);
    await pressControl("+33 1 99 00 10 01");
    expect(services.system.openedUrls).toEqual(["tel:+33199001001"]);
  });

  test("encodes the address of an email", async () => {
    const { services } = await renderDetail(client);
    await pressControl(client.email);
    expect(services.system.openedUrls).toEqual(["mailto:a%3Fbcc%3Db%26c@example.com"]);
  });

  test("starts an event with the client chosen", async () => {
    await renderDetail(client);
    await pressControl("New event for this client");
    expect(getControl("Client: Maison Verlaine")).toBeOnTheScreen();
  });

  test("deletes a client of archived events after saying so", async () => {
    const { readStoredData } = await renderDetail(client, { status: "archived" });
    await pressControl("Delete contact");
    expect(screen.getByText(/linked only to archived events/)).toBeOnTheScreen();
    await pressControl("Delete");
    expect((await readStoredData()).contacts).toEqual([supplier]);
  });
});

describe("the contact list", () => {
  const phoneWindow = Dimensions.get("window");
  const options = {
    workspace: {
      contacts: [buildContact({ person: "Hélène Roy" }), buildContact({ company: "Lumen" })],
    },
    route: ["Main", { screen: "Contacts" }],
  };

  beforeEach(() => Dimensions.set({ window: phoneWindow }));

  test("searches by person, whatever the accents", async () => {
    await renderApp(options);
    await fillField("Search company or person", "helene");
    expect(getControl("Maison Verlaine")).toBeOnTheScreen();
    expect(screen.queryByText("Lumen")).toBeNull();
  });

  test("stays beside the detail on a tablet", async () => {
    Dimensions.set({ window: { ...phoneWindow, width: 1180 } });
    await renderApp(options);
    await pressControl("Lumen");
    expect(screen.getByRole("heading", { name: "Lumen" })).toBeOnTheScreen();
    expect(getControl("Maison Verlaine")).toBeOnTheScreen();
  });
});
