import { createByteXor, createComplementPairs } from '../checks';
import { selectBits, selectByte, selectBytes } from '../fields';
import type { AcFormat } from '../format';
import { createDistanceSymbols, createPulseWire } from '../wire/pulse-wire';
import type { Wire } from '../wire/wire';

const MODE = selectBits(6, 0, 3);

function createWire(byteCount: number): Wire {
  return createPulseWire({
    symbols: createDistanceSymbols(540, 540, 1620),
    isMsbFirst: true,
    sections: [{ header: [4400, 4350], data: selectBytes(0, byteCount) }],
    gapUs: 7450,
    copyCount: 2,
  });
}

const toshiba: AcFormat = {
  id: 'toshiba',
  protocol: 'toshiba',
  wire: createWire(9),
  templates: ['f20d03fc01', 'f20d13ec01'],
  // The high nibble of byte 2 holds the remote's address, A or B.
  signature: [selectByte(0), selectBits(2, 0, 4), selectByte(4)],
  power: { kind: 'offMessage', pattern: [[MODE, 7]] },
  mode: { field: MODE, codes: { auto: 0, cool: 1, dry: 2, heat: 3, fan: 4 } },
  modeRules: { fan: { range: null } },
  temperature: { field: selectBits(5, 4, 4), range: [17, 30], encode: degrees => degrees - 17 },
  fan: { field: selectBits(6, 5, 3), auto: 0, speeds: [2, 3, 4, 5, 6] },
  checks: [...createComplementPairs(0, 4), createByteXor(0, 8)],
};

/** Sent while the remote is in its high-power or economy setting. */
const toshiba80: AcFormat = {
  ...toshiba,
  id: 'toshiba-80',
  controlFormatId: 'toshiba',
  wire: createWire(10),
  templates: ['f20d04fb09'],
  checks: [...createComplementPairs(0, 4), createByteXor(0, 9)],
};

export const TOSHIBA_FORMATS = [toshiba, toshiba80];
