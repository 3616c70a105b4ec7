import { createByteSum } from '../checks';
import { readField, selectBit, selectBits, selectByte, selectBytes } from '../fields';
import type { AcFormat } from '../format';
import { convertToFahrenheit } from '../temperature';
import { createDistanceSymbols, createPulseWire } from '../wire/pulse-wire';

const TEMPERATURE = selectBits(1, 4, 4);
const FAHRENHEIT_TEMPERATURE = selectBits(3, 0, 5);
const TIMER = [...selectBit(1, 3), ...selectByte(2)];

const trotec3550: AcFormat = {
  id: 'trotec-3550',
  wire: createPulseWire({
    symbols: createDistanceSymbols(550, 500, 1950),
    isMsbFirst: true,
    sections: [{ header: [12_000, 5130], data: selectBytes(0, 9) }],
  }),
  templates: ['55 000000000000 88'],
  signature: [selectByte(0)],
  power: { kind: 'state', field: selectBit(1, 1), on: 1, off: 0 },
  mode: { field: selectBits(6, 0, 2), codes: { auto: 0, cool: 1, dry: 2, fan: 3 } },
  modeRules: { fan: { range: null } },
  temperature: { field: TEMPERATURE, range: [16, 30], encode: degrees => degrees - 16 },
  fan: { field: selectBits(6, 4, 2), speeds: [1, 2, 3] },
  swing: { field: selectBit(1, 0), on: 1, off: 0 },
  transient: [TIMER],
  derived: [
    {
      field: FAHRENHEIT_TEMPERATURE,
      compute: message => convertToFahrenheit(readField(message, TEMPERATURE) + 16) - 59,
    },
  ],
  checks: [createByteSum(0, 8)],
};

export const TROTEC_3550_FORMATS = [trotec3550];
