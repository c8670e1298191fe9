import { computeActualTiming, type ActualTiming } from "../../../domain/cue/actualTiming";
import type { Cue } from "../../../domain/cue/cue";
import { formatDuration } from "../../../i18n/formatDuration";
import { formatNearbyTime } from "../../../i18n/formatNearbyTime";
import { getOffsetBadge } from "../../console/getOffsetBadge";
import { listCueDays, renderDayTables } from "./dayTables";
import { renderBadge, renderRow, renderSection } from "./elements";
import { html, isolateText, type Html } from "./html";
import type { Report } from "./report";

function renderStartBadge({ t }: Report, cue: Cue, timing: ActualTiming | undefined): Html {
  if (timing === undefined) {
    const label = cue.status === "skipped" ? t("cues.status.skipped") : t("print.page.notRun");
    return renderBadge(label, "neutral");
  }
  const { label, tone } = getOffsetBadge(timing.startOffsetMin, t);
  return renderBadge(label, tone);
}

/** Planned against actual times. The plan is the one from before any Delay. */
export function renderTiming(report: Report): Html {
  const { t, event, formatters } = report;
  const columns = [
    { label: t("incidents.editor.cue") },
    { label: t("budget.planned"), widthPercent: 22 },
    { label: t("budget.actual"), widthPercent: 22 },
    { label: t("print.page.startOffset"), widthPercent: 23, isNumeric: true },
  ];

  function renderInterval(startTime: string, durationMin: number | undefined): Html {
    const duration = durationMin !== undefined && formatDuration(durationMin, t);
    return html`<time>${startTime}</time><span class="detail duration">${duration}</span>`;
  }

  function renderCue(cue: Cue): Html {
    const timing = computeActualTiming(cue);
    return renderRow(columns, [
      html`<b>${isolateText(cue.title)}</b>`,
      renderInterval(formatters.formatTime(cue.plannedAt, event.timeZone), cue.durationMin),
      timing &&
        renderInterval(
          formatNearbyTime(timing.startedAt, cue.plannedAt, event.timeZone, formatters),
          timing.durationMin,
        ),
      renderStartBadge(report, cue, timing),
    ]);
  }

  const originalCues = report.cues.map((cue) => ({ ...cue, plannedAt: cue.originalPlannedAt }));
  const tables = renderDayTables(columns, listCueDays(report, originalCues), renderCue);
  return renderSection(t("print.page.timing"), tables);
}
