import fc from 'fast-check';
import { expect, test } from 'vitest';
import { mergeHistory } from '../../src/domain/commands';
import { createHomeRowsSelector } from '../../src/domain/home-rows';
import { applyApplianceStates, indexAppliances, reconcileHomes } from '../../src/domain/homes';
import { buildAppliance, buildCommand, buildHome } from '../support/build-home';

const tv = buildAppliance('tv');
const fan = buildAppliance('fan', { room: 'Bedroom' });
const homes = [buildHome([tv, fan], { rooms: ['Hall', 'Bedroom', 'Living room'] })];
const tvOnState = { ...tv.state, power: true, version: 2 };
const powerOn = { action: 'set', params: { power: true } } as const;

test('the newest state wins however updates are ordered and batched', () => {
  const batchesArbitrary = fc.array(fc.array(fc.integer({ min: 0, max: 50 })));
  fc.assert(
    fc.property(batchesArbitrary, batches => {
      const result = batches.reduce(
        (current, versions) =>
          applyApplianceStates(
            current,
            versions.map(version => ({ ...tv.state, version })),
          ),
        homes,
      );
      expect(indexAppliances(result).get('tv')?.state.version).toBe(Math.max(1, ...batches.flat()));
    }),
  );
});

test('a reload takes a new name but keeps a newer state', () => {
  const [home] = reconcileHomes(
    applyApplianceStates(homes, [tvOnState]),
    [buildHome([{ ...tv, name: 'Telly' }])],
    homes,
  );
  expect(home.appliances).toEqual([{ ...tv, name: 'Telly', state: tvOnState }]);
});

test('a reload replaces a state from before the server restored a backup', () => {
  const cachedHomes = applyApplianceStates(homes, [tvOnState]);
  expect(reconcileHomes(cachedHomes, homes, cachedHomes)).toEqual(homes);
});

test('a reload keeps the identity of unchanged appliances', () => {
  expect(reconcileHomes(homes, structuredClone(homes), homes)[0].appliances[1]).toBe(fan);
});

test("rows follow the home's room order, skip empty rooms and head shared homes", () => {
  const sharedHome = buildHome([buildAppliance('light')], { id: 'shared', ownerName: 'Relative' });
  expect(createHomeRowsSelector()([...homes, sharedHome])).toMatchObject([
    { name: 'Bedroom' },
    { applianceId: 'fan' },
    { name: 'Living room' },
    { applianceId: 'tv' },
    { ownerName: 'Relative' },
    { name: 'Living room' },
    { applianceId: 'light' },
  ]);
});

test('a state change leaves the rows identical', () => {
  const selectRows = createHomeRowsSelector();
  expect(selectRows(homes)).toBe(selectRows(applyApplianceStates(homes, [tvOnState])));
});

test('a stale history response does not make a settled command pending', () => {
  const acked = buildCommand(tv, powerOn);
  expect(mergeHistory([acked], [{ ...acked, status: 'sent' }])).toEqual([acked]);
});

test('history keeps the newest 20 commands', () => {
  const commands = Array.from({ length: 21 }, (_, index) =>
    buildCommand(tv, powerOn, {
      id: `command${index}`,
      createdAt: new Date(100_000 - index).toISOString(),
    }),
  );
  expect(mergeHistory(commands.slice(1), commands.slice(0, 1))).toEqual(commands.slice(0, 20));
});
