import { createByteSum } from '../checks';
import { selectBit, selectBits, selectBytes } from '../fields';
import type { AcFormat } from '../format';
import { createDistanceSymbols, createPulseWire } from '../wire/pulse-wire';

const SYMBOLS = createDistanceSymbols(430, 420, 1270);
const SECTION = { header: [3400, 1700], data: selectBytes(0, 18) };
const TEMPERATURE = selectBits(7, 0, 4);
const HALF_DEGREE = selectBit(7, 4);
const MODE_DETAIL = selectBits(8, 0, 3);
const BEEP_COUNT = selectBits(9, 6, 2);
const CLOCK_AND_TIMERS = selectBytes(10, 4);

const mitsubishi: AcFormat = {
  id: 'mitsubishi',
  protocol: 'mitsubishi',
  wire: createPulseWire({
    symbols: SYMBOLS,
    sections: [SECTION],
    gapUs: 13_000,
    copyCount: 2,
  }),
  templates: ['23cb260100 000000 3040', '23cb260100 000000 c040', '23cb260100 000000 0040'],
  signature: [selectBytes(0, 5)],
  power: { kind: 'state', field: selectBit(5, 5), on: 1, off: 0 },
  mode: { field: selectBits(6, 3, 3), codes: { heat: 1, dry: 2, cool: 3, auto: 4, fan: 7 } },
  modeRules: {
    cool: { fixed: [[MODE_DETAIL, 6]] },
    heat: { fixed: [[MODE_DETAIL, 0]] },
    auto: { fixed: [[MODE_DETAIL, 6]] },
    dry: {
      fixed: [
        [MODE_DETAIL, 2],
        [TEMPERATURE, 8],
      ],
    },
    fan: {
      fixed: [
        [MODE_DETAIL, 0],
        [TEMPERATURE, 8],
      ],
    },
  },
  temperature: { field: TEMPERATURE, range: [16, 31], encode: degrees => degrees - 16 },
  fan: { field: selectBits(9, 0, 3), auto: 0, speeds: [5, 1, 2, 3, 4] },
  swing: { field: selectBits(9, 3, 3), on: 7, off: 0 },
  transient: [HALF_DEGREE, BEEP_COUNT, CLOCK_AND_TIMERS],
  checks: [createByteSum(0, 17)],
};

/** Sends the five signature bytes on their own, then one copy of the message. */
const mitsubishi184: AcFormat = {
  ...mitsubishi,
  id: 'mitsubishi-184',
  wire: createPulseWire({
    symbols: SYMBOLS,
    sections: [{ ...SECTION, data: selectBytes(0, 5) }, SECTION],
    gapUs: 9100,
  }),
  templates: [mitsubishi.templates[0]],
};

export const MITSUBISHI_FORMATS = [mitsubishi, mitsubishi184];
