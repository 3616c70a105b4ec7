import { FRAME_LIMITS } from '@hearthbeam/contract';
import { decodeKeyCodes } from '../keys/decode';
import { encodePress } from '../keys/encode';
import { getFieldWidth } from '../keys/protocol';
import { isSectionEnd } from '../timings';
import type { Frame } from '../types';
import { createFrame } from './frame-limits';
import { parseIrCode } from './ir-code';
import { containsFrame, containsPress } from './same-press';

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

/** Returns as many whole sections of a heard press as a hub can send, or null if they hold no frame. */
export function createLearnedFrame(timings: readonly number[]): Frame | null {
  const { timingCount, durationUs } = FRAME_LIMITS;
  let length = 0;
  let elapsedUs = 0;
  for (const [index, duration] of timings.slice(0, timingCount).entries()) {
    elapsedUs += duration;
    if (elapsedUs > durationUs) break;
    if (index % 2 === 0 && isSectionEnd(timings, index + 1)) length = index + 1;
  }
  const sendable = timings.slice(0, length);
  return containsFrame(sendable) ? createFrame(sendable) : null;
}
