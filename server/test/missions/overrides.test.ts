import { MINUTE_MS, routes, type AcFrameState } from '@hearthbeam/contract';
import { renderAc } from '@hearthbeam/infrared';
import { beforeEach, describe, expect, test } from 'vitest';
import {
  createSetAction,
  saveScene,
  setUpIsolatedEnvironment,
  waitUntilIdle,
  type TestHome,
} from '../automation/test-home';
import { waitUntil } from '../support/wait-until';
import {
  announceEvent,
  createOptedInHome,
  getParticipation,
  listEvents,
  startEvent,
} from './test-missions';

const environment = setUpIsolatedEnvironment();
let home: TestHome;

beforeEach(async () => {
  home = await createOptedInHome(environment);
});

async function pressOriginalRemote(state: AcFrameState) {
  await home.advanceClock(MINUTE_MS);
  const { version } = await home.getState();
  home.hub.hear(
    renderAc(home.ac.codeSetId!, { power: true, mode: 'cool', ...state }, { power: true })!.timings,
  );
  await waitUntil('the frame to be applied', async () => (await home.getState()).version > version);
}

async function tapScene(setTempC: number) {
  const scene = await saveScene(home.owner, [createSetAction(home.ac, { setTempC })]);
  await home.owner.call(routes.runScene, { params: scene, body: { clientId: 'tap' } });
  await waitUntilIdle(environment);
}

describe('an override fails the mission and leaves the unit unchanged at the end', () => {
  test.each([
    ["the owner's temperature", () => home.setAc({ setTempC: 23 })],
    ["a member's temperature", async () => home.setAc({ setTempC: 23 }, await home.addMember())],
    ['a tapped scene', () => tapScene(23)],
    ['the original remote', () => pressOriginalRemote({ setTempC: 23 })],
  ])('%s', async (_name, override) => {
    const { endAt } = await startEvent(home);
    await override();
    const frameCount = home.frames.length;

    await home.advanceClockTo(endAt);

    expect(home.frames).toHaveLength(frameCount);
    expect(await home.getState()).toMatchObject({ setTempC: 23, mission: null });
    expect(await getParticipation(home.owner)).toMatchObject({
      achieved: false,
      reason: 'overridden',
      applianceIds: [],
    });
  });
});

describe('the mission continues after', () => {
  test.each([
    ['a change of fan speed', () => home.setAc({ fanSpeed: 2 })],
    ['+ at 30 °C', () => home.setAc({ setTempC: 31 })],
    ['a heard off frame', () => pressOriginalRemote({ power: false, setTempC: 20 })],
    [
      'a heard frame with the adjusted temperature',
      () => pressOriginalRemote({ setTempC: 30, fanSpeed: 2 }),
    ],
  ])('%s', async (_name, change) => {
    await home.setAc({ setTempC: 28 });
    const { endAt } = await startEvent(home);
    await change();

    await home.advanceClockTo(endAt);

    expect(await home.getState()).toMatchObject({ setTempC: 28 });
    expect(await getParticipation(home.owner)).toMatchObject({ achieved: true });
  });
});

test('an override shows in the result without waiting for a clock tick', async () => {
  await startEvent(home);

  await home.owner.runCommand(home.ac, { action: 'set', params: { setTempC: 23 } });

  await waitUntil(
    'the result',
    async () => (await getParticipation(home.owner))?.achieved === false,
  );
  expect(await listEvents(home.owner)).toMatchObject([
    { status: 'active', participation: { reason: 'overridden' } },
  ]);
});

test('a change of mode is an override that puts the stored temperature back in the old mode', async () => {
  await startEvent(home);

  await home.setAc({ mode: 'heat' });
  await home.setAc({ mode: 'cool' });

  expect(home.sentTemperatures).toEqual([26, 22, 24]);
  expect(await getParticipation(home.owner)).toMatchObject({ reason: 'overridden' });
});

test('when one of two units is overridden, the other is still restored', async () => {
  const otherAc = await home.owner.addAppliance(home.hub, { power: true });
  const { endAt } = await startEvent(home);

  await home.setAc({ setTempC: 23 });
  expect(await home.getState(otherAc)).toMatchObject({ setTempC: 26 });
  await home.advanceClockTo(endAt);

  expect(await home.getState(otherAc)).toMatchObject({ setTempC: 24 });
  expect(await getParticipation(home.owner)).toMatchObject({
    achieved: false,
    applianceIds: [otherAc.id],
  });
});

test('an override does not count against a later event', async () => {
  await startEvent(home);
  await home.setAc({ setTempC: 21 });

  const { endAt } = await announceEvent(environment, { startMinute: 0, endMinute: 90 });
  await waitUntilIdle(environment);
  await home.advanceClockTo(endAt);

  expect(home.sentTemperatures).toEqual([26, 21, 23, 21]);
  expect((await listEvents(home.owner)).map(event => event.participation?.achieved)).toEqual([
    false,
    true,
  ]);
});

/** Overrides the unit to 21 °C, and announces `event` before the hub acknowledges that. */
async function announceBehindOverride(event: Parameters<typeof announceEvent>[1]) {
  home.hub.ackMode = 'hold';
  await home.owner.postCommand(home.ac, { action: 'set', params: { setTempC: 21 } });
  await home.waitForFrameCount(2);
  await announceEvent(environment, event);
  await environment.clock.tick();

  home.hub.ackMode = 'send';
  home.hub.releaseHeldAcks();
  await waitUntilIdle(environment);
}

test('a change of offset that is queued behind an override transmits nothing', async () => {
  const { id } = await startEvent(home);
  await announceBehindOverride({ id, startMinute: 0, offsetC: 3 });

  expect(home.sentTemperatures).toEqual([26, 21]);
  expect(await home.getState()).toMatchObject({ setTempC: 21, mission: null });
});

test('an event that starts behind an override applies only its own offset', async () => {
  await startEvent(home);
  await announceBehindOverride({ startMinute: 0, offsetC: 1 });

  expect(home.sentTemperatures).toEqual([26, 21, 22]);
});
