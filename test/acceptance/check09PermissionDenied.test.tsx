import { screen } from "@testing-library/react-native";
import { buildEvent } from "../../dev/samples/builders";
import { renderApp } from "../renderApp";
import { fillField, pressControl } from "../userActions";

test("check 9: with permission denied, a reminder is saved and the settings banner is shown", async () => {
  const event = buildEvent();
  const { services, readStoredData } = await renderApp({
    workspace: { events: [event] },
    prepareServices: ({ notifier }) => (notifier.currentPermission = "denied"),
    route: ["ReminderEditor", { eventId: event.id }],
  });

  await fillField("Title", "Call the florist");
  await pressControl("Save reminder");

  expect((await readStoredData()).reminders).toMatchObject([
    { title: "Call the florist", delivered: false },
  ]);
  expect(screen.getByText("Notifications are off")).toBeOnTheScreen();
  await pressControl("Open settings");
  expect(services.system.openedSettings).toEqual(["app"]);
});
