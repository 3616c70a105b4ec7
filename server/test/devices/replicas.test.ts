import { once } from 'node:events';
import { routes, SECOND_MS } from '@hearthbeam/contract';
import { sql } from 'kysely';
import { beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { getDatabaseUrl } from '../../../dev/database';
import { SimulatedHub } from '../../../dev/hub/simulated-hub';
import { connectDatabase } from '../../src/db/database';
import { setUpEnvironment } from '../support/test-environment';
import { TestUser } from '../support/test-user';
import { waitUntil } from '../support/wait-until';
import {
  createHome,
  postTargets,
  postWithHeldAck,
  POWER_OFF,
  POWER_ON,
  RC5_TV,
  TOGGLE_TV,
  VOLUME_UP,
  waitForFrames,
} from './fixtures';

const environment = setUpEnvironment({ settings: { LOG_LEVEL: 'silent' } });
const { replicas } = environment;
beforeAll(() => environment.startReplica());

test('a command accepted by one replica reaches a hub on the other, and its event comes back', async () => {
  const { owner, appliance } = await createHome(environment, {}, replicas[1]);
  const { events } = await owner.connectLive();
  const { id } = await owner.postCommand(appliance, POWER_ON);
  const event = await waitUntil('the event', () => events.find(({ type }) => type === 'command'));
  expect(event.command).toMatchObject({ id, status: 'acked', resultState: { power: true } });
});

test('requests repeated on both replicas at once are each transmitted once', async () => {
  const { owner, hub, appliance } = await createHome(environment, TOGGLE_TV);
  const phones = replicas.map(({ apiUrl }) => new TestUser(apiUrl, owner));
  await Promise.all(
    ['a', 'b', 'c', 'd', 'e'].flatMap(clientId =>
      phones.map(phone => postTargets(phone, [[appliance, VOLUME_UP]], clientId)),
    ),
  );
  await owner.runCommand(appliance, POWER_OFF);
  expect(hub.transmissions).toHaveLength(5);
});

test('toggle bits keep alternating when a hub moves between replicas', async () => {
  const { owner, hub, appliance } = await createHome(environment, RC5_TV);
  for (const replica of [replicas[1], replicas[0], replicas[1]]) {
    await environment.connectHub(hub, replica);
    await owner.runCommand(appliance, VOLUME_UP);
  }
  const [first, second, third] = hub.transmissions.map(({ us }) => us);
  expect(second).not.toEqual(first);
  expect(third).toEqual(first);
});

test('an older connection is sent nothing, and is closed at its next heartbeat', async () => {
  const { owner, hub: olderHub, appliance } = await createHome(environment);
  const newerHub = Object.assign(new SimulatedHub({ secret: olderHub.secret }), {
    id: olderHub.id,
  });
  onTestFinished(() => newerHub.disconnect());
  await environment.connectHub(newerHub, replicas[1]);
  await owner.runCommand(appliance, POWER_ON);
  expect([olderHub, newerHub].map(hub => hub.transmissions.length)).toEqual([0, 1]);
  olderHub.sendHeartbeat();
  await waitUntil('the older connection to close', () => !olderHub.isConnected);
});

test.each([
  ['restartHub', 'restart'],
  ['deleteHub', 'reset'],
])('%s reaches a hub on the other replica', async (routeName, eventName) => {
  const { owner, hub } = await createHome(environment, {}, replicas[1]);
  const event = once(hub, eventName);
  await owner.call(routes[routeName], { params: hub });
  await expect(event).resolves.toEqual([]);
});

test('a replica that shuts down stores the ack in flight and leaves the queue to the other', async () => {
  const { owner, hub, appliance } = await createHome(environment, {}, replicas[1]);
  hub.ackDelayMs = SECOND_MS;
  const [first, second] = await postTargets(owner, [
    [appliance, POWER_ON],
    [appliance, POWER_OFF],
  ]);
  const getStatus = async () => (await owner.call(routes.getCommand, { params: first })).status;
  await waitUntil('the first command to be sent', async () => (await getStatus()) !== 'queued');
  await environment.restartReplica();
  expect(await getStatus()).toBe('acked');
  hub.ackDelayMs = 0;
  await environment.connectHub(hub, replicas[0]);
  expect((await owner.waitForResult(second)).status).toBe('acked');
});

describe('during a database outage', () => {
  async function runWithoutDatabase(work) {
    const { db } = connectDatabase(getDatabaseUrl('postgres'), () => undefined);
    const name = new URL(environment.databaseUrl).pathname.slice(1);
    await sql`alter database ${sql.id(name)} allow_connections false`.execute(db);
    try {
      await waitUntil('every connection to end', async () => {
        const { rows } = await sql`
          select pg_terminate_backend(pid) from pg_stat_activity where datname = ${name}
        `.execute(db);
        return rows.length === 0;
      });
      await work();
    } finally {
      await sql`alter database ${sql.id(name)} allow_connections true`.execute(db);
      await db.destroy();
    }
  }

  test('new commands are refused, while acks and queued commands survive', async () => {
    const home = await createHome(environment, {}, replicas[1]);
    const { owner, hub, appliance } = home;
    const sent = await postWithHeldAck(home, POWER_ON);
    const queued = await owner.postCommand(appliance, POWER_OFF);
    await runWithoutDatabase(async () => {
      hub.releaseHeldAcks();
      hub.sendHeartbeat();
      await expect(owner.postCommand(appliance, POWER_ON)).rejects.toMatchObject({ status: 503 });
    });
    await waitForFrames(hub, 2);
    expect((await owner.waitForResult(sent)).status).toBe('acked');
    expect((await owner.waitForResult(queued)).status).toBe('acked');
    expect((await owner.runCommand(appliance, POWER_ON)).status).toBe('acked');
    expect(hub.transmissions).toHaveLength(3);
  });

  test('a hub is told that the server is unavailable, not that it is locked out', async () => {
    const { hub } = await createHome(environment);
    await runWithoutDatabase(() =>
      expect(environment.connectHub(hub)).rejects.toThrow('Server unavailable'),
    );
  });
});
