import {
  DAY_MS,
  HOUR_MS,
  LIMITS,
  MINUTE_MS,
  routes,
  type ScheduleInput,
} from '@hearthbeam/contract';
import { formatLocalTime } from '@hearthbeam/contract/next-run';
import { expect, test } from 'vitest';
import type { TestUser } from '../../../server/test/support/test-user';
import type { Backend } from '../support/backend';
import { advanceClockTo, createHome, pollState, pollValue } from '../support/fixtures';
import { addScene, addSchedule, createPowerTarget } from '../support/requests';

function pollSchedules(user: TestUser) {
  return pollValue(async () => (await user.call(routes.listSchedules)).schedules);
}

export function defineScheduleTests(backend: Backend) {
  /** Due in an hour, in a home in UTC. */
  function addOneOffSchedule(user: TestUser, targetRef: ScheduleInput['targetRef']) {
    const timeLocal = formatLocalTime(new Date(backend.clock.nowMs + HOUR_MS), 'UTC');
    return addSchedule(user, targetRef, { timeLocal, days: [] });
  }

  test("the next run follows the home's time zone", async () => {
    const { owner, ac } = await createHome(backend, 'Asia/Tokyo');
    const schedule = await addSchedule(owner, createPowerTarget(ac, true));
    expect(schedule.nextRunAt).toContain('T22:00');

    await owner.call(routes.updateAccount, { body: { timeZone: 'Asia/Kolkata' } });

    await pollSchedules(owner).toMatchObject([
      { timeZone: 'Asia/Kolkata', nextRunAt: expect.stringContaining('T01:30') },
    ]);
  });

  test('a daily schedule runs its scene and stays enabled', async () => {
    const { owner, ac } = await createHome(backend);
    const scene = await addScene(owner, [createPowerTarget(ac, true)]);
    const { nextRunAt } = await addSchedule(owner, { sceneId: scene.id });

    await advanceClockTo(backend, nextRunAt!);

    await pollSchedules(owner).toMatchObject([
      { enabled: true, lastRunAt: nextRunAt, lastResult: 'ok' },
    ]);
    await pollState(owner, ac).toMatchObject({ power: true, source: 'schedule' });
  });

  test('a schedule without days disables itself after one run', async () => {
    const { owner, ac } = await createHome(backend);
    const { nextRunAt } = await addOneOffSchedule(owner, createPowerTarget(ac, true));

    await advanceClockTo(backend, nextRunAt!);

    await pollSchedules(owner).toMatchObject([
      { enabled: false, nextRunAt: null, lastResult: 'ok' },
    ]);
  });

  test('a run on an offline hub fails and notifies its owner', async () => {
    const { owner, hub, ac } = await createHome(backend);
    await hub.goOffline();
    const { nextRunAt } = await addOneOffSchedule(owner, createPowerTarget(ac, true));

    await advanceClockTo(backend, nextRunAt!);

    await pollSchedules(owner).toMatchObject([{ lastResult: 'failed' }]);
    expect((await owner.call(routes.listNotices)).notices).toMatchObject([
      { topic: 'schedules', link: 'schedules', title: "“Morning” didn't run" },
    ]);
  });

  test('skipping passes over one run', async () => {
    const { owner, ac } = await createHome(backend);
    const schedule = await addSchedule(owner, createPowerTarget(ac, true));
    const nextRunAt = new Date(Date.parse(schedule.nextRunAt!) + DAY_MS).toISOString();
    expect(
      await owner.call(routes.updateSchedule, { params: schedule, body: { skipNext: true } }),
    ).toMatchObject({ skipNext: true, nextRunAt });

    await advanceClockTo(backend, schedule.nextRunAt!);

    await pollSchedules(owner).toMatchObject([{ skipNext: false, nextRunAt, lastResult: null }]);
    expect((await owner.call(routes.listApplianceHistory, { params: ac })).commands).toEqual([]);
  });

  test('deleting a scene disables its schedule', async () => {
    const { owner, ac } = await createHome(backend);
    const scene = await addScene(owner, [createPowerTarget(ac, true)]);
    await addSchedule(owner, { sceneId: scene.id });

    await owner.call(routes.deleteScene, { params: scene });

    await pollSchedules(owner).toMatchObject([
      { enabled: false, targetRef: null, disabledReason: 'target_deleted' },
    ]);
  });

  test('an off timer replaces the previous one and is removed once it has run', async () => {
    const { owner, ac } = await createHome(backend);
    await owner.runCommand(ac, { action: 'mark', params: { power: true } });
    await owner.call(routes.setOffTimer, { params: ac, body: { minutes: 90 } });
    await owner.call(routes.setOffTimer, { params: ac, body: { minutes: 30 } });
    await pollSchedules(owner).toMatchObject([{ name: 'Turn off ac', isTimer: true }]);

    await backend.advanceClock(30 * MINUTE_MS);

    await pollState(owner, ac).toMatchObject({ power: false });
    await pollSchedules(owner).toEqual([]);
  });

  test('at the limit, a schedule is refused until one is deleted', async () => {
    const { owner, ac } = await createHome(backend);
    const addNext = () => addOneOffSchedule(owner, createPowerTarget(ac, true));
    const schedules = await Promise.all(Array.from({ length: LIMITS.schedulesPerUser }, addNext));
    await expect(addNext()).rejects.toMatchObject({ code: 'limit_reached' });

    await owner.call(routes.deleteSchedule, { params: schedules[0] });

    expect(await addNext()).toMatchObject({ enabled: true });
  });
}
