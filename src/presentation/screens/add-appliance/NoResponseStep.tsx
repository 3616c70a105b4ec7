import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { FlowScreen } from '../../components/FlowScreen';
import { PromptCard } from '../../components/PromptCard';
import { RemoteOptions } from './RemoteOptions';
import type { StepProps } from './step-props';

interface NoResponseStepProps extends StepProps {
  /** A set whose power code worked although its second key did not. */
  powerCodeSetId: string | undefined;
}

export function NoResponseStep({
  header,
  dispatch,
  powerCodeSetId,
}: NoResponseStepProps): ReactElement {
  return (
    <FlowScreen {...header}>
      <PromptCard
        icon="search-off"
        tone="warning"
        title={powerCodeSetId ? 'Only power worked' : 'None of these worked'}
        message="Your model may use other codes. One press of its original remote can find them."
      >
        {powerCodeSetId ? (
          <Button
            label="Continue with power only"
            variant="outlined"
            onPress={() =>
              dispatch({ type: 'stepOpened', step: { name: 'details', codeSetId: powerCodeSetId } })
            }
          />
        ) : null}
      </PromptCard>
      <RemoteOptions dispatch={dispatch} />
    </FlowScreen>
  );
}
