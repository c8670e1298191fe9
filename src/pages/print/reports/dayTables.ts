import type { Cue } from "../../../domain/cue/cue";
import { groupByDay } from "../../../domain/cue/cueDays";
import { toLocalDate } from "../../../domain/time/zonedTime";
import { renderTable, type Column } from "./elements";
import type { Html } from "./html";
import type { Report } from "./report";

type LabelledDay = { label?: string; cues: Cue[] };

/** The days have no label when every cue is on the event's start date. */
export function listCueDays({ event, formatters }: Report, cues: readonly Cue[]): LabelledDay[] {
  const startDate = toLocalDate(event.startAt, event.timeZone);
  const days = groupByDay(
    cues.map((cue) => ({ cue })),
    event.timeZone,
  );
  const hasLabels = days.some(({ date }) => date !== startDate);
  return days.map(({ date, entries }) => ({
    label: hasLabels ? formatters.formatLocalDate(date, "long") : undefined,
    cues: entries.map(({ cue }) => cue),
  }));
}

/** One table for each day, so that every page names its day. */
export function renderDayTables(
  columns: readonly Column[],
  days: readonly LabelledDay[],
  renderCue: (cue: Cue) => Html,
): Html[] {
  return days.map(({ label, cues }) => renderTable(columns, cues.map(renderCue), label));
}
