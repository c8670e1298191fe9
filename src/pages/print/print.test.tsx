import { screen } from "@testing-library/react-native";
import {
  buildBudgetLine,
  buildCue,
  buildEvent,
  buildIncident,
  DEFAULT_EVENT_ID,
} from "../../../dev/samples/builders";
import { createSequentialId } from "../../../dev/samples/createSequentialId";
import { flushUpdates, renderApp } from "../../../test/renderApp";
import { chooseOption, getControl, pressControl } from "../../../test/userActions";

const SHARE_PDF = "Share or print the PDF";
const photoPath = `${createSequentialId()}.jpg`;
const workspace = {
  events: [buildEvent()],
  cues: [buildCue({ owner: "Inès" }), buildCue({ title: "Speech", owner: "Karim", order: 1 })],
  budgetLines: [buildBudgetLine()],
  incidents: [buildIncident({ photoPath })],
};

async function renderPrintScreen(report?) {
  const route = ["Print", { eventId: DEFAULT_EVENT_ID, report }];
  return (await renderApp({ workspace, route })).services;
}

/** The fake printer writes the HTML itself to the PDF file. */
function readSharedPdf({ sharing, fileSystem }) {
  return fileSystem.readText(sharing.shareSheets.at(-1)[0].uri);
}

/** Returns a function that lets the printer finish. */
function suspendPrinter({ pdfPrinter }) {
  const { printToFile } = pdfPrinter;
  let resumePrinter;
  const resumption = new Promise((resolve) => (resumePrinter = resolve));
  pdfPrinter.printToFile = (html) => resumption.then(() => printToFile(html));
  return resumePrinter;
}

test("shares the chosen report as a PDF named after the event", async () => {
  const services = await renderPrintScreen();
  await pressControl("Budget", "radio");
  await pressControl(SHARE_PDF);
  expect(services.sharing.shareSheets).toEqual([
    [{ uri: expect.stringMatching(/\/Budget - Autumn Gala\.pdf$/), mimeType: "application/pdf" }],
  ]);
});

test("prints one owner's cues", async () => {
  const services = await renderPrintScreen();
  await chooseOption("Owner", "Karim");
  await pressControl(SHARE_PDF);
  expect(readSharedPdf(services).match(/Doors open|Speech/g)).toEqual(["Speech"]);
});

test("drops the owner from another report", async () => {
  const services = await renderPrintScreen();
  await chooseOption("Owner", "Karim");
  await pressControl("Budget", "radio");
  await pressControl(SHARE_PDF);
  expect(readSharedPdf(services)).not.toContain("Karim");
});

test("sends the run-of-show as a message", async () => {
  const services = await renderPrintScreen();
  await pressControl("Send as a message");
  expect(services.sharing.sharedTexts).toEqual([expect.stringContaining("19:00  Doors open")]);
});

test("includes the budget in the event report only once it is switched on", async () => {
  const services = await renderPrintScreen("eventReport");
  await pressControl(SHARE_PDF);
  expect(readSharedPdf(services)).not.toContain("€");
  await pressControl("Include the budget", "switch");
  await pressControl(SHARE_PDF);
  expect(readSharedPdf(services)).toContain("€1,000.00");
});

test("inlines an incident's photo", async () => {
  const services = await renderPrintScreen("eventReport");
  await services.fileSystem.writeFile(services.fileSystem.getAttachmentUri(photoPath), "photo");
  await pressControl(SHARE_PDF);
  expect(readSharedPdf(services)).toContain(`src="data:image/jpeg;base64,${btoa("photo")}"`);
});

test("prints the report when a photo's file is missing", async () => {
  const services = await renderPrintScreen("eventReport");
  await pressControl(SHARE_PDF);
  expect(readSharedPdf(services)).toContain("Photo unavailable");
});

test("disables printing of an empty report, and says what to add", async () => {
  await renderPrintScreen("guestList");
  expect(getControl(SHARE_PDF)).toBeDisabled();
  expect(screen.getByText("Add or import guests, then print the list.")).toBeOnTheScreen();
});

test("ignores a tap while the PDF is being prepared", async () => {
  const services = await renderPrintScreen();
  const resumePrinter = suspendPrinter(services);
  await pressControl(SHARE_PDF);
  await pressControl("Preparing the PDF…");
  resumePrinter();
  await flushUpdates();
  expect(services.sharing.shareSheets).toHaveLength(1);
});

test("opens no share sheet after the user has left", async () => {
  const services = await renderPrintScreen();
  const resumePrinter = suspendPrinter(services);
  await pressControl(SHARE_PDF);
  await pressControl("Back");
  resumePrinter();
  await flushUpdates();
  expect(services.pdfPrinter.printedHtml).toHaveLength(1);
  expect(services.sharing.shareSheets).toEqual([]);
});

test("shows a failure until a retry succeeds", async () => {
  const services = await renderPrintScreen();
  services.fileSystem.freeBytes = 0;
  await pressControl(SHARE_PDF);
  expect(screen.getByText(/^Could not create the PDF/)).toBeOnTheScreen();
  services.fileSystem.freeBytes = Infinity;
  await pressControl(SHARE_PDF);
  expect(screen.queryByText(/^Could not create the PDF/)).toBeNull();
  expect(services.sharing.shareSheets).toHaveLength(1);
});
