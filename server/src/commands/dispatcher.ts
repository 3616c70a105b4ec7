import { setTimeout as sleep } from 'node:timers/promises';
import { COMMAND_ERRORS, SECOND_MS } from '@hearthbeam/contract';
import type { ServerContext } from '../context';
import type { HubGateway } from '../gateway/gateway';
import type { CommandExecutor } from './executor';
import type { DispatchedCommand } from './rows';
import type { CommandStore } from './store';

const SHUTDOWN_TIMEOUT_MS = 3 * SECOND_MS;

/** The work that this replica has left for one hub. The queue itself is in the database. */
interface HubWork {
  /** Commands that were stored as `sent` and have not been transmitted yet. */
  sentCommands: DispatchedCommand[];
  shouldClaim: boolean;
}

export interface Dispatcher {
  /** Transmits a command that this replica has just stored as `sent`. */
  dispatch(dispatched: DispatchedCommand): void;
  /** Makes the replica that holds the hub look for queued commands. */
  notifyQueued(hubId: string): void;
  stop(): Promise<void>;
}

interface DispatcherDependencies {
  gateway: HubGateway;
  store: CommandStore;
  executor: CommandExecutor;
}

/** Runs the commands of each hub that this replica holds, in order and one at a time. */
export function startDispatcher(
  { bus, log }: ServerContext,
  { gateway, store, executor }: DispatcherDependencies,
): Dispatcher {
  const queuedTopic = bus.openTopic<string>('commands-queued');
  const workByHubId = new Map<string, HubWork>();
  const activeRuns = new Set<Promise<void>>();
  let isStopped = false;

  async function runNextCommand(hubId: string, work: HubWork): Promise<void> {
    const sentCommand = work.sentCommands.shift();
    if (sentCommand) return executor.executeCommand(sentCommand);

    work.shouldClaim = false;
    const claimed = await store.claimNext(hubId);
    // An empty claim proves an empty queue only if no command became `sent` in the meantime.
    if (claimed?.hasSuccessor || work.sentCommands.length > 0) work.shouldClaim = true;
    if (claimed?.hasAccess) await executor.executeCommand(claimed);
    else if (claimed) await executor.failCommand(claimed, COMMAND_ERRORS.noAccess);
  }

  async function runWork(hubId: string, work: HubWork): Promise<void> {
    workByHubId.set(hubId, work);
    while (work.sentCommands.length > 0 || (work.shouldClaim && !isStopped)) {
      await runNextCommand(hubId, work).catch((error: unknown) =>
        log.warn({ err: error, hubId }, 'Dispatch failed; the sweep resumes the queue'),
      );
    }
    workByHubId.delete(hubId);
  }

  function addWork(hubId: string, sentCommand?: DispatchedCommand): void {
    const activeWork = workByHubId.get(hubId);
    const work = activeWork ?? { sentCommands: [], shouldClaim: false };
    if (sentCommand) work.sentCommands.push(sentCommand);
    else work.shouldClaim = true;
    if (activeWork) return;
    const run = runWork(hubId, work).finally(() => activeRuns.delete(run));
    activeRuns.add(run);
  }

  queuedTopic.subscribe(hubId => {
    if (gateway.getConnection(hubId)) addWork(hubId);
  });
  gateway.events.on('ready', ({ hubId }) => addWork(hubId));
  gateway.events.on('unexpectedAck', ({ hubId }, ack) => {
    executor.receiveUnexpectedAck(hubId, ack).then(
      () => addWork(hubId),
      (error: unknown) => log.warn({ err: error, hubId }, 'Storing an unexpected ack failed'),
    );
  });

  return {
    dispatch: dispatched => addWork(dispatched.hubId, dispatched),
    notifyQueued: queuedTopic.publish,
    async stop() {
      isStopped = true;
      const timeout = sleep(SHUTDOWN_TIMEOUT_MS, undefined, { ref: false });
      await Promise.race([Promise.all(activeRuns), timeout]);
    },
  };
}
