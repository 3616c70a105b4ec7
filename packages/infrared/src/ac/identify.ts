import { isDeepStrictEqual } from 'node:util';
import type { AcMatch } from '../types';
import { createCandidate, FORMATS_BY_ID, isIntactMessage } from './code-sets';
import type { LibraryFormat } from './code-sets';
import { decodeMessage } from './decode';
import type { DecodedMessage } from './decode';
import { MIN_GAP_US } from './wire/wire';
import type { Wire } from './wire/wire';

interface Reading {
  format: LibraryFormat;
  message: Uint8Array;
  decoded: DecodedMessage;
  timingCount: number;
  errorUs: number;
}

const MIN_HEADER_MARK_US = 2_000;

const FORMAT_WIRES = [...FORMATS_BY_ID.values()].flatMap(format =>
  [...new Set([format.wire, format.startWire, format.stopWire])]
    .filter(wire => wire !== undefined)
    .map(wire => ({ format, wire })),
);

/** Captures may begin with noise or another frame, so a message may follow any gap or long mark. */
function listStartIndexes(timings: readonly number[]): number[] {
  const startIndexes = [0];
  for (let index = 2; index < timings.length; index += 2) {
    const followsGap = (timings[index - 1] ?? 0) >= MIN_GAP_US;
    if (followsGap || (timings[index] ?? 0) >= MIN_HEADER_MARK_US) startIndexes.push(index);
  }
  return startIndexes;
}

function readCopy(
  format: LibraryFormat,
  wire: Wire,
  timings: readonly number[],
  startIndex: number,
): Reading | null {
  const message = format.defaults.slice();
  const wireReading = wire.readMessage(timings, startIndex, message);
  if (!wireReading || !isIntactMessage(format, message)) return null;
  const decoded = decodeMessage(format, message);
  if (!decoded) return null;
  // A short wire leaves the settings at their defaults, so it can only say off.
  if (wire.byteCount < message.length && decoded.state.power !== false) return null;
  const { endIndex, errorUs } = wireReading;
  return { format, message, decoded, timingCount: endIndex - startIndex, errorUs };
}

/** Decodes `timings` with every protocol. The match that explains the most timings comes first. */
export function identifyAc(timings: readonly number[]): AcMatch[] {
  const startIndexes = listStartIndexes(timings);
  const readings: Reading[] = [];
  for (const { format, wire } of FORMAT_WIRES) {
    const [first, ...repeats] = startIndexes
      .filter(startIndex => wire.canStartAt(timings, startIndex))
      .flatMap(startIndex => readCopy(format, wire, timings, startIndex) ?? []);
    if (first && repeats.every(repeat => isDeepStrictEqual(repeat.decoded, first.decoded))) {
      readings.push(first);
    }
  }
  readings.sort(
    (left, right) => right.timingCount - left.timingCount || left.errorUs - right.errorUs,
  );

  const matchesByProtocol = new Map<string, AcMatch>();
  for (const { format, message, decoded } of readings) {
    if (matchesByProtocol.has(format.protocol)) continue;
    matchesByProtocol.set(format.protocol, { ...createCandidate(format, message), ...decoded });
  }
  return [...matchesByProtocol.values()];
}
