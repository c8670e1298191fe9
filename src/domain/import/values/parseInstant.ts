import {
  MS_PER_MINUTE,
  toInstant,
  toLocalDateTime,
  type Instant,
  type LocalDate,
} from "../../time/zonedTime";
import type { Cell } from "../table/table";
import { parseClockTime } from "./parseClockTime";
import { parseDate, type DateOptions } from "./parseDate";

/** A wall-clock time as minutes after 1970-01-01 00:00, for arithmetic that ignores the zone. */
export type WallMinutes = number;

const WITH_OFFSET =
  /^(\d{4}-\d\d-\d\d)[T ](\d\d:\d\d(?::\d\d(?:\.\d+)?)?) ?(Z|UTC|[+-]\d\d:?\d\d)$/i;

export function convertDateToWallMinutes(date: LocalDate): WallMinutes {
  return Date.parse(date) / MS_PER_MINUTE;
}

export function convertInstantToWallMinutes(instant: Instant, timeZone: string): WallMinutes {
  return Date.parse(`${toLocalDateTime(instant, timeZone)}:00Z`) / MS_PER_MINUTE;
}

export function convertWallMinutesToInstant(wallMinutes: WallMinutes, timeZone: string): Instant {
  return toInstant(new Date(wallMinutes * MS_PER_MINUTE).toISOString().slice(0, 16), timeZone);
}

/** Reads ISO 8601 with an offset, such as "2027-10-16T19:05:12+02:00". */
export function parseOffsetInstant(cell: Cell): Instant | null {
  const [, date, time, offset = ""] = WITH_OFFSET.exec(String(cell)) ?? [];
  if (date === undefined) return null;
  const isoOffset = /\d/.test(offset) ? `${offset.slice(0, 3)}:${offset.slice(-2)}` : "Z";
  const epochMs = Date.parse(`${date}T${time}${isoOffset}`);
  const isInRange = epochMs >= 0 && epochMs < Date.UTC(2200, 0);
  return isInRange ? new Date(epochMs).toISOString() : null;
}

/** Reads a date with a time. Without an offset, it is a wall-clock time in timeZone. */
export function parseInstant(cell: Cell, options: DateOptions, timeZone: string): Instant | null {
  const offsetInstant = parseOffsetInstant(cell);
  if (offsetInstant !== null) return offsetInstant;
  const parsedDate = parseDate(cell, options);
  const time = parsedDate && parseClockTime(parsedDate.rest);
  if (!time) return null;
  const wallMinutes = convertDateToWallMinutes(parsedDate.date) + time.minutes;
  return convertWallMinutesToInstant(wallMinutes, timeZone);
}
