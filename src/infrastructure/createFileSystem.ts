import { Directory, File, FileMode, Paths } from "expo-file-system";
import { Image } from "expo-image";
import type { FileSystem } from "../domain/ports/fileSystem";

const ATTACHMENT_DIRECTORY_NAME = "attachments";
const APP_CACHE_DIRECTORY_NAME = "cuebook";

// The Expo modules leave copies of users' files in these. The rest of the cache, such as fonts, is in use.
const CACHE_DIRECTORY_NAMES = [
  APP_CACHE_DIRECTORY_NAME,
  "DocumentPicker",
  "ImagePicker",
  "ImageManipulator",
  "Camera",
  "Print",
];

function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

/** Returns the file at `uri`, after creating its parent directories. */
function prepareDestination(uri: string): File {
  const file = new File(uri);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

export function createFileSystem(): FileSystem {
  return {
    getAttachmentUri: (fileName) =>
      new File(Paths.document, ATTACHMENT_DIRECTORY_NAME, fileName).uri,
    listAttachmentNames() {
      const directory = new Directory(Paths.document, ATTACHMENT_DIRECTORY_NAME);
      return directory.exists ? directory.list().map(({ name }) => name) : [];
    },
    getCacheUri: (relativePath) =>
      new File(Paths.cache, APP_CACHE_DIRECTORY_NAME, relativePath).uri,
    async clearCache() {
      for (const name of CACHE_DIRECTORY_NAMES) deleteIfPresent(new Directory(Paths.cache, name));
      await Image.clearDiskCache();
    },

    getFreeBytes: () => Paths.availableDiskSpace,
    getFileSize(uri) {
      const file = new File(uri);
      return file.exists ? file.size : null;
    },
    readBytes: (uri) => new File(uri).bytes(),
    readBase64: (uri) => new File(uri).base64(),
    writeFile: async (uri, content) => prepareDestination(uri).write(content),
    copyFile: async (sourceUri, destinationUri) =>
      new File(sourceUri).copy(prepareDestination(destinationUri), { overwrite: true }),
    moveFile: async (sourceUri, destinationUri) =>
      new File(sourceUri).move(prepareDestination(destinationUri), { overwrite: true }),
    deleteFile: async (uri) => deleteIfPresent(new File(uri)),

    createFile: (directoryUri, fileName, mimeType) =>
      new Directory(directoryUri).createFile(fileName, mimeType).uri,
    // No handle outlives a call: on Android, garbage collection closes that of a content:// URI.
    openReader: (uri) => ({
      read(offset, byteCount) {
        const handle = new File(uri).open(FileMode.ReadOnly);
        try {
          handle.offset = offset;
          return handle.readBytes(byteCount);
        } finally {
          handle.close();
        }
      },
      close: () => undefined,
    }),
    openWriter(uri) {
      const file = new File(uri);
      // A file from createFile exists already, and Android cannot create a content:// URI.
      if (file.exists) file.open(FileMode.Truncate).close();
      else file.create({ intermediates: true });
      return { write: (bytes) => file.write(bytes, { append: true }), close: () => undefined };
    },
  };
}
