/** Resolves after `durationMs`, or as soon as `signal` aborts. */
export function sleep(durationMs: number, signal?: AbortSignal): Promise<void> {
  return new Promise(resolve => {
    const timer = setTimeout(finishSleep, signal?.aborted ? 0 : durationMs);
    signal?.addEventListener('abort', finishSleep);

    function finishSleep(): void {
      clearTimeout(timer);
      signal?.removeEventListener('abort', finishSleep);
      resolve();
    }
  });
}
