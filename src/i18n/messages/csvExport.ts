export const csvExport = { en: {}, fr: {}, ar: {}, "zh-Hans": {} };
