import type { Frame } from '../../types';
import { readBit, writeBit } from '../fields';
import type { Field } from '../fields';
import { DEFAULT_CARRIER_HZ, matchesDurations, MAX_SKEW_US, MIN_GAP_US } from './wire';
import type { Wire, WireReading } from './wire';

type PulseSymbol = readonly [markUs: number, spaceUs: number];

export interface Section {
  /** Marks and spaces before the data, ending with a space. */
  header?: readonly number[];
  /** The message bits that the section carries. Bits that are sent twice must agree. */
  data: Field;
  /** Marks and spaces after the data, ending with a mark. Defaults to one bit mark. */
  footer?: readonly number[];
  /** Overrides the wire's `gapUs` after this section. */
  gapUs?: number;
  /** Overrides the wire's `symbols`, and has as many. */
  symbols?: PulseWireOptions['symbols'];
}

interface PulseWireOptions {
  carrierHz?: number;
  /** Indexed by value: two symbols carry one bit each, four carry two bits each, high bit first. */
  symbols: readonly [PulseSymbol, ...PulseSymbol[]];
  /** Bytes are sent least significant bit first unless this is set. */
  isMsbFirst?: boolean;
  /** Wake-up marks and spaces that are sent once and not needed for decoding. */
  leader?: readonly number[];
  sections: readonly Section[];
  /** The space between sections and between copies. */
  gapUs?: number;
  /** How often the sections are sent. One intact copy is enough for decoding. */
  copyCount?: number;
  /** Set when the message equals part of a longer format's, so it must fill the whole capture. */
  isStandalone?: boolean;
}

const PERIOD_TOLERANCE = 0.25;
const MIN_PERIOD_TOLERANCE_US = 300;

/** Pulse-distance coding: the mark is constant and the space carries the bit. */
export function createDistanceSymbols(
  markUs: number,
  zeroSpaceUs: number,
  oneSpaceUs: number,
): [PulseSymbol, PulseSymbol] {
  return [
    [markUs, zeroSpaceUs],
    [markUs, oneSpaceUs],
  ];
}

/**
 * Returns Infinity when the pulse is not `symbol`. Receivers lengthen a mark at the expense of
 * its space, or the reverse, so the period counts for more than the mark.
 */
function measureErrorUs(symbol: PulseSymbol, markUs: number, spaceUs: number): number {
  const periodUs = symbol[0] + symbol[1];
  const periodErrorUs = Math.abs(markUs + spaceUs - periodUs);
  const markErrorUs = Math.abs(markUs - symbol[0]);
  const toleranceUs = Math.max(MIN_PERIOD_TOLERANCE_US, periodUs * PERIOD_TOLERANCE);
  return periodErrorUs <= toleranceUs && markErrorUs <= MAX_SKEW_US
    ? periodErrorUs + markErrorUs / 4
    : Infinity;
}

function findNearestSymbol(
  symbols: readonly PulseSymbol[],
  timings: readonly number[],
  markIndex: number,
): { value: number; errorUs: number } {
  const markUs = timings[markIndex] ?? NaN;
  const spaceUs = timings[markIndex + 1] ?? NaN;
  const nearest = { value: 0, errorUs: Infinity };
  symbols.forEach((symbol, value) => {
    const errorUs = measureErrorUs(symbol, markUs, spaceUs);
    if (errorUs < nearest.errorUs) {
      nearest.value = value;
      nearest.errorUs = errorUs;
    }
  });
  return nearest;
}

/** Groups the bit indexes of `data` by symbol, in the order of transmission. */
function groupBitsBySymbol(data: Field, options: PulseWireOptions): Field[] {
  const bitsPerSymbol = Math.log2(options.symbols.length);
  const ordered = options.isMsbFirst ? data.map(bitIndex => bitIndex ^ 7) : data;
  return Array.from({ length: ordered.length / bitsPerSymbol }, (_, symbolIndex) =>
    ordered.slice(symbolIndex * bitsPerSymbol, (symbolIndex + 1) * bitsPerSymbol),
  );
}

/** Creates a wire on which every symbol is one mark and one space. */
export function createPulseWire(options: PulseWireOptions): Wire {
  const { symbols, carrierHz = DEFAULT_CARRIER_HZ, leader = [], copyCount = 1 } = options;
  const sections = options.sections.map(section => ({
    header: section.header ?? [],
    symbolBits: groupBitsBySymbol(section.data, options),
    footer: section.footer ?? [(section.symbols ?? symbols)[0][0]],
    symbols: section.symbols ?? symbols,
    gapUs: section.gapUs ?? options.gapUs ?? MIN_GAP_US,
  }));
  const firstHeader = sections[0]?.header ?? [];
  const symbolCount = sections.flatMap(section => section.symbolBits).length;
  const byteCount = (Math.max(...options.sections.flatMap(section => section.data)) >> 3) + 1;

  function canStartAt(timings: readonly number[], startIndex: number): boolean {
    return (
      startIndex + symbolCount * 2 < timings.length &&
      matchesDurations(timings, startIndex, firstHeader) &&
      findNearestSymbol(symbols, timings, startIndex + firstHeader.length).errorUs < Infinity
    );
  }

  function readMessage(
    timings: readonly number[],
    startIndex: number,
    message: Uint8Array,
  ): WireReading | null {
    const receivedMask = new Uint8Array(byteCount);
    let index = startIndex;
    let totalErrorUs = 0;
    for (const section of sections) {
      if (!matchesDurations(timings, index, section.header)) return null;
      index += section.header.length;
      for (const bitIndexes of section.symbolBits) {
        const symbol = findNearestSymbol(section.symbols, timings, index);
        if (symbol.errorUs === Infinity) return null;
        let shift = bitIndexes.length;
        for (const bitIndex of bitIndexes) {
          const bit = (symbol.value >> --shift) & 1;
          if (readBit(receivedMask, bitIndex) && readBit(message, bitIndex) !== bit) return null;
          writeBit(message, bitIndex, bit);
          writeBit(receivedMask, bitIndex, 1);
        }
        totalErrorUs += symbol.errorUs;
        index += 2;
      }
      const isLast = section === sections.at(-1);
      const ending = isLast ? section.footer : [...section.footer, section.gapUs];
      if (!matchesDurations(timings, index, ending)) return null;
      index += ending.length;
    }

    const endsCapture = index + 1 >= timings.length;
    if (options.isStandalone && !(startIndex === 0 && endsCapture)) return null;
    if (!endsCapture && (timings[index] ?? 0) < MIN_GAP_US) return null;
    return { endIndex: index, errorUs: totalErrorUs / symbolCount };
  }

  function writeFrame(message: Uint8Array): Frame {
    const timings = [...leader];
    for (let copyIndex = 0; copyIndex < copyCount; copyIndex++) {
      for (const section of sections) {
        timings.push(...section.header);
        for (const bitIndexes of section.symbolBits) {
          let value = 0;
          for (const bitIndex of bitIndexes) value = value * 2 + readBit(message, bitIndex);
          const symbol = section.symbols[value] ?? section.symbols[0];
          timings.push(symbol[0], symbol[1]);
        }
        timings.push(...section.footer, section.gapUs);
      }
    }
    // A frame ends with a mark, so the last gap is not sent.
    timings.pop();
    return { carrierHz, timings };
  }

  return { byteCount, canStartAt, readMessage, writeFrame };
}
