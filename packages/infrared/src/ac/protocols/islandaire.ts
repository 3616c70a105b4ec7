import { createByteSum } from '../checks';
import { selectBit, selectBits, selectByte, selectBytes } from '../fields';
import type { AcFormat } from '../format';
import { createDistanceSymbols, createPulseWire } from '../wire/pulse-wire';

const TIMER = [...selectBit(5, 3), ...selectBit(8, 6), ...selectByte(10)];

const islandaire: AcFormat = {
  id: 'islandaire',
  wire: createPulseWire({
    symbols: createDistanceSymbols(560, 410, 1210),
    sections: [{ header: [3610, 1520], data: selectBytes(0, 14) }],
  }),
  templates: ['2222222222 20'],
  signature: [selectBytes(0, 5)],
  power: { kind: 'state', field: selectBit(5, 2), on: 1, off: 0 },
  mode: { field: selectBits(6, 0, 4), codes: { heat: 1, cool: 3, fan: 4 } },
  modeRules: { fan: { range: null } },
  temperature: {
    field: selectByte(7),
    range: [61, 88],
    isFahrenheit: true,
    encode: degrees => degrees,
  },
  fan: { field: selectBits(8, 0, 3), auto: 0, speeds: [2, 4] },
  transient: [TIMER],
  checks: [createByteSum(0, 13)],
};

export const ISLANDAIRE_FORMATS = [islandaire];
