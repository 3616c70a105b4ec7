import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { FlowScreen } from '../../components/FlowScreen';
import { PromptCard } from '../../components/PromptCard';
import { RemovedScreen } from '../../components/RemovedScreen';
import type { SetupParamList } from '../../navigation/params/setup';
import type { ScreenProps } from '../../navigation/types';
import { useHub } from '../../store/setup.store';
import { PairingSteps } from './PairingSteps';

const TITLE = 'Change Wi-Fi';

export function HubWifiScreen({
  navigation,
  route,
}: ScreenProps<SetupParamList, 'HubWifi'>): ReactElement {
  const hub = useHub(route.params.hubId);
  if (!hub) return <RemovedScreen title={TITLE} message="This hub was removed." />;
  return (
    <PairingSteps
      title={TITLE}
      existingHub={hub}
      renderOnlineStep={header => (
        <FlowScreen
          {...header}
          footer={<Button label="Done" onPress={() => navigation.goBack()} />}
        >
          <PromptCard
            icon="check"
            tone="success"
            title="Back online"
            message={`${hub.name} is connected, with everything as you left it.`}
          />
        </FlowScreen>
      )}
    />
  );
}
