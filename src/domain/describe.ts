import {
  hasLevelControl,
  planCommand,
  type Appliance,
  type ApplianceSettings,
  type Command,
  type CommandAction,
  type routes,
  type RouteResponse,
  type SetParams,
} from '@hearthbeam/contract';
import { formatList, formatTemperature, type TemperatureUnit } from './format-text';
import { getFanSpeedLabel, getLevelLabel, KEY_LABELS, MODE_LABELS } from './labels';
import { getEffectiveFanSpeed } from './shared-actions';

/** "On · Cool · 24 °C", "On · Speed 2" or "Off". */
export function describeState(
  appliance: Appliance,
  settings: ApplianceSettings,
  unit: TemperatureUnit,
): string {
  const { power, mode, setTempC, level } = settings;
  if (!power) return 'Off';
  return [
    'On',
    mode && MODE_LABELS[mode],
    setTempC !== null && formatTemperature(setTempC, unit),
    level !== null && hasLevelControl(appliance) && `${getLevelLabel(appliance.type)} ${level}`,
  ]
    .filter(Boolean)
    .join(' · ');
}

/** "Raised from 24 °C." for an air conditioner that is taking part in a mission. */
export function describeMissionAdjustment(appliance: Appliance, unit: TemperatureUnit): string {
  const { setTempC } = appliance.state;
  const restore = { action: 'mission', params: { adjustment: null } } as const;
  const storedTempC = planCommand(appliance, appliance.state, restore, 'mission')?.settings
    .setTempC;
  if (!storedTempC || !setTempC || storedTempC === setTempC) return 'Already at its limit.';
  return `${setTempC > storedTempC ? 'Raised' : 'Lowered'} from ${formatTemperature(storedTempC, unit)}.`;
}

function describeSettings(
  params: SetParams,
  appliance: Appliance | undefined,
  unit: TemperatureUnit,
  verb: 'Turn' | 'Turned',
  resultMode = params.mode,
): string {
  const { power, mode, setTempC, swing, level } = params;
  const ac = appliance?.capabilities.ac;
  const fanSpeed =
    ac && params.fanSpeed !== undefined
      ? getEffectiveFanSpeed(ac, resultMode, params.fanSpeed)
      : params.fanSpeed;
  const text = [
    power !== undefined && `${verb} ${power ? 'on' : 'off'}`,
    mode === 'fan' ? 'fan only' : mode,
    setTempC !== undefined && formatTemperature(setTempC, unit),
    fanSpeed !== undefined && `fan ${getFanSpeedLabel(fanSpeed, ac?.fanSpeeds).toLowerCase()}`,
    swing !== undefined && `swing ${swing ? 'on' : 'off'}`,
    level !== undefined && `${getLevelLabel(appliance?.type).toLowerCase()} ${level}`,
  ]
    .filter(Boolean)
    .join(', ');
  if (!text && params.fanSpeed !== undefined) return 'Fan speed saved for other modes';
  return power === undefined ? `Set to ${text}` : text;
}

/** "Turn on, cool, 24 °C" or "Volume up". `appliance` is undefined once it is deleted or revoked. */
export function describeAction(
  command: CommandAction,
  appliance: Appliance | undefined,
  unit: TemperatureUnit,
): string {
  switch (command.action) {
    case 'set':
      return describeSettings(command.params, appliance, unit, 'Turn');
    case 'press':
      return KEY_LABELS[command.params.key];
    case 'pressLearned':
      return (
        appliance?.learnedKeys.find(key => key.id === command.params.keyId)?.label ?? 'Removed key'
      );
    case 'mark':
      return `Marked as ${command.params.power ? 'on' : 'off'}`;
    case 'mission':
      return command.params.adjustment ? 'Eased off' : 'Restored';
  }
}

/** A history entry. An acknowledged command reports the values that were sent, after clamping. */
export function describeCommand(
  command: Command,
  appliance: Appliance,
  unit: TemperatureUnit,
): string {
  const { resultState } = command;
  if (resultState && command.action === 'set') {
    const params = { ...command.params };
    if (params.setTempC !== undefined) params.setTempC = resultState.setTempC ?? params.setTempC;
    if (params.level !== undefined) params.level = resultState.level ?? params.level;
    return describeSettings(params, appliance, unit, 'Turned', resultState.mode ?? undefined);
  }
  const text = describeAction(command, appliance, unit);
  return command.action === 'mission' && resultState?.setTempC
    ? `${text} to ${formatTemperature(resultState.setTempC, unit)}`
    : text;
}

/** Who or what sent `command`, as seen by the user with the id `viewerId`. */
export function describeOrigin(command: Command, viewerId: string | undefined): string {
  switch (command.origin) {
    case 'user':
      return command.userId === viewerId ? 'You' : (command.originName ?? 'A member');
    case 'scene':
      return `Scene${quoteName(command.originName)}`;
    case 'schedule':
      return `Schedule${quoteName(command.originName)}`;
    case 'mission':
      return 'Energy mission';
    case 'remote':
      return 'Original remote';
  }
}

function quoteName(name: string | null): string {
  return name ? ` “${name}”` : '';
}

function listNamed(noun: string, names: string[]): string {
  return `the ${noun}${names.length > 1 ? 's' : ''} ${formatList(names.map(name => `“${name}”`))}`;
}

/** The text of the confirmation that precedes deleting an appliance. */
export function describeDeletion({
  memberEmails,
  sceneNames,
  scheduleNames,
}: RouteResponse<typeof routes.getApplianceDependents>): string {
  return [
    "Its history and learned keys are deleted with it. This can't be undone.",
    sceneNames.length > 0 && `It will be removed from ${listNamed('scene', sceneNames)}.`,
    scheduleNames.length > 0 &&
      `It will no longer be controlled by ${listNamed('schedule', scheduleNames)}.`,
    memberEmails.length > 0 && `${formatList(memberEmails)} will lose access to it.`,
  ]
    .filter(Boolean)
    .join('\n\n');
}
