import { FRAME_LIMITS } from '@hearthbeam/contract';
import { decodeKeyCodes } from '../keys/decode';
import { sumDurations, trimTrailingSpace } from '../timings';
import type { Frame } from '../types';

const DEFAULT_CARRIER_HZ = 38_000;
const MIN_TIMING_COUNT = 5;

/** A code that cannot be read or sent. `message` is written for the person who supplied it. */
export class IrCodeError extends Error {
  override name = 'IrCodeError';
}

/**
 * Returns a frame that a hub can send, or throws `IrCodeError`. Receivers report no carrier, so
 * without `statedCarrierHz` it is taken from the protocol.
 */
export function createFrame(rawTimings: readonly number[], statedCarrierHz?: number): Frame {
  const timings = trimTrailingSpace(rawTimings);
  const { timingCount, durationUs, minCarrierHz, maxCarrierHz } = FRAME_LIMITS;
  if (timings.length < MIN_TIMING_COUNT) {
    throw new IrCodeError('That code is too short. Check that you copied all of it.');
  }
  if (timings.length > timingCount) {
    throw new IrCodeError(
      `That code has ${timings.length} timings, and a hub sends at most ${timingCount}. Use the code of one short press.`,
    );
  }
  if (timings.includes(0)) {
    throw new IrCodeError('That code has a timing of zero. Check that you copied it exactly.');
  }
  if (sumDurations(timings) > durationUs) {
    throw new IrCodeError(
      `That code lasts longer than the ${durationUs / 1e6} seconds a hub can send. Use the code of one short press.`,
    );
  }
  const carrierHz =
    statedCarrierHz ?? decodeKeyCodes(timings)[0]?.protocol.carrierHz ?? DEFAULT_CARRIER_HZ;
  if (carrierHz < minCarrierHz || carrierHz > maxCarrierHz) {
    throw new IrCodeError(
      `That code needs a frequency of ${Math.round(carrierHz / 1000)} kHz, and a hub sends only ${minCarrierHz / 1000} to ${maxCarrierHz / 1000} kHz.`,
    );
  }
  return { carrierHz, timings };
}
