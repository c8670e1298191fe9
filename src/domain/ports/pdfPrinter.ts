export type PdfPrinter = {
  /** Renders self-contained HTML to an A4 PDF in the cache directory, and returns its URI. */
  printToFile(html: string): Promise<string>;
  /** Returns a bundled font as base64, for inlining in the HTML. */
  readFontBase64(fontAsset: number): Promise<string>;
};
