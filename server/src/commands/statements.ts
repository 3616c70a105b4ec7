import { COMMAND_ERRORS } from '@hearthbeam/contract';
import pg from 'pg';
import { buildAccessCondition, COMMAND_COLUMNS, SNAPSHOT_COLUMNS } from './rows';

/**
 * The statements that every command passes through. Each handles a whole batch. `offset 0` keeps an
 * `exists` as one index lookup per row: statistics rarely show a pending command, so the planner
 * would otherwise scan all of them, which is quadratic in a burst.
 */
export interface Statement {
  name: string;
  text: string;
}

const DISPATCH_COLUMNS = `
  commands.hub_id as "hubId", commands.sent_at as "sentAt", ${COMMAND_COLUMNS}, ${SNAPSHOT_COLUMNS}`;

/**
 * Stores the commands in $1 (JSON `NewCommand`s) that their users have access to, unless their
 * client id is already stored. $2 is the time. The first command for an idle hub that replica $3
 * holds is stored as `sent`, which saves it the claim's round trip and commit.
 */
export const INSERT_COMMANDS: Statement = {
  name: 'insert-commands',
  text: `
    with accepted as (
      select request.*, appliances.hub_id, appliance_states.version,
        case
          when hubs.status <> 'online' then 'failed'
          when hubs.replica_id = $3
            and row_number() over (partition by hubs.id order by request.ordinality) = 1
            and not exists (
              select from commands where hub_id = hubs.id and status in ('queued', 'sent') offset 0
            ) then 'sent'
          else 'queued'
        end as status
      from rows from (jsonb_to_recordset($1) as (
        id text, "applianceId" text, "userId" text, "clientId" text, "targetIndex" integer,
        action text, params jsonb, origin text, "originName" text
      )) with ordinality as request
      join appliances on appliances.id = request."applianceId"
      join appliance_states on appliance_states.appliance_id = appliances.id
      join hubs on hubs.id = appliances.hub_id
      where ${buildAccessCondition('request."userId"')}
        and not exists (
          select from commands
          where user_id = request."userId" and client_id = request."clientId" offset 0
        )
    ), inserted as (
      insert into commands (
        id, appliance_id, user_id, hub_id, client_id, target_index, action, params, origin,
        origin_name, status, error, base_version, created_at, sent_at
      )
      select id, "applianceId", "userId", hub_id, "clientId", "targetIndex", action, params, origin,
        case when origin = 'user' then (select display_name from users where users.id = "userId")
          else "originName" end,
        status,
        case when status = 'failed' then ${pg.escapeLiteral(COMMAND_ERRORS.hubOffline)} end,
        case when status = 'sent' then version end,
        $2::timestamptz,
        case when status = 'sent' then $2::timestamptz end
      from accepted order by ordinality
      on conflict (user_id, client_id, target_index) do nothing
      returning id, appliance_id, hub_id, status, error, origin_name
    )
    select inserted.id, inserted.hub_id as "hubId", status, error, origin_name as "originName",
      ${SNAPSHOT_COLUMNS}
    from inserted
    join appliances on appliances.id = inserted.appliance_id
    join appliance_states on appliance_states.appliance_id = inserted.appliance_id`,
};

/**
 * Marks as `sent` the oldest queued command of each hub in $1 that replica $3 holds and that has
 * none in flight. $2 is the time. A queue that has not moved since $4 is left for the sweep to fail.
 */
export const CLAIM_COMMANDS: Statement = {
  name: 'claim-commands',
  text: `
    with head as (
      select oldest.id, hubs.id as hub_id, exists (
        select from commands where hub_id = hubs.id and status = 'queued' offset 1
      ) as has_successor
      from hubs cross join lateral (
        select id, created_at from commands where hub_id = hubs.id and status = 'queued'
        order by sequence_number limit 1
      ) as oldest
      where hubs.id = any($1) and hubs.replica_id = $3
        and greatest(oldest.created_at, hubs.last_dequeued_at) > $4
        and not exists (select from commands where hub_id = hubs.id and status = 'sent' offset 0)
    ), dequeued as (
      update hubs set last_dequeued_at = $2
      where id = any(array(
        select id from hubs where id = any(array(select hub_id from head where has_successor))
        order by id for no key update
      ))
    )
    update commands set status = 'sent', sent_at = $2, base_version = appliance_states.version
    from head, appliances join appliance_states on appliance_states.appliance_id = appliances.id
    where commands.id = head.id and commands.sent_at is null
      and commands.status <> 'failed' and appliances.id = commands.appliance_id
    returning ${DISPATCH_COLUMNS}, has_successor as "hasSuccessor",
      ${buildAccessCondition('commands.user_id')} as "hasAccess"`,
};

/**
 * Stores the outcomes in $1 (JSON). One with a `resultState` is stored, together with that state,
 * only if the appliance still has `expectedVersion`. A failed command stays failed.
 */
export const SETTLE_COMMANDS: Statement = {
  name: 'settle-commands',
  text: `
    with outcome as (
      select * from jsonb_to_recordset($1) as outcome(
        id text, "applianceId" text, status text, error text, note text, "resultState" jsonb,
        "expectedVersion" integer, "pressCount" integer, "endedMission" boolean
      )
    ), applied as (
      update appliance_states set
        settings = "resultState" - '{applianceId,version,source,updatedAt}'::text[],
        version = ("resultState" ->> 'version')::integer,
        source = "resultState" ->> 'source',
        updated_at = ("resultState" ->> 'updatedAt')::timestamptz,
        press_count = "pressCount"
      from outcome where appliance_id = "applianceId" and version = "expectedVersion"
      returning outcome.*
    )
    update commands set
      status = case when commands.status = 'sent' then settled.status else commands.status end,
      error = coalesce(commands.error, settled.error),
      note = settled.note,
      result_state = "resultState",
      ended_mission = "endedMission"
    from (
      select * from applied union all select * from outcome where status = 'failed'
    ) as settled
    where commands.id = settled.id and commands.result_state is null
      and (commands.status = 'sent' or settled.status = 'acked')
    returning commands.id, commands.status, commands.error, array(
      select user_id from appliance_members where appliance_id = commands.appliance_id
    ) as "memberIds"`,
};

/** Loads the commands with ids $1 that were sent to the hubs with ids $2, and whose ack has not been stored. */
export const LOAD_UNACKED_COMMANDS: Statement = {
  name: 'load-unacked-commands',
  text: `
    select ${DISPATCH_COLUMNS}, commands.base_version as "baseVersion"
    from unnest($1::text[], $2::text[]) as ack(id, hub_id)
    join commands on commands.id = ack.id and commands.hub_id = ack.hub_id
    join appliances on appliances.id = commands.appliance_id
    join appliance_states on appliance_states.appliance_id = appliances.id
    where commands.sent_at is not null and commands.result_state is null
      and (commands.error is null or commands.error = ${pg.escapeLiteral(COMMAND_ERRORS.noResponse)})`,
};
