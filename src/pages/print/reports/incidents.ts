import sortBy from "lodash/sortBy";
import type { Incident } from "../../../domain/incident/incident";
import { formatNearbyTime } from "../../../i18n/formatNearbyTime";
import { SEVERITY_TONES, STATUS_TONES } from "../../incidents/incidentTones";
import { renderBadge, renderDetail, renderFacts, renderNotes, renderSection } from "./elements";
import { html, isolateText, type Html, type HtmlContent } from "./html";
import type { Report, ReportAssets } from "./report";
import { findSupplierName } from "./suppliers";

function renderResolution({ t, event, formatters }: Report, incident: Incident): HtmlContent {
  const { resolution, resolvedAt } = incident;
  if (resolution === undefined && resolvedAt === undefined) return undefined;
  const label =
    resolvedAt === undefined
      ? t("print.page.resolution")
      : t("incidents.editor.resolvedAt", {
          time: formatters.formatDateTime(resolvedAt, event.timeZone, "dayMonth"),
        });
  return html`<div class="resolution">${renderDetail(label)}${renderNotes(resolution)}</div>`;
}

function renderIncident(report: Report, incident: Incident, photoBase64?: string): Html {
  const { t, event, cues, formatters } = report;
  const { severity, status } = incident;
  const facts = renderFacts(report, [
    formatNearbyTime(incident.occurredAt, event.startAt, event.timeZone, formatters),
    cues.find(({ id }) => id === incident.cueId)?.title,
    findSupplierName(report, incident.supplierId),
  ]);
  const photo =
    photoBase64 === undefined
      ? renderDetail(incident.photoPath !== undefined && t("print.page.missingPhoto"))
      : html`<img alt="${incident.title}" src="data:image/jpeg;base64,${photoBase64}" />`;
  return html`<article class="incident">
    <div>
      <h3>
        ${isolateText(incident.title)}
        ${renderBadge(t(`incidents.severity.${severity}`), SEVERITY_TONES[severity])}
        ${renderBadge(t(`incidents.status.${status}`), STATUS_TONES[status])}
      </h3>
      ${renderDetail(facts)} ${renderNotes(incident.description)}
      ${renderResolution(report, incident)}
    </div>
    ${photo}
  </article>`;
}

/** In the order in which they happened. */
export function renderIncidents(report: Report, { photosByIncidentId }: ReportAssets): Html {
  const { t } = report;
  const articles = sortBy(report.incidents, "occurredAt").map((incident) =>
    renderIncident(report, incident, photosByIncidentId.get(incident.id)),
  );
  return renderSection(
    t("incidents.title"),
    articles.length > 0 ? articles : html`<p class="neutral">${t("print.page.noIncidents")}</p>`,
  );
}
