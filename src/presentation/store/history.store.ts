import type { Command } from '@hearthbeam/contract';
import { getErrorMessage, isSessionEndError } from '../../domain/api-error';
import { mergeHistory } from '../../domain/commands';
import { listApplianceHistory } from '../../infrastructure/services/commands.service';
import { liveEvents } from './app-events';
import { createUserStore } from './create-user-store';

interface History {
  /** Newest first. Before `isLoaded`, only the commands that arrived as live events. */
  commands: Command[];
  isLoaded: boolean;
  error: string | null;
}

const INITIAL_HISTORY: History = { commands: [], isLoaded: false, error: null };

/** By appliance id, for the appliances whose panel has been opened. */
const useHistoryStore = createUserStore<Partial<Record<string, History>>>(() => ({}));

export function useHistory(applianceId: string): History {
  return useHistoryStore(histories => histories[applianceId] ?? INITIAL_HISTORY);
}

function updateHistory(applianceId: string, { commands = [], ...status }: Partial<History>): void {
  useHistoryStore.setState(({ [applianceId]: history = INITIAL_HISTORY }) => ({
    [applianceId]: { ...history, ...status, commands: mergeHistory(history.commands, commands) },
  }));
}

export async function loadHistory(applianceId: string): Promise<void> {
  updateHistory(applianceId, { error: null });
  try {
    updateHistory(applianceId, {
      commands: await listApplianceHistory(applianceId),
      isLoaded: true,
    });
  } catch (error) {
    if (!isSessionEndError(error)) updateHistory(applianceId, { error: getErrorMessage(error) });
  }
}

liveEvents.subscribe(events => {
  for (const event of events) {
    if (event.type === 'command' && useHistoryStore.getState()[event.command.applianceId]) {
      updateHistory(event.command.applianceId, { commands: [event.command] });
    }
  }
});
