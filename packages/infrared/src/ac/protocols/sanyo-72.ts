import { createNibbleSum } from '../checks';
import { selectBit, selectBits, selectByte, selectBytes } from '../fields';
import type { AcFormat } from '../format';
import { createDistanceSymbols, createPulseWire } from '../wire/pulse-wire';

const ROOM_SENSOR = selectBits(2, 0, 6);
const TIMER = [...selectByte(3), ...selectBit(4, 2)];
const SLEEP = selectBit(6, 3);

const sanyo72: AcFormat = {
  id: 'sanyo-72',
  wire: createPulseWire({
    symbols: createDistanceSymbols(500, 550, 1600),
    sections: [{ header: [8500, 4200], data: selectBytes(0, 9) }],
  }),
  templates: ['6a6071 000005'],
  signature: [selectByte(0)],
  power: { kind: 'state', field: selectBits(5, 6, 2), on: 2, off: 1 },
  mode: { field: selectBits(4, 4, 3), codes: { heat: 1, cool: 2, dry: 3, auto: 4 } },
  temperature: { field: selectBits(1, 0, 5), range: [16, 30], encode: degrees => degrees - 4 },
  fan: { field: selectBits(4, 0, 2), auto: 0, speeds: [2, 3, 1] },
  swing: { field: selectBits(5, 0, 3), on: 0, off: 5 },
  transient: [ROOM_SENSOR, TIMER, SLEEP],
  checks: [createNibbleSum(0, 8)],
};

export const SANYO_72_FORMATS = [sanyo72];
