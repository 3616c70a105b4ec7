import {
  LIVE_EVENTS_NAME,
  SECOND_MS,
  type LiveEvent,
  type LiveResource,
} from '@hearthbeam/contract';
import type { FastifyInstance } from 'fastify';
import { sql } from 'kysely';
import { Server, type DefaultEventsMap } from 'socket.io';
import type { ServerContext } from '../context';
import type { Authenticate, Caller } from '../http/api';
import { limitConnections } from './connection-limits';

const MAX_SOCKETS_PER_USER = 20;
const MAX_MESSAGE_BYTES = 1024;
const HANDSHAKE_TIMEOUT_MS = 15 * SECOND_MS;
const SESSION_CHECK_INTERVAL_MS = 10 * SECOND_MS;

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
  { db, clock, bus, tasks }: Pick<ServerContext, 'db' | 'clock' | 'bus' | 'tasks'>,
  authenticate: Authenticate,
): LiveEvents {
  const io = new Server<DefaultEventsMap, ServerToClientEvents, DefaultEventsMap, Caller>(
    http.server,
    {
      transports: ['websocket'],
      serveClient: false,
      maxHttpBufferSize: MAX_MESSAGE_BYTES,
      connectTimeout: HANDSHAKE_TIMEOUT_MS,
    },
  );
  limitConnections(io.engine, clock);
  const eventTopic = bus.openTopic<[userIds: string[], event: LiveEvent]>('live-event');
  const broadcastTopic = bus.openTopic<LiveEvent>('live-broadcast');
  const sessionEndTopic = bus.openTopic<string>('live-session-end');
  const pendingEventsByUserId = new Map<string, LiveEvent[]>();

  function flushEvents(): void {
    for (const [userId, events] of pendingEventsByUserId)
      io.to(userId).emit(LIVE_EVENTS_NAME, events);
    pendingEventsByUserId.clear();
  }

  function queueEvent(userId: string, event: LiveEvent): void {
    if (!io.sockets.adapter.rooms.has(userId)) return;
    if (pendingEventsByUserId.size === 0) process.nextTick(flushEvents);
    const events = pendingEventsByUserId.get(userId) ?? [];
    events.push(event);
    pendingEventsByUserId.set(userId, events);
  }

  function disconnectSession(sessionId: string): void {
    io.in(sessionId).disconnectSockets(true);
  }

  /** Finds the sign-outs whose announcement was lost with its replica, or overlapped a handshake. */
  async function disconnectEndedSessions(): Promise<void> {
    const sessionIds = Array.from(io.sockets.sockets.values(), socket => socket.data.sessionId);
    if (sessionIds.length === 0) return;
    const { rows } = await sql<{ id: string }>`
      select id from unnest(${sessionIds}::text[]) as connected (id)
      where not exists (select from sessions where sessions.id = connected.id)
    `.execute(db);
    for (const { id } of rows) disconnectSession(id);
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
  io.on('connection', socket => {
    const { userId, sessionId } = socket.data;
    const socketCount = io.sockets.adapter.rooms.get(userId)?.size ?? 0;
    if (socketCount < MAX_SOCKETS_PER_USER) void socket.join([userId, sessionId]);
    else socket.disconnect(true);
  });

  eventTopic.subscribe(([userIds, event]) => {
    for (const userId of userIds) queueEvent(userId, event);
  });
  broadcastTopic.subscribe(event => io.emit(LIVE_EVENTS_NAME, [event]));
  sessionEndTopic.subscribe(disconnectSession);
  tasks.add('disconnect-ended-sessions', disconnectEndedSessions, SESSION_CHECK_INTERVAL_MS);
  // Events and sign-outs may have been missed. Each phone reconnects, authenticates and refetches.
  bus.onReconnect(() => io.sockets.sockets.forEach(socket => socket.conn.close()));
  http.addHook('preClose', done => {
    io.engine.close();
    done();
  });

  function publish(userIds: readonly string[], event: LiveEvent): void {
    if (userIds.length > 0) eventTopic.publish([[...new Set(userIds)], event]);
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
