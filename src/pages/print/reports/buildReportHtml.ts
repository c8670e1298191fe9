import { isRightToLeft } from "../../../domain/settings/language";
import { renderAttendance } from "./attendance";
import { renderBudget, renderBudgetVariance } from "./budget";
import { renderDetail, renderFacts } from "./elements";
import { renderGuestList } from "./guestList";
import { html, isolateText, type Html, type HtmlContent } from "./html";
import { renderIncidents } from "./incidents";
import type { Report, ReportAssets } from "./report";
import {
  formatEventDates,
  formatPrintedAt,
  formatReportTitle,
  formatZoneLabel,
} from "./reportTexts";
import { renderRunOfShow } from "./runOfShow";
import { renderStylesheet } from "./stylesheet";
import { renderTiming } from "./timing";

const CONTENT_SECURITY_POLICY =
  "default-src 'none'; style-src 'unsafe-inline'; img-src data:; font-src data:";

function renderHeader(report: Report): Html {
  const { event, contactsById, formatters } = report;
  const client = event.clientId === undefined ? undefined : contactsById.get(event.clientId);
  return html`<header>
    <div class="masthead">
      <b class="accent">${renderFacts(report, [formatReportTitle(report), report.owner])}</b>
      ${renderDetail(formatPrintedAt(report))}
    </div>
    <h1>${isolateText(event.name)}</h1>
    <p>${formatters.joinFacts(formatEventDates(report), formatZoneLabel(report))}</p>
    <p class="neutral">${renderFacts(report, [event.venue, client?.company])}</p>
  </header>`;
}

function renderBody(report: Report, assets: ReportAssets): HtmlContent {
  switch (report.kind) {
    case "runOfShow":
      return renderRunOfShow(report);
    case "guestList":
      return renderGuestList(report);
    case "budget":
      return renderBudget(report);
    case "eventReport":
      return [
        report.guests.length > 0 && renderAttendance(report),
        report.cues.length > 0 && renderTiming(report),
        renderIncidents(report, assets),
        report.includesBudget && report.budgetLines.length > 0 && renderBudgetVariance(report),
      ];
  }
}

/** Returns a self-contained document: it has no script and loads no resource. */
export function buildReportHtml(report: Report, assets: ReportAssets): string {
  const { language, joinFacts } = report.formatters;
  return html`<!doctype html>
    <html lang="${language}" dir="${isRightToLeft(language) ? "rtl" : "ltr"}">
      <head>
        <meta charset="utf-8" />
        <meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${joinFacts(formatReportTitle(report), report.event.name)}</title>
        ${renderStylesheet(report, assets)}
      </head>
      <body>
        ${renderHeader(report)} ${renderBody(report, assets)}
      </body>
    </html>`.markup;
}
