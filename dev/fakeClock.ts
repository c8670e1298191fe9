import type { Clock } from "../src/domain/ports/clock";
import { addMinutes, type Instant } from "../src/domain/time/zonedTime";

export type FakeClock = Clock & {
  setNow(now: Instant): void;
  advanceMinutes(minuteCount: number): void;
};

/** Stands still until it is set, and then ticks every listener whose interval boundary was crossed. */
export function createFakeClock(initialNow: Instant): FakeClock {
  const subscriptions = new Set<{ intervalMs: number; listener: () => void }>();
  let now = initialNow;

  function setNow(nextNow: Instant): void {
    const [previousMs, nextMs] = [Date.parse(now), Date.parse(nextNow)];
    now = nextNow;
    for (const { intervalMs, listener } of [...subscriptions]) {
      if (Math.floor(previousMs / intervalMs) !== Math.floor(nextMs / intervalMs)) listener();
    }
  }

  return {
    getNow: () => now,
    addTickListener(intervalMs, listener) {
      const subscription = { intervalMs, listener };
      subscriptions.add(subscription);
      return () => subscriptions.delete(subscription);
    },
    setNow,
    advanceMinutes: (minuteCount) => setNow(addMinutes(now, minuteCount)),
  };
}
