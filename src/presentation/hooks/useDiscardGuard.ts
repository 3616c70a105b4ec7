import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { requestConfirmation } from '../store/feedback.store';

const DISCARD_PROMPT = {
  title: 'Discard changes?',
  message: "What you entered here hasn't been saved.",
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  isDestructive: true,
};

/** Resolves to whether the user agreed to lose their input. */
export function confirmDiscard(prompt?: Partial<typeof DISCARD_PROMPT>): Promise<boolean> {
  return requestConfirmation({ ...DISCARD_PROMPT, ...prompt });
}

/**
 * Asks before the screen is left while `hasChanges`. Returns the function that disables the guard:
 * call it after a successful save, before navigating.
 */
export function useDiscardGuard(
  hasChanges: boolean,
  prompt?: Partial<typeof DISCARD_PROMPT>,
): () => void {
  const navigation = useNavigation();
  const isDisabledRef = useRef(false);

  usePreventRemove(hasChanges, ({ data }) => {
    if (isDisabledRef.current) {
      navigation.dispatch(data.action);
      return;
    }
    void confirmDiscard(prompt).then(isConfirmed => {
      if (isConfirmed) navigation.dispatch(data.action);
    });
  });

  return useCallback(() => {
    isDisabledRef.current = true;
  }, []);
}
