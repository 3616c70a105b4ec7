import { sumBytes } from '../checks';
import { selectBit, selectBits, selectByte, selectBytes } from '../fields';
import type { AcFormat } from '../format';
import { createDistanceSymbols, createPulseWire } from '../wire/pulse-wire';

const HORIZONTAL_SWING_KEY = selectByte(0);
const TURBO_AND_SLEEP = selectBits(2, 5, 2);
const TIMERS = [...selectBytes(4, 4), ...selectBits(8, 6, 2)];

const voltas: AcFormat = {
  id: 'voltas',
  wire: createPulseWire({
    symbols: createDistanceSymbols(1030, 550, 2540),
    isMsbFirst: true,
    sections: [{ data: selectBytes(0, 10) }],
  }),
  templates: ['33000010 3b3b3b11'],
  signature: [selectByte(6)],
  power: { kind: 'state', field: selectBit(2, 7), on: 1, off: 0 },
  mode: { field: selectBits(1, 0, 4), codes: { fan: 1, heat: 2, dry: 4, cool: 8 } },
  modeRules: { dry: { range: null }, fan: { range: null } },
  temperature: { field: selectBits(3, 0, 4), range: [16, 30], encode: degrees => degrees - 16 },
  fan: { field: selectBits(1, 5, 3), auto: 7, speeds: [4, 2, 1] },
  swing: { field: selectBits(2, 0, 3), on: 7, off: 0 },
  transient: [HORIZONTAL_SWING_KEY, TURBO_AND_SLEEP, TIMERS],
  checks: [{ field: selectByte(9), compute: message => ~sumBytes(message, 0, 9) }],
};

export const VOLTAS_FORMATS = [voltas];
