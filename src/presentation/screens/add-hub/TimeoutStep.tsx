import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { FlowScreen, type FlowHeader } from '../../components/FlowScreen';
import { PromptCard } from '../../components/PromptCard';

interface TimeoutStepProps {
  header: FlowHeader;
  onRetry: () => void;
  onRestarted: () => void;
}

export function TimeoutStep({ header, onRetry, onRestarted }: TimeoutStepProps): ReactElement {
  const [isRestarting, setIsRestarting] = useState(false);

  // A hub that is not online cannot be told to restart, so the user does it at the hub.
  if (isRestarting) {
    return (
      <FlowScreen
        {...header}
        onBack={() => setIsRestarting(false)}
        footer={<Button label="The light is on" onPress={onRestarted} />}
      >
        <PromptCard
          icon="restart-alt"
          title="Restart the hub"
          message="Hold its button for 3 seconds, then let go. When its light comes on, you can set it up again."
        />
      </FlowScreen>
    );
  }

  const footer = (
    <>
      <Button label="Retry" onPress={onRetry} />
      <Button label="Restart hub" variant="outlined" onPress={() => setIsRestarting(true)} />
    </>
  );
  return (
    <FlowScreen {...header} footer={footer}>
      <PromptCard
        icon="cloud-off"
        tone="warning"
        title="The hub didn't come online"
        message="Check that your Wi-Fi has internet and no sign-in page, then retry. To use another network, restart the hub."
      />
    </FlowScreen>
  );
}
