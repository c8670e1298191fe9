/** A long job awaits this between batches, with a ratio from 0 to 1. The screen paints in it, and cancels by rejecting. */
export type ReportProgress = (ratio: number) => Promise<void>;

export const ignoreProgress: ReportProgress = () => Promise.resolve();

const BATCH_SIZE = 1_000;

export async function forEachInBatches<Item>(
  items: readonly Item[],
  reportProgress: ReportProgress,
  visitItem: (item: Item) => void,
): Promise<void> {
  for (let startIndex = 0; startIndex < items.length; startIndex += BATCH_SIZE) {
    if (startIndex > 0) await reportProgress(startIndex / items.length);
    items.slice(startIndex, startIndex + BATCH_SIZE).forEach((item) => visitItem(item));
  }
}

/** Maps the progress of one step to the range from startRatio to endRatio. */
export function scaleProgress(
  reportProgress: ReportProgress,
  startRatio: number,
  endRatio: number,
): ReportProgress {
  return (ratio) => reportProgress(startRatio + ratio * (endRatio - startRatio));
}

export type AdvanceProgress = (unitCount: number) => Promise<void>;

export function createProgressCounter(
  totalUnitCount: number,
  reportProgress: ReportProgress,
): AdvanceProgress {
  let doneUnitCount = 0;
  return (unitCount) => {
    doneUnitCount += unitCount;
    return reportProgress(doneUnitCount / Math.max(totalUnitCount, doneUnitCount, 1));
  };
}
