import { createComplementPairs } from '../checks';
import { selectBit, selectBits, selectByte, selectBytes } from '../fields';
import type { AcFormat } from '../format';
import { createDistanceSymbols, createPulseWire } from '../wire/pulse-wire';

const KEY = selectBits(0, 0, 3);
const TURBO_OR_ECONOMY = selectBit(0, 7);

/** The ZH/JG-01 remote. */
const chigo48: AcFormat = {
  id: 'chigo-48',
  wire: createPulseWire({
    symbols: createDistanceSymbols(570, 3520, 1490),
    sections: [{ header: [6400, 7600], data: selectBytes(0, 6), footer: [570, 7500, 570] }],
  }),
  templates: ['1000 0000 d5'],
  signature: [selectByte(4)],
  power: { kind: 'state', field: selectBit(2, 3), on: 1, off: 0 },
  mode: { field: selectBits(2, 0, 3), codes: { auto: 0, cool: 1, dry: 2, fan: 3, heat: 4 } },
  modeRules: { fan: { range: null }, auto: { range: null } },
  temperature: { field: selectBits(2, 4, 4), range: [18, 32], encode: degrees => degrees - 17 },
  fan: { field: selectBits(0, 5, 2), auto: 0, speeds: [3, 2, 1] },
  swing: { field: selectBits(0, 3, 2), on: 1, off: 2 },
  transient: [KEY, TURBO_OR_ECONOMY],
  checks: createComplementPairs(0, 6),
};

export const CHIGO_48_FORMATS = [chigo48];
