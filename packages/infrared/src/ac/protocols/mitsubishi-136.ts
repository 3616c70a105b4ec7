import { createComplements } from '../checks';
import { selectBit, selectBits, selectBytes } from '../fields';
import type { AcFormat } from '../format';
import { createDistanceSymbols, createPulseWire } from '../wire/pulse-wire';

const mitsubishi136: AcFormat = {
  id: 'mitsubishi-136',
  wire: createPulseWire({
    symbols: createDistanceSymbols(430, 380, 1180),
    sections: [{ header: [3200, 1570], data: selectBytes(0, 17) }],
  }),
  templates: ['23cb262100 00003104'],
  signature: [selectBytes(0, 4)],
  power: { kind: 'state', field: selectBit(5, 6), on: 1, off: 0 },
  mode: { field: selectBits(6, 0, 3), codes: { fan: 0, cool: 1, heat: 2, auto: 3, dry: 5 } },
  modeRules: {
    cool: { range: [19, 30] },
    dry: { range: [19, 30] },
    heat: { range: [17, 28] },
    auto: { range: [19, 28] },
    fan: { range: null },
  },
  temperature: { field: selectBits(6, 4, 4), range: [17, 30], encode: degrees => degrees - 16 },
  fan: { field: selectBits(7, 1, 2), speeds: [0, 1, 2, 3] },
  swing: { field: selectBits(7, 4, 4), on: 12, off: 3 },
  checks: createComplements(5, 11),
};

export const MITSUBISHI_136_FORMATS = [mitsubishi136];
