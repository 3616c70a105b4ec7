import { DURATIONS_MS, routes, SECOND_MS } from '@hearthbeam/contract';
import type { Account } from '../../dev/home/account';
import { expect, expectAccessible, openApp, test, waitForSignInCode } from './support';
import { expectCardText, getButton } from './support/home-screen';
import {
  chooseBrand,
  expectHeading,
  getRow,
  getSelectField,
  openFromAddDevice,
  provisionHub,
  submitWifiPassword,
} from './support/setup-screens';

async function listHubStatuses(account: Account) {
  const { homes } = await account.call(routes.listHomes);
  return homes[0].hubs.map(hub => hub.status);
}

test('check 2: a hub paired with valid Wi-Fi details shows online', async ({
  page,
  account,
  stack,
}) => {
  const password = 'Tr0ub4dor-3';
  const sentData: string[] = [];
  page.on('request', request => sentData.push(request.url(), request.postData() ?? ''));
  page.on('websocket', socket =>
    socket.on('framesent', frame => sentData.push(String(frame.payload))),
  );
  await openApp(page, account);

  await getButton(page, 'Add device').click();
  await provisionHub(page, stack.bench.ensureSpareHub(), password);
  await expect(page.getByText('Your hub is online.')).toBeVisible();
  await getSelectField(page, 'Room').click();
  await getButton(page, 'New room').click();
  await page.getByLabel('Room name').fill('  Attic ');
  await getButton(page, 'Add room').click();
  await getButton(page, 'Save').click();
  await getButton(page, 'Not now').click();
  await openFromAddDevice(page, 'Manage hubs');

  await expect(getRow(page, 'Attic hub')).toContainText(/Attic · No appliances.*Online/);
  expect(sentData.join()).toContain('fingerprint');
  expect(sentData.join()).not.toContain(password);
  const readStorage = async () =>
    JSON.stringify(await page.context().storageState({ indexedDB: true }));
  await expect.poll(readStorage).toContain('Attic hub');
  expect(await readStorage()).not.toContain(password);
});

test('a new user goes from an e-mailed code to an air conditioner that obeys', async ({
  page,
  stack,
}) => {
  const email = 'new@example.com';
  const hub = stack.bench.ensureSpareHub();
  const ac = hub.appliances.find(appliance => appliance.name === 'Air conditioner')!;
  await openApp(page);
  await page.getByLabel('E-mail address').fill(email);
  await getButton(page, 'Send code').click();
  await page.getByLabel('Sign-in code').fill(await waitForSignInCode(stack, email));

  await getButton(page, 'Add device').click();
  await provisionHub(page, hub);
  await getButton(page, 'Save').click();
  await getButton(page, 'Add appliance').click();

  await chooseBrand(page, 'gree', 'Gree');
  await getButton(page, 'Continue').click();
  await getButton(page, 'Send “power”').click();
  await expectHeading(page, 'Did it respond?');
  expect(ac.state).toMatchObject({ power: true, setTempC: 26 });
  await getButton(page, 'Yes').click();
  await getButton(page, 'Send a new temperature').click();
  await expectHeading(page, 'Did it respond?');
  expect(ac.state.setTempC).toBe(24);
  await getButton(page, 'Yes').click();
  await page.getByRole('radio', { name: "It's on" }).click();
  await getButton(page, 'Save').click();
  await expectCardText(page, ac.name, 'On · Cool · 24 °C');

  await getButton(page, 'Turn off Air conditioner').click();
  await expectCardText(page, ac.name, 'Off');
  await expect.poll(() => ac.state.power).toBe(false);
  await getButton(page, 'Turn on Air conditioner').click();
  await expectCardText(page, ac.name, 'On · Cool · 24 °C');
  await expect.poll(() => ac.state).toMatchObject({ power: true, mode: 'cool', setTempC: 24 });
});

test('each reason for not finding a hub has its own message', async ({ page, account, stack }) => {
  const hub = stack.bench.ensureSpareHub();
  await hub.setConditions({ isUnplugged: true });
  stack.bench.setPhoneConditions({
    isPermissionRefused: true,
    isBluetoothOff: true,
    isLocationOff: true,
  });
  await page.clock.install();
  await openApp(page, account);
  await getButton(page, 'Add device').click();

  await getButton(page, 'Continue').click();
  await expectHeading(page, 'Permission needed');

  await getButton(page, 'Open settings').click();
  await expect.poll(() => stack.bench.createSnapshot().phone.isPermissionRefused).toBe(false);
  await getButton(page, 'Try again').click();
  await expectHeading(page, 'Bluetooth is off');

  stack.bench.setPhoneConditions({ isBluetoothOff: false });
  await getButton(page, 'Try again').click();
  await expectHeading(page, 'Location is off');

  stack.bench.setPhoneConditions({ isLocationOff: false });
  await getButton(page, 'Try again').click();
  await expectHeading(page, 'Looking for your hub');
  await page.clock.fastForward(20 * SECOND_MS);
  await expectHeading(page, 'No hub found');

  await hub.setConditions({ isUnplugged: false });
  await getButton(page, 'Try again').click();
  await expect(getRow(page, hub.name)).toBeVisible();
});

test('a wrong Wi-Fi password is named, and giving up deletes the pairing', async ({
  page,
  account,
  stack,
}) => {
  const hub = stack.bench.ensureSpareHub();
  await openApp(page, account);
  await getButton(page, 'Add device').click();

  await provisionHub(page, hub, 'short');
  await expect(page.getByRole('alert')).toHaveText('A Wi-Fi password has 8 to 63 characters.');
  await submitWifiPassword(page, 'wrong password');
  await expect(page.getByRole('alert')).toHaveText(
    "The hub couldn't join. Check the Wi-Fi password.",
  );
  await expect(page.getByLabel('Password', { exact: true })).toHaveValue('wrong password');
  expect(await listHubStatuses(account)).toEqual(['pairing']);

  await getButton(page, 'Cancel setup').click();
  await getButton(page, 'Stop').click();
  await expect(page.getByText('No devices yet')).toBeVisible();
  await expect.poll(() => listHubStatuses(account)).toEqual([]);
  await expect.poll(() => hub.status).toBe('pairing');
});

test('a hub that misses the 90 s deadline offers Retry and Restart hub', async ({
  page,
  account,
  stack,
}) => {
  const hub = stack.bench.ensureSpareHub();
  await hub.setConditions({ isServerUnreachable: true });
  await page.clock.install();
  await openApp(page, account);
  await getButton(page, 'Add device').click();
  await provisionHub(page, hub);

  for (const choice of ['Retry', 'Restart hub']) {
    await expect(page.getByRole('timer')).toHaveText(/^1:\d\d$/);
    await page.clock.fastForward(DURATIONS_MS.hubOnlineTimeout);
    await expectHeading(page, "The hub didn't come online");
    await expectAccessible(page);
    await getButton(page, choice).click();
  }

  await hub.enterPairingMode();
  await hub.setConditions({ isServerUnreachable: false });
  await getButton(page, 'The light is on').click();
  await getRow(page, hub.name).click();
  await getRow(page, 'Another network…').click();
  await page.getByLabel('Network name').fill('Hidden network');
  await submitWifiPassword(page, '');

  await expect(page.getByText('Your hub is online.')).toBeVisible();
  expect(await listHubStatuses(account)).toEqual(['online']);
});
