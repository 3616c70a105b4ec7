import { createByteXor } from '../checks';
import { readField, selectBit, selectBits, selectByte, selectBytes } from '../fields';
import type { AcFormat } from '../format';
import { createDistanceSymbols, createPulseWire } from '../wire/pulse-wire';

const SYMBOLS = createDistanceSymbols(590, 550, 1680);
const SETTINGS_SECTION = { header: [9000, 4520], data: selectBytes(0, 6) };
const TEMPERATURE = selectBits(3, 4, 4);
const SLEEP_DRY_LEVEL_AND_SWING_KEY = selectBits(2, 3, 5);
const COUNTDOWN_AND_TURBO = [...selectBit(3, 3), ...selectBytes(4, 2)];
const CLOCK_AND_TIMERS = [...selectBits(6, 0, 5), ...selectBytes(7, 5)];
const ROOM_SENSOR = selectByte(12);
const KEY = selectByte(15);
/** Newer models also state the power that results from the toggle. */
const HAS_POWER_STATE = selectBit(18, 5);
const POWER_STATE = selectBit(18, 4);

const hisense48: AcFormat = {
  id: 'hisense-48',
  wire: createPulseWire({ symbols: SYMBOLS, sections: [SETTINGS_SECTION], isStandalone: true }),
  templates: ['8306'],
  signature: [selectBytes(0, 2)],
  power: { kind: 'toggle', field: selectBit(2, 2), pressed: 1, idle: 0 },
  mode: { field: selectBits(3, 0, 3), codes: { heat: 0, auto: 1, cool: 2, dry: 3, fan: 4 } },
  modeRules: {
    dry: { fixed: [[TEMPERATURE, 7]] },
    fan: { fixed: [[TEMPERATURE, 7]] },
    auto: { fixed: [[TEMPERATURE, 7]] },
  },
  temperature: { field: TEMPERATURE, range: [18, 32], encode: degrees => degrees - 18 },
  fan: { field: selectBits(2, 0, 2), auto: 0, speeds: [3, 2, 1] },
  transient: [SLEEP_DRY_LEVEL_AND_SWING_KEY, COUNTDOWN_AND_TURBO],
  checks: [],
};

const hisense112: AcFormat = {
  ...hisense48,
  id: 'hisense-112',
  wire: createPulseWire({
    symbols: SYMBOLS,
    sections: [SETTINGS_SECTION, { data: selectBytes(6, 8) }],
    gapUs: 8200,
    isStandalone: true,
  }),
  templates: ['830600000000 000000000c'],
  // Bytes 0 and 1 hold a customer code, which differs between the brands that Hisense supplies.
  signature: [],
  transient: [SLEEP_DRY_LEVEL_AND_SWING_KEY, COUNTDOWN_AND_TURBO, CLOCK_AND_TIMERS, ROOM_SENSOR],
  checks: [createByteXor(2, 13)],
};

const hisense168: AcFormat = {
  ...hisense112,
  id: 'hisense-168',
  wire: createPulseWire({
    symbols: SYMBOLS,
    sections: [SETTINGS_SECTION, { data: selectBytes(6, 8) }, { data: selectBytes(14, 7) }],
    gapUs: 8000,
  }),
  templates: [
    '830600000000 8000000000000000 0002000008',
    '830600000000 8000000000000000 0002',
    '830600000000 8000000000000000 0002000038',
    'a95900000000 8000000000000000 000200003808',
  ],
  otherScales: [
    {
      when: [[selectBit(18, 3), 1]],
      field: TEMPERATURE,
      range: [16, 30],
      encode: degrees => degrees - 16,
    },
  ],
  transient: [
    SLEEP_DRY_LEVEL_AND_SWING_KEY,
    COUNTDOWN_AND_TURBO,
    CLOCK_AND_TIMERS,
    ROOM_SENSOR,
    KEY,
  ],
  derived: [{ field: POWER_STATE, compute: message => readField(message, HAS_POWER_STATE) }],
  onStart: [[KEY, 1]],
  onStop: [
    [KEY, 1],
    [POWER_STATE, 0],
  ],
  checks: [createByteXor(2, 13), createByteXor(14, 20)],
};

export const HISENSE_FORMATS = [hisense168, hisense112, hisense48];
