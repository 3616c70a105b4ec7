import { randomUUID } from 'node:crypto';
import { DURATIONS_MS, routes } from '@hearthbeam/contract';
import { afterAll, beforeAll, vi } from 'vitest';
import { ManualClock } from '../../../server/test/support/manual-clock';
import { TestUser } from '../../../server/test/support/test-user';
import { FakeApi } from '../../fake-api/fake-api';
import type { Backend } from './backend';
import { createHubIdentity } from './requests';

const API_URL = 'https://api.invalid';

/** Routes the global `fetch` to a fake for the tests of the calling file or `describe` block. */
export function setUpFakeBackend(): Backend & { api: FakeApi } {
  const clock = new ManualClock(Date.parse('2027-01-11T12:00:00Z'));
  const api = new FakeApi(clock);
  beforeAll(() => void vi.stubGlobal('fetch', api.fetch));
  afterAll(() => void vi.unstubAllGlobals());

  async function advanceClock(milliseconds: number) {
    clock.nowMs += milliseconds;
    api.runDueWork();
  }

  return {
    api,
    apiUrl: API_URL,
    clock,
    advanceClock,
    signIn: async ({ email = `${randomUUID()}@example.com`, timeZone } = {}) =>
      new TestUser(API_URL, api.signIn(email, { timeZone })),
    readSignInCode: async email => api.getSignInCode(email),
    announceMission: async window => api.announceMission(window),
    async pairHub(owner) {
      const { id } = await owner.call(routes.createHub, { body: createHubIdentity() });
      api.setHubConditions(id, { status: 'online' });
      return {
        id,
        dropAcks: () => api.setHubConditions(id, { dropsAcks: true }),
        receiveSignal: timings => api.receiveSignal(id, timings),
        async goOffline() {
          api.setHubConditions(id, { status: 'offline' });
          await advanceClock(DURATIONS_MS.heartbeatTimeout);
        },
      };
    },
  };
}
