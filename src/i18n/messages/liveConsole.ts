export const liveConsole = { en: {}, fr: {}, ar: {}, "zh-Hans": {} };
