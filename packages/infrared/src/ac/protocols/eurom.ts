import { createNibbleSum } from '../checks';
import { selectBit, selectBits, selectBytes } from '../fields';
import type { AcFormat } from '../format';
import { createDistanceSymbols, createPulseWire } from '../wire/pulse-wire';

const TEMPERATURE = [...selectBits(2, 4, 4), ...selectBit(2, 3)];
const FAHRENHEIT_SLEEP_AND_TIMERS = selectBytes(4, 5);

const eurom: AcFormat = {
  id: 'eurom',
  wire: createPulseWire({
    symbols: createDistanceSymbols(455, 355, 1160),
    isMsbFirst: true,
    sections: [{ header: [3260, 3190], data: selectBytes(0, 12) }],
  }),
  templates: ['1827 0000 0000008000 80'],
  signature: [selectBytes(0, 2)],
  power: { kind: 'state', field: selectBit(3, 7), on: 1, off: 0 },
  mode: { field: selectBits(2, 0, 3), codes: { cool: 1, dry: 2, fan: 3, heat: 4 } },
  modeRules: { dry: { fixed: [[TEMPERATURE, 7]] }, fan: { fixed: [[TEMPERATURE, 7]] } },
  temperature: { field: TEMPERATURE, range: [16, 32], encode: degrees => degrees - 16 },
  fan: { field: selectBits(10, 4, 3), speeds: [1, 2, 4] },
  swing: { field: selectBit(3, 6), on: 1, off: 0 },
  transient: [FAHRENHEIT_SLEEP_AND_TIMERS],
  checks: [createNibbleSum(2, 11)],
};

export const EUROM_FORMATS = [eurom];
