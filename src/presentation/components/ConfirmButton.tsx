import type { ComponentProps, ReactElement } from 'react';
import { useAsyncAction } from '../hooks/useAsyncAction';
import { useIsOffline } from '../store/connection.store';
import { requestConfirmation, showSnackbar } from '../store/feedback.store';
import { Button } from './Button';

interface ConfirmButtonProps extends Pick<
  ComponentProps<typeof Button>,
  'label' | 'accessibilityLabel' | 'variant' | 'destructive' | 'style'
> {
  question: string;
  consequence: string;
  onConfirm: () => Promise<void>;
  successMessage: string;
}

/** Asks before a server change that cannot be undone, then shows its progress and result. */
export function ConfirmButton({
  question,
  consequence,
  onConfirm,
  successMessage,
  ...buttonProps
}: ConfirmButtonProps): ReactElement {
  const isOffline = useIsOffline();
  const [applyChange, isApplying] = useAsyncAction(async () => {
    await onConfirm();
    showSnackbar(successMessage);
  });

  async function confirmChange(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: question,
      message: consequence,
      confirmLabel: buttonProps.label,
      isDestructive: true,
    });
    if (isConfirmed) applyChange();
  }

  return (
    <Button
      variant="text"
      compact
      destructive
      {...buttonProps}
      loading={isApplying}
      disabled={isOffline}
      onPress={() => void confirmChange()}
    />
  );
}
