import { formatPhoneNumber } from "../../../domain/contact/phoneNumber";
import type { Cue } from "../../../domain/cue/cue";
import { filterCuesByOwner } from "../../../domain/cue/cueOwners";
import { isRightToLeft } from "../../../domain/settings/language";
import { formatDuration } from "../../../i18n/formatDuration";
import { listCueDays } from "./dayTables";
import type { Report } from "./report";
import { formatEventDates, formatReportTitle, formatZoneLabel } from "./reportTexts";
import { listSuppliers } from "./suppliers";

const RIGHT_TO_LEFT_MARK = "\u200f";

function listCueLines({ t, event, formatters }: Report, cue: Cue): string[] {
  const facts = formatters.joinFacts(
    cue.title,
    cue.status === "skipped" && t("cues.status.skipped"),
    cue.isFixed && t("cues.fixed"),
    cue.durationMin > 0 && formatDuration(cue.durationMin, t),
    cue.owner,
    cue.location,
  );
  const noteLines = cue.notes?.split(/[\r\n]+/) ?? [];
  return [
    `${formatters.formatTime(cue.plannedAt, event.timeZone)}  ${facts}`,
    ...noteLines.map((line) => `    ${line}`),
  ];
}

function listSupplierLines(report: Report): string[] {
  const { joinFacts, keepLeftToRight } = report.formatters;
  const lines = listSuppliers(report).flatMap(({ company, person, phone }) =>
    phone === undefined
      ? []
      : joinFacts(company, person, keepLeftToRight(formatPhoneNumber(phone))),
  );
  return lines.length === 0 ? [] : [report.t("print.page.suppliers"), ...lines];
}

/** The run-of-show for a chat message: one line for each cue, with no markup. */
export function buildRunOfShowText(report: Report): string {
  const { event, owner } = report;
  const { joinFacts, language } = report.formatters;
  const headerLines = [
    joinFacts(formatReportTitle(report), event.name, owner),
    joinFacts(formatEventDates(report), formatZoneLabel(report), event.venue),
  ];
  const dayParagraphs = listCueDays(report, filterCuesByOwner(report.cues, owner)).map(
    ({ label, cues }) => [
      ...(label === undefined ? [] : [label]),
      ...cues.flatMap((cue) => listCueLines(report, cue)),
    ],
  );
  // A chat app takes each line's direction from its first letter, which may be Latin.
  const linePrefix = isRightToLeft(language) ? RIGHT_TO_LEFT_MARK : "";
  return [headerLines, ...dayParagraphs, listSupplierLines(report)]
    .filter((lines) => lines.length > 0)
    .map((lines) => lines.map((line) => linePrefix + line).join("\n"))
    .join("\n\n");
}
