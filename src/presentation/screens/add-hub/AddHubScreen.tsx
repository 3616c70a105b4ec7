import type { ReactElement } from 'react';
import { NameHubStep } from './NameHubStep';
import { PairingSteps } from './PairingSteps';

export function AddHubScreen(): ReactElement {
  return (
    <PairingSteps
      title="Add hub"
      renderOnlineStep={(header, hub) => <NameHubStep header={header} hubId={hub.id} />}
    />
  );
}
