import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Badge } from "../../components/Badge";
import { Row } from "../../components/list/Row";
import type { AgencyEvent } from "../../domain/event/event";
import type { PlannedEntry } from "../../domain/import/importPlan";
import { formatDuration } from "../../i18n/formatDuration";
import { useFormatters } from "../../i18n/LanguageProvider";
import type { Tone } from "../../theme/palette";

const CHANGE_TONES: Record<PlannedEntry["change"], Tone> = {
  new: "success",
  updated: "accent",
  unchanged: "neutral",
};

/** One row of the table, as the app will store it. */
export function EntryRow({ entry, event }: { entry: PlannedEntry; event: AgencyEvent }): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime, formatMoney, joinFacts, keepLeftToRight } = useFormatters();

  function describeEntry(): { title: string; subtitle: string } {
    switch (entry.kind) {
      case "guests": {
        const { name, group, company, email, ticketCode, checkedInAt } = entry.values;
        const subtitle = joinFacts(
          group,
          company,
          email && keepLeftToRight(email),
          ticketCode && keepLeftToRight(ticketCode),
          checkedInAt && t("imports.arrived"),
        );
        return { title: name, subtitle };
      }
      case "cues": {
        const { title, plannedAt, durationMin, owner, location } = entry.values;
        const start = formatDateTime(plannedAt, event.timeZone);
        return {
          title,
          subtitle: joinFacts(start, formatDuration(durationMin, t), owner, location),
        };
      }
      case "budget": {
        const { label, category, plannedMinor, actualMinor, supplier } = entry.values;
        const subtitle = joinFacts(
          category,
          plannedMinor !== undefined && formatMoney(plannedMinor, event.currency),
          actualMinor !== undefined &&
            t("imports.actualAmount", { amount: formatMoney(actualMinor, event.currency) }),
          supplier,
        );
        return { title: label, subtitle };
      }
    }
  }

  return (
    <Row
      {...describeEntry()}
      badges={
        <Badge label={t(`imports.changes.${entry.change}`)} tone={CHANGE_TONES[entry.change]} />
      }
    />
  );
}
