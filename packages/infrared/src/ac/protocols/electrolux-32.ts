import { sumNibbles } from '../checks';
import { readField, selectBit, selectBits, selectBytes } from '../fields';
import type { AcFormat } from '../format';
import { createDistanceSymbols, createPulseWire } from '../wire/pulse-wire';

const TIMER = selectBits(1, 0, 5);
const LAST_NIBBLE = selectBits(3, 4, 4);

/** Electrolux's EACM portable units. */
const electrolux32: AcFormat = {
  id: 'electrolux-32',
  wire: createPulseWire({
    symbols: createDistanceSymbols(750, 755, 2150),
    isMsbFirst: true,
    sections: [{ header: [2850, 2700], data: selectBytes(0, 4) }],
  }),
  templates: ['000080'],
  signature: [],
  power: { kind: 'state', field: selectBit(0, 7), on: 1, off: 0 },
  mode: { field: selectBits(1, 5, 3), codes: { cool: 0, dry: 1, fan: 2, auto: 4 } },
  modeRules: { dry: { range: null }, fan: { range: null } },
  temperature: {
    field: selectBits(0, 0, 5),
    range: [60, 90],
    isFahrenheit: true,
    encode: degrees => degrees - 60,
  },
  fan: { field: selectBits(0, 5, 2), auto: 3, speeds: [2, 1, 0] },
  transient: [TIMER],
  checks: [
    {
      field: selectBits(3, 0, 4),
      compute: message => ~(sumNibbles(message, 0, 3) + readField(message, LAST_NIBBLE)),
    },
  ],
};

export const ELECTROLUX_32_FORMATS = [electrolux32];
