import { selectBit, selectBits, selectByte, selectBytes } from '../fields';
import type { AcFormat } from '../format';
import { createDistanceSymbols, createPulseWire } from '../wire/pulse-wire';

const TEMPERATURE = selectByte(3);
const TIMER_FLAG = selectBit(2, 6);

const whynter: AcFormat = {
  id: 'whynter',
  wire: createPulseWire({
    symbols: createDistanceSymbols(560, 590, 1700),
    sections: [{ header: [8900, 4500], data: selectBytes(0, 4) }],
  }),
  templates: ['480008'],
  signature: [selectBits(0, 0, 9)],
  power: { kind: 'state', field: selectBit(2, 7), on: 1, off: 0 },
  mode: { field: selectBits(1, 4, 4), codes: { cool: 1, heat: 2, dry: 4, fan: 8 } },
  modeRules: { dry: { range: null }, fan: { range: null } },
  temperature: { field: TEMPERATURE, range: [16, 32], encode: degrees => degrees - 16 },
  otherScales: [
    {
      when: [[selectBit(2, 5), 1]],
      field: TEMPERATURE,
      range: [61, 90],
      isFahrenheit: true,
      encode: degrees => degrees,
    },
  ],
  fan: { field: selectBits(1, 1, 3), speeds: [1, 2, 4] },
  transient: [TIMER_FLAG],
  checks: [],
};

export const WHYNTER_FORMATS = [whynter];
