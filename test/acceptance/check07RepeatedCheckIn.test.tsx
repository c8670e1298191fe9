import { screen } from "@testing-library/react-native";
import { buildEvent, buildGuest, DEFAULT_EVENT_ID } from "../../dev/samples/builders";
import { renderApp } from "../renderApp";
import { pressControl } from "../userActions";

test("check 7: tapping a guest who is checked in says so and leaves the count unchanged", async () => {
  const guests = [
    buildGuest({ name: "Sample Guest", checkedInAt: "2027-10-16T17:12:00.000Z" }),
    buildGuest({ name: "Nora Quill" }),
  ];
  const { readStoredData } = await renderApp({
    workspace: { events: [buildEvent()], guests },
    route: ["CheckIn", { eventId: DEFAULT_EVENT_ID }],
    now: "2027-10-16T18:00:00.000Z",
  });

  await pressControl("Sample Guest");

  expect(screen.getByText("Sample Guest already checked in at 19:12")).toBeOnTheScreen();
  expect(screen.getByText("1 / 2")).toBeOnTheScreen();
  expect((await readStoredData()).guests).toEqual(guests);
});
