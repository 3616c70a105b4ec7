import { selectBit, selectBits, selectByte, selectBytes } from '../fields';
import type { AcFormat } from '../format';
import { createDistanceSymbols, createPulseWire } from '../wire/pulse-wire';

const CLOCK = selectBytes(3, 3);

const chunlan: AcFormat = {
  id: 'chunlan',
  wire: createPulseWire({
    symbols: createDistanceSymbols(530, 580, 1650),
    sections: [{ header: [8800, 4400], data: selectBytes(0, 9) }],
  }),
  templates: ['800000 000000 00000c'],
  signature: [selectBits(0, 4, 4), selectByte(8)],
  power: { kind: 'state', field: selectBit(0, 3), on: 1, off: 0 },
  mode: { field: selectBits(0, 0, 3), codes: { cool: 0, dry: 1, fan: 2, heat: 3 } },
  modeRules: { dry: { range: null }, fan: { range: null } },
  temperature: { field: selectByte(1), range: [15, 30], encode: degrees => degrees + 9 },
  fan: { field: selectBits(2, 0, 2), auto: 0, speeds: [3, 2, 1] },
  transient: [CLOCK],
  checks: [],
};

export const CHUNLAN_FORMATS = [chunlan];
