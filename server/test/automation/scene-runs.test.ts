import {
  COMMAND_ERRORS,
  DAY_MS,
  DURATIONS_MS,
  HOUR_MS,
  routes,
  SECOND_MS,
} from '@hearthbeam/contract';
import { nanoid } from 'nanoid';
import { beforeEach, expect, test } from 'vitest';
import { waitUntil } from '../support/wait-until';
import {
  createSetAction,
  listScenes,
  saveScene,
  setUpIsolatedEnvironment,
  TestHome,
  waitUntilIdle,
} from './test-home';

const environment = setUpIsolatedEnvironment();
let home: TestHome;

beforeEach(async () => {
  home = await TestHome.create(environment);
});

function setTemperature(setTempC: number, delaySec = 0) {
  return createSetAction(home.ac, { setTempC }, delaySec);
}

function startScene({ id }: { id: string }, clientId = nanoid(), user = home.owner) {
  return user.call(routes.runScene, { params: { id }, body: { clientId } });
}

async function runActions(...actions: ReturnType<typeof createSetAction>[]) {
  const scene = await saveScene(home.owner, actions);
  await startScene(scene);
  await waitUntilIdle(environment);
  return scene;
}

async function getLastRun(user = home.owner) {
  const [scene] = await listScenes(user);
  return scene.lastRun!;
}

test('each action follows the previous result without waiting for a clock tick', async () => {
  await startScene(
    await saveScene(
      home.owner,
      [21, 22, 23].map(tempC => setTemperature(tempC)),
    ),
  );

  await waitUntil('the run to succeed', async () => (await getLastRun()).status === 'ok');
  expect(home.sentTemperatures).toEqual([21, 22, 23]);
});

test("the appliance's history names the scene", async () => {
  await runActions(setTemperature(21));

  const { commands } = await home.owner.call(routes.listApplianceHistory, { params: home.ac });
  expect(commands).toMatchObject([{ origin: 'scene', originName: 'Evening' }]);
});

test("a delay counts from the previous action's result", async () => {
  home.hub.ackMode = 'hold';
  await startScene(await saveScene(home.owner, [setTemperature(21), setTemperature(22, 30)]));
  await home.waitForFrameCount(1);
  await environment.advanceClock(5 * SECOND_MS);
  home.hub.ackMode = 'send';
  home.hub.releaseHeldAcks();
  await waitUntilIdle(environment);

  await home.advanceClock(29 * SECOND_MS);
  expect(await getLastRun()).toMatchObject({
    status: 'running',
    steps: [
      { status: 'ok' },
      { status: 'waiting', dueAt: new Date(environment.clock.nowMs + SECOND_MS).toISOString() },
    ],
  });

  await home.advanceClock(SECOND_MS);
  expect(home.sentTemperatures).toEqual([21, 22]);
});

test('a failed action does not stop the run, which ends as partial', async () => {
  home.hub.ackMode = 'drop';
  await startScene(await saveScene(home.owner, [setTemperature(21), setTemperature(22)]));
  await home.waitForFrameCount(1);
  home.hub.ackMode = 'send';

  await home.advanceClock(DURATIONS_MS.ackTimeout);

  expect(await getLastRun()).toMatchObject({
    status: 'partial',
    steps: [
      { status: 'failed', error: COMMAND_ERRORS.noResponse },
      { status: 'ok', error: null },
    ],
  });
});

test('a run in which no action succeeds ends as failed', async () => {
  await home.takeHubOffline();

  await runActions(setTemperature(21), setTemperature(22));

  const failedStep = { status: 'failed', error: COMMAND_ERRORS.hubOffline };
  expect(await getLastRun()).toMatchObject({ status: 'failed', steps: [failedStep, failedStep] });
});

test('stopping a run skips its remaining actions', async () => {
  const scene = await runActions(setTemperature(21), setTemperature(22, 60));

  const { lastRun } = await home.owner.call(routes.stopScene, { params: scene });
  await home.advanceClock(60 * SECOND_MS);

  expect(lastRun).toMatchObject({
    status: 'stopped',
    steps: [{ status: 'ok' }, { status: 'skipped' }],
  });
  expect(home.sentTemperatures).toEqual([21]);
});

test('a repeated clientId returns the first run, even after it has ended', async () => {
  const scene = await saveScene(home.owner, [setTemperature(21)]);
  const { id } = await startScene(scene, 'tap');
  await waitUntilIdle(environment);

  expect(await startScene(scene, 'tap')).toMatchObject({ id, status: 'ok' });
  await waitUntilIdle(environment);
  expect(home.sentTemperatures).toEqual([21]);
});

test('starting a scene that is running returns the run in progress', async () => {
  const scene = await saveScene(home.owner, [setTemperature(21, 5)]);

  const [first, second] = await Promise.all([startScene(scene), startScene(scene)]);
  await home.advanceClock(5 * SECOND_MS);

  expect(second.id).toBe(first.id);
  expect(home.sentTemperatures).toEqual([21]);
});

test('editing a scene does not change its run in progress', async () => {
  const { id } = await runActions(setTemperature(21, 5));

  await saveScene(home.owner, [setTemperature(28)], { id });
  await home.advanceClock(5 * SECOND_MS);

  expect(home.sentTemperatures).toEqual([21]);
});

test('deleting a scene ends its run', async () => {
  const scene = await runActions(setTemperature(21, 5));

  await home.owner.call(routes.deleteScene, { params: scene });
  await home.advanceClock(5 * SECOND_MS);

  expect(await listScenes(home.owner)).toEqual([]);
  expect(home.frames).toEqual([]);
});

test('a run continues past an action whose appliance is deleted', async () => {
  const otherAc = await home.owner.addAppliance(home.hub);
  await runActions(createSetAction(otherAc, { power: true }, 60), setTemperature(22));

  await home.owner.call(routes.deleteAppliance, { params: otherAc });
  await waitUntilIdle(environment);

  expect(await getLastRun()).toMatchObject({ status: 'ok', steps: [{ applianceId: home.ac.id }] });
});

test("a member's remaining actions fail once the share is revoked", async () => {
  const member = await environment.signIn();
  const share = await home.owner.shareWith(member, [home.ac]);
  await startScene(await saveScene(member, [setTemperature(21, 5)]), nanoid(), member);

  await home.owner.call(routes.deleteShare, { params: share });
  await home.advanceClock(5 * SECOND_MS);

  expect((await getLastRun(member)).steps).toMatchObject([
    { status: 'failed', error: COMMAND_ERRORS.noAccess },
  ]);
  expect(home.frames).toEqual([]);
});

test('a run resumes after a restart', async () => {
  await runActions(setTemperature(21), setTemperature(22, 60));

  await home.restartServer(300 * SECOND_MS);

  expect(home.sentTemperatures).toEqual([21, 22]);
  expect((await getLastRun()).status).toBe('ok');
});

test('the rest of a run fails after a long outage', async () => {
  await runActions(setTemperature(21), setTemperature(22, 60), setTemperature(23));

  await home.restartServer(HOUR_MS);

  expect(home.sentTemperatures).toEqual([21]);
  expect((await getLastRun()).steps.map(step => step.status)).toEqual(['ok', 'failed', 'failed']);
});

test("a run's progress reaches a phone on another replica", async () => {
  await runActions(setTemperature(21, 5));
  const replica = await environment.startReplica();
  const { events } = await home.owner.connectLive(replica.apiUrl);

  await home.advanceClock(5 * SECOND_MS);

  await waitUntil('an invalidation', () => events.some(event => event.type === 'invalidate'));
  expect(events).toContainEqual({ type: 'invalidate', resource: 'scenes' });
});

test("pruning keeps only a scene's latest run", async () => {
  const { id } = await startScene(await runActions(setTemperature(21)));
  await waitUntilIdle(environment);

  await home.advanceClock(2 * DAY_MS);

  expect(await environment.db.selectFrom('runs').select('id').execute()).toEqual([{ id }]);
});
