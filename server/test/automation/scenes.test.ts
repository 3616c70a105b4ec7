import { LIMITS } from '@hearthbeam/contract';
import { beforeEach, expect, test } from 'vitest';
import {
  createSetAction,
  listScenes,
  saveScene,
  setUpIsolatedEnvironment,
  TestHome,
} from './test-home';

const environment = setUpIsolatedEnvironment();
let home: TestHome;
let powerOff: ReturnType<typeof createSetAction>;

beforeEach(async () => {
  home = await TestHome.create(environment);
  powerOff = createSetAction(home.ac, { power: false }, 0);
});

test('saving replaces the scene with that id and leaves the others in place', async () => {
  const first = await saveScene(home.owner, [powerOff]);
  const second = await saveScene(home.owner, [powerOff]);
  const actions = [createSetAction(home.ac, { setTempC: 22 }, 5), powerOff];

  await saveScene(home.owner, actions, { id: first.id, name: ' Good  night ', icon: 'night' });

  expect(await listScenes(home.owner)).toEqual([
    { ...first, name: 'Good night', icon: 'night', actions },
    second,
  ]);
});

test("saving with the id of another user's scene creates a separate scene", async () => {
  const scene = await saveScene(home.owner, [powerOff]);
  const other = await TestHome.create(environment);

  const otherScene = await saveScene(other.owner, [createSetAction(other.ac, { power: true })], {
    id: scene.id,
  });

  expect(await listScenes(home.owner)).toEqual([scene]);
  expect(await listScenes(other.owner)).toEqual([otherScene]);
});

test("an action on another user's appliance is refused, and the saved scene is kept", async () => {
  const scene = await saveScene(home.owner, [powerOff]);
  const other = await TestHome.create(environment);
  const actions = [powerOff, createSetAction(other.ac, { power: true })];

  await expect(saveScene(home.owner, actions, { id: scene.id })).rejects.toMatchObject({
    code: 'not_found',
    field: 'actions.1',
  });
  expect(await listScenes(home.owner)).toEqual([scene]);
});

test('an action that the appliance cannot do is refused', async () => {
  await expect(
    saveScene(home.owner, [createSetAction(home.ac, { level: 2 })]),
  ).rejects.toMatchObject({ code: 'invalid_input', field: 'actions.0' });
});

test('delays that total more than 600 seconds are refused', async () => {
  const actions = [300, 301].map(delaySec => ({ ...powerOff, delaySec }));

  await expect(saveScene(home.owner, actions)).rejects.toMatchObject({
    code: 'invalid_input',
    field: 'actions',
  });
});

test('concurrent saves stop at the limit, where a scene can still be edited', async () => {
  await Promise.allSettled(
    Array.from({ length: LIMITS.scenesPerUser + 5 }, () => saveScene(home.owner, [powerOff])),
  );

  const scenes = await listScenes(home.owner);
  expect(scenes).toHaveLength(LIMITS.scenesPerUser);
  await expect(saveScene(home.owner, [powerOff])).rejects.toMatchObject({ code: 'limit_reached' });
  await expect(saveScene(home.owner, [powerOff], { id: scenes[0].id })).resolves.toEqual(scenes[0]);
});
