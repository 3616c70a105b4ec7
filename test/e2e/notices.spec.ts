import { routes } from '@hearthbeam/contract';
import type { Page } from '@playwright/test';
import { expect, openApp, test } from './support';
import { answerDialog, getButtonByPrefix } from './support/account-screens';
import { openTab } from './support/automation';
import { getButton } from './support/home-screen';

const EVENT_WITHIN_AN_HOUR = { startsInMinutes: 30, durationMinutes: 60 };

function expectSelectedTab(page: Page, name: string) {
  return expect(page.getByRole('tab', { name, selected: true })).toBeVisible();
}

test.beforeEach(async ({ account }) => {
  await account.addAppliance(await account.addHub());
});

test('a notice is pushed instead of shown as a banner, and its inbox row opens its screen', async ({
  page,
  account,
  stack,
}) => {
  await account.call(routes.setMissionOptIn, { body: { missionOptIn: true } });
  await Promise.all([page.waitForResponse('**/push-token'), openApp(page, account)]);
  await stack.supplier.announceEvent(EVENT_WITHIN_AN_HOUR);
  await expect.poll(() => stack.pushes).toMatchObject([{ link: 'missions' }]);
  await expect(getButton(page, 'Inbox, 1 new')).toBeVisible();
  expect(await page.getByTestId('notice-banner').count()).toBe(0);

  await getButton(page, 'Inbox, 1 new').click();
  await getButtonByPrefix(page, 'Unread: Energy mission').click();

  await expectSelectedTab(page, 'Missions');
  await expect
    .poll(() => account.call(routes.listNotices))
    .toMatchObject({ notices: [{ read: true }] });
});

test('a tapped notification opens its screen, over a sheet and from a cold start', async ({
  page,
  account,
}) => {
  await openApp(page, account);
  await openTab(page, 'Profile');
  await getButtonByPrefix(page, 'Display name').click();
  await page.evaluate(() => postMessage({ tappedLink: 'schedules' }));
  await expectSelectedTab(page, 'Schedules');

  await page.goto('/?app&tappedLink=missions');
  await expectSelectedTab(page, 'Missions');

  await page.goto('/?app&tappedLink=inbox');
  await expect(page.getByRole('heading', { name: 'Inbox' })).toBeVisible();
  await getButton(page, 'Back').click();
  await expectSelectedTab(page, 'Home');
});

test('once notifications are refused, a banner shows notices and Profile leads to Settings', async ({
  page,
  account,
  stack,
}) => {
  stack.bench.setPhoneConditions({ areNotificationsRefused: true });
  await openApp(page, account);
  await openTab(page, 'Profile');
  await expect(page.getByText('Allow notifications', { exact: true })).toBeVisible();
  await account.call(routes.setMissionOptIn, { body: { missionOptIn: true } });
  await answerDialog(page, 'Continue');

  await stack.supplier.announceEvent(EVENT_WITHIN_AN_HOUR);
  await page
    .getByTestId('notice-banner')
    .getByText(/^Energy mission at/)
    .click();
  await expectSelectedTab(page, 'Missions');

  await openTab(page, 'Profile');
  await getButtonByPrefix(page, 'Allow notifications in Settings').click();
  await page.getByRole('tab', { name: 'Home' }).click();
  await openTab(page, 'Profile');
  await expect(getButtonByPrefix(page, 'Allow notifications')).toBeHidden();
});
