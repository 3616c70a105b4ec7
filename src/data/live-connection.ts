import { LIVE_EVENTS_NAME, liveEventSchema, type LiveEvent } from '@hearthbeam/contract';
import { io } from 'socket.io-client';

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

export function openLiveConnection(options: LiveConnectionOptions): LiveConnection {
  const socket = io(options.baseUrl, {
    auth: { token: options.token },
    transports: ['websocket'],
    forceNew: true,
  });
  socket.on('connect', options.onConnect);
  socket.on('disconnect', options.onDisconnect);
  socket.on(LIVE_EVENTS_NAME, (payloads: unknown[]) => {
    // A newer server may emit event types that this version does not know.
    options.onEvents(payloads.flatMap(payload => liveEventSchema.safeParse(payload).data ?? []));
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
