import { screen } from "@testing-library/react-native";
import {
  buildBudgetLine,
  buildEvent,
  buildTask,
  DEFAULT_EVENT_ID,
} from "../../../dev/samples/builders";
import { createSequentialId } from "../../../dev/samples/createSequentialId";
import { advanceFrames } from "../../../test/advanceFrames";
import { renderApp } from "../../../test/renderApp";
import { chooseOption, getControl, pressControl } from "../../../test/userActions";

const events = [buildEvent(), buildEvent({ id: createSequentialId(), name: "Summit" })];
const workspace = {
  events,
  tasks: events.map((event) => buildTask({}, event)),
  budgetLines: [buildBudgetLine()],
};

function readSharedTexts({ sharing, fileSystem }) {
  return sharing.shareSheets.flat().map(({ uri }) => fileSystem.readText(uri));
}

test("exports only the tasks of the chosen event", async () => {
  const { services } = await renderApp({ workspace, route: ["Export", {}] });
  await pressControl("One event", "radio");
  await chooseOption("Event", "Summit");
  await pressControl("Tasks", "radio");
  await pressControl("Share the file");
  await advanceFrames();
  expect(readSharedTexts(services)).toEqual([
    "\ufeffevent,title,due,done,assignee\r\nSummit,Send final numbers,2027-10-09T09:00:00+02:00,false,",
  ]);
});

test("preselects semicolons and decimal commas in French", async () => {
  const { services } = await renderApp({
    workspace: { ...workspace, settings: { language: "fr" } },
    route: ["Export", { eventId: DEFAULT_EVENT_ID }],
  });
  await pressControl("Partager 2 fichiers");
  await advanceFrames();
  expect(readSharedTexts(services)[0]).toMatch(/;confirmed;;1000,00;0,00$/);
});

test("shows the spinner before it writes the files", async () => {
  const { services } = await renderApp({ workspace, route: ["Export", {}] });
  const writeFile = jest.spyOn(services.fileSystem, "writeFile");
  await pressControl("Share 2 files");
  expect(getControl("Share 2 files")).toBeBusy();
  expect(writeFile).not.toHaveBeenCalled();
});

test("reports a file that cannot be written", async () => {
  const { services } = await renderApp({ workspace, route: ["Export", {}] });
  services.fileSystem.freeBytes = 0;
  await pressControl("Share 2 files");
  await advanceFrames();
  expect(screen.getByText(/^Could not share/)).toBeOnTheScreen();
});
