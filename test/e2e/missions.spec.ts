import { routes } from '@hearthbeam/contract';
import { expect, openApp, test } from './support';
import { advanceClockTo, closeSheet, openTab } from './support/automation';
import { expectCardText, getButton, openPanel } from './support/home-screen';

const EVENT_TIMING = { startsInMinutes: 90, durationMinutes: 60 };

test('check 10: an event raises 24 °C to 26 °C and its end restores 24 °C', async ({
  page,
  account,
  stack,
}) => {
  const ac = await account.addAppliance(await account.addHub(), { power: true });
  const event = await stack.supplier.announceEvent(EVENT_TIMING);
  await openApp(page, account);
  await openTab(page, 'Missions');
  await page.getByRole('switch', { name: 'Take part in missions' }).click();
  await expect(page.getByTestId('upcoming-event')).toContainText('Eases off by 2 °C');

  await advanceClockTo(stack, event.startAt);
  await expect(page.getByTestId('active-event')).toContainText('24 °C → 26 °C');
  expect(ac.state.setTempC).toBe(26);

  await advanceClockTo(stack, event.endAt);
  await expect(
    page.getByTestId('past-result').getByText('Achieved', { exact: true }),
  ).toBeVisible();
  await openTab(page, 'Home');
  await expectCardText(page, ac.name, 'On · Cool · 24 °C');
  expect(ac.state.setTempC).toBe(24);
});

test('check 11: setting 23 °C during an event fails the mission, and the end leaves 23 °C', async ({
  page,
  account,
  stack,
}) => {
  const ac = await account.addAppliance(await account.addHub(), { power: true });
  await account.call(routes.setMissionOptIn, { body: { missionOptIn: true } });
  const event = await stack.supplier.announceEvent(EVENT_TIMING);
  await advanceClockTo(stack, event.startAt);
  await openApp(page, account);
  await expectCardText(page, ac.name, 'On · Cool · 26 °C');

  await openPanel(page, ac.name);
  await getButton(page, 'Lower temperature').click({ clickCount: 3 });
  await expect.poll(() => ac.state.setTempC).toBe(23);
  await getButton(page, 'Back').click();
  await openTab(page, 'Missions');
  await expect(page.getByTestId('active-event')).toContainText("won't be achieved");
  const frameCount = ac.received.length;
  await advanceClockTo(stack, event.endAt);

  await expect(page.getByTestId('past-result')).toContainText('Not achieved');
  await expect(page.getByTestId('past-result')).toContainText(
    'The temperature or mode was changed',
  );
  await openTab(page, 'Home');
  await expectCardText(page, ac.name, 'On · Cool · 23 °C');
  expect(ac.state.setTempC).toBe(23);
  expect(ac.received).toHaveLength(frameCount);
});

test('opting out works for an upcoming event, a single unit and an active event', async ({
  page,
  account,
  stack,
}) => {
  const ac = await account.addAppliance(await account.addHub(), { power: true });
  const petRoomHub = await account.addHub({ room: 'Pet room' });
  const petRoomAc = await account.addAppliance(petRoomHub, { power: true });
  await account.call(routes.setMissionOptIn, { body: { missionOptIn: true } });
  const firstEvent = await stack.supplier.announceEvent(EVENT_TIMING);
  const secondEvent = await stack.supplier.announceEvent({ ...EVENT_TIMING, startsInMinutes: 240 });
  await openApp(page, account);
  await openTab(page, 'Missions');

  await page.getByTestId('upcoming-event').first().getByRole('switch').click();
  await page.getByRole('button', { name: 'Air conditioners' }).click();
  await page.getByRole('switch', { name: 'Pet room' }).click();
  await closeSheet(page);
  await expect(page.getByText('1 of 2 taking part')).toBeVisible();
  await advanceClockTo(stack, firstEvent.startAt);
  await expect(page.getByTestId('active-event')).toContainText('You opted out');
  expect(ac.received).toEqual([]);

  await advanceClockTo(stack, secondEvent.startAt);
  await expect.poll(() => ac.state.setTempC).toBe(26);
  await getButton(page, 'Opt out').click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Opt out' }).click();

  await expect.poll(() => ac.state.setTempC).toBe(24);
  expect(petRoomAc.received).toEqual([]);
});
