import { selectBit, selectBits, selectByte, selectBytes } from '../fields';
import type { AcFormat } from '../format';
import { createDistanceSymbols, createPulseWire } from '../wire/pulse-wire';

const KEY = selectByte(6);
const TIMERS_AND_SLEEP = selectBytes(10, 3);

/** CRC-16/ARC of the first 14 bytes. */
function computeCrc(message: Uint8Array): number {
  let crc = 0;
  for (const byte of message.subarray(0, 14)) {
    crc ^= byte;
    for (let bit = 0; bit < 8; bit++) crc = (crc >> 1) ^ (crc & 1 ? 0xa001 : 0);
  }
  return crc;
}

const york: AcFormat = {
  id: 'york',
  wire: createPulseWire({
    symbols: createDistanceSymbols(610, 580, 1780),
    sections: [{ header: [4890, 2270], data: selectBytes(0, 17) }],
  }),
  templates: ['081007024008 03 00000000000000 ec'],
  signature: [selectBytes(0, 4)],
  power: { kind: 'state', field: selectBit(7, 4), on: 1, off: 0 },
  mode: { field: selectBits(8, 0, 4), codes: { heat: 1, cool: 2, dry: 3, fan: 4, auto: 8 } },
  modeRules: { fan: { range: null } },
  temperature: { field: selectBits(9, 2, 6), range: [18, 32], encode: degrees => degrees },
  fan: { field: selectBits(7, 0, 4), auto: 8, speeds: [1, 2, 3] },
  swing: { field: selectBit(13, 0), on: 1, off: 0 },
  transient: [KEY, TIMERS_AND_SLEEP],
  onStart: [[KEY, 1]],
  onStop: [[KEY, 1]],
  checks: [{ field: selectBytes(15, 2), compute: computeCrc }],
};

export const YORK_FORMATS = [york];
