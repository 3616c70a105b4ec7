import type { KeyRole } from '@hearthbeam/contract';
import { KEY_LABELS } from '../../../domain/labels';
import { KEY_ICONS } from '../../components/appliance-icons';
import type { IconName } from '../../components/Icon';
import type { Tone } from '../../theme';

export function getRoleAppearance(role: KeyRole | null): {
  label: string;
  icon: IconName;
  tone: Tone;
} {
  return role === null
    ? { label: 'Extra key', icon: 'radio-button-checked', tone: 'warning' }
    : { label: KEY_LABELS[role], icon: KEY_ICONS[role], tone: 'primary' };
}
