import { DAY_MS, DURATIONS_MS, HOUR_MS, MINUTE_MS, routes, SECOND_MS } from '@hearthbeam/contract';
import { sql } from 'kysely';
import { beforeEach, describe, expect, test } from 'vitest';
import { waitUntil } from '../support/wait-until';
import {
  createSetAction,
  listNotices,
  listScenes,
  listSchedules,
  saveScene,
  saveSchedule,
  setUpIsolatedEnvironment,
  TestHome,
  waitUntilIdle,
} from './test-home';

const environment = setUpIsolatedEnvironment({ LOG_LEVEL: 'silent' });
let home: TestHome;

beforeEach(async () => {
  home = await TestHome.create(environment);
});

function setTemperature(setTempC: number, delaySec = 0) {
  return createSetAction(home.ac, { setTempC }, delaySec);
}

describe('identical times on one appliance', () => {
  test('run once each, in order of creation, across users and replicas', async () => {
    await environment.startReplica();
    const users = [home.owner, await home.addMember()];
    const temperatures = [27, 18, 25, 20, 29, 17, 22, 19];
    for (const [index, tempC] of temperatures.entries()) {
      await saveSchedule(users[index % 2], setTemperature(tempC));
    }

    await home.advanceClock(HOUR_MS);

    expect(home.sentTemperatures).toEqual(temperatures);
  });

  test('keep their order after an edit', async () => {
    const { id } = await saveSchedule(home.owner, setTemperature(20), { timeLocal: '09:00' });
    await saveSchedule(home.owner, setTemperature(22));
    await saveSchedule(home.owner, setTemperature(21), { id });

    await home.advanceClock(HOUR_MS);

    expect(home.sentTemperatures).toEqual([21, 22]);
  });

  test("wait for an older schedule's scene to reach that appliance", async () => {
    const otherHub = await environment.pairHub(home.owner);
    otherHub.ackDelayMs = 100;
    const otherAc = await home.owner.addAppliance(otherHub);
    const actions = [createSetAction(otherAc, { power: true }), setTemperature(21)];
    await saveSchedule(home.owner, await saveScene(home.owner, actions));
    await saveSchedule(await home.addMember(), setTemperature(22));

    await home.advanceClock(HOUR_MS);

    expect(home.sentTemperatures).toEqual([21, 22]);
  });

  test("do not wait for a scene's delayed action", async () => {
    await saveSchedule(home.owner, await saveScene(home.owner, [setTemperature(21, 300)]));
    await saveSchedule(home.owner, setTemperature(22));

    await home.advanceClock(HOUR_MS);

    expect(home.sentTemperatures).toEqual([22]);
  });
});

describe('a scheduled scene', () => {
  test('gives its result to both the scene and the schedule', async () => {
    const offlineHub = await environment.pairHub(home.owner);
    const offlineAc = await home.owner.addAppliance(offlineHub);
    const actions = [createSetAction(offlineAc, { power: true }), setTemperature(21)];
    await saveSchedule(home.owner, await saveScene(home.owner, actions));
    await offlineHub.disconnect();

    await home.advanceClock(30 * MINUTE_MS);
    await home.advanceClock(30 * MINUTE_MS);

    expect(await listSchedules(home.owner)).toMatchObject([{ lastResult: 'partial' }]);
    expect(await listScenes(home.owner)).toMatchObject([{ lastRun: { status: 'partial' } }]);
  });

  test('that its owner stops sends no failure notice', async () => {
    const scene = await saveScene(home.owner, [setTemperature(21, 60)]);
    await saveSchedule(home.owner, scene);
    await home.advanceClock(HOUR_MS);

    await home.owner.call(routes.stopScene, { params: scene });

    expect(await listSchedules(home.owner)).toMatchObject([{ lastResult: 'failed' }]);
    expect(await listNotices(home.owner)).toEqual([]);
  });
});

describe('a failure', () => {
  beforeEach(async () => {
    await saveSchedule(home.owner, setTemperature(21));
  });

  test('on an offline hub is recorded, notified and not retried', async () => {
    await home.takeHubOffline();
    await home.advanceClock(58 * MINUTE_MS);

    await environment.connectHub(home.hub);
    await home.advanceClock(30 * SECOND_MS);

    expect(home.frames).toEqual([]);
    expect(await listSchedules(home.owner)).toMatchObject([
      { enabled: true, lastResult: 'failed' },
    ]);
    expect(await listNotices(home.owner)).toMatchObject([
      {
        topic: 'schedules',
        link: 'schedules',
        title: "“Morning” didn't run",
        body: expect.stringContaining('Hub offline'),
      },
    ]);
  });

  test('of the replica that sent the frame does not send it again', async () => {
    await environment.connectHub(home.hub, await environment.startReplica());
    home.hub.ackMode = 'drop';
    await environment.advanceClock(HOUR_MS);
    await home.waitForFrameCount(1);

    await environment.connectHub(home.hub);
    await environment.replicas.pop()!.close();
    await home.advanceClock(DURATIONS_MS.ackTimeout);

    expect(home.sentTemperatures).toEqual([21]);
    expect(await listSchedules(home.owner)).toMatchObject([{ lastResult: 'failed' }]);
  });

  test('of the database connection during the claim leaves the run to the next tick', async () => {
    await environment.db.transaction().execute(async db => {
      await sql`lock table runs in share mode`.execute(db);
      void environment.advanceClock(HOUR_MS);
      await waitUntil('the blocked claim to be terminated', async () => {
        const { rows } = await sql`
          select pg_terminate_backend(pid) from pg_locks
          where not granted and pg_backend_pid() = any(pg_blocking_pids(pid))
            and pid in (select pid from pg_locks where locktype = 'advisory')
        `.execute(db);
        return rows.length > 0;
      });
    });

    await waitUntilIdle(environment);

    expect(home.sentTemperatures).toEqual([21]);
    expect(await listSchedules(home.owner)).toMatchObject([{ lastResult: 'ok' }]);
  });
});

describe('after the server was down at the minute', () => {
  beforeEach(async () => {
    await saveSchedule(home.owner, setTemperature(21));
  });

  test('a run under two minutes late goes ahead', async () => {
    await home.restartServer(HOUR_MS + 119 * SECOND_MS);

    expect(home.sentTemperatures).toEqual([21]);
    expect(await listSchedules(home.owner)).toMatchObject([{ lastResult: 'ok' }]);
  });

  test('a late run waits for its hub to reconnect', async () => {
    await home.hub.disconnect();
    await environment.restartReplica(HOUR_MS + MINUTE_MS);
    await environment.advanceClock(SECOND_MS);
    await environment.advanceClock(20 * SECOND_MS);

    await environment.connectHub(home.hub);
    await home.advanceClock(SECOND_MS);

    expect(await listSchedules(home.owner)).toMatchObject([{ lastResult: 'ok' }]);
  });

  test('a run two minutes late is recorded as failed and notified', async () => {
    await home.restartServer(HOUR_MS + 2 * MINUTE_MS);

    expect(home.frames).toEqual([]);
    expect(await listSchedules(home.owner)).toMatchObject([
      { enabled: true, lastResult: 'failed' },
    ]);
    expect(await listNotices(home.owner)).toMatchObject([
      { body: expect.stringContaining('Hearthbeam was unavailable') },
    ]);
  });

  test("several missed days give one notice, and today's run goes ahead", async () => {
    await home.restartServer(3 * DAY_MS + HOUR_MS + MINUTE_MS);

    expect(home.sentTemperatures).toEqual([21]);
    expect(await listNotices(home.owner)).toHaveLength(1);
  });
});
