import { setTimeout as sleep } from 'node:timers/promises';
import { COMMAND_ERRORS, type CommandPlan, type HubAck } from '@hearthbeam/contract';
import type { ServerContext } from '../context';
import { isConnectionError } from '../db/database';
import type { HubGateway } from '../gateway/gateway';
import { DELIVERY_RESULT_BY_ACK } from '../gateway/hub-connection';
import { describeDeliveryFailure } from '../gateway/hub-requests';
import type { AnnounceSettled } from './announcer';
import { buildMessages, parseFrameId } from './frames';
import {
  createAckedOutcome,
  createFailedOutcome,
  planDispatchedCommand,
  rebasePlan,
} from './outcomes';
import type { DispatchedCommand } from './rows';
import type { CommandStore, Outcome } from './store';

const OUTAGE_RETRY_DELAY_MS = 250;

export interface CommandExecutor {
  /** Transmits a command that is stored as `sent`, and stores its outcome. */
  executeCommand(dispatched: DispatchedCommand): Promise<void>;
  failCommand(dispatched: DispatchedCommand, error: string): Promise<void>;
  /** Settles or corrects a command from the database alone, whichever replica sent it. */
  receiveUnexpectedAck(hubId: string, ack: HubAck): Promise<void>;
}

interface ExecutorDependencies {
  gateway: HubGateway;
  store: CommandStore;
  announceSettled: AnnounceSettled;
}

/** Repeats `query` until the database is reachable, or until closing the store makes it fail. */
async function retryDuringOutage<Result>(query: () => Promise<Result>): Promise<Result> {
  for (;;) {
    try {
      return await query();
    } catch (error) {
      if (!(error instanceof Error && isConnectionError(error))) throw error;
      await sleep(OUTAGE_RETRY_DELAY_MS);
    }
  }
}

export function createCommandExecutor(
  { clock }: ServerContext,
  { gateway, store, announceSettled }: ExecutorDependencies,
): CommandExecutor {
  /** Returns false when nothing was stored. */
  async function settleCommand(
    { command, appliance }: DispatchedCommand,
    outcome: Outcome,
  ): Promise<boolean> {
    const settled = await retryDuringOutage(() => store.settle(outcome));
    if (!settled) return false;
    const { status, error, memberIds } = settled;
    const { note, resultState, endedMission } = outcome;
    announceSettled(
      { ...command, status, error, note, resultState },
      [appliance.ownerId, ...memberIds],
      endedMission,
    );
    return true;
  }

  async function failCommand(dispatched: DispatchedCommand, error: string): Promise<void> {
    await settleCommand(dispatched, createFailedOutcome(dispatched.command, error));
  }

  async function acknowledgeCommand(
    dispatched: DispatchedCommand,
    plan: CommandPlan,
  ): Promise<void> {
    if (await settleCommand(dispatched, createAckedOutcome(dispatched, plan, clock.now()))) return;
    const key = { id: dispatched.command.id, hubId: dispatched.hubId };
    const current = await retryDuringOutage(() => store.loadUnacked(key));
    if (!current) return;
    // The appliance's state changed after planning. A plan without frames can simply start again.
    if (plan.transmissions.length > 0) await acknowledgeCommand(current, rebasePlan(plan, current));
    else if (current.command.status === 'sent') await executeCommand(current);
  }

  async function executeCommand(dispatched: DispatchedCommand): Promise<void> {
    const plan = planDispatchedCommand(dispatched);
    const messages = plan && buildMessages(dispatched, plan.transmissions);
    if (!messages) return failCommand(dispatched, COMMAND_ERRORS.unsupported);
    if (messages.length === 0) return acknowledgeCommand(dispatched, plan);

    const connection = gateway.getConnection(dispatched.hubId);
    const result = await connection?.sendMessages(messages, dispatched.sentAt.getTime());
    // Without an ack the command stays `sent`, until one arrives or the sweep fails it.
    if (!result || result === 'unacknowledged') return;
    if (result === 'executed') await acknowledgeCommand(dispatched, plan);
    else await failCommand(dispatched, describeDeliveryFailure(result));
  }

  async function receiveUnexpectedAck(hubId: string, ack: HubAck): Promise<void> {
    const frame = parseFrameId(ack.id);
    if (!frame) return;
    const key = { id: frame.commandId, hubId };
    const dispatched = await retryDuringOutage(() => store.loadUnacked(key));
    if (!dispatched) return;
    const result = DELIVERY_RESULT_BY_ACK[ack.result];
    if (result !== 'executed') return failCommand(dispatched, describeDeliveryFailure(result));

    // A newer state comes from a later command or correction, which the ack must not undo.
    if (dispatched.appliance.version !== dispatched.baseVersion) return;
    const plan = planDispatchedCommand(dispatched);
    if (!plan) return;
    const transmissions = plan.transmissions.slice(0, frame.frameIndex + 1);
    const isComplete = transmissions.length === plan.transmissions.length;
    if (isComplete || dispatched.command.status === 'failed') {
      await acknowledgeCommand(dispatched, rebasePlan({ ...plan, transmissions }, dispatched));
    }
  }

  return { executeCommand, failCommand, receiveUnexpectedAck };
}
