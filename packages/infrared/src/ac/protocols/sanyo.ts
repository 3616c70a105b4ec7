import { sumNibbles } from '../checks';
import { selectBit, selectBits, selectByte, selectBytes } from '../fields';
import type { AcFormat } from '../format';
import { createDistanceSymbols, createPulseWire } from '../wire/pulse-wire';

const AUTO_FLAG = selectBit(6, 7);
/** 2 switches on, 1 switches off and 0 changes a setting. */
const KEY = selectBits(5, 0, 2);
const ROOM_SENSOR = selectBits(7, 0, 5);
const CLOCK = selectBits(11, 0, 11);

function createFraming(byteCount: number): Pick<AcFormat, 'wire' | 'checks'> {
  const lastByte = byteCount - 1;
  return {
    wire: createPulseWire({
      symbols: createDistanceSymbols(440, 405, 1260),
      sections: [{ header: [3350, 1680], data: selectBytes(0, byteCount) }],
    }),
    // The sum begins after the maker's code, with the high nibble of byte 2, which is 1.
    checks: [
      { field: selectByte(lastByte), compute: message => 1 + sumNibbles(message, 3, lastByte) },
    ],
  };
}

const sanyo96: AcFormat = {
  ...createFraming(12),
  id: 'sanyo-96',
  protocol: 'sanyo',
  templates: ['4000148125 0000eb 000007'],
  signature: [selectBytes(0, 3)],
  power: { kind: 'state', field: KEY, on: 2, off: 1 },
  mode: {
    field: [...selectBits(5, 6, 2), ...AUTO_FLAG],
    codes: { fan: 0, heat: 1, cool: 2, dry: 3, auto: 4 },
  },
  modeRules: { fan: { range: null } },
  temperature: { field: selectBits(6, 1, 5), range: [16, 30], encode: degrees => degrees - 4 },
  fan: { field: selectBits(5, 2, 2), auto: 0, speeds: [2, 3, 1] },
  transient: [ROOM_SENSOR],
};

const sanyo136: AcFormat = {
  ...sanyo96,
  ...createFraming(17),
  id: 'sanyo-136',
  templates: ['4000148043 0000eb 030068 00000702'],
  power: { kind: 'state', field: selectBit(8, 5), on: 1, off: 0 },
  transient: [ROOM_SENSOR, KEY],
  onStart: [[KEY, 2]],
  onStop: [[KEY, 1]],
};

const sanyo152: AcFormat = {
  ...sanyo136,
  ...createFraming(19),
  id: 'sanyo-152',
  templates: ['400014806e 0000eb 03604c'],
  transient: [ROOM_SENSOR, KEY, CLOCK],
};

export const SANYO_FORMATS = [sanyo152, sanyo136, sanyo96];
