import { createNibbleSum, sumNibbles } from '../checks';
import type { ComputedField } from '../checks';
import { readField, selectBit, selectBits, selectByte, selectBytes } from '../fields';
import type { AcFormat } from '../format';
import { encodeBcd } from '../temperature';
import { createDistanceSymbols, createPulseWire } from '../wire/pulse-wire';

const SYMBOLS = createDistanceSymbols(350, 390, 980);
const FIRST_SECTION = { header: [9800, 9800, 9800, 9800, 4600, 2500], data: selectBytes(0, 8) };
const FOOTER = [350, 20_500, 4600];
const CLOCK = selectBytes(2, 2);
const TIMER_FLAGS = [...selectBit(4, 7), ...selectBit(5, 7)];
const SLEEP = selectBit(7, 1);

/** The last nibble of an eight-byte section is the sum of the other fifteen. */
function createSectionSum(firstByte: number): ComputedField {
  const lowNibble = selectBits(firstByte + 7, 0, 4);
  return {
    field: selectBits(firstByte + 7, 4, 4),
    compute: message =>
      sumNibbles(message, firstByte, firstByte + 7) + readField(message, lowNibble),
  };
}

const daikin64: AcFormat = {
  id: 'daikin-64',
  wire: createPulseWire({ symbols: SYMBOLS, sections: [{ ...FIRST_SECTION, footer: FOOTER }] }),
  templates: ['1600 0000 1616 0004'],
  signature: [selectByte(0)],
  power: { kind: 'toggle', field: selectBit(7, 3), pressed: 1, idle: 0 },
  mode: { field: selectBits(1, 0, 4), codes: { dry: 1, cool: 2, fan: 4, heat: 8, auto: 10 } },
  modeRules: { fan: { range: null } },
  temperature: { field: selectByte(6), range: [16, 30], encode: encodeBcd },
  fan: { field: selectBits(1, 4, 4), auto: 1, speeds: [8, 4, 2] },
  swing: { field: selectBit(7, 0), on: 1, off: 0 },
  transient: [CLOCK, TIMER_FLAGS, SLEEP],
  checks: [createSectionSum(0)],
};

const LIGHT_KEYS = [...selectBit(9, 0), ...selectBit(9, 3)];

const daikin128: AcFormat = {
  ...daikin64,
  id: 'daikin-128',
  wire: createPulseWire({
    symbols: SYMBOLS,
    sections: [FIRST_SECTION, { data: selectBytes(8, 8), footer: [4600] }],
    gapUs: 20_300,
  }),
  templates: ['1600 0000 0000 0004 a1'],
  transient: [CLOCK, TIMER_FLAGS, SLEEP, LIGHT_KEYS],
  checks: [createSectionSum(0), createNibbleSum(8, 15)],
};

const TURBO = selectBit(7, 2);

const carrier128: AcFormat = {
  ...daikin64,
  id: 'carrier-128',
  wire: createPulseWire({
    symbols: SYMBOLS,
    sections: [
      { header: [4600, 2600], data: selectBytes(0, 8), footer: FOOTER },
      { header: [9300, 5100], data: selectBytes(8, 8), footer: FOOTER },
    ],
    gapUs: 6700,
  }),
  templates: ['1600 0000 1010 0000 420008', '1600 0000 5053 0000 303040'],
  transient: [CLOCK, TIMER_FLAGS, SLEEP, TURBO],
  checks: [createSectionSum(0), createSectionSum(8)],
};

export const MCQUAY_FORMATS = [daikin64, daikin128, carrier128];
