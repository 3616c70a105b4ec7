import type { KeyProtocol, Layout } from '../protocol';

/** The encoder chip of most low-cost fans. Its receivers compare consecutive frames. */
const SYMPHONY: KeyProtocol = {
  name: 'symphony',
  carrierHz: 38_000,
  symbols: [
    [425, -1265],
    [1265, -425],
  ],
  isMsbFirst: true,
  layout: [
    { field: 'address', bits: 5 },
    { field: 'command', bits: 7 },
  ],
  repeat: { count: 6, periodUs: 27_100 },
};

const ZEPEAL: KeyProtocol = {
  ...SYMPHONY,
  name: 'zepeal',
  layout: [[2330, -3380], { field: 'address', bits: 8 }, { field: 'command', bits: 8 }, [420]],
  repeat: { count: 5, periodUs: 40_000 },
};

/** The frame ends in a two-bit press counter. */
function defineDysonVariant(addressBits: number, commandBits: number): KeyProtocol {
  return {
    name: `dyson${addressBits + commandBits + 2}`,
    carrierHz: 38_000,
    symbols: [
      [750, -750],
      [750, -1470],
    ],
    isMsbFirst: true,
    layout: [
      [2230, -750],
      { field: 'address', bits: addressBits },
      { field: 'command', bits: commandBits },
      { field: 'toggle', bits: 2 },
      [750],
    ],
  };
}

const DOUBLE_16_HALF: Layout = [
  [4500, -4500],
  { field: 'address', bits: 8 },
  { field: 'command', bits: 8 },
];

/** The same 16 bits twice with no gap between, as Tefal and Cecotec fans expect. */
const DOUBLE_16: KeyProtocol = {
  name: 'double16',
  carrierHz: 38_000,
  symbols: [
    [500, -1500],
    [500, -2500],
  ],
  layout: [...DOUBLE_16_HALF, [500, -1500], ...DOUBLE_16_HALF, [500]],
  suffix: [[-14_000, 9000, -2250, 500]],
};

const HONEYWELL: KeyProtocol = {
  name: 'honeywell',
  carrierHz: 38_000,
  symbols: [
    [635, -1900],
    [1900, -635],
  ],
  isMsbFirst: true,
  layout: [
    { field: 'address', bits: 8 },
    { field: 'command', bits: 16 },
  ],
  repeat: { count: 4, periodUs: 81_100 },
};

export const FAN_PROTOCOLS: KeyProtocol[] = [
  SYMPHONY,
  ZEPEAL,
  { ...defineDysonVariant(7, 6), repeat: { count: 2, periodUs: 130_000 } },
  defineDysonVariant(8, 11),
  DOUBLE_16,
  HONEYWELL,
];
