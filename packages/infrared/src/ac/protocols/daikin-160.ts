import { createByteSum } from '../checks';
import { selectBit, selectBits, selectBytes } from '../fields';
import type { AcFormat } from '../format';
import { createDistanceSymbols, createPulseWire } from '../wire/pulse-wire';

const HEADER = [5040, 2130];
const TIMER_FLAGS = selectBits(12, 1, 2);

const daikin160: AcFormat = {
  id: 'daikin-160',
  wire: createPulseWire({
    symbols: createDistanceSymbols(350, 700, 1780),
    sections: [
      { header: HEADER, data: selectBytes(0, 7) },
      { header: HEADER, data: selectBytes(7, 13) },
    ],
    gapUs: 29_500,
  }),
  templates: ['11da27f00d0000 11da2700d3 0011 00000000 08'],
  signature: [selectBytes(0, 3), selectBytes(7, 3)],
  power: { kind: 'state', field: selectBit(12, 0), on: 1, off: 0 },
  mode: { field: selectBits(12, 4, 3), codes: { auto: 0, dry: 2, cool: 3, heat: 4, fan: 6 } },
  modeRules: { cool: { range: [18, 32] }, dry: { range: null }, fan: { range: null } },
  temperature: { field: selectBits(16, 1, 6), range: [14, 32], encode: degrees => degrees - 10 },
  fan: { field: selectBits(17, 0, 4), auto: 10, speeds: [3, 4, 5, 6, 7] },
  swing: { field: selectBits(13, 4, 4), on: 15, off: 1 },
  transient: [TIMER_FLAGS],
  checks: [createByteSum(0, 6), createByteSum(7, 19)],
};

export const DAIKIN_160_FORMATS = [daikin160];
