import { randomBytes } from 'node:crypto';
import type { Notice } from '@hearthbeam/contract';
import { parseSettings, startServer } from '@hearthbeam/server';
import { Bench } from './bench/bench';
import { Supplier } from './bench/supplier';
import { runQuery } from './database';
import { startMailbox, type Mailbox } from './mailbox';
import { OffsetClock } from './offset-clock';
import { waitUntil } from './wait-until';

interface StackOptions {
  databaseUrl: string;
  /** The port that serves the app's page. */
  appPort: number;
  /** A free port by default. */
  apiPort?: number;
  /** A free port by default. */
  hubPort?: number;
  clockOffsetMs?: number;
  pairingStepMs?: number;
}

export interface Stack {
  apiUrl: string;
  appUrl: string;
  appOrigins: string[];
  clock: OffsetClock;
  mailbox: Mailbox;
  bench: Bench;
  supplier: Supplier;
  /** What the server has handed to its push sender, oldest first. */
  pushes: Notice[];
  /** Moves the server's clock as if the time had passed with the connected hubs staying online. */
  advanceClock(milliseconds: number): Promise<void>;
  close(): Promise<void>;
}

/** Starts the real server on loopback, with stand-ins for everything that it talks to. */
export async function startStack(options: StackOptions): Promise<Stack> {
  const { databaseUrl, appPort, apiPort = 0, hubPort = 0, pairingStepMs = 0 } = options;
  const appUrl = `http://localhost:${appPort}`;
  const appOrigins = [appUrl, `http://127.0.0.1:${appPort}`];
  const webhookToken = randomBytes(32).toString('hex');
  const clock = new OffsetClock(options.clockOffsetMs ?? 0);
  const pushes: Notice[] = [];
  const mailbox = await startMailbox({ port: 0 });

  const server = await startServer({
    clock,
    pushSender: {
      sendPush(_registration, notice) {
        pushes.push(notice);
        return Promise.resolve('sent');
      },
    },
    settings: parseSettings({
      DATABASE_URL: databaseUrl,
      SMTP_URL: `smtp://127.0.0.1:${mailbox.port}`,
      MAIL_FROM: 'hearthbeam@example.com',
      HTTP_HOST: '127.0.0.1',
      HTTP_PORT: String(apiPort),
      HUB_HOST: '127.0.0.1',
      HUB_PORT: String(hubPort),
      CORS_ORIGINS: appOrigins.join(),
      PASSKEY_DOMAIN: 'localhost',
      PASSKEY_EXTRA_ORIGINS: appUrl,
      OPENADR_TOKEN: webhookToken,
      LOG_LEVEL: process.env.LOG_LEVEL ?? 'error',
    }),
  });
  const { apiUrl } = server;
  const supplier = new Supplier(apiUrl, webhookToken, clock);
  const bench = new Bench({
    apiUrl,
    gatewayUrl: `mqtt://127.0.0.1:${server.hubPort}`,
    now: () => clock.now().getTime(),
    pairingStepMs,
    mailbox,
    supplier,
    pushes,
  });

  async function storeHeartbeats(): Promise<void> {
    const sentAt = clock.now();
    const hubs = bench.hubs.filter(hub => hub.status === 'online');
    for (const hub of hubs) hub.sendHeartbeat();
    await waitUntil('the heartbeats to be stored', async () => {
      const staleHubs = await runQuery(
        databaseUrl,
        'select id from hubs where id = any($1) and (last_seen_at is null or last_seen_at < $2)',
        [hubs.map(hub => hub.id), sentAt],
      );
      return staleHubs.length === 0;
    });
  }

  return {
    apiUrl,
    appUrl,
    appOrigins,
    clock,
    mailbox,
    bench,
    supplier,
    pushes,
    advanceClock: milliseconds => clock.jumpForward(milliseconds, storeHeartbeats),
    async close() {
      await bench.close();
      await server.close();
      await mailbox.close();
    },
  };
}
