import { HOUR_MS, type RunResult } from '@hearthbeam/contract';
import type { Engine } from '../automation/engine';
import { updateRows } from '../db/set-queries';
import type { Transaction } from '../db/transaction';
import { addMilliseconds } from '../runtime/clock';

export const SERVER_UNAVAILABLE_ERROR = 'Hearthbeam was unavailable';

const FAILURE_NOTICE_LIFETIME_MS = 12 * HOUR_MS;

export interface ScheduleResult {
  /** Null once the schedule or off timer has been removed. */
  scheduleId: string | null;
  ownerId: string;
  name: string;
  startedAt: Date;
  result: RunResult;
  /** Null if no action failed, as in a run that its owner stopped. */
  error: string | null;
}

/** Stores each schedule's last result, and notifies the owners of those that failed. */
export async function recordScheduleResults(
  { clock, live, notices }: Engine,
  transaction: Transaction,
  results: readonly ScheduleResult[],
): Promise<void> {
  await updateRows(
    transaction.db,
    'schedules',
    'id',
    results.flatMap(({ scheduleId, startedAt, result }) =>
      scheduleId ? [{ id: scheduleId, lastRunAt: startedAt, lastResult: result }] : [],
    ),
  );
  await notices.createNotices(
    transaction,
    results
      .filter(({ result, error }) => result === 'failed' && error)
      .map(({ scheduleId, ownerId, name, startedAt, error }) => ({
        userId: ownerId,
        topic: 'schedules',
        link: 'schedules',
        title: `“${name}” didn't run`,
        body: `${error}. This run won't be tried again.`,
        deduplicationKey: `schedule-failed:${scheduleId ?? name}:${startedAt.getTime()}`,
        staleAt: addMilliseconds(clock.now(), FAILURE_NOTICE_LIFETIME_MS),
      })),
  );
  const ownerIds = results.map(result => result.ownerId);
  transaction.afterCommit(() => live.invalidate(ownerIds, 'schedules'));
}
