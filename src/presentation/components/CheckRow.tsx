import type { ReactElement } from 'react';
import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';

const INDICATOR_ICONS = {
  checkbox: { checked: 'check-box', unchecked: 'check-box-outline-blank' },
  radio: { checked: 'radio-button-checked', unchecked: 'radio-button-unchecked' },
} as const;

interface CheckRowProps extends Omit<ListRowProps, 'accessory'> {
  /** `mixed` is for a checkbox that stands for several others. */
  checked: boolean | 'mixed';
  onPress: () => void;
  role?: keyof typeof INDICATOR_ICONS;
}

export function CheckRow({ checked, role = 'checkbox', ...rowProps }: CheckRowProps): ReactElement {
  const icon =
    checked === 'mixed'
      ? 'indeterminate-check-box'
      : INDICATOR_ICONS[role][checked ? 'checked' : 'unchecked'];
  return (
    <ListRow
      dense
      {...rowProps}
      role={role}
      aria-checked={checked}
      accessory={<Icon name={icon} color={checked ? 'primary' : 'outline'} />}
    />
  );
}
