import { selectBit, selectBits } from '../fields';
import type { AcFormat } from '../format';
import { createManchesterWire } from '../wire/manchester-wire';

const airwell: AcFormat = {
  id: 'airwell',
  wire: createManchesterWire({
    halfPeriodUs: 970,
    bitCount: 34,
    headerLevels: '111000',
    footerLevels: '1111',
    copyCount: 3,
  }),
  templates: ['0000000080'],
  signature: [selectBit(4, 7)],
  power: { kind: 'toggle', field: selectBit(0, 7), pressed: 1, idle: 0 },
  mode: { field: selectBits(0, 4, 3), codes: { cool: 1, heat: 2, auto: 3, dry: 4, fan: 5 } },
  modeRules: { fan: { range: null } },
  temperature: { field: selectBits(1, 1, 4), range: [16, 30], encode: degrees => degrees - 15 },
  fan: { field: selectBits(0, 2, 2), auto: 3, speeds: [0, 1, 2] },
  checks: [],
};

export const AIRWELL_FORMATS = [airwell];
