export type SharedFile = { uri: string; mimeType: string };

/** Each call also resolves when the user cancels, so success is never known. */
export type Sharing = {
  /** The files must be in the cache directory. Several files go in one share sheet. */
  shareFiles(files: readonly SharedFile[]): Promise<void>;
  shareText(text: string): Promise<void>;
  /** Opens the system viewer on Android and the share sheet on iOS. */
  openFile(file: SharedFile): Promise<void>;
};
