import { once } from 'node:events';
import net from 'node:net';
import pg from 'pg';

export interface ProxyConnection {
  client: net.Socket;
  upstream: net.Socket;
}

function pipeBothWays({ client, upstream }: ProxyConnection) {
  client.pipe(upstream).pipe(client);
}

/** A proxy on loopback whose connections a test can break. */
export class TcpProxy {
  refusedCount = 0;

  private isRefusing = false;
  private readonly sockets = new Set<net.Socket>();
  private readonly server = net.createServer({ noDelay: true }, client => this.accept(client));

  constructor(
    private readonly getTarget: () => net.NetConnectOpts,
    private readonly forward: (connection: ProxyConnection) => void = pipeBothWays,
  ) {}

  get port() {
    return (this.server.address() as net.AddressInfo).port;
  }

  async listen() {
    await once(this.server.listen(0, '127.0.0.1'), 'listening');
    return this;
  }

  /** Cuts every connection, and refuses new ones until `endOutage`. */
  startOutage() {
    this.isRefusing = true;
    for (const socket of this.sockets) socket.destroy();
  }

  endOutage() {
    this.isRefusing = false;
  }

  /** Discards all further data of the current connections without closing them, as a failover can. */
  silenceConnections() {
    for (const socket of this.sockets) socket.unpipe().resume();
  }

  async close() {
    this.startOutage();
    await once(this.server.close(), 'close');
  }

  private accept(client: net.Socket) {
    if (this.isRefusing) {
      this.refusedCount++;
      client.on('error', () => undefined).resetAndDestroy();
      return;
    }
    const upstream = net.connect({ ...this.getTarget(), noDelay: true });
    this.trackSocket(client, upstream);
    this.trackSocket(upstream, client);
    this.forward({ client, upstream });
  }

  private trackSocket(socket: net.Socket, peer: net.Socket) {
    this.sockets.add(socket);
    socket.on('error', () => socket.destroy());
    socket.on('close', () => {
      this.sockets.delete(socket);
      peer.destroy();
    });
  }
}

/** Returns a proxy to the database at `databaseUrl`, and the URL that leads through it. */
export async function startDatabaseProxy(databaseUrl: string) {
  const { host, port } = new pg.Client(databaseUrl);
  const target = host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
  const proxy = await new TcpProxy(() => target).listen();
  const url = new URL(databaseUrl);
  url.searchParams.set('host', '127.0.0.1');
  url.searchParams.set('port', String(proxy.port));
  return Object.assign(proxy, { url: url.href });
}
