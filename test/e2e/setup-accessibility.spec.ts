import { MINUTE_MS, routes } from '@hearthbeam/contract';
import type { Page } from '@playwright/test';
import { expect, expectAccessible, openApp, test } from './support';
import { getButton } from './support/home-screen';
import {
  expectHeading,
  getRow,
  getSelectField,
  openFromAddDevice,
  pressWhenListening,
  submitWifiPassword,
} from './support/setup-screens';

async function expectAccessibleStep(page: Page, heading: string) {
  await expectHeading(page, heading);
  await expectAccessible(page);
}

test('accessibility: Add hub and hub settings', async ({ page, account, stack }) => {
  const hub = stack.bench.ensureSpareHub();
  await hub.setConditions({ isServerUnreachable: true });
  stack.bench.setPhoneConditions({ isPermissionRefused: true });
  await openApp(page, account);

  await getButton(page, 'Add device').click();
  await expectAccessibleStep(page, 'Get your hub ready');
  await getButton(page, 'Continue').click();
  await getButton(page, 'Open settings').click();
  await expectAccessibleStep(page, 'Permission needed');
  await getButton(page, 'Try again').click();
  await expectAccessibleStep(page, 'Choose your hub');
  await getRow(page, hub.name).click();
  await getRow(page, 'Home Wi-Fi').click();
  await submitWifiPassword(page, 'wrong password');
  await expect(page.getByRole('alert')).toBeVisible();
  await expectAccessibleStep(page, 'Choose your Wi-Fi');
  await submitWifiPassword(page, 'correct horse');
  await expectAccessibleStep(page, 'Almost there');
  await hub.setConditions({ isServerUnreachable: false });
  await expectAccessibleStep(page, 'Name your hub');
  await getSelectField(page, 'Room').click();
  await expectAccessibleStep(page, 'Choose a room');
  await getRow(page, 'Bedroom').click();
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Not now')).toBeVisible();
  await expectAccessible(page);
  await getButton(page, 'Not now').click();

  await openFromAddDevice(page, 'Manage hubs');
  await expectAccessibleStep(page, 'Your hubs');
  await getRow(page, 'Bedroom hub').click();
  await hub.setConditions({ isUnplugged: true });
  await stack.advanceClock(3 * MINUTE_MS);
  await expect(page.getByText('Hub offline', { exact: true })).toBeVisible();
  await expectAccessibleStep(page, 'Hub settings');
  await getRow(page, 'Change Wi-Fi').click();
  await expectAccessibleStep(page, 'Change Wi-Fi');
});

test('accessibility: Add appliance, Learn and Edit appliance', async ({ page, account }) => {
  const hub = await account.addHub();
  const fan = await account.addAppliance(hub, { type: 'fan' });
  await account.call(routes.createLearnedKey, {
    params: { id: fan.id },
    body: { label: 'Breeze', irCode: fan.renderRemotePress('power').join(' ') },
  });
  await openApp(page, account);
  await openFromAddDevice(page, 'Manage hubs');
  await getRow(page, hub.name).click();

  await getRow(page, fan.name).click();
  await expectAccessibleStep(page, 'Edit appliance');
  await getRow(page, 'Breeze').click();
  await expectAccessibleStep(page, 'Edit key');
  await getButton(page, 'Back').click();
  await getRow(page, 'Learn a key').click();
  await expectAccessibleStep(page, 'Learn a key');
  await getButton(page, 'Back').click();
  await getButton(page, 'Back').click();

  await getRow(page, 'Add appliance').click();
  await page.getByRole('radio', { name: 'TV' }).click();
  await expectAccessibleStep(page, 'Add appliance');
  await getSelectField(page, 'Brand').click();
  await page.getByRole('searchbox').fill('sams');
  await expectAccessibleStep(page, 'Choose a brand');
  await getRow(page, 'Samsung').click();
  await getButton(page, 'Continue').click();
  await getButton(page, 'Send “power”').click();
  await expectAccessibleStep(page, 'Did it respond?');

  await getRow(page, 'Learn').click();
  await getButton(page, 'Learn Power').click();
  await expectAccessibleStep(page, 'Press “Power”');
  await getRow(page, 'Paste a code').click();
  await expectAccessibleStep(page, 'Paste a code');
  await getButton(page, 'Back').click();
  await pressWhenListening(page, hub, fan, 'power');
  await expectAccessibleStep(page, 'Got it');
  await getButton(page, 'Save key').click();
  await expectAccessibleStep(page, 'Learn its keys');
  await getButton(page, 'Continue').click();
  await getButton(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText("Choose whether it's on or off.");
  await expectAccessibleStep(page, 'Name your appliance');
});
