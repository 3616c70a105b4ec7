import type { Frame } from '../../types';

export interface WireReading {
  /** Index of the space after the last mark that was read. */
  endIndex: number;
  /** Mean deviation of a symbol from its nominal duration. */
  errorUs: number;
}

/** Converts between a message's bytes and timings. */
export interface Wire {
  byteCount: number;
  /** Cheap test of whether a message may begin at the mark `timings[startIndex]`. */
  canStartAt(timings: readonly number[], startIndex: number): boolean;
  /** Fills `message` from one copy in `timings`. Returns null when any duration does not fit. */
  readMessage(
    timings: readonly number[],
    startIndex: number,
    message: Uint8Array,
  ): WireReading | null;
  writeFrame(message: Uint8Array): Frame;
}

export const DEFAULT_CARRIER_HZ = 38_000;

/** Longer than the space of any data bit, and shorter than any gap after a message. */
export const MIN_GAP_US = 3_000;

/** How far a receiver may move the edge between a mark and its space. */
export const MAX_SKEW_US = 350;

const FRAMING_TOLERANCE = 0.25;

/** Whether `timings` has the header, footer or gap durations `expected` from `startIndex` on. */
export function matchesDurations(
  timings: readonly number[],
  startIndex: number,
  expected: readonly number[],
): boolean {
  let index = startIndex;
  for (const expectedUs of expected) {
    const errorUs = Math.abs((timings[index++] ?? Infinity) - expectedUs);
    if (errorUs > MAX_SKEW_US && errorUs > expectedUs * FRAMING_TOLERANCE) return false;
  }
  return true;
}
