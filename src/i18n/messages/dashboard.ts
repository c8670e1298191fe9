export const dashboard = { en: {}, fr: {}, ar: {}, "zh-Hans": {} };
