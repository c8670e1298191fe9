// Hermes has no Intl.PluralRules; without it i18next silently picks wrong Arabic forms.
import "@formatjs/intl-pluralrules/polyfill.js";
import "@formatjs/intl-pluralrules/locale-data/ar.js";
import "@formatjs/intl-pluralrules/locale-data/en.js";
import "@formatjs/intl-pluralrules/locale-data/fr.js";
import "@formatjs/intl-pluralrules/locale-data/zh.js";
import { createInstance, type i18n as I18n } from "i18next";
import mapValues from "lodash/mapValues";
import type { Formatters } from "./formatters";
import { MESSAGES } from "./messages";

export function createI18n({ language, formatNumber }: Formatters): I18n {
  const i18n = createInstance();
  void i18n.init({
    lng: language,
    fallbackLng: false,
    resources: { [language]: { translation: mapValues(MESSAGES, (group) => group[language]) } },
    initAsync: false,
    // React renders text as text. The PDF templates escape at their own boundary.
    interpolation: { escapeValue: false },
  });
  // "{{count, number}}" follows the user's choice of digits.
  i18n.services.formatter?.add("number", formatNumber);
  return i18n;
}
