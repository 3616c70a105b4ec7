import { sql } from 'kysely';
import { BATCH_SIZE, type Engine } from '../automation/engine';
import { updateRows } from '../db/set-queries';
import type { Database } from '../db/database';
import type { MissionUnitStatus } from '../db/tables/missions';
import type { Transaction } from '../db/transaction';
import { createReminderNotice, createStartNotice, type NoticeRecipient } from './mission-notices';
import type { Mission } from './mission-rows';
import { getOutcome } from './outcomes';

/** Does a phase's work for the next batch of users after `mission.userCursor`, and returns them. */
export type PhaseHandler = (
  engine: Engine,
  transaction: Transaction,
  mission: Mission,
) => Promise<{ userId: string }[]>;

/** Makes the engine compare the offsets of a mission's units again, for `userIds` or for everyone. */
export async function requestReconciliation(
  db: Database,
  now: Date,
  missionId: string,
  userIds?: readonly string[],
): Promise<void> {
  await sql`
    update mission_adjustments set due_at = ${now}
    where appliance_id = any(array(
      select appliance_id from mission_units
      where mission_id = ${missionId} and ${userIds ? sql`user_id = any(${userIds})` : sql`true`}
    ))
  `.execute(db);
}

/** The next batch of users who are opted in and have not opted out of `mission`. */
async function addParticipants(db: Database, mission: Mission): Promise<NoticeRecipient[]> {
  const { rows } = await sql<NoticeRecipient>`
    with participants as (
      select id as user_id, time_zone from users
      where mission_opt_in and id > ${mission.userCursor} and (
        select opted_out from mission_participations
        where user_id = users.id and mission_id = ${mission.id}
      ) is not true
      order by id
      limit ${BATCH_SIZE}
    ), inserted as (
      insert into mission_participations (user_id, mission_id, is_enrolled)
      select user_id, ${mission.id}, ${mission.phase === 'active'} from participants
      on conflict (user_id, mission_id) do update set is_enrolled = excluded.is_enrolled
    )
    select user_id, time_zone, array(
      select name from mission_candidates
      where owner_id = user_id and is_included and is_adjustable
      order by sequence_number
    ) as unit_names
    from participants
    order by user_id
  `.execute(db);
  return rows;
}

export const remindUsers: PhaseHandler = async ({ notices }, transaction, mission) => {
  const users = await addParticipants(transaction.db, mission);
  await notices.createNotices(
    transaction,
    users.map(user => createReminderNotice(mission, user)),
  );
  return users;
};

export const enrolUsers: PhaseHandler = async ({ clock, notices }, transaction, mission) => {
  const users = await addParticipants(transaction.db, mission);
  await sql`
    with units as (
      insert into mission_units (appliance_id, mission_id, user_id, status)
      select appliance_id, ${mission.id}, owner_id,
        case when is_adjustable then 'pending' else 'off' end
      from mission_candidates
      where owner_id = any(${users.map(user => user.userId)}) and is_included
      returning appliance_id, status
    )
    insert into mission_adjustments (appliance_id, due_at)
    select appliance_id, ${clock.now()} from units where status = 'pending'
    on conflict (appliance_id) do update set due_at = excluded.due_at
  `.execute(transaction.db);
  await notices.createNotices(
    transaction,
    users.map(user => createStartNotice(mission, user)),
  );
  return users;
};

/** Stores the outcomes, so that deleting an appliance later does not change them. */
export const releaseUsers: PhaseHandler = async ({ clock }, { db }, mission) => {
  const now = clock.now();
  const participations = await db
    .selectFrom('missionParticipations as participation')
    .selectAll()
    .select(
      sql<MissionUnitStatus[]>`array(
        select status from mission_units
        where user_id = participation.user_id and mission_id = participation.mission_id
      )`.as('unitStatuses'),
    )
    .where('missionId', '=', mission.id)
    .where('userId', '>', mission.userCursor)
    .orderBy('userId')
    .limit(BATCH_SIZE)
    .execute();
  await updateRows(
    db,
    'missionParticipations',
    'userId',
    participations.map(participation => ({
      userId: participation.userId,
      outcome: getOutcome(mission, participation, participation.unitStatuses, now),
    })),
    sql`target.mission_id = ${mission.id}`,
  );
  const userIds = participations.map(participation => participation.userId);
  await requestReconciliation(db, now, mission.id, userIds);
  return participations;
};
