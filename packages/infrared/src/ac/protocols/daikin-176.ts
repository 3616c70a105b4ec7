import { createByteSum } from '../checks';
import { selectBit, selectBits, selectBytes } from '../fields';
import type { Assignment } from '../fields';
import type { AcFormat } from '../format';
import { createDistanceSymbols, createPulseWire } from '../wire/pulse-wire';

const HEADER = [5060, 2140];
const TEMPERATURE = selectBits(17, 1, 6);
const NO_TEMPERATURE: Assignment = [TEMPERATURE, 8];
/** Bit 0 says that the mode has a temperature, and bit 1 that it has a fan speed. */
const MODE_FEATURES = [...selectBit(12, 4), ...selectBit(12, 6)];
const MODE_KEY = selectBit(13, 2);

function createFraming(byteCount: number): Pick<AcFormat, 'wire' | 'checks'> {
  return {
    wire: createPulseWire({
      symbols: createDistanceSymbols(370, 710, 1780),
      sections: [
        { header: HEADER, data: selectBytes(0, 7) },
        { header: HEADER, data: selectBytes(7, byteCount - 7) },
      ],
      gapUs: 29_400,
    }),
    checks: [createByteSum(0, 6), createByteSum(7, byteCount - 1)],
  };
}

const daikin176: AcFormat = {
  ...createFraming(22),
  id: 'daikin-176',
  protocol: 'daikin-176',
  templates: [
    '11da1718040000 11da171800 73 0000000000 060020',
    '11da1718040000 11da171800 53 0000000000 060020',
  ],
  signature: [selectBytes(0, 3), selectBytes(7, 3)],
  power: { kind: 'state', field: selectBit(14, 0), on: 1, off: 0 },
  mode: { field: selectBits(14, 4, 3), codes: { fan: 0, heat: 1, cool: 2, auto: 3, dry: 7 } },
  modeRules: {
    dry: { fixed: [NO_TEMPERATURE, [MODE_FEATURES, 0]] },
    fan: { fixed: [NO_TEMPERATURE, [MODE_FEATURES, 2]] },
  },
  temperature: { field: TEMPERATURE, range: [16, 32], encode: degrees => degrees - 9 },
  fan: { field: selectBits(18, 4, 4), speeds: [1, 3, 5] },
  swing: { field: selectBits(18, 0, 4), on: 5, off: 6 },
  transient: [MODE_KEY],
  onStart: [[MODE_KEY, 1]],
};

/** BRC4M remotes. */
const daikin200: AcFormat = {
  ...daikin176,
  ...createFraming(25),
  id: 'daikin-200',
  templates: ['11da1748040000 11da174800 73 0000000000 000020'],
  swing: undefined,
};

export const DAIKIN_176_FORMATS = [daikin176, daikin200];
