import { createComplementPairs } from '../checks';
import { selectBit, selectBits, selectByte, selectBytes } from '../fields';
import type { AcFormat } from '../format';
import { createDistanceSymbols, createPulseWire } from '../wire/pulse-wire';

const TIMER = selectByte(0);
const LIGHT_AND_TURBO = selectByte(2);
const KEY = selectByte(4);
const SLEEP = selectBit(6, 0);

/** The ZH/LT-01 and ZH/JT-03 remotes. */
const chigo: AcFormat = {
  id: 'chigo',
  wire: createPulseWire({
    symbols: createDistanceSymbols(550, 1650, 570),
    sections: [{ header: [6100, 7400], data: selectBytes(0, 12), footer: [550, 7400, 550] }],
  }),
  templates: ['0000 0000 0200 1800 0000 d5', '0000 0000 0200 0800 0000 d5'],
  signature: [selectByte(10)],
  power: { kind: 'state', field: selectBit(6, 1), on: 1, off: 0 },
  mode: { field: selectBits(8, 5, 3), codes: { auto: 0, cool: 1, dry: 2, fan: 3, heat: 4 } },
  modeRules: { dry: { range: null }, fan: { range: null }, auto: { range: null } },
  temperature: { field: selectBits(8, 0, 5), range: [16, 32], encode: degrees => degrees - 16 },
  fan: { field: selectBits(6, 5, 2), auto: 0, speeds: [3, 2, 1] },
  swing: { field: selectBits(6, 2, 2), on: 1, off: 2 },
  transient: [TIMER, LIGHT_AND_TURBO, KEY, SLEEP],
  onStart: [[KEY, 0]],
  onStop: [[KEY, 0]],
  checks: createComplementPairs(0, 12),
};

export const CHIGO_FORMATS = [chigo];
