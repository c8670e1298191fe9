export const templates = { en: {}, fr: {}, ar: {}, "zh-Hans": {} };
