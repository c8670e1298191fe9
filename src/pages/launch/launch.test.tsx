import { screen } from "@testing-library/react-native";
import { buildContact } from "../../../dev/samples/builders";
import { openScreen, renderApp } from "../../../test/renderApp";
import { fillField, getControl, pressControl } from "../../../test/userActions";
import { INDEX_KEY } from "../../redux/persistence/storageFormat";

const workspace = { contacts: [buildContact()] };

function renderWithIndex(indexJson) {
  return renderApp({
    workspace,
    prepareServices({ storage }) {
      storage.values.set(INDEX_KEY, indexJson);
      storage.onBeforeWrite = jest.fn();
    },
  });
}

describe("a workspace that cannot be opened", () => {
  test.each([
    ["{", "Your workspace could not be read"],
    ['{"schemaVersion":2}', "This workspace needs a newer Cuebook"],
  ])("with the index %s is explained", async (indexJson, expectedTitle) => {
    await renderWithIndex(indexJson);
    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
    expect(getControl(/^Restore/)).toBeOnTheScreen();
  });

  test("is not written to, also after a retry", async () => {
    const { services } = await renderWithIndex("{");
    await pressControl("Retry");
    expect(services.storage.onBeforeWrite).not.toHaveBeenCalled();
  });

  test("opens on a retry once the read succeeds", async () => {
    await renderApp({
      workspace,
      prepareServices: ({ storage }) =>
        jest.spyOn(storage, "multiGet").mockRejectedValueOnce(new Error("locked")),
    });
    await pressControl("Retry");
    await pressControl("Contacts", "tab");
    expect(getControl("Maison Verlaine")).toBeOnTheScreen();
  });

  test("can be erased, which opens a fresh install", async () => {
    const { services } = await renderWithIndex("{");
    await pressControl("Erase all data");
    await fillField("Type DELETE to confirm", "DELETE");
    await pressControl("Erase everything");
    expect(services.storage.values.size).toBe(0);
    expect(getControl("Settings", "tab")).toBeOnTheScreen();
  });
});

describe("a render error", () => {
  async function renderFailingScreen() {
    const app = await renderApp({ workspace });
    // React logs the error that the boundary catches.
    jest.spyOn(console, "error").mockImplementation(() => undefined);
    await openScreen("ContactDetail", undefined);
    return app;
  }

  test("shows the recovery screen, which returns to the saved data", async () => {
    await renderFailingScreen();
    await pressControl("Back to Home");
    await pressControl("Contacts", "tab");
    expect(getControl("Maison Verlaine")).toBeOnTheScreen();
  });

  test("still allows a backup", async () => {
    const { readStoredData } = await renderFailingScreen();
    await pressControl("Back up first");
    expect((await readStoredData()).settings.lastBackupAt).toBeDefined();
  });
});
