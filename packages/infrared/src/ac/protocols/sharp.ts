import { xorNibbles } from '../checks';
import { readField, selectBit, selectBits, selectByte, selectBytes } from '../fields';
import type { AcFormat } from '../format';
import { createDistanceSymbols, createPulseWire } from '../wire/pulse-wire';

const TEMPERATURE = selectBits(4, 0, 4);
const SELF_CLEAN = selectBit(6, 3);
const TIMER = selectByte(7);
/** One of its codes toggles the swing. Zero leaves the vane as it is. */
const VANE_COMMAND = selectBits(8, 0, 3);
const KEY = selectByte(10);
const LAST_NIBBLE = selectBits(12, 0, 4);

const sharp: AcFormat = {
  id: 'sharp',
  wire: createPulseWire({
    symbols: createDistanceSymbols(470, 490, 1420),
    sections: [{ header: [3800, 1900], data: selectBytes(0, 13) }],
  }),
  templates: [
    'aa5acf10 00010000 088000e001',
    'aa5acf10 c0010200 088000e001',
    'aa5acf10 00010000 088000f001',
  ],
  signature: [selectBytes(0, 4)],
  power: { kind: 'state', field: selectBits(5, 4, 4), on: 1, off: 2 },
  mode: { field: selectBits(6, 0, 2), codes: { auto: 0, heat: 1, cool: 2, dry: 3 } },
  modeRules: { auto: { fixed: [[selectByte(4), 0]] }, dry: { fixed: [[selectByte(4), 0]] } },
  temperature: { field: TEMPERATURE, range: [18, 32], encode: degrees => degrees - 17 },
  otherScales: [
    {
      when: [[selectBits(4, 6, 2), 3]],
      field: TEMPERATURE,
      range: [15, 30],
      encode: degrees => degrees - 15,
    },
  ],
  fan: { field: selectBits(6, 4, 3), auto: 2, speeds: [3, 5, 7] },
  transient: [SELF_CLEAN, TIMER, VANE_COMMAND, KEY],
  checks: [
    {
      field: selectBits(12, 4, 4),
      compute: message => xorNibbles(message, 0, 12) ^ readField(message, LAST_NIBBLE),
    },
  ],
};

export const SHARP_FORMATS = [sharp];
