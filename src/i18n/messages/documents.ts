export const documents = { en: {}, fr: {}, ar: {}, "zh-Hans": {} };
