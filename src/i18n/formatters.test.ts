import { createFormatters } from "./formatters";

const GALA_START = "2027-10-16T17:00:00.000Z";

test.each([
  ["en", "arab", "Sat 16 Oct, 19:00"],
  ["fr", "arab", "sam. 16 oct., 19:00"],
  ["ar", "arab", "السبت ١٦ أكتوبر، ١٩:٠٠"],
  ["ar", "latn", "السبت 16 أكتوبر، 19:00"],
  ["zh-Hans", "arab", "10月16日 周六 19:00"],
])("formats a time in the event's zone in %s with %s digits", (language, digits, expectedText) => {
  const { formatDateTime } = createFormatters(language, digits);
  expect(formatDateTime(GALA_START, "Europe/Paris")).toBe(expectedText);
});

test("writes a plus sign before a positive variance", () => {
  expect(createFormatters("en", "latn").formatMoney(20000, "EUR", { isSigned: true })).toBe(
    "+€200.00",
  );
});

test("takes the precision of a currency from ISO 4217", () => {
  expect(createFormatters("en", "latn").formatMoney(1500, "IQD")).toMatch(/1\.500$/);
});

test("groups Arabic digits with a space", () => {
  expect(createFormatters("ar", "arab").formatMoney(48250750, "KWD")).toContain("٤٨\u00a0٢٥٠٫٧٥٠");
});
