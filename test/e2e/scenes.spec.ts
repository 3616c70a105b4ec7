import { routes, SECOND_MS } from '@hearthbeam/contract';
import type { Page } from '@playwright/test';
import { expect, openApp, test } from './support';
import {
  addScene,
  addSchedule,
  closeSheet,
  createPowerTarget,
  openTab,
  pickAction,
} from './support/automation';
import { expectCardText, getButton } from './support/home-screen';

function getActions(page: Page) {
  return page.getByTestId('scene-action').filter({ visible: true });
}

test('the editor saves actions in the chosen order, with delays of 600 s at most', async ({
  page,
  account,
}) => {
  const hub = await account.addHub();
  const tv = await account.addAppliance(hub, { type: 'tv' });
  const fan = await account.addAppliance(hub, { type: 'fan' });
  const delayField = page.getByLabel('Delay before this action');
  await openApp(page, account);
  await openTab(page, 'Scenes');
  await getButton(page, 'Add scene').click();
  await page.getByLabel('Name').fill('Good night');
  await page.getByRole('radio', { name: 'Night' }).click();
  await getButton(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText('Add at least one action.');

  await getButton(page, 'Add action').click();
  await pickAction(page, tv.name, 'Power off');
  await page.getByRole('radio', { name: '5 min' }).click();
  await closeSheet(page, 'Done');
  await getButton(page, 'Add action').click();
  await pickAction(page, fan.name, 'Power on');
  await delayField.fill('301');
  await expect(page.getByRole('alert')).toContainText('Enter 300 or less.');
  await expect(getButton(page, 'Done')).toBeDisabled();
  await delayField.fill('45');
  await closeSheet(page, 'Done');
  await getButton(page, 'Reorder').click();
  await getButton(page, 'Move action 2 up').click();
  await getButton(page, 'Save').click();

  await expect(page.getByTestId('scene-row')).toContainText('2 actions · 5 min 45 s');
  const [scene] = (await account.call(routes.listScenes)).scenes;
  expect(scene).toMatchObject({ name: 'Good night', icon: 'night' });
  expect(scene.actions).toEqual([
    { ...createPowerTarget(fan, true), delaySec: 45 },
    { ...createPowerTarget(tv, false), delaySec: 300 },
  ]);
});

test('with the socket blocked, a run shows each result and a countdown until it is stopped', async ({
  page,
  account,
  stack,
}) => {
  const hub = await account.addHub();
  const tv = await account.addAppliance(hub, { type: 'tv', power: true });
  const fan = await account.addAppliance(hub, { type: 'fan', power: true });
  const light = await account.addAppliance(hub, { type: 'light', power: true });
  await addScene(account, 'Good night', [
    createPowerTarget(tv, false),
    { ...createPowerTarget(fan, false), delaySec: 1 },
    { ...createPowerTarget(light, false), delaySec: 90 },
  ]);
  await page.routeWebSocket(/socket\.io/, socket => socket.close());
  await openApp(page, account);
  await openTab(page, 'Scenes');

  await getButton(page, 'Run Good night').click();
  await expect(getActions(page)).toContainText(['Done', 'Done', 'Waiting']);
  await expect(page.getByText(/^Next in 1:\d\d$/)).toBeVisible();
  await getButton(page, 'Stop').click();

  await expect(getActions(page)).toContainText(['Done', 'Done', 'Skipped']);
  await stack.advanceClock(90 * SECOND_MS);
  expect([tv, fan, light].map(({ state }) => state.power)).toEqual([false, false, true]);
});

test('one tap on Home runs a scene, and a failed action is explained', async ({
  page,
  account,
  stack,
}) => {
  const tv = await account.addAppliance(await account.addHub(), { type: 'tv' });
  const unpluggedHub = await account.addHub({ room: 'Bedroom' });
  const light = await account.addAppliance(unpluggedHub, { type: 'light' });
  await addScene(account, 'Film', [createPowerTarget(light, true), createPowerTarget(tv, true)]);
  await unpluggedHub.setConditions({ isUnplugged: true });
  await stack.advanceClock(180 * SECOND_MS);
  await openApp(page, account);

  await getButton(page, 'Run Film').click();

  await expect(page.getByText('“Film”: 1 succeeded, 1 failed.')).toBeVisible();
  await expectCardText(page, tv.name, 'On');
  expect(tv.state.power).toBe(true);
  await getButton(page, 'Details').click();
  await expect(getActions(page)).toContainText(['Hub offline', 'Done']);
});

test('deleting a scene names its schedule, which then says why it is off', async ({
  page,
  account,
}) => {
  const tv = await account.addAppliance(await account.addHub(), { type: 'tv' });
  const scene = await addScene(account, 'Film', [createPowerTarget(tv, true)]);
  await addSchedule(account, 'Film night', { sceneId: scene.id });
  await openApp(page, account);
  await openTab(page, 'Scenes');
  await page.getByTestId('scene-row').click();
  await getButton(page, 'Edit scene').click();

  await getButton(page, 'Delete scene').click();
  await expect(page.getByRole('alertdialog')).toContainText('“Film night” will be switched off');
  await getButton(page, 'Delete').click();

  await expect(page.getByText('No scenes')).toBeVisible();
  await openTab(page, 'Schedules');
  await expect(page.getByTestId('schedule-card')).toContainText(
    'Off because its scene was deleted.',
  );
  await expect(page.getByRole('switch', { name: 'Film night' })).toBeDisabled();
});
