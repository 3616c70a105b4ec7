import type { Appliance, Command } from '@hearthbeam/contract';

const HISTORY_LENGTH = 20;

/** `error` is null when the hub acknowledged the command. */
export type CommandOutcome = Pick<Command, 'error' | 'note'>;

export interface CommandResult extends CommandOutcome {
  appliance: Appliance;
}

export function isSettled(command: Command): boolean {
  return command.status === 'acked' || command.status === 'failed';
}

/** "2 succeeded" or "2 succeeded, 1 failed". */
export function summarizeResults(results: readonly Pick<Command, 'error'>[]): string {
  const failureCount = results.filter(result => result.error !== null).length;
  const successCount = results.length - failureCount;
  return [
    successCount > 0 && `${successCount} succeeded`,
    failureCount > 0 && `${failureCount} failed`,
  ]
    .filter(Boolean)
    .join(', ');
}

/** Merges two newest-first lists. A command that is known to have settled never becomes pending again. */
export function mergeHistory(known: readonly Command[], incoming: readonly Command[]): Command[] {
  const commands = new Map(incoming.map(command => [command.id, command]));
  for (const command of known) {
    const update = commands.get(command.id);
    if (!update || (isSettled(command) && !isSettled(update))) commands.set(command.id, command);
  }
  return [...commands.values()]
    .sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt))
    .slice(0, HISTORY_LENGTH);
}
