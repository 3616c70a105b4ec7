import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { useIsOffline } from '../../store/connection.store';

interface EmptyHomeProps {
  hasHub: boolean;
  onAddDevice: () => void;
}

export function EmptyHome({ hasHub, onAddDevice }: EmptyHomeProps): ReactElement {
  const isOffline = useIsOffline();
  const message = hasHub
    ? 'Your hub is set up. Now add the air conditioner, TV, fan or light that it should control.'
    : 'Add a hub, then the appliances it controls.\nInvited by family? Tap the bell to accept.';
  return (
    <EmptyState
      icon="settings-remote"
      title={hasHub ? 'No appliances yet' : 'No devices yet'}
      message={message}
    >
      <Button label="Add device" icon="add" disabled={isOffline} onPress={onAddDevice} />
    </EmptyState>
  );
}
