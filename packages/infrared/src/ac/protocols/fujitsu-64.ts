import { selectBits, selectByte, selectBytes } from '../fields';
import type { AcFormat } from '../format';
import { createDistanceSymbols, createPulseWire } from '../wire/pulse-wire';
import type { Wire } from '../wire/wire';

const TEMPERATURE = selectBits(3, 4, 4);

function createWire(byteCount: number): Wire {
  return createPulseWire({
    symbols: createDistanceSymbols(570, 560, 1700),
    sections: [{ header: [9000, 4500], data: selectBytes(0, byteCount) }],
  });
}

const fujitsu64: AcFormat = {
  id: 'fujitsu-64',
  wire: createWire(8),
  stopWire: createWire(4),
  templates: ['14eb9901'],
  signature: [selectBytes(0, 3)],
  power: {
    kind: 'offMessage',
    pattern: [
      [selectByte(2), 0xc1],
      [selectByte(3), 0x3e],
    ],
  },
  mode: { field: selectBits(4, 0, 3), codes: { fan: 1, dry: 2, cool: 4, heat: 7 } },
  modeRules: { fan: { fixed: [[TEMPERATURE, 14]] } },
  temperature: { field: TEMPERATURE, range: [18, 30], encode: degrees => degrees - 16 },
  fan: { field: selectBits(4, 4, 2), auto: 0, speeds: [1, 2, 3] },
  checks: [],
};

export const FUJITSU_64_FORMATS = [fujitsu64];
