export const events = { en: {}, fr: {}, ar: {}, "zh-Hans": {} };
