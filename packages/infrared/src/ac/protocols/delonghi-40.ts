import { selectBit, selectBits, selectByte, selectBytes } from '../fields';
import type { Assignment } from '../fields';
import type { AcFormat } from '../format';
import { createDistanceSymbols, createPulseWire } from '../wire/pulse-wire';

const TEMPERATURE = selectBits(1, 0, 5);
const NO_TEMPERATURE: Assignment = [TEMPERATURE, 6];
const SILENT = selectBit(2, 5);

const delonghi40: AcFormat = {
  id: 'delonghi-40',
  wire: createPulseWire({
    symbols: createDistanceSymbols(540, 560, 1660),
    sections: [{ header: [9000, 4480], data: selectBytes(0, 5) }],
  }),
  templates: ['4b00000c'],
  signature: [selectByte(0)],
  power: { kind: 'state', field: selectBit(2, 0), on: 1, off: 0 },
  mode: { field: selectBits(2, 1, 4), codes: { cool: 0, dry: 1, fan: 2, heat: 3, auto: 8 } },
  modeRules: {
    cool: { range: [18, 32] },
    heat: { range: [13, 27] },
    dry: { fixed: [NO_TEMPERATURE] },
    fan: { fixed: [NO_TEMPERATURE] },
    auto: { fixed: [NO_TEMPERATURE] },
  },
  temperature: { field: TEMPERATURE, range: [13, 32], encode: degrees => degrees - 12 },
  fan: { field: selectBits(1, 6, 2), auto: 0, speeds: [1, 2, 3] },
  transient: [SILENT],
  checks: [],
};

export const DELONGHI_40_FORMATS = [delonghi40];
