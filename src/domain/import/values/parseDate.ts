import { addDays, type LocalDate } from "../../time/zonedTime";
import type { Answers, Question } from "../listDefinition";
import type { Cell } from "../table/table";
import { normalizeValueText } from "./normalizeValueText";

export type DateOrder = NonNullable<Answers["dateOrder"]>;

/** referenceDate is the event's start: "Day 2" counts from it, and a date with no year is near it. */
export type DateOptions = { order: DateOrder; referenceDate: LocalDate };

/** `rest` is the normalized text after the date, such as a time. */
export type ParsedDate = { date: LocalDate; rest: string };

// English, French, and both sets of Arabic names, as normalizeValueText writes them.
const MONTH_PATTERNS = [
  "jan|january|janv|janvier|يناير|كانون الثاني",
  "feb|february|fev|fevr|fevrier|فبراير|شباط",
  "mar|march|mars|مارس|اذار",
  "apr|april|avr|avril|ابريل|نيسان",
  "may|mai|مايو|ايار",
  "jun|june|juin|يونيو|حزيران",
  "jul|july|juil|juillet|يوليو|تموز",
  "aug|august|aout|اغسطس|اب",
  "sep|sept|september|septembre|سبتمبر|ايلول",
  "oct|october|octobre|اكتوبر|تشرين الاول",
  "nov|november|novembre|نوفمبر|تشرين الثاني",
  "dec|december|decembre|ديسمبر|كانون الاول",
];
const MONTH_NAMES = MONTH_PATTERNS.map((pattern) => pattern.split("|"));

const MONTH = `(${MONTH_PATTERNS.join("|")})(?![a-z])\\.?`;
const DAY = "(\\d{1,2})(?:st|nd|rd|th|er)?";
const YEAR = "(?:(?:,? |-)(\\d{4})|-(\\d\\d))?";
const WEEKDAY = "(?:[^\\d ]+ )?";
const END = "(?![\\d:])";

const YEAR_FIRST = /^(?:[^\d ]+ )?(\d{4}) ?[-/.年] ?(\d{1,2}) ?[-/.月] ?(\d{1,2})(?!\d) ?[日号]?/;
const COMPACT = /^(20\d\d)(\d\d)(\d\d)$/;
const CHINESE = /^(\d{1,2}) ?月 ?(\d{1,2}) ?[日号]?/;
const YEAR_LAST =
  /^(?:[^\d ]+ )?(\d{1,2})(?:[-/.](\d{1,2})[-/.](\d{4}|\d\d)|\/(\d{1,2}))(?![\d:/])/;
const DAY_THEN_MONTH = new RegExp(`^${WEEKDAY}${DAY}[ -]?${MONTH}${YEAR}${END}`);
const MONTH_THEN_DAY = new RegExp(`^${WEEKDAY}${MONTH} ?${DAY}${YEAR}${END}`);
const EVENT_DAY = /^(?:day|jour|j|d|اليوم|يوم|第) ?([1-9]\d?)(?!\d) ?天?/;

// Excel's serial numbers from 1982 to 2064.
const SERIAL_NUMBER = /^([3-5]\d{4})(?:[.,](\d+))?$/;
const SERIAL_EPOCH = "1899-12-30";

function toValidDate(year: number, month: number, day: number): LocalDate | null {
  const date = new Date(Date.UTC(year, month - 1, day));
  const isValid = date.getUTCMonth() === month - 1 && date.getUTCDate() === day;
  return isValid && year >= 1970 && year < 2200 ? date.toISOString().slice(0, 10) : null;
}

function resolveYear(year: string | undefined, month: number, referenceDate: LocalDate): number {
  if (year !== undefined) return Number(year) + (year.length === 2 ? 2000 : 0);
  const monthDistance = Number(referenceDate.slice(5, 7)) - month;
  return Number(referenceDate.slice(0, 4)) + Math.trunc(monthDistance / 7);
}

function findMonthNumber(name: string | undefined): number {
  return MONTH_NAMES.findIndex((names) => names.includes(name ?? "")) + 1;
}

type DateFields = { year?: string; month?: string | number; day?: string };

const DATE_FORMATS: [RegExp, (groups: (string | undefined)[], order: DateOrder) => DateFields][] = [
  [YEAR_FIRST, ([year, month, day]) => ({ year, month, day })],
  [COMPACT, ([year, month, day]) => ({ year, month, day })],
  [CHINESE, ([month, day]) => ({ month, day })],
  [
    YEAR_LAST,
    ([first, secondOfThree, year, second = secondOfThree], order) =>
      order === "dayFirst"
        ? { year, month: second, day: first }
        : { year, month: first, day: second },
  ],
  [
    DAY_THEN_MONTH,
    ([day, name, longYear, year = longYear]) => ({ year, month: findMonthNumber(name), day }),
  ],
  [
    MONTH_THEN_DAY,
    ([name, day, longYear, year = longYear]) => ({ year, month: findMonthNumber(name), day }),
  ],
];

function getRest(text: string, match: RegExpExecArray): string {
  return text.slice(match[0].length).replace(/^(?:t(?=\d)|[ ,،-]*(?:at |a )?)/, "");
}

/** Reads the date at the start of a cell. Returns null when there is no valid one. */
export function parseDate(cell: Cell, { order, referenceDate }: DateOptions): ParsedDate | null {
  const text = normalizeValueText(cell);

  const serialNumber = SERIAL_NUMBER.exec(text);
  if (serialNumber) {
    const [, days, fraction] = serialNumber;
    const rest = Number(fraction) > 0 ? `0.${fraction}` : "";
    return { date: addDays(SERIAL_EPOCH, Number(days)), rest };
  }

  const eventDay = EVENT_DAY.exec(text);
  if (eventDay) {
    return { date: addDays(referenceDate, Number(eventDay[1]) - 1), rest: getRest(text, eventDay) };
  }

  for (const [pattern, getFields] of DATE_FORMATS) {
    const match = pattern.exec(text);
    if (match === null) continue;
    const fields = getFields(match.slice(1), order);
    const month = Number(fields.month);
    const year = resolveYear(fields.year, month, referenceDate);
    const date = toValidDate(year, month, Number(fields.day));
    return date === null ? null : { date, rest: getRest(text, match) };
  }
  return null;
}

/** One date such as 16/10/2027 decides the order for the whole table. Without one, the user does. */
export function resolveDateOrder(
  cells: readonly { rowNumber: number; cell: Cell }[],
  referenceDate: LocalDate,
  answer: DateOrder | undefined,
): { order: DateOrder; questions: Question[] } {
  let question: Question | undefined;
  for (const { rowNumber, cell } of cells) {
    if (!YEAR_LAST.test(normalizeValueText(cell))) continue;
    const dayFirstDate = parseDate(cell, { order: "dayFirst", referenceDate })?.date;
    const monthFirstDate = parseDate(cell, { order: "monthFirst", referenceDate })?.date;
    if (dayFirstDate === monthFirstDate) continue;
    if (monthFirstDate === undefined) return { order: "dayFirst", questions: [] };
    if (dayFirstDate === undefined) return { order: "monthFirst", questions: [] };
    question ??= { id: "dateOrder", rowNumber, text: String(cell), answer };
  }
  return { order: answer ?? "dayFirst", questions: question ? [question] : [] };
}
