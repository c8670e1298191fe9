import mapValues from "lodash/mapValues";
import type { TextStyle } from "react-native";
import type { Language } from "../domain/settings/language";

type FontWeight = "500" | "600" | "700";

const TYPE_SCALE = {
  countdown: { size: 56, weight: "700" },
  display: { size: 30, weight: "700" },
  screenTitle: { size: 26, weight: "700" },
  title: { size: 21, weight: "700" },
  heading: { size: 18, weight: "700" },
  figure: { size: 16, weight: "700" },
  input: { size: 16, weight: "500" },
  rowTitle: { size: 15, weight: "600" },
  body: { size: 15, weight: "500" },
  label: { size: 13, weight: "600" },
  secondary: { size: 13, weight: "500" },
  badge: { size: 11.5, weight: "700" },
  caption: { size: 11.5, weight: "500" },
} satisfies Record<string, { size: number; weight: FontWeight }>;

export type TextVariant = keyof typeof TYPE_SCALE;
export type Typography = Record<TextVariant, TextStyle>;

/** A bundled font has one family for each weight. Chinese uses the system face. */
function getFontStyle(language: Language, weight: FontWeight): TextStyle {
  if (language === "zh-Hans") return { fontWeight: weight };
  const family = language === "ar" ? "IBMPlexSansArabic" : "Inter";
  return { fontFamily: `${family}-${weight}`, fontWeight: "normal" };
}

export function createTypography(language: Language): Typography {
  const isLatin = language === "en" || language === "fr";
  return mapValues(TYPE_SCALE, ({ size, weight }) => {
    const isLarge = size >= TYPE_SCALE.title.size;
    const lineHeightRatio = (isLarge ? 1.2 : 1.35) + (language === "ar" ? 0.2 : 0);
    return {
      ...getFontStyle(language, weight),
      fontSize: size,
      lineHeight: Math.round(size * lineHeightRatio),
      letterSpacing: isLatin && isLarge ? -size / 50 : 0,
    };
  });
}
