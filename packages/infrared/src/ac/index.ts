import type { AcCapabilities, AcFrameState } from '@hearthbeam/contract';
import type { Frame } from '../types';
import { describeCapabilities } from './capabilities';
import { parseCodeSet } from './code-sets';
import { encodeFrame } from './encode';

export { listAcBrands } from './brand-lookup';
export { listAcCandidates } from './candidates';
export { identifyAc } from './identify';

/** Returns null when `codeSet` is unknown or malformed. */
export function getAcCapabilities(codeSet: string): AcCapabilities | null {
  const parsed = parseCodeSet(codeSet);
  return parsed && describeCapabilities(parsed.format, parsed.template);
}

/** Returns the `protocol` that `identifyAc` reports for frames of `codeSet`. */
export function getAcProtocolName(codeSet: string): string | null {
  return parseCodeSet(codeSet)?.format.protocol ?? null;
}

/**
 * Builds the frame that puts a unit in `state`, given its believed `previous.power`. Absent fields
 * keep the template's value. Returns null when `codeSet` is invalid, or when the mode, temperature
 * or fan speed is outside its capabilities.
 */
export function renderAc(
  codeSet: string,
  state: AcFrameState,
  previous: { power: boolean },
): Frame | null {
  const parsed = parseCodeSet(codeSet);
  return parsed && encodeFrame(parsed.format, parsed.template, state, previous.power);
}
