export type PickedFile = { uri: string; name: string; mimeType: string; sizeBytes: number };

/** Each picker resolves with null when the user cancels. */
export type Pickers = {
  pickFile(): Promise<PickedFile | null>;
  /** Resolves with the URI of the original photo; pass it to PhotoProcessor before storing it. */
  pickPhoto(): Promise<string | null>;
  pickDirectory(): Promise<string | null>;
};
