import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Badge } from "../../components/Badge";
import { computeChecklistProgress } from "../../domain/checklist/checklistProgress";
import type { AgencyEvent } from "../../domain/event/event";
import { countDaysUntilStart } from "../../domain/event/eventDay";
import type { Instant } from "../../domain/time/zonedTime";
import { useZoneLabel } from "../../hooks/useZoneLabel";
import { useFormatters } from "../../i18n/LanguageProvider";
import { useRecords, useWorkspace } from "../../redux/hooks";
import { selectBudgetTotals } from "../../redux/selectors/budgetSelectors";
import { EventSummary } from "../events/EventSummary";
import { formatRelativeDay } from "../events/formatRelativeDay";
import { useGuestCount } from "../events/useGuestCount";
import { FeaturedEventCard } from "./FeaturedEventCard";

/** An upcoming event with its task ring and checklist summary, and the console on its day. */
export function NextEventCard({ event, now }: { event: AgencyEvent; now: Instant }): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime, formatMoney, formatNumber, joinFacts } = useFormatters();
  const getZoneLabel = useZoneLabel();
  const guestCount = useGuestCount(event);
  const { doneCount, totalCount } = computeChecklistProgress(useRecords("checklists", event.id));
  const hasBudget = useRecords("budgetLines", event.id).length > 0;
  const { varianceMinor } = useWorkspace((workspace) => selectBudgetTotals(workspace, event.id));

  const { name, startAt, timeZone } = event;
  const daysUntilStart = countDaysUntilStart(event, now);
  const isEventDay = daysUntilStart <= 0;
  const badgeLabel = isEventDay
    ? joinFacts(t("events.tabs.DayJ"), formatRelativeDay(event, now, t))
    : joinFacts(t("dashboard.nextEvent"), t("dashboard.countdown", { count: daysUntilStart }));
  const schedule = joinFacts(formatDateTime(startAt, timeZone), getZoneLabel(startAt, timeZone));

  return (
    <FeaturedEventCard
      event={event}
      hasConsoleButton={isEventDay}
      spokenSummary={`${badgeLabel}, ${schedule}`}
      summary={
        <EventSummary
          event={event}
          badge={<Badge label={badgeLabel} tone="accent" />}
          title={name}
          schedule={schedule}
        />
      }
      stats={[
        {
          label: t("events.tabs.Checklists"),
          value:
            totalCount > 0 ? t("common.progress", { done: doneCount, total: totalCount }) : "–",
        },
        {
          label: t("dashboard.variance"),
          value: hasBudget
            ? formatMoney(varianceMinor, event.currency, { isSigned: true, isCompact: true })
            : "–",
          tone: varianceMinor > 0 ? "danger" : undefined,
        },
        { label: t("events.guests"), value: guestCount > 0 ? formatNumber(guestCount) : "–" },
      ]}
    />
  );
}
