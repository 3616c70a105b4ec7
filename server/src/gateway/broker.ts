import type { Socket } from 'node:net';
import { DURATIONS_MS, SECOND_MS } from '@hearthbeam/contract';
import { Aedes, type AuthenticateError, type Client } from 'aedes';
import type { ServerContext } from '../context';
import { PacketLimits } from './packet-limits';

const HUB_ID = /^[0-9a-f]{32}$/;
const INBOUND_TOPICS = ['ack', 'beat', 'heard'] as const;
const CONNECT_TIMEOUT_MS = 10 * SECOND_MS;
/** A hub whose socket accepts no data for this long is disconnected. */
const DRAIN_TIMEOUT_MS = 10 * SECOND_MS;
const CONNACK_SERVER_UNAVAILABLE = 3;

export type InboundTopic = (typeof INBOUND_TOPICS)[number];

interface BrokerHandlers<Session> {
  /** Resolves to null when `secret` is not that of the hub `client.id`. */
  logIn(client: Client, secret: Readonly<Buffer>): Promise<Session | null>;
  onSubscribe(session: Session): void;
  onMessage(session: Session, topic: InboundTopic, payload: string): void;
  onClose(session: Session): void;
}

interface Broker {
  handleSocket(socket: Socket): void;
  close(): Promise<void>;
}

/** An MQTT broker that confines each hub to its own topics, and stores nothing between connections. */
export async function createBroker<Session>(
  { clock, log }: ServerContext,
  handlers: BrokerHandlers<Session>,
): Promise<Broker> {
  const sessions = new WeakMap<Client, Session>();

  const aedes = await Aedes.createBroker({
    connectTimeout: CONNECT_TIMEOUT_MS,
    drainTimeout: DRAIN_TIMEOUT_MS,
    keepaliveLimit: DURATIONS_MS.heartbeatTimeout / SECOND_MS,

    preConnect(_client, { clientId, username, clean, will }, done) {
      const isValid = HUB_ID.test(clientId) && username === clientId && clean === true && !will;
      done(isValid ? null : new Error('CONNECT does not follow the hub protocol'), isValid);
    },

    authenticate(client, _username, secret, done) {
      if (!secret) return done(null, false);
      handlers.logIn(client, secret).then(
        session => {
          if (session) sessions.set(client, session);
          done(null, session !== null);
        },
        (cause: unknown) => {
          const error: AuthenticateError = Object.assign(new Error('Hub login failed', { cause }), {
            returnCode: CONNACK_SERVER_UNAVAILABLE,
          });
          done(error, false);
        },
      );
    },

    authorizeSubscribe(client, subscription, done) {
      if (subscription.topic === `hub/${client.id}/cmd`) done(null, subscription);
      else done(new Error('SUBSCRIBE names a topic other than cmd of this hub'));
    },

    authorizePublish(client, packet, done) {
      const session = client && sessions.get(client);
      const topic = INBOUND_TOPICS.find(name => packet.topic === `hub/${client?.id}/${name}`);
      if (!session || !topic || packet.qos !== 0 || packet.retain) {
        return done(new Error('PUBLISH must be QoS 0, unretained and on a topic of this hub'));
      }
      handlers.onMessage(session, topic, packet.payload.toString());
      done();
    },
  });

  aedes.on('subscribe', (_subscriptions, client) => {
    const session = sessions.get(client);
    if (session) handlers.onSubscribe(session);
  });
  aedes.on('clientError', (client, error) =>
    log.debug({ err: error, hubId: client.id }, 'Hub connection failed'),
  );

  return {
    handleSocket(socket) {
      const client = aedes.handle(socket);
      const limits = new PacketLimits();
      // aedes reads in paused mode, so `data` reports each chunk just before aedes parses it.
      socket.on('data', (chunk: Buffer) => {
        if (!limits.acceptChunk(chunk, sessions.has(client), clock.now().getTime())) client.close();
      });
      socket.on('close', () => {
        const session = sessions.get(client);
        if (session) handlers.onClose(session);
      });
    },
    close: () => new Promise(resolve => aedes.close(resolve)),
  };
}
