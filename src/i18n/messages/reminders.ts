export const reminders = { en: {}, fr: {}, ar: {}, "zh-Hans": {} };
