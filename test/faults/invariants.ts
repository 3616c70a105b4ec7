import { SECOND_MS } from '@hearthbeam/contract';
import { decodeForCodeSet } from '@hearthbeam/infrared';
import { sql } from 'kysely';
import { expect } from 'vitest';
import { CODE_SET_ID } from '../../bench/support/population';
import { waitForHttpOk } from '../../bench/support/processes';
import { waitUntil } from '../../dev/wait-until';
import { TestUser } from '../../server/test/support/test-user';
import type { Cluster } from './cluster';
import { createTarget, listBusyApplianceIds, type Load } from './load';

const FRAME_LIFETIME_MS = 7 * SECOND_MS;
const INITIAL_TEMP_C = 24;

function getCommandId(frameId: string) {
  return frameId.split('.')[0];
}

async function loadCommandsById({ db }: Cluster) {
  const commands = await db.selectFrom('commands').selectAll().execute();
  return new Map(commands.map(command => [command.id, command]));
}

export async function waitUntilIdle(cluster: Cluster) {
  for (const { apiUrl } of cluster.replicas) await waitForHttpOk(`${apiUrl}/ready`);
  await cluster.passTimeUntil('all commands, runs, schedules and missions to end', async () => {
    const { rows } = await sql`
      select from commands where status in ('queued', 'sent')
      union all select from run_steps where status in ('waiting', 'running')
      union all select from schedules where due_at is not null
      union all select from missions where phase <> 'ended'
      union all select from mission_adjustments
    `.execute(cluster.db);
    return rows.length === 0 && !cluster.hubNetwork.hasDelayedAcks;
  });
}

async function expectCommandsSettled(cluster: Cluster, load: Load) {
  const commandsById = await loadCommandsById(cluster);
  expect(load.commandIds).not.toEqual([]);
  for (const id of load.commandIds)
    expect(commandsById.get(id)?.status, `status of ${id}`).toBeOneOf(['acked', 'failed']);
}

async function expectFramesOnceAndOnTime(cluster: Cluster) {
  const { publishedIds } = cluster.hubNetwork;
  expect(publishedIds, 'published frames').toEqual([...new Set(publishedIds)]);

  const commandsById = await loadCommandsById(cluster);
  for (const { id, atMs } of cluster.transmissions) {
    const delayMs = atMs - commandsById.get(getCommandId(id))!.sentAt!.getTime();
    expect(delayMs, `delay of frame ${id}`).toBeLessThanOrEqual(FRAME_LIFETIME_MS);
  }

  const transmittedIds = new Set(cluster.transmissions.map(({ id }) => getCommandId(id)));
  const ackedWithoutFrame = [...commandsById.values()].filter(
    ({ id, status, action }) => status === 'acked' && action === 'set' && !transmittedIds.has(id),
  );
  expect(ackedWithoutFrame).toEqual([]);
}

async function expectSceneStepsRanOnce({ db }: Cluster, load: Load) {
  const steps = await db
    .selectFrom('runSteps')
    .innerJoin('runs', 'runs.id', 'runId')
    .select(['runId', 'status'])
    .where('name', '=', load.name)
    .execute();
  const commands = await db
    .selectFrom('commands')
    .select('status')
    .where('originName', '=', load.name)
    .execute();
  expect(load.sceneRunIds.size).toBeGreaterThan(0);
  expect(steps.map(step => step.runId)).toEqual(expect.arrayContaining([...load.sceneRunIds]));
  expect(steps.map(step => step.status).sort(), 'results of scene steps').toEqual(
    commands.map(({ status }) => (status === 'acked' ? 'ok' : status)).sort(),
  );
}

async function expectSchedulesRanOnce({ db }: Cluster, load: Load) {
  const { rows } = await sql<{ name: string }>`
    select name, last_run_at, last_result,
      array(select status from commands where origin_name = name) as command_statuses,
      (select count(*)::int from notices where strpos(title, name) > 0) as notice_count
    from schedules
  `.execute(db);
  for (const { name, dueAt: lastRunAt } of load.schedules) {
    expect(rows.find(row => row.name === name)).toBeOneOf([
      { name, lastRunAt, lastResult: 'ok', commandStatuses: ['acked'], noticeCount: 0 },
      { name, lastRunAt, lastResult: 'failed', commandStatuses: ['failed'], noticeCount: 1 },
    ]);
  }
}

async function expectTemperaturesRestored(cluster: Cluster) {
  const commandsById = await loadCommandsById(cluster);
  const lastFrames = new Map(
    cluster.transmissions.map(({ id, us }) => [
      commandsById.get(getCommandId(id))!.applianceId,
      us,
    ]),
  );
  const states = await cluster.db.selectFrom('applianceStates').selectAll().execute();
  for (const { applianceId, settings } of states) {
    expect(settings, `state of ${applianceId}`).toMatchObject({
      setTempC: INITIAL_TEMP_C,
      mission: null,
    });
    expect(
      decodeForCodeSet(CODE_SET_ID, lastFrames.get(applianceId)!),
      `last frame to ${applianceId}`,
    ).toMatchObject({ state: { setTempC: INITIAL_TEMP_C } });
  }
}

/** Through each replica, a command to each hub is acked and its live event arrives. */
export async function expectService({ replicas, owners }: Cluster) {
  for (const { apiUrl } of replicas) {
    await Promise.all(
      owners.map(async owner => {
        const phone = new TestUser(apiUrl, owner);
        const { events } = await phone.connectLive();
        for (const id of listBusyApplianceIds(owner)) {
          const command = await phone.postCommand({ id }, createTarget(id));
          const event = await waitUntil(`the event of command ${command.id}`, () =>
            events.find(candidate => candidate.command?.id === command.id),
          );
          expect(event.command).toMatchObject({ status: 'acked', error: null });
        }
      }),
    );
  }
}

export async function expectNothingLost(cluster: Cluster, load: Load) {
  await expectCommandsSettled(cluster, load);
  await expectFramesOnceAndOnTime(cluster);
  await expectSceneStepsRanOnce(cluster, load);
  await expectSchedulesRanOnce(cluster, load);
  await expectTemperaturesRestored(cluster);
}
