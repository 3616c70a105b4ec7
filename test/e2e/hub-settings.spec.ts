import { expect, openApp, test } from './support';
import { getButton } from './support/home-screen';
import { expectHeading, getRow, openFromAddDevice, provisionHub } from './support/setup-screens';

test('a hub that is renamed, moved, put on new Wi-Fi and restarted keeps its appliances', async ({
  page,
  account,
}) => {
  const hub = await account.addHub();
  await account.addAppliance(hub);
  await openApp(page, account);
  await openFromAddDevice(page, 'Manage hubs');
  await getRow(page, hub.name).click();

  await getRow(page, 'Rename').click();
  await page.getByLabel('Hub name').fill('Bookshelf');
  await getButton(page, 'Save').click();
  await getRow(page, 'Room').click();
  await getRow(page, 'Office').click();

  await getRow(page, 'Change Wi-Fi').click();
  await hub.enterPairingMode();
  await provisionHub(page, hub);
  await expectHeading(page, 'Back online');
  expect(hub.status).toBe('online');
  await getButton(page, 'Done').click();

  await getRow(page, 'Restart hub').click();
  await expect(page.getByText('Bookshelf is restarting.')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getRow(page, 'Bookshelf')).toContainText('Office · 1 appliance');
});

test('removing a hub moves its appliances, or names those it deletes', async ({
  page,
  account,
}) => {
  const firstHub = await account.addHub();
  const secondHub = await account.addHub({ room: 'Bedroom' });
  await account.addAppliance(firstHub, { type: 'tv' });
  await account.addAppliance(firstHub, { type: 'fan' });
  await openApp(page, account);
  await openFromAddDevice(page, 'Manage hubs');

  await getRow(page, firstHub.name).click();
  await getRow(page, 'Remove hub').click();
  await getRow(page, 'Move to Bedroom hub').click();
  await getButton(page, 'Remove').click();
  await expect(getRow(page, secondHub.name)).toContainText('2 appliances');
  await expect.poll(() => firstHub.isClaimed).toBe(false);

  await getRow(page, secondHub.name).click();
  await getRow(page, 'Remove hub').click();
  await expect(page.getByRole('alertdialog')).toContainText('TV and Fan will be deleted too');
  await getButton(page, 'Remove').click();
  await expectHeading(page, 'No hubs yet');
});
