import type { AcMode, ApplianceType, KeyRole } from '@hearthbeam/contract';
import type { Tone } from '../theme';
import type { IconName } from './Icon';

export const APPLIANCE_ICONS: Record<ApplianceType, IconName> = {
  ac: 'ac-unit',
  fan: 'air',
  tv: 'tv',
  speaker: 'speaker',
  light: 'lightbulb',
  other: 'settings-remote',
};

export const KEY_ICONS: Record<KeyRole, IconName> = {
  power: 'power-settings-new',
  powerOn: 'power',
  powerOff: 'power-off',
  volumeUp: 'volume-up',
  volumeDown: 'volume-down',
  mute: 'volume-off',
  channelUp: 'expand-less',
  channelDown: 'expand-more',
  input: 'input',
  playPause: 'play-arrow',
  speed: 'speed',
  speedUp: 'add',
  speedDown: 'remove',
  brightnessUp: 'brightness-high',
  brightnessDown: 'brightness-low',
};

export const MODE_ICONS: Record<AcMode, { icon: IconName; tone: Tone }> = {
  cool: { icon: 'ac-unit', tone: 'primary' },
  heat: { icon: 'wb-sunny', tone: 'warning' },
  dry: { icon: 'water-drop', tone: 'info' },
  fan: { icon: 'air', tone: 'success' },
  auto: { icon: 'autorenew', tone: 'neutral' },
};
