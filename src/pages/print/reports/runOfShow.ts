import type { Cue } from "../../../domain/cue/cue";
import { filterCuesByOwner } from "../../../domain/cue/cueOwners";
import { formatDuration } from "../../../i18n/formatDuration";
import { listCueDays, renderDayTables } from "./dayTables";
import { renderBadge, renderNotes, renderRow } from "./elements";
import { html, isolateText, type Html, type HtmlContent } from "./html";
import type { Report } from "./report";
import { renderSuppliers } from "./suppliers";

export function renderRunOfShow(report: Report): HtmlContent {
  const { t, event, formatters } = report;
  const columns = [
    { label: t("print.page.time"), widthPercent: 9 },
    { label: t("print.page.duration"), widthPercent: 14 },
    { label: t("incidents.editor.cue") },
    { label: t("cues.editor.owner"), widthPercent: 21 },
    { label: t("cues.editor.location"), widthPercent: 17 },
  ];

  function renderCue(cue: Cue): Html {
    const isSkipped = cue.status === "skipped";
    const cells = [
      html`<b><time>${formatters.formatTime(cue.plannedAt, event.timeZone)}</time></b>`,
      cue.durationMin > 0 &&
        html`<span class="neutral">${formatDuration(cue.durationMin, t)}</span>`,
      html`<b>${isolateText(cue.title)}</b> ${cue.isFixed && renderBadge(t("cues.fixed"), "accent")}
        ${isSkipped && renderBadge(t("cues.status.skipped"), "neutral")} ${renderNotes(cue.notes)}`,
      isolateText(cue.owner),
      isolateText(cue.location),
    ];
    return renderRow(columns, cells, isSkipped ? "skipped" : undefined);
  }

  const days = listCueDays(report, filterCuesByOwner(report.cues, report.owner));
  return [renderDayTables(columns, days, renderCue), renderSuppliers(report)];
}
