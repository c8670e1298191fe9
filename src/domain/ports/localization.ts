import type { Language } from "../settings/language";

export type DeviceLocale = {
  languageTag: string;
  regionCode?: string;
  currencyCode?: string;
  timeZone: string;
};

export type Localization = {
  getDeviceLocale(): DeviceLocale;
  /** Restarts the app when the layout direction differs from that of `language`. */
  applyDirection(language: Language): Promise<void>;
};
