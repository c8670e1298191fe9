import type { PreviewQuery } from "../browser/previewDriver";

export type Variant = Pick<PreviewQuery, "language" | "appearance" | "fontScale"> & {
  width: number;
  height: number;
};

const PHONE = { width: 390, height: 844 };

export const VARIANTS: Record<string, Variant> = {
  en: { ...PHONE, language: "en" },
  ar: { ...PHONE, language: "ar" },
  "en-dark": { ...PHONE, language: "en", appearance: "dark" },
  "ar-dark": { ...PHONE, language: "ar", appearance: "dark" },
  zh: { ...PHONE, language: "zh-Hans" },
  "fr-320": { width: 320, height: 640, language: "fr" },
  "fr-large": { ...PHONE, language: "fr", fontScale: 2 },
  "tablet-portrait": { width: 820, height: 1180, language: "ar" },
  "tablet-landscape": { width: 1180, height: 820, language: "en" },
};
