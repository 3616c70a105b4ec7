import { DURATIONS_MS, MINUTE_MS, routes } from '@hearthbeam/contract';
import { expect, openApp, test } from './support';
import { expectCardText, getButton, getCard, selectCards } from './support/home-screen';
import { waitForStoredText } from './support/storage';

test('check 3: a tap on power is acked, and the card shows On', async ({ page, account }) => {
  const ac = await account.addAppliance(await account.addHub());
  await openApp(page, account);

  await getButton(page, 'Turn on Air conditioner').click();

  await expectCardText(page, ac.name, 'On · Cool · 24 °C');
  const { commands } = await account.call(routes.listApplianceHistory, { params: { id: ac.id } });
  expect(commands).toMatchObject([{ status: 'acked', params: { power: true } }]);
  expect(ac.received).toMatchObject([{ power: true, mode: 'cool', setTempC: 24 }]);
});

test('check 6: Apply to selected turns two appliances off', async ({ page, account }) => {
  const hub = await account.addHub();
  const ac = await account.addAppliance(hub, { power: true });
  const tv = await account.addAppliance(hub, { type: 'tv', power: true });
  const fan = await account.addAppliance(hub, { type: 'fan', power: true });
  await openApp(page, account);

  await selectCards(page, ac.name, tv.name);
  await getButton(page, 'Apply to selected').click();
  await expect(page.getByRole('radio')).toHaveText(['Power off', 'Power on']);
  await page.getByRole('radio', { name: 'Power off' }).click();
  await getButton(page, 'Apply to 2 appliances').click();

  await expect(page.getByRole('dialog', { name: '2 succeeded', exact: true })).toBeVisible();
  await expectCardText(page, ac.name, 'Off');
  await expectCardText(page, tv.name, 'Off');
  expect([ac, tv, fan].map(({ state }) => state.power)).toEqual([false, false, true]);
  expect([ac, tv, fan].map(({ received }) => received.length)).toEqual([1, 1, 0]);
});

test('a selection made without a long press takes shared settings', async ({ page, account }) => {
  const upstairs = await account.addAppliance(await account.addHub({ room: 'Bedroom' }), {
    name: 'Upstairs',
  });
  const downstairs = await account.addAppliance(await account.addHub(), {
    name: 'Downstairs',
    brand: 'Daikin',
  });
  await openApp(page, account);

  await getButton(page, 'Select in Bedroom').click();
  await getButton(page, 'Select all in Bedroom').click();
  await page.getByRole('button', { name: /^Downstairs,/ }).press('Enter');
  await getButton(page, 'Apply to selected').click();
  for (const name of ['Power on', 'Heat', 'Set'])
    await page.getByRole('radio', { name, exact: true }).click();
  await getButton(page, 'Decrease temperature').click();
  await getButton(page, 'Apply to 2 appliances').click();

  await expect(page.getByRole('dialog', { name: '2 succeeded' })).toBeVisible();
  for (const { received } of [upstairs, downstairs])
    expect(received).toMatchObject([{ power: true, mode: 'heat', setTempC: 23 }]);
});

test('All off takes one tap and lists an offline appliance as a failure', async ({
  page,
  account,
  stack,
}) => {
  const unpluggedHub = await account.addHub({ room: 'Bedroom' });
  const fan = await account.addAppliance(unpluggedHub, { type: 'fan', power: true });
  const ac = await account.addAppliance(await account.addHub(), { power: true });
  await unpluggedHub.setConditions({ isUnplugged: true });
  await openApp(page, account);
  await stack.advanceClock(3 * MINUTE_MS);
  await expectCardText(page, fan.name, 'Hub offline');

  await getButton(page, 'All off').click();

  await expect(page.getByRole('dialog', { name: '1 succeeded, 1 failed' })).toBeVisible();
  await expect(page.getByTestId('command-result')).toHaveText([
    /Fan.*Hub offline/,
    /Air conditioner.*Done/,
  ]);
  expect([ac.state.power, fan.state.power]).toEqual([false, true]);
});

test("All off asks before it reaches another household's appliances", async ({
  page,
  account,
  createAccount,
}) => {
  const relative = await createAccount();
  const sharedAc = await relative.addAppliance(await relative.addHub(), { power: true });
  await relative.shareWith(account, [sharedAc]);
  const tv = await account.addAppliance(await account.addHub(), { type: 'tv', power: true });
  await openApp(page, account);
  await expect(
    page.getByRole('heading', { name: `Shared by ${relative.user.displayName}` }),
  ).toBeVisible();

  await getButton(page, 'All off').click();
  await page.getByRole('button', { name: 'My home' }).click();

  await expectCardText(page, tv.name, 'Off');
  expect(sharedAc.received).toEqual([]);
});

test('a dropped ack shows at once as pending, then as "Hub didn\'t respond"', async ({
  page,
  account,
  stack,
}) => {
  const hub = await account.addHub();
  const tv = await account.addAppliance(hub, { type: 'tv' });
  await hub.setConditions({ dropsAcks: true });
  await openApp(page, account);

  await getButton(page, 'Turn on TV').click();
  await expectCardText(page, tv.name, 'Turning on…');
  await expect.poll(() => hub.frameCount).toBe(1);
  await stack.advanceClock(DURATIONS_MS.ackTimeout);

  await expectCardText(page, tv.name, "Hub didn't respond");
  await expectCardText(page, tv.name, 'Off');
});

test('the selection hint stays dismissed after a restart', async ({ page, account }) => {
  const hub = await account.addHub();
  await account.addAppliance(hub);
  await account.addAppliance(hub, { type: 'tv' });
  await openApp(page, account);

  await getButton(page, 'Got it').click();
  await waitForStoredText(page, 'preferences', '"hasSeenSelectionHint":true');
  await page.reload();

  await expect(getCard(page, 'TV')).toBeVisible();
  await expect(page.getByText('Control several at once')).toHaveCount(0);
});

test.describe(() => {
  test.use({ hasTouch: true });

  test('a touch that opens a panel presses nothing on it', async ({ page, account }) => {
    const tv = await account.addAppliance(await account.addHub(), { type: 'tv', power: true });
    await openApp(page, account);

    // This point of the card is where the panel's Volume up key appears.
    await getCard(page, tv.name).tap({ position: { x: 56, y: 8 } });
    await getButton(page, 'Channel up').tap();

    await expect.poll(() => tv.received).toEqual(['channelUp']);
  });
});
