import {
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  routes,
  type CommandTarget,
  type KeyRole,
  type SetParams,
} from '@hearthbeam/contract';
import { nanoid } from 'nanoid';
import type { Stack } from '../stack';
import { TEST_LOGINS } from '../test-logins';
import { waitUntil } from '../wait-until';
import { signIn, type Account, type AddedAppliance } from './account';

/** How far behind the clock must start, so that past missions are run by the real engine. */
export const HISTORY_LENGTH_MS = 3 * DAY_MS;

const EVENT_START_HOUR = 17;
const EVENT_DURATION_MINUTES = 120;
const WEEKDAYS = [1, 2, 3, 4, 5];

type Appliances = Record<
  'livingAc' | 'tv' | 'speaker' | 'fireplace' | 'bedroomAc' | 'fan' | 'light',
  AddedAppliance
>;

function createTarget({ id }: AddedAppliance, params: SetParams): CommandTarget {
  return { applianceId: id, action: 'set', params };
}

function getEventStart(daysFromToday: number): Date {
  const start = new Date();
  start.setDate(start.getDate() + daysFromToday);
  start.setHours(EVENT_START_HOUR, 0, 0, 0);
  return start;
}

async function learnKey(
  owner: Account,
  appliance: AddedAppliance,
  { key, label, role }: { key: KeyRole; label: string; role: KeyRole | null },
): Promise<void> {
  const text = appliance.renderRemotePress(key).join(' ');
  const { irCode } = await owner.call(routes.parseCode, { body: { text } });
  await owner.call(routes.createLearnedKey, {
    params: { id: appliance.id },
    body: { label, irCode, role },
  });
}

async function addAppliances(owner: Account): Promise<Appliances> {
  const livingRoom = await owner.addHub({ room: 'Living room' });
  const bedroom = await owner.addHub({ room: 'Bedroom' });
  const appliances = {
    livingAc: await owner.addAppliance(livingRoom, { type: 'ac' }),
    tv: await owner.addAppliance(livingRoom, { type: 'tv' }),
    speaker: await owner.addAppliance(livingRoom, { type: 'speaker' }),
    fireplace: await owner.addAppliance(livingRoom, { type: 'other' }),
    bedroomAc: await owner.addAppliance(bedroom, { name: 'Bedroom AC', brand: 'Daikin' }),
    fan: await owner.addAppliance(bedroom, { type: 'fan' }),
    light: await owner.addAppliance(bedroom, { type: 'light' }),
  };
  await learnKey(owner, appliances.fireplace, { key: 'power', label: 'Power', role: 'power' });
  await learnKey(owner, appliances.fireplace, { key: 'input', label: 'Flame', role: null });
  return appliances;
}

/** Lives through one mission that is achieved and one that the owner overrides. */
async function runPastMissions(stack: Stack, owner: Account, ac: AddedAppliance): Promise<void> {
  const advanceClockTo = (time: string): Promise<void> =>
    stack.advanceClock(Date.parse(time) - stack.clock.now().getTime());
  const waitForTemperature = (expected: number): Promise<true> =>
    waitUntil(`${ac.name} to be set to ${expected} °C`, async () => {
      const { commands } = await owner.call(routes.listApplianceHistory, { params: { id: ac.id } });
      return commands[0]?.resultState?.setTempC === expected;
    });

  await owner.call(routes.setMissionOptIn, { body: { missionOptIn: true } });
  for (const { day, isOverridden } of [
    { day: -2, isOverridden: true },
    { day: -1, isOverridden: false },
  ]) {
    const start = getEventStart(day);
    const event = await stack.supplier.announceEventAt(start, EVENT_DURATION_MINUTES);
    await advanceClockTo(new Date(start.getTime() - HOUR_MS).toISOString());
    await owner.runCommand(ac, { action: 'set', params: { power: true, setTempC: 24 } });
    await advanceClockTo(event.startAt);
    await waitForTemperature(26);
    await stack.advanceClock(40 * MINUTE_MS);
    if (isOverridden) await owner.runCommand(ac, { action: 'set', params: { setTempC: 24 } });
    await advanceClockTo(event.endAt);
    await waitForTemperature(24);
    await stack.advanceClock(3 * HOUR_MS);
    await owner.runCommand(ac, { action: 'set', params: { power: false } });
  }
}

async function addAutomations(owner: Account, appliances: Appliances): Promise<void> {
  const { livingAc, tv, speaker, fireplace, bedroomAc, fan, light } = appliances;
  const goodNight = await owner.call(routes.saveScene, {
    body: {
      id: nanoid(),
      name: 'Good night',
      icon: 'night',
      actions: [
        ...[livingAc, tv, speaker].map(appliance => createTarget(appliance, { power: false })),
        createTarget(bedroomAc, { power: true, mode: 'cool', setTempC: 26 }),
        { ...createTarget(light, { power: false }), delaySec: 10 },
      ],
    },
  });
  await owner.call(routes.saveScene, {
    body: {
      id: nanoid(),
      name: 'Film night',
      icon: 'film',
      actions: [
        createTarget(tv, { power: true }),
        { ...createTarget(speaker, { power: true }), delaySec: 3 },
        createTarget(fireplace, { power: true }),
      ],
    },
  });
  await owner.call(routes.saveScene, {
    body: {
      id: nanoid(),
      name: 'Cool down',
      icon: 'cool',
      actions: [
        createTarget(livingAc, { power: true, mode: 'cool', setTempC: 22 }),
        createTarget(fan, { power: true }),
      ],
    },
  });
  await owner.call(routes.saveSchedule, {
    body: {
      id: nanoid(),
      name: 'Pre-cool after work',
      timeLocal: '16:30',
      days: WEEKDAYS,
      targetType: 'action',
      targetRef: createTarget(livingAc, { power: true, mode: 'cool', setTempC: 24 }),
    },
  });
  await owner.call(routes.saveSchedule, {
    body: {
      id: nanoid(),
      name: 'Bedtime',
      timeLocal: '23:00',
      days: [0, ...WEEKDAYS, 6],
      targetType: 'scene',
      targetRef: { sceneId: goodNight.id },
    },
  });
}

/** Builds the test logins' home on a stack whose clock is `HISTORY_LENGTH_MS` behind, and catches up. */
export async function furnishHome(stack: Stack): Promise<void> {
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  const [owner, member] = await Promise.all([
    signIn(stack, TEST_LOGINS.owner, timeZone),
    signIn(stack, TEST_LOGINS.member, timeZone),
  ]);
  const appliances = await addAppliances(owner);
  await owner.shareWith(member, [appliances.fan, appliances.tv]);
  await stack.mailbox.waitForMessage(TEST_LOGINS.member);
  await runPastMissions(stack, owner, appliances.livingAc);

  await stack.advanceClock(Date.now() - stack.clock.now().getTime());
  await stack.supplier.announceEventAt(getEventStart(1), EVENT_DURATION_MINUTES);
  await addAutomations(owner, appliances);
  await owner.runCommand(appliances.light, { action: 'set', params: { power: true } });
  await Promise.all([owner, member].map(account => account.call(routes.signOut)));
  // The codes that were used here would mislead on the bench.
  stack.mailbox.messages.length = 0;
}
