import { countOnes } from '../checks';
import type { ComputedField } from '../checks';
import { selectBit, selectBits, selectByte, selectBytes } from '../fields';
import type { AcFormat, AcLayout } from '../format';
import { createDistanceSymbols, createPulseWire } from '../wire/pulse-wire';
import type { Section } from '../wire/pulse-wire';
import type { Wire } from '../wire/wire';

const SYMBOLS = createDistanceSymbols(500, 500, 1490);

function createSection(firstByte: number): Section {
  return { header: [3030, 8950], data: selectBytes(firstByte, 7) };
}

function createWire(firstBytes: readonly number[]): Wire {
  return createPulseWire({
    symbols: SYMBOLS,
    leader: [600, 17_850],
    sections: firstBytes.map(createSection),
    gapUs: 2960,
  });
}

/** Bits 12 to 19 of a section hold the complement of the number of ones in its other bits. */
function createSectionCheck(firstByte: number): ComputedField {
  const counted = [...selectBits(firstByte, 0, 12), ...selectBits(firstByte + 2, 4, 36)];
  return {
    field: selectBits(firstByte + 1, 4, 8),
    compute: message => ~countOnes(message, counted),
  };
}

/** The layout of the settings section, which begins at byte `start`. */
function createLayout(start: number): Omit<AcLayout, 'power'> {
  const fan = selectBits(start + 5, 1, 3);
  return {
    mode: {
      field: selectBits(start + 5, 4, 3),
      codes: { auto: 0, cool: 1, dry: 2, fan: 3, heat: 4 },
    },
    modeRules: { auto: { fixed: [[fan, 6]] }, fan: { range: null } },
    temperature: {
      field: selectBits(start + 4, 4, 4),
      range: [16, 30],
      encode: degrees => degrees - 16,
    },
    fan: { field: fan, auto: 0, speeds: [2, 4, 5] },
    swing: { field: selectBits(start + 2, 4, 3), on: 2, off: 7 },
  };
}

/** The timer section, bytes 7 to 13, is sent only with a change of power or timer. */
const POWER_WIRE = createWire([0, 7, 14]);
const TIMER_SECTION = selectBytes(7, 7);
const SLEEP_AND_QUIET = selectBits(5, 4, 2);
const FAN_PROGRAM = selectBits(17, 1, 3);
const CLEAN_AND_BEEP_KEYS = [...selectBit(17, 7), ...selectBit(18, 1), ...selectBit(20, 2)];

const samsung: AcFormat = {
  ...createLayout(14),
  id: 'samsung',
  wire: createWire([0, 14]),
  startWire: POWER_WIRE,
  stopWire: POWER_WIRE,
  templates: ['02920f000000f0 01d20f00000000 0100f0710001f0'],
  signature: [selectByte(0), selectByte(14), selectBit(19, 0), selectBits(20, 6, 2)],
  power: {
    kind: 'state',
    field: [...selectBits(6, 4, 2), ...selectBits(20, 4, 2)],
    on: 15,
    off: 0,
  },
  transient: [TIMER_SECTION, SLEEP_AND_QUIET, FAN_PROGRAM, CLEAN_AND_BEEP_KEYS],
  checks: [0, 7, 14].map(createSectionCheck),
};

const SLEEP_AND_TURBO = selectBits(3, 1, 2);

/** The settings section on its own. */
const vestel: AcFormat = {
  ...createLayout(0),
  id: 'vestel',
  wire: createPulseWire({ symbols: SYMBOLS, sections: [createSection(0)], isStandalone: true }),
  templates: ['0102f0010001f0'],
  signature: [selectBits(0, 0, 12), selectBits(6, 6, 2)],
  power: { kind: 'state', field: selectBits(6, 4, 2), on: 3, off: 0 },
  transient: [SLEEP_AND_TURBO],
  checks: [createSectionCheck(0)],
};

export const SAMSUNG_FORMATS = [samsung, vestel];
