import { expect, test } from 'vitest';
import {
  describeAction,
  describeCommand,
  describeDeletion,
  describeMissionAdjustment,
  describeOrigin,
  describeState,
} from '../../src/domain/describe';
import { getFanSpeedLabel } from '../../src/domain/labels';
import { AC_CAPABILITIES, buildAppliance, buildCommand } from '../support/build-home';

const ac = buildAppliance('ac', { state: { power: true } });
const adjustment = { offsetC: 2, endAt: '2027-07-03T19:00:00.000Z' };
const missionStart = { action: 'mission', params: { adjustment } } as const;

test.each([
  ['Off', buildAppliance('ac'), 'C'],
  ['On · Cool · 24\u00a0°C', ac, 'C'],
  ['On · Cool · 75\u00a0°F', ac, 'F'],
  ['On · Fan', buildAppliance('ac', { state: { power: true, mode: 'fan', setTempC: null } }), 'C'],
  ['On · Brightness 5', buildAppliance('light', { state: { power: true } }), 'C'],
  [
    'On',
    buildAppliance('fan', { capabilities: { keys: ['power'], ac: null }, state: { power: true } }),
    'C',
  ],
] as const)('a card can read "%s"', (expected, appliance, unit) => {
  expect(describeState(appliance, appliance.state, unit)).toBe(expected);
});

test.each([
  ['Turn on, heat, 20\u00a0°C, fan high', { power: true, mode: 'heat', setTempC: 20, fanSpeed: 3 }],
  ['Set to fan auto, swing off', { fanSpeed: 0, swing: false }],
  ['Turn off', { power: false }],
] as const)('an action can read "%s"', (expected, params) => {
  expect(describeAction({ action: 'set', params }, ac, 'C')).toBe(expected);
});

test('an action on a deleted learned key says so', () => {
  expect(describeAction({ action: 'pressLearned', params: { keyId: 'gone' } }, ac, 'C')).toBe(
    'Removed key',
  );
});

test('history reports the temperature that was sent, not the one requested', () => {
  const command = buildCommand(ac, { action: 'set', params: { power: true, setTempC: 35 } });
  expect(describeCommand(command, ac, 'C')).toBe('Turned on, 30\u00a0°C');
});

test('history does not word a failed command as if it had happened', () => {
  const command = buildCommand(
    ac,
    { action: 'set', params: { power: false } },
    { status: 'failed', resultState: null },
  );
  expect(describeCommand(command, ac, 'C')).toBe('Turn off');
});

test.each([
  ['You', {}],
  ['Relative', { userId: 'member', originName: 'Relative' }],
  ['Schedule “Pre-cool”', { origin: 'schedule', originName: 'Pre-cool' }],
  ['Original remote', { origin: 'remote', originName: null }],
])('a sender can read "%s"', (expected, overrides) => {
  expect(
    describeOrigin(
      buildCommand(ac, { action: 'mark', params: { power: true } }, overrides),
      'owner',
    ),
  ).toBe(expected);
});

test.each([
  ['Raised from 24\u00a0°C.', {}],
  ['Lowered from 22\u00a0°C.', { mode: 'heat' }],
  ['Already at its limit.', { modeTemps: { cool: 30 } }],
] as const)('the mission banner can read "%s"', (expected, settings) => {
  const unit = buildAppliance('ac', { state: { power: true, ...settings } });
  const state = buildCommand(unit, missionStart).resultState!;
  expect(describeMissionAdjustment({ ...unit, state }, 'C')).toBe(expected);
});

test('the deletion text names only what is affected', () => {
  const text = describeDeletion({
    memberEmails: [],
    sceneNames: [],
    scheduleNames: ['Wake', 'Sleep'],
  });
  expect(text.split('\n\n').slice(1)).toEqual([
    'It will no longer be controlled by the schedules “Wake” and “Sleep”.',
  ]);
});

test.each([
  [
    [0, 1, 3],
    ['Auto', 'Low', 'High'],
  ],
  [
    [1, 2, 3],
    ['Low', 'Medium', 'High'],
  ],
  [
    [0, 1, 2, 3, 5],
    ['Auto', '1', '2', '3', '4'],
  ],
])('the fan speeds %j are labelled %j', (speeds, expected) => {
  expect(speeds.map(speed => getFanSpeedLabel(speed, speeds))).toEqual(expected);
});

test.each([
  ['Set to dry', { mode: 'dry', fanSpeed: 3 }],
  ['Turned on', { power: true, fanSpeed: 3 }],
  ['Fan speed saved for other modes', { fanSpeed: 3 }],
  ['Set to cool, fan high', { mode: 'cool', fanSpeed: 3 }],
] as const)('history reads "%s" for a unit in a mode without fan speeds', (expected, params) => {
  const unit = buildAppliance('ac', {
    capabilities: { keys: [], ac: { ...AC_CAPABILITIES, modeFanSpeeds: { dry: [] } } },
    state: { power: true, mode: 'dry' },
  });
  expect(describeCommand(buildCommand(unit, { action: 'set', params }), unit, 'C')).toBe(expected);
});
