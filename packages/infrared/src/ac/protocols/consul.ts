import { createByteSum } from '../checks';
import { selectBit, selectBits, selectByte, selectBytes } from '../fields';
import type { AcFormat } from '../format';
import { createDistanceSymbols, createPulseWire } from '../wire/pulse-wire';

/** 18 °C to 30 °C, as degrees Fahrenheit above 64. */
const TEMPERATURE_CODES = [0, 2, 4, 6, 8, 10, 12, 13, 14, 16, 18, 20, 22];

const consul: AcFormat = {
  id: 'consul',
  wire: createPulseWire({
    symbols: createDistanceSymbols(550, 570, 1700),
    sections: [{ header: [9000, 4540], data: selectBytes(0, 7) }],
    gapUs: 13_500,
    copyCount: 3,
  }),
  templates: ['18'],
  signature: [selectByte(0)],
  power: { kind: 'state', field: selectBit(1, 7), on: 1, off: 0 },
  mode: { field: selectBits(4, 0, 4), codes: { auto: 0, cool: 1, heat: 2 } },
  temperature: {
    field: selectBits(1, 0, 5),
    range: [18, 30],
    encode: degrees => TEMPERATURE_CODES[degrees - 18],
  },
  fan: { field: selectBits(4, 4, 2), speeds: [0, 1, 2] },
  checks: [createByteSum(0, 6)],
};

export const CONSUL_FORMATS = [consul];
