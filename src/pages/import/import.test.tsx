import { act, fireEvent, screen } from "@testing-library/react-native";
import { buildEvent, buildGuest, DEFAULT_EVENT_ID } from "../../../dev/samples/builders";
import { createWorkbook } from "../../../dev/samples/createWorkbook";
import { advanceFrames } from "../../../test/advanceFrames";
import { renderApp } from "../../../test/renderApp";
import {
  chooseOption,
  fillField,
  getControl,
  getInput,
  pressControl,
} from "../../../test/userActions";

async function renderImport(kind, records = {}) {
  return renderApp({
    workspace: { events: [buildEvent()], ...records },
    route: ["Import", { eventId: DEFAULT_EVENT_ID, kind }],
  });
}

async function pressAndWait(name, role?) {
  await pressControl(name, role);
  await advanceFrames();
}

async function previewText(text) {
  await fillField("Rows", text);
  await pressAndWait("Preview");
}

async function previewFile(services, name, content) {
  services.pickers.queueFile(name, content);
  await pressAndWait("Choose a file");
}

test("imports pasted names", async () => {
  const { readStoredData } = await renderImport("guests");
  await previewText("Doe, John\nAmira Haddad");
  await pressAndWait("Import 2 guests");
  expect((await readStoredData()).guests).toMatchObject([
    { name: "Doe, John" },
    { name: "Amira Haddad" },
  ]);
});

test("decodes a windows-1252 file under Expo's TextDecoder", async () => {
  const { services } = await renderImport("guests");
  await previewFile(
    services,
    "list.csv",
    Uint8Array.from(Buffer.from("Nom\nZoé Rivière", "latin1")),
  );
  expect(screen.getByText("Zoé Rivière")).toBeOnTheScreen();
});

test("shows progress before it reads the file", async () => {
  const { services } = await renderImport("guests");
  const readBytes = jest.spyOn(services.fileSystem, "readBytes");
  services.pickers.queueFile("list.csv", "Ada");
  await pressControl("Choose a file");
  expect(screen.getByRole("progressbar", { name: "Reading the rows…" })).toBeOnTheScreen();
  expect(readBytes).not.toHaveBeenCalled();
});

test("names the cause of a refusal", async () => {
  const { services } = await renderImport("cues");
  await previewFile(services, "show.pdf", "%PDF-1.7");
  expect(screen.getByText(/^This is a PDF/)).toBeOnTheScreen();
});

test("Undo removes the imported guests", async () => {
  const { readStoredData } = await renderImport("guests");
  await previewText("Ada");
  await pressAndWait("Import 1 guest");
  await pressControl(/^Undo/);
  expect((await readStoredData()).guests).toEqual([]);
});

test("imports once when the button is tapped twice", async () => {
  const { readStoredData } = await renderImport("guests");
  await previewText("Ada");
  const button = getControl("Import 1 guest");
  act(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await advanceFrames();
  expect((await readStoredData()).guests).toHaveLength(1);
});

test("keeps the preview when the write fails", async () => {
  const { services } = await renderImport("guests");
  await previewText("Ada");
  services.storage.isFull = true;
  await pressAndWait("Import 1 guest");
  expect(screen.getByText("Could not save — storage full or unavailable")).toBeOnTheScreen();
  expect(getControl("Import 1 guest")).toBeEnabled();
});

test("keeps the pasted text after going back from the preview", async () => {
  await renderImport("guests");
  await previewText("Ada");
  await pressControl("Back");
  expect(getInput("Rows")).toHaveDisplayValue("Ada");
});

test("includes a declined guest who is ticked", async () => {
  await renderImport("guests");
  await previewText("Name,RSVP\nAda,Yes\nTom,No");
  await pressControl("Skipped 1", "tab");
  await pressAndWait("Tom, Row 3 · Declined", "checkbox");
  expect(getControl("Import 2 guests")).toBeEnabled();
});

test("removes only the missing guest who is ticked", async () => {
  const guests = [buildGuest({ name: "Tom" }), buildGuest({ name: "Sam" })];
  const { readStoredData } = await renderImport("guests", { guests });
  await previewText("Ada");
  await pressControl("Not in file 2", "tab");
  await pressControl("Tom", "checkbox");
  await pressAndWait("Apply changes");
  expect((await readStoredData()).guests.map(({ name }) => name)).toEqual(["Sam", "Ada"]);
});

test("lets the user map a column that it does not know", async () => {
  await renderImport("guests");
  await previewText("Person,Company,Table\nAda,Lumen,4");
  await chooseOption("Full name", "Person");
  await advanceFrames();
  expect(getControl("Import 1 guest")).toBeEnabled();
});

test("lets the user choose another sheet", async () => {
  const { services } = await renderImport("guests");
  await previewFile(
    services,
    "list.xlsx",
    createWorkbook({ Friday: [["Ada"]], Saturday: [["Tom"], ["Sam"]] }),
  );
  await pressControl("Columns", "tab");
  await chooseOption("Sheet", "Saturday");
  await advanceFrames();
  expect(getControl("Import 2 guests")).toBeEnabled();
});

test("imports an ambiguous date only after the user answers", async () => {
  const { readStoredData } = await renderImport("cues");
  await previewText("Date,Title,Start\n03/04/2027,Doors,19:00");
  expect(getControl("Import 1 cue")).toBeDisabled();
  await pressAndWait("The day", "radio");
  await pressAndWait("Import 1 cue");
  expect((await readStoredData()).cues).toMatchObject([{ plannedAt: "2027-04-03T17:00:00.000Z" }]);
});
