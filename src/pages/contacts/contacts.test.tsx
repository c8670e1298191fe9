import { fireEvent, screen } from "@testing-library/react-native";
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
