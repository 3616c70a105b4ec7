import { DURATIONS_MS } from '@hearthbeam/contract';
import { nanoid } from 'nanoid';
import { afterEach } from 'vitest';
import { applySupplierEvent } from '../../../server/src/missions/supplier-events';
import { PASSKEY_DOMAIN } from '../../../server/test/auth/software-passkey';
import { setUpEnvironment } from '../../../server/test/support/test-environment';
import type { Backend } from './backend';

export function setUpServerBackend(): Backend {
  const environment = setUpEnvironment({ settings: { PASSKEY_DOMAIN } });
  afterEach(() => environment.disconnectHubs());

  return {
    get apiUrl() {
      return environment.apiUrl;
    },
    clock: environment.clock,
    advanceClock: milliseconds => environment.advanceClock(milliseconds),
    signIn: options => environment.signIn(options),
    readSignInCode: async email => (await environment.mailbox.waitForMessage(email)).code!,
    async announceMission(window) {
      await applySupplierEvent(
        environment.db,
        { id: nanoid(), operation: 'change', windows: [window] },
        environment.clock.now(),
      );
    },
    async pairHub(owner) {
      const hub = await environment.pairHub(owner);
      return {
        id: hub.id,
        dropAcks() {
          hub.ackMode = 'drop';
        },
        receiveSignal: timings => hub.hear(timings),
        async goOffline() {
          await hub.disconnect();
          await environment.advanceClock(DURATIONS_MS.heartbeatTimeout);
        },
      };
    },
  };
}
