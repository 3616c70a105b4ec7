import { createByteSum } from '../checks';
import { selectBit, selectBits, selectBytes } from '../fields';
import type { AcFormat } from '../format';
import { createDistanceSymbols, createPulseWire } from '../wire/pulse-wire';

const HEADER = [3480, 1740];
const TEMPERATURE = selectBits(14, 1, 5);
const TIMER_FLAGS = selectBits(13, 1, 2);
const HALF_DEGREE = selectBit(14, 0);
const POWERFUL = selectBit(21, 0);
const QUIET = selectBit(21, 5);
const CLOCK = selectBits(24, 0, 11);

const panasonic: AcFormat = {
  id: 'panasonic',
  wire: createPulseWire({
    carrierHz: 36_700,
    symbols: createDistanceSymbols(435, 435, 1300),
    sections: [
      { header: HEADER, data: selectBytes(0, 8) },
      { header: HEADER, data: selectBytes(8, 19) },
    ],
    gapUs: 10_000,
  }),
  templates: [
    '0220e00400000006 0220e00400 080080 0300 000ee0 000081',
    '0220e00400000006 0220e00400 080080 030d 000ee0 000089',
    '0220e00400000006 0220e00400 000080 0306 000660 000080 0006',
  ],
  signature: [selectBytes(0, 4), selectBytes(8, 4)],
  power: { kind: 'state', field: selectBit(13, 0), on: 1, off: 0 },
  mode: { field: selectBits(13, 4, 3), codes: { auto: 0, dry: 2, cool: 3, heat: 4, fan: 6 } },
  modeRules: { fan: { fixed: [[TEMPERATURE, 27]] } },
  temperature: { field: TEMPERATURE, range: [16, 30], encode: degrees => degrees },
  fan: { field: selectBits(16, 4, 4), auto: 10, speeds: [3, 4, 5, 6, 7] },
  swing: { field: selectBits(16, 0, 4), on: 15, off: 3 },
  transient: [TIMER_FLAGS, HALF_DEGREE, POWERFUL, QUIET, CLOCK],
  checks: [createByteSum(0, 7), createByteSum(8, 26)],
};

export const PANASONIC_FORMATS = [panasonic];
