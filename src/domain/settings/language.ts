export const LANGUAGES = ["en", "fr", "ar", "zh-Hans"] as const;

export type Language = (typeof LANGUAGES)[number];

export function isRightToLeft(language: Language): boolean {
  return language === "ar";
}

/** Maps a BCP 47 tag to a supported language, English by default. */
export function resolveLanguage(languageTag: string): Language {
  const [languageCode, ...subtags] = languageTag.split("-");
  if (languageCode === "fr" || languageCode === "ar") return languageCode;
  if (languageCode !== "zh") return "en";
  const isTraditional =
    !subtags.includes("Hans") &&
    subtags.some((subtag) => ["Hant", "TW", "HK", "MO"].includes(subtag));
  return isTraditional ? "en" : "zh-Hans";
}
