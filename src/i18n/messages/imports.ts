export const imports = { en: {}, fr: {}, ar: {}, "zh-Hans": {} };
