import { selectBit, selectBits, selectByte, selectBytes } from '../fields';
import type { AcFormat } from '../format';
import { createDistanceSymbols, createPulseWire } from '../wire/pulse-wire';

const MODE = selectBits(2, 4, 3);
const ROOM_SENSOR = selectByte(1);
const CLOCK = selectBytes(4, 3);
const TURBO_TIMERS_AND_SLEEP = selectByte(10);

const sanyo88: AcFormat = {
  id: 'sanyo-88',
  protocol: 'sanyo-88',
  wire: createPulseWire({
    symbols: createDistanceSymbols(480, 770, 1520),
    sections: [{ header: [5370, 2000], data: selectBytes(0, 11) }],
    gapUs: 3700,
    copyCount: 3,
  }),
  templates: ['aa55 0000 000000 01'],
  signature: [selectByte(0)],
  power: { kind: 'state', field: selectBit(2, 7), on: 1, off: 0 },
  mode: { field: MODE, codes: { auto: 0, cool: 2, heat: 4, fan: 5 } },
  modeRules: { fan: { range: null } },
  temperature: { field: selectBits(3, 0, 5), range: [10, 30], encode: degrees => degrees },
  fan: { field: selectBits(2, 0, 2), auto: 0, speeds: [1, 2, 3] },
  swing: { field: selectBit(3, 6), on: 1, off: 0 },
  transient: [ROOM_SENSOR, CLOCK, TURBO_TIMERS_AND_SLEEP],
  checks: [],
};

/** In these modes the unit regulates by the remote's own sensor, which a hub cannot supply. */
const sanyo88Sensor: AcFormat = {
  ...sanyo88,
  id: 'sanyo-88-sensor',
  controlFormatId: 'sanyo-88',
  mode: { field: MODE, codes: { cool: 1, heat: 3 } },
};

export const SANYO_88_FORMATS = [sanyo88, sanyo88Sensor];
