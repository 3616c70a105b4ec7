import { createByteSum } from '../checks';
import { selectBit, selectBits, selectByte, selectBytes } from '../fields';
import type { Assignment } from '../fields';
import type { AcFormat } from '../format';
import { createDistanceSymbols, createPulseWire } from '../wire/pulse-wire';

const TEMPERATURE = selectBits(1, 3, 5);
const KEY = selectBits(11, 0, 5);
const POWER_KEY: Assignment = [KEY, 5];
const CLOCK = [...selectBits(2, 0, 5), ...selectBits(3, 0, 6)];
const ROOM_SENSOR = [...selectBit(3, 6), ...selectBit(6, 3), ...selectByte(7)];
const HALF_DEGREE = selectBit(3, 7);
const TIMERS = [...selectBits(4, 0, 5), ...selectBits(5, 0, 6), ...selectBits(9, 6, 2)];
const TURBO_AND_QUIET = selectBits(5, 6, 2);
const FAHRENHEIT = [...selectBit(6, 1), ...selectByte(10)];
const SLEEP = selectBit(6, 2);
const SELF_CLEAN = selectBit(9, 2);
const AUXILIARY_HEATER = selectBit(9, 4);

const electra: AcFormat = {
  id: 'electra',
  wire: createPulseWire({
    symbols: createDistanceSymbols(560, 560, 1690),
    sections: [{ header: [9000, 4500], data: selectBytes(0, 13) }],
  }),
  templates: ['c307e0', 'c30700'],
  signature: [selectByte(0)],
  power: { kind: 'state', field: selectBit(9, 5), on: 1, off: 0 },
  mode: { field: selectBits(6, 5, 3), codes: { auto: 0, cool: 1, dry: 2, heat: 4, fan: 6 } },
  modeRules: {
    heat: { fixed: [[AUXILIARY_HEATER, 1]] },
    fan: { fixed: [[TEMPERATURE, 0]] },
    auto: { fixed: [[TEMPERATURE, 0]] },
  },
  temperature: { field: TEMPERATURE, range: [16, 32], encode: degrees => degrees - 8 },
  fan: { field: selectBits(4, 5, 3), auto: 5, speeds: [3, 2, 1] },
  swing: { field: selectBits(1, 0, 3), on: 0, off: 7 },
  transient: [
    KEY,
    CLOCK,
    ROOM_SENSOR,
    HALF_DEGREE,
    TIMERS,
    TURBO_AND_QUIET,
    FAHRENHEIT,
    SLEEP,
    SELF_CLEAN,
  ],
  onStart: [POWER_KEY],
  onStop: [POWER_KEY, [AUXILIARY_HEATER, 0]],
  checks: [createByteSum(0, 12)],
};

export const ELECTRA_FORMATS = [electra];
