import { createByteSum } from '../checks';
import { selectBit, selectBits, selectBytes } from '../fields';
import type { AcFormat } from '../format';
import { createDistanceSymbols, createPulseWire } from '../wire/pulse-wire';

const SLEEP_AND_TIMER = selectBits(3, 7, 25);

const trotec3200: AcFormat = {
  id: 'trotec-3200',
  wire: createPulseWire({
    carrierHz: 36_000,
    symbols: createDistanceSymbols(590, 590, 1560),
    sections: [{ header: [5950, 7360], data: selectBytes(0, 9), footer: [590, 6180, 590] }],
  }),
  templates: ['1234'],
  signature: [selectBytes(0, 2)],
  power: { kind: 'state', field: selectBit(2, 3), on: 1, off: 0 },
  mode: { field: selectBits(2, 0, 2), codes: { auto: 0, cool: 1, dry: 2, fan: 3 } },
  modeRules: { fan: { range: null } },
  temperature: { field: selectBits(3, 0, 4), range: [18, 32], encode: degrees => degrees - 18 },
  fan: { field: selectBits(2, 4, 2), speeds: [1, 2, 3] },
  transient: [SLEEP_AND_TIMER],
  checks: [createByteSum(2, 8)],
};

export const TROTEC_3200_FORMATS = [trotec3200];
