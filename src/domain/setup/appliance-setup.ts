import type { Appliance, CodeCandidate, CodeSetOption, KeyRole } from '@hearthbeam/contract';
import { planCandidateTrials, planMatchTrials, type CodeTrial } from './code-trials';
import { COMMON_ROLES, saveKeyDraft, type KeyDraft } from './learned-keys';

/** `brand` is empty when the user has not chosen one. */
export type SetupTarget = Pick<Appliance, 'hubId' | 'type' | 'brand'>;

export interface CapturedPress {
  irCode: string;
  matches: CodeSetOption[];
}

interface CodeSearch {
  remainingTrials: CodeTrial[];
  /** The first candidate whose power code worked. Unused when `irCode` is set. */
  powerCodeSetId?: string;
  /** The press that the trials were matched from. */
  irCode?: string;
}

type SetupStep =
  | { name: 'target' }
  | { name: 'trial'; trial: CodeTrial; search: CodeSearch }
  | { name: 'noResponse'; powerCodeSetId?: string }
  | { name: 'match' }
  | { name: 'keys' }
  /** `unmatchedIrCode` is a press that fits no code set, and becomes the first learned key. */
  | { name: 'learnKey'; role: KeyRole | null; unmatchedIrCode?: string }
  | { name: 'editKey'; index: number; key: KeyDraft }
  | { name: 'details'; codeSetId: string | null };

export interface ApplianceSetup {
  target: SetupTarget;
  learnedKeys: KeyDraft[];
  step: SetupStep;
  /** Oldest first. */
  previousSteps: SetupStep[];
}

export type SetupEvent =
  | { type: 'targetChosen'; target: SetupTarget }
  | { type: 'candidatesLoaded'; target: SetupTarget; candidates: CodeCandidate[] }
  | { type: 'trialAnswered'; didRespond: boolean }
  | { type: 'pressCaptured'; press: CapturedPress }
  | { type: 'keySaved'; key: KeyDraft; index?: number }
  | { type: 'keyRemoved'; index: number }
  | { type: 'stepOpened'; step: SetupStep }
  | { type: 'backPressed' };

export function createApplianceSetup(hubId: string): ApplianceSetup {
  return {
    target: { hubId, type: 'ac', brand: '' },
    learnedKeys: [],
    step: { name: 'target' },
    previousSteps: [],
  };
}

function pushStep(setup: ApplianceSetup, step: SetupStep): ApplianceSetup {
  return { ...setup, step, previousSteps: [...setup.previousSteps, setup.step] };
}

function popStep(setup: ApplianceSetup): ApplianceSetup {
  const { step, previousSteps } = setup;
  return {
    ...setup,
    step: previousSteps.at(-1) ?? step,
    previousSteps: previousSteps.slice(0, -1),
  };
}

function continueSearch(setup: ApplianceSetup, search: CodeSearch): ApplianceSetup {
  const [trial, ...remainingTrials] = search.remainingTrials;
  if (trial)
    return pushStep(setup, { name: 'trial', trial, search: { ...search, remainingTrials } });
  if (search.irCode === undefined) {
    return pushStep(setup, { name: 'noResponse', powerCodeSetId: search.powerCodeSetId });
  }
  return pushStep(pushStep(setup, { name: 'keys' }), {
    name: 'learnKey',
    role: COMMON_ROLES[setup.target.type][0],
    unmatchedIrCode: search.irCode,
  });
}

function answerTrial(setup: ApplianceSetup, didRespond: boolean): ApplianceSetup {
  if (setup.step.name !== 'trial') return setup;
  const { trial, search } = setup.step;
  if (!didRespond) return continueSearch(setup, search);
  if (trial.followUps.length === 0) {
    return pushStep(setup, { name: 'details', codeSetId: trial.codeSetId });
  }
  return continueSearch(setup, {
    ...search,
    remainingTrials: [...trial.followUps, ...search.remainingTrials],
    powerCodeSetId: search.powerCodeSetId ?? trial.codeSetId,
  });
}

export function reduceApplianceSetup(setup: ApplianceSetup, event: SetupEvent): ApplianceSetup {
  const { learnedKeys } = setup;
  switch (event.type) {
    case 'targetChosen':
      return { ...setup, target: event.target };
    case 'candidatesLoaded':
      // The user may have moved on while the candidates were loading.
      if (event.target !== setup.target || setup.step.name !== 'target') return setup;
      return continueSearch(setup, { remainingTrials: planCandidateTrials(event.candidates) });
    case 'trialAnswered':
      return answerTrial(setup, event.didRespond);
    case 'pressCaptured': {
      const { irCode, matches } = event.press;
      return continueSearch(setup, { remainingTrials: planMatchTrials(matches), irCode });
    }
    case 'keySaved':
      return popStep({ ...setup, learnedKeys: saveKeyDraft(learnedKeys, event.key, event.index) });
    case 'keyRemoved':
      return popStep({
        ...setup,
        learnedKeys: learnedKeys.filter((_, index) => index !== event.index),
      });
    case 'stepOpened':
      return pushStep(setup, event.step);
    case 'backPressed':
      return popStep(setup.step.name === 'keys' ? { ...setup, learnedKeys: [] } : setup);
  }
}
