import { sumBytes } from '../checks';
import { selectBit, selectBits, selectByte, selectBytes } from '../fields';
import type { AcFormat } from '../format';
import { createDistanceSymbols, createPulseWire } from '../wire/pulse-wire';

const TURBO = selectBit(2, 7);
const SLEEP = selectBit(5, 1);
const AUXILIARY_HEATER = selectBit(5, 4);

const airton: AcFormat = {
  id: 'airton',
  wire: createPulseWire({
    symbols: createDistanceSymbols(420, 420, 1260),
    sections: [{ header: [6700, 3350], data: selectBytes(0, 7) }],
  }),
  templates: ['d311000000c4'],
  signature: [selectBytes(0, 2)],
  power: { kind: 'state', field: selectBit(2, 3), on: 1, off: 0 },
  mode: { field: selectBits(2, 0, 3), codes: { auto: 0, cool: 1, dry: 2, fan: 3, heat: 4 } },
  modeRules: {
    heat: { fixed: [[AUXILIARY_HEATER, 1]] },
    fan: { range: null },
    auto: { range: null },
  },
  temperature: { field: selectBits(3, 0, 4), range: [16, 31], encode: degrees => degrees - 16 },
  fan: { field: selectBits(2, 4, 3), auto: 0, speeds: [1, 2, 3, 4, 5] },
  swing: { field: selectBits(4, 0, 4), on: 1, off: 0 },
  transient: [TURBO, SLEEP],
  onStop: [[AUXILIARY_HEATER, 0]],
  checks: [{ field: selectByte(6), compute: message => (0x7f - sumBytes(message, 0, 6)) ^ 0x2c }],
};

export const AIRTON_FORMATS = [airton];
