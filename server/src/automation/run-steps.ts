import { MINUTE_MS, type UserAction } from '@hearthbeam/contract';
import { sql } from 'kysely';
import type { Transaction } from '../db/transaction';
import { addMilliseconds } from '../runtime/clock';
import { SERVER_UNAVAILABLE_ERROR } from '../schedules/schedule-results';
import { BATCH_SIZE, isHubStatusKnown, type Engine } from './engine';
import { continueRuns, invalidateScenes } from './runs';
import { matchAny, updateRows } from '../db/set-queries';

/** A run resumes after a restart, unless its next step is this late. */
const MAX_STEP_LATENESS_MS = 15 * MINUTE_MS;

interface DueStep {
  id: string;
  runId: string;
  applianceId: string;
  userAction: UserAction;
  dueAt: Date;
  ownerId: string;
  sceneId: string | null;
  origin: 'scene' | 'schedule';
  name: string;
}

/**
 * Steps of scenes that a person started come first. A scheduled step waits for every step on its
 * appliance that was planned for an earlier time, or for the same time by an older schedule.
 */
async function listDueSteps(engine: Engine, { db }: Transaction): Promise<DueStep[]> {
  const { rows } = await sql<DueStep>`
    select step.*, owner_id, scene_id, origin, name
    from (
      select id, run_id, appliance_id, user_action, due_at from run_steps step
      where due_at <= ${engine.clock.now()}
        and ${isHubStatusKnown(engine, 'step.applianceId')}
        and 0 = (
          select count(*) from run_steps earlier
          where earlier.appliance_id = step.appliance_id and earlier.status = 'waiting'
            and (earlier.planned_at, earlier.id) < (step.planned_at, step.id)
        )
      order by planned_at nulls first, id
      limit ${BATCH_SIZE}
    ) step
    cross join lateral (select * from runs where id = step.run_id limit 1) run
  `.execute(db);
  return rows;
}

async function failRemainingSteps({ db }: Transaction, steps: readonly DueStep[]): Promise<void> {
  if (steps.length === 0) return;
  await db
    .updateTable('runSteps')
    .set({ status: 'failed', error: SERVER_UNAVAILABLE_ERROR, dueAt: null })
    .where('runId', '=', matchAny(steps.map(step => step.runId)))
    .where('status', '=', 'waiting')
    .execute();
}

/** Creates the commands of one batch of due steps, and returns the number of steps. */
export async function startDueSteps(engine: Engine, transaction: Transaction): Promise<number> {
  const dueSteps = await listDueSteps(engine, transaction);
  if (dueSteps.length === 0) return 0;
  const expiryTime = addMilliseconds(engine.clock.now(), -MAX_STEP_LATENESS_MS);
  const expiredSteps = dueSteps.filter(step => step.dueAt <= expiryTime);
  const steps = dueSteps.filter(step => step.dueAt > expiryTime);
  await failRemainingSteps(transaction, expiredSteps);

  const commands = await engine.commands.enqueue(
    transaction,
    steps.map(step => ({
      ...step.userAction,
      applianceId: step.applianceId,
      userId: step.ownerId,
      origin: step.origin,
      originName: step.name,
    })),
  );
  await updateRows(
    transaction.db,
    'runSteps',
    'id',
    commands.map((command, index) => ({
      id: steps[index]?.id,
      status: command.status === 'failed' ? ('failed' as const) : ('running' as const),
      commandId: command.status === 'failed' ? null : command.id,
      error: command.error,
      dueAt: null,
    })),
  );
  const failedSteps = steps.filter((_step, index) => commands[index]?.status === 'failed');
  await continueRuns(engine, transaction, [...expiredSteps, ...failedSteps]);
  invalidateScenes(engine, transaction, steps);
  return dueSteps.length;
}

/** Copies one batch of command results into their steps, and returns the number of steps. */
export async function recordStepResults(engine: Engine, transaction: Transaction): Promise<number> {
  // A command that has been pruned counts as failed.
  const { rows: steps } = await sql<{ runId: string }>`
    update run_steps
    set status = case when result.status = 'acked' then 'ok' else 'failed' end,
      error = result.error, command_id = null
    from (
      select run_steps.id, commands.status, commands.error
      from run_steps left join commands on commands.id = command_id
      where command_id is not null and coalesce(commands.status, 'failed') in ('acked', 'failed')
      limit ${BATCH_SIZE}
    ) result
    where run_steps.id = result.id
    returning run_id
  `.execute(transaction.db);
  await continueRuns(engine, transaction, steps);
  return steps.length;
}
