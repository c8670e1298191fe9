export const cues = { en: {}, fr: {}, ar: {}, "zh-Hans": {} };
