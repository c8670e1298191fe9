/** The texts that the PDFs, their file names and the chat message share. */
import { toSafeFileName } from "../../../domain/export/fileNames";
import { toLocalDate, type Instant } from "../../../domain/time/zonedTime";
import { getTimeZoneName } from "../../../i18n/timeZoneNames";
import type { Report } from "./report";

export function formatReportTitle({ t, kind }: Report): string {
  return t(`print.reports.${kind}.title`);
}

/** The event's name comes last, because toSafeFileName truncates the end. */
export function getReportFileName(report: Report): string {
  const parts = [formatReportTitle(report), report.owner, report.event.name];
  return toSafeFileName(parts.filter(Boolean).join(" - "), "pdf");
}

/** Always shown, because the reader's time zone is unknown. */
export function formatZoneLabel({ t, event, formatters }: Report): string {
  return t("common.zoneTime", { city: getTimeZoneName(event.timeZone, formatters.language) });
}

export function formatPrintedAt({ t, event, formatters, printedAt }: Report): string {
  const time = formatters.formatDateTime(printedAt, event.timeZone, "dayMonthYear");
  return t("print.page.printedAt", { time });
}

/** Adds the date when it differs from that of `referenceAt`. */
export function formatNearbyTime(report: Report, instant: Instant, referenceAt: Instant): string {
  const { timeZone } = report.event;
  return toLocalDate(instant, timeZone) === toLocalDate(referenceAt, timeZone)
    ? report.formatters.formatTime(instant, timeZone)
    : report.formatters.formatDateTime(instant, timeZone, "dayMonth");
}

export function formatEventDates(report: Report): string {
  const { startAt, endAt, timeZone } = report.event;
  return report.t("print.page.dateRange", {
    start: report.formatters.formatDateTime(startAt, timeZone, "full"),
    end: formatNearbyTime(report, endAt, startAt),
  });
}
