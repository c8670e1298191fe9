export type FileReader = {
  /** Returns at most byteCount bytes from `offset`, and fewer at the end of the file. */
  read(offset: number, byteCount: number): Uint8Array;
  close(): void;
};

export type FileWriter = {
  write(bytes: Uint8Array): void;
  close(): void;
};

export type FileSystem = {
  /** Attachments are permanent, and excluded from the system's backups. */
  getAttachmentUri(fileName: string): string;
  listAttachmentNames(): string[];
  /** Cached files last until the next launch. Writing creates missing parent directories. */
  getCacheUri(relativePath: string): string;
  clearCache(): Promise<void>;

  getFreeBytes(): number;
  /** Returns null when the file does not exist. */
  getFileSize(uri: string): number | null;
  readBytes(uri: string): Promise<Uint8Array>;
  readBase64(uri: string): Promise<string>;
  /** Writes a string as UTF-8. */
  writeFile(uri: string, content: string | Uint8Array): Promise<void>;
  copyFile(sourceUri: string, destinationUri: string): Promise<void>;
  moveFile(sourceUri: string, destinationUri: string): Promise<void>;
  /** Does nothing when the file does not exist. */
  deleteFile(uri: string): Promise<void>;

  /** Creates an empty file in a directory from Pickers.pickDirectory, and returns its URI. */
  createFile(directoryUri: string, fileName: string, mimeType: string): string;
  openReader(uri: string): FileReader;
  openWriter(uri: string): FileWriter;
};
