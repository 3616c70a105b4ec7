import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createKeyAppliance } from './appliance-fixtures';

function listKeys(plan) {
  return plan.transmissions.map(transmission => transmission.key);
}

test('marking the power state transmits nothing', () => {
  const tv = createKeyAppliance('tv', ['power'], false);
  expect(tv.runCommand({ action: 'mark', params: { power: true } })).toMatchObject({
    transmissions: [],
    settings: { power: true },
  });
});

test('a toggle code is sent only when the believed state differs', () => {
  const tv = createKeyAppliance('tv', ['power']);
  expect(listKeys(tv.applySettings({ power: false }))).toEqual(['power']);
  expect(tv.applySettings({ power: false })).toMatchObject({
    transmissions: [],
    note: 'Already off',
  });
});

test('a discrete off code is always sent', () => {
  const light = createKeyAppliance('light', ['power', 'powerOff'], false);
  expect(listKeys(light.applySettings({ power: false }))).toEqual(['powerOff']);
});

test('a three-speed cycle goes from 3 to 2 in two presses', () => {
  const fan = createKeyAppliance('fan', ['power', 'speed']);
  fan.applySettings({ level: 3 });
  expect(listKeys(fan.applySettings({ level: 2 }))).toEqual(['speed', 'speed']);
});

test('setting a level switches the appliance on first', () => {
  const fan = createKeyAppliance('fan', ['power', 'speed'], false);
  expect(listKeys(fan.applySettings({ level: 2 }))).toEqual(['power', 'speed']);
});

test('a fan with no on key is started by its speed key', () => {
  const fan = createKeyAppliance('fan', ['powerOff', 'speed'], false);
  expect(fan.applySettings({ power: true })).toMatchObject({
    transmissions: [{ key: 'speed' }],
    settings: { power: true },
  });
});

test('a key that the appliance lacks is refused', () => {
  expect(
    createKeyAppliance('tv', ['power']).runCommand({ action: 'press', params: { key: 'mute' } }),
  ).toBeNull();
});

test('a learned key changes the state as its role does', () => {
  const lamp = createKeyAppliance('other', ['power'], false);
  lamp.learnedKeys.push({ id: 'key-1', role: 'power' });
  expect(
    lamp.runCommand({ action: 'pressLearned', params: { keyId: 'key-1' } }).settings.power,
  ).toBe(true);
});

test('any level is reached in fewer presses than there are levels', () => {
  const keySets = fc.constantFrom(['speed'], ['speedUp', 'speedDown']);
  const levels = fc.array(fc.integer({ min: 1, max: 25 }), { minLength: 1 });
  fc.assert(
    fc.property(
      keySets,
      fc.integer({ min: 2, max: 20 }),
      levels,
      (keys, levelCount, requestedLevels) => {
        const fan = { ...createKeyAppliance('fan', keys), levelCount };
        for (const level of requestedLevels) {
          expect(fan.applySettings({ level }).transmissions.length).toBeLessThan(levelCount);
          expect(fan.settings.level).toBe(Math.min(level, levelCount));
        }
      },
    ),
  );
});
