import { createByteSum, sumBytes } from '../checks';
import { selectBit, selectBits, selectByte, selectBytes } from '../fields';
import type { AcFormat } from '../format';
import { createDistanceSymbols, createPulseWire } from '../wire/pulse-wire';

const HEADER = [6420, 3200];
const SYMBOLS = createDistanceSymbols(420, 860, 2140);
const ROOM_SENSOR = [...selectBits(3, 5, 5), ...selectBit(9, 7)];
const CLOCK_TIMER_FLAGS_AND_TURBO = selectBits(7, 3, 17);

const argo90: AcFormat = {
  id: 'argo-90',
  wire: createPulseWire({
    symbols: SYMBOLS,
    sections: [{ header: HEADER, data: selectBits(0, 0, 90) }],
  }),
  templates: ['acf5 00a002 0000000000 02', 'acd5 00a002 e000070000 02'],
  signature: [selectByte(0), selectBits(10, 0, 2)],
  power: { kind: 'state', field: selectBit(9, 5), on: 1, off: 0 },
  mode: { field: selectBits(2, 3, 3), codes: { cool: 0, dry: 1, fan: 3, heat: 4, auto: 5 } },
  modeRules: { fan: { range: null } },
  temperature: { field: selectBits(2, 6, 5), range: [10, 32], encode: degrees => degrees - 4 },
  fan: { field: selectBits(3, 3, 2), auto: 0, speeds: [1, 2, 3] },
  swing: { field: selectBits(4, 2, 3), on: 7, off: 0 },
  transient: [ROOM_SENSOR, CLOCK_TIMER_FLAGS_AND_TURBO],
  checks: [{ field: selectBits(10, 2, 8), compute: message => sumBytes(message, 0, 10) + 2 }],
};

const ROOM_SENSOR_48 = [...selectBits(1, 0, 5), ...selectBit(3, 4)];
const NIGHT_ECONOMY_AND_TURBO = selectBits(3, 5, 3);

const argo48: AcFormat = {
  id: 'argo-48',
  wire: createPulseWire({
    symbols: SYMBOLS,
    sections: [{ header: HEADER, data: selectBytes(0, 6) }],
  }),
  templates: ['0b150000c2'],
  signature: [selectBits(0, 0, 4), selectBits(0, 6, 2)],
  power: { kind: 'state', field: selectBit(3, 3), on: 1, off: 0 },
  mode: { field: selectBits(1, 5, 3), codes: { cool: 1, dry: 2, heat: 3, fan: 4, auto: 5 } },
  modeRules: { fan: { range: null } },
  temperature: { ...argo90.temperature, field: selectBits(2, 0, 5) },
  fan: { field: selectBits(2, 5, 3), auto: 0, speeds: [1, 2, 3, 4, 5, 6] },
  swing: { field: selectBits(3, 0, 3), on: 7, off: 0 },
  transient: [ROOM_SENSOR_48, NIGHT_ECONOMY_AND_TURBO],
  checks: [createByteSum(0, 5)],
};

export const ARGO_FORMATS = [argo90, argo48];
