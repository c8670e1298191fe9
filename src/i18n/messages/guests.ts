export const guests = { en: {}, fr: {}, ar: {}, "zh-Hans": {} };
