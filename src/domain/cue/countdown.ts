import { MS_PER_SECOND, type Instant } from "../time/zonedTime";
import type { Cue } from "./cue";

const WARNING_THRESHOLD_SEC = 120;
const CRITICAL_THRESHOLD_SEC = 60;

export type Countdown = {
  /** Negative once the deadline has passed. */
  remainingSec: number;
  level: "normal" | "warning" | "critical";
  /** The elapsed share of a running cue, from 0 to 1. */
  ratio: number;
};

function countElapsedSeconds(from: Instant, now: Instant): number {
  return Math.floor((Date.parse(now) - Date.parse(from)) / MS_PER_SECOND);
}

function getLevel(remainingSec: number): Countdown["level"] {
  if (remainingSec <= CRITICAL_THRESHOLD_SEC) return "critical";
  return remainingSec <= WARNING_THRESHOLD_SEC ? "warning" : "normal";
}

/** Counts down to the end of a started cue, and to the planned start of any other. */
export function computeCountdown(cue: Cue, now: Instant): Countdown {
  if (cue.startedAt === undefined) {
    const remainingSec = -countElapsedSeconds(cue.plannedAt, now);
    return { remainingSec, level: getLevel(remainingSec), ratio: 0 };
  }
  // The displayed `now` can precede startedAt by up to one tick.
  const elapsedSec = Math.max(0, countElapsedSeconds(cue.startedAt, now));
  const durationSec = cue.durationMin * 60;
  const remainingSec = durationSec - elapsedSec;
  const ratio = remainingSec <= 0 ? 1 : elapsedSec / durationSec;
  return { remainingSec, level: getLevel(remainingSec), ratio };
}

/** "07:42", "1:07:42", or "+10:00" for an overrun. */
export function formatCountdown(remainingSec: number): string {
  const totalSec = Math.abs(remainingSec);
  const hours = Math.floor(totalSec / 3_600);
  const minutesAndSeconds = [Math.floor(totalSec / 60) % 60, totalSec % 60]
    .map((part) => String(part).padStart(2, "0"))
    .join(":");
  return `${remainingSec < 0 ? "+" : ""}${hours > 0 ? `${hours}:` : ""}${minutesAndSeconds}`;
}
