import { createByteSum } from '../checks';
import { readField, selectBit, selectBits, selectByte, selectBytes } from '../fields';
import type { AcFormat } from '../format';
import { createDistanceSymbols, createPulseWire } from '../wire/pulse-wire';
import type { Wire } from '../wire/wire';

const FAN = selectBits(5, 5, 3);
const AUTO_FAN_CODE = 5;
const CLOCK = [...selectBits(2, 0, 5), ...selectBits(4, 0, 6)];
const TIMERS = [...selectBits(3, 5, 3), ...selectBits(5, 0, 5), ...selectBits(7, 0, 5)];
const TIMER_MINUTES_TURBO_AND_SLEEP = [...selectByte(6), ...selectByte(8)];
const FAHRENHEIT = [...selectBit(10, 0), ...selectBit(10, 5)];
const SELF_CLEAN = selectBit(10, 4);
/** The power key's code is always sent, so that the unit applies every setting. */
const KEY = selectBits(12, 0, 5);

function createWire(byteCount: number): Wire {
  return createPulseWire({
    symbols: createDistanceSymbols(550, 570, 1650),
    isMsbFirst: true,
    sections: [{ header: [3030, 3030, 3030, 4400], data: selectBytes(0, byteCount) }],
  });
}

function computeManualFanCode(message: Uint8Array): number {
  const code = readField(message, FAN);
  return code === AUTO_FAN_CODE ? 0 : code;
}

const haier112: AcFormat = {
  id: 'haier-112',
  protocol: 'haier',
  wire: createWire(14),
  templates: ['a6 0000000000000000000000 05', '59 0000000000000000000000 05'],
  signature: [],
  power: { kind: 'state', field: selectBit(4, 6), on: 1, off: 0 },
  mode: { field: selectBits(7, 5, 3), codes: { auto: 0, cool: 1, dry: 2, heat: 4, fan: 6 } },
  modeRules: { fan: { range: null } },
  temperature: { field: selectBits(1, 4, 4), range: [16, 30], encode: degrees => degrees - 16 },
  fan: { field: FAN, auto: AUTO_FAN_CODE, speeds: [3, 2, 1] },
  swing: { field: selectBits(1, 0, 4), on: 12, off: 0 },
  transient: [CLOCK, TIMERS, TIMER_MINUTES_TURBO_AND_SLEEP, FAHRENHEIT, SELF_CLEAN, KEY],
  checks: [createByteSum(0, 13)],
};

const haier160: AcFormat = {
  ...haier112,
  id: 'haier-160',
  wire: createWire(20),
  templates: ['a6 0000000000000000000000 0500 b5'],
  derived: [{ field: selectBits(16, 5, 3), compute: computeManualFanCode }],
  checks: [createByteSum(0, 13), createByteSum(14, 19)],
};

const haier176: AcFormat = {
  ...haier112,
  id: 'haier-176',
  wire: createWire(22),
  templates: ['a6 0000000000000000000000 0500 b7'],
  derived: [{ field: selectBits(16, 6, 2), compute: computeManualFanCode }],
  checks: [createByteSum(0, 13), createByteSum(14, 21)],
};

const CLOCK_AND_TIMER_FLAGS_72 = [...selectBits(2, 0, 5), ...selectByte(3)];
const SLEEP_72 = selectBit(7, 6);

const haier72: AcFormat = {
  id: 'haier-72',
  wire: createWire(9),
  templates: ['a50020000c'],
  signature: [selectByte(0)],
  // This is the key code. Every key but off implies that the unit is on.
  power: { kind: 'state', field: selectBits(1, 0, 4), on: 1, off: 0 },
  mode: { field: selectBits(6, 5, 3), codes: { auto: 0, cool: 1, dry: 2, heat: 3, fan: 4 } },
  modeRules: haier112.modeRules,
  temperature: haier112.temperature,
  fan: { field: selectBits(5, 6, 2), auto: 0, speeds: [3, 2, 1] },
  transient: [CLOCK_AND_TIMER_FLAGS_72, SLEEP_72],
  checks: [createByteSum(0, 8)],
};

export const HAIER_FORMATS = [haier112, haier176, haier160, haier72];
