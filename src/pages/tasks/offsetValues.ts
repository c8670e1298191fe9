import { parseInteger } from "../../domain/text/digits";

/** An offset as the editor holds it. Numeric keypads have no minus key, so the sign is separate. */
export type OffsetValues = { dayCount: string; direction: "before" | "after" };

export function toOffsetValues(offsetDays: number): OffsetValues {
  return { dayCount: String(Math.abs(offsetDays)), direction: offsetDays > 0 ? "after" : "before" };
}

/** Returns undefined unless dayCount is a whole number of zero or more. */
export function parseOffset({ dayCount, direction }: OffsetValues): number | undefined {
  const count = parseInteger(dayCount);
  if (count === undefined || Number.isNaN(count) || count < 0) return undefined;
  // Subtracting from zero avoids negative zero.
  return direction === "before" ? 0 - count : count;
}
