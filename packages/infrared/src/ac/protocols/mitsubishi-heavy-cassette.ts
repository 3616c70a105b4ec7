import { createComplements } from '../checks';
import { selectBit, selectBits, selectBytes } from '../fields';
import type { AcFormat } from '../format';
import { createDistanceSymbols, createPulseWire } from '../wire/pulse-wire';
import type { Wire } from '../wire/wire';

function createWire(byteCount: number): Wire {
  return createPulseWire({
    symbols: createDistanceSymbols(500, 1500, 3500),
    sections: [{ header: [6000, 7500], data: selectBytes(0, byteCount), footer: [500, 7500, 500] }],
  });
}

const mitsubishiHeavy64: AcFormat = {
  id: 'mitsubishi-heavy-64',
  protocol: 'mitsubishi-heavy-cassette',
  wire: createWire(8),
  templates: ['0a000040', '0b000040'],
  signature: [],
  power: { kind: 'state', field: selectBit(2, 7), on: 1, off: 0 },
  mode: { field: selectBits(2, 4, 3), codes: { auto: 0, dry: 1, cool: 2, fan: 3, heat: 4 } },
  modeRules: { fan: { range: null } },
  temperature: { field: selectBits(2, 0, 4), range: [18, 30], encode: degrees => degrees - 16 },
  fan: { field: selectBits(1, 4, 2), speeds: [0, 1, 2] },
  swing: { field: selectBit(1, 6), on: 1, off: 0 },
  checks: createComplements(0, 4),
};

const mitsubishiHeavy160: AcFormat = {
  ...mitsubishiHeavy64,
  id: 'mitsubishi-heavy-160',
  wire: createWire(20),
  templates: ['0d000000 00000000 00011400 00000000 02'],
  fan: { field: selectBits(8, 0, 3), auto: 4, speeds: [0, 1, 2, 3] },
  swing: undefined,
  checks: [...createComplements(0, 4), ...createComplements(8, 12), ...createComplements(16, 17)],
};

export const MITSUBISHI_HEAVY_CASSETTE_FORMATS = [mitsubishiHeavy64, mitsubishiHeavy160];
