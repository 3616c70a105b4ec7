import { createByteSum } from '../checks';
import { selectBit, selectBits, selectByte, selectBytes } from '../fields';
import type { AcFormat } from '../format';
import { createDistanceSymbols, createPulseWire } from '../wire/pulse-wire';

const MODE = selectBits(1, 0, 3);
const QUIET = selectBit(1, 6);
const UNUSED_SETTINGS = selectBytes(2, 7);

/** Olimpia Splendid's Maestro remote. */
const olimpia: AcFormat = {
  id: 'olimpia',
  wire: createPulseWire({
    symbols: createDistanceSymbols(420, 420, 1280),
    sections: [{ header: [3200, 1700], data: selectBytes(0, 11) }],
  }),
  templates: ['5a'],
  signature: [selectByte(0)],
  power: { kind: 'offMessage', pattern: [[MODE, 0]] },
  mode: { field: MODE, codes: { cool: 1, heat: 2, dry: 3, fan: 4, auto: 5 } },
  modeRules: { cool: { range: [18, 30] }, fan: { range: null } },
  temperature: { field: selectBits(9, 1, 4), range: [15, 30], encode: degrees => degrees - 15 },
  fan: { field: selectBits(1, 3, 2), auto: 3, speeds: [0, 1, 2] },
  swing: { field: selectBit(1, 5), on: 1, off: 0 },
  transient: [QUIET, UNUSED_SETTINGS],
  checks: [createByteSum(0, 10)],
};

export const OLIMPIA_FORMATS = [olimpia];
