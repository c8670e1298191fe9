import { screen } from "@testing-library/react-native";
import { buildEvent } from "../../dev/samples/builders";
import { renderApp } from "../renderApp";
import { fillField, pressControl } from "../userActions";

test("check 2: a task at D-7 of an event 30 days ahead is due in 23 days at 09:00", async () => {
  const event = buildEvent({ startAt: "2027-11-03T18:00:00.000Z" });
  const { readStoredData } = await renderApp({
    now: "2027-10-04T08:00:00.000Z",
    workspace: { events: [event] },
    route: ["EventDetail", { eventId: event.id, tab: "Tasks" }],
  });

  await pressControl("Add task");
  await fillField("Task", "Send final numbers");
  await pressControl("D-7", "radio");
  await pressControl("Save task");

  expect(screen.getByText("D-7 · 27 Oct")).toBeOnTheScreen();
  // 09:00 in Paris, four days before the clocks go back.
  expect((await readStoredData()).tasks).toMatchObject([{ dueAt: "2027-10-27T07:00:00.000Z" }]);
});
