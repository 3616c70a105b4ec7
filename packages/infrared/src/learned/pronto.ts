import type { Frame } from '../types';
import { createFrame, IrCodeError } from './frame-limits';

/** The second word is the carrier period, in ticks of this length. */
const PRONTO_TICK_US = 0.241246;
const HEADER_WORD_COUNT = 4;
const RAW_MODULATED_FORMAT = 0;

/** Whether `compactText`, which has no separators, starts with one of Pronto's format words. */
export function isPronto(compactText: string): boolean {
  return /^(0000|0100|500[01]|600[01]|7000|8000|900[\da-f])0[0-2]/i.test(compactText);
}

/** Returns the once-only sequence followed by one repeat sequence. */
export function parsePronto(compactText: string): Frame {
  if (!/^[\da-f]+$/i.test(compactText) || compactText.length % 4 !== 0) {
    throw new IrCodeError(
      'A Pronto code has only groups of four characters, 0–9 and A–F. Copy it again.',
    );
  }
  const words = (compactText.match(/.{4}/g) ?? []).map(word => parseInt(word, 16));
  const [format, periodTicks = 0, oncePairCount = 0, repeatPairCount = 0, ...cycleCounts] = words;
  if (format !== RAW_MODULATED_FORMAT || periodTicks === 0) {
    throw new IrCodeError(
      "That kind of Pronto code can't be sent. Use the long form, which starts with 0000 and a frequency.",
    );
  }
  const expectedCount = HEADER_WORD_COUNT + 2 * (oncePairCount + repeatPairCount);
  if (words.length !== expectedCount) {
    throw new IrCodeError(
      `That Pronto code should have ${expectedCount} groups but has ${words.length}. Copy exactly one whole code.`,
    );
  }
  const periodUs = periodTicks * PRONTO_TICK_US;
  return createFrame(
    cycleCounts.map(count => Math.round(count * periodUs)),
    Math.round(1e6 / periodUs),
  );
}
