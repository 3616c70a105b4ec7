import { EventEmitter } from 'node:events';
import { format } from 'node:util';
import { LIVE_EVENTS_NAME, type LiveEvent } from '@hearthbeam/contract';
import { act, render } from '@testing-library/react-native';
import { io } from 'socket.io-client';
import { App } from '../../../../App';
import { offlineCache, preferenceStorage } from '../../../../src/data/storage';
import { FakeApi } from '../../../fake-api/fake-api';
import { Account } from './account';
import { finishTransitions } from './interactions';
import { StandInDevice } from './stand-in-device';

const START_TIME = new Date('2027-01-11T12:00:00Z');

/** The real `App` on a fake API and a stand-in device. The app and the fake share Jest's clock. */
class AppHarness {
  api: FakeApi;
  device: StandInDevice;
  /** The account whose token is on the device. */
  account: Account;
  /** How far the fake API's clock is ahead of the phone's. */
  serverClockOffsetMs: number;

  /** Never connects, so the app learns of changes by polling. */
  private socket: EventEmitter;

  async reset() {
    jest.clearAllTimers();
    jest.setSystemTime(START_TIME);
    await Promise.all([offlineCache.clear(), preferenceStorage.clear()]);
    this.serverClockOffsetMs = 0;
    this.api = new FakeApi({ now: () => new Date(Date.now() + this.serverClockOffsetMs) });
    this.device = new StandInDevice(this.api);
    this.account = this.createAccount('user@example.com');
    this.device.storedToken = this.account.token;
    this.socket = createSocket();
    jest.mocked(io).mockReturnValue(this.socket);
    // Jest has no XMLHttpRequest, so axios uses fetch.
    jest.spyOn(globalThis, 'fetch').mockClear().mockImplementation(this.api.fetch);
  }

  createAccount(email: string) {
    return new Account(this.api, email);
  }

  async launch() {
    render(<App services={this.device.services} />);
    await finishTransitions();
  }

  async emitLiveEvent(event: LiveEvent) {
    await act(async () => this.socket.emit(LIVE_EVENTS_NAME, [event]));
  }
}

function createSocket() {
  const socket = new EventEmitter();
  return Object.assign(socket, {
    connected: false,
    active: true,
    off: () => socket.removeAllListeners(),
    disconnect: () => socket,
  });
}

/** Resets the harness before each test of the calling file, and fails a test that logs an error or warning. */
export function setUpApp() {
  jest.useFakeTimers();
  const harness = new AppHarness();
  const loggedMessages: string[] = [];
  for (const level of ['error', 'warn'] as const) {
    jest
      .spyOn(console, level)
      .mockImplementation((...args) => loggedMessages.push(format(...args)));
  }
  beforeEach(() => harness.reset());
  afterEach(() => expect(loggedMessages.splice(0)).toEqual([]));
  return harness;
}
