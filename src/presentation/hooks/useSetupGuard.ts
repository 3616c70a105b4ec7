import { useDiscardGuard } from './useDiscardGuard';

/** `useDiscardGuard` for a setup flow. `message` says what leaving now would mean. */
export function useSetupGuard(hasProgress: boolean, message: string): () => void {
  return useDiscardGuard(hasProgress, {
    title: 'Stop setting up?',
    message,
    confirmLabel: 'Stop',
    cancelLabel: 'Keep going',
  });
}
