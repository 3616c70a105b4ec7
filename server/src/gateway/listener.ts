import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import net from 'node:net';
import tls from 'node:tls';
import { promisify } from 'node:util';
import { MINUTE_MS, SECOND_MS } from '@hearthbeam/contract';
import type { ServerContext } from '../context';

/** Every hub reconnects at once after a restart. */
const LISTEN_BACKLOG = 4096;
const TLS_HANDSHAKE_TIMEOUT_MS = 30 * SECOND_MS;
/** A handshake on P-384, which the defaults allow, takes four times the processor time. */
const KEY_EXCHANGE_CURVES = 'X25519:P-256';

type SocketHandler = (socket: net.Socket) => void;

interface HubListener {
  port: number;
  /** Stops listening and destroys every socket. */
  close(): Promise<void>;
}

async function createServer(
  { settings, tasks }: ServerContext,
  handleSocket: SocketHandler,
): Promise<net.Server> {
  const { HUB_TLS_CERT_FILE: certFile, HUB_TLS_KEY_FILE: keyFile } = settings;
  if (!certFile || !keyFile) return net.createServer({ noDelay: true }, handleSocket);

  const readTlsOptions = async (): Promise<tls.SecureContextOptions> => ({
    cert: await readFile(certFile),
    key: await readFile(keyFile),
    ecdhCurve: KEY_EXCHANGE_CURVES,
  });
  const server = tls.createServer(
    { ...(await readTlsOptions()), noDelay: true, handshakeTimeout: TLS_HANDSHAKE_TIMEOUT_MS },
    handleSocket,
  );
  // A handshake timeout is only reported; it does not close the socket.
  server.on('tlsClientError', (_error, socket) => socket.destroy());
  // A half-written renewal makes setSecureContext throw, which leaves the old certificate in use.
  tasks.add(
    'reload-hub-certificate',
    async () => server.setSecureContext(await readTlsOptions()),
    MINUTE_MS,
  );
  return server;
}

export async function startListener(
  context: ServerContext,
  handleSocket: SocketHandler,
): Promise<HubListener> {
  const { settings, log } = context;
  const server = await createServer(context, handleSocket);
  const sockets = new Set<net.Socket>();
  server.on('connection', socket => {
    sockets.add(socket);
    socket.on('close', () => sockets.delete(socket));
  });
  server.listen({ host: settings.HUB_HOST, port: settings.HUB_PORT, backlog: LISTEN_BACKLOG });
  await once(server, 'listening');
  server.on('error', error => log.error({ err: error }, 'Accepting a hub connection failed'));

  return {
    port: (server.address() as net.AddressInfo).port,
    close() {
      for (const socket of sockets) socket.destroy();
      return promisify(server.close.bind(server))();
    },
  };
}
