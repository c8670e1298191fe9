import Papa from "papaparse";
import { buildEvent, buildTask } from "../../dev/samples/builders";
import { createSequentialId } from "../../dev/samples/createSequentialId";
import { advanceFrames } from "../advanceFrames";
import { renderApp } from "../renderApp";
import { pressControl } from "../userActions";

test("check 11: exporting everything offers two CSV files with the listed columns", async () => {
  const events = [buildEvent(), buildEvent({ id: createSequentialId(), name: "Summit" })];
  const { services } = await renderApp({
    workspace: { events, tasks: events.map((event) => buildTask({}, event)) },
    route: ["Export", {}],
  });

  await pressControl("All events", "radio");
  await pressControl("Both", "radio");
  await pressControl("Share 2 files");
  await advanceFrames();

  const csvFile = { uri: expect.stringMatching(/\.csv$/), mimeType: "text/csv" };
  expect(services.sharing.shareSheets).toEqual([[csvFile, csvFile]]);
  const texts = services.sharing.shareSheets[0].map(({ uri }) => services.fileSystem.readText(uri));
  expect(texts.map((text) => text[0])).toEqual(["\ufeff", "\ufeff"]);
  const [eventTable, taskTable] = texts.map((text) => Papa.parse(text, { header: true }));
  expect(eventTable.meta.fields).toEqual([
    "id",
    "name",
    "start",
    "end",
    "status",
    "client",
    "planned_total",
    "actual_total",
  ]);
  expect(taskTable.meta.fields).toEqual(["event", "title", "due", "done", "assignee"]);
  expect(eventTable.data.map(({ name }) => name)).toEqual(["Autumn Gala", "Summit"]);
  expect(taskTable.data.map(({ event }) => event)).toEqual(["Autumn Gala", "Summit"]);
});
