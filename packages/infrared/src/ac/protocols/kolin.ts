import { sumBytes } from '../checks';
import { selectBits, selectByte, selectBytes } from '../fields';
import type { AcFormat } from '../format';
import { encodeBcd } from '../temperature';
import { createDistanceSymbols, createPulseWire } from '../wire/pulse-wire';

const kolin: AcFormat = {
  id: 'kolin',
  wire: createPulseWire({
    symbols: createDistanceSymbols(610, 580, 1570),
    sections: [{ header: [9000, 5360], data: selectBytes(0, 8) }],
  }),
  templates: ['4d0001'],
  signature: [selectByte(0)],
  power: { kind: 'state', field: selectBits(2, 4, 2), on: 1, off: 2 },
  mode: { field: selectBits(1, 0, 4), codes: { cool: 2 } },
  temperature: { field: selectByte(3), range: [17, 31], encode: encodeBcd },
  fan: { field: selectBits(1, 4, 4), auto: 1, speeds: [2, 4, 8] },
  swing: { field: selectBits(2, 0, 3), on: 6, off: 1 },
  checks: [{ field: selectByte(5), compute: message => -sumBytes(message, 0, 5) }],
};

export const KOLIN_FORMATS = [kolin];
