import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { getAcCapabilities, identifyAc, renderAc } from '../../src/ac';
import {
  BUNDLED_SETS,
  COOL_24,
  findMatch,
  FORMAT_SETS,
  listSettings,
  WAS_OFF,
  WAS_ON,
} from './support';

const receiverArbitrary = fc.record({
  skewUs: fc.integer({ min: -100, max: 100 }),
  clockPercent: fc.integer({ min: 96, max: 104 }),
  noiseUs: fc.array(fc.integer({ min: -50, max: 50 }), { minLength: 7, maxLength: 7 }),
});

function addJitter(timings, { skewUs, clockPercent, noiseUs }) {
  return timings.map(
    (durationUs, index) =>
      Math.round((durationUs * clockPercent) / 100) +
      (index % 2 === 0 ? skewUs : -skewUs) +
      noiseUs[index % noiseUs.length],
  );
}

function expectRoundTrip({ codeSet, protocol }, settings, receiver) {
  const { timings } = renderAc(codeSet, settings, WAS_ON);
  const [match] = identifyAc(addJitter(timings, receiver));
  const { power, ...decoded } = match?.state ?? {};
  const modeSpeeds = getAcCapabilities(codeSet).modeFanSpeeds[settings.mode];
  const isReplaced = modeSpeeds && !modeSpeeds.includes(settings.fanSpeed);
  const fanSpeed = isReplaced ? modeSpeeds[0] : settings.fanSpeed;
  expect({ protocol: match?.protocol, ...decoded }).toEqual({ protocol, ...settings, fanSpeed });
}

describe.each(FORMAT_SETS)('$formatId', candidate => {
  const { codeSet, protocol } = candidate;
  const allSettings = listSettings(codeSet);

  it('decodes every combination of settings under jitter', () => {
    const receivers = fc.sample(receiverArbitrary, 101);
    allSettings.forEach((settings, index) =>
      expectRoundTrip(candidate, settings, receivers[index % receivers.length]),
    );
  });

  it('decodes every change of power', () => {
    const { hasPowerToggle } = getAcCapabilities(codeSet);
    for (const previous of [WAS_ON, WAS_OFF]) {
      for (const power of [true, false]) {
        const match = findMatch(
          renderAc(codeSet, { ...COOL_24, power }, previous).timings,
          protocol,
        );
        expect([match.state.power, match.togglesPower]).toEqual(
          hasPowerToggle ? [undefined, power !== previous.power] : [power, false],
        );
      }
    }
  });

  it('is identified as the same code set in any setting', () => {
    fc.assert(
      fc.property(fc.constantFrom(...allSettings), fc.boolean(), (settings, wasOn) => {
        const { timings } = renderAc(codeSet, { ...settings, power: true }, { power: wasOn });
        expect(identifyAc(timings)[0].codeSet).toBe(codeSet);
      }),
      { numRuns: 40 },
    );
  });
});

it('decodes the settings of every bundled template', () => {
  for (const candidate of BUNDLED_SETS) {
    fc.assert(
      fc.property(
        fc.constantFrom(...listSettings(candidate.codeSet)),
        receiverArbitrary,
        (settings, receiver) => expectRoundTrip(candidate, settings, receiver),
      ),
      { numRuns: 20 },
    );
  }
});
