import type { ReportProgress } from "../../domain/progress";

const PAINT_INTERVAL_MS = 80;

/** Resolves after the next frame, so that a state set just before has been painted. */
export function waitForPaint(): Promise<void> {
  return new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve, 0)));
}

/** Yields to the screen at most every PAINT_INTERVAL_MS, and rejects once `signal` is aborted. */
export function createProgressReporter(
  signal: AbortSignal,
  onProgress: (ratio: number) => void,
): ReportProgress {
  let paintedAtMs = Date.now();
  return async (ratio) => {
    if (!signal.aborted && Date.now() - paintedAtMs >= PAINT_INTERVAL_MS) {
      onProgress(ratio);
      await waitForPaint();
      paintedAtMs = Date.now();
    }
    if (signal.aborted) throw new Error("the import task was aborted");
  };
}
