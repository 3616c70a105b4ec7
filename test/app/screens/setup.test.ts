import { routes, SECOND_MS } from '@hearthbeam/contract';
import { screen } from '@testing-library/react-native';
import { inviteMember } from '../../contract/support/requests';
import { TV_POWER_CODE, TV_POWER_TIMINGS } from '../../contract/support/signals';
import { setUpApp } from './support/app-harness';
import {
  advanceTime,
  enterText,
  expectNoText,
  expectText,
  getButton,
  openTab,
  pressButton,
  pressControl,
} from './support/interactions';
import {
  DISCOVERED_HUB_IDENTITY,
  DISCOVERED_HUB_NAME,
  HUB_ONLINE_DELAY_MS,
  WIFI_SSID,
} from './support/stand-in-device';

const app = setUpApp();

async function openOwnerMenu(appliance: { name: string }) {
  await pressButton(appliance.name);
  await pressButton('More options');
}

describe('hubs', () => {
  async function sendWifiCredentials() {
    await pressButton('Continue');
    await pressButton(DISCOVERED_HUB_NAME);
    await pressButton(WIFI_SSID);
    await enterText('Password', 'wifi-password');
    await pressButton('Connect');
  }

  test('Add hub waits for the hub to come online, then names it', async () => {
    await app.launch();
    await pressButton('Add device');
    await sendWifiCredentials();
    expectText('Almost there');

    await advanceTime(HUB_ONLINE_DELAY_MS + 2 * SECOND_MS);
    await pressButton(/^Room:/);
    await pressButton('Bedroom');
    await pressButton('Save');

    expect(getButton('Add appliance')).toBeEnabled();
    expect((await app.account.call(routes.listHomes)).homes[0].hubs).toMatchObject([
      { name: 'Bedroom hub', room: 'Bedroom', status: 'online' },
    ]);
  });

  test("a hub's settings put it on new Wi-Fi", async () => {
    const hub = await app.account.addHub(DISCOVERED_HUB_IDENTITY);
    await app.launch();
    await pressButton('Add device');
    await pressButton('Manage hubs');
    expect(getButton(hub.name)).toHaveTextContent(/Hall · No appliances.*Online/);
    await pressButton(hub.name);
    await pressButton('Change Wi-Fi');

    await sendWifiCredentials();
    expectText('Almost there');
    app.api.setHubConditions(hub.id, { status: 'online' });
    await advanceTime(2 * SECOND_MS);

    expectText('Back online');
  });
});

describe('appliances', () => {
  test('Add appliance confirms a code set with two keys and adds its card', async () => {
    await app.account.addHub();
    await app.launch();
    await pressButton('Add device');
    await pressButton('Add appliance');
    await pressControl('radio', 'TV');
    await pressButton(/^Brand:/);
    await enterText(/^Search/, 'samsung');
    await pressButton('Samsung');
    await pressButton('Continue');

    await pressButton('Send “power”');
    await pressButton('Yes');
    await pressButton('Send “volume up”');
    await pressButton('Yes');
    await pressControl('radio', "It's on");
    await pressButton('Save');

    expect(getButton('Turn off TV')).toBeEnabled();
  });

  test("a key learned from the original remote appears on the appliance's panel", async () => {
    const fan = await app.account.addAppliance('fan');
    await app.launch();
    await pressButton(fan.name);
    await pressButton('Learn a key');
    expectText('Listening…');

    app.api.receiveSignal(fan.hubId, TV_POWER_TIMINGS);
    await advanceTime(SECOND_MS);
    await enterText('Key name', 'Breeze');
    await pressButton('Save key');

    expect(getButton('Breeze')).toBeEnabled();
  });

  test('Edit appliance renames a learned key', async () => {
    const fan = await app.account.addAppliance('fan');
    await app.account.call(routes.createLearnedKey, {
      params: fan,
      body: { label: 'Breeze', irCode: TV_POWER_CODE },
    });
    await app.launch();
    await openOwnerMenu(fan);
    await pressButton('Edit');
    await pressButton('Breeze');

    await enterText('Key name', 'Timer');
    await pressButton(/^Save/);

    expectText('Edit appliance');
    expect(getButton('Timer')).toBeOnTheScreen();
  });

  test('Delete names the affected member before it removes the card', async () => {
    const fan = await app.account.addAppliance('fan');
    await app.account.shareWith(app.createAccount('member@example.com'), fan);
    await app.launch();
    await openOwnerMenu(fan);

    await pressButton('Delete');
    expectText(/member@example\.com/);
    await pressButton('Delete');

    expectText('No appliances yet');
  });
});

describe('sharing', () => {
  test("Share invites a member to the panel's appliance", async () => {
    const fan = await app.account.addAppliance('fan');
    await app.launch();
    await openOwnerMenu(fan);
    await pressButton('Share');

    await enterText("Member's e-mail address", 'member@example.com');
    await pressButton('Send invitation');

    expect(screen.getByTestId('share-card')).toHaveTextContent(
      /member@example\.com.*Expires in 7 days/,
    );
  });

  test('accepting an invitation in the Inbox adds the card to Home', async () => {
    const owner = app.createAccount('owner@example.com');
    await inviteMember(owner, app.account.user.email, [await owner.addAppliance('fan')]);
    await app.launch();

    await pressButton('Inbox, 1 new');
    await pressButton(/^Accept/);

    expect(getButton('Turn on Fan')).toBeEnabled();
  });

  test("a member's panel has the controls, and no Edit, Share, Delete or Learn", async () => {
    const owner = app.createAccount('owner@example.com');
    await owner.shareWith(app.account, await owner.addAppliance('fan'));
    await app.launch();

    await pressButton('Fan');

    expect(getButton('Turn on')).toBeEnabled();
    expect(screen.queryByLabelText('More options')).not.toBeOnTheScreen();
    expectNoText(/^(Edit|Share|Delete|Learn a key)$/);
  });
});

describe('profile', () => {
  beforeEach(async () => {
    await app.launch();
    await openTab('Profile');
  });

  test('an added passkey signs in after signing out', async () => {
    await pressButton('Passkeys');
    await pressButton('Add a passkey');
    expectText(/Not used yet/);
    await pressButton('Back');
    await pressButton('Sign out');
    expectText('Sign out?');
    await pressButton('Sign out');

    await pressButton('Use a passkey');

    expectText('No devices yet');
  });

  test('another signed-in device can be signed out', async () => {
    app.api.signIn(app.account.user.email, { deviceName: 'Tablet' });
    await pressButton('Signed-in devices');

    await pressButton('Sign out Tablet');
    await pressButton('Sign out');

    expectText("You're not signed in anywhere else.");
  });

  test('the account is deleted only after DELETE is typed', async () => {
    await pressButton('Delete account');
    await enterText('Type DELETE to confirm', 'delete');
    await pressButton('Delete account');
    expectText('Type DELETE in capital letters.');

    await enterText('Type DELETE to confirm', 'DELETE');
    await pressButton('Delete account');

    expect(getButton('Send code')).toBeOnTheScreen();
    await expect(app.account.call(routes.getAccount)).rejects.toMatchObject({ status: 401 });
  });
});
