import type { TFunction } from "i18next";
import type { AgencyEvent } from "../../domain/event/event";
import { countDaysUntilStart, countEventDays, getEventDayPhase } from "../../domain/event/eventDay";
import type { Instant } from "../../domain/time/zonedTime";

/** "in 12 days", "Today", "day 2 of 3" or "5 days ago". */
export function formatRelativeDay(event: AgencyEvent, now: Instant, t: TFunction): string {
  const daysUntilStart = countDaysUntilStart(event, now);
  const phase = getEventDayPhase(event, now);
  if (phase === "before") {
    return daysUntilStart === 1
      ? t("common.tomorrow")
      : t("events.inDays", { count: daysUntilStart });
  }
  if (phase === "after") return t("events.daysAgo", { count: -daysUntilStart });
  const total = countEventDays(event);
  return total === 1
    ? t("common.today")
    : t("events.dayOfEvent", { day: Math.min(1 - daysUntilStart, total), total });
}
