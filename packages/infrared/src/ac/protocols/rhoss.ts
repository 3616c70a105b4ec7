import { createByteSum } from '../checks';
import { selectBit, selectBits, selectByte, selectBytes } from '../fields';
import type { AcFormat } from '../format';
import { createDistanceSymbols, createPulseWire } from '../wire/pulse-wire';

const rhoss: AcFormat = {
  id: 'rhoss',
  wire: createPulseWire({
    symbols: createDistanceSymbols(650, 460, 1545),
    sections: [{ header: [3040, 4250], data: selectBytes(0, 12), footer: [650, 460, 650] }],
  }),
  templates: ['aa0060 000000 54'],
  signature: [selectByte(0)],
  power: { kind: 'state', field: selectBits(5, 6, 2), on: 2, off: 1 },
  mode: { field: selectBits(4, 4, 4), codes: { heat: 1, cool: 2, dry: 3, fan: 4, auto: 5 } },
  modeRules: { fan: { range: null } },
  temperature: { field: selectBits(1, 0, 4), range: [16, 30], encode: degrees => degrees - 16 },
  fan: { field: selectBits(4, 0, 2), auto: 0, speeds: [1, 2, 3] },
  swing: { field: selectBit(5, 0), on: 1, off: 0 },
  checks: [createByteSum(0, 11)],
};

export const RHOSS_FORMATS = [rhoss];
