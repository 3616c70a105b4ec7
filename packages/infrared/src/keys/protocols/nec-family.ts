import { appendComplement, type KeyProtocol, type Layout } from '../protocol';

const NEC_CODING = {
  carrierHz: 38_000,
  symbols: [
    [560, -560],
    [560, -1690],
  ],
};
const NEC_HEADER = [9000, -4500];
const CHECKED_COMMAND = appendComplement({ field: 'command', bits: 8 });

function defineNecVariant(name: string, fields: Layout): KeyProtocol {
  return { name, ...NEC_CODING, layout: [NEC_HEADER, ...fields, [560]] };
}

export const NEC = defineNecVariant('nec', [
  ...appendComplement({ field: 'address', bits: 8 }),
  ...CHECKED_COMMAND,
]);

export const NEC_EXTENDED = defineNecVariant('necx', [
  { field: 'address', bits: 16 },
  ...CHECKED_COMMAND,
]);

export const NEC_32 = defineNecVariant('nec32', [
  { field: 'address', bits: 16 },
  { field: 'command', bits: 16 },
]);

export const NEC_42 = defineNecVariant('nec42', [
  ...appendComplement({ field: 'address', bits: 13 }),
  ...CHECKED_COMMAND,
]);

export const NEC_42_EXTENDED = defineNecVariant('nec42x', [
  { field: 'address', bits: 26 },
  { field: 'command', bits: 16 },
]);

const NEC_48 = defineNecVariant('nec48', [
  { field: 'address', bits: 16 },
  ...CHECKED_COMMAND,
  ...appendComplement({ field: 'command', bits: 8, shift: 8 }),
]);

const NEC_16: KeyProtocol = {
  ...defineNecVariant('nec16', CHECKED_COMMAND),
  repeat: { count: 3, periodUs: 51_600 },
};

const JVC_BODY: Layout = [{ field: 'address', bits: 8 }, { field: 'command', bits: 8 }, [525]];

const JVC: KeyProtocol = {
  name: 'jvc',
  carrierHz: 38_000,
  symbols: [
    [525, -525],
    [525, -1575],
  ],
  layout: [[8400, -4200], ...JVC_BODY],
  suffix: [[-22_000], ...JVC_BODY, [-22_000], ...JVC_BODY],
};

function definePioneerFrame(shift: number): Layout {
  return [
    [8500, -4225],
    ...appendComplement({ field: 'address', bits: 8, shift }),
    ...appendComplement({ field: 'command', bits: 8, shift }),
    [530],
  ];
}

export const PIONEER: KeyProtocol = {
  name: 'pioneer',
  carrierHz: 40_000,
  symbols: [
    [530, -530],
    [530, -1590],
  ],
  layout: definePioneerFrame(0),
  repeat: { count: 2, periodUs: 90_000 },
};

/** Two different frames name one key. The high bytes of both fields belong to the first. */
const PIONEER_TWO_PART: KeyProtocol = {
  ...PIONEER,
  name: 'pioneer2',
  layout: [...definePioneerFrame(8).slice(0, -1), [530, -25_700], ...definePioneerFrame(0)],
  repeat: { count: 2, periodUs: 180_000 },
  isKey: ({ address }) => address >> 8 !== (address & 0xff),
};

export const SAMSUNG: KeyProtocol = {
  name: 'samsung',
  ...NEC_CODING,
  layout: [[4500, -4500], { field: 'address', bits: 16 }, ...CHECKED_COMMAND, [560]],
};

const SAMSUNG_32: KeyProtocol = {
  ...SAMSUNG,
  name: 'samsung32',
  layout: [[4500, -4500], { field: 'address', bits: 16 }, { field: 'command', bits: 16 }, [560]],
};

const SAMSUNG_36: KeyProtocol = {
  name: 'samsung36',
  carrierHz: 38_000,
  symbols: [
    [500, -500],
    [500, -1500],
  ],
  layout: [
    [4500, -4500],
    { field: 'address', bits: 16 },
    [500, -4500],
    { field: 'address', bits: 4, shift: 16 },
    ...CHECKED_COMMAND,
    [500],
  ],
};

const PROTON: KeyProtocol = {
  name: 'proton',
  carrierHz: 38_500,
  symbols: SAMSUNG_36.symbols,
  layout: [
    [8000, -4000],
    { field: 'address', bits: 8 },
    [500, -4000],
    { field: 'command', bits: 8 },
    [500],
  ],
};

export const NEC_FAMILY = [
  PIONEER_TWO_PART,
  NEC,
  NEC_EXTENDED,
  NEC_32,
  PIONEER,
  NEC_42,
  NEC_42_EXTENDED,
  NEC_48,
  NEC_16,
  JVC,
  SAMSUNG,
  SAMSUNG_32,
  SAMSUNG_36,
  PROTON,
];
