import { isSupportedCountry, parsePhoneNumberFromString } from "libphonenumber-js";

/** Returns the E.164 form, or null. A local number is read in `regionCode`. */
export function parsePhoneNumber(text: string, regionCode: string | undefined): string | null {
  const defaultCountry =
    regionCode !== undefined && isSupportedCountry(regionCode) ? regionCode : undefined;
  const phoneNumber = parsePhoneNumberFromString(text.replace(/^\s*00/, "+"), defaultCountry);
  return phoneNumber?.isPossible() ? phoneNumber.number : null;
}

export function formatPhoneNumber(e164Number: string): string {
  return parsePhoneNumberFromString(e164Number)?.formatInternational() ?? e164Number;
}
