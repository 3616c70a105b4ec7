import { sumNibbles } from '../checks';
import { readField, selectBit, selectBits, selectBytes } from '../fields';
import type { AcFormat } from '../format';
import { createDistanceSymbols, createPulseWire } from '../wire/pulse-wire';

const MODE_AND_FAN = selectBits(2, 4, 4);
const TIMER_AND_SLEEP_FLAGS = selectBits(4, 5, 3);

const carrier64: AcFormat = {
  id: 'carrier-64',
  wire: createPulseWire({
    symbols: createDistanceSymbols(505, 615, 1735),
    sections: [{ header: [8940, 4555], data: selectBytes(0, 8) }],
  }),
  templates: ['8455 00000000 9010'],
  signature: [selectBytes(0, 2)],
  power: { kind: 'state', field: selectBit(4, 4), on: 1, off: 0 },
  mode: { field: selectBits(2, 4, 2), codes: { heat: 1, cool: 2, fan: 3 } },
  modeRules: { fan: { range: null } },
  temperature: { field: selectBits(3, 0, 4), range: [16, 30], encode: degrees => degrees - 16 },
  fan: { field: selectBits(2, 6, 2), auto: 0, speeds: [1, 2, 3] },
  swing: { field: selectBit(3, 5), on: 1, off: 0 },
  transient: [TIMER_AND_SLEEP_FLAGS],
  checks: [
    {
      field: selectBits(2, 0, 4),
      compute: message => readField(message, MODE_AND_FAN) + sumNibbles(message, 3, 8),
    },
  ],
};

export const CARRIER_64_FORMATS = [carrier64];
