import { createByteSum } from '../checks';
import { selectBit, selectBits, selectByte, selectBytes } from '../fields';
import type { AcFormat } from '../format';
import { encodeBcd } from '../temperature';
import { createDistanceSymbols, createPulseWire } from '../wire/pulse-wire';

const TIMER_AND_SLEEP = [...selectBits(1, 0, 4), ...selectBits(1, 5, 3)];
const TURBO = selectBit(2, 3);

const ikeda: AcFormat = {
  id: 'ikeda',
  wire: createPulseWire({
    symbols: createDistanceSymbols(620, 480, 1210),
    sections: [{ header: [8910, 2040], data: selectBytes(0, 5) }],
  }),
  templates: ['aa01'],
  signature: [selectByte(0)],
  power: { kind: 'state', field: selectBit(1, 4), on: 1, off: 0 },
  mode: { field: selectBits(2, 0, 3), codes: { auto: 0, cool: 1, dry: 2, heat: 3, fan: 4 } },
  modeRules: { fan: { range: null } },
  temperature: { field: selectByte(3), range: [16, 30], encode: encodeBcd },
  fan: { field: selectBits(2, 5, 2), auto: 0, speeds: [3, 2, 1] },
  swing: { field: selectBit(2, 4), on: 1, off: 0 },
  transient: [TIMER_AND_SLEEP, TURBO],
  checks: [createByteSum(0, 4)],
};

export const IKEDA_FORMATS = [ikeda];
