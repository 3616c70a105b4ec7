import { act, renderHook } from '@testing-library/react-native';
import { ApiError } from '../../../src/domain/api-error';
import { createCommands, getCommand } from '../../../src/infrastructure/services/commands.service';
import {
  backgroundEvents,
  liveEvents,
  signOutEvents,
} from '../../../src/presentation/store/app-events';
import {
  sendAction,
  sendTemperature,
  sendToAppliances,
  useControlState,
} from '../../../src/presentation/store/commands.store';
import { useAppliance, useHomesStore } from '../../../src/presentation/store/homes.store';
import { buildAppliance, buildCommand, buildHome } from '../../support/build-home';

jest.mock('../../../src/infrastructure/services/commands.service');
jest.useFakeTimers();

const ac = buildAppliance('ac', { state: { power: true } });
const powerOff = { action: 'set', params: { power: false } } as const;
const failure = { status: 'failed', error: "Hub didn't respond", resultState: null };

beforeEach(() => {
  let commandCount = 0;
  jest
    .mocked(createCommands)
    .mockReset()
    .mockImplementation(async targets =>
      targets.map(target => ({ ...target, id: `command${++commandCount}`, status: 'sent' })),
    );
  jest
    .mocked(getCommand)
    .mockReset()
    .mockImplementation(async id => ({ id, status: 'sent' }));
  useHomesStore.setState({ data: [buildHome([ac])] });
});

afterEach(async () => {
  await act(async () => signOutEvents.emit());
  await jest.runAllTimersAsync();
});

const renderControl = () => renderHook(() => useControlState(useAppliance(ac.id) ?? ac)).result;
const advanceTime = (ms = 0) => act(() => jest.advanceTimersByTimeAsync(ms));
const getPostedParams = () =>
  jest.mocked(createCommands).mock.calls.map(([targets]) => targets.map(({ params }) => params));

function emitResult(id, action, overrides = {}) {
  const command = buildCommand(ac, action, { id, ...overrides });
  return act(async () => liveEvents.emit([{ type: 'command', command }]));
}

test("an earlier tap's ack does not lower the displayed temperature", async () => {
  const control = renderControl();
  act(() => sendTemperature(ac, 25));
  await advanceTime(500);
  act(() => sendTemperature(ac, 26));

  await emitResult('command1', { action: 'set', params: { setTempC: 25 } });

  expect(control.current.settings.setTempC).toBe(26);
});

test('a waiting temperature is sent before a change of mode', async () => {
  sendTemperature(ac, 25);
  sendAction(ac, { action: 'set', params: { mode: 'heat' } });
  await advanceTime(500);

  expect(getPostedParams()).toEqual([[{ setTempC: 25 }, { mode: 'heat' }]]);
});

test('a waiting temperature is sent at once when the app leaves the foreground', async () => {
  sendTemperature(ac, 25);
  backgroundEvents.emit();
  await advanceTime();

  expect(getPostedParams()).toEqual([[{ setTempC: 25 }]]);
});

test('sign-out drops a waiting temperature', async () => {
  sendTemperature(ac, 25);
  signOutEvents.emit();
  await advanceTime(500);

  expect(createCommands).not.toHaveBeenCalled();
});

test('a live result that overtakes the response settles the command', async () => {
  const control = renderControl();
  let respond;
  jest.mocked(createCommands).mockReturnValueOnce(new Promise(resolve => (respond = resolve)));
  await act(async () => sendAction(ac, powerOff));

  await emitResult('early', powerOff);
  await act(async () => respond([{ id: 'early', status: 'sent' }]));

  expect(control.current).toMatchObject({ isPending: false, settings: { power: false } });
});

test('a failure restores the acknowledged state and shows the error', async () => {
  const control = renderControl();
  await act(async () => sendAction(ac, powerOff));

  await emitResult('command1', powerOff, failure);

  expect(control.current).toMatchObject({ error: "Hub didn't respond", settings: { power: true } });
});

test('a late ack corrects the state and clears the error', async () => {
  const control = renderControl();
  await act(async () => sendAction(ac, powerOff));
  await emitResult('command1', powerOff, failure);

  act(() => liveEvents.emit([{ type: 'state', state: buildCommand(ac, powerOff).resultState }]));

  expect(control.current).toMatchObject({ error: null, settings: { power: false } });
});

test('a command whose first poll fails is settled by the next one', async () => {
  const control = renderControl();
  jest
    .mocked(getCommand)
    .mockRejectedValueOnce(new ApiError('unreachable', ''))
    .mockResolvedValueOnce(buildCommand(ac, powerOff, { id: 'command1' }));
  await act(async () => sendAction(ac, powerOff));

  await advanceTime(2000);

  expect(control.current).toMatchObject({
    isPending: false,
    error: null,
    settings: { power: false },
  });
});

test("once polls have failed for the ack timeout, all of a hub's commands are not confirmed", async () => {
  const control = renderControl();
  jest.mocked(getCommand).mockRejectedValue(new ApiError('offline', ''));
  await act(async () => [1, 2].forEach(() => sendAction(ac, powerOff)));

  await advanceTime(11_000);

  expect(control.current).toMatchObject({ isPending: false, error: 'Not confirmed' });
});

test('a command that is missing from the response does not stay pending', async () => {
  const control = renderControl();
  jest.mocked(createCommands).mockResolvedValueOnce([]);

  await act(async () => sendAction(ac, powerOff));

  expect(control.current).toMatchObject({ isPending: false, error: 'Not confirmed' });
});

test('each second, only the oldest pending command of each hub is polled', async () => {
  const appliances = Array.from({ length: 100 }, (_, index) =>
    buildAppliance('tv', { id: `tv${index}`, hubId: `hub${index % 2}` }),
  );
  void sendToAppliances(appliances, powerOff);

  await advanceTime(2000);

  expect(createCommands).toHaveBeenCalledTimes(1);
  expect(jest.mocked(getCommand).mock.calls.flat()).toEqual([
    'command1',
    'command2',
    'command1',
    'command2',
  ]);
});
