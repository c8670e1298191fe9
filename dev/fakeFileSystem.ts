import { strFromU8, strToU8 } from "fflate";
import { concatBytes } from "../src/domain/concatBytes";
import type { FileSystem } from "../src/domain/ports/fileSystem";

const ATTACHMENT_DIRECTORY_URI = "file:///documents/attachments/";
const CACHE_DIRECTORY_URI = "file:///cache/";

/** The directory that the fake directory picker returns. */
export const USER_DIRECTORY_URI = "file:///user/";

export type FakeFileSystem = FileSystem & {
  files: Map<string, Uint8Array>;
  freeBytes: number;
  /** Runs before each write, copy, move or deletion. Throwing from it fails the call. */
  onBeforeWrite?: (uri: string) => void;
  /** Keeps a byte-order mark. */
  readText(uri: string): string;
};

/** The preview prefixes a URI with "blob:…#" so that the browser can display it. */
function toFileKey(uri: string): string {
  return uri.startsWith("blob:") ? uri.slice(uri.indexOf("#") + 1) : uri;
}

export function createFakeFileSystem(files: Map<string, Uint8Array> = new Map()): FakeFileSystem {
  function getBytes(uri: string): Uint8Array {
    const bytes = files.get(toFileKey(uri));
    if (bytes === undefined) throw new Error(`no such file: ${uri}`);
    return bytes;
  }

  function checkWrite(uri: string, byteCount: number): void {
    fileSystem.onBeforeWrite?.(toFileKey(uri));
    if (byteCount > fileSystem.freeBytes) throw new Error(`no space left on device: ${uri}`);
  }

  function setBytes(uri: string, bytes: Uint8Array): void {
    checkWrite(uri, bytes.length);
    files.set(toFileKey(uri), bytes);
  }

  function listUris(directoryUri: string): string[] {
    return [...files.keys()].filter((uri) => uri.startsWith(directoryUri));
  }

  const fileSystem: FakeFileSystem = {
    files,
    freeBytes: 8_000_000_000,
    readText: (uri) => new TextDecoder("utf-8", { ignoreBOM: true }).decode(getBytes(uri)),

    getAttachmentUri: (fileName) => ATTACHMENT_DIRECTORY_URI + fileName,
    listAttachmentNames: () =>
      listUris(ATTACHMENT_DIRECTORY_URI).map((uri) => uri.slice(ATTACHMENT_DIRECTORY_URI.length)),
    getCacheUri: (relativePath) => CACHE_DIRECTORY_URI + relativePath,
    clearCache: async () => listUris(CACHE_DIRECTORY_URI).forEach((uri) => files.delete(uri)),

    getFreeBytes: () => fileSystem.freeBytes,
    getFileSize: (uri) => files.get(toFileKey(uri))?.length ?? null,
    readBytes: async (uri) => getBytes(uri),
    readBase64: async (uri) => btoa(strFromU8(getBytes(uri), true)),
    writeFile: async (uri, content) =>
      setBytes(uri, typeof content === "string" ? strToU8(content) : content),
    copyFile: async (sourceUri, destinationUri) => setBytes(destinationUri, getBytes(sourceUri)),
    async moveFile(sourceUri, destinationUri) {
      checkWrite(destinationUri, 0);
      files.set(toFileKey(destinationUri), getBytes(sourceUri));
      files.delete(toFileKey(sourceUri));
    },
    async deleteFile(uri) {
      checkWrite(uri, 0);
      files.delete(toFileKey(uri));
    },

    createFile(directoryUri, fileName) {
      setBytes(directoryUri + fileName, new Uint8Array());
      return directoryUri + fileName;
    },
    openReader(uri) {
      const bytes = getBytes(uri);
      return {
        read: (offset, byteCount) => bytes.slice(offset, offset + byteCount),
        close: () => undefined,
      };
    },
    openWriter(uri) {
      const parts: Uint8Array[] = [];
      let writtenByteCount = 0;
      setBytes(uri, new Uint8Array());
      return {
        write(bytes) {
          writtenByteCount += bytes.length;
          checkWrite(uri, writtenByteCount);
          parts.push(bytes.slice());
        },
        close: () => files.set(toFileKey(uri), concatBytes(parts)),
      };
    },
  };
  return fileSystem;
}
