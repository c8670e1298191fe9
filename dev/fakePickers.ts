import { strToU8 } from "fflate";
import type { PickedFile, Pickers } from "../src/domain/ports/pickers";
import { USER_DIRECTORY_URI, type FakeFileSystem } from "./fakeFileSystem";

export type FakePickers = Pickers & {
  /** Sets what the user picks next. With nothing queued, the user cancels. */
  queueFile(name: string, content: string | Uint8Array, mimeType?: string): void;
  /** What the directory picker returns; null cancels it. */
  directoryUri: string | null;
};

export function createFakePickers(fileSystem: FakeFileSystem): FakePickers {
  const queue: { name: string; bytes: Uint8Array; mimeType: string }[] = [];
  let pickCount = 0;

  // Like the system's pickers, this leaves a copy in the cache.
  async function pickFile(): Promise<PickedFile | null> {
    const file = queue.shift();
    if (file === undefined) return null;
    const relativePath = `picked/${pickCount++}`;
    fileSystem.files.set(fileSystem.getCacheUri(relativePath), file.bytes);
    return {
      uri: fileSystem.getCacheUri(relativePath),
      name: file.name,
      mimeType: file.mimeType,
      sizeBytes: file.bytes.length,
    };
  }

  const pickers: FakePickers = {
    directoryUri: USER_DIRECTORY_URI,
    queueFile(name, content, mimeType = "application/octet-stream") {
      queue.push({
        name,
        mimeType,
        bytes: typeof content === "string" ? strToU8(content) : content,
      });
    },
    pickFile,
    pickPhoto: async () => (await pickFile())?.uri ?? null,
    pickDirectory: async () => pickers.directoryUri,
  };
  return pickers;
}
