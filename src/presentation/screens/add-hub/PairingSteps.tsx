import type { Hub } from '@hearthbeam/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { getPairingStepNumber, PAIRING_STEP_COUNT } from '../../../domain/setup/pairing-state';
import { CountdownNotice } from '../../components/CountdownNotice';
import { FlowScreen, type FlowHeader } from '../../components/FlowScreen';
import { InlineNotice } from '../../components/InlineNotice';
import { PromptCard } from '../../components/PromptCard';
import { useSetupGuard } from '../../hooks/useSetupGuard';
import { FailureStep } from './FailureStep';
import { PermissionStep } from './PermissionStep';
import { ScanStep } from './ScanStep';
import { TimeoutStep } from './TimeoutStep';
import { usePairing } from './usePairing';
import { WifiStep } from './WifiStep';

interface PairingStepsProps {
  title: string;
  /** Set to change this hub's Wi-Fi instead of adding a hub. */
  existingHub?: Hub;
  renderOnlineStep: (header: FlowHeader, hub: Hub) => ReactElement;
}

/** The steps that adding a hub and changing its Wi-Fi share. */
export function PairingSteps({
  title,
  existingHub,
  renderOnlineStep,
}: PairingStepsProps): ReactElement {
  const { flow, state, wifiForm } = usePairing(existingHub);
  const navigation = useNavigation();
  const stepNumber = getPairingStepNumber(state);
  const hasProgress = wifiForm.formState.isDirty;
  useSetupGuard(
    hasProgress && state.phase !== 'online',
    "The hub isn't connected yet. You'll have to start again to finish.",
  );

  const scanForHubs = (): void => flow.scanForHubs();
  const returnToStart = (): void => flow.returnToStart();
  const progress = { stepNumber, stepCount: PAIRING_STEP_COUNT };
  const header: FlowHeader = { title, progress, onCancel: () => navigation.goBack() };

  switch (state.phase) {
    case 'permission':
      return (
        <PermissionStep
          isNewHub={!existingHub}
          header={{ title, progress }}
          onContinue={scanForHubs}
        />
      );
    case 'failed':
      return (
        <FailureStep
          header={{ ...header, onBack: returnToStart }}
          failure={state.failure}
          onRetry={scanForHubs}
        />
      );
    case 'scanning':
      return (
        <ScanStep
          header={{ ...header, onBack: returnToStart }}
          hubs={state.hubs}
          isScanning={state.isScanning}
          onSelect={hub => flow.connectToHub(hub.deviceId)}
          onRescan={scanForHubs}
        />
      );
    case 'connecting':
      return (
        <FlowScreen {...header} onBack={scanForHubs}>
          <PromptCard
            pulsing
            icon="bluetooth"
            title="Connecting to the hub"
            message="If your phone asks to pair with it, accept."
          />
        </FlowScreen>
      );
    case 'authorizing':
      return (
        <FlowScreen {...header} onBack={scanForHubs}>
          <PromptCard
            pulsing
            icon="touch-app"
            title={state.isRenewal ? "Press the hub's button again" : "Press the hub's button"}
            message={
              state.isRenewal
                ? 'The hub stopped waiting. One short press continues where you left off.'
                : 'One short press confirms that this hub is yours. Its light starts to blink.'
            }
          >
            <InlineNotice busy message="Waiting for the button…" />
          </PromptCard>
        </FlowScreen>
      );
    case 'wifi':
      return (
        <WifiStep
          header={{ ...header, onBack: scanForHubs }}
          form={wifiForm}
          networks={state.networks}
          onRescan={() => flow.rescanNetworks()}
          onSubmit={credentials => flow.sendCredentials(credentials)}
        />
      );
    case 'sending':
      return (
        <FlowScreen {...header}>
          <PromptCard
            pulsing
            icon="wifi"
            title="Sending your Wi-Fi details"
            message="They go straight to the hub over encrypted Bluetooth, and nowhere else."
          >
            <InlineNotice busy message={`Joining “${state.ssid}”…`} />
          </PromptCard>
        </FlowScreen>
      );
    case 'waiting':
      return (
        <FlowScreen {...header}>
          <PromptCard
            pulsing
            icon="router"
            title="Almost there"
            message="The hub has joined your Wi-Fi and is restarting. Keep it plugged in."
          >
            <CountdownNotice
              message="Waiting for it to come online…"
              deadlineMs={state.deadlineMs}
            />
          </PromptCard>
        </FlowScreen>
      );
    case 'timedOut':
      return (
        <TimeoutStep
          header={header}
          onRetry={() => flow.waitUntilOnline()}
          onRestarted={scanForHubs}
        />
      );
    case 'online':
      return renderOnlineStep({ title, progress }, state.hub);
  }
}
