import { DAY_MS, MINUTE_MS, routes } from '@hearthbeam/contract';
import { beforeEach, describe, expect, test } from 'vitest';
import {
  createSetAction,
  saveScene,
  saveSchedule,
  setUpIsolatedEnvironment,
  waitUntilIdle,
  type TestHome,
} from '../automation/test-home';
import {
  announceEvent,
  cancelEvent,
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

test('an active event shows the stored and adjusted temperatures', async () => {
  const { endAt } = await startEvent(home);

  expect(await home.getState()).toMatchObject({
    setTempC: 26,
    source: 'mission',
    mission: { offsetC: 2, endAt: endAt.toISOString() },
  });
  expect(await listEvents(home.owner)).toMatchObject([
    {
      status: 'active',
      participation: {
        applianceIds: [home.ac.id],
        prevSetTemps: [{ applianceId: home.ac.id, tempC: 24, adjustedTempC: 26 }],
        achieved: null,
      },
    },
  ]);
});

test.each([
  { mode: 'cool', storedTempC: 24, adjustedTempC: 26 },
  { mode: 'cool', storedTempC: 29, adjustedTempC: 30 },
  { mode: 'heat', storedTempC: 22, adjustedTempC: 20 },
  { mode: 'heat', storedTempC: 17, adjustedTempC: 16 },
] as const)(
  '$mode at $storedTempC goes to $adjustedTempC and back',
  async ({ mode, storedTempC, adjustedTempC }) => {
    await home.setAc({ mode, setTempC: storedTempC });

    await home.advanceClockTo((await startEvent(home)).endAt);

    expect(home.sentTemperatures).toEqual([storedTempC, adjustedTempC, storedTempC]);
    expect(await home.getState()).toMatchObject({ setTempC: storedTempC, mission: null });
    expect(await listEvents(home.owner)).toMatchObject([
      { status: 'ended', participation: { achieved: true, reason: null } },
    ]);
  },
);

test('a unit switched off during the event is restored without a frame', async () => {
  const { endAt } = await startEvent(home);
  await home.setAc({ power: false });

  await home.advanceClockTo(endAt);

  expect(home.frames).toMatchObject([{ power: true }, { power: false }]);
  expect(await home.getState()).toMatchObject({ power: false, setTempC: 24, mission: null });
  expect(await getParticipation(home.owner)).toMatchObject({ achieved: true });
});

test('a unit that was off at the start stays out when it is switched on', async () => {
  await home.owner.runCommand(home.ac, { action: 'mark', params: { power: false } });
  const { endAt } = await startEvent(home);

  await home.setAc({ power: true });
  await home.advanceClockTo(endAt);

  expect(home.sentTemperatures).toEqual([24]);
  expect(await getParticipation(home.owner)).toMatchObject({
    achieved: false,
    reason: 'units_off',
  });
});

test.each(['action', 'scene'])(
  "a scheduled %s's temperature becomes the stored one",
  async targetType => {
    const action = createSetAction(home.ac, { setTempC: 25 });
    await saveSchedule(
      home.owner,
      targetType === 'scene' ? await saveScene(home.owner, [action]) : action,
    );
    const { endAt } = await startEvent(home);

    await home.advanceClock(50 * MINUTE_MS);
    expect(await getParticipation(home.owner)).toMatchObject({
      prevSetTemps: [{ tempC: 25, adjustedTempC: 27 }],
    });
    await home.advanceClockTo(endAt);

    expect(home.sentTemperatures).toEqual([26, 27, 25]);
    expect(await getParticipation(home.owner)).toMatchObject({ achieved: true });
  },
);

test('a result outlives its appliance', async () => {
  await home.advanceClockTo((await startEvent(home)).endAt);

  await home.owner.call(routes.deleteAppliance, { params: home.ac });

  expect(await getParticipation(home.owner)).toMatchObject({ achieved: true, applianceIds: [] });
});

test('a result is removed after 90 days', async () => {
  await home.advanceClockTo((await startEvent(home)).endAt);

  await home.advanceClock(45 * DAY_MS);
  expect(await listEvents(home.owner)).toHaveLength(1);
  await home.advanceClock(46 * DAY_MS);
  expect(await listEvents(home.owner)).toEqual([]);
});

describe('overlapping events', () => {
  test('do not stack their offsets, and restore after the last', async () => {
    const first = await startEvent(home);
    const second = await startEvent(home);

    await home.advanceClockTo(first.endAt);
    expect(await home.getState()).toMatchObject({
      setTempC: 26,
      mission: { endAt: second.endAt.toISOString() },
    });
    await home.advanceClockTo(second.endAt);

    expect(home.sentTemperatures).toEqual([26, 24]);
    expect((await listEvents(home.owner)).map(event => event.participation?.achieved)).toEqual([
      true,
      true,
    ]);
  });

  test('apply the largest offset while it lasts', async () => {
    const outer = await startEvent(home);
    const inner = await announceEvent(environment, { endMinute: 20, offsetC: 4 });

    for (const time of [inner.startAt, inner.endAt, outer.endAt]) await home.advanceClockTo(time);

    expect(home.sentTemperatures).toEqual([26, 28, 26, 24]);
  });

  test('that only touch send no restore between them', async () => {
    const first = await startEvent(home);
    const second = await announceEvent(environment, { startMinute: 60, endMinute: 120 });

    for (const time of [first.endAt, second.endAt]) await home.advanceClockTo(time);

    expect(home.sentTemperatures).toEqual([26, 24]);
  });
});

describe('an active event', () => {
  test('that is cancelled restores at once', async () => {
    const { id } = await startEvent(home);
    await home.advanceClock(MINUTE_MS);

    await cancelEvent(environment, id);
    await waitUntilIdle(environment);

    expect(home.sentTemperatures).toEqual([26, 24]);
    expect(await listEvents(home.owner)).toMatchObject([
      {
        status: 'ended',
        endAt: environment.clock.now().toISOString(),
        participation: { achieved: true },
      },
    ]);
  });

  test('follows a new offset and a later end', async () => {
    const { id, endAt } = await startEvent(home);

    const changed = await announceEvent(environment, {
      id,
      startMinute: 0,
      endMinute: 90,
      offsetC: 3,
    });
    await home.advanceClockTo(endAt);
    expect(home.sentTemperatures).toEqual([26, 27]);
    await home.advanceClockTo(changed.endAt);

    expect(home.sentTemperatures).toEqual([26, 27, 24]);
  });

  test('that is postponed restores now and adjusts again later', async () => {
    const { id } = await startEvent(home);

    const { startAt } = await announceEvent(environment, { id });
    await waitUntilIdle(environment);
    await home.advanceClockTo(startAt);

    expect(home.sentTemperatures).toEqual([26, 24, 26]);
  });
});
