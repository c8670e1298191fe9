import { isRightToLeft } from "../../../domain/settings/language";
import { LIGHT_PALETTE as palette } from "../../../theme/palette";
import type { Html } from "./html";
import type { Report, ReportAssets } from "./report";
import { formatPrintedAt, formatReportTitle } from "./reportTexts";

// Chinese uses the system face.
const FONT_FAMILY = `"Inter", "Plex Arabic", sans-serif`;

const TONE_RULES = Object.entries(palette.tones)
  .map(
    ([tone, { text, container }]) =>
      `.${tone} { color: ${text}; } .badge.${tone} { background: ${container}; }`,
  )
  .join("\n");

const CONTENT_RULES = `
* { box-sizing: border-box; margin: 0; padding: 0; }
html { -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: none; }
body { font-family: ${FONT_FAMILY}; color: ${palette.text}; font-size: 9.5pt; font-weight: 500; line-height: 1.4; overflow-wrap: anywhere; }

header { padding-bottom: 10pt; margin-bottom: 14pt; border-bottom: 2pt solid ${palette.accent}; }
.masthead { display: flex; justify-content: space-between; align-items: baseline; gap: 16pt; }
.masthead b { font-size: 11pt; }
.masthead .detail { flex: none; }
h1 { margin: 3pt 0 4pt; font-size: 23pt; line-height: 1.2; }
h2 { margin-bottom: 7pt; font-size: 13pt; break-after: avoid; }
h3 { font-size: 10.5pt; }
section { margin-top: 18pt; }
.unbroken { break-inside: avoid; }
.detail, .notes { color: ${palette.secondaryText}; font-size: 8.5pt; font-weight: 500; }
.duration { display: inline-block; margin-inline-start: 7pt; }
.footnote { margin-top: 6pt; break-before: avoid; }
.badge { display: inline-block; padding: 1pt 6pt; border-radius: 8pt; font-size: 7.5pt; font-weight: 700; }

table { width: 100%; table-layout: fixed; border-spacing: 0; }
table + table, table + div { margin-top: 12pt; }
thead { break-inside: avoid; break-after: avoid; }
tr { break-inside: avoid; }
th, td { padding: 4.5pt 6pt; text-align: start; vertical-align: baseline; }
th { color: ${palette.secondaryText}; font-size: 8pt; border-bottom: 1pt solid ${palette.text}; }
td { border-bottom: 0.5pt solid ${palette.divider}; }
time, .numeric { font-variant-numeric: tabular-nums; }
/* Digits run left to right in Arabic too, so figures align on the right in every language. */
.numeric { text-align: right; }
.amounts table { table-layout: auto; }
.amounts .numeric { white-space: nowrap; }
.group { break-after: avoid; }
.group td { background: ${palette.field}; font-weight: 700; }
.total { break-before: avoid; }
.total td { border-top: 1pt solid ${palette.text}; border-bottom: 0; font-weight: 700; }
.skipped b { color: ${palette.secondaryText}; text-decoration: line-through; }
.box { display: inline-block; width: 10pt; height: 10pt; vertical-align: -1.5pt; border: 1pt solid ${palette.outline}; border-radius: 3pt; }
.dot { display: inline-block; width: 7pt; height: 7pt; margin-inline-end: 5pt; border-radius: 50%; }

.stats { display: flex; flex-wrap: wrap; gap: 6pt; margin-bottom: 10pt; break-inside: avoid; }
.stats div { flex: 1 1 auto; padding: 7pt 10pt; border-radius: 9pt; background: ${palette.field}; }
.stats b { font-size: 13pt; }
.shares { display: flex; gap: 2pt; height: 9pt; margin-bottom: 10pt; }
.shares div { min-width: 3pt; border-radius: 3pt; }
.chart { display: flex; justify-content: center; gap: 5pt; margin-top: 4pt; text-align: center; font-size: 8pt; }
.chart > div { flex: 1; max-width: 70pt; }
.chart .detail { font-size: 7.5pt; }
.plot { display: flex; flex-direction: column; justify-content: flex-end; height: 76pt; margin-bottom: 2pt; }
.bar { min-height: 1pt; border-radius: 3pt 3pt 0 0; background: ${palette.accent}; }

.incident { display: flex; align-items: flex-start; gap: 12pt; margin: 0 1pt 6pt; padding: 9pt 11pt; border: 0.75pt solid ${palette.divider}; border-radius: 9pt; break-inside: avoid; }
.incident > div { flex: 1; min-width: 0; }
.incident .notes { margin-top: 3pt; color: ${palette.text}; font-size: 9.5pt; }
.incident img { max-width: 160pt; max-height: 140pt; border-radius: 6pt; }
.resolution { margin-top: 6pt; padding-inline-start: 7pt; border-inline-start: 2pt solid ${palette.tones.success.text}; }
.resolution .notes { margin-top: 0; }
${TONE_RULES}`;

/** Escapes whatever could end the string or the style element. */
function toCssString(text: string): string {
  const escapedText = text.replace(
    /[\u0000-\u001f"\\<>]/g,
    (character) => `\\${character.charCodeAt(0).toString(16)} `,
  );
  return `"${escapedText}"`;
}

/** iOS ignores this rule: it takes its margins from the PdfPrinter adapter and has no footer. */
function buildPageRule(report: Report): string {
  const { language, joinFacts, localizeDigits } = report.formatters;
  const [startSide, endSide] = isRightToLeft(language) ? ["right", "left"] : ["left", "right"];
  const counterStyle = localizeDigits("1") === "1" ? "decimal" : "arabic-indic";
  // U+2068 and U+2069 isolate the name, as <bdi> does in markup.
  const eventName = `\u2068${report.event.name}\u2069`;
  const footerText = joinFacts(eventName, formatReportTitle(report), formatPrintedAt(report));
  const footerStyle = `font: 500 7.5pt ${FONT_FAMILY}; color: ${palette.secondaryText};`;
  return `@page {
    size: A4;
    margin: 42pt 40pt 48pt;
    @bottom-${startSide} { ${footerStyle} text-align: ${startSide}; content: ${toCssString(footerText)}; }
    @bottom-${endSide} {
      ${footerStyle} width: 60pt; text-align: ${endSide};
      content: counter(page, ${counterStyle}) " / " counter(pages, ${counterStyle});
    }
  }`;
}

export function renderStylesheet(report: Report, { fonts }: ReportAssets): Html {
  // With "swap", a web view that prints before a font is decoded still draws the text.
  const fontRules = fonts.map(
    ({ family, weight, scalePercent, base64 }) =>
      `@font-face { font-family: "${family}"; font-weight: ${weight}; size-adjust: ${scalePercent}%; font-display: swap; src: url(data:font/ttf;base64,${base64}); }`,
  );
  const rules = [...fontRules, buildPageRule(report), CONTENT_RULES];
  return { markup: `<style>${rules.join("\n")}</style>` };
}
