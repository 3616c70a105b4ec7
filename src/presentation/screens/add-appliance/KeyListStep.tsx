import { LIMITS, type KeyRole } from '@hearthbeam/contract';
import type { ReactElement } from 'react';
import { KEY_LABELS } from '../../../domain/labels';
import { COMMON_ROLES, type KeyDraft } from '../../../domain/setup/learned-keys';
import { KEY_ICONS } from '../../components/appliance-icons';
import { Button } from '../../components/Button';
import { FlowScreen } from '../../components/FlowScreen';
import { Section } from '../../components/Section';
import { StepHeading } from '../../components/StepHeading';
import { Tile } from '../../components/Tile';
import { TileGrid } from '../../components/TileGrid';
import type { StepProps } from './step-props';

interface KeyListStepProps extends StepProps {
  learnedKeys: readonly KeyDraft[];
}

export function KeyListStep({
  header,
  target,
  dispatch,
  learnedKeys,
}: KeyListStepProps): ReactElement {
  const hasKeys = learnedKeys.length > 0;
  const missingRoles = COMMON_ROLES[target.type].filter(
    role => !learnedKeys.some(key => key.role === role),
  );

  function learnKey(role: KeyRole | null): void {
    dispatch({ type: 'stepOpened', step: { name: 'learnKey', role } });
  }

  const footer = (
    <Button
      label="Continue"
      disabled={!hasKeys}
      onPress={() => dispatch({ type: 'stepOpened', step: { name: 'details', codeSetId: null } })}
    />
  );
  return (
    <FlowScreen {...header} hasChanges={hasKeys} footer={footer}>
      <StepHeading
        title="Learn its keys"
        message="Choose a key, then press it on the original remote. One is enough to start, and you can add more later."
      />
      {learnedKeys.length < LIMITS.learnedKeysPerAppliance && (
        <TileGrid columns={3}>
          {missingRoles.map(role => (
            <Tile
              key={role}
              icon={KEY_ICONS[role]}
              label={KEY_LABELS[role]}
              aria-label={`Learn ${KEY_LABELS[role]}`}
              onPress={() => learnKey(role)}
            />
          ))}
          <Tile icon="add" tone="neutral" label="Extra key" onPress={() => learnKey(null)} />
        </TileGrid>
      )}
      {hasKeys && (
        <Section title="Learned" note="Tap one to try or change it">
          <TileGrid columns={3}>
            {learnedKeys.map((key, index) => (
              <Tile
                key={index}
                icon="check"
                tone="success"
                label={key.label}
                aria-label={`Edit ${key.label}`}
                onPress={() =>
                  dispatch({ type: 'stepOpened', step: { name: 'editKey', index, key } })
                }
              />
            ))}
          </TileGrid>
        </Section>
      )}
    </FlowScreen>
  );
}
