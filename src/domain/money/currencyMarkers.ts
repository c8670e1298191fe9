import memoize from "lodash/memoize";
import { LANGUAGES } from "../settings/language";
import { toLatinDigits } from "../text/digits";

// Spellings that Intl does not write in the app's languages, with the currencies that use each.
const LOCAL_MARKERS: [markers: string, currencies: string][] = [
  ["euro euros يورو 欧元", "EUR"],
  ["dollar dollars دولار 美元", "USD"],
  ["元 块 RMB 人民币", "CNY"],
  ["円 日元", "JPY"],
  ["Fr SFr", "CHF"],
  ["F CFA FCFA", "XOF XAF"],
  ["kr", "SEK NOK DKK ISK"],
  ["Rs", "INR PKR LKR NPR MUR"],
  ["DH Dhs درهم", "AED MAD"],
  ["ريال ﷼", "SAR QAR OMR YER IRR"],
  ["دينار", "KWD BHD JOD IQD TND DZD LYD"],
  ["LE E£ جنيه", "EGP"],
  ["SR \u20c1", "SAR"],
  ["QR", "QAR"],
  ["KD", "KWD"],
  ["BD", "BHD"],
  ["JD", "JOD"],
  ["DT", "TND"],
  ["DA", "DZD"],
  ["S$", "SGD"],
  ["zł", "PLN"],
  ["Kč", "CZK"],
  ["Ft", "HUF"],
  ["lei", "RON"],
  ["₺ TL", "TRY"],
  ["₽", "RUB"],
  ["₴", "UAH"],
  ["₦", "NGN"],
  ["฿", "THB"],
  ["R", "ZAR"],
  ["Rp", "IDR"],
  ["RM", "MYR"],
];

function normalizeMarker(marker: string): string {
  return marker.replace(/[\s.\u061c\u200e\u200f]/g, "").toUpperCase();
}

function getIntlMarker(currency: string, language: string): string {
  const zeroText = new Intl.NumberFormat(language, { style: "currency", currency }).format(0);
  return toLatinDigits(zeroText).replace(/[0,٫]/g, "");
}

const getMarkers = memoize((currency: string): ReadonlySet<string> => {
  const intlMarkers = LANGUAGES.map((language) => getIntlMarker(currency, language));
  const bareSigns = intlMarkers.flatMap((marker) => marker.match(/[$£¥₩]/) ?? []);
  const localMarkers = LOCAL_MARKERS.flatMap(([markers, currencies]) =>
    currencies.includes(currency) ? markers.split(" ") : [],
  );
  return new Set([currency, ...intlMarkers, ...bareSigns, ...localMarkers].map(normalizeMarker));
});

/** True when `marker` is the code, a symbol or a name of `currency`. */
export function isCurrencyMarker(marker: string, currency: string): boolean {
  return getMarkers(currency).has(normalizeMarker(marker));
}
