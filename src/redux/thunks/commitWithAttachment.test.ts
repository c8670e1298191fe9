import { buildDocument, buildEvent } from "../../../dev/samples/builders";
import { createTestStore } from "../../../test/createTestStore";
import { saveDocument } from "../slices/documentsSlice";
import { commitWithAttachment } from "./commitWithAttachment";

const SOURCE_URI = "file:///cache/picked.pdf";

async function createStoreWithSource(events = [buildEvent()]) {
  const { store, services, getData } = await createTestStore({ events });
  await services.fileSystem.writeFile(SOURCE_URI, "%PDF");
  return {
    services,
    attachDocument: (document = buildDocument()) =>
      store.dispatch(commitWithAttachment(saveDocument(document), SOURCE_URI, document.localPath)),
    readContents: () => ({
      documents: getData().documents,
      fileNames: services.fileSystem.listAttachmentNames(),
    }),
  };
}

test("stores the file and its record", async () => {
  const { attachDocument, readContents } = await createStoreWithSource();
  const document = buildDocument();
  await attachDocument(document);
  expect(readContents()).toEqual({ documents: [document], fileNames: [document.localPath] });
});

test("leaves no record or file when the copy fails partway", async () => {
  const { services, attachDocument, readContents } = await createStoreWithSource();
  services.fileSystem.copyFile = async (_sourceUri, destinationUri) => {
    await services.fileSystem.writeFile(destinationUri, "%P");
    throw new Error("no space left on device");
  };
  await expect(attachDocument()).rejects.toThrow("no space");
  expect(readContents()).toEqual({ documents: [], fileNames: [] });
});

test("leaves no record or file when the commit fails", async () => {
  const { services, attachDocument, readContents } = await createStoreWithSource();
  services.storage.isFull = true;
  await expect(attachDocument()).rejects.toThrow();
  expect(readContents()).toEqual({ documents: [], fileNames: [] });
});

test("leaves no record or file when the event is deleted", async () => {
  const { attachDocument, readContents } = await createStoreWithSource([]);
  await attachDocument();
  expect(readContents()).toEqual({ documents: [], fileNames: [] });
});
