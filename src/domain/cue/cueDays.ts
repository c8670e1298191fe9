import { toLocalDate, type LocalDate } from "../time/zonedTime";
import type { ScheduledCue } from "./cueSchedule";

export type CueDay = { date: LocalDate; entries: ScheduledCue[] };

/** Groups consecutive entries by the date on which they are planned, keeping their order. */
export function groupByDay(entries: readonly ScheduledCue[], timeZone: string): CueDay[] {
  const days: CueDay[] = [];
  for (const entry of entries) {
    const date = toLocalDate(entry.cue.plannedAt, timeZone);
    const lastDay = days.at(-1);
    if (lastDay?.date === date) lastDay.entries.push(entry);
    else days.push({ date, entries: [entry] });
  }
  return days;
}
