import {
  COMMAND_ERRORS,
  DURATIONS_MS,
  LIMITS,
  type Command,
  type CommandTarget,
} from '@hearthbeam/contract';
import { hasErrorCode, isSessionEndError } from '../../domain/api-error';
import { isSettled, type CommandOutcome } from '../../domain/commands';
import { sleep } from '../../domain/sleep';
import { createCommands, getCommand } from '../../infrastructure/services/commands.service';
import { liveEvents, signOutEvents } from './app-events';

interface Submission {
  target: CommandTarget;
  hubId: string;
  resolve(outcome: CommandOutcome): void;
}

interface Polling {
  /** Set while consecutive polls fail. */
  retryDeadlineMs?: number;
}

let unpostedSubmissions: Submission[] = [];
let isPosting = false;
/** Filled while posting, because a live result can arrive before its command's id is known. */
const earlyResults = new Map<string, Command>();
/** By command id, in order of submission. */
const unsettledSubmissions = new Map<string, Submission>();
const polledHubIds = new Set<string>();

/**
 * Posts a command and resolves to its outcome, from the socket or by polling. Commands submitted in
 * one synchronous run share a request. If the session ends first, the promise never settles.
 */
export function submitCommand(target: CommandTarget, hubId: string): Promise<CommandOutcome> {
  if (!isPosting) {
    isPosting = true;
    void Promise.resolve().then(postSubmissions);
  }
  return new Promise(resolve => unpostedSubmissions.push({ target, hubId, resolve }));
}

/** One request at a time, so that the network cannot reorder taps. Waiting taps share the next one. */
async function postSubmissions(): Promise<void> {
  while (unpostedSubmissions.length > 0) {
    const batch = unpostedSubmissions.splice(0, LIMITS.targetsPerRequest);
    try {
      trackCommands(batch, await createCommands(batch.map(({ target }) => target)));
    } catch (error) {
      if (isSessionEndError(error)) continue;
      const message = hasErrorCode(error, 'offline') ? 'Not sent' : describeRequestError(error);
      batch.forEach(({ resolve }) => resolve({ error: message, note: null }));
    }
  }
  isPosting = false;
  earlyResults.clear();
}

function trackCommands(batch: Submission[], commands: Command[]): void {
  if (commands.length !== batch.length) {
    throw new Error(`Expected ${batch.length} commands but read ${commands.length}`);
  }
  batch.forEach((submission, index) => {
    const command = commands[index];
    if (command) unsettledSubmissions.set(command.id, submission);
  });
  publishSettled(commands.map(command => earlyResults.get(command.id) ?? command));
  for (const { hubId } of batch) {
    if (!polledHubIds.has(hubId)) void pollHub(hubId);
  }
}

function findOldestCommandId(hubId: string): string | undefined {
  for (const [commandId, submission] of unsettledSubmissions) {
    if (submission.hubId === hubId) return commandId;
  }
  return undefined;
}

async function pollHub(hubId: string): Promise<void> {
  const polling: Polling = {};
  polledHubIds.add(hubId);
  while (findOldestCommandId(hubId)) {
    await sleep(DURATIONS_MS.commandPollInterval);
    // A hub settles its commands in order, so none after the first pending one needs a request.
    let commandId = findOldestCommandId(hubId);
    while (commandId && (await pollCommand(commandId, polling))) {
      commandId = findOldestCommandId(hubId);
    }
  }
  polledHubIds.delete(hubId);
}

/** Resolves to whether the command now has an outcome. */
async function pollCommand(commandId: string, polling: Polling): Promise<boolean> {
  try {
    publishSettled([await getCommand(commandId)]);
    polling.retryDeadlineMs = undefined;
  } catch (error) {
    // A failed poll says nothing about the command, and one is usual after a change of network.
    polling.retryDeadlineMs ??= Date.now() + DURATIONS_MS.ackTimeout;
    if (isAccessError(error) || Date.now() >= polling.retryDeadlineMs) {
      reportOutcome(commandId, { error: describeRequestError(error), note: null });
    }
  }
  return !unsettledSubmissions.has(commandId);
}

/** Results that arrive over HTTP take the same path through the stores as those from the socket. */
function publishSettled(commands: Command[]): void {
  const settled = commands.filter(isSettled);
  if (settled.length > 0) liveEvents.emit(settled.map(command => ({ type: 'command', command })));
}

function isAccessError(error: unknown): boolean {
  return hasErrorCode(error, 'not_found', 'forbidden');
}

function describeRequestError(error: unknown): string {
  if (isAccessError(error)) return COMMAND_ERRORS.noAccess;
  if (hasErrorCode(error, 'rate_limited')) return 'Too many commands';
  // The command may have run. The next load of the homes shows whether it did.
  return 'Not confirmed';
}

function reportOutcome(commandId: string, outcome: CommandOutcome): void {
  unsettledSubmissions.get(commandId)?.resolve(outcome);
  unsettledSubmissions.delete(commandId);
}

liveEvents.subscribe(events => {
  for (const event of events) {
    if (event.type !== 'command') continue;
    const { id, error, note } = event.command;
    if (isPosting) earlyResults.set(id, event.command);
    reportOutcome(id, { error, note });
  }
});

signOutEvents.subscribe(() => {
  unpostedSubmissions = [];
  unsettledSubmissions.clear();
});
