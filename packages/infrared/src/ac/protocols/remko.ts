import { sumNibbles } from '../checks';
import { selectBit, selectBits, selectBytes } from '../fields';
import type { AcFormat } from '../format';
import { createDistanceSymbols, createPulseWire } from '../wire/pulse-wire';

const MODE_AND_FAN = [...selectBits(5, 4, 4), ...selectBits(4, 0, 3)];
const COOL_CODES = { auto: 0x00, speeds: [0x22, 0x11, 0x08] };
const TEMPERATURE = selectBits(5, 0, 4);
const TIMERS_AND_KEY = selectBytes(1, 3);

const remko: AcFormat = {
  id: 'remko',
  wire: createPulseWire({
    symbols: createDistanceSymbols(525, 510, 1510),
    isMsbFirst: true,
    sections: [{ header: [525, 3470], data: selectBits(0, 0, 52), footer: [525, 3470, 525] }],
  }),
  templates: ['8000000078', '00000001'],
  signature: [],
  power: { kind: 'state', field: selectBits(0, 0, 2), on: 3, off: 0 },
  mode: { field: MODE_AND_FAN, codes: { cool: 0x00, heat: 0x04, fan: 0x23, dry: 0x24 } },
  modeRules: {
    cool: { fanCodes: COOL_CODES },
    heat: { fanCodes: { auto: 4, speeds: [1, 2, 3] } },
    fan: { range: null, fixed: [[MODE_AND_FAN, 0x23]] },
    dry: { range: null, fixed: [[MODE_AND_FAN, 0x24]] },
  },
  temperature: { field: TEMPERATURE, range: [16, 30], encode: degrees => degrees - 16 },
  otherScales: [
    {
      when: [[selectBit(0, 7), 0]],
      field: TEMPERATURE,
      range: [17, 30],
      encode: degrees => degrees - 15,
    },
  ],
  fan: { field: MODE_AND_FAN, ...COOL_CODES },
  transient: [TIMERS_AND_KEY],
  checks: [{ field: selectBits(6, 4, 4), compute: message => ~sumNibbles(message, 0, 6) }],
};

export const REMKO_FORMATS = [remko];
