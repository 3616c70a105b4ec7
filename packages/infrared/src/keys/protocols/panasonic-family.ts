import type { KeyProtocol, Layout } from '../protocol';

/** The address is a 16-bit vendor id, then a byte of vendor parity and device category. */
function defineKaseikyoVariant(name: string, fields: Layout): KeyProtocol {
  return {
    name,
    carrierHz: 37_000,
    symbols: [
      [432, -432],
      [432, -1296],
    ],
    layout: [[3456, -1728], { field: 'address', bits: 24 }, ...fields, [432]],
  };
}

export const KASEIKYO: KeyProtocol = {
  ...defineKaseikyoVariant('kaseikyo', [
    { field: 'command', bits: 16 },
    { bits: 8, value: ({ address, command }) => (address >> 16) ^ command ^ (command >> 8) },
  ]),
  repeat: { count: 2, periodUs: 130_000 },
};

/** For vendors with a checksum of their own, which counts as part of the command. */
const KASEIKYO_48 = defineKaseikyoVariant('kaseikyo48', [{ field: 'command', bits: 24 }]);

const KASEIKYO_40: KeyProtocol = {
  ...defineKaseikyoVariant('kaseikyo40', [
    { field: 'command', bits: 8 },
    { bits: 8, value: ({ address, command }) => (address >> 16) ^ command },
  ]),
  repeat: KASEIKYO.repeat,
};

/** Ceiling lights, whose 40 bits have no checksum. */
const DOSHISHA = defineKaseikyoVariant('doshisha', [{ field: 'command', bits: 16 }]);

function defineMatsushitaVariant(name: string, addressBits: number): KeyProtocol {
  return {
    name,
    carrierHz: 37_000,
    symbols: [
      [872, -872],
      [872, -2616],
    ],
    layout: [
      [3488, -3488],
      { field: 'address', bits: addressBits },
      { field: 'command', bits: 6 },
      { field: 'address', bits: addressBits, isInverted: true },
      { field: 'command', bits: 6, isInverted: true },
      [872],
    ],
    repeat: { count: 2, periodUs: 105_000 },
  };
}

export const PANASONIC_FAMILY: KeyProtocol[] = [
  KASEIKYO,
  KASEIKYO_48,
  KASEIKYO_40,
  DOSHISHA,
  defineMatsushitaVariant('matsushita24', 6),
  { ...defineMatsushitaVariant('matsushita22', 5), carrierHz: 57_600 },
];
