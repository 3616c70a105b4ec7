import { sumBytes } from '../checks';
import { selectBit, selectBits, selectByte, selectBytes } from '../fields';
import type { AcFormat } from '../format';
import { createPulseWire } from '../wire/pulse-wire';

const MODE = selectBits(1, 0, 2);
const MODE_CODES = { auto: 0, cool: 2, fan: 3 };

const truma: AcFormat = {
  id: 'truma',
  wire: createPulseWire({
    symbols: [
      [1200, 630],
      [600, 630],
    ],
    sections: [{ header: [20_200, 1000, 1800, 630], data: selectBytes(0, 7), footer: [600] }],
  }),
  templates: ['81c0e0ffffff'],
  signature: [selectByte(0)],
  power: { kind: 'offMessage', pattern: [[selectBit(1, 2), 1]] },
  mode: { field: MODE, codes: MODE_CODES },
  modeRules: { fan: { range: null } },
  temperature: { field: selectBits(2, 0, 5), range: [16, 31], encode: degrees => degrees - 10 },
  fan: { field: selectBits(1, 3, 3), speeds: [6, 5, 4] },
  onStop: [[MODE, MODE_CODES.fan]],
  checks: [{ field: selectByte(6), compute: message => 5 + sumBytes(message, 0, 6) }],
};

export const TRUMA_FORMATS = [truma];
