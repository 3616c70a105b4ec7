import { CompiledQuery } from 'kysely';
import PgBoss from 'pg-boss';
import type { ServerContext } from '../context';
import { acquireLock, runTransaction, type Transaction } from '../db/transaction';

/** `batchSize` jobs run concurrently. `retryDelay` is in seconds, and doubles with each retry. */
const QUEUE_OPTIONS = {
  'sign-in-mail': { batchSize: 10, retryDelay: 1 },
  'invitation-mail': { batchSize: 5, retryDelay: 1 },
  push: { batchSize: 200, retryDelay: 10 },
} as const;

/** A job that stays active for `expireInSeconds`, as when its replica dies, is retried. */
const JOB_OPTIONS = { retryLimit: 16, retryBackoff: true, expireInSeconds: 30 } as const;

interface JobQueue<Job> {
  /** Stores `jobs`, and starts them once `transaction` commits. A job holds nothing but ids. */
  addJobs(transaction: Transaction, jobs: readonly Job[]): Promise<void>;
}

export interface JobQueues {
  /** `runBatch` returns one result per job, in order. Rejected jobs are retried. */
  openQueue<Job extends object>(
    name: keyof typeof QUEUE_OPTIONS,
    runBatch: (jobs: Job[]) => Promise<PromiseSettledResult<unknown>[]>,
  ): JobQueue<Job>;
  /** Call it after the periodic tasks have stopped. */
  close(): Promise<void>;
}

export async function startJobQueues({ db, pool, log, tasks }: ServerContext): Promise<JobQueues> {
  const boss = new PgBoss({
    db: { executeSql: (text, values) => pool.query(text, values) },
    schedule: false,
    maintenanceIntervalSeconds: 10,
  });
  boss.on('error', error => log.warn({ err: error }, 'Job maintenance failed'));
  await runTransaction(db, async transaction => {
    // Replicas that create the same queue concurrently can deadlock.
    await acquireLock(transaction, 'job-queue-setup');
    await boss.start();
    for (const name of Object.keys(QUEUE_OPTIONS)) await boss.createQueue(name);
  });

  return {
    // `boss.work` is not used: it retries a whole batch when one job fails, stores errors that name
    // recipients, and leaves a rejection unhandled when the database is down as a job ends.
    openQueue<Job extends object>(
      name: keyof typeof QUEUE_OPTIONS,
      runBatch: (jobs: Job[]) => Promise<PromiseSettledResult<unknown>[]>,
    ): JobQueue<Job> {
      const { batchSize, retryDelay } = QUEUE_OPTIONS[name];

      const worker = tasks.add(`${name}-jobs`, async () => {
        const jobs = await boss.fetch<Job>(name, { batchSize, priority: false });
        if (jobs.length === 0) return;
        const results = await runBatch(jobs.map(job => job.data));
        const doneIds: string[] = [];
        const failedIds: string[] = [];
        for (const [index, { id }] of jobs.entries()) {
          const result = results[index];
          if (result?.status === 'rejected') {
            log.warn({ queue: name, jobId: id, reason: String(result.reason) }, 'Job failed');
            failedIds.push(id);
          } else {
            doneIds.push(id);
          }
        }
        if (doneIds.length > 0) await boss.deleteJob(name, doneIds);
        if (failedIds.length > 0) await boss.fail(name, failedIds);
        if (jobs.length === batchSize) void worker.trigger();
      });

      return {
        async addJobs(transaction, jobs) {
          if (jobs.length === 0) return;
          await boss.insert(
            jobs.map(data => ({ name, data, retryDelay, ...JOB_OPTIONS })),
            {
              db: {
                executeSql: (text, values) =>
                  transaction.db.executeQuery(CompiledQuery.raw(text, values)),
              },
            },
          );
          transaction.afterCommit(() => void worker.trigger());
        },
      };
    },

    close: () => boss.stop({ graceful: false }),
  };
}
