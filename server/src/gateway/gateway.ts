import { EventEmitter } from 'node:events';
import {
  hubAckSchema,
  hubBeatSchema,
  hubHeardSchema,
  type HubAck,
  type HubHeard,
} from '@hearthbeam/contract';
import type { Frame } from '@hearthbeam/infrared';
import { nanoid } from 'nanoid';
import type { z } from 'zod';
import type { ServerContext } from '../context';
import { createBroker, type InboundTopic } from './broker';
import { HubConnection, type HubIdentity } from './hub-connection';
import { createHubRequests, type SendHubRequest } from './hub-requests';
import { startListener } from './listener';
import { createHubLogin } from './logins';
import { startPresence } from './presence';

/** Emitted only on the replica that holds the hub's connection. */
interface GatewayEvents {
  /** The database now names this replica as the holder of the hub's connection. */
  ready: [HubIdentity];
  /** An ack that no message was waiting for: late, repeated, or from an earlier connection. */
  unexpectedAck: [HubIdentity, HubAck];
  heard: [HubIdentity, HubHeard];
  frameSent: [HubIdentity, Frame];
}

export interface HubGateway {
  port: number;
  /** The value of `hubs.replica_id` for the hubs connected to this process. */
  replicaId: string;
  events: EventEmitter<GatewayEvents>;
  /** The hub's connection to this replica, if it can be sent messages. */
  getConnection(hubId: string): HubConnection | undefined;
  /** Sends one message to a hub on any replica. Throws an `ApiError` unless the hub executes it. */
  sendRequest: SendHubRequest;
  /** Resets and disconnects hubs on any replica. Call it after the commit that deletes them. */
  revokeHubs(hubIds: readonly string[]): void;
  close(): Promise<void>;
}

function parseMessage<Message>(schema: z.ZodType<Message>, payload: string): Message | undefined {
  try {
    return schema.parse(JSON.parse(payload));
  } catch {
    return undefined;
  }
}

export async function startGateway(context: ServerContext): Promise<HubGateway> {
  const { clock, bus, tasks } = context;
  const replicaId = nanoid();
  const events = new EventEmitter<GatewayEvents>();
  const connections = new Map<string, HubConnection>();
  const announcedConnections = new WeakSet<HubConnection>();
  const revocationTopic = bus.openTopic<string>('hub-revoked');
  const logInHub = createHubLogin(context);
  const presence = startPresence(context, replicaId, connection => {
    if (!connection.isReady || announcedConnections.has(connection)) return;
    announcedConnections.add(connection);
    events.emit('ready', connection.login);
  });

  function getConnection(hubId: string): HubConnection | undefined {
    return connections.get(hubId);
  }

  function emitFrameSent(hub: HubIdentity, frame: Frame): void {
    events.emit('frameSent', hub, frame);
  }

  function reportPresence(connection: HubConnection): void {
    if (!connection.isReady) return;
    const { hubId } = connection.login;
    if (getConnection(hubId) === connection)
      return presence.storeLater(connection, connections.size);
    connections.set(hubId, connection);
    presence.storeConnection(connection);
  }

  function closeConnection(connection: HubConnection): void {
    connection.close();
    if (getConnection(connection.login.hubId) !== connection) return;
    connections.delete(connection.login.hubId);
    presence.storeConnection(connection);
  }

  /** A malformed message is ignored. */
  function receiveMessage(connection: HubConnection, topic: InboundTopic, payload: string): void {
    if (topic === 'ack') {
      const ack = parseMessage(hubAckSchema, payload);
      if (ack && !connection.receiveAck(ack)) events.emit('unexpectedAck', connection.login, ack);
    } else if (topic === 'heard') {
      const heard = parseMessage(hubHeardSchema, payload);
      if (heard && connection.isReady) events.emit('heard', connection.login, heard);
    } else {
      const beat = parseMessage(hubBeatSchema, payload);
      if (!beat) return;
      connection.lastBeat = { ...beat, receivedAt: clock.now() };
      reportPresence(connection);
    }
  }

  const broker = await createBroker(context, {
    async logIn(client, secret) {
      const login = await logInHub(client.id, secret);
      return login ? new HubConnection(login, client, clock, emitFrameSent) : null;
    },
    onSubscribe(connection) {
      connection.isSubscribed = true;
      reportPresence(connection);
    },
    onMessage: receiveMessage,
    onClose: closeConnection,
  });
  const listener = await startListener(context, broker.handleSocket).catch(
    async (error: unknown) => {
      await broker.close();
      throw error;
    },
  );

  revocationTopic.subscribe(hubId => void getConnection(hubId)?.resetAndClose());
  tasks.add('expire-hub-acks', () => {
    const nowMs = clock.now().getTime();
    for (const connection of connections.values()) connection.expireAwaitedAck(nowMs);
    return Promise.resolve();
  });

  return {
    port: listener.port,
    replicaId,
    events,
    getConnection,
    sendRequest: createHubRequests(context, replicaId, getConnection),
    revokeHubs(hubIds) {
      for (const hubId of hubIds) revocationTopic.publish(hubId);
    },
    async close() {
      for (const connection of connections.values()) closeConnection(connection);
      await Promise.all([presence.flushConnections(), broker.close(), listener.close()]);
    },
  };
}
