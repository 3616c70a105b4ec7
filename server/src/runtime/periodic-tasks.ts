import type { FastifyBaseLogger } from 'fastify';
import type { Clock } from './clock';

export interface PeriodicTask {
  /** Runs the task without waiting for the next second. Never rejects. */
  trigger(): Promise<void>;
}

export interface PeriodicTasks {
  /**
   * Runs `run` on each whole second, or on the first one at least `intervalMs` after its last run.
   * Runs of one task never overlap on a replica, and a failed run is logged.
   */
  add(name: string, run: () => Promise<unknown>, intervalMs?: number): PeriodicTask;
  /** Resolves when the runs in progress have ended. */
  stop(): Promise<void>;
}

export function createPeriodicTasks(clock: Clock, log: FastifyBaseLogger): PeriodicTasks {
  const stopFunctions: (() => Promise<void>)[] = [];
  let isStopped = false;

  return {
    add(name, run, intervalMs = 0) {
      let lastRun = Promise.resolve();
      let isRunQueued = false;
      let nextRunAtMs = 0;

      function trigger(): Promise<void> {
        if (isRunQueued || isStopped) return lastRun;
        isRunQueued = true;
        lastRun = lastRun.then(async () => {
          isRunQueued = false;
          nextRunAtMs = clock.now().getTime() + intervalMs;
          await run().catch((error: unknown) =>
            log.error({ err: error, task: name }, 'Periodic task failed'),
          );
        });
        return lastRun;
      }

      const unsubscribe = clock.subscribeToSeconds(async () => {
        if (intervalMs === 0 || clock.now().getTime() >= nextRunAtMs) await trigger();
      });
      stopFunctions.push(() => {
        unsubscribe();
        return lastRun;
      });
      return { trigger };
    },

    async stop() {
      isStopped = true;
      await Promise.all(stopFunctions.map(stopTask => stopTask()));
    },
  };
}
