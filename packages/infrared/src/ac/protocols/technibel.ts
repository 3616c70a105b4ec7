import { sumBytes } from '../checks';
import { selectBit, selectBits, selectByte, selectBytes } from '../fields';
import type { AcFormat } from '../format';
import { createDistanceSymbols, createPulseWire } from '../wire/pulse-wire';

const TEMPERATURE = selectBits(3, 0, 7);
const KEY = selectBits(1, 4, 3);
const SLEEP = selectBit(2, 4);
const TIMER = [...selectBit(2, 7), ...selectByte(4)];

const technibel: AcFormat = {
  id: 'technibel',
  wire: createPulseWire({
    symbols: createDistanceSymbols(520, 570, 1690),
    isMsbFirst: true,
    sections: [{ header: [8810, 4380], data: selectBytes(0, 7) }],
  }),
  templates: ['1820'],
  signature: [selectByte(0)],
  power: { kind: 'state', field: selectBit(1, 7), on: 1, off: 0 },
  mode: { field: selectBits(1, 0, 4), codes: { cool: 1, dry: 2, fan: 4, heat: 8 } },
  modeRules: { dry: { range: null }, fan: { range: null } },
  temperature: { field: TEMPERATURE, range: [16, 31], encode: degrees => degrees },
  otherScales: [
    {
      when: [[selectBit(2, 6), 1]],
      field: TEMPERATURE,
      range: [61, 88],
      isFahrenheit: true,
      encode: degrees => degrees,
    },
  ],
  fan: { field: selectBits(2, 0, 3), speeds: [1, 2, 4] },
  swing: { field: selectBit(2, 5), on: 1, off: 0 },
  transient: [KEY, SLEEP, TIMER],
  onStart: [[KEY, 0]],
  onStop: [[KEY, 0]],
  checks: [{ field: selectByte(6), compute: message => -sumBytes(message, 1, 6) }],
};

export const TECHNIBEL_FORMATS = [technibel];
