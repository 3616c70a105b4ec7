import type { ReactElement } from 'react';
import type { PairingFailure } from '../../../domain/setup/pairing-state';
import { Button } from '../../components/Button';
import { FlowScreen, type FlowHeader } from '../../components/FlowScreen';
import { PromptCard, type PromptCardProps } from '../../components/PromptCard';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { getDeviceServices } from '../../store/device-services';

const FAILURE_PROMPTS: Record<PairingFailure, PromptCardProps> = {
  permission_denied: {
    icon: 'lock',
    title: 'Permission needed',
    message:
      "Hearthbeam can't find your hub without Bluetooth and, on some phones, location. Allow them in your phone's settings, where Bluetooth may be called Nearby devices.",
  },
  bluetooth_off: {
    icon: 'bluetooth-disabled',
    title: 'Bluetooth is off',
    message: 'Turn on Bluetooth on your phone, then try again.',
  },
  location_off: {
    icon: 'location-off',
    title: 'Location is off',
    message:
      "This phone finds Bluetooth devices only while Location is on. Turn it on, then try again. Hearthbeam doesn't use your position.",
  },
  no_hub_found: {
    icon: 'search-off',
    title: 'No hub found',
    message:
      'Check that the hub is plugged in and close to your phone. If its light is off, hold its button for 3 seconds to start pairing mode.',
  },
  encryption_failed: {
    icon: 'no-encryption',
    title: "Couldn't connect securely",
    message: 'Nothing was sent. Try again, and accept when your phone asks to pair with the hub.',
  },
  connection_lost: {
    icon: 'link-off',
    title: 'Lost contact with the hub',
    message: 'Stay close to it and check that its light is on, then try again.',
  },
  different_hub: {
    icon: 'swap-horiz',
    title: "That's a different hub",
    message: 'Hold the button of the hub you want to change for 3 seconds, then try again.',
  },
  pairing_expired: {
    icon: 'timer-off',
    title: 'This setup has expired',
    message: "Hold the hub's button for 3 seconds to start pairing mode, then try again.",
  },
};

interface FailureStepProps {
  header: FlowHeader;
  failure: PairingFailure;
  onRetry: () => void;
}

export function FailureStep({ header, failure, onRetry }: FailureStepProps): ReactElement {
  const [openSettings] = useAsyncAction(() => getDeviceServices().permissions.openAppSettings());
  const needsSettings = failure === 'permission_denied';
  const footer = (
    <>
      {needsSettings && <Button label="Open settings" onPress={openSettings} />}
      <Button label="Try again" variant={needsSettings ? 'outlined' : 'filled'} onPress={onRetry} />
    </>
  );
  return (
    <FlowScreen {...header} footer={footer}>
      <PromptCard tone="warning" {...FAILURE_PROMPTS[failure]} />
    </FlowScreen>
  );
}
