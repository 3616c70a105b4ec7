import { routes, MINUTE_MS, SECOND_MS } from '@hearthbeam/contract';
import { aroundAll, expect, test, vi } from 'vitest';
import { runWithCleanup } from '../../bench/support/cleanup';
import { waitUntil } from '../../dev/wait-until';
import { connectRawSocket } from '../../server/test/live/raw-socket';
import { Cluster } from './cluster';
import { expectNothingLost, expectService, waitUntilIdle } from './invariants';
import { FAULT_DURATION_MS, Load } from './load';

/** `npm run test:faults` sets this mode. */
const isRealTime = import.meta.env.MODE === 'full';
const cluster = new Cluster(isRealTime);

vi.setConfig({ testTimeout: 5 * MINUTE_MS });

aroundAll(
  runSuite =>
    runWithCleanup(async () => {
      await cluster.start();
      await runSuite();
    }),
  2 * MINUTE_MS,
);

/** Runs `injectFault` under load, then checks the invariants that every fault must preserve. */
async function expectRecovery(injectFault: () => Promise<void>, errorStatuses: number[] = []) {
  const load = new Load(cluster);
  try {
    await load.start();
    await waitUntil('a scene to be running', () => load.sceneRunIds.size > 0);
    await injectFault();
    await cluster.passTime(3 * SECOND_MS);
  } finally {
    await load.stop();
  }
  await waitUntilIdle(cluster);
  await expectNothingLost(cluster, load);
  await expectService(cluster);
  expect([...load.errorStatuses], 'statuses of error responses').toEqual(errorStatuses);
}

test('the other replica takes over from one that is killed, and a new one joins', async () => {
  await expectRecovery(async () => {
    cluster.killReplica();
    await cluster.passTime(FAULT_DURATION_MS);
  }).finally(() => cluster.startReplica());
  await expectService(cluster);
});

test('service recovers after every database connection is cut and new ones are refused', () =>
  expectRecovery(async () => {
    cluster.databaseProxy.startOutage();
    await cluster.passTime(FAULT_DURATION_MS);
    cluster.databaseProxy.endOutage();
  }, [503]));

// Connection timeouts run on real timers, which no clock jump shortens.
test.runIf(isRealTime)('service recovers after every database connection goes silent', () =>
  expectRecovery(async () => {
    cluster.databaseProxy.silenceConnections();
    await cluster.passTime(FAULT_DURATION_MS);
  }, [503]),
);

test('service recovers after acks are dropped, delayed and repeated', () =>
  expectRecovery(async () => {
    cluster.hubNetwork.hasAckFaults = true;
    await cluster.passTime(FAULT_DURATION_MS);
    cluster.hubNetwork.hasAckFaults = false;
  }));

test('service recovers after hubs move between replicas', () =>
  expectRecovery(async () => {
    const { connectionsByHubId } = cluster.hubNetwork;
    for (const replica of cluster.replicas) {
      const listOtherConnections = () =>
        [...connectionsByHubId.values()].filter(
          ({ upstream }) => upstream.destroyed || upstream.remotePort !== replica.hubPort,
        );
      cluster.preferredReplica = replica;
      listOtherConnections().forEach(({ client }, index) => {
        // Every second connection stays half-open: its replica does not learn that the hub left.
        if (index % 2 === 0) client.removeAllListeners('close');
        client.destroy();
      });
      await waitUntil('the hubs to reconnect', () => listOtherConnections().length === 0);
      await cluster.passTime(FAULT_DURATION_MS / 2);
    }
    cluster.preferredReplica = undefined;
  }));

test('service recovers after hubs and a phone stop reading', () =>
  expectRecovery(async () => {
    const { owners, replicas, hubNetwork } = cluster;
    const { socket } = await connectRawSocket(replicas[0].apiUrl, owners[0].token);
    socket.pause();
    const connections = owners.map(({ hubIds }) => hubNetwork.connectionsByHubId.get(hubIds[0])!);
    for (const { upstream } of connections) upstream.pause();
    await cluster.passTime(FAULT_DURATION_MS);
    // The hubs now receive frames whose deadlines have passed.
    for (const { upstream } of connections) upstream.resume();
  }));

test('a sign-in code requested while the mail server is down arrives afterwards', async () => {
  const { mailProxy, mailbox, owners } = cluster;
  const { email } = owners[0];
  await expectRecovery(async () => {
    mailProxy.startOutage();
    await cluster.createClient().call(routes.requestSignInCode, { body: { email } });
    await cluster.passTime(FAULT_DURATION_MS);
    await waitUntil('a delivery to fail', () => mailProxy.refusedCount > 0);
    mailProxy.endOutage();
  });
  const { code } = await mailbox.waitForMessage(email, MINUTE_MS);
  await cluster.createClient().call(routes.verifySignInCode, { body: { email, code: code! } });
  expect(mailbox.messages).toHaveLength(1);
});
