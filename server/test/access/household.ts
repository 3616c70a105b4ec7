import { HOUR_MS, routes } from '@hearthbeam/contract';
import { nanoid } from 'nanoid';
import { applySupplierEvent } from '../../src/missions/supplier-events';
import type { TestEnvironment } from '../support/test-environment';

export const IR_CODE = '9000 4500 560 560 560 1690 560 560 560 1690 560 560 560 1690 560';
export const POWER_ON = { action: 'set', params: { power: true } } as const;

export function createSceneBody(applianceId: string) {
  return { id: nanoid(), name: 'Private scene', actions: [{ applianceId, ...POWER_ON }] };
}

export function createScheduleBody(applianceId: string) {
  return {
    id: nanoid(),
    name: 'Private schedule',
    timeLocal: '07:00',
    days: [0, 1, 2, 3, 4, 5, 6],
    targetType: 'action',
    targetRef: { applianceId, ...POWER_ON },
  } as const;
}

/** Announces a one-hour mission and returns its id. */
export async function announceEvent({ db, clock }: TestEnvironment, startsInMs: number) {
  const id = nanoid();
  const startAt = new Date(clock.nowMs + startsInMs);
  const windows = [{ startAt, endAt: new Date(startAt.getTime() + HOUR_MS), offsetC: 2 }];
  await applySupplierEvent(db, { id, operation: 'create', windows }, clock.now());
  const mission = await db
    .selectFrom('missions')
    .select('id')
    .where('supplierEventId', '=', id)
    .executeTakeFirstOrThrow();
  return mission.id;
}

/**
 * A home with two air conditioners. `appliance` is shared with `member`, and was shared with
 * `revokedMember`. Only `otherAppliance` is shared with `otherMember`.
 */
export async function createHousehold(environment: TestEnvironment) {
  const [owner, member, otherMember, revokedMember, stranger] = await Promise.all(
    Array.from({ length: 5 }, () => environment.signIn()),
  );
  const hub = await environment.pairHub(owner);
  const appliance = await owner.addAppliance(hub, { name: 'Shared unit', room: 'Shared room' });
  const otherAppliance = await owner.addAppliance(hub, { name: 'Other unit', room: 'Other room' });
  const share = await owner.shareWith(member, [appliance]);
  await owner.shareWith(otherMember, [otherAppliance]);
  const revokedShare = await owner.shareWith(revokedMember, [appliance]);
  await owner.call(routes.deleteShare, { params: { id: revokedShare.id } });
  const scene = await owner.call(routes.saveScene, { body: createSceneBody(appliance.id) });
  const schedule = await owner.call(routes.saveSchedule, {
    body: createScheduleBody(appliance.id),
  });
  return {
    owner,
    member,
    otherMember,
    revokedMember,
    stranger,
    hub,
    appliance,
    otherAppliance,
    share,
    scene,
    schedule,
  };
}

export type Household = Awaited<ReturnType<typeof createHousehold>>;

export const OTHER_USER_ROLES = ['stranger', 'revokedMember', 'otherMember', 'member'] as const;
export type Role = 'owner' | 'nobody' | (typeof OTHER_USER_ROLES)[number];

/** Returns the household's ids, names and addresses that are in `data` but hidden from `role`. */
export function listLeakedValues(household: Household, role: Role, data: unknown) {
  if (role === 'owner') return [];
  const { owner, hub, appliance, otherAppliance, share, scene, schedule } = household;
  const hiddenValues = [hub.serial, scene.id, schedule.id];
  for (const otherRole of OTHER_USER_ROLES)
    if (otherRole !== role) hiddenValues.push(household[otherRole].user.email);
  if (role !== 'member') hiddenValues.push(appliance.id, appliance.name, appliance.room, share.id);
  if (role !== 'otherMember')
    hiddenValues.push(otherAppliance.id, otherAppliance.name, otherAppliance.room);
  if (role !== 'member' && role !== 'otherMember')
    hiddenValues.push(owner.user.id, owner.user.displayName, hub.id);
  return hiddenValues.filter(value => JSON.stringify(data).includes(value));
}
