import type { ReactElement, ReactNode } from 'react';
import type { CapturedPress, SetupTarget } from '../../../domain/setup/appliance-setup';
import { Button } from '../../components/Button';
import { CountdownNotice } from '../../components/CountdownNotice';
import { FlowScreen, type FlowHeader } from '../../components/FlowScreen';
import { InlineNotice } from '../../components/InlineNotice';
import { PromptCard } from '../../components/PromptCard';
import { useCapture, type CaptureState } from './useCapture';

interface ListenStepProps {
  header: FlowHeader;
  target: SetupTarget;
  /** Says which key to press. */
  title: string;
  onCaptured: (press: CapturedPress) => void;
  children?: ReactNode;
}

export function ListenStep({
  header,
  target,
  title,
  onCaptured,
  children,
}: ListenStepProps): ReactElement {
  const [state, restartCapture] = useCapture(target, onCaptured);
  const hasEnded = state.phase === 'timedOut' || state.phase === 'failed';
  return (
    <FlowScreen
      {...header}
      footer={hasEnded && <Button label="Try again" onPress={restartCapture} />}
    >
      <CapturePrompt state={state} title={title} />
      {children}
    </FlowScreen>
  );
}

function CapturePrompt({ state, title }: { state: CaptureState; title: string }): ReactElement {
  switch (state.phase) {
    case 'timedOut':
      return (
        <PromptCard
          icon="timer-off"
          tone="warning"
          title="The hub heard nothing"
          message="Hold the remote closer, aim it straight at the hub, and check its batteries. Bluetooth and radio remotes can't be learned."
        />
      );
    case 'failed':
      return (
        <PromptCard
          icon="wifi-off"
          tone="warning"
          title="The hub can't listen"
          message="Check that the hub has power and Wi-Fi and that your phone is online, then try again."
        >
          <InlineNotice tone="error" message={state.message} />
        </PromptCard>
      );
    default:
      return (
        <PromptCard
          pulsing
          icon="settings-remote"
          title={title}
          message="Point the original remote at the hub from a hand's length away, and press once."
        >
          {state.phase === 'listening' ? (
            <CountdownNotice message="Listening…" deadlineMs={state.deadlineMs} />
          ) : (
            <InlineNotice busy message="Getting the hub ready…" />
          )}
        </PromptCard>
      );
  }
}
