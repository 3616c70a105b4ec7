import { randomBytes } from 'node:crypto';
import {
  routes,
  type CommandTarget,
  type ScheduleInput,
  type SetParams,
} from '@hearthbeam/contract';
import { nanoid } from 'nanoid';
import type { ApiClient } from '../../../dev/api-client';

export function createHubIdentity() {
  return { serial: randomBytes(6).toString('hex'), fingerprint: randomBytes(16).toString('hex') };
}

export function createSetAction(params: SetParams) {
  return { action: 'set', params } as const;
}

export function createPowerTarget(appliance: { id: string }, power: boolean): CommandTarget {
  return { applianceId: appliance.id, ...createSetAction({ power }) };
}

export function addScene(client: ApiClient, actions: (CommandTarget & { delaySec?: number })[]) {
  return client.call(routes.saveScene, { body: { id: nanoid(), name: 'Evening', actions } });
}

/** Daily at 07:00 by default. */
export function addSchedule(
  client: ApiClient,
  targetRef: ScheduleInput['targetRef'],
  { timeLocal = '07:00', days = [0, 1, 2, 3, 4, 5, 6] } = {},
) {
  const targetType = 'sceneId' in targetRef ? 'scene' : 'action';
  const body = { id: nanoid(), name: 'Morning', timeLocal, days, targetType, targetRef };
  return client.call(routes.saveSchedule, { body: body as ScheduleInput });
}

export function inviteMember(owner: ApiClient, memberEmail: string, appliances: { id: string }[]) {
  const applianceIds = appliances.map(appliance => appliance.id);
  return owner.call(routes.createShare, { body: { memberEmail, applianceIds } });
}
