import { KEY_ROLES, type CodeCandidate, type Hub } from '@hearthbeam/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  createApplianceSetup,
  reduceApplianceSetup,
  type SetupEvent,
} from '../../../src/domain/setup/appliance-setup';
import { saveKeyDraft, type KeyDraft } from '../../../src/domain/setup/learned-keys';
import {
  listRoomChoices,
  suggestApplianceName,
  suggestHubName,
  suggestHubRoom,
} from '../../../src/domain/setup/suggestions';

const INITIAL_SETUP = createApplianceSetup('hub');
const CANDIDATES: CodeCandidate[] = [
  { codeSetId: 'a', secondKey: 'volumeUp', alternatives: [{ codeSetId: 'a2', secondKey: 'mute' }] },
  { codeSetId: 'b', secondKey: null, alternatives: [] },
];
const LOAD: SetupEvent = {
  type: 'candidatesLoaded',
  target: INITIAL_SETUP.target,
  candidates: CANDIDATES,
};
const YES: SetupEvent = { type: 'trialAnswered', didRespond: true };
const NO: SetupEvent = { type: 'trialAnswered', didRespond: false };
const BACK: SetupEvent = { type: 'backPressed' };

function applyEvents(...events: SetupEvent[]) {
  return events.reduce(reduceApplianceSetup, INITIAL_SETUP);
}

test('a response to power leads to the second key of the same set', () => {
  expect(applyEvents(LOAD, YES).step).toMatchObject({
    trial: { codeSetId: 'a', secondKey: 'volumeUp' },
  });
});

test('a failed second key leads to the sets that share the power code', () => {
  expect(applyEvents(LOAD, YES, NO, YES).step).toEqual({ name: 'details', codeSetId: 'a2' });
});

test('no response to power skips the sets that share that code', () => {
  expect(applyEvents(LOAD, NO).step).toMatchObject({
    trial: { codeSetId: 'b', secondKey: null, label: 'Code set 2 of 2' },
  });
});

test('a set with only power keys is confirmed by power', () => {
  expect(applyEvents(LOAD, NO, YES).step).toEqual({ name: 'details', codeSetId: 'b' });
});

test('a set whose power code worked is offered when nothing better responds', () => {
  expect(applyEvents(LOAD, YES, NO, NO, NO).step).toEqual({
    name: 'noResponse',
    powerCodeSetId: 'a',
  });
});

test('going back undoes one answer', () => {
  expect(applyEvents(LOAD, YES, NO, BACK)).toEqual(applyEvents(LOAD, YES));
});

test('candidates for a previous target are ignored', () => {
  const target = { ...INITIAL_SETUP.target, type: 'tv' } as const;
  expect(applyEvents({ type: 'targetChosen', target }, LOAD).step).toEqual({ name: 'target' });
});

test('a press whose matches all fail becomes the first learned key', () => {
  const press = { irCode: 'code', matches: CANDIDATES };
  expect(applyEvents({ type: 'pressCaptured', press }, NO, NO).step).toEqual({
    name: 'learnKey',
    role: 'powerOn',
    unmatchedIrCode: 'code',
  });
});

function capturePress(secondKey: 'volumeUp' | 'temperature') {
  const matches = ['first', 'second'].map(codeSetId => ({ codeSetId, secondKey }));
  return { type: 'pressCaptured', press: { irCode: 'code', matches } } as const;
}

test('a match is accepted only once its second key and its power code have both worked', () => {
  expect(applyEvents(capturePress('volumeUp'), YES).step).toMatchObject({
    trial: { codeSetId: 'first', secondKey: null },
  });
  expect(applyEvents(capturePress('volumeUp'), YES, YES).step).toEqual({
    name: 'details',
    codeSetId: 'first',
  });
});

test('a match whose power code fails gives way to the next match', () => {
  expect(applyEvents(capturePress('volumeUp'), YES, NO).step).toMatchObject({
    trial: { codeSetId: 'second', secondKey: 'volumeUp' },
  });
});

test("an air conditioner's match needs only its temperature trial", () => {
  expect(applyEvents(capturePress('temperature'), YES).step).toEqual({
    name: 'details',
    codeSetId: 'first',
  });
});

test('leaving the key list discards its keys, so they cannot override a code set', () => {
  const setup = applyEvents(
    { type: 'stepOpened', step: { name: 'keys' } },
    { type: 'stepOpened', step: { name: 'learnKey', role: 'power' } },
    { type: 'keySaved', key: { label: 'Power', role: 'power', irCode: 'code' } },
  );
  expect(setup.learnedKeys).toHaveLength(1);
  expect(reduceApplianceSetup(setup, BACK).learnedKeys).toEqual([]);
});

test('each role belongs to the last key saved with it, and no key is lost', () => {
  fc.assert(
    fc.property(fc.array(fc.constantFrom(null, ...KEY_ROLES)), roles => {
      const keys = roles.reduce<KeyDraft[]>(
        (savedKeys, role) => saveKeyDraft(savedKeys, { label: 'Key', irCode: 'code', role }),
        [],
      );
      const expectedRoles = roles.map((role, index) =>
        roles.lastIndexOf(role) === index ? role : null,
      );
      expect(keys.map(key => key.role)).toEqual(expectedRoles);
    }),
  );
});

test("room choices keep the home's own spelling", () => {
  expect(listRoomChoices(['和室', 'bedroom', ''])).toEqual([
    '和室',
    'bedroom',
    'Living room',
    'Kitchen',
    'Office',
  ]);
});

test('a second hub is suggested for a room without one', () => {
  expect(suggestHubRoom([{ room: 'living room' } as Hub])).toBe('Bedroom');
});

test('a suggested name is numbered when it is taken', () => {
  expect(suggestApplianceName('tv', [{ name: 'TV' }, { name: 'tv 2' }])).toBe('TV 3');
});

test('no hub name is suggested when it would exceed the length limit', () => {
  expect(suggestHubName('x'.repeat(40), [])).toBe('');
});
