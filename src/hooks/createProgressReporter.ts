import type { ReportProgress } from "../domain/progress";

// A job holds the JavaScript thread for this long between two yields. A shorter job never yields.
const YIELD_INTERVAL_MS = 100;

/**
 * Calls onProgress and yields to the event loop at most every YIELD_INTERVAL_MS, counted from the
 * first report. Rejects once `signal` is aborted.
 */
export function createProgressReporter(
  signal: AbortSignal,
  onProgress: (ratio: number) => void,
): ReportProgress {
  let nextYieldMs: number | undefined;
  return async (ratio) => {
    nextYieldMs ??= Date.now() + YIELD_INTERVAL_MS;
    if (!signal.aborted && Date.now() >= nextYieldMs) {
      onProgress(ratio);
      await new Promise((resolve) => setTimeout(resolve, 0));
      nextYieldMs = Date.now() + YIELD_INTERVAL_MS;
    }
    if (signal.aborted) throw new Error(`the job was aborted at ratio ${ratio}`);
  };
}
