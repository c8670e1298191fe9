/** The texts that the PDFs, their file names and the chat message share. */
import { toSafeFileName } from "../../../domain/export/fileNames";
import { formatNearbyTime } from "../../../i18n/formatNearbyTime";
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

export function formatEventDates(report: Report): string {
  const { startAt, endAt, timeZone } = report.event;
  return report.t("print.page.dateRange", {
    start: report.formatters.formatDateTime(startAt, timeZone, "full"),
    end: formatNearbyTime(endAt, startAt, timeZone, report.formatters),
  });
}
