import { getAcProtocolName, identifyAc } from './ac';
import { decodeKeyCodes } from './keys/decode';
import { listKeys, parseKeySetId } from './keys/key-set';
import { isSameKeyCode, type KeyCode } from './keys/protocol';
import { parseIrCode } from './learned/ir-code';
import { createPressMatcher, type PressMatcher } from './learned/same-press';
import type { AcMatch, KeyMatch } from './types';

/** A signal that is decoded once, however many code sets and learned keys it is compared with. */
export class HeardSignal {
  private acMatches?: AcMatch[];
  private keyCodes?: KeyCode[];
  private containsPress?: PressMatcher;

  constructor(readonly timings: number[]) {}

  /** Returns what an appliance of `codeSet` would understand, or null if it would ignore the signal. */
  decodeForCodeSet(codeSet: string): AcMatch | KeyMatch | null {
    const keySet = parseKeySetId(codeSet);
    if (keySet) {
      const heardCodes = (this.keyCodes ??= decodeKeyCodes(this.timings));
      const key = listKeys(keySet).find(({ code }) =>
        heardCodes.some(heard => isSameKeyCode(heard, code)),
      );
      return key ? { codeSet, protocol: key.code.protocol.name, key: key.role } : null;
    }
    const protocol = getAcProtocolName(codeSet);
    this.acMatches ??= identifyAc(this.timings);
    const match = this.acMatches.find(candidate => candidate.protocol === protocol);
    return match ? { ...match, codeSet } : null;
  }

  matchesLearnedKey(irCode: string): boolean {
    this.containsPress ??= createPressMatcher(this.timings);
    return this.containsPress(parseIrCode(irCode).timings);
  }
}

export function decodeForCodeSet(codeSet: string, timings: number[]): AcMatch | KeyMatch | null {
  return new HeardSignal(timings).decodeForCodeSet(codeSet);
}

export function matchesLearnedKey(irCode: string, timings: number[]): boolean {
  return new HeardSignal(timings).matchesLearnedKey(irCode);
}
