import type { Frame } from '../types';
import { isBroadlink, parseBroadlink } from './broadlink';
import { createFrame, IrCodeError } from './frame-limits';
import { isPronto, parsePronto } from './pronto';

/** What surrounds and separates the parts of a code copied from JSON, YAML, C or a log. */
const SEPARATORS = /[\s,;"'`“”‘’[\]{}()\u200b]+/u;

function parseRawTimings(tokens: string[]): Frame {
  const carrierHz = /^(\d+)hz$/i.exec(tokens[0] ?? '')?.[1];
  const numbers = carrierHz ? tokens.slice(1) : tokens;
  const invalidToken = numbers.find(token => !/^[+-]?\d+$/.test(token));
  if (invalidToken !== undefined) {
    throw new IrCodeError(
      `“${[...invalidToken].slice(0, 20).join('')}” isn't part of a code. Paste only Pronto hex, Broadlink base64 or timings in whole microseconds.`,
    );
  }
  const durations = numbers.map(Number);
  const isSigned = durations.some(duration => duration < 0);
  // A signed capture may start with the silence before the press.
  const timings = (durations[0] ?? 0) < 0 ? durations.slice(1) : durations;
  if (isSigned && timings.some((duration, index) => duration < 0 !== (index % 2 === 1))) {
    throw new IrCodeError(
      'Positive and negative timings must alternate. Check that none is missing.',
    );
  }
  return createFrame(timings.map(Math.abs), carrierHz ? Number(carrierHz) : undefined);
}

/**
 * Reads Pronto hex, Broadlink base64, raw timings in microseconds, or the output of `formatIrCode`.
 * Throws `IrCodeError` for anything else, and for a frame that a hub cannot send.
 */
export function parseIrCode(text: string): Frame {
  const tokens = text
    .normalize('NFKC')
    .replaceAll('\u2212', '-')
    .split(SEPARATORS)
    .filter(token => token !== '');
  if (tokens.length === 0) throw new IrCodeError('Paste a code.');

  const hexWords = tokens.map(token => token.replace(/^0x/i, ''));
  const hex = hexWords.join('');
  if (isPronto(hex) && (hexWords[0]?.length ?? 0) % 4 === 0) return parsePronto(hex);
  const base64 = tokens.join('').replace(/^b64:/, '');
  return isBroadlink(base64) ? parseBroadlink(base64) : parseRawTimings(tokens);
}

/** Returns the stored form of a learned key: the carrier, then the timings, as in `38000Hz 9000 4500`. */
export function formatIrCode({ carrierHz, timings }: Frame): string {
  return `${carrierHz}Hz ${timings.join(' ')}`;
}
