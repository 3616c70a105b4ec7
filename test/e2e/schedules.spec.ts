import { MINUTE_MS, routes } from '@hearthbeam/contract';
import { expect, openApp, test } from './support';
import {
  addScene,
  addSchedule,
  closeSheet,
  createPowerTarget,
  openTab,
  pickAction,
  startAtNoon,
} from './support/automation';
import { expectCardText, getButton, openPanel } from './support/home-screen';

test('check 7: a schedule for one minute ahead runs while the app is closed', async ({
  page,
  account,
  stack,
  openSecondPhone,
}) => {
  const tv = await account.addAppliance(await account.addHub(), { type: 'tv' });
  await openApp(page, account);
  await openTab(page, 'Schedules');
  await expect(page.getByText('No schedules')).toBeVisible();
  await getButton(page, 'Add schedule').click();
  await page.getByLabel('Name').fill('News');
  await getButton(page, 'A single action').click();
  await pickAction(page, tv.name, 'Power on');
  await closeSheet(page, 'Done');
  await page.getByRole('textbox', { name: 'Hour' }).click();
  await page.keyboard.type('1201');
  await startAtNoon(page, stack);
  await getButton(page, 'Save').click();
  await expect(page.getByTestId('schedule-card')).toContainText('12:01');
  await page.close();
  expect(tv.state.power).toBe(false);

  await stack.advanceClock(MINUTE_MS);

  await expect.poll(() => tv.state.power).toBe(true);
  await expect
    .poll(() => account.call(routes.listSchedules))
    .toMatchObject({ schedules: [{ lastResult: 'ok' }] });
  const reopenedPage = await openSecondPhone(account);
  await expectCardText(reopenedPage, tv.name, 'On');
  await openTab(reopenedPage, 'Schedules');
  await expect(reopenedPage.getByTestId('schedule-card').getByText('Done')).toBeVisible();
  await expect(reopenedPage.getByRole('switch', { name: 'News' })).not.toBeChecked();
});

test("a member's schedule for a scene repeats in the time zone of the owner's home", async ({
  page,
  account: member,
  createAccount,
}) => {
  const owner = await createAccount('owner@example.com', 'America/New_York');
  const fan = await owner.addAppliance(await owner.addHub(), { type: 'fan' });
  await owner.shareWith(member, [fan]);
  const scene = await addScene(member, 'Breeze', [createPowerTarget(fan, true)]);
  await openApp(page, member);
  await openTab(page, 'Schedules');

  await getButton(page, 'Add schedule').click();
  await getButton(page, 'A scene').click();
  await page.getByRole('button', { name: 'Breeze' }).click();
  await expect(page.getByText('24-hour clock, New York time.')).toBeVisible();
  await page.getByRole('textbox', { name: 'Hour' }).click();
  await page.keyboard.type('659');
  await getButton(page, 'Decrease minute').click();
  await page.getByRole('radio', { name: 'Weekends' }).click();
  await page.getByRole('checkbox', { name: 'Friday' }).click();
  await getButton(page, 'Save').click();

  await expect(page.getByTestId('schedule-card')).toContainText(
    /Fri, Sat, Sun.*06:58 New York time/,
  );
  expect((await member.call(routes.listSchedules)).schedules).toMatchObject([
    { name: 'Breeze', timeLocal: '06:58', days: [0, 5, 6], targetRef: { sceneId: scene.id } },
  ]);
});

test('a schedule can skip its next run, be switched off and be deleted', async ({
  page,
  account,
  stack,
}) => {
  const fan = await account.addAppliance(await account.addHub(), { type: 'fan' });
  await startAtNoon(page, stack);
  await addSchedule(account, 'Evening', createPowerTarget(fan, true), { timeLocal: '18:00' });
  const card = page.getByTestId('schedule-card');
  await openApp(page, account);
  await openTab(page, 'Schedules');
  await expect(card).toContainText('Next: Today, 18:00');

  await getButton(page, 'Skip next, Evening').click();
  await expect(card).toContainText('Next: Tomorrow, 18:00');

  await card.getByRole('switch').click();
  await expect
    .poll(() => account.call(routes.listSchedules))
    .toMatchObject({ schedules: [{ enabled: false }] });

  await card.getByText('Evening').click();
  await getButton(page, 'Delete schedule').click();
  await getButton(page, 'Delete').click();
  await expect(page.getByText('No schedules')).toBeVisible();
});

test('a switch moves before the server answers, and moves back if it refuses', async ({
  page,
  account,
}) => {
  const fan = await account.addAppliance(await account.addHub(), { type: 'fan' });
  const schedule = await addSchedule(account, 'Morning', createPowerTarget(fan, true));
  const toggle = page.getByRole('switch', { name: 'Morning' });
  await openApp(page, account);
  await openTab(page, 'Schedules');
  await page.route(`**/schedules/${schedule.id}`, async route => {
    await expect(toggle).not.toBeChecked();
    const error = { code: 'rate_limited', message: 'Too many requests.' };
    await route.fulfill({ status: 429, json: { error } });
  });

  await toggle.click();

  await expect(page.getByText('Too many requests.')).toBeVisible();
  await expect(toggle).toBeChecked();
});

test('three taps from opening the app set an off timer, which is removed once it has run', async ({
  page,
  account,
  stack,
}) => {
  const ac = await account.addAppliance(await account.addHub(), { power: true });
  await openApp(page, account);

  await openPanel(page, ac.name);
  await getButton(page, 'Turn off in…').click();
  await getButton(page, '30 min').click();

  await expect(page.getByText(/^In 30 min, at \d\d:\d\d$/)).toBeVisible();
  expect(ac.state.power).toBe(true);
  await stack.advanceClock(30 * MINUTE_MS);
  await expect.poll(() => ac.state.power).toBe(false);
  await expect(getButton(page, 'Turn off in…')).toBeVisible();
});
