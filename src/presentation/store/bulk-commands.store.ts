import type { Appliance, UserAction } from '@hearthbeam/contract';
import { summarizeResults, type CommandResult } from '../../domain/commands';
import { createPowerAction, listAllOffTargets } from '../../domain/shared-actions';
import { sendToAppliances } from './commands.store';
import { createUserStore } from './create-user-store';
import { announceMessage, showSnackbar } from './feedback.store';

interface ResultSummaryState {
  /** Stays set after closing, so that the sheet keeps its content while it fades out. */
  summary: { action: UserAction; results: CommandResult[] } | null;
  isOpen: boolean;
}

export const useResultSummaryStore = createUserStore<ResultSummaryState>(() => ({
  summary: null,
  isOpen: false,
}));

function openResultSummary(action: UserAction, results: CommandResult[]): void {
  useResultSummaryStore.setState({ summary: { action, results }, isOpen: true });
  announceMessage(summarizeResults(results));
}

export function closeResultSummary(): void {
  useResultSummaryStore.setState({ isOpen: false });
}

export async function applyToAppliances(
  appliances: readonly Appliance[],
  action: UserAction,
): Promise<void> {
  openResultSummary(action, await sendToAppliances(appliances, action));
}

/** Opens the summary only if something failed, so that leaving the house takes one tap. */
export async function turnAllOff(appliances: readonly Appliance[]): Promise<void> {
  const action = createPowerAction(false);
  const results = await sendToAppliances(listAllOffTargets(appliances), action);
  if (results.some(result => result.error !== null)) openResultSummary(action, results);
  else showSnackbar('Everything is off.');
}
