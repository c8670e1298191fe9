import { Asset } from "expo-asset";
import { File } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import type { PdfPrinter } from "../domain/ports/pdfPrinter";

const A4_POINTS = { width: 595, height: 842 };

// iOS takes its margins from here, and Android from the HTML's @page rule.
const MARGIN_POINTS = { top: 42, right: 40, bottom: 48, left: 40 };

export function createPdfPrinter(): PdfPrinter {
  return {
    printToFile: async (html) =>
      (await printToFileAsync({ html, ...A4_POINTS, margins: MARGIN_POINTS })).uri,

    async readFontBase64(fontAsset) {
      // For a bundled asset, downloadAsync copies it out of the app package, with no network.
      const { localUri, uri } = await Asset.fromModule(fontAsset).downloadAsync();
      return new File(localUri ?? uri).base64();
    },
  };
}
