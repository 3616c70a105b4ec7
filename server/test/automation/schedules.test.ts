import { DAY_MS, HOUR_MS, LIMITS, MINUTE_MS, routes, SECOND_MS } from '@hearthbeam/contract';
import { beforeEach, describe, expect, test } from 'vitest';
import {
  createSetAction,
  listNotices,
  listSchedules,
  saveSchedule,
  setUpIsolatedEnvironment,
  TestHome,
} from './test-home';

const environment = setUpIsolatedEnvironment();
let home: TestHome;
let action: ReturnType<typeof createSetAction>;

beforeEach(async () => {
  home = await TestHome.create(environment);
  action = createSetAction(home.ac, { setTempC: 21 });
});

function getTimeAfter(milliseconds: number) {
  return new Date(environment.clock.nowMs + milliseconds).toISOString();
}

function updateSchedule({ id }: { id: string }, body: { enabled?: boolean; skipNext?: boolean }) {
  return home.owner.call(routes.updateSchedule, { params: { id }, body });
}

test('a schedule runs at its time and records the result', async () => {
  await saveSchedule(home.owner, action);

  await home.advanceClock(HOUR_MS - SECOND_MS);
  expect(home.frames).toEqual([]);
  await home.advanceClock(SECOND_MS);

  expect(await home.getState()).toMatchObject({ setTempC: 21, source: 'schedule' });
  expect(await listSchedules(home.owner)).toMatchObject([
    {
      enabled: true,
      lastResult: 'ok',
      lastRunAt: getTimeAfter(0),
      nextRunAt: getTimeAfter(DAY_MS),
    },
  ]);
});

test('a schedule with no days runs once and disables itself', async () => {
  await saveSchedule(home.owner, action, { days: [] });

  await home.advanceClock(HOUR_MS);
  await home.advanceClock(DAY_MS);

  expect(home.sentTemperatures).toEqual([21]);
  expect(await listSchedules(home.owner)).toMatchObject([
    { enabled: false, disabledReason: null, nextRunAt: null, lastResult: 'ok' },
  ]);
});

test('skipping Monday sends nothing, and Tuesday runs', async () => {
  const schedule = await updateSchedule(await saveSchedule(home.owner, action), { skipNext: true });
  const nextRunAt = getTimeAfter(DAY_MS + HOUR_MS);
  expect(schedule).toMatchObject({ skipNext: true, nextRunAt });

  await home.advanceClock(HOUR_MS);
  expect(home.frames).toEqual([]);
  expect(await listSchedules(home.owner)).toMatchObject([
    { enabled: true, skipNext: false, lastResult: null, nextRunAt },
  ]);

  await home.advanceClock(DAY_MS);
  expect(home.sentTemperatures).toEqual([21]);
});

test('a schedule that runs once cannot skip', async () => {
  const schedule = await saveSchedule(home.owner, action, { days: [] });

  await expect(updateSchedule(schedule, { skipNext: true })).rejects.toMatchObject({
    code: 'conflict',
  });
});

test('a run that passed while the schedule was disabled is not made up', async () => {
  const schedule = await updateSchedule(await saveSchedule(home.owner, action), { enabled: false });
  await home.advanceClock(HOUR_MS);

  const { nextRunAt } = await updateSchedule(schedule, { enabled: true });
  await home.advanceClock(0);

  expect(nextRunAt).toBe(getTimeAfter(DAY_MS));
  expect(home.frames).toEqual([]);
});

test('renaming a schedule that is due does not lose that run', async () => {
  const { id } = await saveSchedule(home.owner, action);
  environment.clock.nowMs += HOUR_MS + 500;

  await saveSchedule(home.owner, action, { id, name: 'Renamed' });
  await home.advanceClock(500);

  expect(home.sentTemperatures).toEqual([21]);
});

test('changing the time moves the next run and clears a skip', async () => {
  const { id } = await updateSchedule(await saveSchedule(home.owner, action), { skipNext: true });

  const schedule = await saveSchedule(home.owner, action, { id, timeLocal: '8:00' });

  expect(schedule).toMatchObject({
    timeLocal: '08:00',
    skipNext: false,
    nextRunAt: getTimeAfter(2 * HOUR_MS),
  });
});

test('a deleted schedule does not run', async () => {
  await home.owner.call(routes.deleteSchedule, { params: await saveSchedule(home.owner, action) });

  await home.advanceClock(HOUR_MS);

  expect(home.frames).toEqual([]);
});

test("saving with the id of another user's schedule creates a separate schedule", async () => {
  const schedule = await saveSchedule(home.owner, action);
  const member = await home.addMember();

  const memberSchedule = await saveSchedule(member, action, { id: schedule.id, name: 'Mine' });

  expect(await listSchedules(home.owner)).toEqual([schedule]);
  expect(await listSchedules(member)).toEqual([memberSchedule]);
});

test('concurrent saves stop at the limit, where a schedule can still be edited', async () => {
  await Promise.allSettled(
    Array.from({ length: LIMITS.schedulesPerUser + 10 }, () => saveSchedule(home.owner, action)),
  );

  const schedules = await listSchedules(home.owner);
  expect(schedules).toHaveLength(LIMITS.schedulesPerUser);
  await expect(saveSchedule(home.owner, action)).rejects.toMatchObject({ code: 'limit_reached' });
  await expect(saveSchedule(home.owner, action, { id: schedules[0].id })).resolves.toEqual(
    schedules[0],
  );
});

describe('an off timer', () => {
  function setOffTimer(minutes: number) {
    return home.owner.call(routes.setOffTimer, { params: home.ac, body: { minutes } });
  }

  test('runs at its exact instant and is then removed', async () => {
    await home.advanceClock(20 * SECOND_MS);
    const timer = await setOffTimer(30);
    expect(timer).toMatchObject({
      isTimer: true,
      timeLocal: '06:30',
      nextRunAt: getTimeAfter(30 * MINUTE_MS),
    });

    await home.advanceClock(30 * MINUTE_MS - SECOND_MS);
    expect(home.frames).toEqual([]);
    await home.advanceClock(SECOND_MS);

    expect(home.frames).toMatchObject([{ power: false }]);
    expect(await listSchedules(home.owner)).toEqual([]);
  });

  test('replaces the previous timer of its appliance', async () => {
    await setOffTimer(30);

    const timer = await setOffTimer(60);

    expect(await listSchedules(home.owner)).toEqual([timer]);
  });

  test('cannot be overwritten as a schedule', async () => {
    const timer = await setOffTimer(30);

    await expect(saveSchedule(home.owner, action, { id: timer.id })).rejects.toMatchObject({
      code: 'conflict',
    });
    expect(await listSchedules(home.owner)).toEqual([timer]);
  });

  test('notifies its owner when it fails', async () => {
    const timer = await setOffTimer(30);
    await home.takeHubOffline();

    await home.advanceClockTo(timer.nextRunAt!);

    expect(await listNotices(home.owner)).toMatchObject([
      { title: "“Turn off Bedroom” didn't run" },
    ]);
  });
});
