import type { Answers } from "../listDefinition";
import type { Cell } from "../table/table";
import { normalizeValueText } from "./normalizeValueText";
import { parseDayFraction } from "./parseClockTime";

export type DurationOptions = {
  /** The meaning of "10:30". */
  format: NonNullable<Answers["durationFormat"]>;
  /** The unit that the column's header states for bare numbers. */
  unit?: "hours" | "minutes";
};

const NUMBER = "(\\d+(?:[.,]\\d+)?)";
const HOURS = "(?:hours?|hrs?|heures?|h|个?小时|ساعات|ساعة|س)";
const MINUTES = "(?:minutes?|mins?|mn|m|['’′]|分钟|分|دقايق|دقيقة|د)";
const SECONDS = '(?:seconds?|secondes?|secs?|s|"|′′|秒|ثانية)';

const WITH_UNITS = new RegExp(
  `^(?:${NUMBER} ?${HOURS},? ?(?:and |et |و ?)?)?(?:${NUMBER} ?${MINUTES} ?)?(?:${NUMBER} ?(${SECONDS})?)?\\.?$`,
);
const WITH_COLONS = /^(\d{1,3}):([0-5]\d)(?::([0-5]\d))?$/;
const BARE_NUMBER = new RegExp(`^${NUMBER}$`);

const MINUTES_BY_PHRASE = new Map([
  ["ساعة", 60],
  ["ساعتان", 120],
  ["ساعتين", 120],
  ["نصف ساعة", 30],
  ["ربع ساعة", 15],
  ["ساعة ونصف", 90],
  ["半小时", 30],
]);

function toNumber(text: string | undefined): number {
  return text === undefined ? 0 : Number(text.replace(",", "."));
}

export function detectDurationUnit(header: Cell): DurationOptions["unit"] {
  const text = normalizeValueText(header);
  if (/min|\bmn\b|分钟|دقيقة|دقايق/.test(text)) return "minutes";
  return /hour|heure|\bhrs?\b|\(h\)|小时|ساع/.test(text) ? "hours" : undefined;
}

/** "1.5" could be hours or minutes, so it needs a unit. "0.0625" is a spreadsheet's 1:30:00. */
function parseBareNumber(text: string, unit: DurationOptions["unit"]): number | null {
  const value = toNumber(text);
  if (unit === "hours") return value * 60;
  if (unit === "minutes" || Number.isInteger(value)) return value;
  return value < 1 && text.length > "0.25".length ? parseDayFraction(text) : null;
}

function parseFractionalMinutes(text: string, { format, unit }: DurationOptions): number | null {
  if (BARE_NUMBER.test(text)) return parseBareNumber(text, unit);

  const [, first, second, third] = WITH_COLONS.exec(text) ?? [];
  if (first !== undefined) {
    const value = toNumber(first) * 60 + toNumber(second) + toNumber(third) / 60;
    return third === undefined && format === "minutesSeconds" ? value / 60 : value;
  }

  const [, hours, minutes, last, secondsUnit] = WITH_UNITS.exec(text) ?? [];
  if ((hours ?? minutes ?? last) === undefined) return MINUTES_BY_PHRASE.get(text) ?? null;
  // The last number of "1h30" is minutes, and that of "2m30" seconds.
  const isLastInSeconds = secondsUnit !== undefined || minutes !== undefined;
  return toNumber(hours) * 60 + toNumber(minutes) + toNumber(last) / (isLastInSeconds ? 60 : 1);
}

/** Returns whole minutes, or null when `cell` is not a duration. */
export function parseDuration(cell: Cell, options: DurationOptions): number | null {
  const minutes = parseFractionalMinutes(normalizeValueText(cell), options);
  return minutes === null ? null : Math.round(minutes);
}

// Few cues last this many hours, so a larger first number may well be minutes.
const MIN_AMBIGUOUS_HOURS = 5;

export function isDurationAmbiguous(cell: Cell): boolean {
  const [, first, , third] = WITH_COLONS.exec(normalizeValueText(cell)) ?? [];
  return third === undefined && toNumber(first) >= MIN_AMBIGUOUS_HOURS;
}
