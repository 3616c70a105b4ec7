import {
  COMMAND_ERRORS,
  DURATIONS_MS,
  planCommand,
  type Command,
  type CommandAction,
  type CommandPlan,
} from '@hearthbeam/contract';
import { nanoid } from 'nanoid';
import { canAccess, requireById } from '../access';
import type { FakeState, StoredAppliance, StoredCommand, StoredHub } from '../state';

type Sender = Pick<StoredCommand, 'userId' | 'origin' | 'originName' | 'clientId'>;

export function isPending({ status }: Command): boolean {
  return status === 'queued' || status === 'sent';
}

function failCommand(command: Command, error: string): void {
  Object.assign(command, { status: 'failed', error });
}

function acknowledgeCommand(
  state: FakeState,
  command: Command,
  appliance: StoredAppliance,
  plan: CommandPlan,
): void {
  appliance.state = {
    ...plan.settings,
    applianceId: appliance.id,
    version: appliance.state.version + 1,
    updatedAt: state.getTimestamp(),
    source: command.origin === 'remote' ? 'user' : command.origin,
  };
  Object.assign(command, {
    status: 'acked',
    note: plan.note ?? null,
    resultState: appliance.state,
  });
}

function advanceCommand(state: FakeState, hub: StoredHub, command: StoredCommand): void {
  if (command.status === 'queued' && hub.status !== 'online') {
    return failCommand(command, COMMAND_ERRORS.hubOffline);
  }
  const appliance = requireById(state.appliances, command.applianceId);
  const plan = planCommand(appliance, appliance.state, command, command.origin);
  if (!plan) return failCommand(command, COMMAND_ERRORS.unsupported);

  const nowMs = state.clock.now().getTime();
  command.status = 'sent';
  command.sentAtMs ??= nowMs;
  const waitedMs = Math.min(nowMs - command.sentAtMs, DURATIONS_MS.ackTimeout);
  const hasAck = hub.status === 'online' && !hub.dropsAcks && waitedMs >= hub.ackDelayMs;
  if (hasAck || plan.transmissions.length === 0)
    acknowledgeCommand(state, command, appliance, plan);
  else if (waitedMs === DURATIONS_MS.ackTimeout) failCommand(command, COMMAND_ERRORS.noResponse);
}

/** A hub sends one command at a time, and a missed ack also fails the commands behind it. */
function advanceHubQueue(state: FakeState, hub: StoredHub): void {
  const queue = state.commands
    .filter(isPending)
    .filter(command => requireById(state.appliances, command.applianceId).hubId === hub.id);
  let hasMissedAck = false;
  for (const command of queue) {
    if (hasMissedAck) failCommand(command, COMMAND_ERRORS.noResponse);
    else advanceCommand(state, hub, command);
    if (isPending(command)) return;
    hasMissedAck = command.error === COMMAND_ERRORS.noResponse;
  }
}

export function advanceCommands(state: FakeState): void {
  for (const command of state.commands.filter(isPending)) {
    if (!canAccess(state, command.userId, command.applianceId)) {
      failCommand(command, COMMAND_ERRORS.noAccess);
    }
  }
  for (const hub of state.hubs) advanceHubQueue(state, hub);
}

/** Stores a queued command. The returned object is updated in place as it advances. */
export function enqueueCommand(
  state: FakeState,
  target: CommandAction & { applianceId: string },
  sender: Sender,
): Command {
  const command: StoredCommand = {
    ...target,
    ...sender,
    id: nanoid(),
    status: 'queued',
    error: null,
    note: null,
    resultState: null,
    createdAt: state.getTimestamp(),
  };
  state.commands.push(command);
  return command;
}
