export type SerialQueue = <Result>(job: () => Promise<Result>) => Promise<Result>;

/** Runs jobs one at a time, in order. A rejection reaches only the caller of that job. */
export function createSerialQueue(): SerialQueue {
  let lastJob: Promise<unknown> = Promise.resolve();
  return (job) => {
    const result = lastJob.then(job, job);
    lastJob = result;
    return result;
  };
}
