import { createByteSum } from '../checks';
import { selectBit, selectBits, selectByte, selectBytes } from '../fields';
import type { AcFormat } from '../format';
import { createDistanceSymbols, createPulseWire } from '../wire/pulse-wire';

const TEMPERATURE = selectBits(9, 0, 5);
const LIGHT_HOLD_AND_TURBO = selectBits(3, 0, 4);
const KEY = selectBits(5, 0, 5);
const SLEEP = selectBit(7, 0);

const neoclima: AcFormat = {
  id: 'neoclima',
  wire: createPulseWire({
    symbols: createDistanceSymbols(540, 560, 1630),
    sections: [{ header: [6110, 7380], data: selectBytes(0, 12), footer: [540, 7380, 540] }],
  }),
  templates: ['00000000 00020008 0000a5', '00000020 00020018 8000a5'],
  signature: [selectByte(10)],
  power: { kind: 'state', field: selectBit(7, 1), on: 1, off: 0 },
  mode: { field: selectBits(9, 5, 3), codes: { auto: 0, cool: 1, dry: 2, fan: 3, heat: 4 } },
  modeRules: { dry: { range: null }, fan: { range: null } },
  temperature: { field: TEMPERATURE, range: [16, 32], encode: degrees => degrees - 16 },
  otherScales: [
    {
      when: [[selectBit(7, 7), 1]],
      field: TEMPERATURE,
      range: [61, 90],
      isFahrenheit: true,
      encode: degrees => degrees - 61,
    },
  ],
  fan: { field: selectBits(7, 5, 2), auto: 0, speeds: [3, 2, 1] },
  swing: { field: selectBits(7, 2, 2), on: 1, off: 2 },
  transient: [LIGHT_HOLD_AND_TURBO, KEY, SLEEP],
  onStart: [[KEY, 0]],
  onStop: [[KEY, 0]],
  checks: [createByteSum(0, 11)],
};

export const NEOCLIMA_FORMATS = [neoclima];
