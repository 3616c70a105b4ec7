import { selectBit, selectBits, selectByte, selectBytes } from '../fields';
import type { Assignment } from '../fields';
import type { AcFormat } from '../format';
import { createDistanceSymbols, createPulseWire } from '../wire/pulse-wire';

const FAN = selectBits(0, 4, 2);
const TEMPERATURE = selectBits(1, 0, 4);
const NO_TEMPERATURE: Assignment = [TEMPERATURE, 0];
const AUTO_FLAG = selectBit(4, 6);
const SLEEP = selectBit(0, 2);
const ON_TIMER = [...selectBit(0, 6), ...selectBits(1, 4, 12)];
const OFF_TIMER_AND_CLOCK = [...selectBit(4, 5), ...selectBytes(6, 4)];

const funiki: AcFormat = {
  id: 'funiki',
  wire: createPulseWire({
    symbols: createDistanceSymbols(620, 540, 1600),
    sections: [
      {
        header: [9000, 4500],
        data: selectBytes(0, 10),
        footer: [620, 1600, 620, 540, 620, 1600, 620],
      },
    ],
  }),
  templates: ['00000060'],
  signature: [selectByte(3)],
  power: { kind: 'state', field: selectBit(0, 3), on: 1, off: 0 },
  mode: {
    field: [...selectBits(0, 0, 2), ...AUTO_FLAG],
    codes: { cool: 0, fan: 1, dry: 3, auto: 4 },
  },
  modeRules: {
    dry: { fixed: [NO_TEMPERATURE, [FAN, 1]] },
    fan: { fixed: [NO_TEMPERATURE] },
    auto: { fixed: [NO_TEMPERATURE] },
  },
  temperature: { field: TEMPERATURE, range: [16, 31], encode: degrees => degrees - 16 },
  fan: { field: FAN, auto: 0, speeds: [1, 2, 3] },
  swing: { field: selectBits(5, 0, 3), on: 1, off: 0 },
  transient: [SLEEP, ON_TIMER, OFF_TIMER_AND_CLOCK],
  checks: [],
};

export const FUNIKI_FORMATS = [funiki];
