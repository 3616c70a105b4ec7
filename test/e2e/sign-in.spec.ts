import { routes } from '@hearthbeam/contract';
import type { Page } from '@playwright/test';
import { expect, openApp, test, waitForSignInCode } from './support';
import { getButton, getCard } from './support/home-screen';

async function requestCode(page: Page, email: string) {
  await page.getByLabel('E-mail address').fill(email);
  await getButton(page, 'Send code').click();
}

test.use({ timezoneId: 'Asia/Tokyo' });

test('check 1: a new account opens on an empty Home', async ({ page, stack, createAccount }) => {
  await openApp(page);
  await requestCode(page, ' New.Person@Example.com ');
  await page
    .getByLabel('Sign-in code')
    .fill(await waitForSignInCode(stack, 'new.person@example.com'));

  await expect(page.getByText('No devices yet')).toBeVisible();
  await expect(getButton(page, 'Add device')).toBeEnabled();
  expect((await createAccount('new.person@example.com')).user.timeZone).toBe('Asia/Tokyo');
});

test('after a wrong code, a resent one signs in however it is typed', async ({ page, stack }) => {
  const email = 'person@example.com';
  await page.clock.install();
  await openApp(page);
  await requestCode(page, email);
  const firstCode = await waitForSignInCode(stack, email);
  await page.getByLabel('Sign-in code').fill(firstCode === '000000' ? '111111' : '000000');
  await expect(page.getByRole('alert')).toContainText('That code is wrong');

  await expect(page.getByRole('button', { name: 'Send a new code in' })).toBeDisabled();
  await page.clock.fastForward(31_000);
  await getButton(page, 'Send a new code').click();
  await expect(page.getByText('A new code is on its way.')).toBeVisible();
  const fullWidthDigits = [...(await waitForSignInCode(stack, email))].map(
    digit => '０１２３４５６７８９'[Number(digit)],
  );
  await page.getByLabel('Sign-in code').fill(fullWidthDigits.join(' '));

  await expect(page.getByText('No devices yet')).toBeVisible();
});

test('offline without a session, Sign in asks for a connection', async ({ page, stack }) => {
  stack.bench.setPhoneConditions({ isOffline: true });
  await openApp(page);

  await expect(page.getByText('Connect to the internet to sign in')).toBeVisible();
  await expect(getButton(page, 'Send code')).toBeDisabled();
});

test("a 401 returns to Sign in, and the next user sees nothing of the previous one's", async ({
  page,
  account,
  stack,
}) => {
  await account.addAppliance(await account.addHub(), { type: 'tv' });
  await page.routeWebSocket(/socket\.io/, socket => socket.close());
  await openApp(page, account);
  await expect(getCard(page, 'TV')).toBeVisible();

  // The session ends with the command, because an earlier refresh would get the 401 before the tap.
  await page.route('**/commands', async route => {
    await account.call(routes.signOut);
    await route.continue();
  });
  await getButton(page, 'Turn on TV').click();
  await expect(page.getByText("You've been signed out.")).toBeVisible();

  // With no homes from the server, anything left in a store or in the cache would be displayed.
  await page.route('**/homes', route => route.abort());
  await requestCode(page, 'next@example.com');
  await page.getByLabel('Sign-in code').fill(await waitForSignInCode(stack, 'next@example.com'));
  await expect(getButton(page, 'Try again')).toBeVisible();
  await expect(getCard(page, 'TV')).toHaveCount(0);
});

test('a session ended elsewhere returns to Sign in without a tap', async ({ page, account }) => {
  await openApp(page, account);
  await expect(page.getByText('No devices yet')).toBeVisible();
  // The card's arrival shows that the live connection is open.
  await account.addAppliance(await account.addHub(), { type: 'tv' });
  await expect(getCard(page, 'TV')).toBeVisible();

  await account.call(routes.signOut);

  await expect(page.getByLabel('E-mail address')).toBeVisible();
});
