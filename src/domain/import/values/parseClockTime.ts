import { MINUTES_PER_DAY } from "../../time/zonedTime";
import type { Cell } from "../table/table";
import { normalizeValueText } from "./normalizeValueText";

export const MINUTES_PER_HALF_DAY = 720;

export type ClockTime = {
  /** Minutes after midnight. "24:00" and "25:30" exceed one day. */
  minutes: number;
  /** "7:30" is "bare": it could be morning or evening. "07:30" and "19:30" are "hours24". */
  notation: "hours24" | "meridiem" | "bare";
};

// Schedules write the hours after midnight as 24:00 to 29:59.
const MAX_HOUR = 29;

const MORNING = /a\.? ?m\.?$|\d ?a$|صباحا|ص$|上午|早上|凌晨|du matin/;
const EVENING = /p\.? ?m\.?$|\d ?p$|مساء|ظهرا|عصرا|م$|下午|晚上|傍晚|中午|du soir/;
const MERIDIEM_WORDS =
  /[ap]\.? ?m?\.?$|صباحا|مساءا?|ظهرا|عصرا|[صم]$|上午|早上|凌晨|下午|晚上|傍晚|中午|du matin|du soir/;

const TIME =
  /^(\d{1,2})(?: ?([:.h点时]) ?(?:(\d{1,2})(?::\d\d(?:\.\d+)?)?)? ?(?:分|mn|min|h|hrs)?)?$/;
const MILITARY_TIME = /^(\d{1,2})(\d\d) ?(?:h|hrs)?$/;
const DAY_FRACTION = /^(?:0[.,]\d+|1[.,]\d{3,})(?:e-\d+)?$|^\d[.,]\d+e-\d+$/;
const RANGE_SEPARATOR = / ?(?:[-–—~→至到]| to | a | الى ) ?/;

function replaceTimeWords(text: string): string {
  return text
    .replace(/^(?:12 ?)?(?:noon|midi)$/, "12pm")
    .replace(/^(?:12 ?)?(?:midnight|minuit)$/, "12am")
    .replace("点半", "点30")
    .replace(/^(?:de |from |من |~ ?)/, "");
}

/** Reads "0.75", the form in which a spreadsheet stores 18:00, as minutes. */
export function parseDayFraction(text: string): number | null {
  if (!DAY_FRACTION.test(text)) return null;
  return Math.round(Number(text.replace(",", ".")) * MINUTES_PER_DAY);
}

function splitHoursAndMinutes(text: string): { hours: string; minutes: number } | null {
  const [, militaryHours, militaryMinutes] = MILITARY_TIME.exec(text) ?? [];
  if (militaryHours) return { hours: militaryHours, minutes: Number(militaryMinutes) };
  const [, hours, separator, minutes = ""] = TIME.exec(text) ?? [];
  if (hours === undefined) return null;
  // A spreadsheet shortens 19.30 to the number 19.3.
  return { hours, minutes: Number(separator === "." ? minutes.padEnd(2, "0") : minutes) };
}

export function parseClockTime(cell: Cell): ClockTime | null {
  const text = replaceTimeWords(normalizeValueText(cell));
  const isWrittenTime = typeof cell === "string" && /^0\.\d\d$/.test(text);
  const fractionMinutes = isWrittenTime ? null : parseDayFraction(text);
  if (fractionMinutes !== null) return { minutes: fractionMinutes, notation: "hours24" };

  const parts = splitHoursAndMinutes(text.replace(MERIDIEM_WORDS, "").trim());
  if (parts === null || parts.minutes > 59 || Number(parts.hours) > MAX_HOUR) return null;
  const hours = Number(parts.hours);
  const isEvening = EVENING.test(text);

  if ((isEvening || MORNING.test(text)) && hours <= 12) {
    // 晚上12点 is midnight.
    const isAfterNoon = isEvening && !(hours === 12 && text.includes("晚上"));
    const minutes = (hours % 12) * 60 + parts.minutes + (isAfterNoon ? MINUTES_PER_HALF_DAY : 0);
    return { minutes, notation: "meridiem" };
  }
  const isBare = hours <= 12 && !parts.hours.startsWith("0") && !text.includes("h");
  return { minutes: hours * 60 + parts.minutes, notation: isBare ? "bare" : "hours24" };
}

/** Reads "19:00" or "19:00 – 20:30". In "7-8pm" the start takes its half of the day from the end. */
export function parseClockRange(cell: Cell): { start: ClockTime; end?: ClockTime } | null {
  const time = parseClockTime(cell);
  if (time !== null) return { start: time };

  const [start, end, ...extraTimes] = normalizeValueText(cell)
    .split(RANGE_SEPARATOR)
    .map(parseClockTime);
  if (!start || !end || extraTimes.length > 0) return null;
  if (start.notation !== "bare" || end.notation !== "meridiem") return { start, end };

  const durationMin = (end.minutes - start.minutes + MINUTES_PER_DAY) % MINUTES_PER_HALF_DAY;
  const minutes = (end.minutes - durationMin + MINUTES_PER_DAY) % MINUTES_PER_DAY;
  return { start: { minutes, notation: "meridiem" }, end };
}
