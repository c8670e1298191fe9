/** Prints each report in each language, at one page and at about ten, into output/pdfs/. */
import { chromium } from "@playwright/test";
import { mkdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { LANGUAGES, type Language } from "../../src/domain/settings/language";
import { createI18n } from "../../src/i18n/createI18n";
import { createFormatters } from "../../src/i18n/formatters";
import { buildReportHtml } from "../../src/pages/print/reports/buildReportHtml";
import { REPORT_FONTS, REPORT_KINDS, type ReportKind } from "../../src/pages/print/reports/report";
import type { ReportRecords } from "../../src/redux/selectors/printSelectors";
import { CHROMIUM_ARGUMENTS, findChromium } from "../browser/findChromium";
import { createSamplePhoto } from "../samples/createSamplePhoto";
import { OUTPUT_DIRECTORY } from "../scripts/projectPaths";
import { buildSampleRecords, SAMPLE_LENGTHS, SAMPLE_NOW } from "./sampleReports";

const PDF_DIRECTORY = path.join(OUTPUT_DIRECTORY, "pdfs");

// Node cannot import FONT_ASSETS, whose modules require .ttf files.
const FONT_PATHS = {
  "Inter-500": "inter/500Medium/Inter_500Medium.ttf",
  "Inter-700": "inter/700Bold/Inter_700Bold.ttf",
  "IBMPlexSansArabic-500": "ibm-plex-sans-arabic/500Medium/IBMPlexSansArabic_500Medium.ttf",
  "IBMPlexSansArabic-700": "ibm-plex-sans-arabic/700Bold/IBMPlexSansArabic_700Bold.ttf",
};

const fonts = REPORT_FONTS.map((font) => ({
  ...font,
  base64: readFileSync(require.resolve(`@expo-google-fonts/${FONT_PATHS[font.name]}`), "base64"),
}));
const photoBase64 = Buffer.from(createSamplePhoto()).toString("base64");

function buildSampleHtml(records: ReportRecords, kind: ReportKind, language: Language): string {
  const formatters = createFormatters(language, "arab");
  const { t } = createI18n(formatters);
  const photosByIncidentId = new Map(
    records.incidents.filter(({ photoPath }) => photoPath).map(({ id }) => [id, photoBase64]),
  );
  return buildReportHtml(
    { ...records, kind, includesBudget: true, t, formatters, printedAt: SAMPLE_NOW },
    { fonts, photosByIncidentId },
  );
}

async function renderSamplePdfs(): Promise<void> {
  mkdirSync(PDF_DIRECTORY, { recursive: true });
  const browser = await chromium.launch({
    executablePath: findChromium(),
    args: CHROMIUM_ARGUMENTS,
  });
  try {
    const page = await browser.newPage();
    for (const kind of REPORT_KINDS) {
      for (const length of SAMPLE_LENGTHS) {
        const records = buildSampleRecords(kind, length);
        for (const language of LANGUAGES) {
          const pdfPath = path.join(PDF_DIRECTORY, `${kind}-${length}-${language}.pdf`);
          await page.setContent(buildSampleHtml(records, kind, language));
          await page.pdf({ path: pdfPath, preferCSSPageSize: true });
          console.log(path.relative(process.cwd(), pdfPath));
        }
      }
    }
  } finally {
    await browser.close();
  }
}

void renderSamplePdfs();
