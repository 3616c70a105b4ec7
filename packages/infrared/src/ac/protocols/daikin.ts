import { createByteSum } from '../checks';
import { selectBit, selectBits, selectByte, selectBytes } from '../fields';
import type { Field } from '../fields';
import type { AcFormat, AcLayout } from '../format';
import { createDistanceSymbols, createPulseWire } from '../wire/pulse-wire';
import type { Section } from '../wire/pulse-wire';

const HEADER = [3470, 1730];
const SYMBOLS = createDistanceSymbols(430, 435, 1300);
/** Five zero bits and a pause. */
const LEADER = [430, 435, 430, 435, 430, 435, 430, 435, 430, 435, 430, 25_200];

function createSection(firstByte: number, byteCount: number): Section {
  return { header: HEADER, data: selectBytes(firstByte, byteCount) };
}

/** All four formats end with the same 19-byte section, which begins at byte `start`. */
function createLayout(start: number, otherTransient: readonly Field[] = []): AcLayout {
  const temperature = selectBits(start + 6, 1, 7);
  const timerFlags = selectBits(start + 5, 1, 2);
  const halfDegree = selectBit(start + 6, 0);
  const powerful = selectBit(start + 13, 0);
  return {
    power: { kind: 'state', field: selectBit(start + 5, 0), on: 1, off: 0 },
    mode: {
      field: selectBits(start + 5, 4, 3),
      codes: { auto: 0, dry: 2, cool: 3, heat: 4, fan: 6 },
    },
    modeRules: {
      cool: { range: [18, 32] },
      heat: { range: [10, 30] },
      auto: { range: [18, 30] },
      dry: { fixed: [[temperature, 0x60]] },
      fan: { fixed: [[temperature, 25]] },
    },
    temperature: { field: temperature, range: [10, 32], encode: degrees => degrees },
    fan: { field: selectBits(start + 8, 4, 4), auto: 10, speeds: [11, 3, 4, 5, 6, 7] },
    swing: { field: selectBits(start + 8, 0, 4), on: 15, off: 0 },
    transient: [timerFlags, halfDegree, powerful, ...otherTransient],
  };
}

const CLOCK_280 = selectBytes(13, 2);

const daikin280: AcFormat = {
  ...createLayout(16, [CLOCK_280]),
  id: 'daikin-280',
  wire: createPulseWire({
    symbols: SYMBOLS,
    leader: LEADER,
    sections: [createSection(0, 8), createSection(8, 8), createSection(16, 19)],
    gapUs: 34_000,
  }),
  templates: [
    '11da2700c5000000 11da270042000000 11da270000 0800000000 000660 0000c1',
    '11da2700c5000000 11da270042000000 11da270000 0800000000 000660 0000c0',
    '11da2700c5100000 11da270042000000 11da270000 0800000000 000660 0000c50008',
  ],
  signature: [selectBytes(0, 3), selectBytes(8, 3), selectBytes(16, 3), selectByte(20)],
  checks: [createByteSum(0, 7), createByteSum(8, 15), createByteSum(16, 34)],
};

const daikin216: AcFormat = {
  ...createLayout(8),
  id: 'daikin-216',
  wire: createPulseWire({
    symbols: SYMBOLS,
    sections: [createSection(0, 8), createSection(8, 19)],
    gapUs: 29_650,
  }),
  templates: ['11da27f000000000 11da270000 0000000000 000000 0000c0'],
  signature: [selectBytes(0, 3), selectBits(3, 4, 4), selectBytes(8, 3), selectByte(12)],
  checks: [createByteSum(0, 7), createByteSum(8, 26)],
};

const daikin152: AcFormat = {
  ...createLayout(0),
  id: 'daikin-152',
  wire: createPulseWire({ symbols: SYMBOLS, leader: LEADER, sections: [createSection(0, 19)] }),
  templates: ['11da270000 0000000000 000000 0000c50008', '11da270000 0000000000 000000 0000c5'],
  signature: [selectBytes(0, 3), selectByte(4)],
  checks: [createByteSum(0, 18)],
};

const CLOCK_312 = selectBits(5, 0, 12);
const OFF_FLAG = selectBit(6, 7);
const ANNOUNCED_KEY = selectByte(9);

const daikin312: AcFormat = {
  ...createLayout(20, [CLOCK_312, OFF_FLAG, ANNOUNCED_KEY]),
  id: 'daikin-312',
  protocol: 'daikin-312',
  wire: createPulseWire({
    carrierHz: 36_700,
    symbols: SYMBOLS,
    leader: LEADER,
    sections: [createSection(0, 20), createSection(20, 19)],
    gapUs: 35_300,
  }),
  templates: [
    '11da270002 0000002000 0000000000 0000000000 11da270000 0800000000 000660 0000c50008',
  ],
  signature: [selectBytes(0, 3), selectBytes(20, 3), selectByte(24)],
  onStop: [[OFF_FLAG, 1]],
  checks: [createByteSum(0, 19), createByteSum(20, 38)],
};

/** ARC477 remotes lead with one long mark, and keep the vane position in the first section. */
const daikinArc477: AcFormat = {
  ...daikin312,
  id: 'daikin-arc477',
  wire: createPulseWire({
    carrierHz: 36_700,
    symbols: SYMBOLS,
    sections: [
      { header: [10_020, 25_180, ...HEADER], data: selectBytes(0, 20) },
      createSection(20, 19),
    ],
    gapUs: 35_300,
  }),
  templates: [
    '11da270001 004070080c 8004b01624 0000bede00 11da270000 0800000000 000660 0000c18060',
  ],
  swing: { field: selectBits(18, 0, 4), on: 15, off: 14 },
};

export const DAIKIN_FORMATS = [daikin280, daikin216, daikin152, daikin312, daikinArc477];
