import { setTimeout as sleep } from 'node:timers/promises';
import {
  DURATIONS_MS,
  SECOND_MS,
  type HubAck,
  type HubBeat,
  type HubCommandMessage,
} from '@hearthbeam/contract';
import type { Frame } from '@hearthbeam/infrared';
import type { Client } from 'aedes';
import { nanoid } from 'nanoid';
import type { Clock } from '../runtime/clock';
import { createMutex } from '../runtime/mutex';

/** Shorter than the ack timeout, so a hub never transmits a command that has already failed. */
const MESSAGE_LIFETIME_MS = 7 * SECOND_MS;
/** Without this gap an infrared receiver reads two frames as one, or as a held key. */
const FRAME_PAUSE_MS = 100;
const RESET_ACK_TIMEOUT_MS = SECOND_MS;

export interface HubIdentity {
  hubId: string;
  homeId: string;
}

export interface HubLogin extends HubIdentity {
  epoch: number;
}

export type HubOperation = { op: 'send'; frame: Frame } | { op: 'restart' | 'reset' };
export type HubMessage = HubOperation & { id: string };

/** After `unacknowledged` it is unknown whether the hub executed the message. */
export type DeliveryResult = 'executed' | 'expired' | 'rejected' | 'unacknowledged';

export const DELIVERY_RESULT_BY_ACK: Record<HubAck['result'], DeliveryResult> = {
  ok: 'executed',
  duplicate: 'executed',
  expired: 'expired',
  invalid: 'rejected',
  tx_failed: 'rejected',
};

interface AwaitedAck {
  id: string;
  timeoutAtMs: number;
  resolve(result: DeliveryResult): void;
}

/** One logged-in MQTT connection. It has at most one message in flight, and never repeats one. */
export class HubConnection {
  isSubscribed = false;
  lastBeat: (HubBeat & { receivedAt: Date }) | null = null;

  private readonly runExclusive = createMutex();
  private awaitedAck: AwaitedAck | null = null;
  /** On the `performance.now()` time line. */
  private pauseEndMs = 0;

  constructor(
    readonly login: HubLogin,
    private readonly client: Client,
    private readonly clock: Clock,
    private readonly onFrameSent: (hub: HubIdentity, frame: Frame) => void,
  ) {}

  /** Messages need the subscription for their delivery, and a heartbeat for their deadline. */
  get isReady(): boolean {
    return this.isSubscribed && this.lastBeat !== null && !this.client.closed;
  }

  /** Sends each message after the previous one's ack, and stops at the first that is not executed. */
  sendMessages(messages: readonly HubMessage[], sentAtMs: number): Promise<DeliveryResult> {
    return this.runExclusive(async () => {
      for (const message of messages) {
        const pauseMs = this.pauseEndMs - performance.now();
        if (pauseMs > 0) await sleep(Math.ceil(pauseMs));
        const result = await this.sendMessage(message, sentAtMs);
        if (result !== 'executed') return result;
        this.pauseEndMs = performance.now() + FRAME_PAUSE_MS;
      }
      return 'executed';
    });
  }

  /** Returns false when `ack` is not for the message in flight. */
  receiveAck(ack: HubAck): boolean {
    if (ack.id !== this.awaitedAck?.id) return false;
    this.resolveAwaitedAck(DELIVERY_RESULT_BY_ACK[ack.result]);
    return true;
  }

  expireAwaitedAck(nowMs: number): void {
    if (this.awaitedAck && this.awaitedAck.timeoutAtMs <= nowMs) {
      this.resolveAwaitedAck('unacknowledged');
    }
  }

  async resetAndClose(): Promise<void> {
    await Promise.race([
      this.sendMessages([{ id: nanoid(), op: 'reset' }], this.clock.now().getTime()),
      sleep(RESET_ACK_TIMEOUT_MS, undefined, { ref: false }),
    ]);
    this.close();
  }

  close(): void {
    this.client.close();
    this.resolveAwaitedAck('unacknowledged');
  }

  private async sendMessage(message: HubMessage, sentAtMs: number): Promise<DeliveryResult> {
    if (!this.isReady || !this.lastBeat) return 'unacknowledged';
    const deadlineMs = sentAtMs + MESSAGE_LIFETIME_MS;
    if (this.clock.now().getTime() >= deadlineMs) return 'expired';

    const { id } = message;
    const exp = (this.lastBeat.up + deadlineMs - this.lastBeat.receivedAt.getTime()) >>> 0;
    if (message.op === 'send') {
      this.publish({ id, exp, op: 'send', hz: message.frame.carrierHz, us: message.frame.timings });
      this.onFrameSent(this.login, message.frame);
    } else {
      this.publish({ id, exp, op: message.op });
    }
    return new Promise(resolve => {
      this.awaitedAck = { id, timeoutAtMs: sentAtMs + DURATIONS_MS.ackTimeout, resolve };
    });
  }

  private publish(body: HubCommandMessage): void {
    this.client.publish(
      {
        cmd: 'publish',
        topic: `hub/${this.login.hubId}/cmd`,
        payload: JSON.stringify(body),
        qos: 0,
        retain: false,
        dup: false,
      },
      // aedes requires a callback, and closes the client itself when the write fails.
      () => undefined,
    );
  }

  private resolveAwaitedAck(result: DeliveryResult): void {
    this.awaitedAck?.resolve(result);
    this.awaitedAck = null;
  }
}
