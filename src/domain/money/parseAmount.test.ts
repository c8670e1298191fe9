import fc from "fast-check";
import { createFormatters } from "../../i18n/formatters";
import { MAX_AMOUNT_MINOR } from "../limits";
import { LANGUAGES } from "../settings/language";
import { listCurrencies } from "./currency";
import { formatDecimalText, getDecimalSeparator } from "./decimalText";
import { parseAmount, readAmount } from "./parseAmount";

describe.each(LANGUAGES)("in %s", (language) => {
  test.each(["1 234,50", "1.234,50 €", "€1,234.50", "١٢٣٤٫٥٠", "１２３４.５"])(
    "parses %s as EUR 1234.50",
    (text) => expect(parseAmount(text, "EUR", language)).toBe(123450),
  );

  test.each([
    ["1'234.50", "CHF", 123450],
    ["CHF 1’234.–", "CHF", 123400],
    ["Fr. 12.50", "CHF", 1250],
    ["₹12,34,567.89", "INR", 123456789],
    ["Rs. 1,00,000", "INR", 10000000],
    ["1\u202f234,50\u00a0EUR", "EUR", 123450],
    ["1200 euros", "EUR", 120000],
    ["eur 12", "EUR", 1200],
    ["\u200f١٬٢٣٤٫٥٠٠ د.ك.\u200f", "KWD", 1234500],
    ["\u061c-٢٠٠ ريال", "SAR", -20000],
    ["۱۲۳", "EUR", 12300],
    ["١٢،٥", "EUR", 1250],
    ["￥１，２３４．５０", "CNY", 123450],
    ["12。5元", "CNY", 1250],
    ["$1,234.50", "CAD", 123450],
    ["1,234,567", "JPY", 1234567],
    ["1.234.567", "EUR", 123456700],
    ["0,250", "KWD", 250],
    ["1234,567", "KWD", 1234567],
    ["1 234.567", "KWD", 1234567],
    [".5", "EUR", 50],
    ["-,5", "EUR", -50],
    ["12.", "EUR", 1200],
    ["+12", "EUR", 1200],
    ["€-12", "EUR", -1200],
    ["12-", "EUR", -1200],
    ["-0", "EUR", 0],
  ])("parses %s in %s as %d", (text, currency, expectedMinor) => {
    expect(parseAmount(text, currency, language)).toBe(expectedMinor);
  });

  test.each([
    "",
    "-",
    "abc",
    "12k",
    "1.5万",
    "1e3",
    "10%",
    "--5",
    "(-5)",
    "(5",
    "1-2",
    "1,2,3",
    "12 34",
    "1,23.45",
    "1.234.56",
    "12 USD",
    "$12",
    "O12",
  ])("rejects %j as an amount in EUR", (text) =>
    expect(parseAmount(text, "EUR", language)).toBeNull(),
  );
});

test.each([
  ["12,5", "EUR", "en", 1250],
  ["1,250", "EUR", "en", 125000],
  ["1,250", "KWD", "fr", 1250],
  ["1.250", "KWD", "ar", 1250],
  ["1.250", "EUR", "fr", 125000],
  ["1,250", "EUR", "fr", null],
  ["1000.5", "JPY", "en", null],
  ["-200", "EUR", "en", -20000],
  ["−200", "EUR", "en", -20000],
  ["(200.00)", "EUR", "en", -20000],
])("parses %s in %s and %s as %s", (text, currency, language, expectedMinor) => {
  expect(parseAmount(text, currency, language)).toBe(expectedMinor);
});

test.each([
  ["twelve", "invalid"],
  ["12.345", "tooPrecise"],
  ["100000000000", "tooLarge"],
])("readAmount reports %s as %s", (text, expectedError) => {
  expect(readAmount(text, "EUR", "en")).toBe(expectedError);
});

describe.each([...LANGUAGES.map((language) => [language, "arab"]), ["ar", "latn"]])(
  "a round trip in %s with numberingSystem %s",
  (language, numberingSystem) => {
    const { formatMoney, localizeDigits } = createFormatters(language, numberingSystem);
    const amountArbitrary = fc.oneof(
      fc.integer({ min: -2_000_000, max: 2_000_000 }),
      fc.integer({ min: -MAX_AMOUNT_MINOR, max: MAX_AMOUNT_MINOR }),
    );
    const parameters = { seed: 2027, numRuns: 300 };

    test.each(["JPY", "EUR", "KWD"])("returns a displayed amount in %s", (currency) => {
      const optionsArbitrary = fc.record({ isSigned: fc.boolean(), isCompact: fc.boolean() });
      fc.assert(
        fc.property(amountArbitrary, optionsArbitrary, (amountMinor, options) => {
          const text = formatMoney(amountMinor, currency, options);
          expect(parseAmount(text, currency, language)).toBe(amountMinor);
        }),
        parameters,
      );
    });

    test.each(["JPY", "EUR", "KWD"])("returns the text of an amount field in %s", (currency) => {
      fc.assert(
        fc.property(amountArbitrary, (amountMinor) => {
          const text = formatDecimalText(amountMinor, currency, getDecimalSeparator(language));
          expect(parseAmount(localizeDigits(text), currency, language)).toBe(amountMinor);
        }),
        parameters,
      );
    });

    test("returns a displayed amount in every ISO 4217 currency", () => {
      const failedCurrencies = listCurrencies().filter(
        ({ code }) => parseAmount(formatMoney(-123456, code), code, language) !== -123456,
      );
      expect(failedCurrencies).toEqual([]);
    });
  },
);
