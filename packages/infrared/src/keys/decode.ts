import { containsTimingsAt, findSectionStarts, isSectionEnd } from '../timings';
import { encodeSingleFrame, listSymbolOffsets } from './encode';
import type { FieldValues, KeyCode, KeyProtocol, Pulses } from './protocol';
import { KEY_PROTOCOLS } from './protocols';

/** Consumes one of `alternatives` and returns its index, or -1 when none of them is next. */
type SymbolReader = (alternatives: readonly Pulses[]) => number;

/** Reads symbols of fixed length by the nearest mark and the nearest total duration. */
function createPulseReader(timings: readonly number[], start: number): SymbolReader {
  let position = start;
  return alternatives => {
    let bestIndex = -1;
    let bestErrorUs = Infinity;
    for (const [index, pulses] of alternatives.entries()) {
      const errorUs = measureError(timings, position, pulses);
      if (errorUs < bestErrorUs) [bestIndex, bestErrorUs] = [index, errorUs];
    }
    position += alternatives[0]?.length ?? 0;
    return bestIndex;
  };
}

function measureError(timings: readonly number[], position: number, pulses: Pulses): number {
  const [markUs = 0, signedSpaceUs = 0] = pulses;
  const markErrorUs = (timings[position] ?? Infinity) - markUs;
  if (Math.abs(markErrorUs) > markUs) return Infinity;
  // The last symbol's space merges into the gap, so its mark alone decides.
  if (isSectionEnd(timings, position + 1)) return Math.abs(markErrorUs);
  const spaceErrorUs = (timings[position + 1] ?? 0) + signedSpaceUs;
  return Math.abs(markErrorUs) + Math.abs(markErrorUs + spaceErrorUs);
}

/** Reads symbols on a grid of half-bits, where one timing can span the end of a symbol and the next's start. */
function createBiphaseReader(
  timings: readonly number[],
  start: number,
  halfBitUs: number,
): SymbolReader {
  let cursor = { index: start, usedHalfBits: 0 };

  /** Moves the cursor past `pulses` if they are next. Past the last timing, the space is endless. */
  function consumePulses(pulses: Pulses): boolean {
    let { index, usedHalfBits } = cursor;
    for (const pulse of pulses) {
      const availableHalfBits = Math.round((timings[index] ?? Infinity) / halfBitUs);
      usedHalfBits += Math.abs(pulse) / halfBitUs;
      const isMarkNext = index % 2 === 0;
      if (pulse > 0 !== isMarkNext || usedHalfBits > availableHalfBits) return false;
      if (usedHalfBits === availableHalfBits) [index, usedHalfBits] = [index + 1, 0];
    }
    cursor = { index, usedHalfBits };
    return true;
  }

  return alternatives => alternatives.findIndex(consumePulses);
}

/** Reads the likeliest field values, without checking complements, constants or checksums. */
function readFields(protocol: KeyProtocol, readSymbol: SymbolReader): FieldValues | null {
  const values = { address: 0, command: 0, toggle: 0 };
  for (const segment of protocol.layout) {
    if (!('bits' in segment)) {
      if (readSymbol([segment]) < 0) return null;
      continue;
    }
    const symbols = segment.symbols ?? protocol.symbols;
    for (const offset of listSymbolOffsets(protocol, segment)) {
      const symbol = readSymbol(symbols);
      if (symbol < 0) return null;
      if ('field' in segment) {
        const bits = segment.isInverted ? symbols.length - 1 - symbol : symbol;
        values[segment.field] |= bits << (offset + (segment.shift ?? 0));
      }
    }
  }
  return values;
}

/** A biphase frame's timing count depends on its bits; every other protocol's is fixed. */
const FIXED_TIMING_COUNTS = new Map(
  KEY_PROTOCOLS.filter(({ halfBitUs }) => !halfBitUs).map(protocol => [
    protocol,
    encodeSingleFrame(protocol, { address: 0, command: 0, toggle: 0 }).length,
  ]),
);

/** Reads the fields, encodes them again, and accepts them only if that reproduces the timings. */
function decodeAt(
  protocol: KeyProtocol,
  timings: readonly number[],
  start: number,
): KeyCode | null {
  const timingCount = FIXED_TIMING_COUNTS.get(protocol);
  if (timingCount && !isSectionEnd(timings, start + timingCount)) return null;

  const readSymbol = protocol.halfBitUs
    ? createBiphaseReader(timings, start, protocol.halfBitUs)
    : createPulseReader(timings, start);
  const values = readFields(protocol, readSymbol);
  if (!values || protocol.isKey?.(values) === false) return null;

  const expected = encodeSingleFrame(protocol, values);
  const isMatch =
    isSectionEnd(timings, start + expected.length) && containsTimingsAt(timings, start, expected);
  return isMatch ? { protocol, address: values.address, command: values.command } : null;
}

/** Noise and damaged frames may precede the first intact frame, but not this many sections. */
const MAX_SECTION_COUNT = 12;

/**
 * Decodes the first intact frame in `timings`. Protocols overlap, so a frame can have several
 * readings; the most specific comes first. Returns an empty list for an unknown signal.
 */
export function decodeKeyCodes(timings: readonly number[]): KeyCode[] {
  for (const start of findSectionStarts(timings).slice(0, MAX_SECTION_COUNT)) {
    const codes = KEY_PROTOCOLS.flatMap(protocol => decodeAt(protocol, timings, start) ?? []);
    if (codes.length > 0) return codes;
  }
  return [];
}
