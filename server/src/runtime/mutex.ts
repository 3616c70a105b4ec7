export type RunExclusive = <Result>(work: () => Promise<Result>) => Promise<Result>;

/** Returns a function that runs each `work` after the previous one has ended. */
export function createMutex(): RunExclusive {
  let lastRun: Promise<unknown> = Promise.resolve();
  return work => {
    const run = lastRun.then(work, work);
    lastRun = run;
    return run;
  };
}
