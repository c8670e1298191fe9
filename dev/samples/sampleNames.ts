export const SAMPLE_NAMES = ["agency", "typical", "large"] as const;

export type SampleName = (typeof SAMPLE_NAMES)[number];
