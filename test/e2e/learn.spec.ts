import { DURATIONS_MS, routes } from '@hearthbeam/contract';
import { expect, openApp, test } from './support';
import { getButton, openPanel } from './support/home-screen';
import { expectHeading, getRow, pressWhenListening, selectOption } from './support/setup-screens';

test('Learn times out after 20 s, and a second try can be tested before saving', async ({
  page,
  account,
  stack,
}) => {
  const hub = await account.addHub();
  const fireplace = await account.addAppliance(hub, { type: 'other' });
  await openApp(page, account);
  await openPanel(page, fireplace.name);

  await getButton(page, 'Learn a key').click();
  await expect(page.getByRole('timer')).toHaveText(/^0:(20|1\d)$/);
  await stack.advanceClock(DURATIONS_MS.captureTimeout);
  await expectHeading(page, 'The hub heard nothing');

  await getButton(page, 'Try again').click();
  await pressWhenListening(page, hub, fireplace, 'power');
  await getRow(page, 'Try it').click();
  await expect.poll(() => fireplace.received).toEqual(['power', 'power']);
  await selectOption(page, 'Works as', 'Power');
  await getButton(page, 'Save key').click();

  await getButton(page, 'Turn on').click();
  await expect.poll(() => fireplace.state.power).toBe(true);
});

test('pasting a code stops the capture, names a bad code and saves a good one', async ({
  page,
  account,
}) => {
  const fireplace = await account.addAppliance(await account.addHub(), { type: 'other' });
  await openApp(page, account);
  await openPanel(page, fireplace.name);
  await getButton(page, 'Learn a key').click();

  const cancellation = page.waitForRequest(request => request.method() === 'DELETE');
  await getRow(page, 'Paste a code').click();
  expect((await cancellation).url()).toContain('/captures/');

  await page.getByLabel('Infrared code').fill('hello');
  await getButton(page, 'Continue').click();
  await expect(page.getByRole('alert')).toContainText("“hello” isn't part of a code.");

  await page.getByLabel('Infrared code').fill(fireplace.renderRemotePress('input').join(',\n'));
  await getButton(page, 'Continue').click();
  await page.getByLabel('Key name').fill('Flame colour');
  await getButton(page, 'Save key').click();
  await getButton(page, 'Flame colour').click();
  await expect.poll(() => fireplace.received).toEqual(['input']);
});

test('Edit appliance changes its name, room, hub, steps and learned keys', async ({
  page,
  account,
}) => {
  const fan = await account.addAppliance(await account.addHub(), { type: 'fan' });
  const otherHub = await account.addHub({ room: 'Bedroom' });
  const irCode = fan.renderRemotePress('power').join(' ');
  for (const label of ['Breeze', 'Timer']) {
    await account.call(routes.createLearnedKey, {
      params: { id: fan.id },
      body: { label, irCode },
    });
  }
  await openApp(page, account);
  await openPanel(page, fan.name);
  await getButton(page, 'More options').click();
  await getRow(page, 'Edit').click();

  await page.getByLabel('Name', { exact: true }).fill('扇風機');
  await selectOption(page, 'Room', 'Bedroom');
  await selectOption(page, 'Hub', otherHub.name);
  await getButton(page, 'Increase steps').click();
  await getRow(page, 'Breeze').click();
  await page.getByLabel('Key name').fill('Stop');
  await selectOption(page, 'Works as', 'Power off');
  await getButton(page, 'Save key').click();
  await getRow(page, 'Timer').click();
  await getRow(page, 'Remove key').click();
  await getButton(page, 'Remove').click();
  await getButton(page, 'Save').click();

  await expectHeading(page, '扇風機');
  const { homes } = await account.call(routes.listHomes);
  expect(homes[0].appliances[0]).toMatchObject({
    room: 'Bedroom',
    hubId: otherHub.id,
    levelCount: 4,
    learnedKeys: [{ label: 'Stop', role: 'powerOff' }],
  });
});
