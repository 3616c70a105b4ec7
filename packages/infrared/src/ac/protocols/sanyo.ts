import { sumNibbles } from '../checks';
import { selectBit, selectBits, selectByte, selectBytes } from '../fields';
import type { AcFormat } from '../format';
import { createDistanceSymbols, createPulseWire } from '../wire/pulse-wire';

const AUTO_FLAG = selectBit(6, 7);
const KEY = selectBits(5, 0, 2);
const ROOM_SENSOR = selectBits(7, 0, 5);
const CLOCK = selectBits(11, 0, 11);

const sanyo152: AcFormat = {
  id: 'sanyo-152',
  protocol: 'sanyo',
  wire: createPulseWire({
    symbols: createDistanceSymbols(440, 405, 1260),
    sections: [{ header: [3350, 1680], data: selectBytes(0, 19) }],
  }),
  templates: ['400014806e 0000e803 604c'],
  signature: [selectBytes(0, 4)],
  power: { kind: 'state', field: selectBit(8, 5), on: 1, off: 0 },
  mode: {
    field: [...selectBits(5, 6, 2), ...AUTO_FLAG],
    codes: { fan: 0, heat: 1, cool: 2, dry: 3, auto: 4 },
  },
  modeRules: { fan: { range: null } },
  temperature: { field: selectBits(6, 1, 5), range: [16, 30], encode: degrees => degrees - 4 },
  fan: { field: selectBits(5, 2, 2), auto: 0, speeds: [2, 3, 1] },
  transient: [KEY, ROOM_SENSOR, CLOCK],
  // The sum begins after the maker's code, with the high nibble of byte 2, which is 1.
  checks: [{ field: selectByte(18), compute: message => 1 + sumNibbles(message, 3, 18) }],
};

export const SANYO_FORMATS = [sanyo152];
