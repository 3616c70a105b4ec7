import { HOUR_MS, MINUTE_MS, routes } from '@hearthbeam/contract';
import { act, screen } from '@testing-library/react-native';
import { addScene, createPowerTarget } from '../../contract/support/requests';
import { setUpApp } from './support/app-harness';
import {
  advanceTime,
  enterText,
  expectText,
  finishTransitions,
  openTab,
  pressButton,
  pressControl,
  TAB_ROLE,
} from './support/interactions';

/** How often the app reloads while its socket is disconnected. */
const RESYNC_INTERVAL_MS = 15_000;

const app = setUpApp();

/** Moves the clock without running the timers in between, then lets the app reload. */
async function skipTime(milliseconds: number) {
  jest.setSystemTime(Date.now() + milliseconds);
  await advanceTime(RESYNC_INTERVAL_MS);
}

async function pickAction(applianceName: string, actionName: string) {
  await pressButton(applianceName);
  await pressControl('radio', actionName);
  await pressButton('Done');
}

describe('scenes', () => {
  test('a scene saved in the editor appears in the list', async () => {
    await app.account.addAppliance('ac');
    await app.launch();
    await openTab('Scenes');

    await pressButton('Add scene');
    await enterText('Name', 'Cool down');
    await pressButton('Add action');
    await pickAction('Air conditioner', 'Power on');
    await pressButton('Save');

    expect(screen.getByTestId('scene-row')).toHaveTextContent(/Cool down.*1 action/);
  });

  test('a run counts down to a delayed action, which Stop skips', async () => {
    const fan = await app.account.addAppliance('fan');
    const scene = await addScene(app.account, [
      createPowerTarget(fan, true),
      { ...createPowerTarget(fan, false), delaySec: 90 },
    ]);
    await app.launch();
    await openTab('Scenes');

    await pressButton(`Run ${scene.name}`);
    await advanceTime(RESYNC_INTERVAL_MS);
    expectText(/Next in/);
    await pressButton(/^Stop/);

    expectText('Skipped');
  });
});

describe('schedules', () => {
  test('a schedule saved in the editor runs at its time and shows its result', async () => {
    await app.account.addAppliance('tv');
    await app.launch();
    await openTab('Schedules');
    expectText('No schedules');

    await pressButton('Add schedule');
    await enterText('Name', 'News');
    await pressButton('A single action');
    await pickAction('TV', 'Power on');
    await enterText('Hour', '13');
    await enterText('Minute', '00');
    await pressButton('Save');
    expect(screen.getByRole('switch', { name: 'News' })).toBeChecked();
    await skipTime(HOUR_MS);

    expectText('Done');
    expect(screen.getByRole('switch', { name: 'News' })).not.toBeChecked();
  });

  test('an off timer set on the panel turns the appliance off', async () => {
    await app.account.addAppliance('fan', { power: true });
    await app.launch();
    await pressButton('Fan');

    await pressButton('Turn off in…');
    await pressButton('Start timer');
    expect(screen.getByTestId('power-state')).toHaveTextContent('On');
    await skipTime(2 * HOUR_MS);

    expect(screen.getByTestId('power-state')).toHaveTextContent('Off');
  });
});

describe('missions', () => {
  beforeEach(() => app.account.addAppliance('ac', { power: true }));

  function announceMission() {
    const startMs = Date.now() + 30 * MINUTE_MS;
    app.api.announceMission({
      startAt: new Date(startMs),
      endAt: new Date(startMs + HOUR_MS),
      offsetC: 2,
    });
  }

  test('after opting in, an event goes from upcoming to active to achieved', async () => {
    announceMission();
    await app.launch();
    await openTab('Missions');

    await pressControl('switch', 'Take part in missions');
    expect(screen.getByTestId('upcoming-event')).toHaveTextContent(/Eases off by 2 °C/);
    await skipTime(30 * MINUTE_MS);
    expect(screen.getByTestId('active-event')).toHaveTextContent(/24 °C → 26 °C/);
    await skipTime(HOUR_MS);

    expect(screen.getByTestId('past-result')).toHaveTextContent(/Achieved/);
  });

  test('a tapped notification opens its screen', async () => {
    await app.launch();

    await act(async () => app.device.tapNotification('missions'));
    await finishTransitions();

    expect(screen.getByRole(TAB_ROLE, { name: 'Missions' })).toBeSelected();
  });

  test('without notification permission, a notice appears as a banner', async () => {
    app.device.hasPushPermission = false;
    await app.account.call(routes.setMissionOptIn, { body: { missionOptIn: true } });
    announceMission();
    const [notice] = (await app.account.call(routes.listNotices)).notices;
    await app.launch();
    await pressButton('Not now');

    await app.emitLiveEvent({ type: 'notice', notice });

    expect(screen.getByTestId('notice-banner')).toHaveTextContent(/Energy mission at 12:30/);
  });
});
