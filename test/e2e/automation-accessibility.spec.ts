import { routes } from '@hearthbeam/contract';
import { expect, expectAccessible, openApp, test } from './support';
import {
  addScene,
  addSchedule,
  advanceClockTo,
  closeSheet,
  createPowerTarget,
  openTab,
} from './support/automation';
import { getButton, openPanel } from './support/home-screen';

test('accessibility: Scenes, Schedules, the off timer and Missions', async ({
  page,
  account,
  stack,
}) => {
  const hub = await account.addHub();
  const ac = await account.addAppliance(hub, { power: true });
  const fan = await account.addAppliance(hub, { type: 'fan' });
  await account.call(routes.setMissionOptIn, { body: { missionOptIn: true } });
  const [, activeEvent] = await Promise.all(
    [10, 100, 300].map(startsInMinutes =>
      stack.supplier.announceEvent({ startsInMinutes, durationMinutes: 60 }),
    ),
  );
  await advanceClockTo(stack, activeEvent.startAt);
  const scene = await addScene(account, 'Breeze', [
    createPowerTarget(fan, true),
    { ...createPowerTarget(fan, false), delaySec: 600 },
  ]);
  await addSchedule(account, 'Morning', { sceneId: scene.id });
  await openApp(page, account);
  await expect(getButton(page, 'Run Breeze')).toBeVisible();
  await expectAccessible(page);

  await openPanel(page, fan.name);
  await getButton(page, 'Turn off in…').click();
  await expectAccessible(page);
  await closeSheet(page, 'Start timer');
  await getButton(page, 'Back').click();

  await openTab(page, 'Missions');
  await expect(page.getByTestId('active-event')).toContainText(ac.name);
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Air conditioners' }).click();
  await expectAccessible(page);
  await closeSheet(page);

  await openTab(page, 'Schedules');
  await expect(getButton(page, 'Cancel timer: Turn off Fan')).toBeVisible();
  await expectAccessible(page);
  await page.getByText('Morning', { exact: true }).click();
  await expectAccessible(page);
  await getButton(page, 'Back').click();

  await openTab(page, 'Scenes');
  await expectAccessible(page);
  await getButton(page, 'Run Breeze').click();
  await expect(page.getByText('Next in')).toBeVisible();
  await expectAccessible(page);
  await getButton(page, 'Edit scene').click();
  await getButton(page, 'Reorder').click();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Turn off' }).click();
  await expect(page.getByRole('dialog', { name: 'Edit action' })).toBeVisible();
  await expectAccessible(page);
});
