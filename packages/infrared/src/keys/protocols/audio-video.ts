import { appendComplement, type FieldValues, type KeyProtocol, type Layout } from '../protocol';

/** Sony receivers act only after three equal frames. */
function defineSonyVariant(bitCount: number): KeyProtocol {
  return {
    name: `sony${bitCount}`,
    carrierHz: 40_000,
    symbols: [
      [600, -600],
      [1200, -600],
    ],
    layout: [[2400, -600], { field: 'command', bits: 7 }, { field: 'address', bits: bitCount - 7 }],
    repeat: { count: 3, periodUs: 45_000 },
  };
}

export const SONY_12 = defineSonyVariant(12);
export const SONY_15 = defineSonyVariant(15);
export const SONY_20 = defineSonyVariant(20);

/** A second frame repeats the first with everything but the address inverted. */
function defineSharpVariant(name: string, marker: number): KeyProtocol {
  const address = { field: 'address', bits: 5 } as const;
  const command = { field: 'command', bits: 8 } as const;
  const frame: Layout = [address, command, { bits: 2, value: marker }, [264]];
  const inverse: Layout = [
    address,
    { ...command, isInverted: true },
    { bits: 2, value: ~marker },
    [264],
  ];
  return {
    name,
    carrierHz: 38_000,
    symbols: [
      [264, -792],
      [264, -1848],
    ],
    layout: frame,
    suffix: [[-43_560], ...inverse, [-43_560], ...frame],
  };
}

/** Fields are numbered least significant bit first; RCA's own sheets list them reversed. */
export const RCA: KeyProtocol = {
  name: 'rca',
  carrierHz: 38_000,
  symbols: [
    [500, -1000],
    [500, -2000],
  ],
  layout: [
    [4000, -4000],
    { field: 'address', bits: 4 },
    { field: 'command', bits: 8 },
    { field: 'address', bits: 4, isInverted: true },
    { field: 'command', bits: 8, isInverted: true },
    [500],
  ],
  repeat: { count: 2, periodUs: 64_500 },
};

const BOSE: KeyProtocol = {
  name: 'bose',
  carrierHz: 38_000,
  symbols: [
    [500, -500],
    [500, -1500],
  ],
  layout: [[1000, -1500], ...appendComplement({ field: 'command', bits: 8 }), [500]],
  repeat: { count: 2, periodUs: 77_700 },
};

const MITSUBISHI: KeyProtocol = {
  name: 'mitsubishi',
  carrierHz: 33_000,
  symbols: [
    [300, -900],
    [300, -2100],
  ],
  layout: [{ field: 'address', bits: 8 }, { field: 'command', bits: 8 }, [300]],
  repeat: { count: 2, periodUs: 53_500 },
};

function xorNibbles({ address, command }: FieldValues): number {
  return address ^ (address >> 4) ^ command ^ (command >> 4);
}

const XIAOMI: KeyProtocol = {
  name: 'xiaomi',
  carrierHz: 38_000,
  symbols: [
    [588, -588],
    [588, -882],
    [588, -1176],
    [588, -1470],
  ],
  isMsbFirst: true,
  layout: [
    [1000, -588],
    { field: 'address', bits: 8 },
    { field: 'command', bits: 8 },
    { bits: 4, value: xorNibbles },
    [588],
  ],
  repeat: { count: 3, periodUs: 30_000 },
};

export const AUDIO_VIDEO_PROTOCOLS = [
  SONY_12,
  SONY_15,
  SONY_20,
  defineSharpVariant('sharp', 1),
  defineSharpVariant('denon', 0),
  RCA,
  BOSE,
  MITSUBISHI,
  XIAOMI,
];
