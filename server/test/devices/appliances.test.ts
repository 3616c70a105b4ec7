import { routes } from '@hearthbeam/contract';
import { describe, expect, test } from 'vitest';
import { setUpEnvironment } from '../support/test-environment';
import { createHome, DISCRETE_LIGHT, POWER_ON, TOGGLE_TV } from './fixtures';

const environment = setUpEnvironment();
const POWER_KEY = { label: 'Power', irCode: '3000 1000 500 700 500 1400 500', role: 'power' };
const LEARNED_APPLIANCE = { type: 'other', codeSetId: null, learnedKeys: [POWER_KEY] };

test.each([
  ['a key set for an air conditioner', { codeSetId: TOGGLE_TV.codeSetId }],
  ['an air-conditioner set for a TV', { type: 'tv', codeSetId: 'ac:gree:09082050002000d0' }],
  ['an unknown code set', { codeSetId: 'ac:unknown' }],
])('%s is refused', async (_title, options) => {
  await expect(createHome(environment, options)).rejects.toMatchObject({ field: 'codeSetId' });
});

test('a hub takes 50 appliances, whether they are added or moved concurrently', async () => {
  const { owner, appliance } = await createHome(environment);
  const hub = await environment.pairHub(owner);
  const results = await Promise.allSettled([
    ...Array.from({ length: 51 }, () => owner.addAppliance(hub)),
    owner.call(routes.updateAppliance, { params: appliance, body: { hubId: hub.id } }),
  ]);
  expect(results.flatMap(result => result.reason?.code ?? [])).toEqual(
    Array(2).fill('limit_reached'),
  );
});

test('an appliance moved to another hub keeps its learned keys and shares', async () => {
  const { owner, hub, appliance } = await createHome(environment, LEARNED_APPLIANCE);
  const member = await environment.signIn();
  await owner.shareWith(member, [appliance]);
  const otherHub = await environment.pairHub(owner);
  await owner.call(routes.updateAppliance, { params: appliance, body: { hubId: otherHub.id } });
  await member.runCommand(appliance, POWER_ON);
  expect([hub, otherHub].map(({ transmissions }) => transmissions.length)).toEqual([0, 1]);
});

test('lowering the number of steps clamps the current level', async () => {
  const { owner, appliance } = await createHome(environment, DISCRETE_LIGHT);
  expect(
    await owner.call(routes.updateAppliance, { params: appliance, body: { levelCount: 3 } }),
  ).toMatchObject({ levelCount: 3, state: { level: 3, version: 2 } });
});

test('a type without levels refuses a number of steps', async () => {
  const { owner, appliance } = await createHome(environment, TOGGLE_TV);
  await expect(
    owner.call(routes.updateAppliance, { params: appliance, body: { levelCount: 3 } }),
  ).rejects.toMatchObject({ field: 'levelCount' });
});

test('an empty update changes nothing', async () => {
  const { owner, appliance } = await createHome(environment);
  expect(await owner.call(routes.updateAppliance, { params: appliance, body: {} })).toEqual(
    appliance,
  );
});

describe('deleting a shared appliance', () => {
  async function createSharedHome() {
    const { owner, appliance } = await createHome(environment);
    const member = await environment.signIn();
    await owner.shareWith(member, [appliance]);
    return { owner, member, appliance };
  }

  test('names its members beforehand', async () => {
    const { owner, member, appliance } = await createSharedHome();
    const dependents = await owner.call(routes.getApplianceDependents, { params: appliance });
    expect(dependents.memberEmails).toEqual([member.user.email]);
  });

  test("takes it off the member's Home at once", async () => {
    const { owner, member, appliance } = await createSharedHome();
    const { events } = await member.connectLive();
    await owner.call(routes.deleteAppliance, { params: appliance });
    await expect.poll(() => events).toContainEqual({ type: 'invalidate', resource: 'homes' });
    expect((await member.call(routes.listHomes)).homes).toHaveLength(1);
  });
});

describe('rooms', () => {
  async function listRooms(user) {
    return (await user.call(routes.listHomes)).homes[0].rooms;
  }

  test('match without regard to case or spacing', async () => {
    const { owner, hub } = await createHome(environment, { room: 'Küche oben' });
    await owner.addAppliance(hub, { room: ' KÜCHE  OBEN' });
    await owner.call(routes.updateHub, { params: hub, body: { room: 'küche oben' } });
    expect(await listRooms(owner)).toEqual(['Küche oben']);
  });

  test.each(['Bedroom', 'Living Room'])(
    'are replaced when their only occupant moves to "%s"',
    async room => {
      const { owner, appliance } = await createHome(environment);
      await owner.call(routes.updateAppliance, { params: appliance, body: { room } });
      expect(await listRooms(owner)).toEqual([room]);
    },
  );
});

describe('learned keys', () => {
  test('a new key takes its role from the key that had it', async () => {
    const { owner, appliance } = await createHome(environment, LEARNED_APPLIANCE);
    const updated = await owner.call(routes.createLearnedKey, {
      params: appliance,
      body: POWER_KEY,
    });
    expect(updated.learnedKeys.map(key => key.role)).toEqual([null, 'power']);
  });

  test('renaming a key keeps its role', async () => {
    const { owner, appliance } = await createHome(environment, LEARNED_APPLIANCE);
    const params = { id: appliance.id, keyId: appliance.learnedKeys[0].id };
    expect(
      await owner.call(routes.updateLearnedKey, { params, body: { label: 'On' } }),
    ).toMatchObject({
      learnedKeys: [{ label: 'On' }],
      capabilities: { keys: ['power'] },
    });
  });

  test('removing a key removes its capability', async () => {
    const { owner, appliance } = await createHome(environment, LEARNED_APPLIANCE);
    const params = { id: appliance.id, keyId: appliance.learnedKeys[0].id };
    expect(await owner.call(routes.deleteLearnedKey, { params })).toMatchObject({
      learnedKeys: [],
      capabilities: { keys: [] },
    });
  });

  test('an unreadable code is refused', async () => {
    const learnedKeys = [{ ...POWER_KEY, irCode: 'power\u0000' }];
    await expect(createHome(environment, { learnedKeys })).rejects.toMatchObject({
      field: 'irCode',
    });
  });

  test('the 51st key is refused', async () => {
    const learnedKeys = Array(50).fill(POWER_KEY);
    const { owner, appliance } = await createHome(environment, { learnedKeys });
    await expect(
      owner.call(routes.createLearnedKey, { params: appliance, body: POWER_KEY }),
    ).rejects.toMatchObject({ code: 'limit_reached' });
  });
});
