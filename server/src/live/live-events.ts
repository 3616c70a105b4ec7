import { LIVE_EVENTS_NAME, type LiveEvent, type LiveResource } from '@hearthbeam/contract';
import type { FastifyInstance } from 'fastify';
import { Server, type DefaultEventsMap } from 'socket.io';
import type { ReplicaBus } from '../db/replica-bus';
import type { Authenticate, Caller } from '../http/api';

/** Events to signed-in phones, whichever replica they are connected to. Call these after commit. */
export interface LiveEvents {
  publish(userIds: readonly string[], event: LiveEvent): void;
  invalidate(userIds: readonly string[], ...resources: LiveResource[]): void;
  invalidateAll(resource: LiveResource): void;
  disconnectSessions(sessionIds: readonly string[]): void;
}

interface ServerToClientEvents {
  [LIVE_EVENTS_NAME]: (events: LiveEvent[]) => void;
}

export function createLiveEvents(
  http: FastifyInstance,
  bus: ReplicaBus,
  authenticate: Authenticate,
): LiveEvents {
  const io = new Server<DefaultEventsMap, ServerToClientEvents, DefaultEventsMap, Caller>(
    http.server,
    {
      transports: ['websocket'],
      serveClient: false,
      maxHttpBufferSize: 1024,
    },
  );
  const eventTopic = bus.openTopic<[userId: string, event: LiveEvent]>('live-event');
  const broadcastTopic = bus.openTopic<LiveEvent>('live-broadcast');
  const sessionEndTopic = bus.openTopic<string>('live-session-end');
  const pendingEventsByUserId = new Map<string, LiveEvent[]>();

  function flushEvents(): void {
    for (const [userId, events] of pendingEventsByUserId)
      io.to(userId).emit(LIVE_EVENTS_NAME, events);
    pendingEventsByUserId.clear();
  }

  io.use((socket, next) => {
    const token: unknown = socket.handshake.auth.token;
    authenticate(typeof token === 'string' ? token : '').then(
      caller => {
        if (!caller) return next(new Error('unauthorized'));
        socket.data = caller;
        next();
      },
      () => next(new Error('unavailable')),
    );
  });
  io.on('connection', socket => void socket.join([socket.data.userId, socket.data.sessionId]));

  eventTopic.subscribe(([userId, event]) => {
    if (!io.sockets.adapter.rooms.has(userId)) return;
    if (pendingEventsByUserId.size === 0) process.nextTick(flushEvents);
    const events = pendingEventsByUserId.get(userId) ?? [];
    events.push(event);
    pendingEventsByUserId.set(userId, events);
  });
  broadcastTopic.subscribe(event => io.emit(LIVE_EVENTS_NAME, [event]));
  sessionEndTopic.subscribe(sessionId => io.in(sessionId).disconnectSockets(true));
  // Events and sign-outs may have been missed. Each phone reconnects, authenticates and refetches.
  bus.onReconnect(() => io.sockets.sockets.forEach(socket => socket.conn.close()));
  http.addHook('preClose', done => {
    io.engine.close();
    done();
  });

  function publish(userIds: readonly string[], event: LiveEvent): void {
    for (const userId of new Set(userIds)) eventTopic.publish([userId, event]);
  }

  return {
    publish,
    invalidate(userIds, ...resources) {
      for (const resource of resources) publish(userIds, { type: 'invalidate', resource });
    },
    invalidateAll: resource => broadcastTopic.publish({ type: 'invalidate', resource }),
    disconnectSessions(sessionIds) {
      for (const sessionId of sessionIds) sessionEndTopic.publish(sessionId);
    },
  };
}
