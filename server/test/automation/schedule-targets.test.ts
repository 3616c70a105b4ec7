import { HOUR_MS, routes } from '@hearthbeam/contract';
import { beforeEach, describe, expect, test } from 'vitest';
import type { TestUser } from '../support/test-user';
import {
  createSetAction,
  listScenes,
  listSchedules,
  saveScene,
  saveSchedule,
  setUpIsolatedEnvironment,
  TestHome,
} from './test-home';

const environment = setUpIsolatedEnvironment();
let home: TestHome;
let action: ReturnType<typeof createSetAction>;

beforeEach(async () => {
  home = await TestHome.create(environment);
  action = createSetAction(home.ac, { setTempC: 21 }, 0);
});

function enableSchedule(user: TestUser, { id }: { id: string }) {
  return user.call(routes.updateSchedule, { params: { id }, body: { enabled: true } });
}

function setHomeTimeZone(timeZone: string) {
  return home.owner.call(routes.updateAccount, { body: { timeZone } });
}

describe('deleting an appliance', () => {
  const disabledSchedule = { enabled: false, disabledReason: 'target_deleted', nextRunAt: null };
  const deleteAc = () => home.owner.call(routes.deleteAppliance, { params: home.ac });

  test("is preceded by a list of the owner's affected scenes and schedules", async () => {
    await saveSchedule(home.owner, action, { name: 'Direct' });
    await saveSchedule(home.owner, await saveScene(home.owner, [action, action]), {
      name: 'Indirect',
    });
    await saveSchedule(await home.addMember(), action, { name: 'Private' });

    const dependents = await home.owner.call(routes.getApplianceDependents, { params: home.ac });

    expect(dependents).toMatchObject({
      sceneNames: ['Evening'],
      scheduleNames: ['Direct', 'Indirect'],
    });
  });

  test('removes only its actions from a scene, whose schedule stays enabled', async () => {
    const otherAction = createSetAction(
      await home.owner.addAppliance(home.hub),
      { power: true },
      0,
    );
    await saveSchedule(home.owner, await saveScene(home.owner, [action, otherAction]));

    await deleteAc();

    expect(await listScenes(home.owner)).toMatchObject([{ actions: [otherAction] }]);
    expect(await listSchedules(home.owner)).toMatchObject([{ enabled: true }]);
  });

  test("disables the owner's and members' schedules on it, and removes its timers", async () => {
    const users = [home.owner, await home.addMember()];
    for (const user of users) await saveSchedule(user, action);
    await home.owner.call(routes.setOffTimer, { params: home.ac, body: { minutes: 5 } });

    await deleteAc();

    for (const user of users) {
      expect(await listSchedules(user)).toMatchObject([{ ...disabledSchedule, targetRef: null }]);
    }
  });

  test('disables the schedule of a scene that is left empty, which cannot run', async () => {
    const scene = await saveScene(home.owner, [action]);
    await saveSchedule(home.owner, scene);

    await deleteAc();

    expect(await listSchedules(home.owner)).toMatchObject([disabledSchedule]);
    await expect(
      home.owner.call(routes.runScene, { params: scene, body: { clientId: 'tap' } }),
    ).rejects.toMatchObject({ code: 'conflict' });
  });

  test('leaves a schedule that needs a new target to be enabled', async () => {
    const schedule = await saveSchedule(home.owner, action);
    const otherAction = createSetAction(await home.owner.addAppliance(home.hub), { power: true });

    await deleteAc();

    await expect(enableSchedule(home.owner, schedule)).rejects.toMatchObject({ code: 'conflict' });
    expect(await saveSchedule(home.owner, otherAction, { id: schedule.id })).toMatchObject({
      enabled: true,
      disabledReason: null,
    });
  });
});

test('deleting a scene disables its schedule', async () => {
  const scene = await saveScene(home.owner, [action]);
  await saveSchedule(home.owner, scene);

  await home.owner.call(routes.deleteScene, { params: scene });

  expect(await listSchedules(home.owner)).toMatchObject([
    { enabled: false, disabledReason: 'target_deleted', targetRef: null },
  ]);
});

test("a schedule cannot target another user's scene or appliance", async () => {
  const stranger = await environment.signIn();

  for (const target of [action, await saveScene(home.owner, [action])]) {
    await expect(saveSchedule(stranger, target)).rejects.toMatchObject({ code: 'not_found' });
  }
});

describe('revoking a share', () => {
  let member: TestUser;

  beforeEach(async () => {
    member = await environment.signIn();
    const share = await home.owner.shareWith(member, [home.ac]);
    await saveSchedule(member, action);
    await saveSchedule(member, await saveScene(member, [action]));
    await member.call(routes.setOffTimer, { params: home.ac, body: { minutes: 60 } });
    await saveSchedule(home.owner, createSetAction(home.ac, { setTempC: 25 }));
    await home.owner.call(routes.deleteShare, { params: share });
  });

  test("disables the member's schedules, direct or through a scene, and not the owner's", async () => {
    await home.advanceClock(HOUR_MS);

    const revokedSchedule = { enabled: false, disabledReason: 'access_revoked' };
    expect(await listSchedules(member)).toMatchObject([revokedSchedule, revokedSchedule]);
    expect(home.sentTemperatures).toEqual([25]);
  });

  test('stops the member from enabling them again', async () => {
    const [directSchedule, sceneSchedule] = await listSchedules(member);
    const [scene] = await listScenes(member);

    await expect(enableSchedule(member, directSchedule)).rejects.toMatchObject({
      code: 'conflict',
    });
    await expect(enableSchedule(member, sceneSchedule)).rejects.toMatchObject({ code: 'conflict' });
    await expect(saveSchedule(member, scene)).rejects.toMatchObject({ code: 'conflict' });
  });

  test('and sharing again leaves them disabled, and lets the member enable them', async () => {
    await home.owner.shareWith(member, [home.ac]);

    const [schedule] = await listSchedules(member);
    expect(schedule).toMatchObject({ enabled: false, disabledReason: null });
    expect(await enableSchedule(member, schedule)).toMatchObject({ enabled: true });
  });

  test("hides a later change of the home's time zone from the member", async () => {
    await setHomeTimeZone('Asia/Tokyo');

    expect(await listSchedules(member)).toMatchObject([{ timeZone: 'UTC' }, { timeZone: 'UTC' }]);
  });
});

describe('removing a learned key', () => {
  async function addKeyAction() {
    const { learnedKeys } = await home.owner.call(routes.createLearnedKey, {
      params: home.ac,
      body: { label: 'Turbo', irCode: `9000 4500 ${'560 1690 '.repeat(32)}560` },
    });
    const params = { keyId: learnedKeys.at(-1)!.id };
    return { applianceId: home.ac.id, action: 'pressLearned', params, delaySec: 0 } as const;
  }

  function deleteKey({ keyId }: { keyId: string }) {
    return home.owner.call(routes.deleteLearnedKey, { params: { id: home.ac.id, keyId } });
  }

  test('removes only its actions from a scene', async () => {
    const [keyAction, otherKeyAction] = [await addKeyAction(), await addKeyAction()];
    await saveScene(home.owner, [keyAction, action, otherKeyAction]);

    await deleteKey(keyAction.params);

    expect(await listScenes(home.owner)).toMatchObject([{ actions: [action, otherKeyAction] }]);
  });

  test('disables only the schedules that press it', async () => {
    const keyAction = await addKeyAction();
    await saveSchedule(home.owner, keyAction);
    await saveSchedule(home.owner, action);

    await deleteKey(keyAction.params);

    expect(await listSchedules(home.owner)).toMatchObject([
      { enabled: false, disabledReason: 'target_deleted' },
      { enabled: true },
    ]);
  });
});

describe('the time zone', () => {
  const getTokyoMorning = () => new Date(environment.clock.nowMs + 16 * HOUR_MS).toISOString();

  test("of a member's schedule is that of the appliance's home", async () => {
    await setHomeTimeZone('Asia/Tokyo');

    const schedule = await saveSchedule(await home.addMember(), action);

    expect(schedule).toMatchObject({ timeZone: 'Asia/Tokyo', nextRunAt: getTokyoMorning() });
  });

  test("of a scheduled scene follows the scene's first appliance", async () => {
    const tokyoHome = await TestHome.create(environment, 'Asia/Tokyo');
    await tokyoHome.owner.shareWith(home.owner, [tokyoHome.ac]);
    const tokyoAction = createSetAction(tokyoHome.ac, { power: false });
    const scene = await saveScene(home.owner, [action, tokyoAction]);
    expect(await saveSchedule(home.owner, scene)).toMatchObject({ timeZone: 'UTC' });

    await saveScene(home.owner, [tokyoAction, action], { id: scene.id });

    expect(await listSchedules(home.owner)).toMatchObject([
      { timeZone: 'Asia/Tokyo', nextRunAt: getTokyoMorning() },
    ]);
  });

  test("of a home moves the owner's and members' schedules when it changes", async () => {
    const users = [home.owner, await home.addMember()];
    for (const user of users) await saveSchedule(user, action);

    await setHomeTimeZone('Asia/Tokyo');

    for (const user of users) {
      expect(await listSchedules(user)).toMatchObject([
        { timeLocal: '07:00', nextRunAt: getTokyoMorning() },
      ]);
    }
  });

  test('of a home does not move an off timer when it changes', async () => {
    const { nextRunAt } = await home.owner.call(routes.setOffTimer, {
      params: home.ac,
      body: { minutes: 60 },
    });

    await setHomeTimeZone('Asia/Tokyo');

    expect(await listSchedules(home.owner)).toMatchObject([{ timeLocal: '16:00', nextRunAt }]);
  });
});
