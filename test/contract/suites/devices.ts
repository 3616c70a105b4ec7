import { LIMITS, routes } from '@hearthbeam/contract';
import { expect, test } from 'vitest';
import type { Backend } from '../support/backend';
import { createHome } from '../support/fixtures';
import { createHubIdentity } from '../support/requests';
import { TV_POWER_CODE } from '../support/signals';

export function defineDeviceTests(backend: Backend) {
  test('a new hub is pairing, and a repeated request returns the same hub', async () => {
    const owner = await backend.signIn();
    const body = { ...createHubIdentity(), serial: '00:11:22:33:AB:CD' };
    const hub = await owner.call(routes.createHub, { body });

    expect(hub).toMatchObject({
      serial: '00112233abcd',
      name: 'Hub ABCD',
      room: '',
      status: 'pairing',
      lastSeenAt: null,
    });
    expect(await owner.call(routes.createHub, { body })).toEqual(hub);
  });

  test('pairings count toward the hub limit', async () => {
    const owner = await backend.signIn();
    const createHub = () => owner.call(routes.createHub, { body: createHubIdentity() });
    await Promise.all(Array.from({ length: LIMITS.hubsPerHome }, createHub));

    await expect(createHub()).rejects.toMatchObject({ status: 409, code: 'limit_reached' });
  });

  test('the home lists its new name, its hubs and the rooms in use', async () => {
    const { owner, hub, ac, fan } = await createHome(backend);
    const { homeId } = await owner.call(routes.updateHub, {
      params: hub,
      body: { name: 'Shelf', room: 'Hall' },
    });
    await owner.call(routes.updateHome, { params: { id: homeId }, body: { name: 'Cabin' } });

    expect((await owner.call(routes.listHomes)).homes).toMatchObject([
      {
        name: 'Cabin',
        rooms: ['Living room', 'Hall'],
        hubs: [{ name: 'Shelf', status: 'online' }],
        appliances: [ac, fan],
      },
    ]);
  });

  test("another user's hub is not found", async () => {
    const hub = await backend.pairHub(await backend.signIn());
    const stranger = await backend.signIn();

    await expect(stranger.call(routes.getHub, { params: hub })).rejects.toMatchObject({
      status: 404,
    });
  });

  test('an appliance reports that its hub is offline', async () => {
    const { owner, hub, ac } = await createHome(backend);
    await hub.goOffline();

    expect(await owner.getAppliance(ac)).toMatchObject({ hubStatus: 'offline' });
  });

  test('an offline hub cannot be restarted', async () => {
    const { owner, hub } = await createHome(backend);
    await hub.goOffline();

    await expect(owner.call(routes.restartHub, { params: hub })).rejects.toMatchObject({
      code: 'hub_offline',
      message: 'Hub offline',
    });
  });

  test('deleting a hub deletes its appliances', async () => {
    const { owner, hub } = await createHome(backend);
    await owner.call(routes.deleteHub, { params: hub, query: {} });

    expect((await owner.call(routes.listHomes)).homes).toMatchObject([
      { hubs: [], appliances: [] },
    ]);
  });

  test('deleting a hub can move its appliances instead', async () => {
    const { owner, hub, ac } = await createHome(backend);
    const { id: moveToHubId } = await backend.pairHub(owner);
    await owner.call(routes.deleteHub, { params: hub, query: { moveToHubId } });

    expect(await owner.getAppliance(ac)).toEqual({ ...ac, hubId: moveToHubId });
  });

  test("new appliances start with their type's defaults", async () => {
    const { ac, fan } = await createHome(backend);

    expect(ac).toMatchObject({
      levelCount: null,
      state: { power: false, mode: 'cool', setTempC: 24 },
    });
    expect(fan).toMatchObject({ levelCount: 3, state: { power: false, mode: null, level: 1 } });
  });

  test('a code set of another type is refused', async () => {
    const { owner, hub, ac } = await createHome(backend);
    const body = {
      hubId: hub.id,
      name: 'TV',
      room: 'Hall',
      type: 'tv',
      codeSetId: ac.codeSetId,
    } as const;

    await expect(owner.call(routes.createAppliance, { body })).rejects.toMatchObject({
      code: 'invalid_input',
      field: 'codeSetId',
    });
  });

  test('reducing the number of steps clamps the level', async () => {
    const { owner, hub } = await createHome(backend);
    const light = await owner.addAppliance(hub, { type: 'light' });

    expect(
      await owner.call(routes.updateAppliance, { params: light, body: { levelCount: 2 } }),
    ).toMatchObject({ levelCount: 2, state: { level: 2, version: light.state.version + 1 } });
  });

  test("a learned key's role is a capability until the key is deleted", async () => {
    const { owner, fan } = await createHome(backend);
    const { learnedKeys, capabilities } = await owner.call(routes.createLearnedKey, {
      params: fan,
      body: { label: 'Quiet', irCode: TV_POWER_CODE, role: 'mute' },
    });
    expect(capabilities.keys).toContain('mute');

    const params = { id: fan.id, keyId: learnedKeys[0].id };
    expect(await owner.call(routes.deleteLearnedKey, { params })).toEqual(fan);
  });

  test('assigning a role takes it from the learned key that had it', async () => {
    const { owner, fan } = await createHome(backend);
    const addKey = (label: string, role: 'mute' | null) =>
      owner.call(routes.createLearnedKey, {
        params: fan,
        body: { label, role, irCode: TV_POWER_CODE },
      });
    await addKey('First', 'mute');
    const { learnedKeys } = await addKey('Second', null);

    const updatedFan = await owner.call(routes.updateLearnedKey, {
      params: { id: fan.id, keyId: learnedKeys[1].id },
      body: { role: 'mute' },
    });

    expect(updatedFan.learnedKeys.map(key => key.role)).toEqual([null, 'mute']);
  });
}
