import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { identifyAc, renderAc } from '../../src/ac';
import { COOL_24, findMatch, FORMAT_SETS, getCodeSet, modulateMessage, WAS_ON } from './support';

describe.each(FORMAT_SETS)('a damaged $formatId frame', ({ codeSet, protocol, format }) => {
  const { timings } = renderAc(codeSet, COOL_24, WAS_ON);
  const { state } = findMatch(timings, protocol);
  const indexArbitrary = fc.nat(timings.length - 1);

  function expectStateOrNothing(damagedArbitrary) {
    fc.assert(
      fc.property(damagedArbitrary, damaged => {
        expect([undefined, state]).toContainEqual(findMatch(damaged, protocol)?.state);
      }),
      { numRuns: 30 },
    );
  }

  it('gives no wrong state when it is truncated', () => {
    expectStateOrNothing(indexArbitrary.map(index => timings.slice(0, index)));
  });

  it('gives no wrong state when a pulse is lost', () => {
    expectStateOrNothing(indexArbitrary.map(index => timings.toSpliced(index, 2)));
  });

  it('gives no wrong state when a pulse is added', () => {
    expectStateOrNothing(indexArbitrary.map(index => timings.toSpliced(index, 0, 500, 500)));
  });

  if (format.checks.length > 0) {
    it('is rejected when a bit of the mode or temperature is inverted', () => {
      for (const bitIndex of [...format.mode.field, ...format.temperature.field]) {
        const message = Buffer.from(codeSet.split(':')[2], 'hex');
        message[bitIndex >> 3] ^= 1 << (bitIndex & 7);
        expect(findMatch(format.wire.writeFrame(message).timings, protocol)).toBeUndefined();
      }
    });
  }
});

describe('identifyAc', () => {
  it('finds nothing in random durations', () => {
    fc.assert(
      fc.property(
        fc.array(fc.integer({ min: 1, max: 12_000 }), { maxLength: 1024, size: 'max' }),
        timings => {
          expect(identifyAc(timings)).toEqual([]);
        },
      ),
    );
  });

  it('finds nothing in numbers that are not durations', () => {
    fc.assert(
      fc.property(
        fc.constantFrom([], [2900], [9000, 4500]),
        fc.array(fc.double()),
        (header, junk) => {
          expect(identifyAc([...header, ...junk])).toEqual([]);
        },
      ),
    );
  });

  it('reads a frame that follows noise', () => {
    const { timings } = renderAc(getCodeSet('electra'), COOL_24, WAS_ON);
    expect(identifyAc([120, 900, 80, 2500, ...timings])[0].state).toMatchObject(COOL_24);
  });

  it('reads the second copy when the first is damaged', () => {
    const { timings } = renderAc(getCodeSet('coolix'), COOL_24, WAS_ON);
    expect(identifyAc(timings.toSpliced(20, 2))[0].state).toMatchObject(COOL_24);
  });

  it('rejects copies that disagree', () => {
    const codeSet = getCodeSet('sanyo-88');
    const first = renderAc(codeSet, COOL_24, WAS_ON).timings;
    const second = renderAc(codeSet, { setTempC: 25 }, WAS_ON).timings;
    expect(identifyAc([...first, 3700, ...second])).toEqual([]);
  });

  it('does not take the intact half of a Gree frame for the short format', () => {
    const { timings } = renderAc(getCodeSet('gree'), COOL_24, WAS_ON);
    expect(identifyAc(timings.slice(0, -10))).toEqual([]);
  });

  it.each([
    ['Coolix swing', 'coolix', 'b24d6b94e01f'],
    ['Coolix sleep', 'coolix', 'b24de01f03fc'],
    ['LG light', 'lg', '88c00a60'],
    ['LG energy saving', 'lg', '88c07d00'],
    ['LG swing', 'lg', '88131490'],
    ['Midea light', 'midea', 'a208ffffff755df70000008a'],
  ])('reads no settings from the %s command', (_, formatId, hex) => {
    expect(identifyAc(modulateMessage(formatId, hex))).toEqual([]);
  });
});
