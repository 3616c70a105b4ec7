import type { AcFrameState } from '@hearthbeam/contract';
import type { Frame } from '../types';
import { getModeRange, selectScale } from './capabilities';
import { writeComputedFields } from './checks';
import { readMode } from './decode';
import { applyAssignments, hasValue, writeField } from './fields';
import type { AcFormat, AcLayout } from './format';
import { writeTemperature } from './temperature';

/** What a message does to the unit's power. */
type Transition = 'start' | 'adjust' | 'stop';

/**
 * Writes the settings that `state` has, apart from power, and ignores those that the layout or the
 * mode lacks. Returns false for an unsupported mode, temperature or fan speed.
 */
export function writeSettings(layout: AcLayout, message: Uint8Array, state: AcFrameState): boolean {
  const { mode = readMode(layout, message), setTempC, fanSpeed } = state;
  const modeCode = mode && layout.mode.codes[mode];
  if (mode === undefined || modeCode === undefined) return false;
  writeField(message, layout.mode.field, modeCode);

  const scale = selectScale(layout, message);
  const range = getModeRange(layout, scale, mode);
  if (range && setTempC !== undefined) {
    if (!Number.isInteger(setTempC) || setTempC < range.minC || setTempC > range.maxC) return false;
    writeTemperature(message, scale, setTempC);
  }

  const { fan, swing } = layout;
  const rule = layout.modeRules?.[mode];
  if (fanSpeed !== undefined) {
    const { auto, speeds } = rule?.fanCodes ?? fan;
    const fanCode = fanSpeed === 0 ? auto : speeds[fanSpeed - 1];
    if (fanCode === undefined) return false;
    writeField(message, fan.field, fanCode);
  }

  // Written only on a change, so that "off" keeps the template's vane position.
  if (
    swing &&
    state.swing !== undefined &&
    state.swing !== hasValue(message, swing.field, swing.on)
  ) {
    writeField(message, swing.field, state.swing ? swing.on : swing.off);
  }

  applyAssignments(message, rule?.fixed);
  return true;
}

/** Writes the power key for `transition`, then the derived fields and the checks. */
export function finishMessage(format: AcFormat, message: Uint8Array, transition: Transition): void {
  const { power } = format;
  switch (power.kind) {
    case 'state':
      writeField(message, power.field, transition === 'stop' ? power.off : power.on);
      break;
    case 'toggle':
      writeField(message, power.field, transition === 'adjust' ? power.idle : power.pressed);
      break;
    case 'offMessage':
      if (transition === 'stop') applyAssignments(message, power.pattern);
  }
  writeComputedFields(message, format.derived);
  if (transition === 'start') applyAssignments(message, format.onStart);
  if (transition === 'stop') applyAssignments(message, format.onStop);
  writeComputedFields(message, format.checks);
}

function getTransition(layout: AcLayout, power: boolean | undefined, wasOn: boolean): Transition {
  if (layout.power.kind === 'toggle' && (power ?? wasOn) === wasOn) return 'adjust';
  if (power === false) return 'stop';
  return wasOn ? 'adjust' : 'start';
}

export function encodeFrame(
  format: AcFormat,
  template: Uint8Array,
  state: AcFrameState,
  wasOn: boolean,
): Frame | null {
  const message = template.slice();
  if (!writeSettings(format, message, state)) return null;
  const transition = getTransition(format, state.power, wasOn);
  finishMessage(format, message, transition);
  const wires = { start: format.startWire, adjust: format.wire, stop: format.stopWire };
  return (wires[transition] ?? format.wire).writeFrame(message);
}
