import { screen } from "@testing-library/react-native";
import { buildContact, buildEvent } from "../../dev/samples/builders";
import { renderApp } from "../renderApp";
import { pressControl } from "../userActions";

test("check 4: deleting a client linked to an event is blocked with an explanation", async () => {
  const client = buildContact();
  const { readStoredData } = await renderApp({
    workspace: { contacts: [client], events: [buildEvent({ clientId: client.id })] },
  });

  await pressControl("Contacts", "tab");
  await pressControl("Maison Verlaine");
  await pressControl("Delete contact");

  expect(screen.getByText("Maison Verlaine cannot be deleted")).toBeOnTheScreen();
  expect(screen.getByText(/Unlink it or archive them first/)).toBeOnTheScreen();
  expect(screen.getByText("Autumn Gala · 16 Oct 2027")).toBeOnTheScreen();
  expect((await readStoredData()).contacts).toEqual([client]);
});
