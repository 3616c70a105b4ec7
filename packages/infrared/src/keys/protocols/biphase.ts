import type { KeyProtocol, Layout } from '../protocol';

/** Includes RC5X: the second start bit is the inverted seventh bit of the command. */
export const RC5: KeyProtocol = {
  name: 'rc5',
  carrierHz: 36_000,
  halfBitUs: 889,
  symbols: [
    [889, -889],
    [-889, 889],
  ],
  isMsbFirst: true,
  layout: [
    [889],
    { field: 'command', bits: 1, shift: 6, isInverted: true },
    { field: 'toggle', bits: 1 },
    { field: 'address', bits: 5 },
    { field: 'command', bits: 6 },
  ],
};

const RC6_TRAILER_BIT = {
  bits: 1,
  symbols: [
    [-888, 888],
    [888, -888],
  ],
};

function defineRc6Variant(name: string, mode: number, fields: Layout): KeyProtocol {
  return {
    name,
    carrierHz: 36_000,
    halfBitUs: 444,
    symbols: [
      [-444, 444],
      [444, -444],
    ],
    isMsbFirst: true,
    layout: [[2664, -888], { bits: 1, value: 1 }, { bits: 3, value: mode }, ...fields],
  };
}

export const RC6 = defineRc6Variant('rc6', 0, [
  { field: 'toggle', ...RC6_TRAILER_BIT },
  { field: 'address', bits: 8 },
  { field: 'command', bits: 8 },
]);

/** Windows Media Center remotes toggle a data bit instead of the trailer bit. */
const RC6_MCE = defineRc6Variant('rc6mce', 6, [
  { value: 0, ...RC6_TRAILER_BIT },
  { bits: 16, value: 0x800f },
  { field: 'toggle', bits: 1 },
  { field: 'address', bits: 7 },
  { field: 'command', bits: 8 },
]);

const GRUNDIG_HEADER: Layout = [[528, -2640], { bits: 1, value: 1 }];
const GRUNDIG_DELIMITER_COMMAND = 0x1ff;
const GRUNDIG_DELIMITER: Layout = [
  ...GRUNDIG_HEADER,
  { bits: 9, value: GRUNDIG_DELIMITER_COMMAND },
];

/** A frame of all ones opens and closes each press. */
const GRUNDIG: KeyProtocol = {
  name: 'grundig',
  carrierHz: 36_000,
  halfBitUs: 528,
  symbols: [
    [-528, 528],
    [528, -528],
  ],
  prefix: [...GRUNDIG_DELIMITER, [-19_300]],
  layout: [...GRUNDIG_HEADER, { field: 'command', bits: 9 }],
  suffix: [[-116_000], ...GRUNDIG_DELIMITER],
  isKey: ({ command }) => command !== GRUNDIG_DELIMITER_COMMAND,
};

export const BIPHASE_PROTOCOLS = [RC5, RC6, RC6_MCE, GRUNDIG];
