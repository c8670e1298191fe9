export const settings = { en: {}, fr: {}, ar: {}, "zh-Hans": {} };
