import { expect, openApp, test } from './support';
import { expectCardText, getButton } from './support/home-screen';
import { waitForStoredText } from './support/storage';

test('started offline, the app shows cached state read-only and recovers by itself', async ({
  page,
  account,
  stack,
}) => {
  const tv = await account.addAppliance(await account.addHub(), { type: 'tv', power: true });
  await openApp(page, account);
  await expectCardText(page, tv.name, 'On');
  await waitForStoredText(page, 'offline-cache', tv.id);
  stack.bench.setPhoneConditions({ isOffline: true });
  await expect(page.getByText("You're offline.")).toBeVisible();

  const apiRequests: string[] = [];
  page.on('request', request => {
    if (request.url().startsWith(stack.apiUrl)) apiRequests.push(request.url());
  });
  await page.routeWebSocket(/socket\.io/, socket => socket.close());
  await page.reload();
  await account.runCommand(tv, { action: 'set', params: { power: false } });
  await expect(page.getByText("You're offline. Showing the last known state.")).toBeVisible();
  await expectCardText(page, tv.name, 'On');
  await expect(getButton(page, 'Turn off TV')).toBeDisabled();
  await expect(getButton(page, 'All off')).toBeDisabled();
  expect(apiRequests).toEqual([]);

  stack.bench.setPhoneConditions({ isOffline: false });
  await expect(getButton(page, 'Turn on TV')).toBeEnabled();
  await expect(page.getByText("You're offline.")).toHaveCount(0);
  expect(apiRequests).toContain(`${stack.apiUrl}/homes`);
});

test('a command that could not reach the server is not sent later', async ({
  page,
  account,
  stack,
}) => {
  const hub = await account.addHub();
  const tv = await account.addAppliance(hub, { type: 'tv' });
  await openApp(page, account);
  await expectCardText(page, tv.name, 'Off');

  // The outage starts with the command, because an earlier failed refresh would disable the button.
  let isServerUnreachable = false;
  await page.route(`${stack.apiUrl}/**`, route => {
    if (route.request().url().endsWith('/commands')) isServerUnreachable = true;
    return isServerUnreachable ? route.abort() : route.continue();
  });
  await getButton(page, 'Turn on TV').click();
  await expect(
    page.getByText("Can't reach Hearthbeam. Showing the last known state."),
  ).toBeVisible();
  await expect(getButton(page, 'Turn on TV')).toBeDisabled();

  await page.unrouteAll();
  await expect(getButton(page, 'Turn on TV')).toBeEnabled();
  await expectCardText(page, tv.name, 'Not confirmed');
  expect(hub.frameCount).toBe(0);
});

test('with the socket blocked, polling completes a command', async ({ page, account }) => {
  const tv = await account.addAppliance(await account.addHub(), { type: 'tv' });
  await page.routeWebSocket(/socket\.io/, socket => socket.close());
  await openApp(page, account);

  const poll = page.waitForRequest(/\/commands\/[\w-]+$/);
  await getButton(page, 'Turn on TV').click();

  await poll;
  await expectCardText(page, tv.name, 'On');
  expect(tv.state.power).toBe(true);
});

test("with the socket blocked, another person's change still appears", async ({
  page,
  account,
}) => {
  const tv = await account.addAppliance(await account.addHub(), { type: 'tv' });
  await page.clock.install();
  await page.routeWebSocket(/socket\.io/, socket => socket.close());
  await openApp(page, account);
  await expectCardText(page, tv.name, 'Off');

  await account.runCommand(tv, { action: 'set', params: { power: true } });
  await page.clock.fastForward(15_000);

  await expectCardText(page, tv.name, 'On');
});
