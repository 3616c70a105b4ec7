import { SECOND_MS } from '@hearthbeam/contract';
import mqtt from 'mqtt-packet';
import { drawInteger } from './random';
import { TcpProxy, type ProxyConnection } from './tcp-proxy';

const ACK_FAULTS = ['repeat', 'delay', 'repeat', 'drop'] as const;
/** Longer than the ack timeout, so that some acks arrive after their command has failed. */
const MAX_ACK_DELAY_MS = 14 * SECOND_MS;

/** The load balancer between hubs and replicas. It reads the MQTT packets that pass through it. */
export class HubNetwork {
  readonly proxy: TcpProxy;
  /** The id of every message that a replica has published, including those that hubs ignored. */
  readonly publishedIds: string[] = [];
  readonly connectionsByHubId = new Map<string, ProxyConnection>();
  hasAckFaults = false;

  private ackFaultCount = 0;
  private readonly delayedAcks = new Set<{ dueAtMs: number; deliver(): void }>();

  constructor(
    getHubPort: () => number,
    private readonly getNowMs: () => number,
  ) {
    this.proxy = new TcpProxy(
      () => ({ host: '127.0.0.1', port: getHubPort() }),
      connection => this.forward(connection),
    );
  }

  get hasDelayedAcks() {
    return this.delayedAcks.size > 0;
  }

  deliverDueAcks() {
    for (const ack of this.delayedAcks) {
      if (ack.dueAtMs > this.getNowMs()) continue;
      this.delayedAcks.delete(ack);
      ack.deliver();
    }
  }

  private forward(connection: ProxyConnection) {
    const { client, upstream } = connection;
    const replicaParser = mqtt.parser().on('packet', packet => {
      if (packet.cmd === 'publish') this.publishedIds.push(JSON.parse(`${packet.payload}`).id);
    });
    const hubParser = mqtt.parser().on('packet', packet => {
      if (packet.cmd === 'connect') this.connectionsByHubId.set(packet.clientId, connection);
      const bytes = mqtt.generate(packet);
      const isAck = packet.cmd === 'publish' && packet.topic.endsWith('/ack');
      if (isAck && this.hasAckFaults) this.injectAckFault(() => upstream.write(bytes));
      else upstream.write(bytes);
    });
    client.on('data', chunk => hubParser.parse(chunk));
    upstream.on('data', chunk => {
      replicaParser.parse(chunk);
      client.write(chunk);
    });
  }

  private injectAckFault(deliver: () => void) {
    const fault = ACK_FAULTS[this.ackFaultCount++ % ACK_FAULTS.length];
    if (fault === 'drop') return;
    if (fault === 'repeat') {
      deliver();
      deliver();
    }
    this.delayedAcks.add({ dueAtMs: this.getNowMs() + drawInteger(MAX_ACK_DELAY_MS), deliver });
  }
}
