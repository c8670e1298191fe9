import type { TFunction } from "i18next";
import { MINUTES_PER_DAY } from "../../domain/time/zonedTime";
import { formatDuration } from "../../i18n/formatDuration";

/** "On time", "30 min before" or "2 days before". */
export function formatLeadTime(leadMin: number, t: TFunction): string {
  if (leadMin === 0) return t("reminders.lead.none");
  const duration =
    leadMin % MINUTES_PER_DAY === 0
      ? t("common.dayCount", { count: leadMin / MINUTES_PER_DAY })
      : formatDuration(leadMin, t);
  return t("reminders.lead.before", { duration });
}
