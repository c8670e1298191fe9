import { act, screen } from "@testing-library/react-native";
import { buildDocument, buildEvent, DEFAULT_EVENT_ID } from "../../../dev/samples/builders";
import { renderApp } from "../../../test/renderApp";
import { fillField, getControl, getInput, pressControl } from "../../../test/userActions";

function renderDocuments(documents = []) {
  return renderApp({
    workspace: { events: [buildEvent()], documents },
    route: ["EventDetail", { eventId: DEFAULT_EVENT_ID, tab: "Documents" }],
    prepareServices: ({ fileSystem }) =>
      Promise.all(
        documents.map(({ localPath }) =>
          fileSystem.writeFile(fileSystem.getAttachmentUri(localPath), "%PDF"),
        ),
      ),
  });
}

async function pickFile({ pickers }, name = "Catering_quote.pdf", content = "%PDF") {
  pickers.queueFile(name, content, "application/pdf");
  await pressControl("Files");
}

async function chooseMenuItem(label) {
  await pressControl(/^More actions for/);
  await pressControl(label);
}

describe("attaching", () => {
  test("lists a file with the title and type that its name suggests", async () => {
    const { services } = await renderDocuments();
    await pressControl("Attach a document");
    await pickFile(services);
    await pressControl("Save document");
    expect(getControl("Catering quote, Quote · 1 kB · 4 Oct")).toBeOnTheScreen();
  });

  test("keeps a title that the user typed first", async () => {
    const { services } = await renderDocuments();
    await pressControl("Attach a document");
    await fillField("Title", "Menu");
    await pickFile(services);
    expect(getInput("Title")).toHaveDisplayValue("Menu");
  });

  test.each([
    ["library", ["Photos"]],
    ["camera", ["Camera", "Take the photo"]],
  ])("keeps only the re-encoded copy of a %s photo", async (_source, buttonLabels) => {
    const { services } = await renderDocuments();
    const { fileSystem, pickers, photoProcessor } = services;
    photoProcessor.shrinkPhoto = async () => {
      await fileSystem.writeFile(fileSystem.getCacheUri("shrunk.jpg"), "re-encoded");
      return fileSystem.getCacheUri("shrunk.jpg");
    };
    pickers.queueFile("IMG_1.heic", "original");
    await pressControl("Attach a document");
    for (const label of buttonLabels) await pressControl(label);
    await pressControl("Save document");
    expect([...fileSystem.files.keys()].map(fileSystem.readText)).toEqual(["re-encoded"]);
  });

  test("states the limit for a file above 100 MB", async () => {
    const { services } = await renderDocuments();
    await pressControl("Attach a document");
    await pickFile(services, "film.mov", new Uint8Array(100_000_001));
    expect(screen.getByText("“film.mov” is too large. The limit is 100 MB.")).toBeOnTheScreen();
  });

  test("asks for a file when there is none", async () => {
    await renderDocuments();
    await pressControl("Attach a document");
    await pressControl("Save document");
    expect(screen.getByText("Choose a file or take a photo.")).toBeOnTheScreen();
  });

  test("can be retried after a failed copy", async () => {
    const { services, readStoredData } = await renderDocuments();
    await pressControl("Attach a document");
    await pickFile(services);
    services.fileSystem.freeBytes = 0;
    await pressControl("Save document");
    expect(screen.getByText("Could not save — storage full or unavailable")).toBeOnTheScreen();
    services.fileSystem.freeBytes = 1_000;
    await pressControl("Save document");
    expect((await readStoredData()).documents).toHaveLength(1);
  });
});

describe("a listed document", () => {
  test("opens in the system viewer", async () => {
    const { services } = await renderDocuments([buildDocument()]);
    await pressControl("Venue contract");
    const [{ uri, mimeType }] = services.sharing.openedFiles;
    expect([services.fileSystem.readText(uri), mimeType]).toEqual(["%PDF", "application/pdf"]);
  });

  test("keeps one cached copy however often it is opened", async () => {
    const { services } = await renderDocuments([buildDocument()]);
    await pressControl("Venue contract");
    await pressControl("Venue contract");
    expect(
      [...services.fileSystem.files.keys()].filter((uri) => uri.includes("/cache/")),
    ).toHaveLength(1);
  });

  test("is shared under its title, made safe as a file name", async () => {
    const { services } = await renderDocuments([buildDocument({ title: "../Hall: A/B" })]);
    await chooseMenuItem("Share");
    expect(services.sharing.shareSheets[0][0].uri).toMatch(/^file:\/\/\/cache\/.*\/Hall A B\.pdf$/);
  });

  test("can be renamed and retyped", async () => {
    const document = buildDocument();
    const { readStoredData } = await renderDocuments([document]);
    await chooseMenuItem("Rename or change type");
    await fillField("Title", "Final invoice");
    await pressControl("Invoice", "radio");
    await pressControl("Save document");
    expect((await readStoredData()).documents).toEqual([
      { ...document, title: "Final invoice", category: "invoice" },
    ]);
  });

  test("is deleted with its file after a confirmation", async () => {
    const { services, readStoredData } = await renderDocuments([buildDocument()]);
    await chooseMenuItem("Delete");
    await pressControl("Delete");
    expect((await readStoredData()).documents).toEqual([]);
    expect(services.fileSystem.listAttachmentNames()).toEqual([]);
  });

  test("explains that its file is missing", async () => {
    const { services } = await renderDocuments([buildDocument()]);
    services.fileSystem.files.clear();
    await pressControl("Venue contract");
    expect(screen.getByText("File not found")).toBeOnTheScreen();
  });
});

test.each([
  [19_999_999, 1],
  [20_000_000, 0],
])("with %d bytes free, shows %d storage warnings", async (freeBytes, expectedCount) => {
  const { services } = await renderDocuments();
  services.fileSystem.freeBytes = freeBytes;
  act(() => services.system.returnToForeground());
  expect(screen.queryAllByText("Storage almost full")).toHaveLength(expectedCount);
});
