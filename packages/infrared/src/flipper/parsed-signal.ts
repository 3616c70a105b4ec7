import { isValidKeyCode, type KeyCode, type KeyProtocol } from '../keys/protocol';
import { RCA, SONY_12, SONY_15, SONY_20 } from '../keys/protocols/audio-video';
import { RC5, RC6 } from '../keys/protocols/biphase';
import {
  NEC,
  NEC_32,
  NEC_42,
  NEC_42_EXTENDED,
  NEC_EXTENDED,
  PIONEER,
  SAMSUNG,
} from '../keys/protocols/nec-family';
import { KASEIKYO } from '../keys/protocols/panasonic-family';

type Converter = (address: number, command: number) => KeyCode;

function keepNumbers(protocol: KeyProtocol): Converter {
  return (address, command) => ({ protocol, address, command });
}

function hasComplementByte(word: number): boolean {
  return word >>> 8 === (~word & 0xff);
}

/** Picks the most specific NEC variant, as decoding does, so that one code has one spelling. */
function convertNecExtended(address: number, command: number): KeyCode {
  if (!hasComplementByte(command)) return { protocol: NEC_32, address, command };
  return hasComplementByte(address)
    ? { protocol: NEC, address: address & 0xff, command: command & 0xff }
    : { protocol: NEC_EXTENDED, address, command: command & 0xff };
}

/** Flipper's address holds, from the top: a 2-bit unit id, the vendor, and two 4-bit genres. */
function convertKaseikyo(address: number, command: number): KeyCode {
  const unitId = address >>> 24;
  const vendor = (address >> 8) & 0xffff;
  const vendorParity = (vendor ^ (vendor >> 4) ^ (vendor >> 8) ^ (vendor >> 12)) & 0xf;
  return {
    protocol: KASEIKYO,
    address: vendor | ((vendorParity | (address & 0xf0)) << 16),
    command: (address & 0xf) + command * 2 ** 4 + unitId * 2 ** 14,
  };
}

const CONVERTERS = new Map<string, Converter>([
  ['nec', keepNumbers(NEC)],
  ['necext', convertNecExtended],
  ['nec42', keepNumbers(NEC_42)],
  ['nec42ext', keepNumbers(NEC_42_EXTENDED)],
  ['pioneer', keepNumbers(PIONEER)],
  ['samsung32', (address, command) => ({ protocol: SAMSUNG, address: address * 0x101, command })],
  ['rc5', keepNumbers(RC5)],
  ['rc5x', (address, command) => ({ protocol: RC5, address, command: (command | 0x40) >>> 0 })],
  ['rc6', keepNumbers(RC6)],
  ['sirc', keepNumbers(SONY_12)],
  ['sirc15', keepNumbers(SONY_15)],
  ['sirc20', keepNumbers(SONY_20)],
  ['kaseikyo', convertKaseikyo],
  ['rca', keepNumbers(RCA)],
]);

export function isFlipperProtocol(name: string): boolean {
  return CONVERTERS.has(name.toLowerCase());
}

/** Returns null when `address` or `command` is too large for the protocol. */
export function convertParsedSignal(
  protocolName: string,
  address: number,
  command: number,
): KeyCode | null {
  const code = CONVERTERS.get(protocolName.toLowerCase())?.(address, command);
  return code && isValidKeyCode(code) ? code : null;
}
