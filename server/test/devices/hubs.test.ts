import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { MINUTE_MS, routes, SECOND_MS } from '@hearthbeam/contract';
import { describe, expect, test } from 'vitest';
import { SimulatedHub } from '../../../dev/hub/simulated-hub';
import { setUpEnvironment } from '../support/test-environment';
import { createHome, disconnectHub, POWER_ON } from './fixtures';

const environment = setUpEnvironment();

function startPairing(user, fingerprint = randomBytes(16).toString('hex')) {
  return user.call(routes.createHub, { body: { serial: 'A0:B1:C2:D3:E4:F5', fingerprint } });
}

describe('pairing', () => {
  test("ends with the hub's first heartbeat", async () => {
    const { owner, hub } = await createHome(environment);
    expect(await owner.call(routes.getHub, { params: hub })).toMatchObject({
      status: 'online',
      firmware: '1.0.0',
      lastSeenAt: environment.clock.now().toISOString(),
    });
  });

  test('reuses an unfinished pairing of the same hub', async () => {
    const owner = await environment.signIn();
    const { fingerprint } = new SimulatedHub();
    expect(await startPairing(owner, fingerprint)).toEqual(await startPairing(owner, fingerprint));
  });

  test('counts toward the 20 hubs, also under concurrent requests', async () => {
    const owner = await environment.signIn();
    const results = await Promise.allSettled(Array.from({ length: 23 }, () => startPairing(owner)));
    expect(results.flatMap(result => result.reason?.code ?? [])).toEqual(
      Array(3).fill('limit_reached'),
    );
  });

  test('expires after 15 minutes', async () => {
    const owner = await environment.signIn();
    const hub = new SimulatedHub();
    const params = await startPairing(owner, hub.fingerprint);
    await environment.advanceClock(15 * MINUTE_MS - 1);
    expect((await owner.call(routes.getHub, { params })).status).toBe('pairing');

    environment.clock.nowMs += 1;
    await expect(environment.connectHub(Object.assign(hub, { id: params.id }))).rejects.toThrow(
      'Not authorized',
    );
    await environment.clock.tick();
    await expect(owner.call(routes.getHub, { params })).rejects.toMatchObject({ status: 404 });
  });

  test('must end before the hub takes appliances', async () => {
    const owner = await environment.signIn();
    const hub = await startPairing(owner);
    await expect(owner.addAppliance(hub)).rejects.toMatchObject({ code: 'conflict' });
  });
});

test('a hub is offline 120 s after its last heartbeat, and online with its next', async () => {
  const { owner, hub, appliance } = await createHome(environment);
  const member = await environment.signIn();
  await owner.shareWith(member, [appliance]);
  const { events } = await member.connectLive();
  await hub.disconnect();
  await environment.advanceClock(119 * SECOND_MS);
  expect((await member.getAppliance(appliance)).hubStatus).toBe('online');
  await environment.advanceClock(SECOND_MS);
  expect((await member.getAppliance(appliance)).hubStatus).toBe('offline');
  await environment.connectHub(hub);
  await expect
    .poll(() => events)
    .toEqual([
      { type: 'hubStatus', hubId: hub.id, status: 'offline' },
      { type: 'hubStatus', hubId: hub.id, status: 'online' },
    ]);
});

test("the server's own downtime does not mark a hub offline before it can reconnect", async () => {
  const { owner, hub } = await createHome(environment);
  await hub.disconnect();
  await environment.restartReplica(3 * MINUTE_MS);
  await environment.clock.tick();
  expect((await owner.call(routes.getHub, { params: hub })).status).toBe('online');
  await environment.advanceClock(30 * SECOND_MS);
  expect((await owner.call(routes.getHub, { params: hub })).status).toBe('offline');
});

test('a hub can be renamed and moved', async () => {
  const { owner, hub } = await createHome(environment);
  await owner.call(routes.updateHub, { params: hub, body: { name: ' Shelf ', room: 'Hall' } });
  expect((await owner.call(routes.listHomes)).homes).toMatchObject([
    { rooms: ['Living room', 'Hall'], hubs: [{ name: 'Shelf', room: 'Hall' }] },
  ]);
});

describe('restarting', () => {
  test('reboots the hub, which then obeys deadlines in its new uptime', async () => {
    const { owner, hub, appliance } = await createHome(environment);
    await environment.advanceClock(MINUTE_MS);
    await Promise.all([once(hub, 'restart'), owner.call(routes.restartHub, { params: hub })]);
    await disconnectHub(environment, hub);
    await environment.connectHub(hub);
    expect((await owner.runCommand(appliance, POWER_ON)).status).toBe('acked');
  });

  test('is refused while the hub is disconnected', async () => {
    const { owner, hub } = await createHome(environment);
    await disconnectHub(environment, hub);
    await expect(owner.call(routes.restartHub, { params: hub })).rejects.toMatchObject({
      code: 'hub_offline',
    });
  });

  test('fails after 10 s without an ack', async () => {
    const { owner, hub } = await createHome(environment);
    hub.ackMode = 'drop';
    const result = owner.call(routes.restartHub, { params: hub }).catch(error => error);
    await once(hub, 'restart');
    environment.clock.nowMs += 10 * SECOND_MS;
    await environment.clock.tick();
    expect(await result).toMatchObject({ code: 'hub_failed', message: "Hub didn't respond" });
  });
});

describe('removing a hub', () => {
  test('resets it and locks it out', async () => {
    const { owner, hub } = await createHome(environment);
    await Promise.all([once(hub, 'reset'), owner.call(routes.deleteHub, { params: hub })]);
    await expect(environment.connectHub(hub)).rejects.toThrow('Not authorized');
  });

  test('deletes its appliances', async () => {
    const { owner, hub } = await createHome(environment);
    await owner.call(routes.deleteHub, { params: hub });
    const { homes } = await owner.call(routes.listHomes);
    expect(homes).toMatchObject([{ rooms: [], hubs: [], appliances: [] }]);
  });

  test('can move its appliances, with their history, to another hub', async () => {
    const { owner, hub, appliance } = await createHome(environment);
    const otherHub = await environment.pairHub(owner);
    await owner.runCommand(appliance, POWER_ON);
    await owner.call(routes.deleteHub, { params: hub, query: { moveToHubId: otherHub.id } });
    await owner.runCommand(appliance, POWER_ON);
    expect(otherHub.transmissions).toHaveLength(1);
    const { commands } = await owner.call(routes.listApplianceHistory, { params: appliance });
    expect(commands).toHaveLength(2);
  });

  test('refuses to move the appliances to the hub that is being removed', async () => {
    const { owner, hub, appliance } = await createHome(environment);
    await expect(
      owner.call(routes.deleteHub, { params: hub, query: { moveToHubId: hub.id } }),
    ).rejects.toMatchObject({ field: 'moveToHubId' });
    expect(await owner.getAppliance(appliance)).toEqual(appliance);
  });
});
