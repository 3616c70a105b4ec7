import { MINUTE_MS, routes } from '@hearthbeam/contract';
import type { Page } from '@playwright/test';
import { expect, openApp, test } from './support';
import { expectCardText, getButton, getCard, openPanel } from './support/home-screen';

const getTemperature = (page: Page) => page.getByTestId('set-temperature');
const getHistory = (page: Page) => page.getByTestId('history-entry');
const getRadio = (page: Page, name: string) => page.getByRole('radio', { name, exact: true });

test('check 4: + at 30 °C stays at 30 °C', async ({ page, account }) => {
  const ac = await account.addAppliance(await account.addHub(), { power: true });
  await account.runCommand(ac, { action: 'set', params: { setTempC: 30 } });
  await openApp(page, account);
  await openPanel(page, ac.name);

  await getButton(page, 'Raise temperature').click();

  await expect(page.getByText('30 °C is the highest setting.')).toBeVisible();
  await expect(getTemperature(page)).toHaveText('30°C');
  // Commands are sent in order, so any frame for the tap would precede this one.
  await getButton(page, 'Turn off').click();
  await expect
    .poll(() => ac.received)
    .toMatchObject([{ power: true, setTempC: 30 }, { power: false }]);
  expect(ac.state.setTempC).toBe(30);
});

test('check 5: a hub unplugged for 3 minutes disables the controls', async ({
  page,
  account,
  stack,
}) => {
  const hub = await account.addHub();
  const ac = await account.addAppliance(hub, { power: true });
  await hub.setConditions({ isUnplugged: true });
  await openApp(page, account);
  await stack.advanceClock(3 * MINUTE_MS);
  await expectCardText(page, ac.name, 'Hub offline');

  await openPanel(page, ac.name);

  await expect(page.getByRole('status').getByText('Hub offline')).toBeVisible();
  for (const name of ['Turn off', 'Raise temperature', 'Lower temperature'])
    await expect(getButton(page, name)).toBeDisabled();
  await expect(getRadio(page, 'Heat')).toBeDisabled();
  await expect(page.getByRole('radio', { disabled: false })).toHaveCount(0);

  await hub.setConditions({ isUnplugged: false });
  await expect(getButton(page, 'Turn off')).toBeEnabled();
});

test('four quick + taps raise the number each time and send one frame', async ({
  page,
  account,
}) => {
  const ac = await account.addAppliance(await account.addHub(), { power: true });
  await page.clock.install();
  await openApp(page, account);
  await openPanel(page, ac.name);

  await page.clock.pauseAt(Date.now() + MINUTE_MS);
  for (const expected of ['25°C', '26°C', '27°C', '28°C']) {
    await getButton(page, 'Raise temperature').click();
    await expect(getTemperature(page)).toHaveText(expected);
    await page.clock.runFor(100);
  }
  await page.clock.resume();

  await expect(getHistory(page)).toHaveText([/Set to 28\s°C.*Done/]);
  expect(ac.received).toMatchObject([{ setTempC: 28 }]);
});

test('four quick volume taps send four frames', async ({ page, account }) => {
  const tv = await account.addAppliance(await account.addHub(), { type: 'tv', power: true });
  await openApp(page, account);
  await openPanel(page, tv.name);

  await getButton(page, 'Volume up').click({ clickCount: 4 });

  await expect(getHistory(page)).toHaveCount(4);
  expect(tv.received).toEqual(Array(4).fill('volumeUp'));
});

test('Fahrenheit is displayed while Celsius is sent', async ({ page, account }) => {
  const ac = await account.addAppliance(await account.addHub(), { power: true });
  await openApp(page, account);
  await page.getByRole('tab', { name: 'Profile' }).click();
  await page.getByRole('radio', { name: /°F|Fahrenheit/ }).click();
  await page.getByRole('tab', { name: 'Home' }).click();
  await expectCardText(page, ac.name, 'On · Cool · 75 °F');

  await openPanel(page, ac.name);
  await getButton(page, 'Raise temperature').click();

  await expect(getTemperature(page)).toHaveText('77°F');
  await expect.poll(() => ac.received).toMatchObject([{ setTempC: 25 }]);
});

test('settings made while off are kept per mode and sent with power on', async ({
  page,
  account,
}) => {
  const ac = await account.addAppliance(await account.addHub());
  await openApp(page, account);
  await openPanel(page, ac.name);

  await getButton(page, 'Raise temperature').click();
  await getRadio(page, 'Heat').click();
  await expect(getTemperature(page)).toHaveText('22°C');
  await getRadio(page, 'Cool').click();
  await getRadio(page, 'High').click();
  await page.getByRole('switch', { name: 'Swing' }).click();
  await getButton(page, 'Turn on').click();

  await expect(page.getByTestId('power-state')).toHaveText('On');
  expect(ac.received).toEqual([
    { power: true, mode: 'cool', setTempC: 25, fanSpeed: 3, swing: true },
  ]);
});

test('Mark as on corrects the state and sends nothing', async ({ page, account }) => {
  const hub = await account.addHub();
  const tv = await account.addAppliance(hub, { type: 'tv' });
  await openApp(page, account);
  await openPanel(page, tv.name);

  await getButton(page, 'Mark as on').click();

  await expect(getHistory(page)).toHaveText([/Marked as on.*You/]);
  await expect(page.getByTestId('power-state')).toHaveText('On');
  expect(hub.frameCount).toBe(0);
});

test('one tap on a speed takes the fan there', async ({ page, account }) => {
  const fan = await account.addAppliance(await account.addHub(), { type: 'fan', power: true });
  await openApp(page, account);
  await openPanel(page, fan.name);

  await getRadio(page, 'Speed 3').click();

  await expect(getHistory(page)).toHaveText([/Set to speed 3.*Done/]);
  expect(fan.state.level).toBe(3);
});

test('Delete names what it affects before it removes the appliance', async ({
  page,
  account,
  createAccount,
}) => {
  const tv = await account.addAppliance(await account.addHub(), { type: 'tv' });
  await account.shareWith(await createAccount('relative@example.com'), [tv]);
  await account.call(routes.saveScene, {
    body: {
      id: 'film',
      name: 'Film',
      actions: [{ applianceId: tv.id, action: 'set', params: { power: true } }],
    },
  });
  await openApp(page, account);
  await openPanel(page, tv.name);

  await getButton(page, 'More options').click();
  await getButton(page, 'Delete').click();
  const confirmation = page.getByRole('alertdialog', { name: 'Delete TV?' });
  await expect(confirmation).toContainText('removed from the scene “Film”');
  await expect(confirmation).toContainText('relative@example.com will lose access');
  await confirmation.getByRole('button', { name: 'Delete' }).click();

  await expect(page.getByText('No appliances yet')).toBeVisible();
  await expect(getCard(page, tv.name)).toHaveCount(0);
});

test('a mode without fan speeds offers none, and the next mode restores the speed', async ({
  page,
  account,
}) => {
  const ac = await account.addAppliance(await account.addHub(), { brand: 'Midea', power: true });
  await account.runCommand(ac, { action: 'set', params: { fanSpeed: 3 } });
  await openApp(page, account);
  await openPanel(page, ac.name);

  await getRadio(page, 'Dry').click();
  await expect(getHistory(page).first()).toHaveText(/Set to dry.*Done/);
  await expect(page.getByRole('radiogroup', { name: 'Fan speed' })).toHaveCount(0);

  await getRadio(page, 'Cool').click();
  await expect(getRadio(page, 'High')).toBeChecked();
  await expect.poll(() => ac.received.at(-1)).toMatchObject({ mode: 'cool', fanSpeed: 3 });
});
