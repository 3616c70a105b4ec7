import type { Appliance, UserAction } from '@hearthbeam/contract';
import { useMemo, type ReactElement } from 'react';
import { KEY_LABELS } from '../../../domain/labels';
import {
  createPowerAction,
  getSharedActions,
  type SharedActions,
} from '../../../domain/shared-actions';
import { ChoiceChips } from '../ChoiceChips';
import { InlineNotice } from '../InlineNotice';
import { SettingFields } from './SettingFields';

interface ActionPickerProps {
  appliances: readonly Appliance[];
  value: UserAction | null;
  /** May receive an action that `isCompleteAction` rejects. */
  onChange: (action: UserAction) => void;
}

/** Identifies the chip that an action belongs to, whatever its settings are. */
function getChoiceId(choice: UserAction): string {
  switch (choice.action) {
    case 'press':
      return `key:${choice.params.key}`;
    case 'pressLearned':
      return `learned:${choice.params.keyId}`;
    default:
      return `${choice.action}:${choice.params.power}`;
  }
}

function listChoices(shared: SharedActions): { label: string; action: UserAction }[] {
  return [
    ...shared.powerStates.map(power => ({
      label: power ? 'Power on' : 'Power off',
      action: createPowerAction(power),
    })),
    ...(shared.ac
      ? [{ label: 'Settings only', action: { action: 'set', params: {} } } as const]
      : []),
    ...shared.keys.map(key => ({
      label: KEY_LABELS[key],
      action: { action: 'press', params: { key } } as const,
    })),
    ...shared.learnedKeys.map(({ id, label }) => ({
      label,
      action: { action: 'pressLearned', params: { keyId: id } } as const,
    })),
  ];
}

/** Picks one action that every appliance in `appliances` supports. Its parent spaces the fields. */
export function ActionPicker({ appliances, value, onChange }: ActionPickerProps): ReactElement {
  const shared = useMemo(() => getSharedActions(appliances), [appliances]);
  const choices = listChoices(shared).map(choice => ({
    ...choice,
    value: getChoiceId(choice.action),
  }));
  const selectedId = value && getChoiceId(value);
  if (choices.length === 0) {
    const message =
      appliances.length === 1
        ? 'This appliance has no keys yet. Learn one on its panel.'
        : 'These appliances have no action in common. Select fewer of them.';
    return <InlineNotice message={message} />;
  }

  function selectChoice(id: string): void {
    const choice = choices.find(item => item.value === id);
    if (choice && id !== selectedId) onChange(choice.action);
  }

  return (
    <>
      <ChoiceChips
        label="Action"
        stretch={choices.length <= 3}
        options={choices}
        selected={selectedId}
        onSelect={selectChoice}
      />
      {value?.action === 'set' && value.params.power !== false && (
        <SettingFields
          shared={shared}
          type={appliances[0]?.type}
          params={value.params}
          onChange={params => onChange({ action: 'set', params })}
        />
      )}
    </>
  );
}
