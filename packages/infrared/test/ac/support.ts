import { getAcCapabilities, identifyAc } from '../../src/ac';
import { FORMATS_BY_ID, listBundledCandidates } from '../../src/ac/code-sets';

export const WAS_ON = { power: true };
export const WAS_OFF = { power: false };
export const COOL_24 = { power: true, mode: 'cool', setTempC: 24 };

export const BUNDLED_SETS = [...FORMATS_BY_ID.values()].flatMap(listBundledCandidates);

/** The first code set of every format that can be sent. */
export const FORMAT_SETS = [...FORMATS_BY_ID.values()].flatMap(format =>
  listBundledCandidates(format)
    .slice(0, 1)
    .map(candidate => ({ ...candidate, format, formatId: format.id })),
);

export function getCodeSet(formatId, templateIndex = 0) {
  return listBundledCandidates(FORMATS_BY_ID.get(formatId))[templateIndex].codeSet;
}

/** The timings of the message `hex`, without any encoding of settings or checks. */
export function modulateMessage(formatId, hex) {
  return FORMATS_BY_ID.get(formatId).wire.writeFrame(Buffer.from(hex, 'hex')).timings;
}

export function findMatch(timings, protocol) {
  return identifyAc(timings).find(match => match.protocol === protocol);
}

/** Every combination of mode, temperature, fan speed and swing that `codeSet` offers. */
export function listSettings(codeSet) {
  const { modes, fanSpeeds, hasSwing } = getAcCapabilities(codeSet);
  const swings = hasSwing ? [{ swing: false }, { swing: true }] : [{}];
  return Object.entries(modes).flatMap(([mode, range]) => {
    const temperatures = range
      ? Array.from({ length: range.maxC - range.minC + 1 }, (_, index) => ({
          setTempC: range.minC + index,
        }))
      : [{}];
    return temperatures.flatMap(temperature =>
      fanSpeeds.flatMap(fanSpeed =>
        swings.map(swing => ({ mode, ...temperature, fanSpeed, ...swing })),
      ),
    );
  });
}
