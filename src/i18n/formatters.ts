import memoize from "lodash/memoize";
import moment from "moment-timezone";
import "moment/locale/ar";
import "moment/locale/fr";
import "moment/locale/zh-cn";
import { getFractionDigits } from "../domain/money/currency";
import type { Language } from "../domain/settings/language";
import type { NumberingSystem } from "../domain/settings/settings";
import { toArabicDigits, toLatinDigits } from "../domain/text/digits";
import {
  toLocalDate,
  toLocalDateTime,
  type Instant,
  type LocalDate,
} from "../domain/time/zonedTime";

// Importing a locale activates it for every moment instance.
moment.locale("en");

const MOMENT_LOCALES: Record<Language, string> = {
  en: "en",
  fr: "fr",
  ar: "ar",
  "zh-Hans": "zh-cn",
};

const DAY_FIRST_PATTERNS = {
  day: "D",
  monthShort: "MMM",
  month: "MMMM",
  monthYear: "MMMM YYYY",
  weekday: "ddd",
  weekdayLong: "dddd",
  dayMonth: "D MMM",
  dayMonthYear: "D MMM YYYY",
  weekdayDayMonth: "ddd D MMM",
  full: "ddd D MMM YYYY",
  long: "dddd D MMMM",
};

export type DateStyle = keyof typeof DAY_FIRST_PATTERNS;

const CHINESE_PATTERNS: Record<DateStyle, string> = {
  ...DAY_FIRST_PATTERNS,
  month: "M月",
  monthYear: "YYYY年M月",
  dayMonth: "M月D日",
  dayMonthYear: "YYYY年M月D日",
  weekdayDayMonth: "M月D日 ddd",
  full: "YYYY年M月D日 ddd",
  long: "M月D日 dddd",
};

const DATE_PATTERNS: Record<Language, Record<DateStyle, string>> = {
  en: DAY_FIRST_PATTERNS,
  fr: DAY_FIRST_PATTERNS,
  // Arabic does not abbreviate weekdays.
  ar: {
    ...DAY_FIRST_PATTERNS,
    weekday: "dddd",
    weekdayDayMonth: "dddd D MMM",
    full: "dddd D MMM YYYY",
  },
  "zh-Hans": CHINESE_PATTERNS,
};

type MoneyOptions = {
  /** Writes "+" before a positive amount. */
  isSigned?: boolean;
  /** Omits the decimals of a whole amount. */
  isCompact?: boolean;
};

export type Formatters = {
  language: Language;
  /** Converts the digits of text that the app generates. Never pass it the user's text. */
  localizeDigits(text: string): string;
  formatNumber(value: number): string;
  formatPercent(ratio: number): string;
  formatMoney(amountMinor: number, currency: string, options?: MoneyOptions): string;
  formatLocalDate(date: LocalDate, style: DateStyle): string;
  formatDate(instant: Instant, timeZone: string, style: DateStyle): string;
  /** 24-hour time: "19:00". */
  formatTime(instant: Instant, timeZone: string): string;
  formatDateTime(instant: Instant, timeZone: string, style?: DateStyle): string;
  /** Joins the facts of a secondary line, and skips the absent ones. */
  joinFacts(...facts: (string | false | undefined)[]): string;
  /** Keeps a phone number, email or countdown left-to-right in Arabic. */
  keepLeftToRight(text: string): string;
};

export function createFormatters(language: Language, numberingSystem: NumberingSystem): Formatters {
  const isArabic = language === "ar";
  const hasArabicDigits = isArabic && numberingSystem === "arab";
  const datePatterns = DATE_PATTERNS[language];
  const numberFormat = new Intl.NumberFormat(language, { maximumFractionDigits: 1 });
  const percentFormat = new Intl.NumberFormat(language, { style: "percent" });
  const getMoneyFormat = memoize(
    (currency: string, digits: number) =>
      new Intl.NumberFormat(language, {
        style: "currency",
        currency,
        minimumFractionDigits: digits,
        maximumFractionDigits: digits,
      }),
    (currency, digits) => `${currency}${digits}`,
  );

  // Engines disagree on the default digits of "ar", so the output is converted both ways.
  function localizeDigits(text: string): string {
    if (!isArabic) return text;
    const latinText = toLatinDigits(text).replace(/٬/g, ",").replace(/٫/g, ".").replace("٪", "%");
    if (!hasArabicDigits) return latinText;
    // A no-break space groups the digits: the font draws "٬" like the decimal separator "٫".
    return toArabicDigits(
      latinText
        .replace(/,(?=\d)/g, "\u00a0")
        .replace(/(\d)\.(?=\d)/g, "$1٫")
        .replace(/\u200e?%\u200e?/, "٪"),
    );
  }

  function formatMoney(amountMinor: number, currency: string, options: MoneyOptions = {}): string {
    const fractionDigits = getFractionDigits(currency);
    const amountMajor = Math.abs(amountMinor) / 10 ** fractionDigits;
    const shownDigits = options.isCompact && Number.isInteger(amountMajor) ? 0 : fractionDigits;
    const positiveSign = options.isSigned && amountMinor > 0 ? "+" : "";
    const sign = amountMinor < 0 ? "−" : positiveSign;
    // U+200F keeps the sign at the start of a right-to-left amount.
    const prefix = isArabic && sign !== "" ? `\u200f${sign}` : sign;
    return prefix + localizeDigits(getMoneyFormat(currency, shownDigits).format(amountMajor));
  }

  const formatLocalDate = memoize(
    (date: LocalDate, style: DateStyle) =>
      localizeDigits(
        moment.utc(Date.parse(date)).locale(MOMENT_LOCALES[language]).format(datePatterns[style]),
      ),
    (date, style) => date + style,
  );

  function formatDate(instant: Instant, timeZone: string, style: DateStyle): string {
    return formatLocalDate(toLocalDate(instant, timeZone), style);
  }

  function formatTime(instant: Instant, timeZone: string): string {
    return localizeDigits(toLocalDateTime(instant, timeZone).slice(11));
  }

  function formatDateTime(
    instant: Instant,
    timeZone: string,
    style: DateStyle = "weekdayDayMonth",
  ): string {
    const separator = { en: ", ", fr: ", ", ar: "، ", "zh-Hans": " " }[language];
    return formatDate(instant, timeZone, style) + separator + formatTime(instant, timeZone);
  }

  function joinFacts(...facts: (string | false | undefined)[]): string {
    // "·" beside Arabic digits reads as zero. U+200F keeps Latin facts in right-to-left order.
    return facts.filter(Boolean).join(isArabic ? "\u200f، " : " · ");
  }

  return {
    language,
    localizeDigits,
    formatNumber: (value) => localizeDigits(numberFormat.format(value)),
    formatPercent: (ratio) => localizeDigits(percentFormat.format(ratio)),
    formatMoney,
    formatLocalDate,
    formatDate,
    formatTime,
    formatDateTime,
    joinFacts,
    keepLeftToRight: (text) => (isArabic ? `\u2066${text}\u2069` : text),
  };
}
