import { EventEmitter } from 'node:events';
import { setImmediate as yieldToEventLoop, setTimeout as sleep } from 'node:timers/promises';
import type { FastifyBaseLogger } from 'fastify';
import { nanoid } from 'nanoid';
import pg from 'pg';
import { CONNECTION_OPTIONS } from './database';

const NOTIFY_CHANNEL = 'hearthbeam';
const RECONNECT_TOPIC = 'bus-reconnected';
/** The sender's id, and the number of the batch's chunks that follow this one. */
const PAYLOAD_HEADER = /^(\S+) (\d+) /;
/** PostgreSQL rejects a NOTIFY payload of 8,000 bytes; the rest is left for the header. */
const MAX_CHUNK_BYTES = 7900;
/** In characters. The events of 10,000 commands take about a fifth of it. */
const MAX_OUTBOX_LENGTH = 32 * 1024 * 1024;
/** The pause after a batch. A message on an idle bus waits for no timer. */
const BATCH_PAUSE_MS = 20;
const RECONNECT_DELAY_MS = 500;
const PROBE_INTERVAL_MS = 5000;
const QUERY_TIMEOUT_MS = 10_000;

export interface BusTopic<Message> {
  /** Delivers the JSON value `message` to this replica at once, and to the others at most once. */
  publish(message: Message): void;
  /** An exception from `listener` is logged, and affects neither the publisher nor other listeners. */
  subscribe(listener: (message: Message) => void): void;
}

const encoder = new TextEncoder();
const chunkBuffer = new Uint8Array(MAX_CHUNK_BYTES);

/** Splits `text` between code points, into chunks of at most `MAX_CHUNK_BYTES` in UTF-8. */
function splitIntoChunks(text: string): string[] {
  const chunks: string[] = [];
  for (let rest = text; rest !== '';) {
    const { read } = encoder.encodeInto(rest, chunkBuffer);
    chunks.push(rest.slice(0, read));
    rest = rest.slice(read);
  }
  return chunks;
}

/**
 * Messages between replicas, over one connection that both LISTENs and NOTIFYs. A batch is sent in
 * chunks by one statement, whose notifications PostgreSQL delivers together and in order.
 */
export class ReplicaBus {
  private readonly replicaId = nanoid();
  private readonly topicEmitter = new EventEmitter();
  private client: pg.Client | null = null;
  private outbox = { entries: [] as string[], length: 0 };
  private receivedChunks: string[] = [];
  private flushInProgress: Promise<void> | null = null;
  private probeTimer: NodeJS.Timeout | undefined;
  private isClosed = false;

  constructor(
    private readonly databaseUrl: string,
    private readonly log: FastifyBaseLogger,
  ) {}

  /** False while other replicas' messages are being missed. */
  get isConnected(): boolean {
    return this.client !== null;
  }

  openTopic<Message>(name: string): BusTopic<Message> {
    return {
      publish: message => {
        this.topicEmitter.emit(name, message);
        if (this.client) this.addToOutbox(this.client, JSON.stringify([name, message]));
      },
      subscribe: listener =>
        this.topicEmitter.on(name, (message: Message) => {
          try {
            listener(message);
          } catch (error) {
            this.log.error({ err: error, topic: name }, 'Bus listener failed');
          }
        }),
    };
  }

  /** Calls `listener` when messages may have been lost: after any replica reconnects to the bus. */
  onReconnect(listener: () => void): void {
    this.openTopic<null>(RECONNECT_TOPIC).subscribe(listener);
  }

  async connect(): Promise<void> {
    const client = new pg.Client({
      connectionString: this.databaseUrl,
      ...CONNECTION_OPTIONS,
      query_timeout: QUERY_TIMEOUT_MS,
    });
    client.on('error', error => this.replaceClient(client, error));
    client.on('notification', ({ payload = '' }) => this.receivePayload(payload));
    try {
      await client.connect();
      await client.query(`listen ${NOTIFY_CHANNEL}`);
    } catch (error) {
      await client.end();
      throw error;
    }
    if (this.isClosed) return client.end();
    this.client = client;
    // A link that dies silently shows only as a query timeout, so an empty outbox is flushed too.
    this.probeTimer = setInterval(() => this.startFlush(), PROBE_INTERVAL_MS);
  }

  async close(): Promise<void> {
    this.isClosed = true;
    clearInterval(this.probeTimer);
    await this.flushInProgress;
    const { client } = this;
    this.client = null;
    await client?.end();
  }

  /** Every loss of messages goes through here, so that the `onReconnect` listeners learn of it. */
  private replaceClient(client: pg.Client, error: unknown): void {
    if (client !== this.client) return;
    this.log.warn({ err: error }, 'LISTEN connection failed');
    clearInterval(this.probeTimer);
    this.client = null;
    this.outbox = { entries: [], length: 0 };
    this.receivedChunks = [];
    void client.removeAllListeners('notification').end();
    void this.reconnect();
  }

  private async reconnect(): Promise<void> {
    while (!this.isClosed) {
      try {
        await this.connect();
        this.openTopic<null>(RECONNECT_TOPIC).publish(null);
        return;
      } catch (error) {
        this.log.warn({ err: error }, 'LISTEN reconnection failed');
        await sleep(RECONNECT_DELAY_MS);
      }
    }
  }

  private addToOutbox(client: pg.Client, entry: string): void {
    this.outbox.entries.push(entry);
    this.outbox.length += entry.length;
    if (this.outbox.length <= MAX_OUTBOX_LENGTH) this.startFlush();
    else this.replaceClient(client, new Error(`Outbox exceeds ${MAX_OUTBOX_LENGTH} characters`));
  }

  private startFlush(): void {
    this.flushInProgress ??= this.flushOutbox();
  }

  private async flushOutbox(): Promise<void> {
    await yieldToEventLoop();
    do {
      if (this.client) await this.sendBatch(this.client);
      await sleep(BATCH_PAUSE_MS);
    } while (this.outbox.length > 0);
    this.flushInProgress = null;
  }

  private async sendBatch(client: pg.Client): Promise<void> {
    const payloads = splitIntoChunks(this.outbox.entries.join(',')).map(
      (chunk, index, chunks) => `${this.replicaId} ${chunks.length - 1 - index} ${chunk}`,
    );
    this.outbox = { entries: [], length: 0 };
    // JSON holds no line feed, and joining is cheaper than escaping the elements of an array.
    await client
      .query('select pg_notify($1, payload) from unnest(string_to_array($2, chr(10))) payload', [
        NOTIFY_CHANNEL,
        payloads.join('\n'),
      ])
      .catch((error: unknown) => this.replaceClient(client, error));
  }

  private receivePayload(payload: string): void {
    const [header, senderId, followingChunkCount] = PAYLOAD_HEADER.exec(payload) ?? [];
    if (!header || senderId === this.replicaId) return;
    this.receivedChunks.push(payload.slice(header.length));
    if (followingChunkCount !== '0') return;
    const batch = `[${this.receivedChunks.splice(0).join('')}]`;
    try {
      for (const [name, message] of JSON.parse(batch) as [string, unknown][])
        this.topicEmitter.emit(name, message);
    } catch (error) {
      this.log.error({ err: error }, 'NOTIFY payload is not a batch');
    }
  }
}
