import { createComplements } from '../checks';
import { selectBit, selectBits, selectBytes } from '../fields';
import type { AcFormat } from '../format';
import { createDistanceSymbols, createPulseWire } from '../wire/pulse-wire';

const MODE_AND_FAN = selectBits(3, 0, 4);
const TEMPERATURE = selectBits(2, 4, 4);
const PREVIOUS_POWER = selectBits(2, 2, 2);
const POWER_KEY = selectBit(3, 7);

const carrier32: AcFormat = {
  id: 'carrier-32',
  wire: createPulseWire({
    symbols: createDistanceSymbols(540, 520, 1560),
    sections: [0, 4, 0].map(start => ({ header: [8400, 4200], data: selectBytes(start, 4) })),
    gapUs: 20_500,
  }),
  templates: ['cdac0940'],
  signature: [selectBytes(0, 2)],
  power: { kind: 'state', field: selectBit(2, 1), on: 0, off: 1 },
  mode: { field: MODE_AND_FAN, codes: { dry: 5, cool: 6, fan: 10 } },
  modeRules: {
    cool: { fanCodes: { auto: 6, speeds: [7, 8, 9] } },
    dry: { fixed: [[MODE_AND_FAN, 5]] },
    fan: { fanCodes: { auto: 10, speeds: [10, 11, 12] }, fixed: [[TEMPERATURE, 14]] },
  },
  temperature: { field: TEMPERATURE, range: [17, 32], encode: degrees => degrees - 17 },
  fan: { field: MODE_AND_FAN, auto: 6, speeds: [7, 8, 9] },
  transient: [PREVIOUS_POWER, POWER_KEY],
  onStart: [
    [POWER_KEY, 1],
    [PREVIOUS_POWER, 1],
  ],
  onStop: [[POWER_KEY, 1]],
  checks: createComplements(0, 4),
};

export const CARRIER_32_FORMATS = [carrier32];
