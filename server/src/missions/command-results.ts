import { COMMAND_ERRORS, SECOND_MS, type ApplianceSettings } from '@hearthbeam/contract';
import { sql } from 'kysely';
import { BATCH_SIZE, type Engine } from '../automation/engine';
import { updateRows } from '../db/set-queries';
import type { MissionUnitStatus } from '../db/tables/missions';
import type { Transaction } from '../db/transaction';
import { addMilliseconds } from '../runtime/clock';

export const RETRY_INTERVAL_MS = 30 * SECOND_MS;

/** The command's fields are null if it has been pruned, which counts as a failure. */
interface CommandResult {
  applianceId: string;
  dueAt: Date | null;
  unconfirmedSequenceNumber: string | null;
  userId: string | null;
  sequenceNumber: string | null;
  isAdjustment: boolean | null;
  isChange: boolean | null;
  isAcked: boolean | null;
  isAckMissing: boolean | null;
  resultState: ApplianceSettings | null;
}

/** The temperature that a restore returns to. */
export function getStoredTempC({ mode, modeTemps }: ApplianceSettings): number | null {
  return (mode && modeTemps[mode]) ?? null;
}

/** An override came first. A mission that has only just started stays pending, and is sent again. */
function isSkippedChange({ isChange, isAcked, resultState }: CommandResult): boolean {
  return Boolean(isChange && isAcked && !resultState?.mission);
}

function getUnitStatus({ isAcked, isAckMissing, resultState }: CommandResult): MissionUnitStatus {
  if (isAcked) return resultState?.mission ? 'adjusted' : 'off';
  return isAckMissing ? 'unconfirmed' : 'offline';
}

/** Copies one batch of mission commands' results into their units, and returns their number. */
export async function recordCommandResults(
  { clock, live }: Engine,
  transaction: Transaction,
): Promise<number> {
  const { rows: results } = await sql<CommandResult>`
    select adjustment.appliance_id, due_at, unconfirmed_sequence_number,
      user_id, sequence_number, result_state,
      params->>'adjustment' is not null as is_adjustment,
      params->'isChange' as is_change,
      status = 'acked' as is_acked,
      sent_at is not null and error = ${COMMAND_ERRORS.noResponse} as is_ack_missing
    from mission_adjustments adjustment left join commands on commands.id = command_id
    where command_id is not null and coalesce(status, 'failed') in ('acked', 'failed')
    limit ${BATCH_SIZE}
  `.execute(transaction.db);

  await updateRows(
    transaction.db,
    'missionUnits',
    'applianceId',
    results
      .filter(result => result.isAdjustment && !isSkippedChange(result))
      .map(result => ({
        applianceId: result.applianceId,
        status: getUnitStatus(result),
        commandSequenceNumber: result.sequenceNumber,
        storedTempC: result.resultState && getStoredTempC(result.resultState),
        adjustedTempC: result.resultState?.setTempC ?? null,
      })),
    sql`target.status in ('pending', 'unconfirmed')
      and target.mission_id = any(array(select id from missions where phase = 'active'))`,
  );
  const now = clock.now();
  const retryAt = addMilliseconds(now, RETRY_INTERVAL_MS);
  await updateRows(
    transaction.db,
    'missionAdjustments',
    'applianceId',
    results.map(result => ({
      applianceId: result.applianceId,
      commandId: null,
      dueAt: result.dueAt ?? (result.isAcked ? now : retryAt),
      unconfirmedSequenceNumber:
        result.isAdjustment && result.isAckMissing
          ? result.sequenceNumber
          : result.unconfirmedSequenceNumber,
    })),
  );
  const userIds = results.flatMap(result => result.userId ?? []);
  transaction.afterCommit(() => live.invalidate(userIds, 'missions'));
  return results.length;
}

/** Takes each unit whose offset a person has overridden out of the missions that had adjusted it. */
export async function recordOverrides(
  { clock, live }: Engine,
  transaction: Transaction,
): Promise<void> {
  // The lower bound on `created_at` only narrows the scan, so it allows for skew between replicas.
  const { rows } = await sql<{ userId: string }>`
    with overridden as (
      select unit.* from missions
      join commands on ended_mission
        and created_at between start_at - interval '1 minute' and end_at
      cross join lateral (
        select appliance_id, user_id, mission_id from mission_units
        where appliance_id = commands.appliance_id and mission_id = missions.id
          and status in ('adjusted', 'unconfirmed')
          and command_sequence_number < commands.sequence_number
        limit 1
      ) unit
      where phase = 'active'
    ), units as (
      update mission_units set status = 'overridden'
      where appliance_id = any(array(select appliance_id from overridden))
        and (appliance_id, mission_id) in (select appliance_id, mission_id from overridden)
    ), participations as (
      update mission_participations set outcome = 'overridden'
      where user_id = any(array(select user_id from overridden))
        and (user_id, mission_id) in (select user_id, mission_id from overridden)
    ), adjustments as (
      update mission_adjustments set due_at = ${clock.now()}
      where appliance_id = any(array(select appliance_id from overridden))
    )
    select user_id from overridden
  `.execute(transaction.db);
  const userIds = rows.map(row => row.userId);
  transaction.afterCommit(() => live.invalidate(userIds, 'missions'));
}
