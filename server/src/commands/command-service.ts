import type { Command } from '@hearthbeam/contract';
import { CompiledQuery } from 'kysely';
import { nanoid } from 'nanoid';
import type { ServerContext } from '../context';
import type { HubGateway } from '../gateway/gateway';
import { createAnnouncer } from './announcer';
import { startDispatcher } from './dispatcher';
import { createCommandExecutor } from './executor';
import { recordHeardAction } from './heard-actions';
import { registerCommandRoutes } from './routes';
import { toRefusedCommand, type DispatchedCommand, type NewCommand } from './rows';
import { INSERT_COMMANDS } from './statements';
import { createCommandStore, createInsertedLookup, type InsertedRow } from './store';
import { startSweep } from './sweep';
import type { CommandService, SettledListener } from './types';

export function startCommandService(
  context: ServerContext,
  { gateway }: { gateway: HubGateway },
): CommandService {
  const { replicaId } = gateway;
  const settledListeners: SettledListener[] = [];
  const announceSettled = createAnnouncer(context, settledListeners);
  const store = createCommandStore(context, replicaId);
  const executor = createCommandExecutor(context, { gateway, store, announceSettled });
  const dispatcher = startDispatcher(context, { gateway, store, executor });

  /** Starts commands whose insertion has been committed. */
  function startCommands(inserted: readonly DispatchedCommand[]): void {
    const queuedHubIds = new Set<string>();
    for (const dispatched of inserted) {
      const { command, hubId, appliance } = dispatched;
      if (command.status === 'sent') dispatcher.dispatch(dispatched);
      else if (command.status === 'queued') queuedHubIds.add(hubId);
      else announceSettled(command, [appliance.ownerId]);
    }
    for (const hubId of queuedHubIds) dispatcher.notifyQueued(hubId);
  }

  async function submitCommands(commands: NewCommand[]): Promise<Command[]> {
    const inserted = (await store.insert(commands)) ?? [];
    startCommands(inserted);
    return inserted.map(({ command }) => command);
  }

  startSweep(context, { replicaId, dispatcher, announceSettled });
  registerCommandRoutes(context, submitCommands);

  return {
    async enqueue(transaction, requests) {
      if (requests.length === 0) return [];
      const now = context.clock.now();
      const commands = requests.map(request => ({ ...request, id: nanoid() }));
      // No replica id is passed, so every command is queued and is planned only after the commit.
      const { rows } = await transaction.db.executeQuery<InsertedRow>(
        CompiledQuery.raw(INSERT_COMMANDS.text, [JSON.stringify(commands), now, null]),
      );
      const findInserted = createInsertedLookup(rows, now);
      const inserted = commands.map(findInserted);
      transaction.afterCommit(() => startCommands(inserted.filter(entry => entry !== undefined)));
      return commands.map(
        (command, index) => inserted[index]?.command ?? toRefusedCommand(command, now),
      );
    },
    onSettled: listener => settledListeners.push(listener),
    recordHeardAction: (applianceId, action) =>
      recordHeardAction(context, announceSettled, applianceId, action),
    async close() {
      await dispatcher.stop();
      await store.close();
    },
  };
}
