import type { Incident } from "../../domain/incident/incident";
import type { FileSystem } from "../../domain/ports/fileSystem";
import type { StoreServices } from "../../domain/ports/services";
import { FONT_ASSETS } from "../../theme/fonts";
import { REPORT_FONTS, type Report, type ReportAssets } from "./reports/report";

/** Skips a photo that cannot be read. The report says so in its position. */
async function readPhotos(
  fileSystem: FileSystem,
  incidents: readonly Incident[],
): Promise<Map<string, string>> {
  const photosByIncidentId = new Map<string, string>();
  for (const { id, photoPath } of incidents) {
    if (photoPath === undefined) continue;
    try {
      const photoUri = fileSystem.getAttachmentUri(photoPath);
      photosByIncidentId.set(id, await fileSystem.readBase64(photoUri));
    } catch (error) {
      console.warn(error);
    }
  }
  return photosByIncidentId;
}

export async function loadReportAssets(
  { pdfPrinter, fileSystem }: StoreServices,
  { kind, incidents }: Report,
): Promise<ReportAssets> {
  const fonts = await Promise.all(
    REPORT_FONTS.map(async (font) => ({
      ...font,
      base64: await pdfPrinter.readFontBase64(FONT_ASSETS[font.name]),
    })),
  );
  const photosByIncidentId = await readPhotos(fileSystem, kind === "eventReport" ? incidents : []);
  return { fonts, photosByIncidentId };
}
