import { setTimeout as sleep } from 'node:timers/promises';
import { HOUR_MS, routes, SECOND_MS } from '@hearthbeam/contract';
import { nanoid } from 'nanoid';
import type { Owner } from '../../bench/support/population';
import { ApiResponseError, type ApiClient } from '../../dev/api-client';
import { waitUntil } from '../../dev/wait-until';
import { applySupplierEvent } from '../../server/src/missions/supplier-events';
import type { Cluster } from './cluster';
import { drawInteger, drawItem } from './random';

/** Longer than the ack timeout. */
export const FAULT_DURATION_MS = 13 * SECOND_MS;
const REQUEST_INTERVAL_MS = 100;
const COMMANDS_PER_SCENE_RUN = 8;
const SCHEDULES_PER_HOME = 4;
const MAX_ATTEMPT_COUNT = 2;

/** Each hub's other unit gets only mission frames, so no later frame can hide a missed restore. */
export function listBusyApplianceIds(owner: Owner) {
  return owner.applianceIds.filter((_id, index) => index % 2 === 0);
}

/** A change of fan speed transmits the temperature, and does not override a mission. */
export function createTarget(applianceId: string) {
  return { applianceId, action: 'set', params: { fanSpeed: 1 + drawInteger(3) } } as const;
}

/** The commands, scenes, schedules and missions of one round, and a record of what was accepted. */
export class Load {
  /** The name of this round's scenes, and the prefix of its schedules' names. */
  readonly name = nanoid(8);
  readonly commandIds: string[] = [];
  readonly sceneRunIds = new Set<string>();
  readonly schedules: { name: string; dueAt: Date }[] = [];
  /** The status of each error response. */
  readonly errorStatuses = new Set<number>();

  private isStopped = false;
  private phoneRuns: Promise<void>[] = [];

  constructor(private readonly cluster: Cluster) {}

  /** One mission will end during the fault. A second, for half of the homes, will start during it. */
  async start() {
    const { db, owners } = this.cluster;
    await Promise.all(owners.map(owner => this.saveAutomation(owner)));
    await this.announceMission('first', 0, HOUR_MS);
    await this.cluster.passTime(SECOND_MS);
    await waitUntil('every unit to be adjusted', async () => {
      const states = await db.selectFrom('applianceStates').select('settings').execute();
      return states.every(({ settings }) => settings.mission);
    });

    this.phoneRuns = owners.map(owner => this.runPhone(owner));
    const params = await this.announceMission('second', 8 * SECOND_MS, 18 * SECOND_MS);
    for (const owner of owners.slice(owners.length / 2)) {
      const client = this.cluster.createClient(owner);
      await client.call(routes.setEventOptOut, { params, body: { optedOut: true } });
    }
    await this.announceMission('first', 0, 4 * SECOND_MS);
    await this.makeSchedulesDue();
  }

  async stop() {
    this.isStopped = true;
    await Promise.all(this.phoneRuns);
  }

  private async saveAutomation(owner: Owner) {
    const client = this.cluster.createClient(owner);
    const targets = listBusyApplianceIds(owner).map(createTarget);
    const actions = targets.map((target, index) => ({ ...target, delaySec: index }));
    await client.call(routes.saveScene, { body: { id: 'scene', name: this.name, actions } });
    for (let index = 0; index < SCHEDULES_PER_HOME; index++) {
      await client.call(routes.saveSchedule, {
        body: {
          id: `schedule-${index}`,
          name: `${this.name} ${nanoid()}`,
          timeLocal: '07:00',
          days: [],
          enabled: false,
          targetType: 'action',
          targetRef: drawItem(targets),
        },
      });
    }
  }

  /** The API sets whole minutes, so the times that spread them over the fault are written directly. */
  private async makeSchedulesDue() {
    const { db, nowMs } = this.cluster;
    for (const { id, name } of await db.selectFrom('schedules').select(['id', 'name']).execute()) {
      const dueAt = new Date(nowMs + drawInteger(FAULT_DURATION_MS));
      await db.updateTable('schedules').set({ dueAt }).where('id', '=', id).execute();
      this.schedules.push({ name, dueAt });
    }
  }

  private async announceMission(label: string, startsInMs: number, endsInMs: number) {
    const { db, nowMs } = this.cluster;
    const id = `${this.name}-${label}`;
    const windows = [
      { startAt: new Date(nowMs + startsInMs), endAt: new Date(nowMs + endsInMs), offsetC: 2 },
    ];
    await applySupplierEvent(db, { id, operation: 'change', windows }, new Date(nowMs));
    return db
      .selectFrom('missions')
      .select('id')
      .where('supplierEventId', '=', id)
      .executeTakeFirstOrThrow();
  }

  private async runPhone(owner: Owner) {
    for (let commandCount = 0; !this.isStopped; commandCount++) {
      const clientId = nanoid();
      const targets = [createTarget(drawItem(listBusyApplianceIds(owner)))];
      await this.sendWithRetry(owner, async client => {
        const result = await client.call(routes.createCommands, { body: { clientId, targets } });
        this.commandIds.push(result.commands[0].id);
      });
      if (commandCount % COMMANDS_PER_SCENE_RUN === 0) {
        await this.sendWithRetry(owner, async client => {
          const request = { params: { id: 'scene' }, body: { clientId } };
          this.sceneRunIds.add((await client.call(routes.runScene, request)).id);
        });
      }
      await sleep(REQUEST_INTERVAL_MS);
    }
  }

  /** Repeats a failed request, as a proxy may, although its first attempt may have been stored. */
  private async sendWithRetry(owner: Owner, sendRequest: (client: ApiClient) => Promise<void>) {
    for (let attemptCount = 1; attemptCount <= MAX_ATTEMPT_COUNT; attemptCount++) {
      try {
        return await sendRequest(this.cluster.createClient(owner));
      } catch (error) {
        const isNetworkError = error instanceof TypeError && error.cause !== undefined;
        if (error instanceof ApiResponseError) this.errorStatuses.add(error.status);
        else if (!isNetworkError) throw error;
      }
    }
  }
}
