import { createComplementPairs } from '../checks';
import { selectBit, selectBits, selectByte, selectBytes } from '../fields';
import type { AcFormat } from '../format';
import { createDistanceSymbols, createPulseWire } from '../wire/pulse-wire';

/** Three bytes with their complements, from byte `start` to the end of the message. */
function createBaseFormat(start: number): Omit<AcFormat, 'id' | 'templates'> {
  const key = selectBits(start, 0, 3);
  const turboOrEconomy = selectBit(start, 7);
  return {
    wire: createPulseWire({
      symbols: createDistanceSymbols(570, 3520, 1490),
      sections: [
        { header: [6400, 7600], data: selectBytes(0, start + 6), footer: [570, 7500, 570] },
      ],
    }),
    signature: [selectByte(start + 4)],
    power: { kind: 'state', field: selectBit(start + 2, 3), on: 1, off: 0 },
    mode: {
      field: selectBits(start + 2, 0, 3),
      codes: { auto: 0, cool: 1, dry: 2, fan: 3, heat: 4 },
    },
    modeRules: { fan: { range: null }, auto: { range: null } },
    temperature: {
      field: selectBits(start + 2, 4, 4),
      range: [18, 32],
      encode: degrees => degrees - 17,
    },
    fan: { field: selectBits(start, 5, 2), auto: 0, speeds: [3, 2, 1] },
    transient: [key, turboOrEconomy],
    checks: createComplementPairs(0, start + 6),
  };
}

/** The ZH/JG-01 remote. */
const chigo48: AcFormat = {
  ...createBaseFormat(0),
  id: 'chigo-48',
  templates: ['1000 0000 d5'],
  swing: { field: selectBits(0, 3, 2), on: 1, off: 2 },
};

/** Mitsubishi Heavy's RYD502A003 remote. */
const chigo64: AcFormat = {
  ...createBaseFormat(2),
  id: 'chigo-64',
  templates: ['0000 0000 0000 d5'],
};

export const CHIGO_48_FORMATS = [chigo48, chigo64];
