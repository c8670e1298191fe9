import { countMinutesBetween, type Instant } from "../time/zonedTime";
import type { Cue } from "./cue";

export type ActualTiming = {
  startedAt: Instant;
  /** Minutes after originalPlannedAt, so a Delay counts as lateness. Negative when early. */
  startOffsetMin: number;
  /** Absent while the cue is running. */
  durationMin?: number;
};

/** Returns undefined for a cue that was skipped or has not started. */
export function computeActualTiming(cue: Cue): ActualTiming | undefined {
  const { startedAt, endedAt, status } = cue;
  if (startedAt === undefined || status === "skipped") return undefined;
  return {
    startedAt,
    // Rounded down, as the displayed start time is.
    startOffsetMin: Math.floor(countMinutesBetween(cue.originalPlannedAt, startedAt)),
    durationMin:
      endedAt === undefined
        ? undefined
        : Math.max(0, Math.round(countMinutesBetween(startedAt, endedAt))),
  };
}
