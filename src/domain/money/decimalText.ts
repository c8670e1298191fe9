import type { Language } from "../settings/language";
import { getFractionDigits } from "./currency";

export type DecimalSeparator = "." | ",";

export function getDecimalSeparator(language: Language): DecimalSeparator {
  return language === "fr" ? "," : ".";
}

/** Major units with Latin digits and no grouping: -20000 in EUR gives "-200.00". */
export function formatDecimalText(
  amountMinor: number,
  currency: string,
  decimalSeparator: DecimalSeparator,
): string {
  const fractionDigits = getFractionDigits(currency);
  if (fractionDigits === 0) return String(amountMinor);
  const sign = amountMinor < 0 ? "-" : "";
  const digits = String(Math.abs(amountMinor)).padStart(fractionDigits + 1, "0");
  return sign + digits.slice(0, -fractionDigits) + decimalSeparator + digits.slice(-fractionDigits);
}
