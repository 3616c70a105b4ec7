import { DAY_MS, MINUTE_MS, routes, SECOND_MS } from '@hearthbeam/contract';
import { describe, expect, test } from 'vitest';
import { setUpEnvironment } from '../support/test-environment';
import { waitUntil } from '../support/wait-until';
import {
  createHome,
  createSetAction,
  CYCLING_FAN,
  decodeFrames,
  disconnectHub,
  postTargets,
  postWithHeldAck,
  POWER_OFF,
  POWER_ON,
  TOGGLE_TV,
  VOLUME_UP,
  waitForFrames,
} from './fixtures';

const environment = setUpEnvironment();
const NO_RESPONSE = { status: 'failed', error: "Hub didn't respond" };

describe('one hub', () => {
  test('transmits 50 targets in order, with a pause between frames', async () => {
    const { owner, hub, appliance } = await createHome(environment, { power: true });
    hub.ackDelayMs = 2;
    const temperatures = Array.from({ length: 50 }, (_, index) => 16 + ((index * 7) % 15));
    const commands = await postTargets(
      owner,
      temperatures.map(setTempC => [appliance, createSetAction({ setTempC })]),
    );
    await waitForFrames(hub, 50);
    const results = await Promise.all(commands.map(command => owner.waitForResult(command)));

    expect(results.map(result => result.status)).toEqual(Array(50).fill('acked'));
    expect(decodeFrames(hub, appliance).map(state => state.setTempC)).toEqual(temperatures);
    const pausesMs = hub.transmissions
      .slice(1)
      .map((frame, index) => frame.startedAt - hub.transmissions[index].endedAt);
    expect(Math.min(...pausesMs)).toBeGreaterThan(60);
  });

  test('does not hold up another hub', async () => {
    const home = await createHome(environment);
    const otherAppliance = await home.owner.addAppliance(await environment.pairHub(home.owner));
    await postWithHeldAck(home, POWER_ON);
    expect((await home.owner.runCommand(otherAppliance, POWER_ON)).status).toBe('acked');
  });
});

describe('timeouts', () => {
  test('a missed ack fails the command and those behind it after 10 s', async () => {
    const home = await createHome(environment);
    const { owner, hub, appliance } = home;
    const sent = await postWithHeldAck(home, POWER_ON);
    const queued = await owner.postCommand(appliance, POWER_ON);
    await environment.advanceClock(9999);
    expect((await owner.call(routes.getCommand, { params: sent })).status).toBe('sent');

    await environment.advanceClock(1);
    expect(await owner.waitForResult(sent)).toMatchObject(NO_RESPONSE);
    expect(await owner.waitForResult(queued)).toMatchObject(NO_RESPONSE);
    expect(hub.transmissions).toHaveLength(1);
    expect((await owner.getAppliance(appliance)).state).toEqual(appliance.state);
  });

  test('the 10 s count from sending, so a queue that moves does not time out', async () => {
    const { owner, hub, appliance } = await createHome(environment, TOGGLE_TV);
    hub.ackMode = 'hold';
    const commands = await postTargets(owner, Array(3).fill([appliance, VOLUME_UP]));
    for (const frameCount of [1, 2, 3]) {
      await waitForFrames(hub, frameCount);
      await environment.advanceClock(6 * SECOND_MS);
      hub.releaseHeldAcks();
    }
    expect((await owner.waitForResult(commands[2])).status).toBe('acked');
  });

  test('a command that has been queued for five minutes fails', async () => {
    const home = await createHome(environment, TOGGLE_TV);
    await postWithHeldAck(home, VOLUME_UP);
    const queued = await home.owner.postCommand(home.appliance, VOLUME_UP);
    await environment.db
      .updateTable('commands')
      .set({ createdAt: new Date(environment.clock.nowMs - 5 * MINUTE_MS) })
      .where('id', '=', queued.id)
      .execute();
    await environment.clock.tick();
    expect(await home.owner.waitForResult(queued)).toMatchObject(NO_RESPONSE);
  });

  test('a command is delivered when the link returns within the timeout', async () => {
    const { owner, hub, appliance } = await createHome(environment);
    await disconnectHub(environment, hub);
    const command = await owner.postCommand(appliance, POWER_ON);
    await environment.advanceClock(5 * SECOND_MS);
    await environment.connectHub(hub);
    expect((await owner.waitForResult(command)).status).toBe('acked');
  });

  test.each([
    ['while the server runs', () => environment.advanceClock(11 * SECOND_MS)],
    ['across a server restart', () => environment.restartReplica(11 * SECOND_MS)],
  ])(
    'a command is never sent once the link has been down for 11 s %s',
    async (_title, passTime) => {
      const { owner, hub, appliance } = await createHome(environment, TOGGLE_TV);
      await disconnectHub(environment, hub);
      const command = await owner.postCommand(appliance, POWER_ON);
      await passTime();
      await environment.connectHub(hub);
      expect(await owner.waitForResult(command)).toMatchObject(NO_RESPONSE);
      await owner.runCommand(appliance, VOLUME_UP);
      expect(decodeFrames(hub, appliance)).toEqual(['volumeUp']);
    },
  );

  test('a sent command is not repeated on a new connection, which can still ack it', async () => {
    const home = await createHome(environment);
    const command = await postWithHeldAck(home, POWER_ON);
    await disconnectHub(environment, home.hub);
    await environment.restartReplica();
    await environment.connectHub(home.hub);
    home.hub.releaseHeldAcks();
    expect((await home.owner.waitForResult(command)).resultState.power).toBe(true);
    expect(home.hub.transmissions).toHaveLength(1);
  });
});

describe('a late ack', () => {
  async function failByTimeout(home, action) {
    const command = await postWithHeldAck(home, action);
    await environment.advanceClock(10 * SECOND_MS);
    return command;
  }

  function waitForCorrection({ owner }, params) {
    return waitUntil('the late ack to be stored', async () => {
      const command = await owner.call(routes.getCommand, { params });
      return command.resultState && command;
    });
  }

  test('corrects the state on every phone and leaves the command failed', async () => {
    const home = await createHome(environment);
    const command = await failByTimeout(home, POWER_ON);
    const { events } = await home.owner.connectLive();
    home.hub.releaseHeldAcks();
    expect(await waitForCorrection(home, command)).toMatchObject(NO_RESPONSE);
    expect((await home.owner.getAppliance(home.appliance)).state.power).toBe(true);
    await expect.poll(() => events).toMatchObject([{ type: 'state', state: { power: true } }]);
  });

  test('does not undo a later command', async () => {
    const home = await createHome(environment, { power: true });
    const { owner, hub, appliance } = home;
    const tv = await owner.addAppliance(hub, TOGGLE_TV);
    await failByTimeout(home, createSetAction({ setTempC: 20 }));
    await owner.runCommand(appliance, createSetAction({ setTempC: 26 }));
    const lastHeldCommand = await failByTimeout({ ...home, appliance: tv }, POWER_ON);
    hub.releaseHeldAcks();
    await waitForCorrection(home, lastHeldCommand);
    expect((await owner.getAppliance(appliance)).state.setTempC).toBe(26);
  });

  test('still corrects the state after a later key that changes no setting', async () => {
    const home = await createHome(environment, TOGGLE_TV);
    const command = await failByTimeout(home, POWER_ON);
    await home.owner.runCommand(home.appliance, VOLUME_UP);
    home.hub.releaseHeldAcks();
    expect((await waitForCorrection(home, command)).resultState.power).toBe(true);
  });

  test('counts only the presses that were transmitted', async () => {
    const home = await createHome(environment, CYCLING_FAN);
    const command = await failByTimeout(home, createSetAction({ level: 3 }));
    home.hub.releaseHeldAcks();
    const { resultState } = await waitForCorrection(home, command);
    expect(resultState).toMatchObject({ power: true, level: 1 });
  });

  test('combines with a toggle that is already in flight', async () => {
    const home = await createHome(environment, TOGGLE_TV);
    await failByTimeout(home, POWER_ON);
    home.hub.ackDelayMs = 1000;
    const retry = await home.owner.postCommand(home.appliance, POWER_ON);
    home.hub.releaseHeldAcks();
    expect((await home.owner.waitForResult(retry)).resultState.power).toBe(false);
    expect(decodeFrames(home.hub, home.appliance)).toEqual(['power', 'power']);
  });
});

describe('a request', () => {
  test('repeated with one client id returns the same commands and transmits once', async () => {
    const { owner, hub, appliance } = await createHome(environment, TOGGLE_TV);
    const targets = [
      [appliance, VOLUME_UP],
      [{ id: 'unknown' }, VOLUME_UP],
    ];
    const responses = await Promise.all([1, 2, 3].map(() => postTargets(owner, targets, 'tap')));
    await owner.runCommand(appliance, POWER_OFF);
    responses.push(await postTargets(owner, targets, 'tap'));
    expect(new Set(responses.flat().map(command => command.id)).size).toBe(2);
    expect(hub.transmissions).toHaveLength(1);
  });

  test("is independent of another user's client id", async () => {
    const homes = [await createHome(environment), await createHome(environment)];
    for (const { owner, appliance } of homes) {
      const [command] = await postTargets(owner, [[appliance, POWER_ON]], 'shared-id');
      expect(await owner.waitForResult(command)).toMatchObject({ applianceId: appliance.id });
    }
  });

  test('lists offline and inaccessible targets as failures, and sends the rest', async () => {
    const { owner, appliance } = await createHome(environment);
    const stranger = await createHome(environment);
    const offlineHub = await environment.pairHub(owner);
    const offlineAppliance = await owner.addAppliance(offlineHub);
    await offlineHub.disconnect();
    await environment.advanceClock(2 * MINUTE_MS);
    const commands = await postTargets(
      owner,
      [offlineAppliance, stranger.appliance, appliance].map(target => [target, POWER_ON]),
    );

    expect(await owner.waitForResult(commands[0])).toMatchObject({ error: 'Hub offline' });
    expect(commands[1]).toMatchObject({ status: 'failed', error: 'No longer available to you' });
    expect(await owner.waitForResult(commands[2])).toMatchObject({ status: 'acked' });
    const history = await stranger.owner.call(routes.listApplianceHistory, {
      params: stranger.appliance,
    });
    expect(history.commands).toEqual([]);
  });

  test('is refused past 6,000 targets in ten seconds', async () => {
    const user = await environment.signIn();
    const targets = Array(2000).fill([{ id: 'unknown' }, POWER_ON]);
    for (const status of [404, 404, 404, 429]) {
      await expect(postTargets(user, targets)).rejects.toMatchObject({ status });
    }
  });
});

describe('history', () => {
  async function createHomeWithCommands(count) {
    const { owner, appliance } = await createHome(environment, TOGGLE_TV);
    const commands = await postTargets(owner, Array(count).fill([appliance, POWER_OFF]));
    await owner.waitForResult(commands.at(-1));
    return { owner, appliance, commandIds: commands.map(command => command.id) };
  }

  test('lists the last 20 commands, newest first', async () => {
    const { owner, appliance, commandIds } = await createHomeWithCommands(25);
    const { commands } = await owner.call(routes.listApplianceHistory, { params: appliance });
    expect(commands.map(command => command.id)).toEqual(commandIds.slice(5).reverse());
  });

  test('keeps only the last 20 commands of an appliance after a week', async () => {
    const { appliance, commandIds } = await createHomeWithCommands(25);
    const storedCommands = environment.db
      .selectFrom('commands')
      .select('id')
      .where('applianceId', '=', appliance.id)
      .orderBy('sequenceNumber');
    await environment.advanceClock(6 * DAY_MS);
    expect(await storedCommands.execute()).toHaveLength(25);
    await environment.advanceClock(2 * DAY_MS);
    expect((await storedCommands.execute()).map(row => row.id)).toEqual(commandIds.slice(5));
  });
});
