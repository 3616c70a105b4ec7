import type { AcMode, Appliance, ApplianceType, KeyRole } from '@hearthbeam/contract';

export const APPLIANCE_TYPE_LABELS: Record<ApplianceType, string> = {
  ac: 'Air conditioner',
  fan: 'Fan',
  tv: 'TV',
  speaker: 'Speaker',
  light: 'Light',
  other: 'Other',
};

export const MODE_LABELS: Record<AcMode, string> = {
  cool: 'Cool',
  heat: 'Heat',
  dry: 'Dry',
  fan: 'Fan',
  auto: 'Auto',
};

export const KEY_LABELS: Record<KeyRole, string> = {
  power: 'Power',
  powerOn: 'Power on',
  powerOff: 'Power off',
  volumeUp: 'Volume up',
  volumeDown: 'Volume down',
  mute: 'Mute',
  channelUp: 'Channel up',
  channelDown: 'Channel down',
  input: 'Input',
  playPause: 'Play/pause',
  speed: 'Next speed',
  speedUp: 'Faster',
  speedDown: 'Slower',
  brightnessUp: 'Brighter',
  brightnessDown: 'Dimmer',
};

export function getLevelLabel(type: ApplianceType | undefined): string {
  return type === 'light' ? 'Brightness' : 'Speed';
}

const SPEED_NAMES_BY_COUNT: Partial<Record<number, string[]>> = {
  2: ['Low', 'High'],
  3: ['Low', 'Medium', 'High'],
};

/** Names two or three manual speeds, and numbers any other count from 1. */
export function getFanSpeedLabel(fanSpeed: number, fanSpeeds: readonly number[] = []): string {
  if (fanSpeed === 0) return 'Auto';
  const manualSpeeds = fanSpeeds.filter(speed => speed > 0);
  const index = manualSpeeds.indexOf(fanSpeed);
  if (index === -1) return String(fanSpeed);
  return SPEED_NAMES_BY_COUNT[manualSpeeds.length]?.[index] ?? String(index + 1);
}

/** `appliance` is undefined once it is deleted or revoked. */
export function getApplianceLabel(appliance: Appliance | undefined): string {
  return appliance?.name ?? 'Unavailable appliance';
}
