import { createNibbleSum } from '../checks';
import { selectBits, selectByte, selectBytes } from '../fields';
import type { AcFormat } from '../format';
import { createPulseWire } from '../wire/pulse-wire';

const MAXIMUM_POWER = selectBits(6, 0, 2);

const amcor: AcFormat = {
  id: 'amcor',
  wire: createPulseWire({
    symbols: [
      [550, 1570],
      [1550, 550],
    ],
    sections: [{ header: [8000, 4230], data: selectBytes(0, 8), footer: [1700] }],
    gapUs: 32_000,
    copyCount: 2,
  }),
  templates: ['01'],
  signature: [selectByte(0)],
  power: { kind: 'state', field: selectBits(5, 4, 4), on: 3, off: 12 },
  mode: { field: selectBits(1, 0, 3), codes: { cool: 1, heat: 2, fan: 3, dry: 4, auto: 5 } },
  modeRules: { fan: { range: null } },
  temperature: { field: selectBits(2, 1, 6), range: [12, 32], encode: degrees => degrees },
  fan: { field: selectBits(1, 4, 3), auto: 4, speeds: [1, 2, 3] },
  transient: [MAXIMUM_POWER],
  checks: [createNibbleSum(0, 7)],
};

export const AMCOR_FORMATS = [amcor];
