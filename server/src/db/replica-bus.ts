import { EventEmitter } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import type { FastifyBaseLogger } from 'fastify';
import { nanoid } from 'nanoid';
import pg from 'pg';
import { CONNECTION_OPTIONS } from './database';

const NOTIFY_CHANNEL = 'hearthbeam';
const RECONNECT_TOPIC = 'bus-reconnected';
/** PostgreSQL rejects a NOTIFY payload of 8,000 bytes; the rest is left for the replica id. */
const MAX_BATCH_BYTES = 7900;
const BATCH_DELAY_MS = 5;
const RECONNECT_DELAY_MS = 500;

export interface BusTopic<Message> {
  /**
   * Delivers `message` to this replica's listeners at once, and to other replicas at most once.
   * It must be JSON of under 7,900 bytes.
   */
  publish(message: Message): void;
  subscribe(listener: (message: Message) => void): void;
}

/** Joins JSON entries into JSON arrays that each fit one NOTIFY. */
function packBatches(entries: string[]): string[] {
  const batches: string[][] = [];
  let freeBytes = 0;
  for (const entry of entries) {
    const entryBytes = Buffer.byteLength(entry) + 1;
    if (entryBytes > freeBytes) {
      batches.push([]);
      freeBytes = MAX_BATCH_BYTES;
    }
    batches.at(-1)?.push(entry);
    freeBytes -= entryBytes;
  }
  return batches.map(batch => `[${batch.join(',')}]`);
}

/** Messages between replicas, over one connection that both LISTENs and NOTIFYs. */
export class ReplicaBus {
  private readonly replicaId = nanoid();
  private readonly topicEmitter = new EventEmitter();
  private client: pg.Client | null = null;
  private outbox: string[] = [];
  private flushInProgress: Promise<void> | null = null;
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
        if (!this.client) return;
        this.outbox.push(JSON.stringify([name, message]));
        this.flushInProgress ??= this.flushOutbox();
      },
      subscribe: listener => this.topicEmitter.on(name, listener),
    };
  }

  /** Calls `listener` when messages may have been lost: after any replica reconnects to the bus. */
  onReconnect(listener: () => void): void {
    this.openTopic<null>(RECONNECT_TOPIC).subscribe(listener);
  }

  async connect(): Promise<void> {
    const client = new pg.Client({ connectionString: this.databaseUrl, ...CONNECTION_OPTIONS });
    client.on('error', error => this.log.warn({ err: error }, 'LISTEN connection failed'));
    try {
      await client.connect();
      await client.query(`listen ${NOTIFY_CHANNEL}`);
    } catch (error) {
      await client.end();
      throw error;
    }
    if (this.isClosed) return client.end();
    client.on('notification', ({ payload = '' }) => this.receiveBatch(payload));
    client.once('end', () => void this.reconnect());
    this.client = client;
  }

  async close(): Promise<void> {
    this.isClosed = true;
    await this.flushInProgress;
    await this.client?.end();
  }

  private async reconnect(): Promise<void> {
    this.client = null;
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

  private async flushOutbox(): Promise<void> {
    while (this.outbox.length > 0) {
      await sleep(BATCH_DELAY_MS);
      const payloads = packBatches(this.outbox).map(batch => this.replicaId + batch);
      this.outbox = [];
      await this.client
        ?.query('select pg_notify($1, payload) from unnest($2::text[]) payload', [
          NOTIFY_CHANNEL,
          payloads,
        ])
        .catch((error: unknown) => this.log.warn({ err: error }, 'NOTIFY failed'));
    }
    this.flushInProgress = null;
  }

  private receiveBatch(payload: string): void {
    if (payload.startsWith(this.replicaId)) return;
    const entries = JSON.parse(payload.slice(this.replicaId.length)) as [string, unknown][];
    for (const [name, message] of entries) this.topicEmitter.emit(name, message);
  }
}
