import { isDeepStrictEqual } from 'node:util';
import { HOUR_MS, type ApplianceSettings, type MissionAdjustment } from '@hearthbeam/contract';
import { sql } from 'kysely';
import { updateApplianceSettings } from '../appliances/states';
import { BATCH_SIZE, isHubStatusKnown, type Engine } from '../automation/engine';
import { matchAny, updateRows } from '../db/set-queries';
import type { Transaction } from '../db/transaction';
import { addMilliseconds } from '../runtime/clock';
import { getStoredTempC, RETRY_INTERVAL_MS } from './command-results';
import { createRestoreFailureNotice } from './mission-notices';
import { PARTICIPATING_STATUSES } from './mission-rows';

const RESTORE_TIMEOUT_MS = HOUR_MS;

interface DueUnit {
  applianceId: string;
  ownerId: string;
  name: string;
  settings: ApplianceSettings;
  isHubOnline: boolean;
  hasCommandInFlight: boolean;
  /** No acked frame has followed an adjustment whose ack was lost. */
  isUnconfirmed: boolean;
  restoreDeadline: Date | null;
  /** The largest offset and latest end of the unit's active missions; null if it has none. */
  offsetC: number | null;
  endAt: Date | null;
  hasNewMission: boolean | null;
}

type Decision =
  /** Send the desired adjustment, or the restore. */
  | 'send'
  /** Decide again after the retry interval. */
  | 'retry'
  /** Do nothing until one of the unit's missions changes. */
  | 'keep'
  /** Restore the state without a command, because the unit is off. */
  | 'restoreState'
  /** Stop trying to restore, and tell the owner. */
  | 'abandon'
  | 'finish';

function getDesiredAdjustment({ offsetC, endAt }: DueUnit): MissionAdjustment | null {
  return offsetC && endAt ? { offsetC, endAt: endAt.toISOString() } : null;
}

function decideAdjustment(unit: DueUnit, desired: MissionAdjustment): Decision {
  // A first adjustment is tried once: on an offline hub it fails, and the unit is skipped.
  if (unit.hasNewMission) return 'send';
  const applied = unit.settings.mission;
  if (!applied || isDeepStrictEqual(applied, desired)) return 'keep';
  return unit.isHubOnline ? 'send' : 'retry';
}

function decideRestore(unit: DueUnit, now: Date): Decision {
  const needsRestore = unit.settings.mission !== null || unit.isUnconfirmed;
  const isExpired = unit.restoreDeadline !== null && now >= unit.restoreDeadline;
  if (needsRestore && !isExpired && unit.isHubOnline) return 'send';
  // A frame in flight may carry the offset, and its ack would write that back into the state.
  if (unit.hasCommandInFlight) return 'retry';
  if (!needsRestore) return 'finish';
  if (!unit.settings.power) return 'restoreState';
  return isExpired ? 'abandon' : 'retry';
}

function decideAction(unit: DueUnit, now: Date): Decision {
  const desired = getDesiredAdjustment(unit);
  return desired ? decideAdjustment(unit, desired) : decideRestore(unit, now);
}

async function listDueUnits(engine: Engine, { db }: Transaction, now: Date): Promise<DueUnit[]> {
  const { rows } = await sql<DueUnit>`
    select adjustment.appliance_id, restore_deadline, appliances.owner_id, appliances.name, settings,
      hubs.status = 'online' as is_hub_online, desired.*,
      (
        select count(*) > 0 from commands
        where hub_id = hubs.id and status = 'sent' and appliance_id = appliances.id
      ) as has_command_in_flight,
      unconfirmed_sequence_number is not null and not exists (
        select from commands
        where appliance_id = adjustment.appliance_id
          and sequence_number > unconfirmed_sequence_number
          and status = 'acked' and action in ('set', 'mission')
      ) as is_unconfirmed
    from (
      select * from mission_adjustments
      where due_at <= ${now} and command_id is null
        and ${isHubStatusKnown(engine, 'missionAdjustments.applianceId')}
      order by due_at
      limit ${BATCH_SIZE}
    ) adjustment
    join appliances on appliances.id = adjustment.appliance_id
    join appliance_states on appliance_states.appliance_id = appliances.id
    join hubs on hubs.id = appliances.hub_id
    cross join lateral (
      select max(offset_c) as offset_c, max(end_at) as end_at,
        bool_or(unit.status = 'pending') as has_new_mission
      from mission_units unit join missions on missions.id = unit.mission_id
      where unit.appliance_id = adjustment.appliance_id
        and unit.status = any(${PARTICIPATING_STATUSES}) and phase = 'active'
    ) desired
  `.execute(db);
  return rows;
}

/** A unit that is on stays at the adjusted temperature, which becomes its own. One that is off is restored. */
function removeOffset(settings: ApplianceSettings): ApplianceSettings {
  const { power, mode, modeTemps, setTempC } = settings;
  if (!mode || setTempC === null) return { ...settings, mission: null };
  return power
    ? { ...settings, mission: null, modeTemps: { ...modeTemps, [mode]: setTempC } }
    : { ...settings, mission: null, setTempC: getStoredTempC(settings) };
}

/** Moves one batch of units from their applied offset to the desired one, and returns their number. */
export async function reconcileUnits(engine: Engine, transaction: Transaction): Promise<number> {
  const now = engine.clock.now();
  const dueUnits = await listDueUnits(engine, transaction, now);
  if (dueUnits.length === 0) return 0;
  const units = dueUnits.map(unit => ({ ...unit, decision: decideAction(unit, now) }));
  const selectUnits = (...decisions: Decision[]): typeof units =>
    units.filter(unit => decisions.includes(unit.decision));

  const commands = await engine.commands.enqueue(
    transaction,
    selectUnits('send').map(unit => ({
      action: 'mission',
      params: { adjustment: getDesiredAdjustment(unit), isChange: unit.settings.mission !== null },
      applianceId: unit.applianceId,
      userId: unit.ownerId,
      origin: 'mission',
      originName: null,
    })),
  );
  const commandIds = new Map(commands.map(command => [command.applianceId, command.id]));
  await updateRows(
    transaction.db,
    'missionAdjustments',
    'applianceId',
    selectUnits('send', 'retry', 'keep').map(unit => ({
      applianceId: unit.applianceId,
      commandId: commandIds.get(unit.applianceId) ?? null,
      dueAt: unit.decision === 'retry' ? addMilliseconds(now, RETRY_INTERVAL_MS) : null,
      restoreDeadline: getDesiredAdjustment(unit)
        ? null
        : (unit.restoreDeadline ?? addMilliseconds(now, RESTORE_TIMEOUT_MS)),
    })),
  );

  const unreachableIds = selectUnits('restoreState', 'abandon').map(unit => unit.applianceId);
  await updateApplianceSettings(engine, transaction, unreachableIds, 'mission', appliance =>
    removeOffset(appliance.state),
  );
  await engine.notices.createNotices(
    transaction,
    selectUnits('abandon').map(unit =>
      createRestoreFailureNotice({ ...unit, storedTempC: getStoredTempC(unit.settings) }, now),
    ),
  );
  const finishedIds = selectUnits('finish').map(unit => unit.applianceId);
  await transaction.db
    .deleteFrom('missionAdjustments')
    .where('applianceId', '=', matchAny([...unreachableIds, ...finishedIds]))
    .execute();
  return units.length;
}
