import { createNibbleSum } from '../checks';
import { selectBit, selectBits, selectByte, selectBytes } from '../fields';
import type { AcFormat } from '../format';
import { createDistanceSymbols, createPulseWire } from '../wire/pulse-wire';

const SECOND_OFF_FLAG = selectBit(5, 6);
const LIGHT_KEY = selectBit(5, 2);
const SLEEP = [...selectBit(6, 3), ...selectBit(6, 7)];
const TIMER_FLAGS = selectBits(4, 2, 2);
const SENSOR_TIMERS_AND_CLOCK = selectBytes(7, 7);

const mirage: AcFormat = {
  id: 'mirage',
  wire: createPulseWire({
    symbols: createDistanceSymbols(555, 545, 1595),
    sections: [{ header: [8360, 4220], data: selectBytes(0, 15) }],
  }),
  templates: ['56'],
  signature: [selectByte(0)],
  power: { kind: 'state', field: selectBit(5, 7), on: 0, off: 1 },
  mode: { field: selectBits(4, 4, 3), codes: { heat: 1, cool: 2, dry: 3, auto: 4, fan: 5 } },
  modeRules: { fan: { range: null } },
  temperature: { field: selectByte(1), range: [16, 32], encode: degrees => degrees + 92 },
  fan: { field: selectBits(4, 0, 2), auto: 0, speeds: [2, 3, 1] },
  swing: { field: selectBit(5, 1), on: 1, off: 0 },
  transient: [SECOND_OFF_FLAG, LIGHT_KEY, SLEEP, TIMER_FLAGS, SENSOR_TIMERS_AND_CLOCK],
  onStop: [[SECOND_OFF_FLAG, 1]],
  checks: [createNibbleSum(0, 14)],
};

export const MIRAGE_FORMATS = [mirage];
