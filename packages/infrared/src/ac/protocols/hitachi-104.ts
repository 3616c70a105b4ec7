import { createNibbleSum } from '../checks';
import { selectBit, selectBits, selectBytes } from '../fields';
import type { AcFormat } from '../format';
import { createDistanceSymbols, createPulseWire } from '../wire/pulse-wire';

const TEMPERATURE = selectBits(6, 1, 5);
const TIMERS = selectBytes(7, 4);
const POWER_KEY = selectBit(11, 3);
const SLEEP_AND_SWING_KEY = selectBits(11, 4, 4);

const hitachi104: AcFormat = {
  id: 'hitachi-104',
  wire: createPulseWire({
    symbols: createDistanceSymbols(400, 460, 1250),
    sections: [{ header: [3400, 3400], data: selectBytes(0, 13) }],
  }),
  templates: ['4d75b2890f', '4d75b28a0f'],
  signature: [selectBytes(0, 3)],
  power: { kind: 'state', field: selectBit(11, 2), on: 1, off: 0 },
  mode: { field: selectBits(5, 0, 4), codes: { fan: 2, dry: 4, cool: 6, auto: 7, heat: 9 } },
  modeRules: { fan: { range: null }, auto: { fixed: [[TEMPERATURE, 18]] } },
  temperature: { field: TEMPERATURE, range: [16, 32], encode: degrees => degrees - 7 },
  fan: { field: selectBits(5, 4, 4), auto: 8, speeds: [1, 2, 4] },
  transient: [TIMERS, POWER_KEY, SLEEP_AND_SWING_KEY],
  onStart: [[POWER_KEY, 1]],
  onStop: [[POWER_KEY, 1]],
  checks: [createNibbleSum(5, 12)],
};

export const HITACHI_104_FORMATS = [hitachi104];
