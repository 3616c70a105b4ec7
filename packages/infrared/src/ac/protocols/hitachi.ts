import { createComplementPairs } from '../checks';
import { selectBit, selectBits, selectByte, selectBytes } from '../fields';
import type { Assignment } from '../fields';
import type { AcFormat } from '../format';
import { createDistanceSymbols, createPulseWire } from '../wire/pulse-wire';

const KEY = selectByte(11);
const POWER_KEY: Assignment = [KEY, 0x13];
const TIMERS = selectBytes(15, 10);

/** After three fixed bytes, every byte is followed by its complement. */
function createFraming(
  byteCount: number,
  leader: readonly number[] = [],
): Pick<AcFormat, 'wire' | 'checks'> {
  return {
    wire: createPulseWire({
      symbols: createDistanceSymbols(410, 440, 1270),
      leader,
      sections: [{ header: [3370, 1690], data: selectBytes(0, byteCount) }],
    }),
    checks: createComplementPairs(3, byteCount),
  };
}

const hitachi264: AcFormat = {
  ...createFraming(33),
  id: 'hitachi-264',
  protocol: 'hitachi',
  templates: ['011000 4000ff00cc00 9200 4400 0000 00000000000000000000 0000 c1'],
  signature: [selectBytes(0, 4), selectByte(7)],
  power: { kind: 'state', field: selectBit(27, 4), on: 1, off: 0 },
  mode: { field: selectBits(25, 0, 4), codes: { fan: 1, cool: 3, dry: 5, heat: 6, auto: 7 } },
  modeRules: { fan: { range: null }, auto: { fixed: [[selectByte(13), 1]] } },
  temperature: { field: selectBits(13, 2, 6), range: [16, 32], encode: degrees => degrees },
  fan: { field: selectBits(25, 4, 4), auto: 5, speeds: [1, 2, 3, 4] },
  transient: [KEY, TIMERS],
  onStart: [POWER_KEY],
  onStop: [POWER_KEY],
};

const hitachi296: AcFormat = {
  ...hitachi264,
  ...createFraming(37),
  id: 'hitachi-296',
  templates: ['011000 4000ff00cc00 9200 4400 0000 00000000000000000000 0000 e100 000000000000 03'],
};

const LONG_TEMPLATE =
  '011000 4000ff00cc00 9200 4400 0000 00000000000000000000 0000 e100 000000008000 0300';

const hitachi344: AcFormat = {
  ...hitachi264,
  ...createFraming(43),
  id: 'hitachi-344',
  templates: [LONG_TEMPLATE],
  swing: { field: selectBit(37, 5), on: 1, off: 0 },
};

const hitachi424: AcFormat = {
  ...hitachi264,
  ...createFraming(53, [29_800, 49_300]),
  id: 'hitachi-424',
  templates: [`${LONG_TEMPLATE} 0100 8800 0000 0000 ff00ff00ff00ff00`],
};

export const HITACHI_FORMATS = [hitachi264, hitachi296, hitachi344, hitachi424];
