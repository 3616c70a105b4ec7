import { randomBytes } from 'node:crypto';
import { routes } from '@hearthbeam/contract';
import { afterAll, beforeAll } from 'vitest';
import { createDatabase, dropDatabase } from '../../../dev/database';
import { SimulatedHub } from '../../../dev/hub/simulated-hub';
import { startMailbox, type Mailbox } from '../../../dev/mailbox';
import { parseSettings, startServer, type PushSender, type RunningServer } from '../../src';
import { signInVerifiedEmail } from '../../src/auth/sign-in';
import { connectDatabase, type Database } from '../../src/db/database';
import { ManualClock } from './manual-clock';
import { TestUser } from './test-user';
import { waitUntil } from './wait-until';

export type TestHub = SimulatedHub & { id: string };

interface EnvironmentOptions {
  startTime?: string;
  settings?: Record<string, string>;
  pushSender?: PushSender;
}

/** Real server replicas on a database, SMTP server and clock of their own. */
export class TestEnvironment {
  readonly clock: ManualClock;
  readonly replicas: RunningServer[] = [];
  readonly pushes: Parameters<PushSender['sendPush']>[] = [];
  databaseUrl!: string;
  db!: Database;
  mailbox!: Mailbox;

  private readonly databaseName = `hearthbeam_test_${randomBytes(6).toString('hex')}`;
  private readonly hubs: TestHub[] = [];

  constructor(private readonly options: EnvironmentOptions = {}) {
    this.clock = new ManualClock(Date.parse(options.startTime ?? '2027-01-11T12:00:00Z'));
  }

  get apiUrl() {
    return this.replicas[0].apiUrl;
  }

  async start() {
    this.databaseUrl = await createDatabase(this.databaseName);
    this.db = connectDatabase(this.databaseUrl, () => undefined).db;
    this.mailbox = await startMailbox({ port: 0 });
    await this.startReplica();
  }

  async stop() {
    await this.disconnectHubs();
    await Promise.all(this.replicas.map(replica => replica.close()));
    await Promise.all([this.mailbox.close(), this.db.destroy()]);
    await dropDatabase(this.databaseName);
  }

  async startReplica(settings: Record<string, string> = {}) {
    const replica = await startServer({
      clock: this.clock,
      pushSender: this.options.pushSender ?? {
        sendPush: async (...push) => {
          this.pushes.push(push);
          return 'sent';
        },
      },
      settings: parseSettings({
        DATABASE_URL: this.databaseUrl,
        SMTP_URL: `smtp://127.0.0.1:${this.mailbox.port}`,
        MAIL_FROM: 'hearthbeam@example.com',
        HTTP_PORT: '0',
        HUB_PORT: '0',
        LOG_LEVEL: 'error',
        ...this.options.settings,
        ...settings,
      }),
    });
    this.replicas.push(replica);
    return replica;
  }

  /** Stops the newest replica, moves the clock by `downtimeMs`, and starts it on the same ports. */
  async restartReplica(downtimeMs = 0) {
    const replica = this.replicas.pop()!;
    await replica.close();
    this.clock.nowMs += downtimeMs;
    return this.startReplica({
      HTTP_PORT: new URL(replica.apiUrl).port,
      HUB_PORT: String(replica.hubPort),
    });
  }

  /** Signs in without the e-mailed code, to a new account by default. */
  async signIn({ email = `${randomBytes(6).toString('hex')}@example.com`, timeZone = 'UTC' } = {}) {
    const result = await signInVerifiedEmail(this.db, this.clock.now(), {
      email,
      timeZone,
      deviceName: 'Phone',
    });
    return new TestUser(this.apiUrl, result);
  }

  async pairHub(owner: TestUser, replica = this.replicas[0]): Promise<TestHub> {
    const simulatedHub = new SimulatedHub({ now: () => this.clock.nowMs });
    const { serial, fingerprint } = simulatedHub;
    const { id } = await owner.call(routes.createHub, { body: { serial, fingerprint } });
    const hub = Object.assign(simulatedHub, { id });
    this.hubs.push(hub);
    await this.connectHub(hub, replica);
    return hub;
  }

  async connectHub(hub: TestHub, replica = this.replicas[0]) {
    await hub.connect({ url: `mqtt://127.0.0.1:${replica.hubPort}`, hubId: hub.id });
    await this.waitForHeartbeats([hub]);
  }

  /** Moves the clock, lets each connected hub send a heartbeat, then runs the periodic tasks once. */
  async advanceClock(milliseconds: number) {
    this.clock.nowMs += milliseconds;
    const connectedHubs = this.hubs.filter(hub => hub.isConnected);
    for (const hub of connectedHubs) hub.sendHeartbeat();
    await this.waitForHeartbeats(connectedHubs);
    await this.clock.tick();
  }

  advanceClockTo(time: string | Date) {
    return this.advanceClock(new Date(time).getTime() - this.clock.nowMs);
  }

  async disconnectHubs() {
    await Promise.all(this.hubs.splice(0).map(hub => hub.disconnect()));
  }

  private async waitForHeartbeats(hubs: TestHub[]) {
    if (hubs.length === 0) return;
    await waitUntil('the heartbeats to be stored', async () => {
      const rows = await this.db
        .selectFrom('hubs')
        .select('lastSeenAt')
        .where(
          'id',
          'in',
          hubs.map(hub => hub.id),
        )
        .execute();
      return rows.every(row => row.lastSeenAt?.getTime() === this.clock.nowMs);
    });
  }
}

/** An environment shared by the tests of the calling file or `describe` block. */
export function setUpEnvironment(options?: EnvironmentOptions) {
  const environment = new TestEnvironment(options);
  beforeAll(() => environment.start());
  afterAll(() => environment.stop());
  return environment;
}
