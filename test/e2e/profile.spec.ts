import { routes } from '@hearthbeam/contract';
import { expect, openApp, test } from './support';
import {
  addVirtualAuthenticator,
  answerDialog,
  getButtonByPrefix,
} from './support/account-screens';
import { openTab } from './support/automation';
import { getButton } from './support/home-screen';

test.beforeEach(async ({ page, account }) => {
  await openApp(page, account);
  await openTab(page, 'Profile');
});

test('names, the time zone and the other settings are saved', async ({ page, account }) => {
  for (const [title, name] of Object.entries({ 'Display name': ' Maya ', 'Home name': '山の家' })) {
    await getButtonByPrefix(page, title).click();
    await page.getByRole('textbox', { name: 'Name' }).fill(name);
    await getButton(page, 'Save').click();
    await expect(getButtonByPrefix(page, title)).toContainText(name);
  }
  await getButtonByPrefix(page, 'Home time zone').click();
  await page.getByRole('searchbox').fill(' SÃO paulo');
  await getButtonByPrefix(page, 'Sao Paulo').click();
  await expect(getButtonByPrefix(page, 'Home time zone')).toContainText(
    'Sao Paulo · Brazil · UTC−03:00',
  );
  await page.getByRole('switch', { name: 'Failed schedules' }).uncheck();
  await page.getByRole('radio', { name: 'Dark' }).check();
  await page.getByRole('radio', { name: 'Fahrenheit' }).check();

  await expect
    .poll(() => account.call(routes.getAccount))
    .toMatchObject({
      displayName: 'Maya',
      timeZone: 'America/Sao_Paulo',
      noticeSettings: { missions: true, schedules: false, invitations: true },
    });
  expect((await account.call(routes.listHomes)).homes).toMatchObject([{ name: '山の家' }]);
  await page.reload();
  await openTab(page, 'Profile');
  await expect(page.getByRole('radio', { checked: true })).toHaveText(['Dark', 'Fahrenheit (°F)']);
});

test('a passkey signs in until it is removed', async ({ page }) => {
  async function signInAgainWithPasskey() {
    await getButton(page, 'Back').click();
    await getButton(page, 'Sign out').click();
    await answerDialog(page, 'Sign out');
    await getButton(page, 'Use a passkey').click();
  }

  await addVirtualAuthenticator(page);
  await getButtonByPrefix(page, 'Passkeys').click();
  await getButton(page, 'Add a passkey').click();
  await expect(page.getByText('Not used yet')).toBeVisible();

  await signInAgainWithPasskey();
  await openTab(page, 'Profile');
  await getButtonByPrefix(page, 'Passkeys').click();
  await expect(page.getByText('Last used')).toBeVisible();
  await getButtonByPrefix(page, 'Remove').click();
  await answerDialog(page, 'Remove');
  await expect(page.getByText('No passkeys yet')).toBeVisible();

  await signInAgainWithPasskey();
  await expect(page.getByText('That passkey is no longer linked to an account.')).toBeVisible();
});

test('signing out another device ends only its session', async ({
  page,
  account,
  createAccount,
}) => {
  const otherDevice = await createAccount(account.user.email);
  await getButtonByPrefix(page, 'Signed-in devices').click();
  await getButton(page, 'Sign out Phone').click();
  await answerDialog(page, 'Sign out');

  await expect(page.getByText("You're not signed in anywhere else.")).toBeVisible();
  await expect(otherDevice.call(routes.getAccount)).rejects.toMatchObject({ code: 'unauthorized' });
  expect((await account.call(routes.listSessions)).sessions).toMatchObject([{ current: true }]);
});

test('the account is deleted only after DELETE is typed', async ({
  page,
  account,
  createAccount,
}) => {
  await getButton(page, 'Delete account').click();
  await page.getByLabel('Type DELETE to confirm').fill('delete');
  await getButton(page, 'Delete account').click();
  await expect(page.getByRole('alert')).toHaveText('Type DELETE in capital letters.');

  await page.getByLabel('Type DELETE to confirm').fill('DELETE ');
  await getButton(page, 'Delete account').click();

  await expect(page.getByText('Your account was deleted.')).toBeVisible();
  await expect(getButton(page, 'Send code')).toBeVisible();
  expect((await createAccount(account.user.email)).user.id).not.toBe(account.user.id);
});
