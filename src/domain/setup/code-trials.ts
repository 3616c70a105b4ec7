import type { CodeCandidate, CodeSetOption } from '@hearthbeam/contract';

/** One test frame, followed by "Did it respond?". */
export interface CodeTrial {
  codeSetId: string;
  /** Null when the trial sends the power code. */
  secondKey: CodeSetOption['secondKey'];
  /** Shown to the user, for example "Code set 2 of 5". */
  label: string;
  /** The trials that follow a response. Without any, a response confirms `codeSetId`. */
  followUps: CodeTrial[];
}

function formatPosition(noun: string, index: number, count: number): string {
  return `${noun} ${index + 1} of ${count}`;
}

/** Tests each candidate's power code, then a second key of each set that shares that code. */
export function planCandidateTrials(candidates: CodeCandidate[]): CodeTrial[] {
  return candidates.map((candidate, index) => {
    const label = formatPosition('Code set', index, candidates.length);
    const options = [candidate, ...candidate.alternatives].filter(option => option.secondKey);
    const followUps = options.map(({ codeSetId, secondKey }, optionIndex) => ({
      codeSetId,
      secondKey,
      label:
        optionIndex === 0
          ? label
          : `${label} · ${formatPosition('variant', optionIndex, options.length)}`,
      followUps: [],
    }));
    return { codeSetId: candidate.codeSetId, secondKey: null, label, followUps };
  });
}

/**
 * Tests each match's second key, then its power code, because the captured key may not have been
 * power. An air conditioner's temperature frame carries power too, so it needs no further test.
 */
export function planMatchTrials(matches: CodeSetOption[]): CodeTrial[] {
  return matches.map(({ codeSetId, secondKey }, index) => {
    const label = formatPosition('Match', index, matches.length);
    const powerTrial = { codeSetId, secondKey: null, label, followUps: [] };
    const includesPower = secondKey === null || secondKey === 'temperature';
    return { codeSetId, secondKey, label, followUps: includesPower ? [] : [powerTrial] };
  });
}

export function getTrialStep(trial: CodeTrial): 'power' | 'secondKey' {
  return trial.secondKey === null ? 'power' : 'secondKey';
}
