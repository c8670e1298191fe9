export const archive = { en: {}, fr: {}, ar: {}, "zh-Hans": {} };
