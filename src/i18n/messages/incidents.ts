export const incidents = { en: {}, fr: {}, ar: {}, "zh-Hans": {} };
