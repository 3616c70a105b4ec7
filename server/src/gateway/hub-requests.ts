import { COMMAND_ERRORS, DURATIONS_MS } from '@hearthbeam/contract';
import { nanoid } from 'nanoid';
import type { ServerContext } from '../context';
import { ApiError } from '../http/api-error';
import type { DeliveryResult, HubConnection, HubMessage, HubOperation } from './hub-connection';

interface HubRequest {
  replicaId: string;
  hubId: string;
  message: HubMessage;
  sentAtMs: number;
}

interface AwaitedResult {
  timeoutAtMs: number;
  resolve(result: DeliveryResult): void;
}

export type SendHubRequest = (hubId: string, operation: HubOperation) => Promise<void>;

export function describeDeliveryFailure(result: DeliveryResult): string {
  return result === 'rejected' ? COMMAND_ERRORS.transmitFailed : COMMAND_ERRORS.noResponse;
}

/** Carries operations that are not stored as commands to the replica that holds the hub, and back. */
export function createHubRequests(
  { db, clock, bus, tasks }: ServerContext,
  replicaId: string,
  getConnection: (hubId: string) => HubConnection | undefined,
): SendHubRequest {
  const requestTopic = bus.openTopic<HubRequest>('hub-request');
  const resultTopic = bus.openTopic<{ id: string; result: DeliveryResult }>('hub-request-result');
  const awaitedResults = new Map<string, AwaitedResult>();

  async function deliverRequest({ hubId, message, sentAtMs }: HubRequest): Promise<void> {
    const connection = getConnection(hubId);
    const result = (await connection?.sendMessages([message], sentAtMs)) ?? 'unacknowledged';
    // A hub can reboot without closing its socket.
    if (message.op === 'restart' && result === 'executed') connection?.close();
    resultTopic.publish({ id: message.id, result });
  }

  requestTopic.subscribe(request => {
    if (request.replicaId === replicaId) void deliverRequest(request);
  });
  resultTopic.subscribe(({ id, result }) => awaitedResults.get(id)?.resolve(result));
  tasks.add('expire-hub-requests', () => {
    for (const { timeoutAtMs, resolve } of awaitedResults.values()) {
      if (timeoutAtMs <= clock.now().getTime()) resolve('unacknowledged');
    }
    return Promise.resolve();
  });

  return async (hubId, operation) => {
    const hub = await db
      .selectFrom('hubs')
      .select('replicaId')
      .where('id', '=', hubId)
      .where('status', '=', 'online')
      .executeTakeFirst();
    if (!hub?.replicaId) throw new ApiError('hub_offline', COMMAND_ERRORS.hubOffline);

    const message = { ...operation, id: nanoid() };
    const sentAtMs = clock.now().getTime();
    const delivery = new Promise<DeliveryResult>(resolve =>
      awaitedResults.set(message.id, { timeoutAtMs: sentAtMs + DURATIONS_MS.ackTimeout, resolve }),
    );
    requestTopic.publish({ replicaId: hub.replicaId, hubId, message, sentAtMs });
    const result = await delivery;
    awaitedResults.delete(message.id);
    if (result !== 'executed') throw new ApiError('hub_failed', describeDeliveryFailure(result));
  };
}
