/** Receives a ratio from 0 to 1. The job waits for the promise, and a rejection aborts the job. */
export type ProgressListener = (ratio: number) => Promise<void>;

export type AdvanceProgress = (unitCount: number) => Promise<void>;

export function createProgressCounter(
  totalUnitCount: number,
  onProgress: ProgressListener,
): AdvanceProgress {
  let doneUnitCount = 0;
  return (unitCount) => {
    doneUnitCount += unitCount;
    return onProgress(doneUnitCount / Math.max(totalUnitCount, doneUnitCount, 1));
  };
}

/** Maps the progress of one phase onto the range from startRatio to endRatio of the whole job. */
export function scaleProgress(
  onProgress: ProgressListener,
  startRatio: number,
  endRatio: number,
): ProgressListener {
  return (ratio) => onProgress(startRatio + ratio * (endRatio - startRatio));
}
