import type { ReactElement } from 'react';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  title?: string;
  message: string;
  onRetry?: () => void;
}

export function ErrorState({
  title = "Couldn't load this",
  message,
  onRetry,
}: ErrorStateProps): ReactElement {
  return (
    <EmptyState icon="error-outline" tone="error" title={title} message={message}>
      {onRetry && <Button label="Try again" icon="refresh" variant="tonal" onPress={onRetry} />}
    </EmptyState>
  );
}
