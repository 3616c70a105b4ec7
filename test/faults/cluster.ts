import { fork, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { MINUTE_MS, SECOND_MS } from '@hearthbeam/contract';
import { addCleanup } from '../../bench/support/cleanup';
import { getHubCredentials } from '../../bench/support/hub-credentials';
import { createPopulation, type Owner } from '../../bench/support/population';
import { findFreePort, waitForHttpOk } from '../../bench/support/processes';
import { buildServer, waitForHubs } from '../../bench/support/server';
import { ApiClient } from '../../dev/api-client';
import { SimulatedHub } from '../../dev/hub/simulated-hub';
import { startMailbox, type Mailbox } from '../../dev/mailbox';
import type { Database } from '../../server/src/db/database';
import { HubNetwork } from './hub-network';
import { drawItem } from './random';
import { startDatabaseProxy, TcpProxy } from './tcp-proxy';

const POPULATION_SIZE = { hubCount: 12, hubsPerHome: 3, appliancesPerHub: 2 };
/** The real time of one step, and how far a fast-forwarded clock jumps after it. */
const STEP_MS = 150;
const JUMP_MS = 2 * SECOND_MS;
const IDLE_JUMP_MS = 10 * SECOND_MS;
const WAIT_TIMEOUT_MS = 3 * MINUTE_MS;

interface Replica {
  apiUrl: string;
  hubPort: number;
  process: ChildProcess;
}

/**
 * Replica processes whose database, mail and hub connections all pass through proxies. In real
 * time they are the production build. Otherwise their clocks jump over the waiting.
 */
export class Cluster {
  readonly replicas: Replica[] = [];
  /** The frames that hubs have transmitted, oldest first. */
  readonly transmissions: { id: string; us: number[]; atMs: number }[] = [];
  readonly hubNetwork = new HubNetwork(
    () => (this.preferredReplica ?? drawItem(this.replicas)).hubPort,
    () => this.nowMs,
  );
  /** While set, it receives every new hub connection. */
  preferredReplica: Replica | undefined;
  db!: Database;
  owners!: Owner[];
  mailbox!: Mailbox;
  mailProxy!: TcpProxy;
  databaseProxy!: TcpProxy & { url: string };

  private readonly hubs: SimulatedHub[] = [];
  private entryPath = path.join(import.meta.dirname, 'fast-forward-replica.ts');
  private clockOffsetMs = 0;

  constructor(private readonly isRealTime: boolean) {}

  get nowMs() {
    return Date.now() + this.clockOffsetMs;
  }

  /** Call it inside `runWithCleanup`. */
  async start() {
    const population = await createPopulation(POPULATION_SIZE);
    this.db = population.db;
    this.owners = population.owners;
    this.mailbox = await startMailbox({ port: 0 });
    const mailAddress = { host: '127.0.0.1', port: this.mailbox.port };
    this.mailProxy = await new TcpProxy(() => mailAddress).listen();
    this.databaseProxy = await startDatabaseProxy(population.databaseUrl);
    const hubProxy = await this.hubNetwork.proxy.listen();
    for (const server of [this.mailbox, this.mailProxy, this.databaseProxy, hubProxy])
      addCleanup(() => server.close());

    if (this.isRealTime) this.entryPath = path.join(await buildServer(), 'main.js');
    await Promise.all([this.startReplica(), this.startReplica()]);
    for (let index = 0; index < population.hubCount; index++) await this.connectHub(index);
    await waitForHubs(population);
    await this.db.updateTable('users').set({ missionOptIn: true }).execute();
  }

  async startReplica() {
    const [httpPort, hubPort] = await Promise.all([findFreePort(), findFreePort()]);
    const child = fork(this.entryPath, {
      execArgv: this.isRealTime ? [] : ['--import', 'tsx'],
      env: {
        LOG_LEVEL: 'silent',
        ...process.env,
        DATABASE_URL: this.databaseProxy.url,
        SMTP_URL: `smtp://127.0.0.1:${this.mailProxy.port}`,
        MAIL_FROM: 'hearthbeam@example.com',
        HTTP_PORT: String(httpPort),
        HUB_PORT: String(hubPort),
        CLOCK_OFFSET_MS: String(this.clockOffsetMs),
      },
    });
    addCleanup(() => child.kill('SIGKILL'));
    const apiUrl = `http://127.0.0.1:${httpPort}`;
    await waitForHttpOk(`${apiUrl}/ready`);
    this.replicas.push({ apiUrl, hubPort, process: child });
  }

  killReplica() {
    this.replicas.shift()!.process.kill('SIGKILL');
  }

  /** A client of one replica, drawn at random. */
  createClient(owner?: Owner) {
    return new ApiClient(drawItem(this.replicas).apiUrl, owner?.token);
  }

  async passTime(milliseconds: number) {
    const endMs = this.nowMs + milliseconds;
    while (this.nowMs < endMs) await this.runStep(JUMP_MS);
  }

  /** Lets time pass, for timeouts and retries, until `isDone`. */
  async passTimeUntil(description: string, isDone: () => Promise<boolean>) {
    const deadlineMs = this.nowMs + WAIT_TIMEOUT_MS;
    while (!(await isDone())) {
      if (this.nowMs > deadlineMs) throw new Error(`Timed out waiting for ${description}`);
      await this.runStep(IDLE_JUMP_MS);
    }
  }

  private async connectHub(hubIndex: number) {
    const { hubId, secret } = getHubCredentials(hubIndex);
    const hub = new SimulatedHub({ secret, now: () => this.nowMs });
    hub.on('transmit', ({ id, us }) => this.transmissions.push({ id, us, atMs: this.nowMs }));
    this.hubs.push(hub);
    addCleanup(() => hub.disconnect());
    await hub.connect({ url: `mqtt://127.0.0.1:${this.hubNetwork.proxy.port}`, hubId });
  }

  private async runStep(jumpMs: number) {
    await sleep(STEP_MS);
    if (!this.isRealTime) await this.jumpClocks(jumpMs);
    this.hubNetwork.deliverDueAcks();
  }

  /** Hubs jump last: a heartbeat from a hub that was ahead would extend its frames' deadlines. */
  private async jumpClocks(milliseconds: number) {
    for (const replica of this.replicas) replica.process.send(milliseconds);
    await Promise.all(this.replicas.map(replica => once(replica.process, 'message')));
    this.clockOffsetMs += milliseconds;
    for (const hub of this.hubs) hub.sendHeartbeat();
  }
}
