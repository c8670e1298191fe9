import type { BudgetTotals } from "../budget/budgetTotals";
import type { AgencyEvent } from "../event/event";
import type { Task } from "../task/task";
import type { LocalDate } from "../time/zonedTime";
import { toSafeFileName } from "./fileNames";
import { createTimestampFormatter, formatTimestamp } from "./timestamps";
import { writeCsv, type CsvCell, type CsvSeparator } from "./writeCsv";

export type ExportTable = "events" | "tasks";

export type ExportedEvent = {
  event: AgencyEvent;
  clientName: string | undefined;
  totals: BudgetTotals;
  tasks: readonly Task[];
};

const EXPORT_COLUMNS: Record<ExportTable, readonly string[]> = {
  events: ["id", "name", "start", "end", "status", "client", "planned_total", "actual_total"],
  tasks: ["event", "title", "due", "done", "assignee"],
};

function listEventRows(exportedEvents: readonly ExportedEvent[]): CsvCell[][] {
  return exportedEvents.map(({ event, clientName, totals }) => [
    event.id,
    event.name,
    formatTimestamp(event.startAt, event.timeZone),
    formatTimestamp(event.endAt, event.timeZone),
    event.status,
    clientName,
    { amountMinor: totals.plannedMinor, currency: event.currency },
    { amountMinor: totals.actualMinor, currency: event.currency },
  ]);
}

function listTaskRows(exportedEvents: readonly ExportedEvent[]): CsvCell[][] {
  const formatDueAt = createTimestampFormatter();
  return exportedEvents.flatMap(({ event, tasks }) =>
    [...tasks]
      .sort((first, second) => first.offsetDays - second.offsetDays || first.order - second.order)
      .map((task) => [
        event.name,
        task.title,
        formatDueAt(task.dueAt, event.timeZone),
        String(task.done),
        task.assignee,
      ]),
  );
}

export function writeExportTable(
  table: ExportTable,
  exportedEvents: readonly ExportedEvent[],
  separator: CsvSeparator,
): string {
  const rows = table === "events" ? listEventRows(exportedEvents) : listTaskRows(exportedEvents);
  return writeCsv([EXPORT_COLUMNS[table], ...rows], separator);
}

/** The event's name comes last, so that truncating it never gives both tables one file name. */
export function getExportFileName(
  table: ExportTable,
  date: LocalDate,
  eventName: string | undefined,
): string {
  return toSafeFileName(`${table}-${date}${eventName === undefined ? "" : ` ${eventName}`}`, "csv");
}
