import { AC_MODES } from '@hearthbeam/contract';
import type { AcFrameState, AcMode } from '@hearthbeam/contract';
import type { AcMatch } from '../types';
import { getModeRange, listFanCodes, selectScale } from './capabilities';
import { hasValue, matchesAssignments, readField } from './fields';
import type { AcLayout } from './format';
import { readTemperature } from './temperature';

export type DecodedMessage = Pick<AcMatch, 'state' | 'togglesPower'>;

export function readMode(layout: AcLayout, message: Uint8Array): AcMode | undefined {
  const code = readField(message, layout.mode.field);
  const modes = AC_MODES.filter(
    mode =>
      layout.mode.codes[mode] === code || layout.modeRules?.[mode]?.fanCodes?.speeds.includes(code),
  );
  return (
    modes.findLast(mode => matchesAssignments(message, layout.modeRules?.[mode]?.fixed)) ?? modes[0]
  );
}

/** Returns null for an unknown mode, or for cool or heat without a valid temperature. */
function readSettings(layout: AcLayout, message: Uint8Array): AcFrameState | null {
  const mode = readMode(layout, message);
  if (mode === undefined) return null;
  const settings: AcFrameState = { mode };

  const scale = selectScale(layout, message);
  if (getModeRange(layout, scale, mode)) {
    const setTempC = readTemperature(message, scale);
    if (setTempC !== undefined) settings.setTempC = setTempC;
    else if (mode === 'cool' || mode === 'heat') return null;
  }
  const fanSpeed = listFanCodes(layout, mode).indexOf(readField(message, layout.fan.field));
  if (fanSpeed >= 0) settings.fanSpeed = fanSpeed;
  if (layout.swing) settings.swing = hasValue(message, layout.swing.field, layout.swing.on);
  return settings;
}

/** Returns what `message` tells the unit, or null when its values mean nothing in `layout`. */
export function decodeMessage(layout: AcLayout, message: Uint8Array): DecodedMessage | null {
  const { power } = layout;
  const settings = readSettings(layout, message);
  switch (power.kind) {
    case 'toggle':
      return (
        settings && { state: settings, togglesPower: hasValue(message, power.field, power.pressed) }
      );
    case 'offMessage':
      if (matchesAssignments(message, power.pattern)) {
        return { state: { power: false }, togglesPower: false };
      }
      break;
    case 'state':
      if (hasValue(message, power.field, power.off)) {
        return { state: { power: false, ...settings }, togglesPower: false };
      }
  }
  return settings && { state: { power: true, ...settings }, togglesPower: false };
}
