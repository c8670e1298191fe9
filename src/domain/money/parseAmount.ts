import { MAX_AMOUNT_MINOR } from "../limits";
import type { Language } from "../settings/language";
import { toLatinDigits } from "../text/digits";
import { getFractionDigits } from "./currency";
import { isCurrencyMarker } from "./currencyMarkers";
import { getDecimalSeparator } from "./decimalText";

export type AmountError = "invalid" | "tooPrecise" | "tooLarge";

const FULL_WIDTH_OFFSET = 0xfee0;
const BIDI_AND_ZERO_WIDTH_MARKS = /[\u061c\u200b-\u200f\u202a-\u202e\u2066-\u2069\ufeff]/g;

// Groups: what precedes the number, the number, and what follows it.
const AMOUNT_PARTS = /^(\D*)(\d(?:[\d.,٫ ]*\d)?)(\D*)$/;
const WESTERN_GROUPING = /^[1-9]\d{0,2}([., ])\d{3}(\1\d{3})*$/;
const INDIAN_GROUPING = /^[1-9]\d?(,\d{2})+,\d{3}$/;

/** Leaves Latin digits, "-" as the only minus and " " as the only unambiguous group separator. */
function normalizeAmountText(text: string): string {
  return toLatinDigits(text)
    .replace(BIDI_AND_ZERO_WIDTH_MARKS, "")
    .replace(/[！-～]/g, (character) =>
      String.fromCharCode(character.charCodeAt(0) - FULL_WIDTH_OFFSET),
    )
    .replace(/￥/g, "¥")
    .replace(/。/g, ".")
    .replace(/،/g, ",")
    .replace(/[−‐-—]/g, "-")
    .replace(/(\d)[\s'’ʼ٬](?=\d)/g, "$1 ")
    .trim();
}

/** Rewrites ".5" as "0.5", and both "12." and the Swiss "12.-" as "12". */
function completeDecimals(text: string): string {
  return text
    .replace(/(^|[-+($€£¥])([.,٫]\d)/, (_match, before, fraction) => `${before}0${fraction}`)
    .replace(/(\d)[.,٫]-{0,2}(?=\D*$)/, "$1");
}

/** Returns null when the text around the number is more than one sign and a marker of `currency`. */
function parseSign(prefix: string, suffix: string, currency: string): 1 | -1 | null {
  const signs = `${prefix}0${suffix}`.replace(/[^-+()0]/g, "");
  const markers = [prefix, suffix].map((affix) => affix.replace(/[-+()\s]/g, ""));
  if (markers.some((marker) => marker !== "" && !isCurrencyMarker(marker, currency))) return null;
  if (signs === "0" || signs === "+0") return 1;
  return ["-0", "0-", "(0)"].includes(signs) ? -1 : null;
}

function splitAtDecimalSeparator(
  numberText: string,
  language: Language,
): [integerText: string, fractionText: string] {
  const [, before = "", separator, after = ""] = /^(.*)([.,٫])(\d+)$/.exec(numberText) ?? [];
  if (separator === undefined || before.includes(separator)) return [numberText, ""];
  const isAmbiguous = separator !== "٫" && after.length === 3 && /^[1-9]\d{0,2}$/.test(before);
  const isDecimal = !isAmbiguous || separator === getDecimalSeparator(language);
  return isDecimal ? [before, after] : [numberText, ""];
}

function isWellGrouped(integerText: string): boolean {
  return [/^\d+$/, WESTERN_GROUPING, INDIAN_GROUPING].some((pattern) => pattern.test(integerText));
}

/** Returns the amount in minor units, or the reason why `text` is not an amount of `currency`. */
export function readAmount(
  text: string,
  currency: string,
  language: Language,
): number | AmountError {
  const parts = AMOUNT_PARTS.exec(completeDecimals(normalizeAmountText(text)));
  if (parts === null) return "invalid";
  const [, prefix = "", numberText = "", suffix = ""] = parts;

  const sign = parseSign(prefix, suffix, currency);
  const [integerText, fractionText] = splitAtDecimalSeparator(numberText, language);
  if (sign === null || !isWellGrouped(integerText)) return "invalid";

  const fractionDigits = getFractionDigits(currency);
  if (fractionText.length > fractionDigits) return "tooPrecise";

  const magnitude = Number(
    integerText.replace(/\D/g, "") + fractionText.padEnd(fractionDigits, "0"),
  );
  if (magnitude > MAX_AMOUNT_MINOR) return "tooLarge";
  return magnitude === 0 ? 0 : sign * magnitude;
}

/** Returns minor units, or null. Excess precision and another currency's symbol are rejected. */
export function parseAmount(text: string, currency: string, language: Language): number | null {
  const result = readAmount(text, currency, language);
  return typeof result === "number" ? result : null;
}

/** True for "1,250" and "1.250", which mean different amounts in different languages. */
export function isAmbiguousAmount(text: string): boolean {
  return /^\D*[1-9]\d{0,2}[.,]\d{3}\D*$/.test(normalizeAmountText(text));
}
