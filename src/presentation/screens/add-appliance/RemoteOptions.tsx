import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import type { StepProps } from './step-props';

const OPTIONS = [
  {
    name: 'match',
    icon: 'settings-remote',
    tone: 'success',
    title: 'Find it with one press',
    detail: 'Point the remote at the hub',
  },
  {
    name: 'keys',
    icon: 'school',
    tone: 'warning',
    title: 'Learn',
    detail: 'Teach the keys one at a time',
  },
] as const;

interface RemoteOptionsProps extends Pick<StepProps, 'dispatch'> {
  disabled?: boolean;
}

export function RemoteOptions({ dispatch, disabled }: RemoteOptionsProps): ReactElement {
  return (
    <Section title="Have the original remote?">
      {OPTIONS.map(({ name, ...rowProps }) => (
        <Card key={name} flush>
          <ListRow
            {...rowProps}
            disabled={disabled}
            onPress={() => dispatch({ type: 'stepOpened', step: { name } })}
          />
        </Card>
      ))}
    </Section>
  );
}
