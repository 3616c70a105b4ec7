import { createHash, randomBytes } from 'node:crypto';
import { EventEmitter } from 'node:events';
import type { Socket } from 'node:net';
import type { HubAck, HubBeat, HubHeard } from '@hearthbeam/contract';
import { connect, type MqttClient } from 'mqtt';
import { decideCommand, MAX_PAYLOAD_BYTES, updateRecentIds } from './decide-command';
import { CaptureFilter, splitCaptures } from './receiver';

const FIRMWARE_VERSION = '1.0.0';
const HEARTBEAT_INTERVAL_MS = 30_000;
const RECONNECT_INTERVAL_MS = 500;
const MAX_LOGGED_TRANSMISSIONS = 500;

export interface Transmission {
  id: string;
  hz: number;
  us: number[];
  /** `performance.now()` when the command arrived. */
  startedAt: number;
  /** `performance.now()` when the frame ended, `ackDelayMs` later. */
  endedAt: number;
}

interface SimulatedHubOptions {
  /** 64 hexadecimal digits; random by default. */
  secret?: string;
  /** 12 hexadecimal digits; random by default. */
  serial?: string;
  /** The clock that uptime is counted on, in milliseconds. */
  now?: () => number;
}

interface ConnectOptions {
  /** `mqtt://` or `mqtts://` address of the gateway. */
  url: string;
  /** The id from `POST /hubs`. */
  hubId: string;
  ca?: string | Buffer;
}

interface SimulatedHubEvents {
  transmit: [Transmission];
  restart: [];
  reset: [];
}

function parsePayload(payload: Buffer): unknown {
  if (payload.length > MAX_PAYLOAD_BYTES) return undefined;
  try {
    return JSON.parse(payload.toString());
  } catch {
    return undefined;
  }
}

/**
 * A hub in service mode, speaking the protocol of `docs/hub-protocol.md` over real MQTT.
 * It does not queue commands, so frames that a server sends too early overlap in `transmissions`.
 */
export class SimulatedHub extends EventEmitter<SimulatedHubEvents> {
  readonly serial: string;
  readonly secret: string;
  readonly fingerprint: string;
  /** The latest frames, oldest first. */
  readonly transmissions: Transmission[] = [];
  /** Affects acks only: the frame is transmitted in every mode. */
  ackMode: 'send' | 'drop' | 'hold' = 'send';
  /** How long a frame takes to transmit. */
  ackDelayMs = 0;

  private readonly now: () => number;
  private bootedAt: number;
  private recentIds: readonly string[] = [];
  private captureFilter = new CaptureFilter();
  private heldAcks: HubAck[] = [];
  private client: MqttClient | undefined;
  private heartbeatTimer: NodeJS.Timeout | undefined;

  constructor({ secret, serial, now = () => performance.now() }: SimulatedHubOptions = {}) {
    super();
    this.secret = secret ?? randomBytes(32).toString('hex');
    this.serial = serial ?? randomBytes(6).toString('hex');
    this.fingerprint = createHash('sha256').update(this.secret).digest('hex').slice(0, 32);
    this.now = now;
    this.bootedAt = now();
  }

  get isConnected(): boolean {
    return this.client?.connected ?? false;
  }

  get uptimeMs(): number {
    return (this.now() - this.bootedAt) >>> 0;
  }

  /**
   * Resolves once the hub has subscribed and published its first heartbeat, and reconnects by
   * itself from then on. Rejects, without retrying, if the first attempt fails.
   */
  async connect({ url, hubId, ca }: ConnectOptions): Promise<void> {
    if (this.client) await this.disconnect();
    const client = connect(url, {
      clientId: hubId,
      username: hubId,
      password: this.secret,
      ca,
      clean: true,
      keepalive: 30,
      queueQoSZero: false,
      resubscribe: false,
      reconnectPeriod: RECONNECT_INTERVAL_MS,
      reconnectOnConnackError: true,
    });
    this.client = client;
    this.heartbeatTimer = setInterval(() => this.sendHeartbeat(), HEARTBEAT_INTERVAL_MS).unref();
    client.on('message', (_topic, payload) => this.handleCommand(payload));
    try {
      await new Promise<void>((resolve, reject) => {
        client.on('error', reject);
        client.once('close', () => reject(new Error(`${url} closed the connection of ${hubId}`)));
        client.on('connect', () => {
          (client.stream as Socket).setNoDelay(true);
          client.subscribe(`hub/${hubId}/cmd`, error => {
            if (error) return reject(error);
            this.sendHeartbeat();
            resolve();
          });
        });
      });
    } catch (error) {
      if (this.client === client) await this.disconnect();
      throw error;
    }
  }

  /** Drops the connection without an MQTT DISCONNECT, as a power or network failure does. */
  async disconnect(): Promise<void> {
    const { client } = this;
    this.client = undefined;
    clearInterval(this.heartbeatTimer);
    await client?.endAsync(true);
  }

  sendHeartbeat(): void {
    this.publish('beat', { up: this.uptimeMs, fw: FIRMWARE_VERSION });
  }

  /**
   * Receives an infrared signal (microseconds, mark first) and returns the number of captures
   * published. None is within 300 ms of the hub's own frame, or beyond five a second of uptime.
   */
  hear(timings: readonly number[]): number {
    const { uptimeMs } = this;
    const captures = splitCaptures(timings).filter(({ us }) =>
      this.captureFilter.acceptCapture(us.length, uptimeMs),
    );
    const firstEndUs = captures[0]?.endOffsetUs ?? 0;
    for (const { us, endOffsetUs } of captures) {
      this.publish('heard', { up: (uptimeMs + (endOffsetUs - firstEndUs) / 1000) >>> 0, us });
    }
    return captures.length;
  }

  /** Publishes the acks that were kept back while `ackMode` was `hold`. */
  releaseHeldAcks(): void {
    for (const ack of this.heldAcks.splice(0)) this.publish('ack', ack);
  }

  private handleCommand(payload: Buffer): void {
    const decision = decideCommand(parsePayload(payload), this.recentIds, this.uptimeMs);
    this.recentIds = updateRecentIds(this.recentIds, decision);
    switch (decision.outcome) {
      case 'ignore':
        return;
      case 'send':
        return this.transmit(decision.id, decision.hz, decision.us);
      case 'restart':
      case 'reset': {
        const event = decision.outcome;
        this.acknowledge(decision.id, 'ok');
        // The socket is flushed at the end of this tick; closing it earlier would lose the ack.
        setImmediate(() => this.reboot(event));
        return;
      }
      default:
        return this.acknowledge(decision.id, decision.outcome);
    }
  }

  private transmit(id: string, hz: number, us: number[]): void {
    const startedAt = performance.now();
    const finishTransmission = (): void => {
      const transmission = { id, hz, us, startedAt, endedAt: performance.now() };
      if (this.transmissions.push(transmission) > MAX_LOGGED_TRANSMISSIONS) {
        this.transmissions.shift();
      }
      this.captureFilter.recordTransmission(this.uptimeMs);
      this.emit('transmit', transmission);
      this.acknowledge(id, 'ok');
    };
    if (this.ackDelayMs > 0) setTimeout(finishTransmission, this.ackDelayMs);
    else finishTransmission();
  }

  private reboot(event: 'restart' | 'reset'): void {
    this.bootedAt = this.now();
    this.recentIds = [];
    this.heldAcks = [];
    this.captureFilter = new CaptureFilter();
    if (event === 'reset') void this.disconnect();
    else this.client?.stream.end();
    this.emit(event);
  }

  private acknowledge(id: string, result: HubAck['result']): void {
    if (this.ackMode === 'send') this.publish('ack', { id, result });
    if (this.ackMode === 'hold') this.heldAcks.push({ id, result });
  }

  private publish(topic: 'ack' | 'beat' | 'heard', body: HubAck | HubBeat | HubHeard): void {
    if (!this.client?.connected) return;
    this.client.publish(`hub/${this.client.options.clientId}/${topic}`, JSON.stringify(body));
  }
}
