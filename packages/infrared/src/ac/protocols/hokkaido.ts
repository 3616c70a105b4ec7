import { xorNibbles } from '../checks';
import { readField, selectBit, selectBits, selectByte, selectBytes } from '../fields';
import type { AcFormat } from '../format';
import { createDistanceSymbols, createPulseWire } from '../wire/pulse-wire';

const LAST_NIBBLE = selectBits(8, 4, 4);

const hokkaido: AcFormat = {
  id: 'hokkaido',
  wire: createPulseWire({
    symbols: createDistanceSymbols(450, 520, 1350),
    isMsbFirst: true,
    sections: [{ header: [3200, 1800], data: selectBytes(0, 9) }],
  }),
  templates: ['30bf1fbf1f103fe080'],
  signature: [selectByte(0)],
  power: { kind: 'toggle', field: selectBit(1, 6), pressed: 1, idle: 0 },
  mode: { field: selectBits(2, 5, 3), codes: { cool: 1, heat: 4 } },
  temperature: { field: selectBits(5, 0, 4), range: [16, 30], encode: degrees => degrees - 16 },
  fan: { field: selectBits(5, 5, 2), auto: 0, speeds: [1, 2, 3] },
  checks: [
    {
      field: selectBits(8, 0, 4),
      compute: message => xorNibbles(message, 0, 8) ^ readField(message, LAST_NIBBLE),
    },
  ],
};

export const HOKKAIDO_FORMATS = [hokkaido];
