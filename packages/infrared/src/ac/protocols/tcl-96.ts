import { createByteXor } from '../checks';
import { selectBit, selectBits, selectByte, selectBytes } from '../fields';
import type { AcFormat } from '../format';
import { createPulseWire } from '../wire/pulse-wire';

const HALF_DEGREE = selectBit(7, 0);

const tcl96: AcFormat = {
  id: 'tcl-96',
  wire: createPulseWire({
    symbols: [
      [580, 360],
      [580, 870],
      [580, 2210],
      [580, 1470],
    ],
    isMsbFirst: true,
    sections: [{ header: [1050, 550], data: selectBytes(0, 12) }],
  }),
  templates: ['b623001085 00000000 04'],
  signature: [selectByte(0)],
  power: { kind: 'state', field: selectBit(5, 3), on: 1, off: 0 },
  mode: { field: selectBits(5, 0, 3), codes: { cool: 1, dry: 2, fan: 3, heat: 4 } },
  modeRules: { fan: { range: null } },
  temperature: { field: selectBits(7, 1, 6), range: [16, 31], encode: degrees => degrees },
  fan: { field: selectByte(6), auto: 0, speeds: [1, 10, 30, 50, 70, 99] },
  transient: [HALF_DEGREE],
  checks: [createByteXor(0, 11)],
};

export const TCL_96_FORMATS = [tcl96];
