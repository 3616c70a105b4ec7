import { COMMAND_ERRORS, MINUTE_MS, routes } from '@hearthbeam/contract';
import { expect, test } from 'vitest';
import type { TestUser } from '../../../server/test/support/test-user';
import type { Backend } from '../support/backend';
import { createHome, pollState, pollValue } from '../support/fixtures';
import { addScene, createPowerTarget, createSetAction } from '../support/requests';

function runScene(user: TestUser, scene: { id: string }) {
  return user.call(routes.runScene, { params: scene, body: { clientId: 'run' } });
}

function pollLastRun(user: TestUser) {
  return pollValue(async () => (await user.call(routes.listScenes)).scenes[0].lastRun);
}

export function defineSceneTests(backend: Backend) {
  /** Runs a scene up to the one-minute delay between its two actions. */
  async function startDelayedRun() {
    const { owner, ac, fan } = await createHome(backend);
    const scene = await addScene(owner, [
      createPowerTarget(ac, true),
      { ...createPowerTarget(fan, true), delaySec: 60 },
    ]);
    await runScene(owner, scene);
    const dueAt = new Date(backend.clock.nowMs + MINUTE_MS).toISOString();
    await pollLastRun(owner).toMatchObject({
      status: 'running',
      steps: [{ status: 'ok' }, { status: 'waiting', dueAt }],
    });
    return { owner, fan, scene };
  }

  test('saving replaces only the scene with that id', async () => {
    const { owner, ac } = await createHome(backend);
    const firstScene = await addScene(owner, [createPowerTarget(ac, true)]);
    const secondScene = await addScene(owner, [createPowerTarget(ac, false)]);
    const renamedScene = { ...firstScene, name: 'Night' };

    await owner.call(routes.saveScene, { body: renamedScene });

    expect((await owner.call(routes.listScenes)).scenes).toEqual([renamedScene, secondScene]);
  });

  test('an action that the appliance lacks is refused', async () => {
    const { owner, fan } = await createHome(backend);
    const action = { applianceId: fan.id, ...createSetAction({ mode: 'heat' }) };

    await expect(addScene(owner, [action])).rejects.toMatchObject({
      code: 'invalid_input',
      field: 'actions.0',
    });
  });

  test('a run continues after a delay', async () => {
    const { owner, fan } = await startDelayedRun();
    await backend.advanceClock(MINUTE_MS);

    await pollLastRun(owner).toMatchObject({ status: 'ok' });
    await pollState(owner, fan).toMatchObject({ power: true, source: 'scene' });
  });

  test('stopping a run skips its remaining actions', async () => {
    const { owner, scene } = await startDelayedRun();
    const { lastRun } = await owner.call(routes.stopScene, { params: scene });

    expect(lastRun).toMatchObject({
      status: 'stopped',
      steps: [{ status: 'ok' }, { status: 'skipped' }],
    });
  });

  test('a failed action does not stop the run', async () => {
    const { owner, hub, ac } = await createHome(backend);
    const otherAc = await owner.addAppliance(await backend.pairHub(owner));
    const scene = await addScene(owner, [
      createPowerTarget(ac, true),
      createPowerTarget(otherAc, true),
    ]);
    await hub.goOffline();

    await runScene(owner, scene);

    await pollLastRun(owner).toMatchObject({
      status: 'partial',
      steps: [{ status: 'failed', error: COMMAND_ERRORS.hubOffline }, { status: 'ok' }],
    });
  });

  test('a repeated clientId returns the finished run', async () => {
    const { owner, ac } = await createHome(backend);
    const scene = await addScene(owner, [createPowerTarget(ac, true)]);
    const { id } = await runScene(owner, scene);
    await pollLastRun(owner).toMatchObject({ status: 'ok' });

    expect(await runScene(owner, scene)).toMatchObject({ id, status: 'ok' });
  });

  test('a scene whose appliances are all deleted cannot run', async () => {
    const { owner, ac } = await createHome(backend);
    const scene = await addScene(owner, [createPowerTarget(ac, true)]);
    await owner.call(routes.deleteAppliance, { params: ac });

    await expect(runScene(owner, scene)).rejects.toMatchObject({ code: 'conflict' });
  });
}
