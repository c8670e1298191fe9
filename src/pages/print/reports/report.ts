import type { TFunction } from "i18next";
import type { Instant } from "../../../domain/time/zonedTime";
import type { Formatters } from "../../../i18n/formatters";
import type { ReportRecords } from "../../../redux/selectors/printSelectors";
import type { FONT_ASSETS } from "../../../theme/fonts";

export const REPORT_KINDS = ["runOfShow", "guestList", "budget", "eventReport"] as const;

export type ReportKind = (typeof REPORT_KINDS)[number];

export type ReportOptions = {
  kind: ReportKind;
  /** Limits the run-of-show to one owner's cues. */
  owner?: string;
  /** Adds the budget to the event report. */
  includesBudget?: boolean;
};

type ReportFont = {
  name: keyof typeof FONT_ASSETS;
  family: string;
  weight: number;
  /** At one font size, Arabic letters and digits look smaller than Latin ones. */
  scalePercent: number;
};

/** Both scripts are inlined in every language, because names come in any script. */
export const REPORT_FONTS = [
  { name: "Inter-500", family: "Inter", weight: 500, scalePercent: 100 },
  { name: "Inter-700", family: "Inter", weight: 700, scalePercent: 100 },
  { name: "IBMPlexSansArabic-500", family: "Plex Arabic", weight: 500, scalePercent: 115 },
  { name: "IBMPlexSansArabic-700", family: "Plex Arabic", weight: 700, scalePercent: 115 },
] as const satisfies ReportFont[];

export type ReportAssets = {
  fonts: readonly (ReportFont & { base64: string })[];
  /** JPEG data as base64. An incident whose photo could not be read has no entry. */
  photosByIncidentId: ReadonlyMap<string, string>;
};

/** Everything that a template reads, apart from its assets. */
export type Report = ReportRecords &
  ReportOptions & { t: TFunction; formatters: Formatters; printedAt: Instant };

export function isReportEmpty(records: ReportRecords, options: ReportOptions): boolean {
  const { cues, guests, budgetLines, incidents } = records;
  const printedLists = {
    runOfShow: [cues],
    guestList: [guests],
    budget: [budgetLines],
    eventReport: [cues, guests, incidents, options.includesBudget ? budgetLines : []],
  }[options.kind];
  return printedLists.every((list) => list.length === 0);
}
