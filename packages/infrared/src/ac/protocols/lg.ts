import { sumNibbles } from '../checks';
import { selectBit, selectBits, selectByte } from '../fields';
import type { AcFormat } from '../format';
import { createDistanceSymbols, createPulseWire } from '../wire/pulse-wire';

const DATA = selectBits(0, 0, 28);
const FAN = selectBits(2, 0, 4);
/** Remotes clear it only when they switch on. It is never sent, so a unit that is off starts. */
const ADJUST_FLAG = selectBit(1, 3);

const lg: AcFormat = {
  id: 'lg',
  protocol: 'lg',
  wire: createPulseWire({
    symbols: createDistanceSymbols(530, 550, 1590),
    isMsbFirst: true,
    sections: [{ header: [8500, 4220], data: DATA }],
  }),
  templates: ['88'],
  // The high nibble of byte 1 is set in swing, light and other commands without settings.
  signature: [selectByte(0), selectBits(1, 4, 4)],
  power: {
    kind: 'offMessage',
    pattern: [
      [selectByte(1), 0xc0],
      [selectByte(2), 0x05],
    ],
  },
  mode: { field: selectBits(1, 0, 3), codes: { cool: 0, dry: 1, fan: 2, auto: 3, heat: 4 } },
  modeRules: {
    cool: { range: [18, 30] },
    auto: { range: [18, 30] },
    dry: { range: null },
    fan: { range: null },
  },
  temperature: { field: selectBits(2, 4, 4), range: [16, 30], encode: degrees => degrees - 15 },
  fan: { field: FAN, auto: 5, speeds: [0, 2, 4] },
  transient: [ADJUST_FLAG],
  checks: [{ field: selectBits(3, 4, 4), compute: message => sumNibbles(message, 1, 3) }],
};

const lgInverter: AcFormat = {
  ...lg,
  id: 'lg-inverter',
  wire: createPulseWire({
    symbols: createDistanceSymbols(490, 550, 1570),
    isMsbFirst: true,
    sections: [{ header: [3200, 9850], data: DATA }],
  }),
  fan: { field: FAN, auto: 5, speeds: [0, 9, 2, 10, 4] },
};

export const LG_FORMATS = [lg, lgInverter];
