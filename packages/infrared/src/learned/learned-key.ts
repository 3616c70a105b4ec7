import { decodeKeyCodes } from '../keys/decode';
import { encodePress } from '../keys/encode';
import { getFieldWidth } from '../keys/protocol';
import type { Frame } from '../types';
import { parseIrCode } from './ir-code';
import { containsPress } from './same-press';

/**
 * Returns the frame for one press of a learned key. It is replayed as stored, unless its protocol
 * has a toggle bit, which follows `pressCount`, or needs more repeats than were stored.
 */
export function renderLearnedKey(irCode: string, pressCount: number): Frame {
  const stored = parseIrCode(irCode);
  const [code] = decodeKeyCodes(stored.timings);
  if (!code) return stored;
  const { timings } = encodePress(code, pressCount);
  const needsEncoding =
    getFieldWidth(code.protocol, 'toggle') > 0 || timings.length > stored.timings.length;
  return needsEncoding && containsPress(timings, stored.timings) ? { ...stored, timings } : stored;
}

/** Whether `timings` is a press of the learned key. */
export function matchesLearnedKey(irCode: string, timings: readonly number[]): boolean {
  return containsPress(timings, parseIrCode(irCode).timings);
}
