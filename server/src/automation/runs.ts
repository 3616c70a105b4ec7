import { getRunResult, SECOND_MS, type UserAction } from '@hearthbeam/contract';
import { sql, type Insertable, type Selectable } from 'kysely';
import type { Tables } from '../db/tables';
import type { Transaction } from '../db/transaction';
import { addMilliseconds } from '../runtime/clock';
import { recordScheduleResults } from '../schedules/schedule-results';
import type { Engine } from './engine';
import { matchAny } from '../db/set-queries';

export interface RunAction {
  applianceId: string;
  userAction: UserAction;
  delaySec: number;
}

export type RunRequest = Insertable<Tables['runs']> & { actions: readonly RunAction[] };

type RunProgress = Selectable<Tables['runs']> & {
  stepCount: number;
  openCount: number;
  succeededCount: number;
  error: string | null;
};

export function invalidateScenes(
  { live }: Engine,
  transaction: Transaction,
  runs: readonly { ownerId: string; sceneId?: string | null }[],
): void {
  const ownerIds = runs.filter(run => run.sceneId).map(run => run.ownerId);
  transaction.afterCommit(() => live.invalidate(ownerIds, 'scenes'));
}

/** Copies each request's actions into steps, so that later edits do not affect the run. */
export async function createRuns(
  engine: Engine,
  transaction: Transaction,
  requests: readonly RunRequest[],
): Promise<void> {
  if (requests.length === 0) return;
  const now = engine.clock.now();
  const runs = await transaction.db
    .insertInto('runs')
    .values(requests.map(({ actions, ...run }) => run))
    .returning('id')
    .execute();
  const steps = requests.flatMap(({ actions, origin, startedAt }, requestIndex) => {
    let plannedAt = startedAt;
    return actions.map((action, actionIndex) => {
      const delayMs = action.delaySec * SECOND_MS;
      plannedAt = addMilliseconds(plannedAt, delayMs);
      return {
        run_id: runs[requestIndex]?.id,
        appliance_id: action.applianceId,
        user_action: action.userAction,
        delay_sec: action.delaySec,
        planned_at: origin === 'schedule' ? plannedAt : null,
        due_at: actionIndex === 0 ? addMilliseconds(now, delayMs) : null,
      };
    });
  });
  // One JSON parameter, because a batch of long scenes exceeds the limit of 65,535 parameters.
  await sql`
    insert into run_steps (run_id, appliance_id, user_action, delay_sec, planned_at, due_at)
    select run_id, appliance_id, user_action, delay_sec, planned_at, due_at
    from json_populate_recordset(null::run_steps, ${JSON.stringify(steps)})
  `.execute(transaction.db);
  invalidateScenes(engine, transaction, requests);
}

async function finishRuns(
  engine: Engine,
  transaction: Transaction,
  runs: readonly RunProgress[],
): Promise<void> {
  const scheduledRuns = runs.filter(run => run.origin === 'schedule');
  if (scheduledRuns.length === 0) return;
  await recordScheduleResults(
    engine,
    transaction,
    scheduledRuns.map(run => ({ ...run, result: getRunResult(run.succeededCount, run.stepCount) })),
  );
  // A scene's run is kept for its per-action results.
  const singleActionRunIds = scheduledRuns.filter(run => !run.sceneId).map(run => run.id);
  await transaction.db.deleteFrom('runs').where('id', '=', matchAny(singleActionRunIds)).execute();
}

/** After `changedSteps` have ended or been removed, times each next step or finishes the run. */
export async function continueRuns(
  engine: Engine,
  transaction: Transaction,
  changedSteps: readonly { runId: string }[],
): Promise<void> {
  if (changedSteps.length === 0) return;
  const runIds = changedSteps.map(step => step.runId);
  await sql`
    update run_steps set due_at = ${engine.clock.now()}::timestamptz + make_interval(secs => delay_sec)
    where status = 'waiting' and due_at is null and id = any(array(
      select min(id) from run_steps
      where run_id = any(${runIds}) and status in ('waiting', 'running')
      group by run_id
    ))
  `.execute(transaction.db);
  const { rows: runs } = await sql<RunProgress>`
    select runs.*, progress.* from runs, lateral (
      select count(*)::int as step_count,
        count(*) filter (where status in ('waiting', 'running'))::int as open_count,
        count(*) filter (where status = 'ok')::int as succeeded_count,
        min(error) as error
      from run_steps where run_id = runs.id
    ) progress
    where runs.id = any(${runIds})
  `.execute(transaction.db);
  await finishRuns(
    engine,
    transaction,
    runs.filter(run => run.openCount === 0),
  );
  invalidateScenes(engine, transaction, runs);
}
