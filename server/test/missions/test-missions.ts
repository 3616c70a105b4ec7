import { MINUTE_MS, routes } from '@hearthbeam/contract';
import { nanoid } from 'nanoid';
import { applySupplierEvent } from '../../src/missions/supplier-events';
import { TestHome } from '../automation/test-home';
import type { TestEnvironment } from '../support/test-environment';
import type { TestUser } from '../support/test-user';

export function setOptIn(user: TestUser, missionOptIn: boolean) {
  return user.call(routes.setMissionOptIn, { body: { missionOptIn } });
}

export async function createOptedInHome(environment: TestEnvironment, timeZone?: string) {
  const home = await TestHome.create(environment, timeZone);
  await setOptIn(home.owner, true);
  return home;
}

/** Announces an event, or changes the one with `id`. The minutes count from now. */
export async function announceEvent(
  { db, clock }: TestEnvironment,
  { id = nanoid(), startMinute = 10, endMinute = 70, offsetC = 2 } = {},
) {
  const startAt = new Date(clock.nowMs + startMinute * MINUTE_MS);
  const endAt = new Date(clock.nowMs + endMinute * MINUTE_MS);
  await applySupplierEvent(
    db,
    { id, operation: 'change', windows: [{ startAt, endAt, offsetC }] },
    clock.now(),
  );
  return { id, startAt, endAt };
}

/** Announces an event of one hour and moves the clock to its start. */
export async function startEvent(home: TestHome) {
  const event = await announceEvent(home.environment);
  await home.advanceClockTo(event.startAt);
  return event;
}

export function cancelEvent({ db, clock }: TestEnvironment, id: string) {
  return applySupplierEvent(db, { id, operation: 'cancel', windows: [] }, clock.now());
}

export async function listEvents(user: TestUser) {
  return (await user.call(routes.getMissions)).events;
}

export async function getParticipation(user: TestUser) {
  const [event] = await listEvents(user);
  return event.participation;
}

/** Applies to the user's first event. */
export async function setEventOptOut(user: TestUser, optedOut: boolean) {
  const [event] = await listEvents(user);
  return user.call(routes.setEventOptOut, { params: event, body: { optedOut } });
}
