export const launch = { en: {}, fr: {}, ar: {}, "zh-Hans": {} };
