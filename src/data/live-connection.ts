import { LIVE_EVENTS_NAME, liveEventSchema, type LiveEvent } from '@hearthbeam/contract';
import { io } from 'socket.io-client';
import { parseResponse } from './parse-response';

export interface LiveConnectionOptions {
  baseUrl: string;
  token: string;
  onEvents(events: LiveEvent[]): void;
  /** Called on every connect. Events emitted while disconnected are not replayed. */
  onConnect(): void;
  /** Not called for `close`. */
  onDisconnect(): void;
}

export interface LiveConnection {
  isConnected(): boolean;
  /** Retries after a refusal or disconnect by the server, which socket.io does not retry itself. */
  reconnect(): void;
  close(): void;
}

/** Ignores a newer server's event types. An unreadable change to the homes reloads them. */
function parseLiveEvent(payload: { type: string }): LiveEvent[] {
  const { data: event } = parseResponse(liveEventSchema, payload);
  if (event) return [event];
  const changesHomes = ['command', 'state', 'hubStatus'].includes(payload.type);
  return changesHomes ? [{ type: 'invalidate', resource: 'homes' }] : [];
}

export function openLiveConnection(options: LiveConnectionOptions): LiveConnection {
  const socket = io(options.baseUrl, {
    auth: { token: options.token },
    transports: ['websocket'],
    forceNew: true,
  });
  socket.on('connect', options.onConnect);
  socket.on('disconnect', options.onDisconnect);
  socket.on(LIVE_EVENTS_NAME, (payloads: { type: string }[]) => {
    options.onEvents(payloads.flatMap(parseLiveEvent));
  });
  return {
    isConnected: () => socket.connected,
    reconnect() {
      if (!socket.active) socket.connect();
    },
    close() {
      socket.off().disconnect();
    },
  };
}
