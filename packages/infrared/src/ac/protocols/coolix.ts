import { createByteSum, createComplementPairs } from '../checks';
import { selectBit, selectBits, selectByte, selectBytes } from '../fields';
import type { Assignment } from '../fields';
import type { AcFormat } from '../format';
import { createDistanceSymbols, createPulseWire } from '../wire/pulse-wire';

const FAN = selectBits(2, 5, 3);
const MODE = selectBits(4, 2, 2);
const TEMPERATURE = selectBits(4, 4, 4);
/** 17 °C to 30 °C. */
const TEMPERATURE_CODES = [0, 1, 3, 2, 6, 7, 5, 4, 12, 13, 9, 8, 10, 11];
const NO_TEMPERATURE: Assignment = [TEMPERATURE, 14];
const ROOM_SENSOR = selectBits(2, 0, 5);

const TIMING = { symbols: createDistanceSymbols(540, 550, 1630), isMsbFirst: true, gapUs: 5220 };
const SETTINGS_SECTION = { header: [4400, 4400], data: selectBytes(0, 6) };

const coolix: AcFormat = {
  id: 'coolix',
  wire: createPulseWire({ ...TIMING, sections: [SETTINGS_SECTION], copyCount: 2 }),
  templates: ['b2001f'],
  // The low bits of byte 4 are set in sleep and timer commands, which carry no settings.
  signature: [selectByte(0), selectBits(4, 0, 2)],
  power: {
    kind: 'offMessage',
    pattern: [
      [selectByte(2), 0x7b],
      [selectByte(4), 0xe0],
    ],
  },
  mode: { field: MODE, codes: { cool: 0, dry: 1, fan: 1, auto: 2, heat: 3 } },
  modeRules: {
    dry: { fixed: [[FAN, 0]] },
    auto: { fixed: [[FAN, 0]] },
    fan: { fixed: [NO_TEMPERATURE] },
  },
  temperature: {
    field: TEMPERATURE,
    range: [17, 30],
    encode: degrees => TEMPERATURE_CODES[degrees - 17],
  },
  fan: { field: FAN, auto: 5, speeds: [4, 2, 1] },
  transient: [ROOM_SENSOR],
  checks: createComplementPairs(0, 6),
};

/** The fan speed in percent in the low byte, and the three-bit code above it. */
const FINE_FAN = [...selectByte(7), ...FAN];

/** Adds a third section with five fan speeds and a flag for 16 °C. */
const coolix144: AcFormat = {
  ...coolix,
  id: 'coolix-144',
  wire: createPulseWire({
    ...TIMING,
    sections: [
      SETTINGS_SECTION,
      SETTINGS_SECTION,
      { ...SETTINGS_SECTION, data: selectBytes(6, 6) },
    ],
  }),
  stopWire: coolix.wire,
  templates: ['b2001f000000 d566 0000003b'],
  signature: [...coolix.signature, selectByte(6)],
  modeRules: {
    dry: { fixed: [[FINE_FAN, 0x065]] },
    auto: { fixed: [[FINE_FAN, 0x065]] },
    fan: { fixed: [NO_TEMPERATURE] },
  },
  temperature: {
    field: [...TEMPERATURE, ...selectBit(9, 4)],
    range: [16, 30],
    encode: degrees => (degrees === 16 ? 0x10 : TEMPERATURE_CODES[degrees - 17]),
  },
  fan: { field: FINE_FAN, auto: 0x566, speeds: [0x714, 0x428, 0x23c, 0x150, 0x164] },
  // Half degree and quiet.
  transient: [ROOM_SENSOR, selectByte(8)],
  checks: [...coolix.checks, createByteSum(6, 11)],
};

export const COOLIX_FORMATS = [coolix, coolix144];
