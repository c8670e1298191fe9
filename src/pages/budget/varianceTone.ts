import type { Tone } from "../../theme/palette";

/** Red above the planned amount and green below it. */
export function getVarianceTone(varianceMinor: number): Tone | undefined {
  if (varianceMinor === 0) return undefined;
  return varianceMinor > 0 ? "danger" : "success";
}
