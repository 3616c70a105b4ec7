import {
  DURATIONS_MS,
  routes,
  SECOND_MS,
  type Appliance,
  type RouteRequest,
  type SetParams,
} from '@hearthbeam/contract';
import { getNextRun } from '@hearthbeam/contract/next-run';
import { decodeForCodeSet } from '@hearthbeam/infrared';
import { sql } from 'kysely';
import { nanoid } from 'nanoid';
import { afterEach, beforeEach } from 'vitest';
import { setUpEnvironment, type TestEnvironment, type TestHub } from '../support/test-environment';
import type { TestUser } from '../support/test-user';
import { waitUntil } from '../support/wait-until';

const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];

/** Each test starts on a Monday at 06:00 UTC, with one replica and no users or events. */
export function setUpIsolatedEnvironment(settings: Record<string, string> = {}) {
  const environment = setUpEnvironment({ settings });
  beforeEach(() => {
    const monday = { timeLocal: '06:00', days: [1], timeZone: 'UTC' };
    environment.clock.nowMs = getNextRun(monday, environment.clock.now()).getTime();
  });
  afterEach(async () => {
    await clearEnvironment(environment);
    await Promise.all(environment.replicas.splice(1).map(replica => replica.close()));
  });
  return environment;
}

export async function clearEnvironment(environment: TestEnvironment) {
  await environment.disconnectHubs();
  await environment.clock.tick();
  await environment.db.deleteFrom('users').execute();
  await environment.db.deleteFrom('supplierEvents').execute();
}

export async function hasOpenCommands({ db }: TestEnvironment) {
  const { rows } = await sql`
    select from commands where status in ('queued', 'sent')
    union all select from run_steps where command_id is not null
    union all select from mission_adjustments where command_id is not null
  `.execute(db);
  return rows.length > 0;
}

/** Waits until every command has a result and the engines have acted on it. */
export async function waitUntilIdle(environment: TestEnvironment) {
  await waitUntil('the engines to be idle', async () => {
    const hadOpenCommands = await hasOpenCommands(environment);
    await environment.clock.tick();
    return !hadOpenCommands && !(await hasOpenCommands(environment));
  });
}

export function createSetAction(appliance: { id: string }, params: SetParams, delaySec?: number) {
  return { applianceId: appliance.id, action: 'set' as const, params, delaySec };
}

export function saveScene(
  user: TestUser,
  actions: RouteRequest<typeof routes.saveScene>['body']['actions'],
  overrides = {},
) {
  return user.call(routes.saveScene, {
    body: { id: nanoid(), name: 'Evening', actions, ...overrides },
  });
}

/** Daily at 07:00 by default. */
export function saveSchedule(
  user: TestUser,
  target: ReturnType<typeof createSetAction> | { id: string },
  overrides = {},
) {
  return user.call(routes.saveSchedule, {
    body: {
      id: nanoid(),
      name: 'Morning',
      timeLocal: '07:00',
      days: EVERY_DAY,
      ...('action' in target
        ? { targetType: 'action', targetRef: target }
        : { targetType: 'scene', targetRef: { sceneId: target.id } }),
      ...overrides,
    },
  });
}

export async function listSchedules(user: TestUser) {
  return (await user.call(routes.listSchedules)).schedules;
}

export async function listScenes(user: TestUser) {
  return (await user.call(routes.listScenes)).scenes;
}

/** Oldest first. */
export async function listNotices(user: TestUser) {
  return (await user.call(routes.listNotices)).notices.reverse();
}

/** An owner with one hub and one air conditioner, which is on and cooling to 24 °C. */
export class TestHome {
  private constructor(
    readonly environment: TestEnvironment,
    readonly owner: TestUser,
    readonly hub: TestHub,
    readonly ac: Appliance,
  ) {}

  static async create(environment: TestEnvironment, timeZone = 'UTC') {
    const owner = await environment.signIn({ timeZone });
    const hub = await environment.pairHub(owner);
    const ac = await owner.addAppliance(hub, { name: 'Bedroom', power: true });
    return new TestHome(environment, owner, hub, ac);
  }

  async addMember() {
    const member = await this.environment.signIn();
    await this.owner.shareWith(member, [this.ac]);
    return member;
  }

  /** What the hub has transmitted, as the air conditioner decodes it. */
  get frames() {
    return this.hub.transmissions.flatMap(({ us }) => {
      const match = decodeForCodeSet(this.ac.codeSetId!, us);
      return match && 'state' in match ? [match.state] : [];
    });
  }

  get sentTemperatures() {
    return this.frames.map(frame => frame.setTempC);
  }

  async getState(appliance = this.ac) {
    return (await this.owner.getAppliance(appliance))!.state;
  }

  async setAc(params: SetParams, user = this.owner) {
    await user.runCommand(this.ac, { action: 'set', params });
    await waitUntilIdle(this.environment);
  }

  async advanceClock(milliseconds: number) {
    await this.environment.advanceClock(milliseconds);
    await waitUntilIdle(this.environment);
  }

  advanceClockTo(time: string | Date) {
    return this.advanceClock(new Date(time).getTime() - this.environment.clock.nowMs);
  }

  /** Moves the clock by two minutes. */
  async takeHubOffline() {
    await this.hub.disconnect();
    await this.advanceClock(DURATIONS_MS.heartbeatTimeout);
  }

  async restartServer(downtimeMs = SECOND_MS) {
    await this.hub.disconnect();
    await this.environment.restartReplica(downtimeMs);
    await this.environment.connectHub(this.hub);
    await waitUntilIdle(this.environment);
  }

  waitForFrameCount(frameCount: number) {
    return waitUntil(`${frameCount} frames`, () => this.hub.transmissions.length >= frameCount);
  }
}
