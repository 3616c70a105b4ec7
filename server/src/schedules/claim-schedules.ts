import { groupBy, MINUTE_MS } from '@hearthbeam/contract';
import { getNextRun } from '@hearthbeam/contract/next-run';
import { BATCH_SIZE, type Engine } from '../automation/engine';
import { createRuns, type RunRequest } from '../automation/runs';
import { matchAny, updateRows } from '../db/set-queries';
import type { Transaction } from '../db/transaction';
import { addMilliseconds } from '../runtime/clock';
import {
  recordScheduleResults,
  SERVER_UNAVAILABLE_ERROR,
  type ScheduleResult,
} from './schedule-results';
import type { ScheduleRow } from './schedule-rows';

/** An occurrence that is this late is recorded as failed instead of being run. */
const MAX_LATENESS_MS = 2 * MINUTE_MS;

type DueSchedule = ScheduleRow & { dueAt: Date };

/** Several missed occurrences are recorded as one failure, so the search skips to `expiryTime`. */
function getFollowingOccurrence(schedule: DueSchedule, expiryTime: Date): Date | null {
  if (schedule.days.length === 0) return null;
  const isMissed = !schedule.skipNext && schedule.dueAt <= expiryTime;
  return getNextRun(schedule, isMissed ? expiryTime : schedule.dueAt);
}

/** Creates the runs of one batch of due schedules, oldest first. Returns the number of schedules. */
export async function claimDueSchedules(engine: Engine, transaction: Transaction): Promise<number> {
  const { db } = transaction;
  const now = engine.clock.now();
  const schedules = await db
    .selectFrom('schedules')
    .selectAll()
    .where('dueAt', '<=', now)
    .orderBy('dueAt')
    .orderBy('id')
    .limit(BATCH_SIZE)
    .$narrowType<{ dueAt: Date }>()
    .execute();
  if (schedules.length === 0) return 0;

  const scheduleIds = schedules.map(schedule => schedule.id);
  const actions = await db
    .selectFrom('scheduleActions')
    .selectAll()
    .where('scheduleId', '=', matchAny(scheduleIds))
    .orderBy('actionIndex')
    .execute();
  const actionsByScheduleId = groupBy(actions, action => action.scheduleId);

  const expiryTime = addMilliseconds(now, -MAX_LATENESS_MS);
  const runs: RunRequest[] = [];
  const missedRuns: ScheduleResult[] = [];
  for (const { id, ownerId, name, sceneId, dueAt, skipNext } of schedules) {
    if (skipNext) continue;
    const run = { scheduleId: id, ownerId, name, startedAt: dueAt };
    if (dueAt <= expiryTime) {
      missedRuns.push({ ...run, result: 'failed', error: SERVER_UNAVAILABLE_ERROR });
    } else {
      runs.push({
        ...run,
        sceneId,
        origin: 'schedule',
        actions: actionsByScheduleId.get(id) ?? [],
      });
    }
  }
  await createRuns(engine, transaction, runs);
  await recordScheduleResults(engine, transaction, missedRuns);

  await db
    .deleteFrom('schedules')
    .where('id', '=', matchAny(scheduleIds))
    .where('isTimer', '=', true)
    .execute();
  await updateRows(
    db,
    'schedules',
    'id',
    schedules.map(schedule => ({
      id: schedule.id,
      dueAt: getFollowingOccurrence(schedule, expiryTime),
      skipNext: false,
    })),
  );
  const ownerIds = schedules.map(schedule => schedule.ownerId);
  transaction.afterCommit(() => engine.live.invalidate(ownerIds, 'schedules'));
  return schedules.length;
}
