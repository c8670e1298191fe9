import { addDays, toInstant, toLocalDate, type Instant } from "../time/zonedTime";
import type { Reminder } from "./reminder";

/** Each period ends at the midnight that lies `endDayCount` days after the start of today. */
const PERIODS = [
  { period: "today", endDayCount: 1 },
  { period: "tomorrow", endDayCount: 2 },
  { period: "week", endDayCount: 8 },
] as const;

type ReminderGroup = { period: (typeof PERIODS)[number]["period"] | "later"; items: Reminder[] };

/** Splits upcoming reminders by the calendar of `timeZone`. Empty groups are included. */
export function groupRemindersByPeriod(
  reminders: readonly Reminder[],
  now: Instant,
  timeZone: string,
): ReminderGroup[] {
  const today = toLocalDate(now, timeZone);
  const groups = PERIODS.map(({ period, endDayCount }) => ({
    period,
    endAt: toInstant(`${addDays(today, endDayCount)}T00:00`, timeZone),
    items: [] as Reminder[],
  }));
  const laterGroup: ReminderGroup = { period: "later", items: [] };
  for (const reminder of reminders) {
    (groups.find(({ endAt }) => reminder.fireAt < endAt) ?? laterGroup).items.push(reminder);
  }
  return [...groups, laterGroup];
}
