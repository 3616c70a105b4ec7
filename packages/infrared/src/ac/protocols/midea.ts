import { createComplements } from '../checks';
import { readField, selectBit, selectBits, selectByte, selectBytes } from '../fields';
import type { AcFormat } from '../format';
import { createDistanceSymbols, createPulseWire } from '../wire/pulse-wire';

const HEADER = [4400, 4400];
const MODE = selectBits(1, 0, 3);
const MODE_CODES = { cool: 0, dry: 1, auto: 2, heat: 3, fan: 4 };
const FAN = selectBits(1, 3, 2);
const AUTO_FAN_FLAG = selectBit(1, 5);
const SLEEP = selectBit(1, 6);
const TEMPERATURE = selectBits(2, 0, 5);
const TIMERS = selectBytes(3, 2);
const REVERSED_BYTES = [0, 1, 2, 3, 4].map(byteIndex => selectByte(byteIndex).toReversed());

/** Set when the fan is automatic by choice, not because the mode demands it. */
function computeAutoFanFlag(message: Uint8Array): number {
  const isImposed = [MODE_CODES.dry, MODE_CODES.auto].includes(readField(message, MODE));
  return Number(readField(message, FAN) === 0 && !isImposed);
}

const midea: AcFormat = {
  id: 'midea',
  wire: createPulseWire({
    symbols: createDistanceSymbols(540, 540, 1620),
    isMsbFirst: true,
    sections: [
      { header: HEADER, data: selectBytes(0, 6) },
      { header: HEADER, data: selectBytes(6, 6) },
    ],
    gapUs: 5200,
  }),
  templates: ['a10040ffff', 'a10060ffff'],
  signature: [selectByte(0)],
  power: { kind: 'state', field: selectBit(1, 7), on: 1, off: 0 },
  mode: { field: MODE, codes: MODE_CODES },
  modeRules: {
    dry: { fixed: [[FAN, 0]] },
    auto: { fixed: [[FAN, 0]] },
    fan: { fixed: [[TEMPERATURE, 30]] },
  },
  temperature: { field: TEMPERATURE, range: [17, 30], encode: degrees => degrees - 17 },
  otherScales: [
    {
      when: [[selectBit(2, 5), 1]],
      field: TEMPERATURE,
      range: [62, 86],
      isFahrenheit: true,
      encode: degrees => degrees - 62,
    },
  ],
  fan: { field: FAN, auto: 0, speeds: [1, 2, 3] },
  transient: [SLEEP, TIMERS],
  derived: [{ field: AUTO_FAN_FLAG, compute: computeAutoFanFlag }],
  checks: [
    {
      field: selectByte(5).toReversed(),
      compute: message => REVERSED_BYTES.reduce((sum, byte) => sum - readField(message, byte), 0),
    },
    ...createComplements(0, 6),
  ],
};

export const MIDEA_FORMATS = [midea];
