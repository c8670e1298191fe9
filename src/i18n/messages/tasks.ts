export const tasks = { en: {}, fr: {}, ar: {}, "zh-Hans": {} };
