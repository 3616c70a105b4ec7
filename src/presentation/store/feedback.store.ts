import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';
import { getErrorMessage, isSessionEndError } from '../../domain/api-error';
import { signOutEvents } from './app-events';

interface SnackbarOptions {
  action?: { label: string; onPress: () => void };
}

interface SnackbarMessage extends SnackbarOptions {
  id: number;
  text: string;
}

interface ConfirmOptions {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface FeedbackState {
  snackbar: SnackbarMessage | null;
  /** The height that the focused screen's tab bar, footer and floating button occupy. */
  snackbarOffset: number;
  /** Stays set after the answer, so that the dialog keeps its text while it fades out. */
  confirmation: ConfirmOptions | null;
  /** Set while the confirmation dialog is open. */
  resolveConfirmation: ((isConfirmed: boolean) => void) | null;
  openSheetCount: number;
}

export const useFeedbackStore = create<FeedbackState>(() => ({
  snackbar: null,
  snackbarOffset: 0,
  confirmation: null,
  resolveConfirmation: null,
  openSheetCount: 0,
}));

let lastSnackbarId = 0;

export function announceMessage(text: string): void {
  AccessibilityInfo.announceForAccessibility(text);
}

/** Shows `text` for a few seconds and announces it to screen readers. */
export function showSnackbar(text: string, options: SnackbarOptions = {}): void {
  lastSnackbarId += 1;
  useFeedbackStore.setState({ snackbar: { id: lastSnackbarId, text, ...options } });
  announceMessage(text);
}

export function hideSnackbar(): void {
  useFeedbackStore.setState({ snackbar: null });
}

export function showError(error: unknown): void {
  if (!isSessionEndError(error)) showSnackbar(getErrorMessage(error));
}

export function answerConfirmation(isConfirmed: boolean): void {
  useFeedbackStore.getState().resolveConfirmation?.(isConfirmed);
  useFeedbackStore.setState({ resolveConfirmation: null });
}

/** Opens the confirmation dialog. Resolves to whether the user confirmed. */
export function requestConfirmation(confirmation: ConfirmOptions): Promise<boolean> {
  answerConfirmation(false);
  return new Promise(resolve => {
    useFeedbackStore.setState({ confirmation, resolveConfirmation: resolve });
  });
}

/** Counts a sheet as open until the returned function is called, and hides any snackbar over it. */
export function registerOpenSheet(): () => void {
  useFeedbackStore.setState(state => ({
    openSheetCount: state.openSheetCount + 1,
    snackbar: null,
  }));
  return () => useFeedbackStore.setState(state => ({ openSheetCount: state.openSheetCount - 1 }));
}

signOutEvents.subscribe(() => {
  answerConfirmation(false);
  useFeedbackStore.setState({ snackbar: null, confirmation: null, snackbarOffset: 0 });
});
