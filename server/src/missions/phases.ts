import { BATCH_SIZE, type Engine } from '../automation/engine';
import type { MissionPhase } from '../db/tables/missions';
import type { Transaction } from '../db/transaction';
import {
  enrolUsers,
  releaseUsers,
  remindUsers,
  requestReconciliation,
  type PhaseHandler,
} from './enrolment';
import { getPhase, type Mission } from './mission-rows';

/** In order of priority. Enrolment comes first, so that no unit is restored between adjacent missions. */
const PHASE_HANDLERS: [MissionPhase, PhaseHandler][] = [
  ['active', enrolUsers],
  ['ended', releaseUsers],
  ['imminent', remindUsers],
];

/** Sorts before every user id. */
const INITIAL_CURSOR = '';

/** Acts on a mission that has reached a new phase, or that its supplier has changed. */
async function publishMission(
  { clock, live }: Engine,
  transaction: Transaction,
  mission: Mission,
): Promise<Mission> {
  const now = clock.now();
  const phase = getPhase(mission, now);
  if (phase === mission.phase && mission.isPublished) return mission;

  const changes: Partial<Mission> = { phase, isPublished: true };
  if (phase === 'active' && mission.phase === 'active') {
    await requestReconciliation(transaction.db, now, mission.id);
  } else {
    changes.userCursor = phase === 'announced' ? null : INITIAL_CURSOR;
  }
  await transaction.db.updateTable('missions').set(changes).where('id', '=', mission.id).execute();
  transaction.afterCommit(() => live.invalidateAll('missions'));
  return { ...mission, ...changes };
}

/** Moves missions to their current phases and works through one batch of users. False if idle. */
export async function advanceMissions(engine: Engine, transaction: Transaction): Promise<boolean> {
  const { db } = transaction;
  const rows = await db
    .selectFrom('missions')
    .selectAll()
    .where(filter => filter('phase', '<>', 'ended').or('userCursor', 'is not', null))
    .orderBy('startAt')
    .execute();
  const missions: Mission[] = [];
  for (const row of rows) missions.push(await publishMission(engine, transaction, row));

  for (const [phase, handlePhase] of PHASE_HANDLERS) {
    const mission = missions.find(row => row.phase === phase && row.userCursor !== null);
    if (!mission) continue;
    const userIds = (await handlePhase(engine, transaction, mission)).map(user => user.userId);
    const userCursor = userIds.length === BATCH_SIZE ? userIds.at(-1) : null;
    await db.updateTable('missions').set({ userCursor }).where('id', '=', mission.id).execute();
    transaction.afterCommit(() => engine.live.invalidate(userIds, 'missions'));
    return true;
  }
  return false;
}
