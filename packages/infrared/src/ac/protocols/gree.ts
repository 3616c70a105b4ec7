import type { ComputedField } from '../checks';
import { readField, selectBit, selectBits, selectBytes } from '../fields';
import type { AcFormat } from '../format';
import { createDistanceSymbols, createPulseWire } from '../wire/pulse-wire';
import type { Section } from '../wire/pulse-wire';

const SYMBOLS = createDistanceSymbols(640, 560, 1660);
const FAN = selectBits(0, 4, 2);
const TEMPERATURE = selectBits(1, 0, 4);
const SWING_FLAG = selectBit(0, 6);
const SLEEP = selectBit(0, 7);
const TIMER = selectBits(1, 4, 8);
const TURBO = selectBit(2, 4);
/** Some models need this bit to start, and clear it when they stop. */
const IONIZER = selectBit(2, 6);
const HALF_DEGREE = selectBit(3, 2);

/** Four bytes, closed by the constant bits 0, 1, 0. */
function createFirstHalf(firstByte: number): Section {
  return {
    header: [9000, 4500],
    data: selectBytes(firstByte, 4),
    footer: [640, 560, 640, 1660, 640, 560, 640],
    gapUs: 20_000,
  };
}

function createBlock(firstByte: number): Section[] {
  return [createFirstHalf(firstByte), { data: selectBytes(firstByte + 4, 4), gapUs: 40_000 }];
}

/** 10, plus the low nibbles of a block's bytes 0 to 3 and the high nibbles of its bytes 4 to 6. */
function createBlockSum(firstByte: number): ComputedField {
  const nibbles = [0, 0, 0, 0, 4, 4, 4].map((lowBit, offset) =>
    selectBits(firstByte + offset, lowBit, 4),
  );
  return {
    field: selectBits(firstByte + 7, 4, 4),
    compute: message => nibbles.reduce((sum, nibble) => sum + readField(message, nibble), 10),
  };
}

const gree: AcFormat = {
  id: 'gree',
  protocol: 'gree',
  wire: createPulseWire({ symbols: SYMBOLS, sections: createBlock(0) }),
  templates: ['00006050 0020', '00002050 0020', '00006050 0000', '00002050 0022'],
  signature: [selectBits(3, 4, 4)],
  power: { kind: 'state', field: selectBit(0, 3), on: 1, off: 0 },
  mode: { field: selectBits(0, 0, 3), codes: { auto: 0, cool: 1, dry: 2, fan: 3, heat: 4 } },
  modeRules: { auto: { fixed: [[TEMPERATURE, 9]] }, fan: { range: null } },
  temperature: { field: TEMPERATURE, range: [16, 30], encode: degrees => degrees - 16 },
  fan: { field: FAN, auto: 0, speeds: [1, 2, 3] },
  swing: { field: [...selectBits(4, 0, 4), ...SWING_FLAG], on: 0x11, off: 0 },
  transient: [SLEEP, TIMER, TURBO, HALF_DEGREE],
  onStop: [[IONIZER, 0]],
  checks: [createBlockSum(0)],
};

/** A second block, which is empty on remotes with Wi-Fi keys. */
const greeWifi: AcFormat = {
  ...gree,
  id: 'gree-wifi',
  wire: createPulseWire({ symbols: SYMBOLS, sections: [...createBlock(0), ...createBlock(8)] }),
  templates: ['00006050 00c00000 000000a0'],
  signature: [...gree.signature, selectBits(11, 4, 4)],
  checks: [createBlockSum(0), createBlockSum(8)],
};

const SETTINGS = selectBytes(0, 3);
const FINE_FAN_CODES = [0, 1, 3, 5];

/** The second block repeats the settings, and gives the fan speed on a scale of five. */
const gree128: AcFormat = {
  ...greeWifi,
  id: 'gree-128',
  templates: [
    '00002050 00200000 00000070',
    '00006050 00400000 00000070',
    '00002050 00000000 00000070',
  ],
  derived: [
    { field: selectBytes(8, 3), compute: message => readField(message, SETTINGS) },
    {
      field: selectBits(14, 4, 3),
      compute: message => FINE_FAN_CODES[readField(message, FAN)] ?? 0,
    },
  ],
};

/** Older remotes send only the first half block, which has no checksum. */
const gree35: AcFormat = {
  ...gree,
  id: 'gree-35',
  wire: createPulseWire({ symbols: SYMBOLS, sections: [createFirstHalf(0)], isStandalone: true }),
  templates: ['00000050', '00002050'],
  swing: { field: SWING_FLAG, on: 1, off: 0 },
  onStop: [],
  checks: [],
};

export const GREE_FORMATS = [gree, gree128, greeWifi, gree35];
