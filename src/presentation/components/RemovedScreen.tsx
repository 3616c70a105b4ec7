import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

/** Replaces a screen whose subject was deleted, for example on another phone. */
export function RemovedScreen({
  title,
  message,
}: {
  title: string;
  message: string;
}): ReactElement {
  const navigation = useNavigation();
  return (
    <Screen title={title}>
      <EmptyState icon="link-off" tone="neutral" title="No longer available" message={message}>
        <Button label="Go back" variant="tonal" onPress={() => navigation.goBack()} />
      </EmptyState>
    </Screen>
  );
}
