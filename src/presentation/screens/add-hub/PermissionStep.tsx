import { LIMITS } from '@hearthbeam/contract';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { FlowScreen, type FlowHeader } from '../../components/FlowScreen';
import { InlineNotice } from '../../components/InlineNotice';
import { ListRow } from '../../components/ListRow';
import { PromptCard } from '../../components/PromptCard';
import { SettingsGroup } from '../../components/SettingsGroup';
import { useIsOffline } from '../../store/connection.store';
import { useOwnHome } from '../../store/homes.store';

interface PermissionStepProps {
  header: FlowHeader;
  isNewHub: boolean;
  onContinue: () => void;
}

export function PermissionStep({
  header,
  isNewHub,
  onContinue,
}: PermissionStepProps): ReactElement {
  const isOffline = useIsOffline();
  const hubCount = useOwnHome()?.hubs.length ?? 0;
  const isHomeFull = isNewHub && hubCount >= LIMITS.hubsPerHome;
  const footer = (
    <>
      {isHomeFull && (
        <InlineNotice
          tone="warning"
          message={`A home can have up to ${LIMITS.hubsPerHome} hubs. Remove one to add another.`}
        />
      )}
      <Button label="Continue" disabled={isOffline || isHomeFull} onPress={onContinue} />
    </>
  );
  return (
    <FlowScreen {...header} footer={footer}>
      <PromptCard
        icon="router"
        title="Get your hub ready"
        message="This takes about two minutes. Have your Wi-Fi password at hand."
      />
      <SettingsGroup>
        {isNewHub && (
          <ListRow
            dense
            icon="power"
            title="Plug it in"
            detail="Choose a spot with a clear view of your appliances."
          />
        )}
        <ListRow
          dense
          icon="touch-app"
          title={isNewHub ? 'Check that its light is on' : 'Hold its button for 3 seconds'}
          detail={
            isNewHub
              ? "That's pairing mode. If it's off, hold the button for 3 seconds."
              : 'When you let go, its light comes on for pairing mode.'
          }
        />
        <ListRow
          dense
          icon="bluetooth"
          title="Allow Bluetooth and location"
          detail="Your phone may ask next. They're used only to find the hub."
        />
      </SettingsGroup>
    </FlowScreen>
  );
}
