import { MAX_CUE_DURATION_MIN } from "../../cue/cue";
import { toLocalDateTime, type LocalDate } from "../../time/zonedTime";
import type { SkipReason } from "../listDefinition";
import { isPlaceholder, type RowReader } from "../rowReader";
import type { Cell } from "../table/table";
import { parseClockRange, type ClockTime } from "../values/parseClockTime";
import { parseDate, type DateOptions } from "../values/parseDate";
import { parseDuration, type DurationOptions } from "../values/parseDuration";
import { parseOffsetInstant } from "../values/parseInstant";
import type { CueField } from "./cueColumns";
import type { CueTimes } from "./cueTimeline";

export type TimeOptions = { date: DateOptions; duration: DurationOptions; timeZone: string };

type TimeCell = { date?: LocalDate; start?: ClockTime; end?: ClockTime };

/** Reads a time, a range, a date, or a date with a time. Returns null for any other text. */
function parseTimeCell(cell: Cell, options: TimeOptions): TimeCell | null {
  if (cell === "" || isPlaceholder(cell)) return {};
  const range = parseClockRange(cell);
  if (range !== null) return range;

  const instant = parseOffsetInstant(cell);
  const localCell = instant === null ? cell : toLocalDateTime(instant, options.timeZone);
  const parsedDate = parseDate(localCell, options.date);
  if (parsedDate === null) return null;
  const times = /\d/.test(parsedDate.rest) ? parseClockRange(parsedDate.rest) : {};
  return times && { date: parsedDate.date, ...times };
}

function parseDateCell(cell: Cell, options: TimeOptions): LocalDate | undefined | null {
  if (cell === "" || isPlaceholder(cell)) return undefined;
  // A day number, under a header such as "Day".
  const dateCell = /^\d\d?$/.test(String(cell)) && Number(cell) < 10 ? `day ${cell}` : cell;
  return parseDate(dateCell, options.date)?.date ?? null;
}

function parseDurationCell(cell: Cell, options: TimeOptions): number | undefined | null {
  if (cell === "" || isPlaceholder(cell)) return undefined;
  const durationMin = parseDuration(cell, options.duration);
  return durationMin !== null && durationMin <= MAX_CUE_DURATION_MIN ? durationMin : null;
}

/** Returns null, after skipping the row, when one of its time cells is unreadable. */
export function readCueTimes(row: RowReader<CueField>, options: TimeOptions): CueTimes | null {
  function skipInvalidCell(reason: SkipReason, field: CueField): null {
    row.skipRow(reason, row.getCell(field));
    return null;
  }

  const date = parseDateCell(row.getCell("date"), options);
  if (date === null) return skipInvalidCell("invalidDate", "date");
  const startCell = parseTimeCell(row.getCell("start"), options);
  if (startCell === null) return skipInvalidCell("invalidTime", "start");
  const endCell = parseTimeCell(row.getCell("end"), options);
  if (endCell === null) return skipInvalidCell("invalidTime", "end");
  const durationMin = parseDurationCell(row.getCell("duration"), options);
  if (durationMin === null) return skipInvalidCell("invalidDuration", "duration");

  return {
    date: date ?? startCell.date,
    start: startCell.start,
    end: endCell.start ?? startCell.end,
    durationMin,
  };
}
