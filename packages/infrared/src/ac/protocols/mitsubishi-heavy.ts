import { createComplementPairs } from '../checks';
import { selectBit, selectBits, selectBytes } from '../fields';
import type { AcFormat } from '../format';
import { createDistanceSymbols, createPulseWire } from '../wire/pulse-wire';
import type { Wire } from '../wire/wire';

const MODE_CODES = { auto: 0, cool: 1, dry: 2, fan: 3, heat: 4 };
const SELF_CLEAN = selectBit(5, 5);

function createWire(byteCount: number): Wire {
  return createPulseWire({
    symbols: createDistanceSymbols(390, 1200, 400),
    sections: [{ header: [3150, 1600], data: selectBytes(0, byteCount) }],
  });
}

const mitsubishiHeavy88: AcFormat = {
  id: 'mitsubishi-heavy-88',
  wire: createWire(11),
  templates: ['ad513cd926'],
  signature: [selectBytes(0, 5)],
  power: { kind: 'state', field: selectBit(9, 3), on: 1, off: 0 },
  mode: { field: selectBits(9, 0, 3), codes: MODE_CODES },
  modeRules: { fan: { range: null } },
  temperature: { field: selectBits(9, 4, 4), range: [18, 30], encode: degrees => degrees - 17 },
  fan: { field: selectBits(7, 5, 3), auto: 0, speeds: [2, 3, 4] },
  swing: { field: [...selectBit(5, 1), ...selectBits(7, 3, 2)], on: 4, off: 0 },
  transient: [SELF_CLEAN],
  checks: createComplementPairs(5, 11),
};

const NIGHT_SETBACK = selectBit(15, 6);

const mitsubishiHeavy152: AcFormat = {
  id: 'mitsubishi-heavy-152',
  wire: createWire(19),
  templates: ['ad513ce51a 0000 0000 0000 0000 0000 0000 80'],
  signature: [selectBytes(0, 5)],
  power: { kind: 'state', field: selectBit(5, 3), on: 1, off: 0 },
  mode: { field: selectBits(5, 0, 3), codes: MODE_CODES },
  modeRules: { fan: { range: null } },
  temperature: { field: selectBits(7, 0, 4), range: [18, 30], encode: degrees => degrees - 17 },
  fan: { field: selectBits(9, 0, 4), auto: 0, speeds: [1, 2, 3, 4] },
  swing: { field: selectBits(11, 5, 3), on: 0, off: 6 },
  transient: [SELF_CLEAN, NIGHT_SETBACK],
  checks: createComplementPairs(5, 19),
};

export const MITSUBISHI_HEAVY_FORMATS = [mitsubishiHeavy152, mitsubishiHeavy88];
