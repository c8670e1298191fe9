import { Asset } from "expo-asset";
import type { PickedFile } from "../../src/domain/ports/pickers";
import type { FakeServices } from "../createFakeServices";
import { USER_DIRECTORY_URI } from "../fakeFileSystem";

function chooseFile(accept: string): Promise<File | undefined> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement("input"), { type: "file", accept });
    input.onchange = () => resolve(input.files?.[0]);
    input.oncancel = () => resolve(undefined);
    input.click();
  });
}

/** Connects the fake file system to the browser: uploads, downloads and displayable image URLs. */
export function connectBrowserFiles({
  fileSystem,
  pickers,
  sharing,
  pdfPrinter,
}: FakeServices): void {
  const objectUrls = new WeakMap<Uint8Array, string>();

  // The fake file system ignores what precedes "#", so this URL serves both it and the browser.
  function toDisplayableUri(uri: string): string {
    const bytes = fileSystem.files.get(uri);
    if (bytes === undefined) return uri;
    if (!objectUrls.has(bytes))
      objectUrls.set(bytes, URL.createObjectURL(new Blob([bytes.slice()])));
    return `${objectUrls.get(bytes)}#${uri}`;
  }

  function downloadFile(uri: string): void {
    const download = decodeURIComponent(uri.slice(uri.lastIndexOf("/") + 1));
    Object.assign(document.createElement("a"), { href: toDisplayableUri(uri), download }).click();
  }

  async function uploadFile(accept: string): Promise<PickedFile | null> {
    const file = await chooseFile(accept);
    if (file === undefined) return null;
    pickers.queueFile(file.name, new Uint8Array(await file.arrayBuffer()), file.type || undefined);
    return pickQueuedFile();
  }

  const { getAttachmentUri, getCacheUri, openWriter } = fileSystem;
  fileSystem.getAttachmentUri = (fileName) => toDisplayableUri(getAttachmentUri(fileName));
  fileSystem.getCacheUri = (relativePath) => toDisplayableUri(getCacheUri(relativePath));
  fileSystem.openWriter = (uri) => {
    const writer = openWriter(uri);
    return {
      write: writer.write,
      close() {
        writer.close();
        if (uri.startsWith(USER_DIRECTORY_URI)) downloadFile(uri);
      },
    };
  };

  const pickQueuedFile = pickers.pickFile;
  pickers.pickFile = async () => (await pickQueuedFile()) ?? uploadFile("");
  pickers.pickPhoto = async () =>
    ((await pickQueuedFile()) ?? (await uploadFile("image/*")))?.uri ?? null;

  const { shareFiles, openFile } = sharing;
  sharing.shareFiles = async (files) => {
    await shareFiles(files);
    for (const { uri } of files) downloadFile(uri);
  };
  sharing.openFile = async (file) => {
    await openFile(file);
    downloadFile(file.uri);
  };

  pdfPrinter.readFontBase64 = async (fontAsset) => {
    const uri = getCacheUri("font.ttf");
    const response = await fetch(Asset.fromModule(fontAsset).uri);
    await fileSystem.writeFile(uri, new Uint8Array(await response.arrayBuffer()));
    return fileSystem.readBase64(uri);
  };
}
