import { createByteSum } from '../checks';
import { selectBit, selectBits, selectBytes } from '../fields';
import type { AcFormat } from '../format';
import { createDistanceSymbols, createPulseWire } from '../wire/pulse-wire';

const DATA = selectBytes(0, 14);
const TIMER_FLAGS = [...selectBits(5, 3, 2), ...selectBit(8, 6)];
const TURBO = selectBit(6, 6);
const TIMERS = selectBytes(9, 2);
const HALF_DEGREE = selectBit(12, 5);

const tcl: AcFormat = {
  id: 'tcl',
  protocol: 'tcl',
  wire: createPulseWire({
    symbols: createDistanceSymbols(490, 330, 1090),
    sections: [{ header: [3060, 1600], data: DATA }],
  }),
  templates: ['23cb260100 20000000 00000080', '23cb260100 20'],
  // Type 2 in the low nibble of byte 3 marks an optional message that precedes the settings.
  signature: [selectBits(0, 0, 28)],
  power: { kind: 'state', field: selectBit(5, 2), on: 1, off: 0 },
  mode: { field: selectBits(6, 0, 4), codes: { heat: 1, dry: 2, cool: 3, fan: 7, auto: 8 } },
  modeRules: { dry: { range: null }, fan: { range: null }, auto: { range: null } },
  temperature: { field: selectBits(7, 0, 4), range: [16, 31], encode: degrees => 31 - degrees },
  fan: { field: selectBits(8, 0, 3), auto: 0, speeds: [2, 3, 5] },
  swing: { field: selectBits(8, 3, 3), on: 7, off: 0 },
  transient: [TIMER_FLAGS, TURBO, TIMERS, HALF_DEGREE],
  checks: [createByteSum(0, 13)],
};

const galanz: AcFormat = {
  ...tcl,
  id: 'galanz',
  wire: createPulseWire({
    symbols: createDistanceSymbols(490, 530, 1220),
    sections: [{ header: [3600, 1600], data: DATA }],
  }),
  templates: ['23cb260100 20'],
};

const mitsubishi112: AcFormat = {
  ...galanz,
  id: 'mitsubishi-112',
  wire: createPulseWire({
    symbols: createDistanceSymbols(440, 430, 1270),
    sections: [{ header: [3430, 1720], data: DATA }],
  }),
};

export const TCL_FORMATS = [tcl, galanz, mitsubishi112];
