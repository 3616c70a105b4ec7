import { routes } from '@hearthbeam/contract';
import { expect, expectAccessible, openApp, test } from './support';
import {
  addVirtualAuthenticator,
  answerDialog,
  createInvitation,
  getButtonByPrefix,
} from './support/account-screens';
import { openTab } from './support/automation';
import { getButton } from './support/home-screen';

test("accessibility: the banner, Inbox, Share and Profile's screens", async ({
  page,
  account,
  stack,
  createAccount,
}) => {
  const relative = await createAccount();
  const fan = await account.addAppliance(await account.addHub(), { type: 'fan' });
  const tv = await relative.addAppliance(await relative.addHub(), { type: 'tv' });
  await account.shareWith(relative, [fan]);
  await createInvitation(account, 'guest@example.com', [fan]);
  await createInvitation(relative, account.user.email, [tv]);
  await createAccount(account.user.email);
  await account.call(routes.setMissionOptIn, { body: { missionOptIn: true } });
  stack.bench.setPhoneConditions({ areNotificationsRefused: true });
  await addVirtualAuthenticator(page);
  await openApp(page, account);
  await answerDialog(page, 'Not now');

  await getButton(page, 'Inbox, 1 new').click();
  await stack.supplier.announceEvent({ startsInMinutes: 30, durationMinutes: 60 });
  await expect(getButtonByPrefix(page, 'Unread')).toBeVisible();
  await expect(page.getByTestId('notice-banner')).toBeVisible();
  await expectAccessible(page);

  await page.reload();
  await openTab(page, 'Profile');
  await expect(getButtonByPrefix(page, 'Allow notifications')).toBeVisible();
  await expectAccessible(page);
  await getButtonByPrefix(page, 'Home time zone').click();
  await expect(getButtonByPrefix(page, 'Abidjan')).toBeVisible();
  await expectAccessible(page);
  await getButton(page, 'Close').click();

  await getButtonByPrefix(page, 'Sharing').click();
  await getButton(page, 'Send invitation').click();
  await expect(page.getByRole('alert')).toHaveCount(2);
  await expectAccessible(page);
  await getButtonByPrefix(page, 'Appliances:').click();
  await expect(page.getByRole('checkbox', { name: fan.name })).toBeVisible();
  await expectAccessible(page);
  await getButton(page, 'Done').click();
  await getButton(page, 'Back').click();

  await getButtonByPrefix(page, 'Signed-in devices').click();
  await expect(page.getByText('This device')).toBeVisible();
  await expectAccessible(page);
  await getButton(page, 'Back').click();

  await getButton(page, 'Delete account').click();
  await expect(page.getByLabel('Type DELETE to confirm')).toBeVisible();
  await expectAccessible(page);
  await getButton(page, 'Back').click();

  await getButtonByPrefix(page, 'Passkeys').click();
  await getButton(page, 'Add a passkey').click();
  await expect(page.getByText('Not used yet')).toBeVisible();
  await expectAccessible(page);
});
