const ARABIC_DIGITS = "٠١٢٣٤٥٦٧٨٩";

/** Converts Arabic-Indic, Persian and full-width digits. Each block starts at a multiple of 16. */
export function toLatinDigits(text: string): string {
  return text.replace(/[٠-٩۰-۹０-９]/g, (digit) => String(digit.charCodeAt(0) % 16));
}

export function toArabicDigits(text: string): string {
  return text.replace(/\d/g, (digit) => ARABIC_DIGITS.charAt(Number(digit)));
}

/** Returns undefined for blank text and NaN for text that is not an integer. */
export function parseInteger(text: string): number | undefined {
  const compactText = toLatinDigits(text).replace(/\s/g, "").replace("−", "-");
  if (compactText === "") return undefined;
  return /^[+-]?\d+$/.test(compactText) ? Number(compactText) : NaN;
}
