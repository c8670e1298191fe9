export const print = { en: {}, fr: {}, ar: {}, "zh-Hans": {} };
