import { createComplementPairs } from '../checks';
import { selectBit, selectBits, selectBytes } from '../fields';
import type { AcFormat } from '../format';
import { createDistanceSymbols, createPulseWire } from '../wire/pulse-wire';

const SECTION_STARTS = [0, 7, 14];
const SWING_KEY = selectBit(3, 6);
/** Always sent, because the unit ignores the power bit without it. */
const POWER_KEY = selectBit(5, 5);
const TIMER_SECTIONS = selectBytes(7, 14);

const corona: AcFormat = {
  id: 'corona',
  wire: createPulseWire({
    symbols: createDistanceSymbols(450, 420, 1270),
    sections: SECTION_STARTS.map(start => ({ header: [3500, 1680], data: selectBytes(start, 7) })),
    gapUs: 10_800,
  }),
  templates: ['28613d10002000 28616dff00ff00 2861cdff00ff00'],
  signature: SECTION_STARTS.map(start => selectBytes(start, 3)),
  power: { kind: 'state', field: selectBit(5, 4), on: 1, off: 0 },
  mode: { field: selectBits(5, 6, 2), codes: { heat: 0, dry: 1, cool: 2, fan: 3 } },
  modeRules: { fan: { range: null } },
  temperature: { field: selectBits(5, 0, 4), range: [17, 30], encode: degrees => degrees - 16 },
  fan: { field: selectBits(3, 0, 2), auto: 0, speeds: [1, 2, 3] },
  transient: [SWING_KEY, POWER_KEY, TIMER_SECTIONS],
  checks: SECTION_STARTS.flatMap(start => createComplementPairs(start + 3, start + 7)),
};

export const CORONA_FORMATS = [corona];
