import { screen } from "@testing-library/react-native";
import { buildEvent, DEFAULT_EVENT_ID } from "../../dev/samples/builders";
import { buildRunOfShow, listPlannedTimes, toParisInstant } from "../cueFixtures";
import { renderApp } from "../renderApp";
import { pressControl } from "../userActions";

test("check 6: Start on cue 1, then Delay +15, moves cues 2 and 3 by 15 minutes", async () => {
  const { readStoredData } = await renderApp({
    workspace: {
      events: [buildEvent()],
      cues: buildRunOfShow(["Cue 1", "19:00", 30], ["Cue 2", "19:30", 30], ["Cue 3", "20:00", 30]),
    },
    now: toParisInstant("19:00"),
    route: ["Console", { eventId: DEFAULT_EVENT_ID }],
  });

  await pressControl("Start: Cue 1");
  await pressControl("Delay");
  await pressControl("+15 min");

  expect(screen.getByLabelText(/^Cue 2, .*19:45, originally 19:30/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Cue 3, .*20:15, originally 20:00/)).toBeOnTheScreen();
  expect(listPlannedTimes((await readStoredData()).cues)).toEqual([
    "Cue 1 19:00",
    "Cue 2 19:45",
    "Cue 3 20:15",
  ]);
});
