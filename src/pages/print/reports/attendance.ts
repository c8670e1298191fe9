import maxBy from "lodash/maxBy";
import { computeArrivalBuckets } from "../../../domain/guest/arrivals";
import { countAttendance } from "../../../domain/guest/attendance";
import { countMinutesBetween, toLocalDate } from "../../../domain/time/zonedTime";
import { formatDuration } from "../../../i18n/formatDuration";
import { renderDetail, renderSection, renderStats, type Stat } from "./elements";
import { html, type Html, type HtmlContent } from "./html";
import type { Report } from "./report";

const MAX_BAR_HEIGHT_PT = 62;

function listStats({ t, event, guests, formatters }: Report): Stat[] {
  const { formatNumber, formatPercent } = formatters;
  const { listedCount, arrivedCount, walkInCount } = countAttendance(guests);
  const present = {
    label: t("print.page.present"),
    value: formatNumber(arrivedCount + walkInCount),
  };
  if (listedCount === 0) {
    return event.expectedGuests
      ? [present, { label: t("guests.status.expected"), value: formatNumber(event.expectedGuests) }]
      : [present];
  }
  return [
    present,
    { label: t("print.page.invited"), value: formatNumber(listedCount) },
    { label: t("guests.status.arrived"), value: formatNumber(arrivedCount) },
    { label: t("print.page.turnout"), value: formatPercent(arrivedCount / listedCount) },
    { label: t("print.page.walkIns"), value: formatNumber(walkInCount) },
  ];
}

function renderArrivalsChart({ t, event, guests, formatters }: Report): HtmlContent {
  const { timeZone } = event;
  const buckets = computeArrivalBuckets(guests);
  const peakBucket = maxBy(buckets, "count");
  if (peakBucket === undefined) return renderDetail(t("guests.chart.empty"));

  const columns = buckets.map(({ startAt, count }, index) => {
    const previousAt = buckets[index - 1]?.startAt ?? event.startAt;
    const isNewDate = toLocalDate(startAt, timeZone) !== toLocalDate(previousAt, timeZone);
    const barStyle = `height: ${Math.round((MAX_BAR_HEIGHT_PT * count) / peakBucket.count)}pt`;
    return html`<div>
      <div class="plot">
        <b>${formatters.formatNumber(count)}</b>
        <div class="bar" style="${barStyle}"></div>
      </div>
      ${renderDetail(formatters.formatTime(startAt, timeZone))}
      ${renderDetail(isNewDate && formatters.formatDate(startAt, timeZone, "dayMonth"))}
    </div>`;
  });
  const duration = formatDuration(countMinutesBetween(peakBucket.startAt, peakBucket.endAt), t);
  return html`<figure class="unbroken">
    <figcaption class="detail">${t("print.page.arrivals", { duration })}</figcaption>
    <div class="chart">${columns}</div>
  </figure>`;
}

/** Counts only: no guest is named. */
export function renderAttendance(report: Report): Html {
  return renderSection(report.t("print.page.attendance"), [
    renderStats(listStats(report)),
    renderArrivalsChart(report),
  ]);
}
