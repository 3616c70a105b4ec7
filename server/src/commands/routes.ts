import { createHash } from 'node:crypto';
import { routes, type Command } from '@hearthbeam/contract';
import { nanoid } from 'nanoid';
import { requireAccessibleAppliance } from '../appliances/access';
import type { ServerContext } from '../context';
import { ApiError } from '../http/api-error';
import { createRateLimit } from '../http/rate-limit';
import { createRateLimitError } from '../http/request-queue';
import {
  buildAccessCondition,
  COMMAND_COLUMNS,
  HISTORY_LENGTH,
  toCommand,
  toRefusedCommand,
  type CommandRow,
  type NewCommand,
} from './rows';

/** Three times what the 20 hubs of a home can transmit in one window. */
const MAX_TARGETS_PER_WINDOW = 6000;

/** Phones poll this once a second for each pending command, so it is prepared. */
const GET_COMMAND = {
  name: 'get-command',
  text: `
    select ${COMMAND_COLUMNS} from commands join appliances on appliances.id = commands.appliance_id
    where commands.id = $1 and (
      ${buildAccessCondition('$2')} or (commands.user_id = $2 and commands.result_state is null)
    )`,
};

/** Stores and dispatches commands, and returns those that were stored. */
type SubmitCommands = (commands: NewCommand[]) => Promise<Command[]>;

/** A refused command is not stored, yet a repeated request must return the same id for it. */
function deriveRefusedId(clientId: string, targetIndex: number): string {
  return createHash('sha256').update(`${clientId}.${targetIndex}`).digest('hex').slice(0, 32);
}

export function registerCommandRoutes(
  { api, db, pool, clock }: ServerContext,
  submitCommands: SubmitCommands,
): void {
  const tryConsumeTargets = createRateLimit(clock, MAX_TARGETS_PER_WINDOW);

  /** Answers a request that is a repeat, or that has targets without access. */
  async function loadRequestResult(
    userId: string,
    clientId: string,
    requested: NewCommand[],
  ): Promise<Command[]> {
    const rows = await db
      .selectFrom('commands')
      .selectAll()
      .where('userId', '=', userId)
      .where('clientId', '=', clientId)
      .execute();
    const createdAt = rows[0]?.createdAt;
    if (!createdAt) throw new ApiError('not_found', 'That appliance is no longer available.');
    const rowsByTargetIndex = new Map(rows.map(row => [row.targetIndex, row]));
    return requested.map((command, targetIndex) => {
      const row = rowsByTargetIndex.get(targetIndex);
      if (row) return toCommand(row);
      const id = deriveRefusedId(clientId, targetIndex);
      return toRefusedCommand({ ...command, id }, createdAt);
    });
  }

  api.handle(routes.createCommands, async ({ userId, body: { clientId, targets } }) => {
    if (!tryConsumeTargets(userId, targets.length)) throw createRateLimitError();
    const requested = targets.map((target, targetIndex): NewCommand => ({
      id: nanoid(),
      userId,
      clientId,
      targetIndex,
      origin: 'user',
      originName: null,
      ...target,
    }));
    const commands = await submitCommands(requested);
    if (commands.length === requested.length) return { commands };
    return { commands: await loadRequestResult(userId, clientId, requested) };
  });

  api.handle(routes.getCommand, async ({ userId, params }) => {
    const { rows } = await pool.query<CommandRow>({ ...GET_COMMAND, values: [params.id, userId] });
    if (!rows[0]) throw new ApiError('not_found', 'That command is no longer available.');
    return toCommand(rows[0]);
  });

  api.handle(routes.listApplianceHistory, async ({ userId, params }) => {
    await requireAccessibleAppliance(db, userId, params.id);
    const rows = await db
      .selectFrom('commands')
      .selectAll()
      .where('applianceId', '=', params.id)
      .orderBy('sequenceNumber', 'desc')
      .limit(HISTORY_LENGTH)
      .execute();
    return { commands: rows.map(toCommand) };
  });
}
