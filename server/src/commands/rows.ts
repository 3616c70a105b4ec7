import { COMMAND_ERRORS, type Appliance, type Command } from '@hearthbeam/contract';
import type { StateRow } from '../appliances/queries';
import type { CommandRequest } from './types';

export const HISTORY_LENGTH = 20;

export type NewCommand = CommandRequest & { id: string; clientId?: string; targetIndex?: number };

export type CommandRow = Omit<Command, 'createdAt'> & { createdAt: Date };

/** What building a command's frames needs of its appliance. */
export interface ApplianceSnapshot
  extends StateRow, Pick<Appliance, 'ownerId' | 'codeSetId' | 'learnedKeys' | 'levelCount'> {
  pressCount: number;
}

export interface DispatchedCommand {
  command: Command;
  hubId: string;
  /** The start of the ack timeout, once the command is `sent`. */
  sentAt: Date;
  appliance: ApplianceSnapshot;
}

/** Selects a `CommandRow` from `commands`. */
export const COMMAND_COLUMNS = `
  commands.id, commands.appliance_id as "applianceId", commands.user_id as "userId",
  commands.action, commands.params, commands.status, commands.error,
  commands.note, commands.origin, commands.origin_name as "originName",
  commands.result_state as "resultState", commands.created_at as "createdAt"`;

/** Selects an `ApplianceSnapshot` from `appliances` and `appliance_states`. */
export const SNAPSHOT_COLUMNS = `
  appliances.owner_id as "ownerId", appliances.code_set_id as "codeSetId",
  appliances.learned_keys as "learnedKeys", appliances.level_count as "levelCount",
  appliance_states.settings, appliance_states.version, appliance_states.source,
  appliance_states.updated_at as "updatedAt", appliance_states.press_count as "pressCount"`;

/** A condition that the user in the SQL expression `userId` may use the `appliances` row. */
export function buildAccessCondition(userId: string): string {
  return `(appliances.owner_id = ${userId} or exists (
    select from appliance_members
    where appliance_members.appliance_id = appliances.id and appliance_members.user_id = ${userId}
    offset 0
  ))`;
}

export function toCommand(row: CommandRow): Command {
  return {
    id: row.id,
    applianceId: row.applianceId,
    userId: row.userId,
    action: row.action,
    params: row.params,
    status: row.status,
    error: row.error,
    note: row.note,
    origin: row.origin,
    originName: row.originName,
    resultState: row.resultState,
    createdAt: row.createdAt.toISOString(),
  } as Command;
}

/** The unstored result of a command for an appliance that is missing or not accessible. */
export function toRefusedCommand(command: NewCommand, createdAt: Date): Command {
  return toCommand({
    ...command,
    status: 'failed',
    error: COMMAND_ERRORS.noAccess,
    note: null,
    resultState: null,
    createdAt,
  });
}
