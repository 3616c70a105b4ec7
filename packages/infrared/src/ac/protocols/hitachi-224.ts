import { sumBytes } from '../checks';
import { selectBit, selectBits, selectByte, selectBytes } from '../fields';
import type { AcFormat } from '../format';
import { createDistanceSymbols, createPulseWire } from '../wire/pulse-wire';

const TEMPERATURE = selectBits(11, 1, 7);
const KEY = selectByte(9);

const hitachi224: AcFormat = {
  id: 'hitachi-224',
  wire: createPulseWire({
    symbols: createDistanceSymbols(400, 450, 1280),
    leader: [29_800, 50_000],
    sections: [{ header: [3330, 1720], data: selectBytes(0, 28) }],
  }),
  templates: ['01103040bf01fe1112 08 00000000 0606 0000000000000000 01'],
  signature: [selectBytes(0, 7)],
  power: { kind: 'state', field: selectBit(17, 7), on: 1, off: 0 },
  mode: { field: selectByte(10), codes: { auto: 2, heat: 3, cool: 4, dry: 5, fan: 12 } },
  modeRules: { fan: { fixed: [[TEMPERATURE, 64]] } },
  temperature: { field: TEMPERATURE, range: [16, 32], encode: degrees => degrees },
  fan: { field: selectByte(13), auto: 1, speeds: [2, 3, 4, 5] },
  swing: { field: selectBit(14, 0), on: 1, off: 0 },
  transient: [KEY],
  onStart: [[KEY, 2]],
  onStop: [[KEY, 2]],
  checks: [{ field: selectByte(27), compute: message => 62 - sumBytes(message, 0, 27) }],
};

export const HITACHI_224_FORMATS = [hitachi224];
