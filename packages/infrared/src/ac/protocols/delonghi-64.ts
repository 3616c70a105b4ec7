import { createByteSum } from '../checks';
import { selectBit, selectBits, selectByte, selectBytes } from '../fields';
import type { AcFormat } from '../format';
import { createDistanceSymbols, createPulseWire } from '../wire/pulse-wire';

const TEMPERATURE = selectBits(1, 0, 5);
const BOOST_SLEEP_AND_TIMERS = selectBits(2, 4, 36);

const delonghi64: AcFormat = {
  id: 'delonghi-64',
  wire: createPulseWire({
    symbols: createDistanceSymbols(570, 520, 1570),
    sections: [{ header: [8980, 4250], data: selectBytes(0, 8) }],
  }),
  templates: ['53'],
  signature: [selectByte(0)],
  power: { kind: 'state', field: selectBit(2, 0), on: 1, off: 0 },
  mode: { field: selectBits(2, 1, 3), codes: { cool: 0, dry: 1, fan: 2, auto: 4 } },
  modeRules: {
    dry: { fixed: [[TEMPERATURE, 0]] },
    auto: { fixed: [[TEMPERATURE, 0]] },
    fan: { fixed: [[TEMPERATURE, 6]] },
  },
  temperature: { field: TEMPERATURE, range: [18, 32], encode: degrees => degrees - 17 },
  otherScales: [
    {
      when: [[selectBit(1, 7), 1]],
      field: TEMPERATURE,
      range: [64, 90],
      isFahrenheit: true,
      encode: degrees => degrees - 63,
    },
  ],
  fan: { field: selectBits(1, 5, 2), auto: 0, speeds: [3, 2, 1] },
  transient: [BOOST_SLEEP_AND_TIMERS],
  checks: [createByteSum(0, 7)],
};

export const DELONGHI_64_FORMATS = [delonghi64];
