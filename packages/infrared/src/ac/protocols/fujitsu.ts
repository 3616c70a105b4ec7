import { sumBytes } from '../checks';
import type { ComputedField } from '../checks';
import { selectBit, selectBits, selectByte, selectBytes } from '../fields';
import type { Assignment } from '../fields';
import type { AcFormat } from '../format';
import { createDistanceSymbols, createPulseWire } from '../wire/pulse-wire';
import type { Wire } from '../wire/wire';

const COMMAND = selectByte(5);
const FINE_SCALE: Assignment = [selectByte(7), 0x31];
const FAHRENHEIT: Assignment = [selectBit(8, 1), 1];
/** Remotes set it only when they switch on. It is always sent, so a unit that is off starts. */
const START_FLAG = selectBit(8, 0);
const HALF_DEGREE = selectBits(8, 2, 2);
const SELF_CLEAN = selectBit(9, 3);
const TIMERS = [...selectBits(9, 4, 4), ...selectBytes(11, 3)];

function createWire(byteCount: number): Wire {
  return createPulseWire({
    symbols: createDistanceSymbols(420, 410, 1220),
    sections: [{ header: [3300, 1630], data: selectBytes(0, byteCount) }],
  });
}

function createChecksum(byteIndex: number): ComputedField {
  return { field: selectByte(byteIndex), compute: message => -sumBytes(message, 7, byteIndex) };
}

const fujitsu: AcFormat = {
  id: 'fujitsu',
  protocol: 'fujitsu',
  wire: createWire(16),
  stopWire: createWire(7),
  templates: ['1463001010 fe0930 010000 00000020', '1463001010 fe0931 010000 00000020'],
  // Byte 2 holds the remote's address, A to D.
  signature: [selectBytes(0, 2), selectBytes(3, 4)],
  power: {
    kind: 'offMessage',
    pattern: [
      [COMMAND, 0x02],
      [selectByte(6), 0xfd],
    ],
  },
  mode: { field: selectBits(9, 0, 3), codes: { auto: 0, cool: 1, dry: 2, fan: 3, heat: 4 } },
  modeRules: {
    cool: { range: [18, 30] },
    dry: { range: [18, 30] },
    auto: { range: [18, 30] },
    fan: { range: null },
  },
  temperature: { field: selectBits(8, 4, 4), range: [16, 30], encode: degrees => degrees - 16 },
  otherScales: [
    {
      when: [FINE_SCALE, FAHRENHEIT],
      field: selectBits(8, 2, 6),
      range: [60, 88],
      isFahrenheit: true,
      encode: degrees => degrees - 44,
    },
    {
      when: [FINE_SCALE],
      field: selectBits(8, 3, 5),
      range: [16, 30],
      encode: degrees => degrees - 8,
    },
  ],
  fan: { field: selectBits(10, 0, 3), auto: 0, speeds: [4, 3, 2, 1] },
  swing: { field: selectBit(10, 4), on: 1, off: 0 },
  transient: [START_FLAG, HALF_DEGREE, SELF_CLEAN, TIMERS],
  checks: [createChecksum(15)],
};

const fujitsu120: AcFormat = {
  ...fujitsu,
  id: 'fujitsu-120',
  wire: createWire(15),
  stopWire: createWire(6),
  templates: ['1463001010 fc0830 01'],
  power: { kind: 'offMessage', pattern: [[COMMAND, 0x02]] },
  checks: [createChecksum(14)],
};

export const FUJITSU_FORMATS = [fujitsu, fujitsu120];
