import { DURATIONS_MS, HOUR_MS, MINUTE_MS, routes, SECOND_MS } from '@hearthbeam/contract';
import { beforeEach, describe, expect, test } from 'vitest';
import { RETRY_INTERVAL_MS } from '../../src/missions/command-results';
import { listNotices, setUpIsolatedEnvironment, type TestHome } from '../automation/test-home';
import { announceEvent, createOptedInHome, getParticipation, startEvent } from './test-missions';

const environment = setUpIsolatedEnvironment();
let home: TestHome;

beforeEach(async () => {
  home = await createOptedInHome(environment);
});

/** The hub transmits the frame that is due at `time`, and its command then times out. */
async function loseAckAt(time: Date) {
  const frameCount = home.frames.length;
  home.hub.ackMode = 'drop';
  await environment.advanceClockTo(time);
  await home.waitForFrameCount(frameCount + 1);
  home.hub.ackMode = 'send';
  await home.advanceClock(DURATIONS_MS.ackTimeout);
}

async function listRestoreNotices() {
  return (await listNotices(home.owner)).filter(notice => notice.title.includes('restore'));
}

describe('at the start', () => {
  test('a unit on an offline hub is skipped, even if the hub returns', async () => {
    await home.takeHubOffline();
    const { endAt } = await startEvent(home);

    await environment.connectHub(home.hub);
    await home.advanceClock(MINUTE_MS);
    await home.advanceClockTo(endAt);

    expect(home.frames).toEqual([]);
    expect(await getParticipation(home.owner)).toMatchObject({
      achieved: false,
      reason: 'hub_offline',
    });
  });

  test('an adjustment whose ack is lost does not count, and is still restored', async () => {
    const { startAt, endAt } = await announceEvent(environment);
    await loseAckAt(startAt);

    await home.advanceClockTo(endAt);

    expect(home.sentTemperatures).toEqual([26, 24]);
    expect(await getParticipation(home.owner)).toMatchObject({
      achieved: false,
      reason: 'hub_offline',
    });
  });

  test('an adjustment whose ack is lost needs no restore once a person has set the unit', async () => {
    const { startAt, endAt } = await announceEvent(environment);
    await loseAckAt(startAt);

    await home.setAc({ setTempC: 21 });
    await home.advanceClockTo(endAt);

    expect(home.sentTemperatures).toEqual([26, 21]);
  });
});

describe('a restore', () => {
  let endAt: Date;

  beforeEach(async () => {
    ({ endAt } = await startEvent(home));
  });

  test('whose ack is lost is issued again as a new command', async () => {
    await loseAckAt(endAt);

    await home.advanceClock(RETRY_INTERVAL_MS);
    await home.advanceClock(RETRY_INTERVAL_MS);

    const { commands } = await home.owner.call(routes.listApplianceHistory, { params: home.ac });
    expect(commands.map(command => command.status)).toEqual(['acked', 'failed', 'acked']);
    expect(home.sentTemperatures).toEqual([26, 24, 24]);
  });

  test('is not issued again once a person has changed the unit', async () => {
    await loseAckAt(endAt);

    await home.setAc({ setTempC: 21 });
    await home.advanceClock(RETRY_INTERVAL_MS);

    expect(home.sentTemperatures).toEqual([26, 24, 21]);
    expect(await getParticipation(home.owner)).toMatchObject({ achieved: true });
  });

  test('is sent when an offline hub returns within the hour', async () => {
    await home.takeHubOffline();
    await home.advanceClockTo(endAt);
    await home.advanceClock(59 * MINUTE_MS);

    await environment.connectHub(home.hub);
    await home.advanceClock(RETRY_INTERVAL_MS);

    expect(home.sentTemperatures).toEqual([26, 24]);
    expect(await listRestoreNotices()).toEqual([]);
  });

  test('is abandoned after an hour, and the owner is told', async () => {
    await home.takeHubOffline();
    await home.advanceClockTo(endAt);
    await home.advanceClock(HOUR_MS);

    await environment.connectHub(home.hub);
    await home.advanceClock(RETRY_INTERVAL_MS);

    expect(home.sentTemperatures).toEqual([26]);
    expect(await home.getState()).toMatchObject({
      setTempC: 26,
      modeTemps: { cool: 26 },
      mission: null,
    });
    expect(await listRestoreNotices()).toMatchObject([
      {
        topic: 'missions',
        title: "Couldn't restore Bedroom",
        body: expect.stringContaining('24\u00a0°C'),
      },
    ]);
  });

  test('of a unit that is off needs no hub', async () => {
    await home.setAc({ power: false });
    await home.takeHubOffline();

    await home.advanceClockTo(endAt);
    expect(await home.getState()).toMatchObject({ power: false, setTempC: 24, mission: null });

    await home.advanceClock(HOUR_MS);
    expect(await listRestoreNotices()).toEqual([]);
  });
});

describe('a restart', () => {
  test('during the event does not apply the offset twice', async () => {
    const { endAt } = await startEvent(home);

    await home.restartServer();
    await home.advanceClockTo(endAt);

    expect(home.sentTemperatures).toEqual([26, 24]);
  });

  test('hours after the end still restores', async () => {
    await startEvent(home);

    await home.restartServer(5 * HOUR_MS);

    expect(home.sentTemperatures).toEqual([26, 24]);
    expect(await getParticipation(home.owner)).toMatchObject({ achieved: true });
  });

  test('after the start joins the event once the hub has reconnected', async () => {
    await announceEvent(environment);
    await home.hub.disconnect();
    await environment.restartReplica(30 * MINUTE_MS);
    await environment.advanceClock(SECOND_MS);
    await environment.advanceClock(20 * SECOND_MS);

    await environment.connectHub(home.hub);
    await home.advanceClock(SECOND_MS);

    expect(home.sentTemperatures).toEqual([26]);
  });

  test('after the whole event sends nothing, and the result says why', async () => {
    await announceEvent(environment);
    await home.advanceClock(SECOND_MS);

    await home.restartServer(2 * HOUR_MS);

    expect(home.frames).toEqual([]);
    expect(await getParticipation(home.owner)).toMatchObject({ achieved: false, reason: 'missed' });
  });
});

test('two replicas adjust and restore each unit once', async () => {
  await environment.connectHub(home.hub, await environment.startReplica());

  await home.advanceClockTo((await startEvent(home)).endAt);

  const { commands } = await home.owner.call(routes.listApplianceHistory, { params: home.ac });
  expect(commands).toHaveLength(2);
  expect(home.sentTemperatures).toEqual([26, 24]);
});
