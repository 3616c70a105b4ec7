import {
  routes,
  type CommandTarget,
  type SceneInput,
  type ScheduleInput,
} from '@hearthbeam/contract';
import { expect, type Page } from '@playwright/test';
import { nanoid } from 'nanoid';
import type { Account } from '../../../dev/home/account';
import type { Stack } from '../../../dev/stack';

export function createPowerTarget(appliance: { id: string }, power: boolean): CommandTarget {
  return { applianceId: appliance.id, action: 'set', params: { power } };
}

export function addScene(
  account: Account,
  name: string,
  actions: (CommandTarget & { delaySec?: number })[],
  icon?: SceneInput['icon'],
) {
  return account.call(routes.saveScene, { body: { id: nanoid(), name, icon, actions } });
}

/** A daily schedule at 07:00, unless `changes` say otherwise. */
export function addSchedule(
  account: Account,
  name: string,
  targetRef: ScheduleInput['targetRef'],
  changes: Partial<Pick<ScheduleInput, 'timeLocal' | 'days' | 'enabled'>> = {},
) {
  const target =
    'sceneId' in targetRef
      ? ({ targetType: 'scene', targetRef } as const)
      : ({ targetType: 'action', targetRef } as const);
  const timing = { timeLocal: '07:00', days: [0, 1, 2, 3, 4, 5, 6], ...changes };
  return account.call(routes.saveSchedule, { body: { id: nanoid(), name, ...timing, ...target } });
}

export function advanceClockTo(stack: Stack, timestamp: string) {
  return stack.advanceClock(Date.parse(timestamp) - stack.clock.now().getTime());
}

/** Sets the server's and the page's clocks to the next 12:00 UTC, far from a change of day. */
export async function startAtNoon(page: Page, stack: Stack) {
  const noon = new Date(stack.clock.now());
  noon.setUTCHours(24 + 12, 0, 0, 0);
  await advanceClockTo(stack, noon.toISOString());
  await page.clock.setSystemTime(noon);
}

export function openTab(page: Page, name: string) {
  return page.getByRole('tab', { name }).click();
}

/** Chooses an appliance and an action chip in the open action picker. */
export async function pickAction(page: Page, applianceName: string, actionName: string) {
  const applianceList = page.getByRole('dialog', { name: 'Choose an appliance' });
  await applianceList.getByRole('button', { name: applianceName }).click();
  await page.getByRole('radio', { name: actionName }).click();
}

export async function closeSheet(page: Page, buttonName = 'Close') {
  await page.getByRole('dialog').getByRole('button', { name: buttonName, exact: true }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}
