import { selectBit, selectBits, selectByte } from '../fields';
import type { AcFormat } from '../format';
import { createDistanceSymbols, createPulseWire } from '../wire/pulse-wire';
import type { Section } from '../wire/pulse-wire';

const HEADER_US = 3500;

/** Sends two bytes twice each, then all four again. The next header closes each run. */
function createBlock(firstByte: number): Section[] {
  const data = [0, 0, 1, 1].flatMap(offset => selectByte(firstByte + offset));
  return [
    { header: [HEADER_US, HEADER_US], data, footer: [HEADER_US], gapUs: HEADER_US },
    { data, footer: [HEADER_US, HEADER_US, 880], gapUs: 13_950 },
  ];
}

const panasonic32: AcFormat = {
  id: 'panasonic-32',
  wire: createPulseWire({
    carrierHz: 36_700,
    symbols: createDistanceSymbols(880, 860, 2610),
    sections: [...createBlock(0), ...createBlock(2)],
  }),
  templates: ['00009036'],
  signature: [selectByte(3)],
  power: { kind: 'toggle', field: selectBit(1, 3), pressed: 0, idle: 1 },
  mode: { field: selectBits(1, 0, 3), codes: { fan: 1, cool: 2, dry: 3, heat: 4, auto: 6 } },
  modeRules: { fan: { range: null }, auto: { range: null } },
  temperature: { field: selectBits(0, 0, 4), range: [16, 30], encode: degrees => degrees - 15 },
  fan: { field: selectBits(0, 4, 4), auto: 15, speeds: [2, 3, 4, 5, 6] },
  swing: { field: selectBits(2, 4, 3), on: 7, off: 1 },
  checks: [],
};

export const PANASONIC_32_FORMATS = [panasonic32];
