import { createByteSum } from '../checks';
import { selectBit, selectBits, selectBytes } from '../fields';
import type { AcFormat } from '../format';
import { createDistanceSymbols, createPulseWire } from '../wire/pulse-wire';

const CLOCK = selectBytes(3, 2);

const profio: AcFormat = {
  id: 'profio',
  wire: createPulseWire({
    symbols: createDistanceSymbols(440, 490, 1390),
    sections: [{ header: [3700, 1830], data: selectBytes(0, 14) }],
  }),
  templates: ['4c346a 0000 00008000 00170006'],
  signature: [selectBytes(0, 3)],
  power: { kind: 'state', field: selectBit(5, 2), on: 1, off: 0 },
  mode: { field: selectBits(6, 0, 4), codes: { fan: 1, dry: 2, cool: 3, heat: 6, auto: 8 } },
  modeRules: { dry: { range: null }, fan: { range: null }, auto: { range: null } },
  temperature: { field: selectBits(7, 0, 4), range: [16, 31], encode: degrees => 31 - degrees },
  fan: { field: selectBits(8, 0, 3), auto: 0, speeds: [2, 3, 5] },
  transient: [CLOCK],
  checks: [createByteSum(0, 13)],
};

export const PROFIO_FORMATS = [profio];
