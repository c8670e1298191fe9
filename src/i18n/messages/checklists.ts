export const checklists = { en: {}, fr: {}, ar: {}, "zh-Hans": {} };
