import { sumBytes } from '../checks';
import { selectBit, selectBits, selectByte, selectBytes } from '../fields';
import type { AcFormat } from '../format';
import { createDistanceSymbols, createPulseWire } from '../wire/pulse-wire';

const TEMPERATURE = selectBits(3, 0, 5);
const TURBO = selectBit(2, 4);
const SLEEP = selectBit(2, 6);
const CLOCK_TIMERS_AND_CAPACITY = selectBytes(4, 5);
const KEY = [...selectByte(11), ...selectBits(10, 0, 3)];

/** Voltas's message, followed by an 11-bit key code in slower symbols. */
const blueStar: AcFormat = {
  id: 'blue-star',
  wire: createPulseWire({
    symbols: createDistanceSymbols(1000, 580, 2600),
    isMsbFirst: true,
    sections: [
      { data: selectBytes(0, 10), gapUs: 8950 },
      { data: selectBits(10, 5, 11), symbols: createDistanceSymbols(660, 3700, 6500) },
    ],
  }),
  templates: ['33000000 12922aa405 00 05c4'],
  signature: [selectByte(0)],
  power: { kind: 'state', field: selectBit(2, 7), on: 1, off: 0 },
  mode: { field: selectBits(1, 0, 4), codes: { fan: 1, auto: 2, dry: 4, cool: 8 } },
  modeRules: { fan: { fixed: [[TEMPERATURE, 24]] } },
  temperature: { field: TEMPERATURE, range: [16, 30], encode: degrees => degrees },
  fan: { field: selectBits(1, 5, 3), auto: 7, speeds: [4, 2, 1] },
  swing: { field: selectBit(2, 1), on: 1, off: 0 },
  transient: [TURBO, SLEEP, CLOCK_TIMERS_AND_CAPACITY, KEY],
  onStart: [[KEY, 0x5cd]],
  onStop: [[KEY, 0x5cd]],
  checks: [{ field: selectByte(9), compute: message => ~sumBytes(message, 0, 9) }],
};

export const BLUE_STAR_FORMATS = [blueStar];
