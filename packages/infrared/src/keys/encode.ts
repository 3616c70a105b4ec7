import { sumDurations, trimTrailingSpace } from '../timings';
import type { Frame } from '../types';
import type { BitSegment, FieldValues, KeyCode, KeyProtocol, Layout, Pulses } from './protocol';

function getSegmentValue(segment: BitSegment, values: FieldValues): number {
  if ('value' in segment) {
    return typeof segment.value === 'number' ? segment.value : segment.value(values);
  }
  const value = values[segment.field] >>> (segment.shift ?? 0);
  return segment.isInverted ? ~value : value;
}

/** Returns the bit offset of each of the segment's symbols, in transmission order. */
export function listSymbolOffsets(protocol: KeyProtocol, segment: BitSegment): number[] {
  const bitsPerSymbol = Math.log2((segment.symbols ?? protocol.symbols).length);
  const offsets: number[] = [];
  for (let offset = 0; offset < segment.bits; offset += bitsPerSymbol) offsets.push(offset);
  return protocol.isMsbFirst ? offsets.reverse() : offsets;
}

function encodeLayout(protocol: KeyProtocol, layout: Layout, values: FieldValues): number[] {
  const pulses: number[] = [];
  for (const segment of layout) {
    if (!('bits' in segment)) {
      pulses.push(...segment);
      continue;
    }
    const symbols = segment.symbols ?? protocol.symbols;
    const value = getSegmentValue(segment, values);
    for (const offset of listSymbolOffsets(protocol, segment)) {
      for (const pulse of symbols[(value >>> offset) % symbols.length] ?? []) pulses.push(pulse);
    }
  }
  return pulses;
}

/** Joins neighbouring pulses of one sign, and drops leading and trailing spaces. */
function convertToTimings(pulses: Pulses): number[] {
  const timings: number[] = [];
  for (const pulse of pulses) {
    const isMarkNext = timings.length % 2 === 0;
    if (pulse > 0 === isMarkNext) timings.push(Math.abs(pulse));
    else if (timings.length > 0) timings.push((timings.pop() ?? 0) + Math.abs(pulse));
  }
  return trimTrailingSpace(timings);
}

/** Returns the timings of the one frame that identifies a key. */
export function encodeSingleFrame(protocol: KeyProtocol, values: FieldValues): number[] {
  return convertToTimings(encodeLayout(protocol, protocol.layout, values));
}

/** Returns everything that one press transmits. `pressCount` sets the toggle bits. */
export function encodePress({ protocol, address, command }: KeyCode, pressCount: number): Frame {
  const { prefix = [], layout, suffix = [], repeat } = protocol;
  const values = { address, command, toggle: pressCount };
  const frame = encodeLayout(protocol, layout, values);
  const pulses = encodeLayout(protocol, prefix, values).concat(frame);
  if (repeat) {
    const gapUs = repeat.periodUs - sumDurations(frame.map(Math.abs));
    for (let count = 1; count < repeat.count; count++) pulses.push(-gapUs, ...frame);
  }
  pulses.push(...encodeLayout(protocol, suffix, values));
  return { carrierHz: protocol.carrierHz, timings: convertToTimings(pulses) };
}
