import { FRAME_LIMITS } from '@hearthbeam/contract';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { renderKey, sumDurations } from '../src';
import { decodeKeyCodes } from '../src/keys/decode';
import { encodePress } from '../src/keys/encode';
import { formatKeyCode } from '../src/keys/key-set';
import { getFieldWidth, isValidKeyCode } from '../src/keys/protocol';
import { KEY_PROTOCOLS } from '../src/keys/protocols';
import { splitSections } from '../src/timings';
import { buildNecTimings, distortionArbitrary, distortTimings } from './support/signals';

const renderCode = (code: string, pressCount = 0) =>
  renderKey(`keys:power=${code}`, 'power', pressCount)!;
const decodeToText = (timings: number[]) =>
  decodeKeyCodes(timings).map(code => formatKeyCode(code));

function createCodeArbitrary(protocol) {
  return fc
    .record({
      protocol: fc.constant(protocol),
      address: fc.nat(2 ** getFieldWidth(protocol, 'address') - 1),
      command: fc.nat(2 ** getFieldWidth(protocol, 'command') - 1),
    })
    .filter(isValidKeyCode);
}

/**
 * Code, carrier in kHz, index of the first data timing, threshold between 0 and 1, bit count, and
 * the bits in transmission order. The bits are published values or were read from real remotes.
 */
const PULSE_FRAMES = [
  ['nec.04.08', 38, 3, 1100, 32, 0x20df10efn],
  ['necx.c7ea.17', 38, 3, 1100, 32, 0x57e3e817n],
  ['nec32.7e.d42a', 38, 3, 1100, 32, 0x7e00542bn],
  ['nec42.6e.00', 38, 3, 1100, 42, 0x1d8113f00ffn],
  ['nec42x.3f2206e.ff00', 38, 3, 1100, 42, 0x1d8113f00ffn],
  ['nec48.fe01.303', 38, 3, 1100, 48, 0x807fc03fc03fn],
  ['nec16.00.08', 38, 3, 1100, 16, 0x10efn],
  ['jvc.03.17', 38, 3, 1100, 16, 0xc0e8n],
  ['pioneer.a5.1c', 40, 3, 1100, 32, 0xa55a38c7n],
  ['pioneer2.a5af.5734', 40, 3, 1100, 32, 0xa55aea15n],
  ['pioneer2.a5af.5734', 40, 71, 1100, 32, 0xf50a2cd3n],
  ['samsung.707.02', 38, 3, 1100, 32, 0xe0e040bfn],
  ['samsung32.707.fd02', 38, 3, 1100, 32, 0xe0e040bfn],
  ['samsung36.f30.70', 38, 3, 1000, 16, 0x0cf0n],
  ['samsung36.f30.70', 38, 37, 1000, 20, 0x00ef1n],
  ['kaseikyo.802002.3d00', 37, 3, 860, 48, 0x40040100bcbdn],
  ['kaseikyo48.8f5aaa.d11612', 37, 3, 860, 48, 0x555af148688bn],
  ['kaseikyo40.9522c.2d', 37, 3, 860, 40, 0x344a90b424n],
  ['matsushita24.3b.20', 37, 3, 1700, 24, 0xdc123en],
  ['matsushita22.00.20', 57.6, 3, 1700, 22, 0x000ffen],
  ['sony12.01.15', 40, 2, 900, 12, 0xa90n],
  ['sony15.30.15', 40, 2, 900, 15, 0x540cn],
  ['sony20.93a.15', 40, 2, 900, 20, 0xa8b92n],
  ['sharp.01.16', 38, 1, 1300, 15, 0x41a2n],
  ['sharp.01.16', 38, 33, 1300, 15, 0x425dn],
  ['denon.02.e1', 38, 1, 1300, 15, 0x221cn],
  ['rca.0f.54', 38, 3, 1500, 24, 0xf2a0d5n],
  ['bose.00.4c', 38, 3, 1000, 16, 0x32cdn],
  ['mitsubishi.47.02', 33, 1, 1500, 16, 0xe240n],
  ['proton.f4.52', 38.5, 3, 1000, 8, 0x2fn],
  ['proton.f4.52', 38.5, 21, 1000, 8, 0x4an],
  ['doshisha.cd001.312', 37, 3, 860, 40, 0x800b3048c0n],
  ['zepeal.6c.81', 38, 2, 850, 16, 0x6c81n],
  ['symphony.1b.01', 38, 0, 850, 12, 0xd81n],
  ['dyson15.48.15', 38, 3, 1100, 15, 0x4854n],
  ['dyson21.0c.55a', 38, 3, 1100, 21, 0x19568n],
  ['double16.40.4a', 38, 3, 2000, 16, 0x0252n],
  ['honeywell.31.6262', 38, 0, 1250, 24, 0x316262n],
] as const;

/** Code, carrier in kHz, time unit, and the identifying frame's timings in that unit. */
const UNIT_FRAMES = [
  ['rc5.10.0c', 36, 889, '112221111111111211211'],
  ['rc5.1b.4c', 36, 889, '2112112211211211211'],
  ['rc6.20.0c', 36, 444, '621211111221112211111111111111112112111'],
  ['rc6mce.04.0c', 36, 444, '6211111212321111111111111111111121111112111111112211111111112112111'],
  ['grundig.00.02', 36, 528, '1512221111111111111'],
  ['xiaomi.89.3c', 38, 294, '32242224232225252225242'],
] as const;

describe('a stored id keeps its frames', () => {
  test.each(PULSE_FRAMES)('%s', (code, carrierKhz, firstIndex, thresholdUs, bitCount, expected) => {
    const { carrierHz, timings } = renderCode(code);
    const bits = Array.from({ length: bitCount }, (_, index) =>
      Number(timings[firstIndex + 2 * index] > thresholdUs),
    );
    expect(bits.join('')).toBe(expected.toString(2).padStart(bitCount, '0'));
    expect(carrierHz).toBe(carrierKhz * 1000);
  });

  test.each(UNIT_FRAMES)('%s', (code, carrierKhz, unitUs, expected) => {
    const { carrierHz, timings } = renderCode(code);
    const sections = splitSections(timings).map(section =>
      section.map(duration => Math.round(duration / unitUs)).join(''),
    );
    expect(sections).toContain(expected);
    expect(carrierHz).toBe(carrierKhz * 1000);
  });

  test('every protocol has a pinned frame', () => {
    const pinnedNames = [...PULSE_FRAMES, ...UNIT_FRAMES].map(([code]) => code.split('.')[0]);
    expect(new Set(pinnedNames)).toEqual(new Set(KEY_PROTOCOLS.map(({ name }) => name)));
  });
});

describe.each(KEY_PROTOCOLS)('$name', protocol => {
  test('decodes every code after a receiver has distorted it', () => {
    fc.assert(
      fc.property(
        createCodeArbitrary(protocol),
        fc.nat(),
        distortionArbitrary,
        (code, pressCount, distortion) => {
          const timings = distortTimings(encodePress(code, pressCount).timings, distortion);
          expect(decodeToText(timings)).toContain(formatKeyCode(code));
        },
      ),
    );
  });

  test('builds frames that a hub accepts', () => {
    fc.assert(
      fc.property(createCodeArbitrary(protocol), code => {
        const { timings } = encodePress(code, 0);
        expect(timings.every(duration => Number.isInteger(duration) && duration > 0)).toBe(true);
        expect(timings.length).toBeLessThanOrEqual(FRAME_LIMITS.timingCount);
        expect(sumDurations(timings)).toBeLessThanOrEqual(FRAME_LIMITS.durationUs);
      }),
      { numRuns: 20 },
    );
  });
});

test('a Sony press is three frames that start 45 ms apart', () => {
  const { timings } = renderCode('sony12.01.15');
  expect(splitSections(timings)).toHaveLength(3);
  expect(sumDurations(timings.slice(0, 26))).toBe(45_000);
});

test.each(['rc5.00.0c', 'rc6.00.0c', 'rc6mce.04.0c'])('the toggle bit of %s alternates', code => {
  expect(renderCode(code, 1)).not.toEqual(renderCode(code, 0));
  expect(renderCode(code, 2)).toEqual(renderCode(code, 0));
});

test('a frame is found after leading noise', () => {
  expect(decodeToText([120, 20_000, ...buildNecTimings('20df10ef')])).toContain('nec.04.08');
});

test('a frame that is cut short decodes to nothing', () => {
  expect(decodeToText(buildNecTimings('20df10ef').slice(0, 61))).toEqual([]);
});

test('a frame with a flipped command bit is not read as a checked NEC code', () => {
  expect(decodeToText(buildNecTimings('20df11ef'))).toEqual(['nec32.fb04.f788']);
});

test('random timings decode to nothing', () => {
  const timingsArbitrary = fc.array(fc.integer({ min: 1, max: 12_000 }), {
    maxLength: 300,
    size: 'max',
  });
  fc.assert(
    fc.property(timingsArbitrary, timings => decodeKeyCodes(timings).length === 0),
    { numRuns: 500 },
  );
});
