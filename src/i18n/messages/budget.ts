export const budget = { en: {}, fr: {}, ar: {}, "zh-Hans": {} };
