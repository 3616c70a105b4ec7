import { selectBit, selectBits } from '../fields';
import type { AcFormat } from '../format';
import { createDistanceSymbols, createPulseWire } from '../wire/pulse-wire';

const CLOCK = selectBits(1, 4, 17);

const toyotomi: AcFormat = {
  id: 'toyotomi',
  wire: createPulseWire({
    symbols: createDistanceSymbols(540, 570, 1690),
    sections: [{ header: [8900, 4600], data: selectBits(0, 0, 68) }],
  }),
  templates: ['00000000 fcc00fa005'],
  signature: [selectBits(7, 4, 8)],
  power: { kind: 'state', field: selectBit(0, 3), on: 1, off: 0 },
  mode: { field: selectBits(0, 0, 3), codes: { cool: 1, dry: 2, fan: 3, heat: 4 } },
  modeRules: { fan: { range: null } },
  temperature: { field: selectBits(1, 0, 4), range: [16, 30], encode: degrees => degrees - 16 },
  fan: { field: selectBits(0, 4, 2), auto: 0, speeds: [1, 2, 3] },
  transient: [CLOCK],
  checks: [],
};

export const TOYOTOMI_FORMATS = [toyotomi];
