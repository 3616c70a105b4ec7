import type { KeyRole } from '@hearthbeam/contract';
import { useState, type ReactElement } from 'react';
import { KEY_LABELS } from '../../../domain/labels';
import type { KeyDraft } from '../../../domain/setup/learned-keys';
import { SelectField } from '../../components/SelectField';
import { SelectionSheet } from '../../components/SelectionSheet';
import { getRoleAppearance } from './role-appearance';

const ROLE_DETAILS: Partial<Record<KeyRole, string>> = {
  power: 'One key for both on and off',
  speed: 'One key that steps through the speeds',
};

interface RoleFieldProps {
  role: KeyRole | null;
  roles: readonly KeyRole[];
  otherKeys: readonly KeyDraft[];
  onChange: (role: KeyRole | null) => void;
}

function describeRole(role: KeyRole | null, otherKeys: readonly KeyDraft[]): string {
  if (role === null) return 'Appears on the panel under Learned keys.';
  const replacedKey = otherKeys.find(key => key.role === role);
  return replacedKey
    ? `Takes over from “${replacedKey.label}”, which becomes an extra key.`
    : `The panel, scenes and schedules use it for “${KEY_LABELS[role]}”.`;
}

export function RoleField({ role, roles, otherKeys, onChange }: RoleFieldProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const options = [null, ...roles].map(value => ({
    ...getRoleAppearance(value),
    value,
    detail: value === null ? 'A key of its own on the panel' : ROLE_DETAILS[value],
  }));
  return (
    <>
      <SelectField
        label="Works as"
        value={getRoleAppearance(role).label}
        hint={describeRole(role, otherKeys)}
        onPress={() => setIsOpen(true)}
      />
      <SelectionSheet
        visible={isOpen}
        title="Works as"
        options={options}
        selected={role}
        searchable={false}
        onSelect={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
