import type { Server, Socket } from 'socket.io';
import { createRateLimit } from '../http/rate-limit';
import type { Clock } from '../runtime/clock';

/** In characters, queued behind a write that the phone has not accepted yet. */
const MAX_BACKLOG_LENGTH = 1024 * 1024;
const MAX_RECEIVED_BYTES_PER_WINDOW = 4096;

/**
 * Drops a connection that stops reading, or that sends more than its handshake and heartbeats.
 * These limits apply before authentication too.
 */
export function limitConnections(engine: Server['engine'], clock: Clock): void {
  const tryConsumeBytes = createRateLimit(clock, MAX_RECEIVED_BYTES_PER_WINDOW);

  engine.on('connection', (connection: Socket['conn']) => {
    const tcpSocket = connection.request.socket;
    let backlogLength = 0;
    let messageCount = 0;

    function dropConnection(): void {
      connection.close(true);
      // A graceful close would wait for the phone to read.
      tcpSocket.destroy();
    }

    connection.on('packetCreate', ({ data = '' }: { data?: string }) => {
      if (backlogLength > MAX_BACKLOG_LENGTH) dropConnection();
      backlogLength += data.length;
    });
    connection.on('drain', () => {
      backlogLength = 0;
    });
    connection.on('message', () => {
      if (++messageCount > 1) dropConnection();
    });
    // This counts WebSocket pings too, each of which queues a reply.
    tcpSocket.on('data', (chunk: Buffer) => {
      if (!tryConsumeBytes(connection.transport.sid, chunk.length)) dropConnection();
    });
  });
}
