import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  createLearnedFrame,
  formatIrCode,
  matchesLearnedKey,
  renderKey,
  renderLearnedKey,
} from '../src';
import { buildNecTimings, distortionArbitrary, distortTimings } from './support/signals';

const NEC_REPEAT = [9000, 2250, 560];

const renderCode = (code: string, pressCount = 0) =>
  renderKey(`keys:power=${code}`, 'power', pressCount)!;
const learnTimings = (timings: number[]) => formatIrCode(createLearnedFrame(timings)!);
const buildTwoPartTimings = (secondHex: string) => [
  ...buildNecTimings('20df10ef'),
  20_000,
  ...buildNecTimings(secondHex),
];

describe('replaying', () => {
  test('sends an unknown protocol as it was heard', () => {
    const timings = buildTwoPartTimings('0123456789');
    expect(renderLearnedKey(learnTimings(timings), 1)).toEqual({ carrierHz: 38_000, timings });
  });

  test.each(['rc5.00.0c', 'rc6.00.0c'])('alternates the toggle bit of %s', code => {
    const irCode = learnTimings(renderCode(code, 1).timings);
    expect([0, 1].map(pressCount => renderLearnedKey(irCode, pressCount))).toEqual([
      renderCode(code, 0),
      renderCode(code, 1),
    ]);
  });

  test('adds the repeats that a single Sony frame lacks', () => {
    const press = renderCode('sony12.01.15');
    expect(renderLearnedKey(learnTimings(press.timings.slice(0, 25)), 0)).toEqual(press);
  });
});

describe('learning', () => {
  test("ignores a held key's repeat codes", () => {
    expect(createLearnedFrame([...NEC_REPEAT, 96_000, ...NEC_REPEAT])).toBeNull();
  });

  test('accepts a slow protocol with long spaces inside its frame', () => {
    const timings = [18_000, 7000, 2300, 9000, 11_500, 2300, 2300, 7000, 2300];
    expect(createLearnedFrame(timings)).toEqual({ carrierHz: 38_000, timings });
  });

  test('keeps the whole frames of a press that is too long to send', () => {
    const heldKey = Array(20)
      .fill([...buildNecTimings('20df10ef'), 40_000])
      .flat();
    expect(createLearnedFrame(heldKey)!.timings).toEqual(heldKey.slice(0, 15 * 68 - 1));
  });
});

describe('matching', () => {
  test('accepts the same press through another receiver', () => {
    const timings = buildTwoPartTimings('0123456789');
    fc.assert(
      fc.property(distortionArbitrary, distortion =>
        matchesLearnedKey(learnTimings(timings), distortTimings(timings, distortion)),
      ),
    );
  });

  test('ignores the toggle bit', () => {
    expect(
      matchesLearnedKey(
        learnTimings(renderCode('rc5.00.0c').timings),
        renderCode('rc5.00.0c', 1).timings,
      ),
    ).toBe(true);
  });

  test('ignores repeats, also one that was cut short', () => {
    const { timings } = renderCode('symphony.1b.01');
    expect(matchesLearnedKey(learnTimings(timings.slice(0, -8)), timings.slice(0, 23))).toBe(true);
  });

  test('ignores a damaged repeat', () => {
    const { timings } = renderCode('symphony.1b.01');
    expect(matchesLearnedKey(learnTimings(timings.with(30, 2600)), timings)).toBe(true);
  });

  test('rejects a press that differs in one bit of its second part', () => {
    expect(
      matchesLearnedKey(
        learnTimings(buildTwoPartTimings('0123456789')),
        buildTwoPartTimings('0123456788'),
      ),
    ).toBe(false);
  });
});
