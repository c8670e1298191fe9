import {
  buildCue,
  buildEvent,
  DEFAULT_EVENT_ID,
  DEFAULT_START_AT,
} from "../../dev/samples/builders";
import { addMinutes } from "../../src/domain/time/zonedTime";
import { renderApp } from "../renderApp";
import { chooseOption, fillField, getControl, pressControl } from "../userActions";

test("check 8: a critical incident on cue 2 fires the haptic alert, is pinned and badges the cue", async () => {
  const cues = ["Doors open", "Welcome speech", "Dinner"].map((title, order) =>
    buildCue({ title, order, plannedAt: addMinutes(DEFAULT_START_AT, order * 30) }),
  );
  const { services } = await renderApp({
    workspace: { events: [buildEvent()], cues },
    route: ["Console", { eventId: DEFAULT_EVENT_ID }],
    now: DEFAULT_START_AT,
  });

  await pressControl("Report an incident");
  await fillField("Title", "Power cut");
  await pressControl("Critical", "radio");
  await chooseOption("Cue", "Welcome speech");
  await pressControl("Save incident");

  expect(services.haptics.playedPatterns).toEqual(["critical"]);
  expect(getControl("Critical incident: Power cut")).toBeOnTheScreen();
  expect(getControl(/^Welcome speech, .*1 incident/)).toBeOnTheScreen();
});
