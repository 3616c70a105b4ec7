import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { useIsOffline } from '../../store/connection.store';

export function NoHubs({ onAddHub }: { onAddHub: () => void }): ReactElement {
  const isOffline = useIsOffline();
  return (
    <EmptyState
      icon="router"
      title="No hubs yet"
      message="A hub sends the infrared signals to the appliances in its room. Add one to start."
    >
      <Button label="Add hub" icon="add" disabled={isOffline} onPress={onAddHub} />
    </EmptyState>
  );
}
