import currencyCodes from "currency-codes";

// ISO 4217 is the source of precision: Intl disagrees with it for IQD, LBP and IDR.
const FRACTION_DIGITS_BY_CODE = new Map(
  currencyCodes.data.map(({ code, digits }) => [code, digits]),
);

export function isCurrencyCode(code: string): boolean {
  return FRACTION_DIGITS_BY_CODE.has(code);
}

export function getFractionDigits(currency: string): number {
  const fractionDigits = FRACTION_DIGITS_BY_CODE.get(currency);
  if (fractionDigits === undefined) {
    throw new RangeError(`currency must be an ISO 4217 code, received ${currency}`);
  }
  return fractionDigits;
}

export function listCurrencies(): { code: string; englishName: string }[] {
  return currencyCodes.data.map(({ code, currency }) => ({ code, englishName: currency }));
}
