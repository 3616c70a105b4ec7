import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { decodeForCodeSet, formatIrCode, IrCodeError, parseIrCode, renderKey } from '../src';
import { buildNecTimings } from './support/signals';

const TIMINGS = buildNecTimings('20df10ef');

/** Sony TV power at 40 kHz: no once-only sequence, and 13 pairs that repeat. */
const PRONTO =
  '0000 0067 0000 000D 0060 0018 0030 0018 0018 0018 0030 0018 0018 0018 0030 0018 0018 0018 0018 0018 0030 0018 0018 0018 0018 0018 0018 0018 0018 0408';

function buildBroadlink(data: number[], { type = 0x26, repeatCount = 0 } = {}) {
  return Buffer.from([type, repeatCount, data.length, 0, ...data]).toString('base64');
}

const BROADLINK_DATA = [0, 1, 0x28, 148, 18, 55, 18, 18, 18, 0, 0x0d, 0x05];
const BROADLINK = buildBroadlink(BROADLINK_DATA);

describe('Pronto hex', () => {
  test('gives its carrier and its key', () => {
    const { carrierHz, timings } = parseIrCode(PRONTO);
    expect(carrierHz).toBe(40_244);
    expect(decodeForCodeSet('keys:power=sony12.01.15', timings)).toMatchObject({ key: 'power' });
  });

  test.each([
    ['in lower case', PRONTO.toLowerCase()],
    ['in quotes', `"${PRONTO}",`],
    ['without spaces', PRONTO.replaceAll(' ', '')],
    ['over several lines', PRONTO.replaceAll('0030 ', '0030\r\n')],
    ['as a C array', `{0x${PRONTO.replaceAll(' ', ', 0x')}};`],
  ])('reads the same %s', (_form, text) => {
    expect(parseIrCode(text)).toEqual(parseIrCode(PRONTO));
  });
});

describe('Broadlink base64', () => {
  test('counts ticks of 8192/269 µs and drops the trailing gap', () => {
    expect(parseIrCode(BROADLINK)).toEqual({
      carrierHz: 38_000,
      timings: [9014, 4507, 548, 1675, 548, 548, 548],
    });
  });

  test('applies the repeat count', () => {
    expect(parseIrCode(buildBroadlink(BROADLINK_DATA, { repeatCount: 1 })).timings).toHaveLength(
      15,
    );
  });

  test.each([
    ["with Home Assistant's prefix", `b64:${BROADLINK}`],
    ['without padding', BROADLINK.replaceAll('=', '')],
    ['wrapped', `${BROADLINK.slice(0, 10)}\n${BROADLINK.slice(10)}\n`],
  ])('reads the same %s', (_form, text) => {
    expect(parseIrCode(text)).toEqual(parseIrCode(BROADLINK));
  });
});

describe('raw timings', () => {
  const signedTimings = TIMINGS.map((duration, index) => (index % 2 ? -duration : duration));

  test.each([
    ['with spaces', TIMINGS.join(' ')],
    ['as JSON', JSON.stringify(TIMINGS)],
    ['with signs', signedTimings.join(', ')],
    ['with typographic minus signs', signedTimings.join(' ').replaceAll('-', '−')],
    ['with leading and trailing silence', [-50_000, ...signedTimings, -40_000].join(' ')],
  ])('are read %s', (_form, text) => {
    expect(parseIrCode(text)).toEqual({ carrierHz: 38_000, timings: TIMINGS });
  });

  test('take their carrier from the protocol', () => {
    const { timings } = renderKey('keys:power=rc5.00.0c', 'power', 0)!;
    expect(parseIrCode(timings.join(' ')).carrierHz).toBe(36_000);
  });
});

test.each([
  ['blank text', ' \n', /Paste a code/],
  ['words', 'power on', /“power” isn't part of a code/],
  ['milliseconds', '9.0 4.5 0.56 1.69 0.56', /whole microseconds/],
  ['three timings', '9000 2250 560', /too short/],
  ['a zero', '9000 4500 0 560 560', /timing of zero/],
  ['two marks in a row', '9000 -4500 560 560 -560', /must alternate/],
  ['1025 timings', '500 '.repeat(1025), /1025 timings.*at most 1024/],
  ['more than 2 s', '500 1000000 500 1000000 500', /longer than the 2 seconds/],
  ['a 455 kHz carrier', PRONTO.replace('0067', '0009'), /461 kHz.*30 to 60 kHz/],
  ['Pronto that is cut short', PRONTO.slice(0, -10), /should have 30 groups but has 28/],
  ['Pronto with a typing error', PRONTO.replace('0408', '04O8'), /groups of four/],
  ['short-form Pronto', '5000 0073 0000 0001 0000 000C', /long form/],
  ['Broadlink that is cut short', BROADLINK.slice(0, 12), /cut short/],
  ['a Broadlink radio code', buildBroadlink(BROADLINK_DATA, { type: 0xb2 }), /radio code/],
])('%s is refused with its cause', (_case, text, message) => {
  expect(() => parseIrCode(text)).toThrow(message);
});

test('the stored form is lossless', () => {
  const frameArbitrary = fc.record({
    carrierHz: fc.integer({ min: 30_000, max: 60_000 }),
    timings: fc
      .array(fc.integer({ min: 1, max: 9000 }), { minLength: 5, maxLength: 201 })
      .filter(timings => timings.length % 2 === 1),
  });
  fc.assert(
    fc.property(
      frameArbitrary,
      frame => void expect(parseIrCode(formatIrCode(frame))).toEqual(frame),
    ),
  );
});

test('a damaged code is refused or gives a frame that can be stored', () => {
  const codeArbitrary = fc.constantFrom('', PRONTO, BROADLINK, TIMINGS.join(' '));
  fc.assert(
    fc.property(
      codeArbitrary,
      fc.nat(40),
      fc.nat(4),
      fc.string(),
      (code, index, deleteCount, text) => {
        let frame;
        try {
          frame = parseIrCode(code.slice(0, index) + text + code.slice(index + deleteCount));
        } catch (error) {
          return void expect(error).toBeInstanceOf(IrCodeError);
        }
        expect(parseIrCode(formatIrCode(frame))).toEqual(frame);
      },
    ),
    { numRuns: 2000 },
  );
});
