export const photos = { en: {}, fr: {}, ar: {}, "zh-Hans": {} };
