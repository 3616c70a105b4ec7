import { DURATIONS_MS, type ApplianceState, type Command } from '@hearthbeam/contract';
import type { ServerContext } from '../context';
import { createBatcher } from '../runtime/batcher';
import { createMutex } from '../runtime/mutex';
import { addMilliseconds } from '../runtime/clock';
import {
  toCommand,
  type ApplianceSnapshot,
  type CommandRow,
  type DispatchedCommand,
  type NewCommand,
} from './rows';
import { createStatementPool, SETTLE_CONCURRENCY } from './statement-pool';
import {
  CLAIM_COMMANDS,
  INSERT_COMMANDS,
  LOAD_UNACKED_COMMANDS,
  SETTLE_COMMANDS,
} from './statements';

type DispatchRow = CommandRow & ApplianceSnapshot & { hubId: string; sentAt: Date };

export type InsertedRow = ApplianceSnapshot &
  Pick<DispatchRow, 'id' | 'hubId' | 'status' | 'error' | 'originName'>;

/** The input of `SETTLE_COMMANDS`. The optional fields belong to an acked outcome. */
export interface Outcome extends Pick<Command, 'id' | 'applianceId'> {
  status: 'acked' | 'failed';
  error: string | null;
  note: string | null;
  resultState: ApplianceState | null;
  endedMission: boolean;
  expectedVersion?: number;
  pressCount?: number;
}

interface ClaimDetails {
  hasAccess: boolean;
  /** Whether another command was queued behind the claimed one. */
  hasSuccessor: boolean;
}

type SettledRow = Pick<Command, 'id' | 'status' | 'error'> & { memberIds: string[] };

/** Concurrent calls of a method share one statement and one commit. */
export interface CommandStore {
  /** Resolves to those of `commands` that were stored, in order. */
  insert(commands: NewCommand[]): Promise<DispatchedCommand[] | undefined>;
  claimNext(hubId: string): Promise<(DispatchedCommand & ClaimDetails) | undefined>;
  /** Resolves to undefined when the command is already settled or the state's version has moved. */
  settle(outcome: Outcome): Promise<SettledRow | undefined>;
  loadUnacked(key: {
    id: string;
    hubId: string;
  }): Promise<(DispatchedCommand & { baseVersion: number }) | undefined>;
  close(): Promise<void>;
}

/** Returns the function that combines a command with its row from `INSERT_COMMANDS`, if it has one. */
export function createInsertedLookup(
  rows: InsertedRow[],
  createdAt: Date,
): (command: NewCommand) => DispatchedCommand | undefined {
  const rowsById = new Map(rows.map(row => [row.id, row]));
  return ({ id, applianceId, userId, action, params, origin }) => {
    const row = rowsById.get(id);
    if (!row) return undefined;
    const { hubId, status, error, originName } = row;
    const request = { id, applianceId, userId, action, params, origin, originName, createdAt };
    const command = toCommand({ status, error, note: null, resultState: null, ...request });
    return { command, hubId, sentAt: createdAt, appliance: row };
  };
}

function toDispatchedCommand(row: DispatchRow): DispatchedCommand {
  return { command: toCommand(row), hubId: row.hubId, sentAt: row.sentAt, appliance: row };
}

export function createCommandStore(context: ServerContext, replicaId: string): CommandStore {
  const { clock } = context;
  const pool = createStatementPool(context);
  // An insert and a claim that overlapped could each find the same hub idle.
  const runExclusive = createMutex();

  return {
    insert: createBatcher((requests: NewCommand[][]) =>
      runExclusive(async () => {
        const now = clock.now();
        const values = [JSON.stringify(requests.flat()), now, replicaId];
        const rows = await pool.run<InsertedRow>(INSERT_COMMANDS, values);
        const findInserted = createInsertedLookup(rows, now);
        return requests.map(commands => commands.flatMap(command => findInserted(command) ?? []));
      }),
    ),

    claimNext: createBatcher((hubIds: string[]) =>
      runExclusive(async () => {
        const now = clock.now();
        const rows = await pool.run<DispatchRow & ClaimDetails>(CLAIM_COMMANDS, [
          hubIds,
          now,
          replicaId,
          addMilliseconds(now, -DURATIONS_MS.ackTimeout),
        ]);
        const rowsByHubId = new Map(rows.map(row => [row.hubId, row]));
        return hubIds.map(hubId => {
          const row = rowsByHubId.get(hubId);
          return (
            row && {
              hasAccess: row.hasAccess,
              hasSuccessor: row.hasSuccessor,
              ...toDispatchedCommand(row),
            }
          );
        });
      }),
    ),

    settle: createBatcher(async (outcomes: Outcome[]) => {
      const rows = await pool.run<SettledRow>(SETTLE_COMMANDS, [JSON.stringify(outcomes)]);
      const rowsById = new Map(rows.map(row => [row.id, row]));
      return outcomes.map(({ id }) => {
        const row = rowsById.get(id);
        // A repeated ack can put one command in a batch twice, and only one call settles it.
        rowsById.delete(id);
        return row;
      });
    }, SETTLE_CONCURRENCY),

    loadUnacked: createBatcher(async (keys: { id: string; hubId: string }[]) => {
      const rows = await pool.run<DispatchRow & { baseVersion: number }>(LOAD_UNACKED_COMMANDS, [
        keys.map(key => key.id),
        keys.map(key => key.hubId),
      ]);
      return keys.map(key => {
        const row = rows.find(({ id, hubId }) => id === key.id && hubId === key.hubId);
        return row && { baseVersion: row.baseVersion, ...toDispatchedCommand(row) };
      });
    }),

    close: pool.close,
  };
}
