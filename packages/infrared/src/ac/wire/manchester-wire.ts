import type { Frame } from '../../types';
import { readBit, writeBit } from '../fields';
import { DEFAULT_CARRIER_HZ, matchesDurations } from './wire';
import type { Wire, WireReading } from './wire';

/** Levels are strings with one character for each half period: "1" for mark and "0" for space. */
interface ManchesterWireOptions {
  halfPeriodUs: number;
  /** Sent most significant bit first. */
  bitCount: number;
  /** Precedes each copy. */
  headerLevels: string;
  /** Follows the last copy. */
  footerLevels: string;
  /** All copies must arrive and agree. */
  copyCount: number;
}

/** Creates a wire on which a zero is a mark and a space, and a one is a space and a mark. */
export function createManchesterWire(options: ManchesterWireOptions): Wire {
  const { halfPeriodUs, bitCount, headerLevels, footerLevels, copyCount } = options;
  const bitIndexes = Array.from({ length: bitCount }, (_, position) => position ^ 7);
  const levelCount = (headerLevels.length + bitCount * 2) * copyCount + footerLevels.length;

  function encodeLevels(message: Uint8Array): string {
    const data = bitIndexes.map(bitIndex => (readBit(message, bitIndex) ? '01' : '10')).join('');
    return (headerLevels + data).repeat(copyCount) + footerLevels;
  }

  function readMessage(
    timings: readonly number[],
    startIndex: number,
    message: Uint8Array,
  ): WireReading | null {
    let levels = '';
    let index = startIndex;
    for (; levels.length < levelCount; index++) {
      const halfPeriodCount = Math.round((timings[index] ?? 0) / halfPeriodUs);
      if (!(halfPeriodCount >= 1 && halfPeriodCount <= levelCount)) return null;
      levels += (index % 2 === 0 ? '1' : '0').repeat(halfPeriodCount);
    }
    bitIndexes.forEach((bitIndex, position) => {
      writeBit(message, bitIndex, Number(levels[headerLevels.length + position * 2 + 1]));
    });
    return levels.startsWith(encodeLevels(message)) ? { endIndex: index, errorUs: 0 } : null;
  }

  function writeFrame(message: Uint8Array): Frame {
    const runs = encodeLevels(message).match(/1+|0+/g) ?? [];
    return { carrierHz: DEFAULT_CARRIER_HZ, timings: runs.map(run => run.length * halfPeriodUs) };
  }

  const headerMark = [headerLevels.indexOf('0') * halfPeriodUs];
  return {
    byteCount: Math.ceil(bitCount / 8),
    canStartAt: (timings, startIndex) => matchesDurations(timings, startIndex, headerMark),
    readMessage,
    writeFrame,
  };
}
