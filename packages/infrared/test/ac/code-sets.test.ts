import { createHash } from 'node:crypto';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { getAcCapabilities, getAcProtocolName, identifyAc, renderAc } from '../../src/ac';
import PINNED_DIGESTS from './pinned-code-sets.json';
import {
  BUNDLED_SETS,
  COOL_24,
  FORMAT_SETS,
  getCodeSet,
  listSettings,
  modulateMessage,
  WAS_OFF,
  WAS_ON,
} from './support';

function renderPowerFrames(codeSet) {
  return [
    renderAc(codeSet, { power: true }, WAS_OFF),
    renderAc(codeSet, { power: true }, WAS_ON),
    renderAc(codeSet, { power: false }, WAS_ON),
  ];
}

/** Covers the power frames and every seventh combination of settings. */
function digestFrames(codeSet) {
  const settingFrames = listSettings(codeSet)
    .filter((_, index) => index % 7 === 0)
    .map(settings => renderAc(codeSet, settings, WAS_ON));
  const text = JSON.stringify([...renderPowerFrames(codeSet), ...settingFrames]);
  return createHash('sha256').update(text).digest('hex').slice(0, 12);
}

function identifyMessage(formatId, hex) {
  return identifyAc(modulateMessage(formatId, hex))[0];
}

describe('bundled code sets', () => {
  it('send the frames that their ids are pinned to', () => {
    const codeSets = new Set([
      ...Object.keys(PINNED_DIGESTS),
      ...BUNDLED_SETS.map(set => set.codeSet),
    ]);
    const digests = Object.fromEntries(
      [...codeSets].map(codeSet => [codeSet, digestFrames(codeSet)]),
    );
    expect(digests).toEqual(PINNED_DIGESTS);
  });

  it('have distinct ids of at most 200 characters', () => {
    const codeSets = BUNDLED_SETS.map(set => set.codeSet).filter(codeSet => codeSet.length <= 200);
    expect(new Set(codeSets).size).toBe(BUNDLED_SETS.length);
  });

  it('send frames that end with a mark and fit 1024 timings and 2 s', () => {
    for (const { timings } of BUNDLED_SETS.flatMap(set => renderPowerFrames(set.codeSet))) {
      expect(timings.length % 2).toBe(1);
      expect(timings.length).toBeLessThanOrEqual(1024);
      expect(timings.reduce((sum, durationUs) => sum + durationUs)).toBeLessThanOrEqual(2_000_000);
    }
  });

  it('report their protocol', () => {
    for (const { codeSet, protocol } of BUNDLED_SETS)
      expect(getAcProtocolName(codeSet)).toBe(protocol);
  });
});

describe('code set ids', () => {
  it.each([
    ['an empty id', ''],
    ['an unknown format', 'ac:constructor:00'],
    ['a missing template', 'ac:coolix:'],
    ['a short template', 'ac:coolix:b24dbf40'],
    ['a long template', 'ac:coolix:b24dbf4040bf00'],
    ['upper-case digits', 'ac:coolix:B24DBF4040BF'],
    ['a trailing line feed', 'ac:coolix:b24dbf4040bf\n'],
    ['a failed check', 'ac:coolix:b24dbf4040be'],
    ['a template without settings', 'ac:coolix:b24d7b84e01f'],
  ])('reject %s', (_, codeSet) => {
    expect(getAcCapabilities(codeSet)).toBeNull();
    expect(getAcProtocolName(codeSet)).toBeNull();
    expect(renderAc(codeSet, COOL_24, WAS_ON)).toBeNull();
  });

  it('render exactly when they have capabilities, whichever digit is changed', () => {
    fc.assert(
      fc.property(fc.constantFrom(...FORMAT_SETS), fc.nat(), fc.nat(15), (set, index, digit) => {
        const codeSet = [...set.codeSet]
          .with(index % set.codeSet.length, digit.toString(16))
          .join('');
        expect(renderAc(codeSet, COOL_24, WAS_ON) === null).toBe(
          getAcCapabilities(codeSet) === null,
        );
      }),
      { numRuns: 1000 },
    );
  });
});

describe('getAcCapabilities', () => {
  it('gives each mode its own range', () => {
    expect(getAcCapabilities(getCodeSet('daikin-280'))).toEqual({
      modes: {
        cool: { minC: 18, maxC: 32 },
        heat: { minC: 10, maxC: 30 },
        auto: { minC: 18, maxC: 30 },
        dry: null,
        fan: null,
      },
      fanSpeeds: [0, 1, 2, 3, 4, 5, 6],
      modeFanSpeeds: {},
      hasSwing: true,
      hasPowerToggle: false,
    });
  });

  it.each([
    ['coolix', { dry: [], auto: [] }],
    ['carrier-32', { dry: [], fan: [1, 2, 3] }],
  ])('lists the modes of %s that lack fan speeds', (formatId, expected) => {
    expect(getAcCapabilities(getCodeSet(formatId)).modeFanSpeeds).toEqual(expected);
  });

  it('takes the temperature scale from the template', () => {
    expect(getAcCapabilities(getCodeSet('hisense-168', 0)).modes.cool).toEqual({
      minC: 16,
      maxC: 30,
    });
    expect(getAcCapabilities(getCodeSet('hisense-168', 1)).modes.cool).toEqual({
      minC: 18,
      maxC: 32,
    });
  });
});

describe('renderAc', () => {
  it.each([
    ['a mode that the set lacks', 'delonghi-64', { mode: 'heat' }],
    ['a temperature below the range of the mode', 'fujitsu', { mode: 'cool', setTempC: 16 }],
    ['a fractional temperature', 'gree', { setTempC: 21.5 }],
    ['a fan speed that the set lacks', 'gree', { fanSpeed: 4 }],
    ['an automatic fan that the set lacks', 'technibel', { fanSpeed: 0 }],
  ])('refuses %s', (_, formatId, state) => {
    expect(renderAc(getCodeSet(formatId), state, WAS_ON)).toBeNull();
  });

  it('keeps the value of the template for absent fields', () => {
    const { timings } = renderAc(getCodeSet('gree'), { setTempC: 19 }, WAS_ON);
    expect(identifyAc(timings)[0].state).toEqual({
      power: true,
      mode: 'cool',
      setTempC: 19,
      fanSpeed: 0,
      swing: false,
    });
  });

  it('ignores the temperature in a mode that has none', () => {
    const { timings } = renderAc(getCodeSet('coolix'), { mode: 'fan', setTempC: 99 }, WAS_ON);
    expect(identifyAc(timings)[0].state).toEqual({ power: true, mode: 'fan', fanSpeed: 0 });
  });
});

describe('a code set made from one press', () => {
  it('keeps the vane position and the other bits of the model', () => {
    const { codeSet } = identifyMessage('gree', '1c0e605006200060');
    expect(renderAc(codeSet, { ...COOL_24, swing: false }, WAS_ON).timings).toEqual(
      modulateMessage('gree', '09086050062000d0'),
    );
  });

  it('drops a running timer, sleep and turbo', () => {
    expect(identifyMessage('gree', '89887250002000f0').codeSet).toBe('ac:gree:09086050002000d0');
  });

  it('does not repeat a heard power toggle', () => {
    const heard = identifyMessage('hisense-48', '830604e20000');
    const [sent] = identifyAc(renderAc(heard.codeSet, COOL_24, WAS_ON).timings);
    expect([heard.togglesPower, sent.togglesPower]).toEqual([true, false]);
  });

  it('can switch on after hearing only off', () => {
    const { timings } = renderAc(getCodeSet('fujitsu'), { power: false }, WAS_ON);
    expect(identifyAc(timings)[0].codeSet).toBe(getCodeSet('fujitsu'));
  });

  it('stays in Fahrenheit when the remote is', () => {
    const { codeSet } = identifyMessage('midea', 'a1826fffff625e7d9000009d');
    expect(renderAc(codeSet, { mode: 'auto', setTempC: 25 }, WAS_ON).timings).toEqual(
      modulateMessage('midea', 'a1826fffff625e7d9000009d'),
    );
  });

  it('sends the plain format after hearing a high-power frame', () => {
    expect(identifyMessage('toshiba-80', 'f20d04fb090001000109').codeSet).toBe(
      getCodeSet('toshiba'),
    );
  });
});
