import { DURATIONS_MS, routes, SECOND_MS } from '@hearthbeam/contract';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, userEvent, within } from '@testing-library/react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';
import { addScene, addSchedule, createPowerTarget } from '../../contract/support/requests';
import { setUpApp } from './support/app-harness';
import {
  advanceTime,
  enterText,
  expectNoText,
  expectText,
  finishTransitions,
  getButton,
  openTab,
  pressButton,
  pressControl,
} from './support/interactions';

const OFFLINE_BANNER = "You're offline. Showing the last known state.";
const UNREACHABLE_BANNER = "Can't reach Hearthbeam. Showing the last known state.";

const app = setUpApp();

async function signInWithCode(email: string) {
  await enterText('E-mail address', email);
  await pressButton('Send code');
  // The field unmounts on the sixth digit, before `userEvent` could blur it.
  fireEvent.changeText(screen.getByLabelText('Sign-in code'), app.api.getSignInCode(email));
  await finishTransitions();
}

async function setDeviceOnline(isOnline: boolean) {
  await act(async () => app.device.setOnline(isOnline));
  await finishTransitions();
}

/** Gestures are recognized in native code, which `userEvent` does not reach. */
async function longPressFirstCard() {
  const [card] = screen.getAllByTestId('appliance-card');
  const { gesture } = within(card).UNSAFE_getByType(GestureDetector).props;
  await act(async () => fireGestureHandler(gesture));
}

async function listSentParams(appliance: { id: string }) {
  const { commands } = await app.account.call(routes.listApplianceHistory, { params: appliance });
  return commands.map(command => command.params).reverse();
}

describe('control', () => {
  test('a card shows the pending state until a slow ack arrives', async () => {
    const ac = await app.account.addAppliance('ac');
    app.api.setHubConditions(ac.hubId, { ackDelayMs: 4 * SECOND_MS });
    await app.launch();

    await pressButton('Turn on Air conditioner');
    expectText('Turning on…');
    await advanceTime(3 * SECOND_MS);
    expectText('Turning on…');
    await advanceTime(SECOND_MS);

    expectText('On · Cool · 24 °C');
  });

  test("a card shows “Hub didn't respond” 10 s after a dropped ack, and keeps its state", async () => {
    const tv = await app.account.addAppliance('tv');
    app.api.setHubConditions(tv.hubId, { dropsAcks: true });
    await app.launch();

    await pressButton('Turn on TV');
    await advanceTime(DURATIONS_MS.ackTimeout - SECOND_MS);
    expectText('Turning on…');
    await advanceTime(SECOND_MS);

    expect(getButton("TV, Off, Hub didn't respond")).toHaveTextContent(/Hub didn't respond/);
  });

  test('an offline hub disables the controls of the card and the panel', async () => {
    const ac = await app.account.addAppliance('ac', { power: true });
    app.api.setHubConditions(ac.hubId, { status: 'offline' });
    await app.launch();
    expect(getButton('Turn off Air conditioner')).toBeDisabled();

    await pressButton(ac.name);

    expectText('Hub offline');
    for (const name of ['Turn off', 'Mark as off', 'Raise temperature']) {
      expect(getButton(name)).toBeDisabled();
    }
    expect(screen.getByRole('radio', { name: 'Heat' })).toBeDisabled();
  });

  test('quick temperature taps send only the last value', async () => {
    const ac = await app.account.addAppliance('ac', { power: true });
    await app.launch();
    await pressButton(ac.name);

    for (let tap = 0; tap < 4; tap++) await userEvent.press(getButton('Raise temperature'));
    await advanceTime(2 * SECOND_MS);

    expect(screen.getByTestId('set-temperature')).toHaveTextContent('28°C');
    expect(await listSentParams(ac)).toEqual([{ setTempC: 28 }]);
  });

  test.each([
    ['tv', 'button', 'Channel up', { key: 'channelUp' }],
    ['speaker', 'button', 'Volume up', { key: 'volumeUp' }],
    ['fan', 'radio', /2/, { level: 2 }],
    ['light', 'radio', /2/, { level: 2 }],
  ] as const)('the %s panel sends its own controls', async (type, role, name, expectedParams) => {
    const appliance = await app.account.addAppliance(type, { power: true });
    await app.launch();
    await pressButton(appliance.name);

    await pressControl(role, name);

    expect(await listSentParams(appliance)).toEqual([expectedParams]);
  });

  test('a long press selects cards, and one action applies to all of them', async () => {
    await app.account.addAppliance('tv', { power: true });
    await app.account.addAppliance('fan', { power: true });
    await app.launch();

    await longPressFirstCard();
    await pressButton('Fan');
    await pressButton('Apply to selected');
    await pressButton('Apply to 2 appliances');
    await advanceTime(DURATIONS_MS.commandPollInterval);

    expectText('2 succeeded');
    await pressButton('Done');
    expect(screen.getAllByText('Off')).toHaveLength(2);
  });
});

describe('connection', () => {
  async function sendUnansweredCommand() {
    const tv = await app.account.addAppliance('tv');
    await app.launch();
    app.api.isUnresponsive = true;
    await pressButton('Turn on TV');
    return tv;
  }

  async function relaunchOffline() {
    await app.account.addAppliance('ac', { power: true });
    await app.launch();
    await advanceTime(SECOND_MS);
    screen.unmount();
    app.device.setOnline(false);
    jest.mocked(fetch).mockClear();
    await app.launch();
  }

  test('a request times out after 15 s and leaves the app read-only', async () => {
    await sendUnansweredCommand();

    await advanceTime(DURATIONS_MS.requestTimeout - SECOND_MS);
    expectNoText(UNREACHABLE_BANNER);
    await advanceTime(SECOND_MS);

    expectText(UNREACHABLE_BANNER);
    expect(getButton('TV, Off, Not confirmed')).toBeOnTheScreen();
    expect(getButton('Turn on TV')).toBeDisabled();
  });

  test('the app recovers from a timeout by itself, without sending the command again', async () => {
    const tv = await sendUnansweredCommand();
    await advanceTime(DURATIONS_MS.requestTimeout);
    expectText(UNREACHABLE_BANNER);

    app.api.isUnresponsive = false;
    await advanceTime(DURATIONS_MS.requestTimeout + 2 * SECOND_MS);

    expectNoText(UNREACHABLE_BANNER);
    expect(getButton('Turn on TV')).toBeEnabled();
    expect(await listSentParams(tv)).toEqual([]);
  });

  test('an offline start shows the cached state read-only and sends nothing', async () => {
    await relaunchOffline();

    expectText(OFFLINE_BANNER);
    expectText('On · Cool · 24 °C');
    expect(getButton('Turn off Air conditioner')).toBeDisabled();
    expect(fetch).not.toHaveBeenCalled();
  });

  test('after an offline start, the app reloads when the connection returns', async () => {
    await relaunchOffline();
    await app.account.addAppliance('tv');

    await setDeviceOnline(true);

    expectNoText(OFFLINE_BANNER);
    expect(getButton('Turn on TV')).toBeEnabled();
  });

  test('an offline start without a session asks for a connection', async () => {
    app.device.storedToken = null;
    app.device.setOnline(false);
    await app.launch();

    expectText(/Connect to the internet to sign in/);
    expect(getButton('Send code')).toBeDisabled();
  });
});

describe('session', () => {
  const cacheStorage = createAsyncStorage('offline-cache');

  async function launchWithCachedData() {
    const tv = await app.account.addAppliance('tv');
    const scene = await addScene(app.account, [createPowerTarget(tv, true)]);
    await addSchedule(app.account, { sceneId: scene.id });
    await app.launch();
    await openTab('Schedules');
    await advanceTime(SECOND_MS);
  }

  async function triggerUnauthorizedResponse() {
    await app.account.call(routes.signOut);
    await openTab('Home');
  }

  test('a code signs a new account in to an empty Home', async () => {
    app.device.storedToken = null;
    await app.launch();

    await signInWithCode('new@example.com');

    expectText('No devices yet');
    expect(getButton('Add device')).toBeEnabled();
    expect(app.device.storedToken).not.toBeNull();
  });

  test('a 401 returns to Sign in and clears the token and the cache', async () => {
    await launchWithCachedData();
    expect(await cacheStorage.getAllKeys()).toContain('v1/schedules');

    await triggerUnauthorizedResponse();

    expectText(/You've been signed out/);
    expect(app.device.storedToken).toBeNull();
    expect(await cacheStorage.getAllKeys()).toEqual([]);
  });

  test("after a 401, the next user sees nothing from the previous user's stores", async () => {
    await launchWithCachedData();
    expectText('Morning');
    await triggerUnauthorizedResponse();

    await signInWithCode('next@example.com');
    // Offline, no response can replace what a store has kept.
    await setDeviceOnline(false);
    await openTab('Schedules');

    expect(getButton('Try again')).toBeOnTheScreen();
    expectNoText('Morning');
  });
});
