import { KEY_ROLES } from '@hearthbeam/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  createPowerAction,
  getSharedActions,
  listAllOffTargets,
  mergeSetParams,
  supportsAction,
} from '../../src/domain/shared-actions';
import { AC_CAPABILITIES, buildAppliance } from '../support/build-home';

test('a TV and a speaker share power and volume', () => {
  expect(getSharedActions([buildAppliance('tv'), buildAppliance('speaker')])).toEqual({
    powerStates: [false, true],
    keys: ['volumeUp', 'volumeDown'],
    ac: null,
    levelCount: null,
    learnedKeys: [],
  });
});

test("a fan's speed and a light's brightness are not one setting", () => {
  expect(getSharedActions([buildAppliance('fan'), buildAppliance('light')]).levelCount).toBeNull();
});

test('two air conditioners share the modes, range and fan speeds that both have', () => {
  const ac = {
    modes: { cool: { minC: 18, maxC: 32 } },
    fanSpeeds: [0, 1, 2],
    modeFanSpeeds: {},
    hasSwing: false,
    hasPowerToggle: false,
  };
  const shared = getSharedActions([
    buildAppliance('ac'),
    buildAppliance('ac', { capabilities: { keys: [], ac } }),
  ]);
  expect(shared.ac).toEqual({ ...ac, modes: { cool: { minC: 18, maxC: 30 } }, fanSpeeds: [0] });
});

test('every offered action is supported by every selected appliance', () => {
  const applianceArbitrary = fc
    .tuple(fc.constantFrom('tv', 'fan', 'light'), fc.subarray([...KEY_ROLES]), fc.boolean())
    .map(([type, keys, power]) =>
      buildAppliance(type, { capabilities: { keys, ac: null }, state: { power } }),
    );
  fc.assert(
    fc.property(fc.array(applianceArbitrary, { minLength: 1, maxLength: 3 }), appliances => {
      const { powerStates, keys } = getSharedActions(appliances);
      const actions = [
        ...powerStates.map(createPowerAction),
        ...keys.map(key => ({ action: 'press', params: { key } }) as const),
      ];
      return actions.every(action =>
        appliances.every(appliance => supportsAction(appliance, action)),
      );
    }),
  );
});

test('choosing a mode without a temperature removes the temperature', () => {
  expect(
    mergeSetParams({ power: true, setTempC: 20 }, { mode: 'fan' }, AC_CAPABILITIES),
  ).toStrictEqual({ power: true, mode: 'fan' });
});

test("choosing a mode clamps the temperature to that mode's range", () => {
  const ac = { ...AC_CAPABILITIES, modes: { cool: { minC: 18, maxC: 30 } } };
  expect(mergeSetParams({ setTempC: 16 }, { mode: 'cool' }, ac)).toEqual({
    mode: 'cool',
    setTempC: 18,
  });
});

test.each([
  ['includes a TV that is on', buildAppliance('tv', { state: { power: true } }), 1],
  ['skips a toggle-only TV that is off', buildAppliance('tv'), 0],
  ['includes a light that is believed off but has an off code', buildAppliance('light'), 1],
  ['skips an offline appliance that is off', buildAppliance('light', { hubStatus: 'offline' }), 0],
  [
    'includes an offline appliance that is on',
    buildAppliance('tv', { hubStatus: 'offline', state: { power: true } }),
    1,
  ],
])('All off %s', (_title, appliance, targetCount) => {
  expect(listAllOffTargets([appliance])).toHaveLength(targetCount);
});

test('a mode has no shared fan speed when one of two air conditioners has none in it', () => {
  const ac = { ...AC_CAPABILITIES, modeFanSpeeds: { dry: [] } };
  const shared = getSharedActions([
    buildAppliance('ac'),
    buildAppliance('ac', { capabilities: { keys: [], ac } }),
  ]);
  expect(shared.ac).toMatchObject({ fanSpeeds: [0, 1, 2, 3], modeFanSpeeds: { dry: [] } });
});

test('choosing a mode without fan speeds removes the fan speed', () => {
  const ac = { ...AC_CAPABILITIES, modeFanSpeeds: { dry: [] } };
  expect(mergeSetParams({ fanSpeed: 3 }, { mode: 'dry' }, ac)).toStrictEqual({ mode: 'dry' });
});

test('choosing a mode without an automatic fan replaces it with the slowest speed', () => {
  const ac = { ...AC_CAPABILITIES, modeFanSpeeds: { fan: [1, 2, 3] } };
  expect(mergeSetParams({ fanSpeed: 0 }, { mode: 'fan' }, ac)).toEqual({
    mode: 'fan',
    fanSpeed: 1,
  });
});
