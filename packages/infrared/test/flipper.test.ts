import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  convertToCodeSet,
  decodeForCodeSet,
  FlipperFileError,
  inferTypeFromSignals,
  listCandidates,
  parseFlipperFile,
  renderAc,
} from '../src';
import { findRoleByName } from '../src/flipper/key-names';
import { buildNecTimings } from './support/signals';

const HEADER = 'Filetype: IR signals file\nVersion: 1\n';

const formatParsed = (
  name: string,
  protocol = 'NEC',
  address = '04 00 00 00',
  command = '08 00 00 00',
) =>
  `#\nname: ${name}\ntype: parsed\nprotocol: ${protocol}\naddress: ${address}\ncommand: ${command}\n`;

const formatRaw = (name: string, timings: number[]) =>
  `#\nname: ${name}\ntype: raw\nfrequency: 38000\nduty_cycle: 0.330000\ndata: ${timings.join(' ')}\n`;

const convertText = (text: string, type = 'tv') =>
  convertToCodeSet(parseFlipperFile(text).signals, type);

const TV_FILE = HEADER + formatParsed('Power') + formatRaw('Vol_up', buildNecTimings('20df40bf'));

describe('parsing', () => {
  test.each([
    ['NECext', 'EA C7 00 00', '17 E8 00 00', 'necx.c7ea.17'],
    ['NECext', '04 FB 00 00', '08 F7 00 00', 'nec.04.08'],
    ['NECext', '7E 00 00 00', '2A D4 00 00', 'nec32.7e.d42a'],
    ['NEC42', '6E 00 00 00', '4D 00 00 00', 'nec42.6e.4d'],
    ['Samsung32', '07 00 00 00', 'E6 00 00 00', 'samsung.707.e6'],
    ['RC5X', '1B 00 00 00', '0C 00 00 00', 'rc5.1b.4c'],
    ['SIRC20', '3A 07 00 00', '32 00 00 00', 'sony20.73a.32'],
    ['Kaseikyo', '80 02 20 00', 'D0 03 00 00', 'kaseikyo.802002.3d00'],
    ['Kaseikyo', 'A2 02 20 01', '72 01 00 00', 'kaseikyo.a02002.5722'],
    ['RCA', '0F 00 00 00', '54 00 00 00', 'rca.0f.54'],
  ])('reads %s %s, %s as %s', (protocol, address, command, expected) => {
    expect(convertText(HEADER + formatParsed('Power', protocol, address, command)).codeSet).toBe(
      `keys:power=${expected}`,
    );
  });

  test.each([
    ['parsed and raw keys', TV_FILE],
    ['a byte order mark', `\ufeff${TV_FILE}`],
    ['CRLF line ends', TV_FILE.replaceAll('\n', '\r\n')],
    ['no final line end', TV_FILE.trimEnd()],
    ['no separators between keys', TV_FILE.replaceAll('#\n', '')],
    ['upper case', TV_FILE.toUpperCase()],
  ])('reads a file with %s', (_form, text) => {
    expect(convertText(text).codeSet).toBe('keys:power=nec.04.08,volumeUp=02');
  });

  test.each([
    ['another kind of file', 'Filetype: Flipper NFC device\n', 1, /IR signals file/],
    ['an unknown protocol', TV_FILE.replace('NEC', 'XMP'), 6, /unknown protocol "XMP"/],
    ['a short address', TV_FILE.replace('04 00 00 00', '04'), 7, /four hex bytes/],
    ['an oversized command', TV_FILE.replace('08 00', '08 01'), 6, /too large for NEC/],
    ['a missing field', TV_FILE.replace(/command.*\n/, ''), 4, /missing "command"/],
    ['a missing name', TV_FILE.replace('name: Vol_up\n', ''), 10, /repeated field/],
    ['text among the timings', TV_FILE.replace('4500', '45oo'), 14, /whole microseconds/],
  ])('names the line of %s', (_fault, text, lineNumber, message) => {
    expect(() => parseFlipperFile(text)).toThrow(
      expect.objectContaining({ lineNumber, message: expect.stringMatching(message) }),
    );
  });

  test('reports any damage as a file error', () => {
    fc.assert(
      fc.property(fc.nat(200), fc.nat(10), fc.string(), (index, deleteCount, text) => {
        try {
          convertText(TV_FILE.slice(0, index) + text + TV_FILE.slice(index + deleteCount));
        } catch (error) {
          expect(error).toBeInstanceOf(FlipperFileError);
        }
      }),
      { numRuns: 1000 },
    );
  });
});

describe('key names', () => {
  test.each([
    ['On / Off', 'power'],
    ['PWR', 'power'],
    ['Standby', 'power'],
    ['Power_Off', 'powerOff'],
    ['ON', 'powerOn'],
    ['Vol +', 'volumeUp'],
    ['vol-up', 'volumeUp'],
    ['VOL-', 'volumeDown'],
    ['Ch_prev', 'channelDown'],
    ['Play-Pause', 'playPause'],
    ['Fan speed', 'speed'],
    ['Speed Down', 'speedDown'],
    ['Brightness+', 'brightnessUp'],
    ['Brightness-', 'brightnessDown'],
    ['Up', undefined],
    ['Timer off', undefined],
    ['Bass_up', undefined],
    ['DV', undefined],
    ['UV', undefined],
  ])('"%s" is %s', (name, role) => {
    expect(findRoleByName(name)).toBe(role);
  });
});

describe('converting to a code set', () => {
  test("leaves out another type's roles", () => {
    expect(convertText(TV_FILE + formatParsed('Dimmer'), 'speaker').codeSet).toBe(
      'keys:power=nec.04.08,volumeUp=02',
    );
  });

  test('takes one code that is named both on and off for a toggle', () => {
    expect(convertText(HEADER + formatParsed('On') + formatParsed('Off'), 'light').codeSet).toBe(
      'keys:power=nec.04.08',
    );
  });

  test("does not take a ceiling fan's light switch for its power key", () => {
    const text =
      HEADER +
      formatParsed('Light off', 'NEC', '04 00 00 00', '01 00 00 00') +
      formatParsed('Fan power');
    expect(convertText(text, 'fan').codeSet).toBe('keys:power=nec.04.08');
  });

  test('reports a key in an unknown protocol', () => {
    const { unreadableSignals } = convertText(TV_FILE + formatRaw('Mute', [100, 200, 300]));
    expect(unreadableSignals).toMatchObject([{ name: 'Mute', lineNumber: 16 }]);
  });

  test('gives no set without a power key', () => {
    expect(convertText(HEADER + formatParsed('Mute')).codeSet).toBeNull();
  });

  test("makes a full air-conditioner set from one of the remote's frames", () => {
    const state = { power: true, mode: 'cool', setTempC: 22 };
    const { timings } = renderAc(listCandidates('ac', 'Daikin')[0].codeSet, state, {
      power: true,
    })!;
    const { signals } = parseFlipperFile(HEADER + formatRaw('Cool_22', timings));
    const { codeSet } = convertToCodeSet(signals, inferTypeFromSignals(signals));
    expect(decodeForCodeSet(codeSet!, timings)).toMatchObject({ state });
  });
});
