import { isCurrencyCode } from "../money/currency";
import type { DeviceLocale } from "../ports/localization";
import { SCHEMA_VERSION } from "../workspace/entities";
import { resolveLanguage } from "./language";
import type { Settings } from "./settings";

export function createDefaultSettings({ languageTag, currencyCode }: DeviceLocale): Settings {
  return {
    language: resolveLanguage(languageTag),
    numberingSystem: "arab",
    appearance: "system",
    currency: currencyCode !== undefined && isCurrencyCode(currencyCode) ? currencyCode : "EUR",
    reminderLeadMin: 60,
    schemaVersion: SCHEMA_VERSION,
  };
}
