import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import type { StepProps } from './step-props';

interface RemoteOptionsProps extends Pick<StepProps, 'dispatch'> {
  disabled?: boolean;
}

export function RemoteOptions({ dispatch, disabled }: RemoteOptionsProps): ReactElement {
  return (
    <Section title="Have the original remote?">
      <Card flush>
        <ListRow
          icon="settings-remote"
          tone="success"
          title="Find it with one press"
          detail="Point the remote at the hub"
          disabled={disabled}
          onPress={() => dispatch({ type: 'stepOpened', step: { name: 'match' } })}
        />
      </Card>
      <Card flush>
        <ListRow
          icon="school"
          tone="warning"
          title="Learn"
          detail="Teach the keys one at a time"
          disabled={disabled}
          onPress={() => dispatch({ type: 'stepOpened', step: { name: 'keys' } })}
        />
      </Card>
    </Section>
  );
}
